// Package dailyjob applies scheduled status changes, recomputes alerts and notifies staff of them,
// once a day per company.
package dailyjob

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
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

// RunAll runs the job for every company that is not archived, whether or not it already ran today.
func (s *Service) RunAll(ctx context.Context) error {
	return s.forEachCompany(ctx, func(company model.Company) error { return s.runCompany(ctx, company.ID) })
}

// RunDue runs the job for each company whose latest due run is neither completed nor claimed by
// another replica.
func (s *Service) RunDue(ctx context.Context) error {
	now := s.Clock.Now()
	// No time zone puts a due date more than two days before the UTC date.
	var completedRuns []model.DailyRun
	err := s.DB.WithContext(ctx).Select("company_id", "local_date").
		Where("local_date >= ? AND completed_at IS NOT NULL", civil.DateOf(now).AddDays(-2)).Find(&completedRuns).Error
	if err != nil {
		return fmt.Errorf("read completed runs: %w", err)
	}
	isCompleted := map[model.DailyRun]bool{}
	for _, run := range completedRuns {
		isCompleted[run] = true
	}
	return s.forEachCompany(ctx, func(company model.Company) error {
		run := model.DailyRun{CompanyID: company.ID, LocalDate: company.GetToday(now)}
		if now.In(company.GetLocation()).Hour() < startHour {
			run.LocalDate = run.LocalDate.AddDays(-1)
		}
		if isCompleted[run] || run.LocalDate.Before(company.GetToday(company.CreatedAt)) {
			return nil
		}
		return s.claimAndRun(ctx, run)
	})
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

func (s *Service) claimAndRun(ctx context.Context, run model.DailyRun) error {
	db := s.DB.WithContext(ctx)
	run.ClaimedAt = s.Clock.Now()
	claim := db.Create(&run)
	if database.IsDuplicateKey(claim.Error) {
		claim = db.Exec(`UPDATE daily_runs SET claimed_at = ?
			WHERE company_id = ? AND local_date = ? AND completed_at IS NULL AND claimed_at <= ?`,
			run.ClaimedAt, run.CompanyID, run.LocalDate, run.ClaimedAt.Add(-claimTimeout))
	}
	if claim.Error != nil {
		return fmt.Errorf("claim run of %s: %w", run.LocalDate, claim.Error)
	}
	if claim.RowsAffected == 0 {
		return nil
	}
	if err := s.runCompany(ctx, run.CompanyID); err != nil {
		return err
	}
	err := db.Exec("UPDATE daily_runs SET completed_at = ? WHERE company_id = ? AND local_date = ?",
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
	return auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, model.NewSystemActor(companyID), updateAlerts)
}
