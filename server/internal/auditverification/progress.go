package auditverification

import (
	"fmt"
	"regexp"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
)

type stage uint

// The chain comes last, so that it covers every entry with which a record was compared.
const (
	stageEmployees stage = iota
	stageDocuments
	stageAcknowledgements
	stageChain
	stageDone
)

// storedIDPattern accepts what an id column can hold, since an inserted row need not have a UUID.
var storedIDPattern = regexp.MustCompile(`^[[:ascii:]]{0,36}$`)

// progress is the content of a cursor. It is unsigned, because a forged one misleads only its sender.
type progress struct {
	Stage stage
	// FromOwnerID is the first employee or document of the next batch, and empty for the first batch.
	FromOwnerID string
	// Chain is the last verified entry.
	Chain       apitypes.AuditChainHead
	BatchCount  uint32
	RecordCount int
	FileCount   int
	// Problem is the earliest one so far, without its description.
	Problem *apitypes.AuditProblem
}

func decodeProgress(cursor *string) (progress, error) {
	if cursor == nil {
		return progress{}, nil
	}
	decoded, err := database.DecodeCursor[progress](*cursor)
	if err != nil || !decoded.isValid() {
		return decoded, apperror.InvalidField("cursor", "invalid_cursor")
	}
	return decoded, nil
}

func (p *progress) isValid() bool {
	if p.Stage >= stageDone || !storedIDPattern.MatchString(p.FromOwnerID) {
		return false
	}
	return p.Problem == nil || p.Problem.Kind.Valid() && p.Problem.RecordType.Valid() &&
		storedIDPattern.MatchString(p.Problem.RecordID) && storedIDPattern.MatchString(getSubjectID(*p.Problem))
}

// reportProblem keeps the problem with the lowest sequence. A problem without one comes last.
func (p *progress) reportProblem(problem apitypes.AuditProblem) {
	if p.Problem == nil || problem.Sequence != nil && (p.Problem.Sequence == nil || *problem.Sequence < *p.Problem.Sequence) {
		p.Problem = &problem
	}
}

func (v *verification) estimatePercent() (int, error) {
	expectedBatchCount := int64(stageDone) + v.head.Sequence/entryBatchSize
	for _, owners := range []ownerKind{employeeOwners, documentOwners} {
		var ownerCount int64
		if err := v.db.Table(owners.table).Where("company_id = ?", v.companyID).Count(&ownerCount).Error; err != nil {
			return 0, fmt.Errorf("count %s: %w", owners.table, err)
		}
		expectedBatchCount += ownerCount / int64(owners.batchSize)
	}
	return int(min(99, 100*int64(v.BatchCount)/expectedBatchCount)), nil
}
