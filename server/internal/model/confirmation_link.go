package model

import "time"

// ConfirmationLink lets whoever holds its token answer one revision of a delivery. It is single
// use because only a pending revision can be answered, and no answer makes it pending again.
type ConfirmationLink struct {
	CompanyID      string `gorm:"primaryKey"`
	ID             string `gorm:"primaryKey"`
	TokenHash      string
	DeliveryID     string
	Revision       int
	IssuedByUserID string
	IssuedAt       time.Time
	ExpiresAt      time.Time
}
