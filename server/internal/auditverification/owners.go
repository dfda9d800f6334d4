package auditverification

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
)

// ownerKind describes employees or documents. An entry holds the rows of one owner only, so the
// entries of a range of owners include the latest entry of each of their rows.
type ownerKind struct {
	table     string
	batchSize int
	// entryCondition selects the entries whose owner_id is of this kind.
	entryCondition string
	getTarget      func(ownerID string) apitypes.AuditTarget
	loadRecords    func(tx *gorm.DB, owners ownerRange) ([]storedRecord, error)
}

// ownerRange is a half-open range of ids. The first range has no fromID and the last no toID, so
// that the ranges also cover the rows and entries of an owner that does not exist.
type ownerRange struct {
	companyID, fromID, toID string
}

func (r ownerRange) applyTo(query *gorm.DB, ownerColumn string) *gorm.DB {
	query = query.Where("company_id = ?", r.companyID)
	if r.fromID != "" {
		query = query.Where(ownerColumn+" >= ?", r.fromID)
	}
	if r.toID != "" {
		query = query.Where(ownerColumn+" < ?", r.toID)
	}
	return query
}

// verifyOwners verifies the rows and files of the next batch of owners.
func (v *verification) verifyOwners(kind ownerKind) error {
	owners := ownerRange{companyID: v.companyID, fromID: v.FromOwnerID}
	var stored []storedRecord
	var logged map[recordKey]loggedRecord
	err := v.readSnapshot(func(tx *gorm.DB) error {
		err := owners.applyTo(tx.Table(kind.table), "id").Select("id").Order("id").Offset(kind.batchSize).Limit(1).Scan(&owners.toID).Error
		if err != nil {
			return fmt.Errorf("read end of the next range of %s: %w", kind.table, err)
		}
		if logged, err = v.loadLoggedRecords(tx, kind, owners); err != nil {
			return err
		}
		stored, err = kind.loadRecords(tx, owners)
		return err
	})
	if err != nil {
		return err
	}
	if v.FromOwnerID = owners.toID; owners.toID == "" {
		v.Stage++
	}
	// Files are immutable, so hashing them needs no open transaction.
	if err := v.compareRecords(stored, logged); err != nil {
		return err
	}
	return v.reclassifyMovedRecord()
}

func (v *verification) loadLoggedRecords(tx *gorm.DB, kind ownerKind, owners ownerRange) (map[recordKey]loggedRecord, error) {
	var entries []struct {
		Sequence           int64
		OwnerID, RowHashes string
	}
	err := owners.applyTo(tx.Table("audit_entries FORCE INDEX (audit_entries_owner)"), "owner_id").
		Select("sequence, owner_id, row_hashes").Where("owner_id IS NOT NULL").Where(kind.entryCondition).Order("sequence").Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("read audit entries of %s: %w", kind.table, err)
	}
	logged := map[recordKey]loggedRecord{}
	for _, entry := range entries {
		var rows []struct{ Table, ID, Hash string }
		isValid := json.Unmarshal([]byte(entry.RowHashes), &rows) == nil
		for _, row := range rows {
			recordType, isKnown := recordTypes[row.Table]
			if isValid = isValid && isKnown; isValid {
				logged[recordKey{recordType, row.ID}] = loggedRecord{row.Hash, entry.Sequence, kind.getTarget(entry.OwnerID)}
			}
		}
		if !isValid {
			v.reportProblem(newEntryProblem(apitypes.AuditProblemKindEntryModified, entry.Sequence))
		}
	}
	return logged, nil
}

// reclassifyMovedRecord corrects the kind of a row that is absent from its batch because its owner was edited.
func (v *verification) reclassifyMovedRecord() error {
	if v.Problem == nil || v.Problem.Kind != apitypes.AuditProblemKindRecordDeleted {
		return nil
	}
	for table, recordType := range recordTypes {
		if recordType != v.Problem.RecordType {
			continue
		}
		var rowCount int64
		if err := v.db.Table(table).Where("company_id = ? AND id = ?", v.companyID, v.Problem.RecordID).Count(&rowCount).Error; err != nil {
			return fmt.Errorf("find row %s in %s: %w", v.Problem.RecordID, table, err)
		}
		if rowCount > 0 {
			v.Problem.Kind = apitypes.AuditProblemKindRecordModified
		}
	}
	return nil
}

// appendRecords hashes the rows of query. describe returns the target and file hash of a row.
func appendRecords[R auditedRow](records *[]storedRecord, query *gorm.DB, describe func(row R) storedRecord) error {
	var rows []R
	if err := query.Find(&rows).Error; err != nil {
		return fmt.Errorf("read %T: %w", rows, err)
	}
	for _, row := range rows {
		auditRow := row.GetAuditRow()
		hash, err := auditlog.HashRow(auditRow)
		if err != nil {
			return fmt.Errorf("hash row %s of %s: %w", auditRow.ID, auditRow.Table, err)
		}
		record := describe(row)
		record.id, record.hash, record.recordType = auditRow.ID, hash, recordTypes[auditRow.Table]
		*records = append(*records, record)
	}
	return nil
}
