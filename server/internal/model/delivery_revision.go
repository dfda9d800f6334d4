package model

import (
	"time"

	"gearproof/server/internal/apitypes"
)

// DeliveryRevision is the content of a delivery before an edit. Its lines are the delivery's lines
// with the same Revision.
type DeliveryRevision struct {
	CompanyID              string `gorm:"primaryKey"`
	ID                     string `gorm:"primaryKey"`
	DeliveryID             string
	Revision               int
	DeliveredAt            time.Time
	AcknowledgementVersion int
	DisputeNote            *string
	DisputedAt             *time.Time
	RevisedAt              time.Time
	RevisedByUserID        string
	// RequestHash identifies the edit that superseded this revision.
	RequestHash string
}

// ToAPI returns the revision as the API represents it.
func (r *DeliveryRevision) ToAPI(lines []DeliveryLine, names UserNames) apitypes.DeliveryRevision {
	items := make([]apitypes.DeliveredItem, len(lines))
	for index, line := range lines {
		items[index] = apitypes.DeliveredItem{
			ID: line.ID, PpeItemID: line.PpeItemID, ItemName: line.ItemName, CertificateNo: line.CertificateNo,
			Quantity: line.Quantity, Size: line.Size,
		}
	}
	return apitypes.DeliveryRevision{
		Revision: r.Revision, DeliveredAt: r.DeliveredAt, Lines: items, DisputeNote: r.DisputeNote,
		DisputedAt: r.DisputedAt, RevisedAt: r.RevisedAt, RevisedBy: names.GetReference(r.RevisedByUserID),
	}
}

// GetAuditRow returns the columns that the audit log hashes.
func (r *DeliveryRevision) GetAuditRow() AuditRow {
	return AuditRow{Table: "delivery_revisions", ID: r.ID, Version: 1, Columns: map[string]any{
		"delivery_id": r.DeliveryID, "revision": r.Revision, "delivered_at": r.DeliveredAt,
		"acknowledgement_version": r.AcknowledgementVersion, "disputed_at": r.DisputedAt,
		"revised_at": r.RevisedAt, "revised_by_user_id": r.RevisedByUserID,
	}}
}
