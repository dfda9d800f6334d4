package model

import "gearproof/server/internal/civil"

// DigestCursor is the position of one user's digest in the daily events of their companies.
type DigestCursor struct {
	UserID       string `gorm:"primaryKey"`
	LastSentDate *civil.Date
	// Sequences holds the last processed change sequence by company id.
	Sequences map[string]int64 `gorm:"serializer:json"`
}
