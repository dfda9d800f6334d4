package dailyjob

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// maxListedEventCount is the number of events of one kind that a digest lists by name.
const maxListedEventCount = 3

// companyReport holds the most urgent new events of each kind in one company.
type companyReport struct {
	company      model.Company
	eventsByKind map[string][]reportedEvent
}

type reportedEvent struct {
	Kind string
	// KindCount is the number of new events of Kind, including those that are not listed.
	KindCount int
	// Exactly one of Date and OccurredAt is set.
	Date       *civil.Date
	OccurredAt *time.Time

	EmployeeName, ItemName, CertificateNo, DocumentTitle, ToStatus string
	IsTerminated                                                   bool
}

func (r companyReport) countEvents(kind string) int {
	if events := r.eventsByKind[kind]; len(events) > 0 {
		return events[0].KindCount
	}
	return 0
}

// loadReport reads the events after afterSequence, except those from before the user joined and
// first reminders, which are for the employee alone.
func loadReport(db *gorm.DB, membership staffMembership, afterSequence int64, now time.Time) (companyReport, error) {
	parameters := getConditionParameters(membership.Company, now)
	parameters["afterSequence"], parameters["lastSequence"] = afterSequence, membership.LastSequence
	parameters["joinedAt"], parameters["limit"] = membership.JoinedAt, maxListedEventCount
	var events []reportedEvent
	err := db.Raw(`SELECT ranked.kind, ranked.kind_count, ranked.date, ranked.occurred_at, ranked.to_status,
			employee.name AS employee_name, employee.status <=> 'terminated' AS is_terminated,
			item.name AS item_name, item.certificate_no, document.title AS document_title
		FROM (
			SELECT found.*, COUNT(*) OVER (PARTITION BY found.kind) AS kind_count,
				ROW_NUMBER() OVER (PARTITION BY found.kind ORDER BY found.date, found.occurred_at, found.ref_id) AS kind_rank
			FROM `+currentConditions+` STRAIGHT_JOIN `+matchingEvent+`
			WHERE event.change_sequence > @afterSequence AND event.change_sequence <= @lastSequence
				AND event.created_at >= @joinedAt AND found.kind <> 'pending_first_reminder'
		) ranked
		LEFT JOIN employees employee ON employee.company_id = @companyID AND employee.id = ranked.employee_id
		LEFT JOIN ppe_items item ON item.company_id = @companyID AND item.id = ranked.ppe_item_id
		LEFT JOIN documents document ON document.company_id = @companyID AND document.id = ranked.ref_id
			AND ranked.kind IN ('document_expired', 'document_expiring')
		WHERE ranked.kind_rank <= @limit ORDER BY ranked.kind_rank`, parameters).Scan(&events).Error
	if err != nil {
		return companyReport{}, fmt.Errorf("read daily events of company %s: %w", membership.Company.ID, err)
	}
	report := companyReport{company: membership.Company, eventsByKind: map[string][]reportedEvent{}}
	for _, event := range events {
		report.eventsByKind[event.Kind] = append(report.eventsByKind[event.Kind], event)
	}
	return report, nil
}
