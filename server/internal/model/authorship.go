package model

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
)

// UserNames maps user ids to names. Rows store only the id, so that an erasure changes one row.
type UserNames map[string]string

// GetReference returns the user as the API represents it.
func (n UserNames) GetReference(userID string) apitypes.UserReference {
	return apitypes.UserReference{ID: userID, Name: n[userID]}
}

// Authorship holds who recorded a row and, when it is voided, who voided it and why.
type Authorship struct {
	ByUserID       string
	RecordedAt     time.Time
	VoidedAt       *time.Time
	VoidedByUserID *string
	VoidReason     *string
}

// VoidColumns are the columns that Void sets.
var VoidColumns = []string{"voided_at", "voided_by_user_id", "void_reason"}

// Void marks the row as voided. It refuses a blank reason and a row that is already voided.
func (a *Authorship) Void(userID string, now time.Time, reason string) error {
	if a.VoidedAt != nil {
		return apperror.Unprocessable("already_voided")
	}
	trimmedReason, err := TrimRequiredText("reason", reason)
	if err != nil {
		return err
	}
	a.VoidedAt, a.VoidedByUserID, a.VoidReason = &now, &userID, &trimmedReason
	return nil
}

// GetUserIDs returns the users that the row refers to.
func (a *Authorship) GetUserIDs() []string {
	if a.VoidedByUserID == nil {
		return []string{a.ByUserID}
	}
	return []string{a.ByUserID, *a.VoidedByUserID}
}

// GetVoiding returns nil unless the row is voided.
func (a *Authorship) GetVoiding(names UserNames) *apitypes.Voiding {
	if a.VoidedAt == nil {
		return nil
	}
	return &apitypes.Voiding{At: *a.VoidedAt, By: names.GetReference(*a.VoidedByUserID), Reason: *a.VoidReason}
}

func (a *Authorship) addAuditColumns(columns map[string]any) map[string]any {
	columns["by_user_id"], columns["recorded_at"] = a.ByUserID, a.RecordedAt
	columns["voided_at"], columns["voided_by_user_id"] = a.VoidedAt, a.VoidedByUserID
	return columns
}
