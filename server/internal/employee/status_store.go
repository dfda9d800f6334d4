package employee

import (
	"fmt"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// statusHistory is what the status rules need to know about one employee.
type statusHistory struct {
	employee      model.Employee
	latestApplied *model.StatusChange
	scheduled     *model.StatusChange
}

func loadStatusHistory(tx *auditlog.Transaction, employeeID string) (history statusHistory, err error) {
	if history.employee, err = getEmployee(tx.DB, tx.Company.ID, employeeID); err != nil {
		return history, err
	}
	var changes []*model.StatusChange
	err = tx.DB.Where("company_id = ? AND employee_id = ?", tx.Company.ID, employeeID).
		Order("change_sequence").Find(&changes).Error
	if err != nil {
		return history, fmt.Errorf("read status changes of employee %s: %w", employeeID, err)
	}
	for _, change := range changes {
		switch change.State {
		case apitypes.StatusChangeStateApplied:
			history.latestApplied = change
		case apitypes.StatusChangeStateScheduled:
			history.scheduled = change
		}
	}
	return history, nil
}

func insertStatusChange(tx *auditlog.Transaction, change *model.StatusChange) error {
	if err := tx.DB.Create(change).Error; err != nil {
		return fmt.Errorf("insert status change: %w", err)
	}
	recordStatusChange(tx, change, "create")
	return nil
}

func updateStatusChange(tx *auditlog.Transaction, change *model.StatusChange, action string) error {
	if err := tx.DB.Select("state", "from_status", "timeline_at", model.VoidColumns).Updates(change).Error; err != nil {
		return fmt.Errorf("update status change %s: %w", change.ID, err)
	}
	recordStatusChange(tx, change, action)
	return nil
}

func storeCancellation(tx *auditlog.Transaction, change *model.StatusChange) error {
	change.State = apitypes.StatusChangeStateCancelled
	if err := updateStatusChange(tx, change, "cancel"); err != nil {
		return err
	}
	return tx.MarkEmployeeChanged(change.EmployeeID)
}

func recordStatusChange(tx *auditlog.Transaction, change *model.StatusChange, action string) {
	tx.Record(auditlog.Entry{
		Action: action, Entity: "status_change", EntityID: change.ID, Rows: []model.AuditRow{change.GetAuditRow()},
		Payload: map[string]any{
			"employeeId": change.EmployeeID, "from": change.FromStatus, "to": change.ToStatus,
			"effectiveDate": change.EffectiveDate, "state": change.State,
		},
	})
}

func setStatus(tx *auditlog.Transaction, employee model.Employee, status apitypes.EmployeeStatus) error {
	err := tx.DB.Exec("UPDATE employees SET status = ?, change_sequence = ? WHERE company_id = ? AND id = ?",
		status, tx.Sequence, employee.CompanyID, employee.ID).Error
	if err != nil {
		return fmt.Errorf("update status of employee %s: %w", employee.ID, err)
	}
	return alert.RecomputeEmployee(tx, employee.ID)
}
