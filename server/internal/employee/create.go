package employee

import (
	"cmp"
	"context"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/invitation"
	"gearproof/server/internal/model"
)

// CreateEmployee adds an active employee and, with inviteEmail, invites them. isCreated is false
// when the same request already stored input.ID; any other request with that id is a 409 error.
// Staff only.
func (s *Service) CreateEmployee(
	ctx context.Context, actor model.Actor, input apitypes.EmployeeInput,
) (result apitypes.Employee, isCreated bool, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, false, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return result, false, err
	}
	employee := model.Employee{
		CompanyID: actor.CompanyID, ID: *cmp.Or(input.ID, new(model.NewID())),
		Status: apitypes.EmployeeStatusActive, RequestHash: &requestHash,
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		stored, err := database.FindCompanyRows[model.Employee](tx.DB, actor.CompanyID, []string{employee.ID})
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			employee = stored[0]
			return model.CheckRequestHash(employee.RequestHash, requestHash)
		}
		isCreated = true
		if err := insertEmployee(tx, &employee, input); err != nil {
			return err
		}
		if input.InviteEmail != nil {
			_, err = invitation.Issue(ctx, tx, s.CodeKey, invitation.Request{
				Email: *input.InviteEmail, EmailField: "inviteEmail", Role: apitypes.RoleEmployee, EmployeeID: &employee.ID,
			})
		}
		return err
	})
	return employee.ToAPI(), isCreated, err
}

func insertEmployee(tx *auditlog.Transaction, employee *model.Employee, input apitypes.EmployeeInput) error {
	err := applyFields(tx, employee, apitypes.EmployeeUpdate{
		Name: input.Name, RegistrationNo: input.RegistrationNo, JobTitle: input.JobTitle,
		UnitID: input.UnitID, Phone: input.Phone, HireDate: &input.HireDate, BadgeCode: input.BadgeCode,
	})
	if err != nil {
		return err
	}
	if _, err := getAssignableUnit(tx, employee.UnitID); err != nil {
		return err
	}
	employee.CreatedAt = tx.Now
	err = tx.DB.Create(employee).Error
	if database.IsDuplicateKey(err) {
		return newDuplicateRegistrationError()
	}
	if err != nil {
		return fmt.Errorf("insert employee: %w", err)
	}
	tx.Record(auditlog.Entry{Action: "create", Entity: "employee", EntityID: employee.ID, Payload: map[string]any{
		"unitId": employee.UnitID, "hireDate": employee.HireDate,
	}})
	return nil
}
