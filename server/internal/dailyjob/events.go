package dailyjob

import (
	"fmt"
	"time"

	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
)

const (
	firstReminderDayCount = 2
	lastReminderDayCount  = 7
)

// currentConditions is the derived table of everything reportable that holds in a company now.
// The daily run stores each condition as an event when it first sees it, and a digest lists the new
// events whose condition still holds. A reference has only its latest threshold, so missed days
// yield one event.
const currentConditions = `(
	SELECT ref_id, TO_DAYS(due_date) AS ref_version,
		CASE kind
			WHEN 'replacement_due' THEN IF(due_date < @today, 'replacement_overdue', 'replacement_due')
			WHEN 'certificate_expiry' THEN IF(due_date < @today, 'certificate_expired', 'certificate_expiring')
			ELSE IF(due_date < @today, 'document_expired', 'document_expiring')
		END AS kind,
		employee_id, ppe_item_id, due_date AS date, NULL AS occurred_at, NULL AS to_status
	FROM alerts
	WHERE company_id = @companyID AND kind IN ('replacement_due', 'certificate_expiry', 'document_expiry') AND state = 'open'
	UNION ALL
	SELECT id, revision, 'delivery_disputed', employee_id, NULL, NULL, disputed_at, NULL
	FROM deliveries
	WHERE company_id = @companyID AND confirm_state = 'disputed' AND voided_at IS NULL
	UNION ALL
	SELECT delivery.id, delivery.revision,
		IF(` + sentAt + ` < @lastReminderCutoff, 'pending_last_reminder', 'pending_first_reminder'),
		delivery.employee_id, NULL, NULL, ` + sentAt + `, NULL
	FROM deliveries delivery
	LEFT JOIN delivery_revisions previous ON previous.company_id = delivery.company_id
		AND previous.delivery_id = delivery.id AND previous.revision = delivery.revision - 1
	WHERE delivery.company_id = @companyID AND delivery.confirm_state = 'pending' AND delivery.voided_at IS NULL
		AND ` + sentAt + ` < @firstReminderCutoff
	UNION ALL
	SELECT id, 0, IF(state = 'applied', 'status_applied', 'status_cancelled'),
		employee_id, NULL, effective_date, NULL, to_status
	FROM status_changes
	WHERE company_id = @companyID AND ` + isProcessedByJob + `
) found`

const (
	// sentAt is when the current revision of a delivery was sent for confirmation.
	sentAt = `COALESCE(previous.revised_at, delivery.recorded_at)`

	// Only a scheduled change takes effect after it was recorded, and only the job cancels one without voided_at.
	isProcessedByJob = `state IN ('applied', 'cancelled') AND timeline_at > recorded_at AND voided_at IS NULL`

	matchingEvent = `daily_events event ON event.company_id = @companyID AND event.ref_id = found.ref_id
		AND event.ref_version = found.ref_version AND event.kind = found.kind`
)

// getConditionParameters returns the parameters of currentConditions. Days are calendar days in
// the time zone of company.
func getConditionParameters(company model.Company, now time.Time) map[string]any {
	today := company.GetToday(now)
	getCutoff := func(dayCount int) time.Time {
		return today.AddDays(1 - dayCount).GetStartTime(company.GetLocation()).UTC()
	}
	return map[string]any{
		"companyID": company.ID, "today": today,
		"firstReminderCutoff": getCutoff(firstReminderDayCount), "lastReminderCutoff": getCutoff(lastReminderDayCount),
	}
}

// recordEvents stores the conditions that have no event yet, and reminds employees of the pending
// deliveries among them.
func recordEvents(tx *auditlog.Transaction) error {
	parameters := getConditionParameters(tx.Company, tx.Now)
	parameters["sequence"], parameters["now"] = tx.Sequence, tx.Now
	result := tx.DB.Exec(`INSERT INTO daily_events (company_id, ref_id, ref_version, kind, change_sequence, created_at)
		SELECT @companyID, found.ref_id, found.ref_version, found.kind, @sequence, @now
		FROM `+currentConditions+` LEFT JOIN `+matchingEvent+` WHERE event.ref_id IS NULL`, parameters)
	if result.Error != nil {
		return fmt.Errorf("insert daily events: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	// The entry consumes tx.Sequence, so the events of a later run sort after a digest's cursor.
	tx.Record(auditlog.Entry{
		Action: "record_daily_events", Entity: "company", EntityID: tx.Company.ID,
		Payload: map[string]any{"eventCount": result.RowsAffected},
	})
	return notification.NotifyDeliveryReminders(tx, tx.DB.Table("daily_events").Select("ref_id").
		Where("company_id = ? AND change_sequence = ? AND kind IN ('pending_first_reminder', 'pending_last_reminder')",
			tx.Company.ID, tx.Sequence))
}
