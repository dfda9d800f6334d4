package model

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// documentExtensions holds the file name extension of each accepted content type.
var documentExtensions = map[string]string{"application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png"}

// Document is an entry of the document library, with one or more versions. At most one of UnitID,
// EmployeeID and PpeItemID is set, as OwnerKind says.
type Document struct {
	CompanyID string `gorm:"primaryKey"`
	ID        string `gorm:"primaryKey"`
	Title     string
	// SearchText is the result of NormalizeSearchText for Title.
	SearchText  string
	Type        apitypes.DocumentType
	OwnerKind   apitypes.DocumentOwnerKind
	UnitID      *string
	EmployeeID  *string
	PpeItemID   *string
	ExpiryDate  *civil.Date
	Archived    bool
	RequestHash string
	CreatedAt   time.Time
}

// GetAuditRow returns the columns that the audit log hashes. The title is free text, which an erasure may change.
func (d *Document) GetAuditRow() AuditRow {
	return AuditRow{Table: "documents", ID: d.ID, Version: 1, Columns: map[string]any{
		"type": d.Type, "owner_kind": d.OwnerKind, "unit_id": d.UnitID, "employee_id": d.EmployeeID,
		"ppe_item_id": d.PpeItemID, "expiry_date": d.ExpiryDate, "archived": d.Archived, "created_at": d.CreatedAt,
	}}
}

// DocumentVersion is one immutable file of a document. The highest Number is the current version.
type DocumentVersion struct {
	CompanyID   string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	DocumentID  string
	Number      int
	ContentType string
	ByteCount   int
	// FileHash names the file in the file store.
	FileHash         string
	UploadedAt       time.Time
	UploadedByUserID string
	RequestHash      string
}

// GetExtension returns the file name extension with its dot, or "" when ContentType is not accepted.
func (v *DocumentVersion) GetExtension() string {
	return documentExtensions[v.ContentType]
}

// ToAPI returns the version as the API represents it.
func (v *DocumentVersion) ToAPI(names UserNames) apitypes.DocumentVersion {
	return apitypes.DocumentVersion{
		ID: v.ID, Number: v.Number, ContentType: v.ContentType, ByteCount: v.ByteCount, Sha256: v.FileHash,
		UploadedAt: v.UploadedAt, UploadedBy: names.GetReference(v.UploadedByUserID),
	}
}

// GetAuditRow returns the columns that the audit log hashes.
func (v *DocumentVersion) GetAuditRow() AuditRow {
	return AuditRow{Table: "document_versions", ID: v.ID, Version: 1, Columns: map[string]any{
		"document_id": v.DocumentID, "number": v.Number, "content_type": v.ContentType, "byte_count": v.ByteCount,
		"file_hash": v.FileHash, "uploaded_at": v.UploadedAt, "uploaded_by_user_id": v.UploadedByUserID,
	}}
}
