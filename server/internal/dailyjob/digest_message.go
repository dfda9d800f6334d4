package dailyjob

import (
	"cmp"
	"slices"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/model"
)

const (
	// digestLifetime outlasts an SMTP outage over a long weekend, because no later digest repeats the events.
	digestLifetime = 7 * 24 * time.Hour
	// maxDetailedCompanyCount keeps the mail short. Further companies have only counts.
	maxDetailedCompanyCount = 5
)

// reportedKinds holds the kinds of event that a digest shows, most urgent first.
var reportedKinds = []struct {
	name     string
	isUrgent bool
}{
	{"replacement_overdue", true},
	{"delivery_disputed", true},
	{"certificate_expired", true},
	{"document_expired", true},
	{"status_cancelled", true},
	{"replacement_due", false},
	{"certificate_expiring", false},
	{"document_expiring", false},
	{"pending_last_reminder", false},
	{"status_applied", false},
}

func buildDigestMessage(email string, locale apitypes.Locale, reports []companyReport, now time.Time, today civil.Date) mail.Message {
	slices.SortStableFunc(reports, compareUrgency)
	sections := make([]mail.Section, len(reports))
	for index, report := range reports {
		sections[index] = buildSection(locale, report, index < maxDetailedCompanyCount)
	}
	return mail.Message{
		Recipient: email, Locale: locale, Kind: "digest", Data: map[string]any{"Date": formatDate(locale, today)},
		Sections: sections, ExpiresAt: now.Add(digestLifetime),
	}
}

func compareUrgency(left, right companyReport) int {
	for _, kind := range reportedKinds {
		if order := cmp.Compare(right.countEvents(kind.name), left.countEvents(kind.name)); order != 0 {
			return order
		}
	}
	return 0
}

func buildSection(locale apitypes.Locale, report companyReport, isDetailed bool) mail.Section {
	section := mail.Section{Title: report.company.Name}
	for _, kind := range reportedKinds {
		events := report.eventsByKind[kind.name]
		if len(events) == 0 {
			continue
		}
		list := mail.List{
			Title: i18n.Translate(locale, "digest_"+kind.name+"_title", map[string]any{"DayCount": lastReminderDayCount}),
			Count: report.countEvents(kind.name), IsUrgent: kind.isUrgent,
		}
		if isDetailed {
			for _, event := range events {
				list.Rows = append(list.Rows, buildRow(locale, report.company, event))
			}
			if omittedCount := list.Count - len(events); omittedCount > 0 {
				list.Footer = i18n.Translate(locale, "digest_omitted", map[string]any{"Count": omittedCount})
			}
		}
		section.Lists = append(section.Lists, list)
	}
	return section
}

func buildRow(locale apitypes.Locale, company model.Company, event reportedEvent) mail.Row {
	date := event.Date
	if date == nil {
		date = new(company.GetToday(*event.OccurredAt))
	}
	data := map[string]any{
		"Date": formatDate(locale, *date), "Item": event.ItemName, "CertificateNo": event.CertificateNo, "Employee": event.EmployeeName,
	}
	if event.ToStatus != "" {
		data["Status"] = i18n.Translate(locale, "digest_status_"+event.ToStatus, nil)
	}
	messageID := "digest_" + event.Kind + "_detail"
	if event.IsTerminated && event.ItemName != "" {
		messageID = "digest_not_returned_detail"
	}
	return mail.Row{Title: cmp.Or(event.DocumentTitle, event.EmployeeName, event.ItemName), Detail: i18n.Translate(locale, messageID, data)}
}

func formatDate(locale apitypes.Locale, date civil.Date) string {
	return date.GetStartTime(time.UTC).Format(i18n.Translate(locale, "digest_date_layout", nil))
}
