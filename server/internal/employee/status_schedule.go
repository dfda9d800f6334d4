package employee

import (
	"context"
	"errors"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// scheduleBatchSize bounds how long one transaction holds the company's lock.
const scheduleBatchSize = 25

// ApplyScheduledStatusChanges applies the scheduled changes of a company whose date has come.
func (s *Service) ApplyScheduledStatusChanges(ctx context.Context, companyID string) error {
	for {
		var changes []model.StatusChange
		err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, model.NewSystemActor(companyID),
			func(tx *auditlog.Transaction) error {
				err := tx.DB.Where("company_id = ? AND state = 'scheduled' AND effective_date <= ?",
					companyID, tx.Company.GetToday(tx.Now)).Limit(scheduleBatchSize).Find(&changes).Error
				if err != nil {
					return fmt.Errorf("read scheduled status changes: %w", err)
				}
				for index := range changes {
					if err := applyScheduledChange(tx, &changes[index]); err != nil {
						return err
					}
				}
				return nil
			})
		if err != nil || len(changes) < scheduleBatchSize {
			return err
		}
	}
}

// applyScheduledChange cancels a change that became invalid after it was scheduled, for example
// because the previous change was voided.
func applyScheduledChange(tx *auditlog.Transaction, change *model.StatusChange) error {
	history, err := loadStatusHistory(tx, change.EmployeeID)
	if err != nil {
		return err
	}
	applied := *change
	applied.FromStatus, applied.State = history.employee.Status, apitypes.StatusChangeStateApplied
	err = validateStatusChange(tx, history, applied)
	if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return storeCancellation(tx, change)
	}
	if err != nil {
		return err
	}
	if err := updateStatusChange(tx, &applied, "apply"); err != nil {
		return err
	}
	return setStatus(tx, history.employee, applied.ToStatus)
}
