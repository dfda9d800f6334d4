package invitation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
)

// FindByCode returns the unexpired invitation to email that has code. A wrong code counts as an
// attempt against every invitation to email, and returns the error invalid_code.
func FindByCode(ctx context.Context, db *gorm.DB, key onetimecode.Key, now time.Time, email, code string) (model.Invitation, error) {
	candidates, err := gorm.G[model.Invitation](db).Where("email = ? AND expires_at > ?", email, now).Find(ctx)
	if err != nil {
		return model.Invitation{}, fmt.Errorf("list invitations of address: %w", err)
	}
	if len(candidates) == 0 {
		return model.Invitation{}, onetimecode.NewInvalidCodeError()
	}
	// Locking by primary key, as company transactions do, avoids a deadlock on the email index.
	primaryKeys := make([][]any, len(candidates))
	for index, candidate := range candidates {
		primaryKeys[index] = []any{candidate.CompanyID, candidate.ID}
	}
	matchIndex := -1
	err = database.RunTransaction(ctx, db, func(tx *gorm.DB) error {
		candidates, err = gorm.G[model.Invitation](tx, clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("(company_id, id) IN ? AND attempt_count < ?", primaryKeys, onetimecode.MaxAttemptCount).Find(ctx)
		if err != nil || len(candidates) == 0 {
			return err
		}
		matchIndex = slices.IndexFunc(candidates, func(candidate model.Invitation) bool {
			return key.VerifyCode(email, code, candidate.CodeHash)
		})
		if matchIndex >= 0 {
			return nil
		}
		return tx.Model(&candidates).Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	})
	if err != nil {
		return model.Invitation{}, fmt.Errorf("check invitation code: %w", err)
	}
	if matchIndex < 0 {
		return model.Invitation{}, onetimecode.NewInvalidCodeError()
	}
	return candidates[matchIndex], nil
}

// Accept consumes invitation and makes the actor of tx a member. An existing staff member keeps
// their role; an employee invitation links the employee record.
func Accept(tx *auditlog.Transaction, invitation model.Invitation) error {
	// The code may have been used, replaced or revoked since FindByCode.
	deletion := tx.DB.Where("code_hash = ?", invitation.CodeHash).Delete(&invitation)
	if deletion.Error != nil {
		return fmt.Errorf("delete invitation: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return onetimecode.NewInvalidCodeError()
	}
	membership, err := findMembership(tx, invitation.Email)
	if err != nil {
		return err
	}
	if invitation.EmployeeID != nil {
		if membership.EmployeeID != nil {
			return apperror.InvalidField(defaultEmailField, "email_used_by_other_employee")
		}
		membership.EmployeeID = invitation.EmployeeID
		err := tx.DB.Exec("UPDATE employees SET user_id = ?, change_sequence = ? WHERE company_id = ? AND id = ?",
			tx.Actor.UserID, tx.Sequence, tx.Company.ID, invitation.EmployeeID).Error
		if err != nil {
			return fmt.Errorf("link employee: %w", err)
		}
	}
	if membership.ID == "" || membership.Role == apitypes.RoleEmployee {
		membership.Role = invitation.Role
	}

	if membership.ID == "" {
		membership.CompanyID, membership.ID = tx.Company.ID, model.NewID()
		membership.UserID, membership.CreatedAt = tx.Actor.UserID, tx.Now
		err = tx.DB.Create(&membership).Error
	} else {
		// The snapshot's company carries the caller's role and employee id.
		tx.MarkReferenceDataChanged()
		err = tx.DB.Select("role", "employee_id").Updates(&membership).Error
	}
	if err != nil {
		return fmt.Errorf("store membership: %w", err)
	}
	recordAction(tx, "accept", invitation)
	return nil
}
