package model

import (
	"time"

	"gearproof/server/internal/apitypes"
)

// Delivery is one handover of PPE with one confirmation. UnitName and JobTitle are copies of
// those that held at DeliveredAt.
type Delivery struct {
	Authorship

	CompanyID      string `gorm:"primaryKey"`
	ID             string `gorm:"primaryKey"`
	EmployeeID     string
	UnitName       string
	JobTitle       string
	DeliveredAt    time.Time
	Lat            *float64
	Lng            *float64
	ConfirmMethod  apitypes.ConfirmMethod
	ConfirmState   apitypes.ConfirmState
	ConfirmChannel *apitypes.ConfirmChannel
	ConfirmedAt    *time.Time
	// SignatureHash names the signature image in the file store.
	SignatureHash *string
	DisputeNote   *string
	DisputedAt    *time.Time
	// LinkIssuedByUserID is set when the delivery was confirmed through a link.
	LinkIssuedByUserID     *string
	IsBeforeTermination    bool
	Revision               int
	AcknowledgementVersion int
	RequestHash            string
}

// Confirm marks the delivery as confirmed. signatureHash is nil for a confirmation by account.
func (d *Delivery) Confirm(channel apitypes.ConfirmChannel, confirmedAt time.Time, signatureHash *string) {
	d.ConfirmState, d.ConfirmChannel = apitypes.ConfirmStateConfirmed, &channel
	d.ConfirmedAt, d.SignatureHash = &confirmedAt, signatureHash
}

// IsPriorRecord reports whether the PPE was handed out before it was tracked. Nobody confirms such a delivery.
func (d *Delivery) IsPriorRecord() bool {
	return d.ConfirmMethod == apitypes.ConfirmMethodPriorRecord
}

// IsConfirmedBy reports whether Confirm was called with channel and signatureHash.
func (d *Delivery) IsConfirmedBy(channel apitypes.ConfirmChannel, signatureHash *string) bool {
	return AreValuesEqual(d.ConfirmChannel, &channel) && AreValuesEqual(d.SignatureHash, signatureHash)
}

// IsDisputedWith reports whether the current revision was disputed with note.
func (d *Delivery) IsDisputedWith(note string) bool {
	return AreValuesEqual(d.DisputeNote, &note)
}

// GetAuditRow returns the columns that the audit log hashes.
func (d *Delivery) GetAuditRow() AuditRow {
	return AuditRow{Table: "deliveries", ID: d.ID, Version: 2, Columns: d.addAuditColumns(map[string]any{
		"employee_id": d.EmployeeID, "unit_name": d.UnitName, "job_title": d.JobTitle,
		"delivered_at": d.DeliveredAt, "lat": d.Lat, "lng": d.Lng, "confirm_method": d.ConfirmMethod,
		"confirm_state": d.ConfirmState, "confirm_channel": d.ConfirmChannel, "confirmed_at": d.ConfirmedAt,
		"signature_hash": d.SignatureHash, "revision": d.Revision,
		"acknowledgement_version": d.AcknowledgementVersion, "disputed_at": d.DisputedAt,
		"link_issued_by_user_id": d.LinkIssuedByUserID, "is_before_termination": d.IsBeforeTermination,
	})}
}

// PpeReturn is the return of part or all of a line. ItemName and Category repeat the line's.
type PpeReturn struct {
	Authorship

	CompanyID     string `gorm:"primaryKey"`
	ID            string `gorm:"primaryKey"`
	EmployeeID    string
	LineID        string
	ItemName      string
	Category      apitypes.PpeCategory
	Quantity      int
	Reason        apitypes.ReturnReason
	ItemCondition *apitypes.ReturnCondition
	ReturnedAt    time.Time
	// ReplacementDeliveryID and ReplacementLineID are set when the return is part of a replacement.
	ReplacementDeliveryID *string
	ReplacementLineID     *string
	// RequestHash is nil when the return is part of a replacement.
	RequestHash *string
}

// ToAPI returns the return as the API represents it.
func (r *PpeReturn) ToAPI(names UserNames) apitypes.PpeReturn {
	return apitypes.PpeReturn{
		ID: r.ID, EmployeeID: r.EmployeeID, LineID: r.LineID, ItemName: r.ItemName, Category: r.Category,
		Quantity: r.Quantity, Reason: r.Reason, Condition: r.ItemCondition, ReturnedAt: r.ReturnedAt,
		RecordedAt: r.RecordedAt, RecordedBy: names.GetReference(r.ByUserID),
		ReplacementDeliveryID: r.ReplacementDeliveryID, Voiding: r.GetVoiding(names),
	}
}

// GetAuditRow returns the columns that the audit log hashes.
func (r *PpeReturn) GetAuditRow() AuditRow {
	return AuditRow{Table: "ppe_returns", ID: r.ID, Version: 1, Columns: r.addAuditColumns(map[string]any{
		"employee_id": r.EmployeeID, "line_id": r.LineID, "item_name": r.ItemName, "category": r.Category,
		"quantity": r.Quantity, "reason": r.Reason, "item_condition": r.ItemCondition, "returned_at": r.ReturnedAt,
		"replacement_delivery_id": r.ReplacementDeliveryID, "replacement_line_id": r.ReplacementLineID,
	})}
}
