package compliance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/compliance"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdftest"
	"gearproof/server/internal/report"
)

func (f *fixture) renderSummaryText(scope compliance.Scope) string {
	f.t.Helper()
	reports := &report.Service{Clock: f.server.Clock, PublicURL: "https://ppe.example.com"}
	file, err := compliance.RenderSummary(f.t.Context(), f.server.DB, reports, model.AuditHead{Sequence: 7, Hash: "abc123"}, scope)
	require.NoError(f.t, err)
	return pdftest.ReadText(f.t, file.Content)
}

func TestRenderSummary_StatesScopePeriodAndHeadWithoutFindings(t *testing.T) {
	f := newFixture(t)

	text := f.renderSummaryText(f.loadScope())

	for _, expected := range []string{
		"Whole company", "1 Jan 2027 – 28 Feb 2027", "up to entry 7", "abc123", "Coverage not measured", "No findings",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestRenderSummary_PrintsCoverageAndFindings(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID))
	f.CreateEmployee("Мария")
	f.deliverGloves("2027-02-25T15:00:00Z")

	text := f.renderSummaryText(f.loadScope())

	for _, expected := range []string{"50%", "1 of 2 fully equipped", "Missing PPE · 1", "Мария", "Unconfirmed deliveries · 1", "25 Feb 2027"} {
		assert.Contains(t, text, expected)
	}
	assert.NotContains(t, text, "No findings")
}

func TestRenderSummary_CountsTheFindingsThatATableOmits(t *testing.T) {
	f := newFixture(t)
	for range 27 {
		f.deliverGloves("2027-02-25T15:00:00Z")
	}

	text := f.renderSummaryText(f.loadScope())

	assert.Contains(t, text, "Unconfirmed deliveries · 27")
	assert.Contains(t, text, "And 2 more.")
}

func TestRenderSummary_ChartsLongPeriodByYearInTheCompanyLanguage(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2025-06-01T15:00:00Z")
	f.deliverGloves("2027-02-25T15:00:00Z")
	scope := f.loadScope()
	scope.Company.Locale, scope.StartTime = apitypes.LocalePtBR, scope.StartTime.AddDate(-2, 0, 0)

	text := f.renderSummaryText(scope)

	assert.Contains(t, text, "Entregas por ano")
	assert.NotContains(t, text, "summary_")
}
