package report

import (
	"slices"
	"strings"
	"time"

	"gearproof/server/internal/civil"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

const emptyValue = "–"

// renderer writes one PpeFile to one document.
type renderer struct {
	PpeFile

	document Document
	files    *filestore.Store
	today    civil.Date
	// labels caches the messages without placeholders, which repeat in every row.
	labels map[string]string
}

func (s *Service) newRenderer(file PpeFile, head model.AuditHead, titleID string, isLandscape bool) *renderer {
	r := &renderer{PpeFile: file, files: s.Files, today: file.Company.GetToday(s.Clock.Now()), labels: map[string]string{}}
	r.document = s.NewDocument(file.Company, head, pdf.Options{
		Title: r.getLabel(titleID), Subtitle: joinParts(file.Employee.Name, file.Employee.RegistrationNo), IsLandscape: isLandscape,
	})
	r.document.AddElements(pdf.Text{Value: file.Employee.Name, Style: pdf.StyleTitle})
	return r
}

// getLabel returns the message report_<name>.
func (r *renderer) getLabel(name string) string {
	if _, isCached := r.labels[name]; !isCached {
		r.labels[name] = r.translate(name, nil)
	}
	return r.labels[name]
}

// translate returns the message report_<name> with its placeholders taken from data.
func (r *renderer) translate(name string, data map[string]any) string {
	return i18n.Translate(r.Company.Locale, "report_"+name, data)
}

func (r *renderer) formatDate(date *civil.Date) string {
	if date == nil {
		return emptyValue
	}
	return date.GetStartTime(time.UTC).Format(r.getLabel("date_layout"))
}

func (r *renderer) formatLocalDate(instant time.Time) string {
	return r.formatDate(new(r.Company.GetToday(instant)))
}

func (r *renderer) formatLocalTime(instant time.Time) string {
	return r.formatLocalDate(instant) + ", " + instant.In(r.Company.GetLocation()).Format("15:04")
}

// describeRecordedDate returns an empty text when occurredAt and recordedAt have the same date.
func (r *renderer) describeRecordedDate(occurredAt, recordedAt time.Time) string {
	if r.Company.GetToday(occurredAt) == r.Company.GetToday(recordedAt) {
		return ""
	}
	return r.translate("recorded_on", map[string]any{"Date": r.formatLocalDate(recordedAt)})
}

// describeVoiding returns an empty text unless the row is voided.
func (r *renderer) describeVoiding(row model.Authorship) string {
	if row.VoidedAt == nil {
		return ""
	}
	return r.translate("voided_by", map[string]any{
		"Date": r.formatLocalDate(*row.VoidedAt), "Name": r.records.userNames[getValue(row.VoidedByUserID)],
	})
}

func (r *renderer) newField(labelName, value string) pdf.Field {
	return pdf.Field{Label: r.getLabel(labelName), Value: pdf.Text{Value: getTextOrDash(value), Style: pdf.StyleValue}}
}

func (r *renderer) newColumn(labelName string, weight float64) pdf.Column {
	return pdf.Column{Title: r.getLabel(labelName), Weight: weight}
}

func newBody(value string) pdf.Text {
	return pdf.Text{Value: value, Style: pdf.StyleBody}
}

func newCaption(value string) pdf.Text {
	return pdf.Text{Value: value, Style: pdf.StyleCaption}
}

func newStrong(value string) pdf.Text {
	return pdf.Text{Value: value, Style: pdf.StyleStrong}
}

func strikeIf(isStrikethrough bool, text pdf.Text) pdf.Text {
	text.Style.IsStrikethrough = isStrikethrough
	return text
}

func getValue(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

func getTextOrDash(text string) string {
	if text == "" {
		return emptyValue
	}
	return text
}

// joinParts joins the parts that are not empty.
func joinParts(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
}

// appendReason appends reason to summary, unless it is nil.
func appendReason(summary string, reason *string) string {
	if reason == nil {
		return summary
	}
	return summary + ": “" + *reason + "”"
}
