package alert

import (
	"fmt"
	"slices"

	"gearproof/server/internal/auditlog"
)

const markBatchSize = 1000

// NotifiedCounts holds the numbers of open alerts that MarkNotified marked.
type NotifiedCounts struct {
	// New excludes an alert that is overdue when it is first seen, which counts as Overdue only.
	New     int
	Overdue int
	// Reopened counts the alerts whose resolved predecessor, with the same reference and due date,
	// was already notified at the same urgency.
	Reopened int
}

const selectUnnotifiedAlerts = `SELECT alert.id, alert.due_date < @today AS is_overdue,
		(SELECT 1 FROM alerts previous FORCE INDEX (alerts_open_reference)
			WHERE previous.company_id = alert.company_id AND previous.kind = alert.kind AND previous.is_open IS NULL
				AND previous.ref_id = alert.ref_id AND previous.due_date = alert.due_date
				AND IF(alert.due_date < @today, previous.overdue_notified_at, previous.notified_at) IS NOT NULL
			LIMIT 1) IS NOT NULL AS is_reopened
	FROM alerts alert FORCE INDEX (alerts_kind_due_date)
	WHERE alert.company_id = @companyID AND alert.kind IN @kinds AND alert.state = 'open'
		AND IF(alert.due_date < @today, alert.overdue_notified_at, alert.notified_at) IS NULL`

// MarkNotified marks each open alert that is new or has become overdue since the previous call, and
// counts them. The caller stores the notification in the same transaction.
func MarkNotified(tx *auditlog.Transaction) (NotifiedCounts, error) {
	parameters := map[string]any{
		"companyID": tx.Company.ID, "kinds": allKinds, "today": tx.Company.GetToday(tx.Now), "now": tx.Now,
	}
	var rows []struct {
		ID                    string
		IsOverdue, IsReopened bool
	}
	if err := tx.DB.Raw(selectUnnotifiedAlerts, parameters).Scan(&rows).Error; err != nil {
		return NotifiedCounts{}, fmt.Errorf("read unnotified alerts: %w", err)
	}
	var counts NotifiedCounts
	ids := make([]string, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
		switch {
		case row.IsReopened:
			counts.Reopened++
		case row.IsOverdue:
			counts.Overdue++
		default:
			counts.New++
		}
	}
	// An update of an index range also locks the row after it, which belongs to another company and
	// can deadlock with that company's transaction. An update by primary key does not.
	for batch := range slices.Chunk(ids, markBatchSize) {
		parameters["ids"] = batch
		err := tx.DB.Exec(`UPDATE alerts FORCE INDEX (PRIMARY)
			SET notified_at = COALESCE(notified_at, @now), overdue_notified_at = IF(due_date < @today, @now, NULL)
			WHERE company_id = @companyID AND id IN @ids`, parameters).Error
		if err != nil {
			return NotifiedCounts{}, fmt.Errorf("mark %d alerts as notified: %w", len(batch), err)
		}
	}
	return counts, nil
}
