package model

import (
	"time"

	"gearproof/server/internal/civil"
)

// DailyRun is one replica's claim on the daily job of a company for one local date.
type DailyRun struct {
	CompanyID   string     `gorm:"primaryKey"`
	LocalDate   civil.Date `gorm:"primaryKey"`
	ClaimedAt   time.Time
	CompletedAt *time.Time
}
