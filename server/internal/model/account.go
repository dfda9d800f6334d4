package model

import (
	"time"

	"gearproof/server/internal/apitypes"
)

// User is an account. Email is lowercase.
type User struct {
	ID           string
	Email        string
	Name         string
	PasswordHash string
	Locale       apitypes.Locale
	// IsInvited is true when the account came from an invitation and not from registration.
	IsInvited bool
	CreatedAt time.Time
}

// CanCreateCompanySQL is the SQL condition on the table users that holds for a registered user
// and for an admin of any company.
const CanCreateCompanySQL = `(NOT users.is_invited OR EXISTS (
	SELECT 1 FROM memberships WHERE memberships.user_id = users.id AND memberships.role = 'admin'))`

// Session is one signed-in device. Deleting the row revokes its tokens.
type Session struct {
	ID     string
	UserID string
	Device string
	// UsedGeneration is the generation of the newest refresh token that was presented.
	UsedGeneration int64
	CreatedAt      time.Time
	ExpiresAt      time.Time
}

// OneTimeCode is the latest code e-mailed to an address for one purpose.
type OneTimeCode struct {
	Email        string `gorm:"primaryKey"`
	Purpose      string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// ThrottleCounter counts the attempts of one key in a fixed window.
type ThrottleCounter struct {
	KeyHash      string `gorm:"primaryKey"`
	AttemptCount int
	ExpiresAt    time.Time
}

// QueuedMail is a message that the SMTP server has not accepted yet.
type QueuedMail struct {
	ID            string
	Recipient     string
	Subject       string
	TextBody      string
	HTMLBody      string
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}
