package delivery

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
)

// ReviseDelivery replaces the content of a pending or disputed delivery and makes it pending. The
// earlier lines and replacements are voided, so it is refused while one of those lines has a
// return. Staff only. A repetition succeeds.
func (s *Service) ReviseDelivery(
	ctx context.Context, actor model.Actor, deliveryID string, input apitypes.DeliveryRevisionInput,
) (apitypes.Delivery, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.Delivery{}, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	return s.changeDelivery(ctx, actor, deliveryID, func(tx *auditlog.Transaction, delivery model.Delivery) error {
		details, err := loadDeliveryDetails(tx.DB, actor, []model.Delivery{delivery})
		if err != nil {
			return err
		}
		if slices.ContainsFunc(details.revisions, func(row model.DeliveryRevision) bool { return row.RequestHash == requestHash }) {
			return nil
		}
		if err := requireUnconfirmed(delivery, input.Revision); err != nil {
			return err
		}
		rows, err := supersedeRevision(tx, delivery, details, requestHash)
		if err != nil {
			return err
		}
		return recordRevision(tx, delivery, input, rows)
	})
}

// supersedeRevision keeps the current revision as a previous one, and returns the changed rows.
func supersedeRevision(
	tx *auditlog.Transaction, delivery model.Delivery, details deliveryDetails, requestHash string,
) ([]model.AuditRow, error) {
	rows, err := voidContent(tx, details, i18n.Translate(tx.Company.Locale, "void_reason_revised", nil))
	if err != nil {
		return nil, err
	}
	revision := model.DeliveryRevision{
		CompanyID: delivery.CompanyID, ID: model.NewID(), DeliveryID: delivery.ID, Revision: delivery.Revision,
		DeliveredAt: delivery.DeliveredAt, AcknowledgementVersion: delivery.AcknowledgementVersion,
		DisputeNote: delivery.DisputeNote, DisputedAt: delivery.DisputedAt,
		RevisedAt: tx.Now, RevisedByUserID: tx.Actor.UserID, RequestHash: requestHash,
	}
	if err := tx.DB.Create(&revision).Error; err != nil {
		return nil, fmt.Errorf("insert revision %d of delivery %s: %w", revision.Revision, delivery.ID, err)
	}
	return append(rows, revision.GetAuditRow()), rebuildLastSizes(tx, delivery.EmployeeID)
}

func recordRevision(
	tx *auditlog.Transaction, delivery model.Delivery, input apitypes.DeliveryRevisionInput, supersededRows []model.AuditRow,
) (err error) {
	if delivery.DeliveredAt, err = normalizeClientTime("deliveredAt", input.DeliveredAt, tx.Now); err != nil {
		return err
	}
	delivery.AcknowledgementVersion = *cmp.Or(input.AcknowledgementVersion, &tx.Company.AcknowledgementVersion)
	current, err := loadDeliveryContext(tx, delivery)
	if err != nil {
		return err
	}
	if current.Status == apitypes.EmployeeStatusTerminated {
		return apperror.Unprocessable("employee_terminated")
	}
	if err := current.validate(); err != nil {
		return err
	}
	delivery.Revision++
	delivery.UnitName, delivery.JobTitle = current.UnitName, current.JobTitle
	delivery.ConfirmState, delivery.DisputeNote, delivery.DisputedAt = apitypes.ConfirmStatePending, nil, nil
	err = tx.DB.Select("revision", "delivered_at", "acknowledgement_version", "unit_name", "job_title",
		"confirm_state", "dispute_note", "disputed_at").Updates(&delivery).Error
	if err != nil {
		return fmt.Errorf("revise delivery %s: %w", delivery.ID, err)
	}
	changes, err := storeLines(tx, delivery, current.Employee, input.Lines)
	if err != nil {
		return err
	}
	// A line that both revisions replace changed twice, and the entry holds only its final state.
	rows := slices.DeleteFunc(supersededRows, func(row model.AuditRow) bool {
		return row.Table == "delivery_lines" && findLine(changes.updatedLines, row.ID) != nil
	})
	tx.Record(auditlog.Entry{
		Action: "revise", Entity: "delivery", EntityID: delivery.ID,
		Rows:    append(append(rows, changes.getAuditRows()...), delivery.GetAuditRow()),
		Payload: describeDelivery(delivery, current, changes.newLines),
	})
	return notification.NotifyDeliveryPending(tx, delivery)
}

// findRevisions returns the previous revisions, oldest first. It sends no query when there are none.
func findRevisions(db *gorm.DB, companyID string, deliveries []model.Delivery) (revisions []model.DeliveryRevision, err error) {
	var deliveryIDs []string
	for _, delivery := range deliveries {
		if delivery.Revision > 1 {
			deliveryIDs = append(deliveryIDs, delivery.ID)
		}
	}
	if len(deliveryIDs) == 0 {
		return nil, nil
	}
	if err := db.Where("company_id = ? AND delivery_id IN ?", companyID, deliveryIDs).Order("revision").Find(&revisions).Error; err != nil {
		return nil, fmt.Errorf("read delivery revisions: %w", err)
	}
	return revisions, nil
}
