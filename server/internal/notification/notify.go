// Package notification stores each user's inbox as kinds, ids and counts, without names.
//
// Every Notify function sends one statement. Its transaction must also record an audit entry,
// because replicas look for new notifications only when the company's audit head has moved.
package notification

import (
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// isStaff is an SQL condition on the alias membership.
const isStaff = `membership.role IN ('admin', 'technician')`

type content struct {
	kind                             apitypes.NotificationKind
	employeeID, deliveryID           *string
	deliveryRevision                 *int
	recorderID                       string
	newAlertCount, overdueAlertCount int
}

// NotifyDeliveryPending notifies the employee's account, if any, once per revision of delivery.
// An employee who recorded or is revising delivery cannot confirm it by account and is not notified.
func NotifyDeliveryPending(tx *auditlog.Transaction, delivery model.Delivery) error {
	return insertNotifications(tx, newDeliveryContent(apitypes.NotificationKindDeliveryPending, delivery),
		`membership.employee_id = @employeeID AND membership.user_id NOT IN (@recorderID, @actorID)`)
}

// NotifyDeliveryReminders reminds the accounts that can confirm the deliveries whose ids the
// subquery deliveryIDs selects. The caller prevents repetition, so the rows have no revision.
func NotifyDeliveryReminders(tx *auditlog.Transaction, deliveryIDs *gorm.DB) error {
	err := tx.DB.Exec(`INSERT INTO notifications (company_id, id, user_id, kind, employee_id, delivery_id,
			new_alert_count, overdue_alert_count, change_sequence, created_at)
		SELECT delivery.company_id, UUID(), membership.user_id, ?, delivery.employee_id, delivery.id, 0, 0, ?, ?
		FROM deliveries delivery
		JOIN memberships membership ON membership.company_id = delivery.company_id AND membership.employee_id = delivery.employee_id
		WHERE delivery.company_id = ? AND delivery.id IN (?) AND membership.user_id <> delivery.by_user_id
			AND NOT EXISTS (SELECT 1 FROM delivery_revisions revision WHERE revision.company_id = delivery.company_id
				AND revision.delivery_id = delivery.id AND revision.revised_by_user_id = membership.user_id)`,
		apitypes.NotificationKindDeliveryReminder, tx.Sequence, tx.Now, tx.Company.ID, deliveryIDs).Error
	if err != nil {
		return fmt.Errorf("insert delivery reminders: %w", err)
	}
	return nil
}

// NotifyDeliveryConfirmed notifies the recorder of delivery, if still staff.
func NotifyDeliveryConfirmed(tx *auditlog.Transaction, delivery model.Delivery) error {
	return insertNotifications(tx, newDeliveryContent(apitypes.NotificationKindDeliveryConfirmed, delivery),
		`membership.user_id = @recorderID AND `+isStaff)
}

// NotifyDeliveryDisputed notifies the admins and the recorder of delivery, if still staff.
func NotifyDeliveryDisputed(tx *auditlog.Transaction, delivery model.Delivery) error {
	return insertNotifications(tx, newDeliveryContent(apitypes.NotificationKindDeliveryDisputed, delivery),
		isStaff+` AND (membership.role = 'admin' OR membership.user_id = @recorderID)`)
}

// NotifyAlertSummary sends every staff member one summary.
func NotifyAlertSummary(tx *auditlog.Transaction, newAlertCount, overdueAlertCount int) error {
	return insertNotifications(tx, content{
		kind: apitypes.NotificationKindAlertSummary, newAlertCount: newAlertCount, overdueAlertCount: overdueAlertCount,
	}, isStaff)
}

func newDeliveryContent(kind apitypes.NotificationKind, delivery model.Delivery) content {
	return content{
		kind: kind, employeeID: &delivery.EmployeeID, deliveryID: &delivery.ID,
		deliveryRevision: &delivery.Revision, recorderID: delivery.ByUserID,
	}
}

// insertNotifications stores one row for each membership that matches recipientCondition.
func insertNotifications(tx *auditlog.Transaction, notification content, recipientCondition string) error {
	err := tx.DB.Exec(`INSERT INTO notifications (company_id, id, user_id, kind, employee_id, delivery_id,
			delivery_revision, new_alert_count, overdue_alert_count, change_sequence, created_at)
		SELECT membership.company_id, @id, membership.user_id, @kind, @employeeID, @deliveryID,
			@deliveryRevision, @newAlertCount, @overdueAlertCount, @sequence, @now
		FROM memberships membership WHERE membership.company_id = @companyID AND `+recipientCondition+`
		ON DUPLICATE KEY UPDATE notifications.id = notifications.id`, map[string]any{
		"companyID": tx.Company.ID, "actorID": tx.Actor.UserID, "id": model.NewID(), "sequence": tx.Sequence, "now": tx.Now,
		"kind": notification.kind, "employeeID": notification.employeeID, "deliveryID": notification.deliveryID,
		"deliveryRevision": notification.deliveryRevision, "recorderID": notification.recorderID,
		"newAlertCount": notification.newAlertCount, "overdueAlertCount": notification.overdueAlertCount,
	}).Error
	if err != nil {
		return fmt.Errorf("insert %s notifications: %w", notification.kind, err)
	}
	return nil
}
