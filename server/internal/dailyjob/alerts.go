package dailyjob

import (
	"gearproof/server/internal/alert"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/notification"
)

// updateAlerts recomputes the alerts and sends each staff member one summary of those not yet
// notified. The marks and the summary commit together under the company's lock, so neither a crash
// nor a second replica repeats or loses a notification.
func updateAlerts(tx *auditlog.Transaction) error {
	if err := alert.RecomputeCompany(tx); err != nil {
		return err
	}
	counts, err := alert.MarkNotified(tx)
	if err != nil || counts == (alert.NotifiedCounts{}) {
		return err
	}
	// The entry moves the audit head, which is how every replica's sockets learn of the run.
	tx.Record(auditlog.Entry{Action: "update_alerts", Entity: "company", EntityID: tx.Company.ID, Payload: map[string]any{
		"newAlertCount": counts.New, "overdueAlertCount": counts.Overdue, "reopenedAlertCount": counts.Reopened,
	}})
	if counts.New+counts.Overdue == 0 {
		return nil
	}
	return notification.NotifyAlertSummary(tx, counts.New, counts.Overdue)
}
