package employee

import (
	"context"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// CreateStatusChange changes the status of an employee, or schedules the change when its date is
// after today. An immediate change cancels the scheduled one and names it in the result. Staff only.
func (s *Service) CreateStatusChange(
	ctx context.Context, actor model.Actor, employeeID string, input apitypes.StatusChangeInput,
) (result apitypes.StatusChange, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, err
	}
	reason, err := model.TrimRequiredText("reason", input.Reason)
	if err != nil {
		return result, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		history, err := loadStatusHistory(tx, employeeID)
		if err != nil {
			return err
		}
		change := model.StatusChange{
			CompanyID: actor.CompanyID, ID: model.NewID(), EmployeeID: employeeID,
			FromStatus: history.employee.Status, ToStatus: input.To, EffectiveDate: input.EffectiveDate,
			TimelineAt: input.EffectiveDate.GetClosestTime(tx.Now, tx.Company.GetLocation()),
			Reason:     reason, State: apitypes.StatusChangeStateApplied, ChangeSequence: tx.Sequence,
			Authorship: model.Authorship{ByUserID: actor.UserID, RecordedAt: tx.Now},
		}
		if change.EffectiveDate.After(tx.Company.GetToday(tx.Now)) {
			change.State = apitypes.StatusChangeStateScheduled
		}
		if err := validateStatusChange(tx, history, change); err != nil {
			return err
		}
		if err := insertStatusChange(tx, &change); err != nil {
			return err
		}
		result = change.ToAPI(model.UserNames{actor.UserID: actor.UserName})
		if change.State == apitypes.StatusChangeStateScheduled {
			return tx.MarkEmployeeChanged(employeeID)
		}
		if history.scheduled != nil {
			result.CancelledChangeID = &history.scheduled.ID
			if err := cancelStatusChange(tx, history.scheduled, reason); err != nil {
				return err
			}
		}
		return setStatus(tx, history.employee, change.ToStatus)
	})
	return result, err
}

// VoidStatusChange cancels a scheduled change, or voids the latest applied one and restores the
// previous status. Staff only.
func (s *Service) VoidStatusChange(
	ctx context.Context, actor model.Actor, employeeID, changeID string, input apitypes.VoidInput,
) (result apitypes.StatusChange, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		change, err := database.GetCompanyRow[model.StatusChange](tx.DB, actor.CompanyID, changeID, apperror.NotFound())
		if err != nil {
			return err
		}
		if change.EmployeeID != employeeID {
			return apperror.NotFound()
		}
		switch change.State {
		case apitypes.StatusChangeStateScheduled:
			err = cancelStatusChange(tx, &change, input.Reason)
		case apitypes.StatusChangeStateApplied:
			err = voidAppliedChange(tx, &change, input.Reason)
		default:
			err = apperror.Unprocessable("already_voided")
		}
		if err != nil {
			return err
		}
		names, err := database.LoadUserNames(tx.DB, actor, change.GetUserIDs())
		result = change.ToAPI(names)
		return err
	})
	return result, err
}

func validateStatusChange(tx *auditlog.Transaction, history statusHistory, change model.StatusChange) error {
	hireDate := history.employee.HireDate
	switch {
	case change.ToStatus == change.FromStatus:
		return apperror.InvalidField("to", "status_unchanged")
	case hireDate != nil && change.EffectiveDate.Before(*hireDate):
		return apperror.InvalidField("effectiveDate", "status_change_before_hire")
	case history.latestApplied != nil && change.EffectiveDate.Before(history.latestApplied.EffectiveDate):
		return apperror.InvalidField("effectiveDate", "status_change_before_latest")
	case history.scheduled != nil && change.State == apitypes.StatusChangeStateScheduled:
		return apperror.InvalidField("effectiveDate", "status_change_already_scheduled")
	}
	return checkRehire(tx, history.employee)
}

// checkRehire refuses to end a termination in an archived unit, which holds only terminated employees.
func checkRehire(tx *auditlog.Transaction, employee model.Employee) error {
	if employee.Status != apitypes.EmployeeStatusTerminated {
		return nil
	}
	unit, err := getUnit(tx, employee.UnitID)
	if err == nil && unit.Archived {
		return apperror.Unprocessable("employee_unit_archived")
	}
	return err
}

func cancelStatusChange(tx *auditlog.Transaction, change *model.StatusChange, reason string) error {
	if err := change.Void(tx.Actor.UserID, tx.Now, reason); err != nil {
		return err
	}
	// A cancelled change never reaches its effective date.
	change.TimelineAt = change.RecordedAt
	return storeCancellation(tx, change)
}

func voidAppliedChange(tx *auditlog.Transaction, change *model.StatusChange, reason string) error {
	history, err := loadStatusHistory(tx, change.EmployeeID)
	if err != nil {
		return err
	}
	if history.latestApplied.ID != change.ID {
		return apperror.Unprocessable("status_change_not_latest")
	}
	if err := checkRehire(tx, history.employee); err != nil {
		return err
	}
	if err := change.Void(tx.Actor.UserID, tx.Now, reason); err != nil {
		return err
	}
	change.State = apitypes.StatusChangeStateVoided
	if err := updateStatusChange(tx, change, "void"); err != nil {
		return err
	}
	return setStatus(tx, history.employee, change.FromStatus)
}
