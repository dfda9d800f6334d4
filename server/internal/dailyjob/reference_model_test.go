package dailyjob_test

import (
	"maps"
	"time"
)

// referenceModel computes from the product rules what the job must do for one company. It shares no
// code with the server. A date is a number of days since 1970-01-01.
type referenceModel struct {
	location  *time.Location
	employees []*modelEmployee
	lines     []*modelLine

	lastRunDate int
	// alertDate is the local date at which the last run took place.
	alertDate          int
	notifiedThresholds map[threshold]bool
	summariesByTime    map[int64]summary
	reminders          map[reminder]bool
	overdueLineCount   int
	appliedChangeCount int
}

type modelItem struct {
	id                                      string
	intervalDays, leadDays, certificateDate int
	isDisposable                            bool
}

type modelEmployee struct {
	id, status, scheduledStatus string
	scheduledDate               int
	hasAccount                  bool
}

// modelLine is the only line of a delivery that stays pending.
type modelLine struct {
	id, deliveryID    string
	employee          *modelEmployee
	item              modelItem
	sentDate, dueDate int
	isInUse           bool
}

type threshold struct {
	refID, name string
}

type reminder struct {
	deliveryID string
	unixTime   int64
}

const secondsPerDay = 24 * 60 * 60

func formatDayNumber(date int) string {
	return time.Unix(int64(date)*secondsPerDay, 0).UTC().Format(time.DateOnly)
}

func (m *referenceModel) getDate(instant time.Time) int {
	_, offset := instant.In(m.location).Zone()
	return (int(instant.Unix()) + offset) / secondsPerDay
}

// getAlerts returns the due dates of the open alerts by line id and by item id.
func (m *referenceModel) getAlerts() (lineAlerts, itemAlerts map[string]int) {
	lineAlerts, itemAlerts = map[string]int{}, map[string]int{}
	for _, line := range m.lines {
		lastAlertedDate := m.alertDate + line.item.leadDays
		isExpectedBack := !line.item.isDisposable || line.employee.status != "terminated"
		if line.isInUse && isExpectedBack && line.dueDate <= lastAlertedDate {
			lineAlerts[line.id] = line.dueDate
		}
		if line.isInUse && line.item.certificateDate <= lastAlertedDate {
			itemAlerts[line.item.id] = line.item.certificateDate
		}
	}
	return lineAlerts, itemAlerts
}

func (m *referenceModel) getAlertDates() map[string]string {
	alerts, itemAlerts := m.getAlerts()
	maps.Copy(alerts, itemAlerts)
	datesByRefID := map[string]string{}
	for refID, date := range alerts {
		datesByRefID[refID] = formatDayNumber(date)
	}
	return datesByRefID
}

// markThreshold reports whether the threshold is reached for the first time.
func (m *referenceModel) markThreshold(refID, name string) bool {
	isFirst := !m.notifiedThresholds[threshold{refID, name}]
	m.notifiedThresholds[threshold{refID, name}] = true
	return isFirst
}

func (m *referenceModel) applyTick(now time.Time) {
	runDate := m.getDate(now)
	if now.In(m.location).Hour() < 6 {
		runDate--
	}
	if runDate <= m.lastRunDate {
		return
	}
	m.lastRunDate, m.alertDate = runDate, m.getDate(now)
	for _, employee := range m.employees {
		if employee.scheduledStatus != "" && employee.scheduledDate <= m.alertDate {
			employee.status, employee.scheduledStatus = employee.scheduledStatus, ""
			m.appliedChangeCount++
		}
	}
	m.notifyAlerts(now)
	for _, line := range m.lines {
		pendingDayCount := m.alertDate - line.sentDate
		isFirstDue := pendingDayCount >= 2 && m.markThreshold(line.deliveryID, "first")
		isLastDue := pendingDayCount >= 7 && m.markThreshold(line.deliveryID, "last")
		if line.employee.hasAccount && (isFirstDue || isLastDue) {
			m.reminders[reminder{line.deliveryID, now.Unix()}] = true
		}
	}
}

func (m *referenceModel) notifyAlerts(now time.Time) {
	alerts, itemAlerts := m.getAlerts()
	maps.Copy(alerts, itemAlerts)
	var counts summary
	for refID, dueDate := range alerts {
		if dueDate >= m.alertDate && m.markThreshold(refID, "new") {
			counts.newAlertCount++
		}
		if dueDate < m.alertDate && m.markThreshold(refID, "overdue") {
			counts.overdueAlertCount++
			if _, isCertificate := itemAlerts[refID]; !isCertificate {
				m.overdueLineCount++
			}
		}
	}
	if counts != (summary{}) {
		m.summariesByTime[now.Unix()] = counts
	}
}
