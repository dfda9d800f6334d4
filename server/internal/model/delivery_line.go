package model

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// LineStateVoided is the stored state of the lines of a voided delivery and of a previous
// revision, which keeps them out of every query for lines in use. The API marks the delivery and
// shows its lines as recorded.
const LineStateVoided apitypes.LineState = "voided"

// DeliveryLine is a quantity of one item in a delivery, with the item's data as the employee saw it.
type DeliveryLine struct {
	CompanyID         string `gorm:"primaryKey"`
	ID                string `gorm:"primaryKey"`
	DeliveryID        string
	Revision          int
	LineIndex         int
	EmployeeID        string
	DeliveredAt       time.Time
	PpeItemID         string
	ItemName          string
	Category          apitypes.PpeCategory
	CertificateNo     string
	Quantity          int
	RemainingQuantity int
	Size              *string
	Lot               *string
	ProductExpiry     *civil.Date
	DueReplaceDate    *civil.Date
	State             apitypes.LineState
	ClosedAt          *time.Time
	CloseReason       *apitypes.ReturnReason
	ReplacedByLineID  *string
}

// CalculateDueDate returns the earlier of productExpiry and the local delivery date plus
// replaceIntervalDays, or nil when both are nil.
func CalculateDueDate(
	deliveredAt time.Time, location *time.Location, replaceIntervalDays *int, productExpiry *civil.Date,
) *civil.Date {
	if replaceIntervalDays == nil {
		return productExpiry
	}
	dueDate := civil.DateOf(deliveredAt.In(location)).AddDays(*replaceIntervalDays)
	if productExpiry != nil && productExpiry.Before(dueDate) {
		return productExpiry
	}
	return &dueDate
}

// ApplyReturn subtracts the returned quantity and closes the line when nothing is left.
func (l *DeliveryLine) ApplyReturn(ppeReturn PpeReturn) {
	l.RemainingQuantity = max(0, l.RemainingQuantity-ppeReturn.Quantity)
	if l.RemainingQuantity > 0 {
		return
	}
	l.State = apitypes.LineStateReturned
	if ppeReturn.ReplacementLineID != nil {
		l.State = apitypes.LineStateReplaced
	}
	l.ClosedAt, l.CloseReason, l.ReplacedByLineID = &ppeReturn.ReturnedAt, &ppeReturn.Reason, ppeReturn.ReplacementLineID
}

// RevertReturn puts the quantity of a voided return back in use.
func (l *DeliveryLine) RevertReturn(ppeReturn PpeReturn) {
	l.RemainingQuantity += ppeReturn.Quantity
	l.State = apitypes.LineStateInUse
	l.ClosedAt, l.CloseReason, l.ReplacedByLineID = nil, nil, nil
}

// ToAPI returns the line as the API represents it, without ReplacedReturn.
func (l *DeliveryLine) ToAPI() apitypes.DeliveryLine {
	state := l.State
	if state == LineStateVoided {
		state = apitypes.LineStateInUse
	}
	return apitypes.DeliveryLine{
		ID: l.ID, DeliveryID: l.DeliveryID, PpeItemID: l.PpeItemID, ItemName: l.ItemName, Category: l.Category,
		CertificateNo: l.CertificateNo, Quantity: l.Quantity, RemainingQuantity: l.RemainingQuantity,
		Size: l.Size, Lot: l.Lot, ProductExpiry: l.ProductExpiry, DueReplaceDate: l.DueReplaceDate,
		State: state, ClosedAt: l.ClosedAt, CloseReason: l.CloseReason, ReplacedByLineID: l.ReplacedByLineID,
	}
}

// GetAuditRow returns the columns that the audit log hashes.
func (l *DeliveryLine) GetAuditRow() AuditRow {
	return AuditRow{Table: "delivery_lines", ID: l.ID, Version: 2, Columns: map[string]any{
		"delivery_id": l.DeliveryID, "employee_id": l.EmployeeID, "delivered_at": l.DeliveredAt,
		"ppe_item_id": l.PpeItemID, "item_name": l.ItemName, "category": l.Category,
		"certificate_no": l.CertificateNo, "quantity": l.Quantity, "remaining_quantity": l.RemainingQuantity,
		"size": l.Size, "lot": l.Lot, "product_expiry": l.ProductExpiry, "due_replace_date": l.DueReplaceDate,
		"state": l.State, "closed_at": l.ClosedAt, "close_reason": l.CloseReason,
		"replaced_by_line_id": l.ReplacedByLineID, "revision": l.Revision,
	}}
}
