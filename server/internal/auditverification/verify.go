// Package auditverification compares a company's records and files with its audit log, and the
// log with its own hash chain.
//
// The work is a series of batches. Each batch is complete in itself and reads one snapshot, so
// memory is bounded, no lock is taken, and a write between two batches causes no false problem.
package auditverification

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

// Service verifies audit logs.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
	// StepDuration is the time after which VerifyStep starts no further batch.
	StepDuration time.Duration
}

// VerifyStep starts a verification, or continues the one of cursor, for at least one batch. Admins only.
func (s *Service) VerifyStep(ctx context.Context, actor model.Actor, cursor *string) (result apitypes.AuditVerification, err error) {
	if err := actor.RequireAdmin(); err != nil {
		return result, err
	}
	current, err := decodeProgress(cursor)
	if err != nil {
		return result, err
	}
	run := verification{progress: current, db: s.DB.WithContext(ctx), files: s.Files, companyID: actor.CompanyID}
	for deadline := time.Now().Add(s.StepDuration); ; {
		if err := run.verifyBatch(); err != nil {
			return result, fmt.Errorf("verify audit log of company %s: %w", actor.CompanyID, err)
		}
		if run.Stage == stageDone || !time.Now().Before(deadline) {
			return run.buildResult(actor.Locale, s.Clock.Now())
		}
	}
}

// VerifyAll repeats VerifyStep until the verification has passed or failed. Admins only.
func (s *Service) VerifyAll(ctx context.Context, actor model.Actor) (result apitypes.AuditVerification, err error) {
	for {
		result, err = s.VerifyStep(ctx, actor, result.NextCursor)
		if err != nil || result.NextCursor == nil {
			return result, err
		}
	}
}

// verification is the state of one call of VerifyStep.
type verification struct {
	progress

	db        *gorm.DB
	files     *filestore.Store
	companyID string
	// head is as of the latest batch.
	head model.AuditHead
}

func (v *verification) verifyBatch() error {
	v.BatchCount++
	switch v.Stage {
	case stageEmployees:
		return v.verifyOwners(employeeOwners)
	case stageDocuments:
		return v.verifyOwners(documentOwners)
	case stageAcknowledgements:
		return v.readSnapshot(v.verifyAcknowledgements)
	default:
		return v.readSnapshot(v.verifyChain)
	}
}

// readSnapshot reads the head and runs read on the same snapshot of the database.
func (v *verification) readSnapshot(read func(tx *gorm.DB) error) error {
	return v.db.Transaction(func(tx *gorm.DB) error {
		v.head = model.AuditHead{}
		if err := tx.Where("company_id = ?", v.companyID).Find(&v.head).Error; err != nil {
			return fmt.Errorf("read audit head: %w", err)
		}
		return read(tx)
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func (v *verification) buildResult(locale apitypes.Locale, now time.Time) (result apitypes.AuditVerification, err error) {
	result = apitypes.AuditVerification{
		State: apitypes.AuditVerificationStatePassed, ProgressPercent: 100, CheckedAt: now,
		EntryCount: v.Chain.Sequence, RecordCount: v.RecordCount, FileCount: v.FileCount,
		Head: apitypes.AuditChainHead{Sequence: v.head.Sequence, Hash: v.head.Hash},
	}
	switch {
	case v.Stage != stageDone:
		result.State, result.NextCursor = apitypes.AuditVerificationStateRunning, new(database.EncodeCursor(v.progress))
		result.ProgressPercent, err = v.estimatePercent()
	case v.Problem != nil:
		result.State, result.Problem = apitypes.AuditVerificationStateFailed, v.Problem
		result.Problem.Description, err = v.describeProblem(locale)
	}
	return result, err
}
