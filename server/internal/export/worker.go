package export

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"gearproof/server/internal/model"
)

const (
	pollInterval = time.Second
	// heartbeatInterval is the interval of lease renewals, which also store the progress.
	heartbeatInterval = time.Second
	// settlementTimeout bounds the update that ends an attempt, which also runs during shutdown.
	settlementTimeout = 10 * time.Second
)

// RunWorker builds the due exports one at a time until ctx is cancelled. Each replica runs one.
func (s *Service) RunWorker(ctx context.Context) {
	for ticks := time.Tick(pollInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := s.processNextExport(ctx); err != nil && ctx.Err() == nil {
				slog.Error("process export queue", "error", err)
			}
		}
	}
}

func (s *Service) processNextExport(ctx context.Context) error {
	var due []model.AuditExport
	err := s.DB.WithContext(ctx).Select("company_id", "id").Where("next_attempt_at <= ?", s.Clock.Now()).
		Order("next_attempt_at").Limit(1).Find(&due).Error
	if err != nil || len(due) == 0 {
		return err
	}
	return s.ProcessExport(ctx, due[0].CompanyID, due[0].ID)
}

// ProcessExport makes one attempt to build an export. It does nothing when the export is
// finished, waits for a retry, or is leased by another replica.
func (s *Service) ProcessExport(ctx context.Context, companyID, exportID string) error {
	row, err := s.claimExport(ctx, companyID, exportID)
	if err != nil || row == nil {
		return err
	}
	result, buildErr := s.buildUnderLease(ctx, row)

	settlementContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), settlementTimeout)
	defer cancel()
	switch {
	case buildErr == nil:
		err = s.completeExport(settlementContext, row, result)
	case ctx.Err() != nil:
		err = s.releaseExport(settlementContext, row)
	default:
		err = errors.Join(buildErr, s.recordFailure(settlementContext, row))
	}
	if err != nil {
		return fmt.Errorf("attempt %d of export %s: %w", row.AttemptCount, row.ID, err)
	}
	return nil
}

// buildUnderLease renews the lease during the build, and cancels the build when the lease is lost.
func (s *Service) buildUnderLease(ctx context.Context, row *model.AuditExport) (result buildResult, err error) {
	ctx, cancel := context.WithCancel(ctx)
	var heartbeat sync.WaitGroup
	defer heartbeat.Wait()
	defer cancel()
	var progressPercent atomic.Int32
	heartbeat.Go(func() {
		defer cancel()
		s.runHeartbeat(ctx, row, &progressPercent)
	})
	defer recoverAsError(&err)
	return s.buildExport(ctx, row, &progressPercent)
}

// recoverAsError is deferred so that one company's data cannot stop the server of every company.
func recoverAsError(err *error) {
	if value := recover(); value != nil {
		*err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}
}

// runHeartbeat returns when ctx is cancelled or the lease is lost.
func (s *Service) runHeartbeat(ctx context.Context, row *model.AuditExport, progressPercent *atomic.Int32) {
	for ticks := time.Tick(heartbeatInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
		err := s.renewLease(ctx, row, int(progressPercent.Load()))
		if errors.Is(err, errLeaseLost) {
			return
		}
		if err != nil && ctx.Err() == nil {
			slog.Warn("renew export lease", "exportId", row.ID, "error", err)
		}
	}
}

// DeleteExpiredFiles deletes the ZIPs of expired exports and the files of abandoned attempts.
func (s *Service) DeleteExpiredFiles(ctx context.Context) error {
	// A lease is stored before its file is created, so listing the files first cannot make the
	// file of a new attempt look abandoned.
	names, err := s.Files.ListExports()
	if err != nil || len(names) == 0 {
		return err
	}
	var rows []model.AuditExport
	now := s.Clock.Now()
	err = s.DB.WithContext(ctx).Select("company_id", "lease_id").
		Where("expires_at > ? OR (next_attempt_at IS NOT NULL AND state = 'running')", now).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("list exports with a file: %w", err)
	}
	isReferenced := make(map[string]bool, len(rows))
	for _, row := range rows {
		isReferenced[row.GetStoredName()] = true
	}
	for _, name := range names {
		if !isReferenced[name] {
			err = errors.Join(err, s.Files.DeleteExport(name))
		}
	}
	return err
}
