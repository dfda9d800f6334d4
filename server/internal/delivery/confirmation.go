package delivery

import (
	"context"
	"fmt"
	"slices"
	"unicode/utf8"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
)

// MaxNoteLength is the number of characters that a dispute note can have.
const MaxNoteLength = 2000

// ConfirmDelivery confirms a pending delivery by account. Its employee only, unless they recorded
// or edited it. A repetition succeeds.
func (s *Service) ConfirmDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, input apitypes.ConfirmationInput,
) (apitypes.Delivery, error) {
	return s.changeDelivery(ctx, actor, deliveryID, func(tx *auditlog.Transaction, delivery model.Delivery) error {
		if !actor.IsEmployee(delivery.EmployeeID) {
			return apperror.Forbidden()
		}
		if delivery.Revision == input.Revision && delivery.IsConfirmedBy(apitypes.ConfirmChannelAccount, nil) {
			return nil
		}
		if err := requirePending(delivery, input.Revision); err != nil {
			return err
		}
		revisions, err := findRevisions(tx.DB, actor.CompanyID, []model.Delivery{delivery})
		if err != nil {
			return err
		}
		isEditor := slices.ContainsFunc(revisions,
			func(revision model.DeliveryRevision) bool { return revision.RevisedByUserID == actor.UserID })
		if isEditor || delivery.ByUserID == actor.UserID {
			return apperror.Unprocessable("own_delivery")
		}
		delivery.Confirm(apitypes.ConfirmChannelAccount, tx.Now, nil)
		if err := storeConfirmation(tx, delivery); err != nil {
			return err
		}
		return notification.NotifyDeliveryConfirmed(tx, delivery)
	})
}

// DisputeDelivery reports a problem with a pending delivery. Its employee only. A repetition succeeds.
func (s *Service) DisputeDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, input apitypes.DisputeInput,
) (apitypes.Delivery, error) {
	return s.changeDelivery(ctx, actor, deliveryID, func(tx *auditlog.Transaction, delivery model.Delivery) error {
		if !actor.IsEmployee(delivery.EmployeeID) {
			return apperror.Forbidden()
		}
		note, err := normalizeNote(input.Note)
		if err != nil {
			return err
		}
		if delivery.Revision == input.Revision && delivery.IsDisputedWith(note) {
			return nil
		}
		if err := requirePending(delivery, input.Revision); err != nil {
			return err
		}
		return storeDispute(tx, delivery, note, nil)
	})
}

// SignDelivery confirms a pending or disputed delivery with a signature made on site. Staff only.
// A repetition succeeds.
func (s *Service) SignDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, input apitypes.SignatureConfirmationInput, signature []byte,
) (apitypes.Delivery, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Delivery{}, err
	}
	signatureHash, err := s.storeSignature(actor.CompanyID, signature)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	return s.changeDelivery(ctx, actor, deliveryID, func(tx *auditlog.Transaction, delivery model.Delivery) error {
		if delivery.Revision == input.Revision && delivery.IsConfirmedBy(apitypes.ConfirmChannelSignature, signatureHash) {
			return nil
		}
		if err := requireUnconfirmed(delivery, input.Revision); err != nil {
			return err
		}
		signedAt, err := normalizeClientTime("signedAt", input.SignedAt, tx.Now)
		if err != nil {
			return err
		}
		if err := s.checkSignatureStored(tx, signatureHash); err != nil {
			return err
		}
		delivery.Confirm(apitypes.ConfirmChannelSignature, signedAt, signatureHash)
		return storeConfirmation(tx, delivery)
	})
}

// changeDelivery calls change with the delivery as read under the company's lock, and returns the
// delivery as committed.
func (s *Service) changeDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, change func(*auditlog.Transaction, model.Delivery) error,
) (apitypes.Delivery, error) {
	if err := s.runDeliveryTransaction(ctx, actor, deliveryID, change); err != nil {
		return apitypes.Delivery{}, err
	}
	return s.GetDelivery(ctx, actor, deliveryID)
}

func (s *Service) runDeliveryTransaction(
	ctx context.Context, actor model.Actor, deliveryID string, callback func(*auditlog.Transaction, model.Delivery) error,
) error {
	return auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		delivery, err := getDelivery(tx.DB, actor, deliveryID)
		if err != nil {
			return err
		}
		return callback(tx, delivery)
	})
}

// requireUnconfirmed is the compare-and-set that keeps anyone from answering content that they did not see.
func requireUnconfirmed(delivery model.Delivery, expectedRevision int) error {
	switch {
	case delivery.VoidedAt != nil:
		return apperror.Unprocessable("delivery_voided")
	case delivery.IsPriorRecord():
		return apperror.Unprocessable("prior_record_not_confirmable")
	case delivery.Revision != expectedRevision:
		return apperror.Conflict("revision_changed")
	case delivery.ConfirmState == apitypes.ConfirmStateConfirmed:
		return apperror.Conflict("already_confirmed")
	}
	return nil
}

func requirePending(delivery model.Delivery, expectedRevision int) error {
	err := requireUnconfirmed(delivery, expectedRevision)
	if err == nil && delivery.ConfirmState == apitypes.ConfirmStateDisputed {
		return apperror.Conflict("already_disputed")
	}
	return err
}

func normalizeNote(note string) (string, error) {
	if !utf8.ValidString(note) {
		return "", apperror.InvalidField("note", "field_invalid")
	}
	if utf8.RuneCountInString(note) > MaxNoteLength {
		return "", apperror.InvalidField("note", "field_too_long").WithData(map[string]any{"Limit": MaxNoteLength})
	}
	return model.TrimRequiredText("note", note)
}

func storeConfirmation(tx *auditlog.Transaction, delivery model.Delivery) error {
	return storeAnswer(tx, delivery, "confirm", map[string]any{
		"confirmChannel": delivery.ConfirmChannel, "confirmedAt": delivery.ConfirmedAt,
		"signatureHash": delivery.SignatureHash, "linkIssuedByUserId": delivery.LinkIssuedByUserID,
	})
}

// storeDispute takes linkIssuedByUserID when the dispute came through a link.
func storeDispute(tx *auditlog.Transaction, delivery model.Delivery, note string, linkIssuedByUserID *string) error {
	delivery.ConfirmState, delivery.DisputeNote, delivery.DisputedAt = apitypes.ConfirmStateDisputed, &note, &tx.Now
	if err := storeAnswer(tx, delivery, "dispute", map[string]any{"linkIssuedByUserId": linkIssuedByUserID}); err != nil {
		return err
	}
	return notification.NotifyDeliveryDisputed(tx, delivery)
}

func storeAnswer(tx *auditlog.Transaction, delivery model.Delivery, action string, payload map[string]any) error {
	err := tx.DB.Select("confirm_state", "confirm_channel", "confirmed_at", "signature_hash", "link_issued_by_user_id",
		"dispute_note", "disputed_at").Updates(&delivery).Error
	if err != nil {
		return fmt.Errorf("%s delivery %s: %w", action, delivery.ID, err)
	}
	payload["employeeId"], payload["revision"] = delivery.EmployeeID, delivery.Revision
	tx.Record(auditlog.Entry{
		Action: action, Entity: "delivery", EntityID: delivery.ID, Payload: payload,
		Rows: []model.AuditRow{delivery.GetAuditRow()},
	})
	return tx.MarkEmployeeChanged(delivery.EmployeeID)
}
