package model

import (
	"time"

	"gearproof/server/internal/apitypes"
)

// AuditExport is a queued, running or finished build of an audit ZIP.
type AuditExport struct {
	CompanyID            string                   `gorm:"primaryKey"`
	ID                   string                   `gorm:"primaryKey"`
	Scope                apitypes.AuditScopeInput `gorm:"serializer:json"`
	IncludeStatusReasons bool
	// State is never stored as expired; GetState derives that from ExpiresAt.
	State           apitypes.AuditExportState
	ProgressPercent int
	AttemptCount    int
	// LeaseID identifies the latest claim, and is empty before the first.
	LeaseID string
	// NextAttemptAt is nil once the export is completed or failed.
	NextAttemptAt  *time.Time
	EmployeeCount  *int
	ByteCount      *int
	FileHash       *string
	ByUserID       string
	RequestHash    string
	ChangeSequence int64
	CreatedAt      time.Time
	CompletedAt    *time.Time
	ExpiresAt      *time.Time
}

// GetState returns the state at the instant now.
func (e *AuditExport) GetState(now time.Time) apitypes.AuditExportState {
	if e.ExpiresAt != nil && !now.Before(*e.ExpiresAt) {
		return apitypes.AuditExportStateExpired
	}
	return e.State
}

// GetStoredName returns the name of the ZIP in the file store. It differs for each lease, so a
// replica that lost its lease cannot overwrite the file of its successor.
func (e *AuditExport) GetStoredName() string {
	return e.CompanyID + "_" + e.LeaseID + ".zip"
}
