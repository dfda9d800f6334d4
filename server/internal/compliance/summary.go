package compliance

import (
	"context"
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
	"gearproof/server/internal/report"
)

const (
	maxTableRowCount = 25
	// maxUnitNameCount keeps the scope card on one page.
	maxUnitNameCount = 8
	emptyValue       = "–"
)

// summary writes the findings of one scope to one document.
type summary struct {
	Scope

	document report.Document
	today    civil.Date
}

// RenderSummary returns the summary PDF of scope, in the company's language, with head printed on
// it. db may be a transaction, so that the figures share a snapshot with head. The caller checks
// permissions and passes the file's Verification to reports.StoreVerifications.
func RenderSummary(ctx context.Context, db *gorm.DB, reports *report.Service, head model.AuditHead, scope Scope) (report.File, error) {
	now := reports.Clock.Now()
	finder, err := newFinder(db.WithContext(ctx), scope, now)
	if err != nil {
		return report.File{}, err
	}
	counts, err := finder.countFindings()
	if err != nil {
		return report.File{}, err
	}
	totals, err := finder.loadFigures(now)
	if err != nil {
		return report.File{}, err
	}
	s := &summary{Scope: scope, today: scope.Company.GetToday(now)}
	s.document = reports.NewDocument(scope.Company, head, pdf.Options{Title: s.getLabel("title"), Subtitle: scope.Company.Name})
	s.addScope(head)
	s.addOverview(totals, counts)
	for _, count := range counts {
		if count.Count == 0 {
			continue
		}
		findings, _, err := finder.listFindings(count.Kind, nil, maxTableRowCount)
		if err != nil {
			return report.File{}, err
		}
		s.addFindingTable(count, findings)
	}
	return s.document.RenderFile()
}

func (s *summary) addScope(head model.AuditHead) {
	newField := func(name, value string) pdf.Field {
		return pdf.Field{Label: s.getLabel(name), Value: pdf.Text{Value: value, Style: pdf.StyleValue}}
	}
	hashStyle := pdf.StyleBody
	hashStyle.Size = 6
	s.document.AddElements(pdf.Text{Value: s.Company.Name, Style: pdf.StyleTitle})
	s.document.AddFields(2,
		newField("scope", s.describeSelection()),
		newField("period", s.formatDate(&s.FromDate)+" – "+s.formatDate(&s.ToDate)),
		newField("tax_id", s.Company.TaxID),
		pdf.Field{Label: s.translate("chain_head", map[string]any{"Sequence": head.Sequence}), Value: pdf.Text{
			Value: head.Hash, Style: hashStyle,
		}},
	)
}

func (s *summary) describeSelection() string {
	if s.Employee != nil {
		return s.Employee.Name + " · " + s.Employee.RegistrationNo
	}
	if len(s.Units) == 0 {
		return s.getLabel("whole_company")
	}
	var names []string
	for _, unit := range s.Units[:min(len(s.Units), maxUnitNameCount)] {
		names = append(names, unit.Name)
	}
	if omittedCount := len(s.Units) - len(names); omittedCount > 0 {
		names = append(names, fmt.Sprintf("+%d", omittedCount))
	}
	return strings.Join(names, ", ")
}

// addFindingTable omits a column in which no finding has a value.
func (s *summary) addFindingTable(count apitypes.ComplianceFindingCount, findings []apitypes.ComplianceFinding) {
	kind := string(count.Kind)
	s.document.AddHeading(s.getLabel(kind) + " · " + s.formatNumber(count.Count))
	s.document.AddElements(pdf.Text{Value: s.getLabel(kind + "_description"), Style: pdf.StyleCaption})
	var columns []pdf.Column
	rows := make([]pdf.Row, len(findings))
	addColumn := func(name string, weight float64, style pdf.Style, getValue func(apitypes.ComplianceFinding) string) {
		hasValue := false
		for _, finding := range findings {
			hasValue = hasValue || getValue(finding) != emptyValue
		}
		if !hasValue {
			return
		}
		columns = append(columns, pdf.Column{Title: s.getLabel(name), Weight: weight})
		for index, finding := range findings {
			rows[index].Cells = append(rows[index].Cells, pdf.Cell{pdf.Text{Value: getValue(finding), Style: style}})
		}
	}
	addColumn("employee", 5, pdf.StyleStrong, func(finding apitypes.ComplianceFinding) string {
		return formatOptional(finding.EmployeeName, strings.TrimSpace)
	})
	subjectName := "item"
	if count.Kind == apitypes.ComplianceFindingKindExpiredDocument {
		subjectName = "document"
	}
	addColumn(subjectName, 6, pdf.StyleBody, func(finding apitypes.ComplianceFinding) string { return finding.Subject })
	addColumn(kind+"_date", 2.2, pdf.StyleBody, func(finding apitypes.ComplianceFinding) string { return s.formatDate(finding.Date) })
	addColumn("late_days", 2, pdf.StyleStrong, func(finding apitypes.ComplianceFinding) string {
		return formatOptional(finding.LateDayCount, s.formatNumber)
	})
	s.document.AddTable(columns, rows)
	if omittedCount := count.Count - len(findings); omittedCount > 0 {
		s.document.AddCard(pdf.Text{Value: s.translate("omitted", map[string]any{"Count": s.formatNumber(omittedCount)}), Style: pdf.StyleStrong})
	}
}

// getLabel returns the message summary_<name>.
func (s *summary) getLabel(name string) string {
	return s.translate(name, nil)
}

// translate returns the message summary_<name> with its placeholders taken from data.
func (s *summary) translate(name string, data map[string]any) string {
	return i18n.Translate(s.Company.Locale, "summary_"+name, data)
}

func (s *summary) formatNumber(value int) string {
	return message.NewPrinter(language.Make(string(s.Company.Locale))).Sprint(value)
}

func (s *summary) formatDate(date *civil.Date) string {
	return formatOptional(date, func(date civil.Date) string {
		return date.GetStartTime(time.UTC).Format(i18n.Translate(s.Company.Locale, "report_date_layout", nil))
	})
}

func formatOptional[T any](value *T, format func(T) string) string {
	if value == nil {
		return emptyValue
	}
	return format(*value)
}
