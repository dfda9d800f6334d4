package model

import (
	"crypto/sha256"
	"encoding/hex"
	"time"
)

// AuditHead is the end of a company's hash chain. Its row lock serializes the company's writes.
type AuditHead struct {
	CompanyID string `gorm:"primaryKey"`
	Sequence  int64
	// Hash is the hash of the entry at Sequence, and empty before the first entry.
	Hash string
	// ReferenceDataSequence is the last change to the company, units, catalog, kits or acknowledgement.
	ReferenceDataSequence int64
}

// AuditEntry is one link of a company's hash chain. Payload and RowHashes are canonical JSON.
type AuditEntry struct {
	CompanyID string `gorm:"primaryKey"`
	Sequence  int64  `gorm:"primaryKey;autoIncrement:false"`
	UserID    *string
	Action    string
	Entity    string
	EntityID  string
	At        time.Time
	Device    string
	Payload   string
	RowHashes string
	Hash      string
}

// AuditRow is the part of a changed row that an audit entry hashes. A row type builds it in a
// method named GetAuditRow. Columns is a fixed list without personal data, so that the hash
// still verifies after an erasure; a change to that list requires a new Version.
type AuditRow struct {
	Table   string
	ID      string
	Version int
	Columns map[string]any
}

// HashBytes returns the SHA-256 of content as lowercase hexadecimal.
func HashBytes(content []byte) string {
	sum := sha256.Sum256(content)
	return hex.EncodeToString(sum[:])
}
