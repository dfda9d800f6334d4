package audittrail

import (
	"encoding/json"
	"log/slog"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// payload holds the payload fields of all entities that a sentence or a target uses.
type payload struct {
	EmployeeID     *string
	DeliveryID     *string
	ConfirmMethod  apitypes.ConfirmMethod
	ConfirmChannel apitypes.ConfirmChannel
	Lines          []struct{ Quantity int }
	ItemName       string
	Quantity       int
	To             apitypes.EmployeeStatus
	State          apitypes.StatusChangeState
	EffectiveDate  *civil.Date
	Role           apitypes.Role
	Version        int
}

// decodedEntry is an audit entry with its payload.
type decodedEntry struct {
	model.AuditEntry

	payload payload
}

// decodeEntry tolerates a malformed payload, so that an altered log can still be read.
func decodeEntry(row model.AuditEntry) decodedEntry {
	entry := decodedEntry{AuditEntry: row}
	if err := json.Unmarshal([]byte(row.Payload), &entry.payload); err != nil {
		slog.Warn("decode audit payload", "companyId", row.CompanyID, "sequence", row.Sequence, "error", err)
	}
	return entry
}

func (e decodedEntry) getTarget() apitypes.AuditTarget {
	target := apitypes.AuditTarget{EmployeeID: e.payload.EmployeeID, DeliveryID: e.payload.DeliveryID}
	switch apitypes.AuditEntity(e.Entity) {
	case apitypes.AuditEntityEmployee:
		target.EmployeeID = &e.EntityID
	case apitypes.AuditEntityDelivery:
		target.DeliveryID = &e.EntityID
	case apitypes.AuditEntityPpeItem:
		target.PpeItemID = &e.EntityID
	case apitypes.AuditEntityKit:
		target.KitID = &e.EntityID
	case apitypes.AuditEntityDocument:
		target.DocumentID = &e.EntityID
	}
	return target
}

// getMessageID returns audit_<entity>_<action>, with a suffix where the payload changes the meaning.
func (e decodedEntry) getMessageID() string {
	messageID := "audit_" + e.Entity + "_" + e.Action
	switch {
	case e.Action == "create" && e.payload.ConfirmMethod == apitypes.ConfirmMethodPriorRecord:
		return messageID + "_prior_record"
	case e.Action == "create" && e.payload.State == apitypes.StatusChangeStateScheduled:
		return messageID + "_scheduled"
	case e.Action == "confirm":
		return messageID + "_" + string(e.payload.ConfirmChannel)
	default:
		return messageID
	}
}

func (e decodedEntry) countItems() (itemCount int) {
	for _, line := range e.payload.Lines {
		itemCount += line.Quantity
	}
	return itemCount
}
