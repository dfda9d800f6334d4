package compliance

import (
	"fmt"
	"strconv"
	"strings"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/kit"
	"gearproof/server/internal/pdf"
)

const (
	monthsPerYear    = 12
	maxColumnCount   = 12
	chartPanelHeight = 200
)

// addOverview adds the coverage ring, the key figures, the charts and, without findings, the all-clear.
func (s *summary) addOverview(totals figures, counts []apitypes.ComplianceFindingCount) {
	findingCount := 0
	var bars pdf.BarChart
	for _, count := range counts {
		findingCount += count.Count
		bars = append(bars, s.newBar(s.getLabel(string(count.Kind)), count.Count, pdf.ToneDanger))
	}
	newFigure := func(name, value string) pdf.Panel {
		return pdf.Panel{Title: pdf.Text{Value: value, Style: pdf.StyleTitle}, Content: pdf.Text{Value: s.getLabel(name), Style: pdf.StyleCaption}}
	}
	newChart := func(name string, chart pdf.Element) pdf.Panel {
		return pdf.Panel{Title: pdf.Text{Value: s.getLabel(name), Style: pdf.StyleValue}, Content: chart, Spacing: 10, MinHeight: chartPanelHeight}
	}
	s.document.AddElements(s.newCoverageBanner(totals.countsByCoverageState))
	s.document.AddElements(pdf.Columns{
		newFigure("employees", s.formatNumber(totals.employeeCount)),
		newFigure("deliveries", s.formatNumber(totals.deliveryCount)),
		newFigure("confirmed", formatPercentage(totals.confirmedCount, totals.deliveryCount)),
		newFigure("findings", s.formatNumber(findingCount)),
	})
	s.document.AddElements(pdf.Columns{newChart("findings_by_kind", bars), newChart(s.newDeliveryChart(totals.months))})
	if findingCount == 0 {
		s.document.AddElements(pdf.SuccessBanner{Title: s.getLabel("no_findings"), Detail: s.getLabel("no_findings_detail")})
	}
}

// newCoverageBanner counts an employee without a kit as not equipped, unless nobody has a kit.
func (s *summary) newCoverageBanner(counts map[kit.CoverageState]int) pdf.RingBanner {
	equippedCount := counts[kit.CoverageEquipped]
	activeCount := equippedCount + counts[kit.CoverageUnequipped] + counts[kit.CoverageNoKit]
	data := map[string]any{
		"Equipped": s.formatNumber(equippedCount), "Active": s.formatNumber(activeCount), "Date": s.formatDate(&s.today),
		"Unequipped": s.formatNumber(counts[kit.CoverageUnequipped]), "NoKit": s.formatNumber(counts[kit.CoverageNoKit]),
	}
	if activeCount == counts[kit.CoverageNoKit] {
		return pdf.RingBanner{RingLabel: emptyValue, Title: s.getLabel("no_coverage"), Detail: s.translate("no_coverage_detail", data)}
	}
	return pdf.RingBanner{
		Ratio: float64(equippedCount) / float64(activeCount), RingLabel: formatPercentage(equippedCount, activeCount),
		Title: s.translate("coverage", data), Detail: s.translate("coverage_date", data) + "\n" + s.translate("coverage_detail", data),
	}
}

// newDeliveryChart has a column for each month from the first delivery to the last, or for each
// of the latest years when there are more than maxColumnCount months.
func (s *summary) newDeliveryChart(months []monthlyDeliveries) (titleName string, chart pdf.Element) {
	if len(months) == 0 {
		return "deliveries_by_month", pdf.Text{Value: s.getLabel("no_deliveries"), Style: pdf.StyleCaption}
	}
	firstIndex, lastIndex := months[0].MonthIndex, months[len(months)-1].MonthIndex
	monthNames := strings.Fields(s.getLabel("month_names"))
	titleName, monthsPerColumn := "deliveries_by_month", 1
	formatLabel := func(index int) string { return fmt.Sprint(monthNames[index%monthsPerYear], "\n", index/monthsPerYear) }
	if lastIndex-firstIndex >= maxColumnCount {
		titleName, monthsPerColumn, formatLabel = "deliveries_by_year", monthsPerYear, strconv.Itoa
	}
	countsByIndex := map[int]int{}
	for _, month := range months {
		countsByIndex[month.MonthIndex/monthsPerColumn] += month.DeliveryCount
	}
	firstIndex, lastIndex = firstIndex/monthsPerColumn, lastIndex/monthsPerColumn
	var columns pdf.ColumnChart
	for index := max(firstIndex, lastIndex-maxColumnCount+1); index <= lastIndex; index++ {
		columns = append(columns, s.newBar(formatLabel(index), countsByIndex[index], pdf.TonePrimary))
	}
	return titleName, columns
}

func (s *summary) newBar(label string, value int, tone pdf.Tone) pdf.Bar {
	return pdf.Bar{Label: label, Value: value, ValueLabel: s.formatNumber(value), Color: tone.Foreground}
}

// formatPercentage rounds down, so that 100% means all.
func formatPercentage(count, totalCount int) string {
	if totalCount == 0 {
		return emptyValue
	}
	return fmt.Sprintf("%d%%", 100*count/totalCount)
}
