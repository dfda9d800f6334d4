package model

import "time"

// Kit is the PPE that one or more job titles require.
type Kit struct {
	CompanyID   string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	Name        string
	Archived    bool
	RequestHash *string
	CreatedAt   time.Time
}

// KitJobTitle assigns a job title to its only kit.
type KitJobTitle struct {
	CompanyID string `gorm:"primaryKey"`
	// TitleKey is the result of NormalizeSearchText for Name.
	TitleKey string `gorm:"primaryKey"`
	KitID    string
	Name     string
}

// KitItem is one item that satisfies a kit entry. The rows of an entry share EntryIndex, Quantity
// and ReplaceIntervalDays.
type KitItem struct {
	CompanyID  string `gorm:"primaryKey"`
	KitID      string `gorm:"primaryKey"`
	PpeItemID  string `gorm:"primaryKey"`
	EntryIndex int
	// ItemIndex is 0 for the item of the entry and positive for an alternative.
	ItemIndex           int
	Quantity            int
	ReplaceIntervalDays *int
}
