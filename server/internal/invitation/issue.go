// Package invitation issues, revokes and accepts invitations inside a company transaction.
package invitation

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
	"gearproof/server/internal/onetimecode"
	"gearproof/server/internal/throttle"
)

const (
	lifetime            = 7 * 24 * time.Hour
	maxMailCountPerHour = 5
	defaultEmailField   = "email"
)

// Request describes an invitation to issue.
type Request struct {
	Email string
	// EmailField is the path at which errors about Email are reported. It defaults to "email".
	EmailField string
	Role       apitypes.Role
	// EmployeeID is required for the role employee and refused for any other.
	EmployeeID *string
}

// RequirePermission returns a 403 error unless actor may manage invitations to role.
func RequirePermission(actor model.Actor, role apitypes.Role) error {
	if role == apitypes.RoleEmployee {
		return actor.RequireStaff()
	}
	return actor.RequireAdmin()
}

// Issue stores an invitation and queues the mail with its code. It replaces an earlier invitation
// for the same employee, or an earlier staff invitation to the same address.
func Issue(ctx context.Context, tx *auditlog.Transaction, key onetimecode.Key, request Request) (model.Invitation, error) {
	if err := RequirePermission(tx.Actor, request.Role); err != nil {
		return model.Invitation{}, err
	}
	emailField := cmp.Or(request.EmailField, defaultEmailField)
	email, err := mail.NormalizeAddress(emailField, request.Email)
	if err != nil {
		return model.Invitation{}, err
	}
	invitation := model.Invitation{
		CompanyID: tx.Company.ID, ID: model.NewID(), Email: email,
		Role: request.Role, EmployeeID: request.EmployeeID, CreatedAt: tx.Now,
	}
	if err := validateInvitation(ctx, tx, invitation, emailField); err != nil {
		return invitation, err
	}
	if err := revokeSuperseded(ctx, tx, invitation); err != nil {
		return invitation, err
	}
	if err := sendCode(ctx, tx, key, &invitation); err != nil {
		return invitation, err
	}
	if err := tx.DB.Create(&invitation).Error; err != nil {
		return invitation, fmt.Errorf("insert invitation: %w", err)
	}
	recordAction(tx, "create", invitation)
	return invitation, nil
}

// Resend replaces the code of invitation and restarts its lifetime and attempt count.
func Resend(ctx context.Context, tx *auditlog.Transaction, key onetimecode.Key, invitation *model.Invitation) error {
	if err := validateInvitation(ctx, tx, *invitation, defaultEmailField); err != nil {
		return err
	}
	if err := sendCode(ctx, tx, key, invitation); err != nil {
		return err
	}
	if err := tx.DB.Select("code_hash", "attempt_count", "expires_at").Updates(invitation).Error; err != nil {
		return fmt.Errorf("update invitation: %w", err)
	}
	recordAction(tx, "resend", *invitation)
	return nil
}

// Revoke deletes invitation, which invalidates its code.
func Revoke(tx *auditlog.Transaction, invitation model.Invitation) error {
	if err := tx.DB.Delete(&invitation).Error; err != nil {
		return fmt.Errorf("delete invitation: %w", err)
	}
	recordAction(tx, "revoke", invitation)
	return nil
}

func revokeSuperseded(ctx context.Context, tx *auditlog.Transaction, invitation model.Invitation) error {
	superseded, err := gorm.G[model.Invitation](tx.DB).
		Where("company_id = ? AND employee_id <=> ?", invitation.CompanyID, invitation.EmployeeID).
		Where("employee_id IS NOT NULL OR email = ?", invitation.Email).Find(ctx)
	if err != nil {
		return fmt.Errorf("list superseded invitations: %w", err)
	}
	for _, earlier := range superseded {
		if err := Revoke(tx, earlier); err != nil {
			return err
		}
	}
	return nil
}

// sendCode queues a mail with a new code and sets the code's fields on invitation.
func sendCode(ctx context.Context, tx *auditlog.Transaction, key onetimecode.Key, invitation *model.Invitation) error {
	err := throttle.CountAttempt(tx.DB, tx.Now, throttle.Limit{
		Key: "invitation " + invitation.CompanyID + " " + invitation.Email, MaxCount: maxMailCountPerHour, Window: time.Hour,
	})
	if err != nil {
		return err
	}
	code, codeHash, err := key.GenerateCode(invitation.Email)
	if err != nil {
		return err
	}
	invitation.CodeHash, invitation.AttemptCount, invitation.ExpiresAt = codeHash, 0, tx.Now.Add(lifetime)

	recipient, err := gorm.G[model.User](tx.DB).Select("locale").Where("email = ?", invitation.Email).Take(ctx)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("read locale of recipient: %w", err)
	}
	locale := cmp.Or(recipient.Locale, tx.Company.Locale)
	return mail.Enqueue(tx.DB, tx.Now, mail.Message{
		Recipient: invitation.Email, Locale: locale, Kind: "invitation", Code: code, ExpiresAt: invitation.ExpiresAt,
		Data: map[string]any{
			"Company": tx.Company.Name, "Inviter": tx.Actor.UserName,
			"Role": i18n.Translate(locale, "invitation_role_"+string(invitation.Role), nil),
		},
	})
}

func recordAction(tx *auditlog.Transaction, action string, invitation model.Invitation) {
	tx.Record(auditlog.Entry{
		Action: action, Entity: "invitation", EntityID: invitation.ID,
		Payload: map[string]any{"role": invitation.Role, "employeeId": invitation.EmployeeID},
	})
}
