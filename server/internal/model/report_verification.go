package model

import "time"

// ReportVerification is the public record of an issued PDF. It holds no personal data.
type ReportVerification struct {
	Code        string `gorm:"primaryKey"`
	CompanyID   string `gorm:"primaryKey"`
	CompanyName string
	// FileHash is the SHA-256 of the PDF, and empty until it is rendered.
	FileHash     string
	HeadSequence int64
	HeadHash     string
	IssuedAt     time.Time
}
