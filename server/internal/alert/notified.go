package alert

import (
	"fmt"

	"gearproof/server/internal/auditlog"
)

// NotifiedCounts holds the numbers of open alerts that MarkNotified changed.
type NotifiedCounts struct {
	// New excludes an alert that is overdue when it is first seen, which counts as Overdue only.
	New     int
	Overdue int
	// Reopened counts the alerts that were already notified for the same reference and due date.
	Reopened int
}

const (
	isOpenInCompany = `alert.company_id = @companyID AND alert.kind IN ('replacement_due', 'certificate_expiry')
		AND alert.state = 'open'`

	updateAlerts = `UPDATE alerts alert FORCE INDEX (alerts_kind_due_date) `

	// inheritTime copies the column %[1]s from a resolved alert of the same reference and due date.
	inheritTime = updateAlerts + `STRAIGHT_JOIN alerts previous FORCE INDEX (alerts_open_reference)
			ON previous.company_id = alert.company_id AND previous.kind = alert.kind AND previous.is_open IS NULL
			AND previous.ref_id = alert.ref_id AND previous.due_date = alert.due_date AND previous.%[1]s IS NOT NULL
		SET alert.%[1]s = previous.%[1]s WHERE alert.notified_at IS NULL AND ` + isOpenInCompany

	markOverdue = updateAlerts + `SET overdue_notified_at = @now, notified_at = COALESCE(notified_at, @now)
		WHERE overdue_notified_at IS NULL AND due_date < @today AND ` + isOpenInCompany

	markNew = updateAlerts + `SET notified_at = @now WHERE notified_at IS NULL AND ` + isOpenInCompany
)

// MarkNotified marks each open alert that is new or has become overdue since the previous call, and
// counts them. The caller stores the notification in the same transaction.
func MarkNotified(tx *auditlog.Transaction) (NotifiedCounts, error) {
	parameters := map[string]any{"companyID": tx.Company.ID, "today": tx.Company.GetToday(tx.Now), "now": tx.Now}
	var counts NotifiedCounts
	// The order matters: setting notified_at excludes an alert from inheritTime and markNew.
	for _, step := range []struct {
		statement string
		rowCount  *int
	}{
		{fmt.Sprintf(inheritTime, "overdue_notified_at"), new(int)},
		{fmt.Sprintf(inheritTime, "notified_at"), &counts.Reopened},
		{markOverdue, &counts.Overdue},
		{markNew, &counts.New},
	} {
		result := tx.DB.Exec(step.statement, parameters)
		if result.Error != nil {
			return NotifiedCounts{}, fmt.Errorf("mark alerts as notified: %w", result.Error)
		}
		*step.rowCount = int(result.RowsAffected)
	}
	return counts, nil
}
