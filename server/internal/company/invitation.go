package company

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/invitation"
	"gearproof/server/internal/model"
)

// ListInvitations returns the unaccepted invitations by address, expired ones included. An admin
// sees all of them, a technician those for employees.
func (s Service) ListInvitations(ctx context.Context, actor model.Actor, params apitypes.ListInvitationsParams) (apitypes.InvitationList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.InvitationList{}, err
	}
	pageSize := database.GetPageSize(params.Limit)
	query := gorm.G[model.Invitation](s.DB).Where("company_id = ?", actor.CompanyID).Order("email, id").Limit(pageSize + 1)
	if actor.Role != apitypes.RoleAdmin {
		query = query.Where("role = ?", apitypes.RoleEmployee)
	}
	if params.EmployeeID != nil {
		query = query.Where("employee_id = ?", params.EmployeeID)
	}
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[string](*params.Cursor)
		if err != nil {
			return apitypes.InvitationList{}, err
		}
		query = query.Where("(email, id) > (?, ?)", after.SortKey, after.ID)
	}
	rows, err := query.Find(ctx)
	if err != nil {
		return apitypes.InvitationList{}, fmt.Errorf("list invitations: %w", err)
	}
	rows, nextCursor := database.TrimPage(rows, pageSize, func(row model.Invitation) database.Keyset[string] {
		return database.Keyset[string]{SortKey: row.Email, ID: row.ID}
	})
	items := make([]apitypes.Invitation, len(rows))
	for index, row := range rows {
		items[index] = row.ToAPI()
	}
	return apitypes.InvitationList{Items: items, NextCursor: nextCursor}, nil
}

// CreateInvitation e-mails an invitation code. An admin invites any role, a technician employees.
func (s Service) CreateInvitation(ctx context.Context, actor model.Actor, input apitypes.InvitationInput) (apitypes.Invitation, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Invitation{}, err
	}
	var issued model.Invitation
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) (err error) {
		issued, err = invitation.Issue(ctx, tx, s.CodeKey, invitation.Request{Email: input.Email, Role: input.Role, EmployeeID: input.EmployeeID})
		return err
	})
	return issued.ToAPI(), err
}

// ResendInvitation e-mails a new code, with the permissions of CreateInvitation.
func (s Service) ResendInvitation(ctx context.Context, actor model.Actor, invitationID string) (apitypes.Invitation, error) {
	var resent model.Invitation
	err := s.changeInvitation(ctx, actor, invitationID, func(tx *auditlog.Transaction, row model.Invitation) error {
		resent = row
		return invitation.Resend(ctx, tx, s.CodeKey, &resent)
	})
	return resent.ToAPI(), err
}

// RevokeInvitation invalidates an invitation, with the permissions of CreateInvitation.
func (s Service) RevokeInvitation(ctx context.Context, actor model.Actor, invitationID string) error {
	return s.changeInvitation(ctx, actor, invitationID, invitation.Revoke)
}

func (s Service) changeInvitation(
	ctx context.Context, actor model.Actor, invitationID string, change func(*auditlog.Transaction, model.Invitation) error,
) error {
	if err := actor.RequireStaff(); err != nil {
		return err
	}
	return auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		row, err := getCompanyRow[model.Invitation](ctx, tx, invitationID)
		if err != nil {
			return err
		}
		if err := invitation.RequirePermission(actor, row.Role); err != nil {
			return err
		}
		return change(tx, row)
	})
}
