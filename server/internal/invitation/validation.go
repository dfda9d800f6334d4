package invitation

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

func validateInvitation(ctx context.Context, tx *auditlog.Transaction, invitation model.Invitation, emailField string) error {
	membership, err := findMembership(tx, invitation.Email)
	if err != nil {
		return err
	}
	if invitation.Role != apitypes.RoleEmployee {
		if invitation.EmployeeID != nil {
			return apperror.InvalidField("employeeId", "field_unknown")
		}
		if membership.ID != "" && membership.Role != apitypes.RoleEmployee {
			return apperror.InvalidField(emailField, "already_member")
		}
		return nil
	}

	if invitation.EmployeeID == nil {
		return apperror.InvalidField("employeeId", "field_required")
	}
	if err := requireUnlinkedEmployee(tx, *invitation.EmployeeID); err != nil {
		return err
	}
	otherInvitationCount, err := gorm.G[model.Invitation](tx.DB).
		Where("company_id = ? AND email = ? AND employee_id <> ? AND expires_at > ?",
			tx.Company.ID, invitation.Email, invitation.EmployeeID, tx.Now).Count(ctx, "*")
	if err != nil {
		return fmt.Errorf("count invitations of address: %w", err)
	}
	if otherInvitationCount > 0 || membership.EmployeeID != nil {
		return apperror.InvalidField(emailField, "email_used_by_other_employee")
	}
	return nil
}

// findMembership returns the zero value when email has no membership in the company.
func findMembership(tx *auditlog.Transaction, email string) (model.Membership, error) {
	var membership model.Membership
	err := tx.DB.Joins("JOIN users ON users.id = memberships.user_id").
		Where("memberships.company_id = ? AND users.email = ?", tx.Company.ID, email).Find(&membership).Error
	if err != nil {
		return membership, fmt.Errorf("find membership of address: %w", err)
	}
	return membership, nil
}

func requireUnlinkedEmployee(tx *auditlog.Transaction, employeeID string) error {
	var employee struct{ UserID *string }
	result := tx.DB.Table("employees").Select("user_id").Where("company_id = ? AND id = ?", tx.Company.ID, employeeID).Find(&employee)
	switch {
	case result.Error != nil:
		return fmt.Errorf("read invited employee: %w", result.Error)
	case result.RowsAffected == 0:
		return apperror.NotFound().AtField("employeeId")
	case employee.UserID != nil:
		return apperror.InvalidField("employeeId", "employee_already_linked")
	default:
		return nil
	}
}
