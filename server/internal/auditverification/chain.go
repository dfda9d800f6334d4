package auditverification

import (
	"fmt"
	"strconv"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

const entryBatchSize = 1000

// verifyChain recomputes the next batch of entries, and compares the last entry with the head.
func (v *verification) verifyChain(tx *gorm.DB) error {
	query := tx.Where("company_id = ?", v.companyID).Order("sequence").Limit(entryBatchSize)
	// The first batch has no lower bound, so that it includes an entry inserted with a sequence below 1.
	if v.Chain.Sequence > 0 {
		query = query.Where("sequence > ?", v.Chain.Sequence)
	}
	var entries []model.AuditEntry
	if err := query.Find(&entries).Error; err != nil {
		return fmt.Errorf("read audit entries after sequence %d: %w", v.Chain.Sequence, err)
	}
	for _, entry := range entries {
		if entry.Sequence > v.Chain.Sequence+1 {
			v.reportBrokenChain(apitypes.AuditProblemKindEntryMissing, v.Chain.Sequence+1)
			return nil
		}
		expectedHash, err := auditlog.HashEntry(entry, v.Chain.Hash)
		if err != nil {
			return fmt.Errorf("hash audit entry %d: %w", entry.Sequence, err)
		}
		if entry.Hash != expectedHash || entry.Sequence <= v.Chain.Sequence {
			v.reportBrokenChain(apitypes.AuditProblemKindEntryModified, entry.Sequence)
			return nil
		}
		v.Chain = apitypes.AuditChainHead{Sequence: entry.Sequence, Hash: entry.Hash}
	}
	if len(entries) < entryBatchSize {
		v.verifyHead()
	}
	return nil
}

func (v *verification) verifyHead() {
	switch {
	// The creation of a company is its first entry, so a chain is never empty.
	case v.Chain.Sequence < max(v.head.Sequence, 1):
		v.reportBrokenChain(apitypes.AuditProblemKindEntryMissing, v.Chain.Sequence+1)
	case v.Chain.Sequence != v.head.Sequence || v.Chain.Hash != v.head.Hash:
		v.reportBrokenChain(apitypes.AuditProblemKindHeadMismatch, v.Chain.Sequence)
	default:
		v.Stage = stageDone
	}
}

// reportBrokenChain replaces any problem of a record, which may be only a consequence of the broken chain.
func (v *verification) reportBrokenChain(kind apitypes.AuditProblemKind, sequence int64) {
	v.Problem, v.Stage = new(newEntryProblem(kind, sequence)), stageDone
}

func newEntryProblem(kind apitypes.AuditProblemKind, sequence int64) apitypes.AuditProblem {
	return apitypes.AuditProblem{
		Kind: kind, RecordType: apitypes.AuditRecordTypeAuditEntry, RecordID: strconv.FormatInt(sequence, 10), Sequence: &sequence,
	}
}
