package document

import (
	"context"
	"fmt"

	"gearproof/server/internal/alert"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// UpdateDocument edits, archives or restores a document. Its owner and versions never change.
func (s *Service) UpdateDocument(
	ctx context.Context, actor model.Actor, documentID string, input apitypes.DocumentUpdate,
) (apitypes.Document, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Document{}, err
	}
	err := auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		before, err := database.GetCompanyRow[model.Document](tx.DB, actor.CompanyID, documentID, apperror.NotFound())
		if err != nil {
			return err
		}
		after := before
		after.Type, after.ExpiryDate, after.Archived = input.Type, input.ExpiryDate, input.Archived
		if err := setTitle(&after, input.Title); err != nil {
			return err
		}
		changes := describeChanges(before, after)
		if len(changes) == 0 {
			return nil
		}
		if err := tx.DB.Select("title", "search_text", "type", "expiry_date", "archived").Updates(&after).Error; err != nil {
			return fmt.Errorf("update document %s: %w", documentID, err)
		}
		return recordChange(tx, "update", after, changes)
	})
	if err != nil {
		return apitypes.Document{}, err
	}
	return s.GetDocument(ctx, actor, documentID)
}

// describeChanges returns the audit payload of an edit. The title is free text, so it holds only that it changed.
func describeChanges(before, after model.Document) map[string]any {
	changes := map[string]any{}
	if before.Title != after.Title {
		changes["title"] = "changed"
	}
	if before.Type != after.Type {
		changes["type"] = auditlog.Change{Before: before.Type, After: after.Type}
	}
	if !model.AreValuesEqual(before.ExpiryDate, after.ExpiryDate) {
		changes["expiryDate"] = auditlog.Change{Before: before.ExpiryDate, After: after.ExpiryDate}
	}
	if before.Archived != after.Archived {
		changes["archived"] = auditlog.Change{Before: before.Archived, After: after.Archived}
	}
	return changes
}

// recordChange audits a stored change of document, adding its owner to payload, and recomputes its alert.
func recordChange(
	tx *auditlog.Transaction, action string, document model.Document, payload map[string]any, versionRows ...model.AuditRow,
) error {
	for _, owner := range listOwners(document) {
		payload[owner.field] = *owner.id
	}
	tx.Record(auditlog.Entry{
		Action: action, Entity: "document", EntityID: document.ID, Payload: payload,
		Rows: append([]model.AuditRow{document.GetAuditRow()}, versionRows...),
	})
	if document.EmployeeID != nil {
		if err := tx.MarkEmployeeChanged(*document.EmployeeID); err != nil {
			return err
		}
	}
	return alert.RecomputeDocument(tx, document.ID)
}
