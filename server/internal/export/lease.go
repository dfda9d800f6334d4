package export

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const (
	// leaseDuration is how long the export of a crashed replica waits for another attempt.
	leaseDuration   = time.Minute
	retryDelay      = 15 * time.Second
	maxAttemptCount = 3
	retentionPeriod = 7 * 24 * time.Hour
)

var errLeaseLost = errors.New("another replica holds the lease")

// claimExport returns the export under a new lease, or nil when it is not due. An export whose
// last attempt crashed is marked as failed.
func (s *Service) claimExport(ctx context.Context, companyID, exportID string) (*model.AuditExport, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	row, err := database.GetCompanyRow[model.AuditExport](db, companyID, exportID, apperror.NotFound())
	if err != nil {
		return nil, err
	}
	leaseID, hasAttemptLeft := model.NewID(), row.AttemptCount < maxAttemptCount
	columns := getFailedColumns()
	if hasAttemptLeft {
		columns = map[string]any{
			"state": apitypes.AuditExportStateRunning, "lease_id": leaseID, "attempt_count": row.AttemptCount + 1,
			"progress_percent": 0, "next_attempt_at": now.Add(leaseDuration),
		}
	}
	// The compare-and-set gives the export to exactly one replica.
	claim := db.Model(&model.AuditExport{}).
		Where("company_id = ? AND id = ? AND lease_id = ? AND attempt_count = ? AND next_attempt_at <= ?",
			companyID, exportID, row.LeaseID, row.AttemptCount, now).Updates(columns)
	if claim.Error != nil {
		return nil, fmt.Errorf("claim export %s: %w", exportID, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return nil, nil
	}
	// A crashed attempt leaves a partial file, which may be large. One that cannot be deleted now
	// must not fail this attempt; DeleteExpiredFiles tries again and reports the error.
	_ = s.Files.DeleteExport(row.GetStoredName())
	if !hasAttemptLeft {
		return nil, nil
	}
	row.LeaseID, row.AttemptCount = leaseID, row.AttemptCount+1
	return &row, nil
}

func (s *Service) renewLease(ctx context.Context, row *model.AuditExport, progressPercent int) error {
	return s.updateUnderLease(ctx, row, map[string]any{
		"progress_percent": progressPercent, "next_attempt_at": s.Clock.Now().Add(leaseDuration),
	})
}

func (s *Service) completeExport(ctx context.Context, row *model.AuditExport, result buildResult) error {
	now := s.Clock.Now()
	return s.updateUnderLease(ctx, row, map[string]any{
		"state": apitypes.AuditExportStateCompleted, "progress_percent": 100, "next_attempt_at": nil,
		"employee_count": result.employeeCount, "byte_count": result.byteCount, "file_hash": result.fileHash,
		"completed_at": now, "expires_at": now.Add(retentionPeriod),
	})
}

// releaseExport makes an export that a shutdown interrupted due at once, without counting the attempt.
func (s *Service) releaseExport(ctx context.Context, row *model.AuditExport) error {
	return s.updateUnderLease(ctx, row, getQueuedColumns(row.AttemptCount-1, s.Clock.Now()))
}

func (s *Service) recordFailure(ctx context.Context, row *model.AuditExport) error {
	if row.AttemptCount >= maxAttemptCount {
		return s.updateUnderLease(ctx, row, getFailedColumns())
	}
	return s.updateUnderLease(ctx, row, getQueuedColumns(row.AttemptCount, s.Clock.Now().Add(retryDelay)))
}

func (s *Service) updateUnderLease(ctx context.Context, row *model.AuditExport, columns map[string]any) error {
	update := s.DB.WithContext(ctx).Model(&model.AuditExport{}).
		Where("company_id = ? AND id = ? AND lease_id = ? AND state = 'running'", row.CompanyID, row.ID, row.LeaseID).
		Updates(columns)
	if update.Error != nil {
		return fmt.Errorf("update export %s: %w", row.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return errLeaseLost
	}
	return nil
}

func getQueuedColumns(attemptCount int, nextAttemptAt time.Time) map[string]any {
	return map[string]any{
		"state": apitypes.AuditExportStateQueued, "progress_percent": 0,
		"attempt_count": attemptCount, "next_attempt_at": nextAttemptAt,
	}
}

func getFailedColumns() map[string]any {
	return map[string]any{"state": apitypes.AuditExportStateFailed, "next_attempt_at": nil}
}
