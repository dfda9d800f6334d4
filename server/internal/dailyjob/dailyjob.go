// Package dailyjob applies scheduled status changes, recomputes alerts, notifies staff of them and
// reminds employees of pending confirmations, once a day per company. It then queues one digest per
// staff member.
package dailyjob

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/employee"
	"gearproof/server/internal/model"
)

const (
	// startHour is the local hour from which the run of a date is due.
	startHour    = 6
	tickInterval = 5 * time.Minute
	// claimTimeout is shorter than tickInterval, so that the next tick retakes a crashed run.
	claimTimeout = 4 * time.Minute
)

// Service runs the daily job.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// RunScheduler calls RunDue on every tick. It returns when ctx is done and the current tick has ended.
func (s *Service) RunScheduler(ctx context.Context) {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(cron.DefaultLogger)))
	scheduler.Schedule(cron.Every(tickInterval), cron.FuncJob(func() {
		if err := s.RunDue(ctx); err != nil && ctx.Err() == nil {
			slog.Error("run daily job", "error", err)
		}
	}))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunAll runs the job for every company that is not archived, whether or not it already ran today,
// and queues the digests that were not sent today.
func (s *Service) RunAll(ctx context.Context) error {
	err := s.forEachCompany(ctx, func(company model.Company) error { return s.runCompany(ctx, company.ID) })
	return errors.Join(err, s.queueDigests(ctx, s.Clock.Now(), func(recipient) bool { return true }))
}

// RunDue runs the job for each company whose latest due run is neither completed nor claimed by
// another replica, and queues the digests that are due.
func (s *Service) RunDue(ctx context.Context) error {
	now := s.Clock.Now()
	isCompleted, err := s.loadCompletedRuns(ctx, now)
	if err != nil {
		return err
	}
	// A digest waits for the runs of other replicas, but not for a run that failed here.
	foreignRuns := map[string]model.DailyRun{}
	runErr := s.forEachCompany(ctx, func(company model.Company) error {
		run := model.DailyRun{CompanyID: company.ID, LocalDate: company.GetToday(now)}
		if now.In(company.GetLocation()).Hour() < startHour {
			run.LocalDate = run.LocalDate.AddDays(-1)
		}
		if isCompleted[run] || run.LocalDate.Before(company.GetToday(company.CreatedAt)) {
			return nil
		}
		isClaimed, err := s.claimRun(ctx, run)
		if err != nil {
			return err
		}
		if !isClaimed {
			foreignRuns[company.ID] = run
			return nil
		}
		return s.completeRun(ctx, run)
	})
	if isCompleted, err = s.loadCompletedRuns(ctx, now); err != nil {
		return errors.Join(runErr, err)
	}
	isRunInProgress := func(membership staffMembership) bool {
		run, isForeign := foreignRuns[membership.Company.ID]
		return isForeign && !isCompleted[run]
	}
	return errors.Join(runErr, s.queueDigests(ctx, now, func(user recipient) bool {
		return user.getLocalTime(now).Hour() >= startHour && !slices.ContainsFunc(user, isRunInProgress)
	}))
}

// loadCompletedRuns returns the set of recent completed runs, with only CompanyID and LocalDate set.
func (s *Service) loadCompletedRuns(ctx context.Context, now time.Time) (map[model.DailyRun]bool, error) {
	// No time zone puts a due date more than two days before the UTC date.
	var completedRuns []model.DailyRun
	err := s.DB.WithContext(ctx).Select("company_id", "local_date").
		Where("local_date >= ? AND completed_at IS NOT NULL", civil.DateOf(now).AddDays(-2)).Find(&completedRuns).Error
	if err != nil {
		return nil, fmt.Errorf("read completed runs: %w", err)
	}
	isCompleted := map[model.DailyRun]bool{}
	for _, run := range completedRuns {
		isCompleted[run] = true
	}
	return isCompleted, nil
}

// forEachCompany continues after a failure, so that one company cannot block the others.
func (s *Service) forEachCompany(ctx context.Context, callback func(model.Company) error) error {
	var companies []model.Company
	if err := s.DB.WithContext(ctx).Where("NOT archived").Find(&companies).Error; err != nil {
		return fmt.Errorf("list companies: %w", err)
	}
	var failures []error
	for _, company := range companies {
		if err := callback(company); err != nil {
			failures = append(failures, fmt.Errorf("company %s: %w", company.ID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) claimRun(ctx context.Context, run model.DailyRun) (isClaimed bool, err error) {
	db := s.DB.WithContext(ctx)
	run.ClaimedAt = s.Clock.Now()
	claim := db.Create(&run)
	if database.IsDuplicateKey(claim.Error) {
		claim = db.Exec(`UPDATE daily_runs SET claimed_at = ?
			WHERE company_id = ? AND local_date = ? AND completed_at IS NULL AND claimed_at <= ?`,
			run.ClaimedAt, run.CompanyID, run.LocalDate, run.ClaimedAt.Add(-claimTimeout))
	}
	if claim.Error != nil {
		return false, fmt.Errorf("claim run of %s: %w", run.LocalDate, claim.Error)
	}
	return claim.RowsAffected > 0, nil
}

func (s *Service) completeRun(ctx context.Context, run model.DailyRun) error {
	if err := s.runCompany(ctx, run.CompanyID); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Exec("UPDATE daily_runs SET completed_at = ? WHERE company_id = ? AND local_date = ?",
		s.Clock.Now(), run.CompanyID, run.LocalDate).Error
	if err != nil {
		return fmt.Errorf("complete run of %s: %w", run.LocalDate, err)
	}
	return nil
}

// runCompany is idempotent, so repeating an interrupted run is safe.
func (s *Service) runCompany(ctx context.Context, companyID string) error {
	employees := employee.Service{DB: s.DB, Clock: s.Clock}
	if err := employees.ApplyScheduledStatusChanges(ctx, companyID); err != nil {
		return err
	}
	return auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, model.NewSystemActor(companyID), func(tx *auditlog.Transaction) error {
		if err := updateAlerts(tx); err != nil {
			return err
		}
		return recordEvents(tx)
	})
}
