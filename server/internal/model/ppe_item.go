package model

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// PpeItem is an entry of a company's catalog.
type PpeItem struct {
	CompanyID           string `gorm:"primaryKey"`
	ID                  string `gorm:"primaryKey"`
	Name                string
	Category            apitypes.PpeCategory
	CertificateNo       string
	CertificateExpiry   *civil.Date
	ReplaceIntervalDays *int
	// AlertLeadDays overrides the company's when it is set.
	AlertLeadDays *int
	Manufacturer  *string
	Sizes         []string `gorm:"serializer:json"`
	Disposable    bool
	ArchivedAt    *time.Time
	RequestHash   *string
	CreatedAt     time.Time
}

// ToAPI returns the item as the API represents it.
func (i PpeItem) ToAPI() apitypes.PpeItem {
	return apitypes.PpeItem{
		ID: i.ID, CompanyID: i.CompanyID, Name: i.Name, Category: i.Category, CertificateNo: i.CertificateNo,
		CertificateExpiry: i.CertificateExpiry, ReplaceIntervalDays: i.ReplaceIntervalDays,
		AlertLeadDays: i.AlertLeadDays, Manufacturer: i.Manufacturer, Sizes: i.Sizes, Disposable: i.Disposable,
		Archived: i.ArchivedAt != nil,
	}
}
