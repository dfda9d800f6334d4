package employee

import (
	"context"
	"fmt"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// UpdateEmployee replaces the editable fields of an employee. A change of unit or job title is
// added to the timeline, and alerts follow the unit. Staff only.
func (s *Service) UpdateEmployee(
	ctx context.Context, actor model.Actor, employeeID string, input apitypes.EmployeeUpdate,
) (apitypes.Employee, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Employee{}, err
	}
	var after model.Employee
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		before, err := getEmployee(tx.DB, actor.CompanyID, employeeID)
		if err != nil {
			return err
		}
		after = before
		if err := applyFields(tx, &after, input); err != nil {
			return err
		}
		changes := describeChanges(before, after)
		if len(changes) == 0 {
			return nil
		}
		if err := recordAssignmentChange(tx, before, after); err != nil {
			return err
		}
		err = tx.DB.Select("*").Updates(&after).Error
		if database.IsDuplicateKey(err) {
			return newDuplicateRegistrationError()
		}
		if err != nil {
			return fmt.Errorf("update employee %s: %w", employeeID, err)
		}
		tx.Record(auditlog.Entry{Action: "update", Entity: "employee", EntityID: employeeID, Payload: changes})
		return nil
	})
	return after.ToAPI(), err
}

// describeChanges returns the audit payload of an edit. For personal data and free text it holds
// only that the field changed.
func describeChanges(before, after model.Employee) map[string]any {
	changes := map[string]any{}
	for field, isChanged := range map[string]bool{
		"name":           before.Name != after.Name,
		"registrationNo": before.RegistrationNo != after.RegistrationNo,
		"jobTitle":       before.JobTitle != after.JobTitle,
		"badgeCode":      !model.AreValuesEqual(before.BadgeCode, after.BadgeCode),
		"phone":          !model.AreValuesEqual(before.Phone, after.Phone),
	} {
		if isChanged {
			changes[field] = "changed"
		}
	}
	if before.UnitID != after.UnitID {
		changes["unitId"] = auditlog.Change{Before: before.UnitID, After: after.UnitID}
	}
	if !model.AreValuesEqual(before.HireDate, after.HireDate) {
		changes["hireDate"] = auditlog.Change{Before: before.HireDate, After: after.HireDate}
	}
	return changes
}

func recordAssignmentChange(tx *auditlog.Transaction, before, after model.Employee) error {
	if before.UnitID == after.UnitID && before.JobTitle == after.JobTitle {
		return nil
	}
	fromUnit, err := getUnit(tx, before.UnitID)
	if err != nil {
		return err
	}
	toUnit := fromUnit
	if before.UnitID != after.UnitID {
		if toUnit, err = getAssignableUnit(tx, after.UnitID); err != nil {
			return err
		}
		if err := alert.MoveEmployeeAlerts(tx, after.ID, toUnit.ID); err != nil {
			return err
		}
	}
	err = tx.DB.Create(&model.AssignmentChange{
		CompanyID: after.CompanyID, ID: model.NewID(), EmployeeID: after.ID,
		FromUnitID: fromUnit.ID, ToUnitID: toUnit.ID, FromUnitName: fromUnit.Name, ToUnitName: toUnit.Name,
		FromJobTitle: before.JobTitle, ToJobTitle: after.JobTitle,
		ChangeSequence: tx.Sequence, ByUserID: tx.Actor.UserID, RecordedAt: tx.Now,
	}).Error
	if err != nil {
		return fmt.Errorf("insert assignment change: %w", err)
	}
	return nil
}
