package compliance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company in São Paulo on 1 March 2027, with João and gloves that last 10 days.
type fixture struct {
	*apitest.Company

	t                    *testing.T
	server               *apitest.Server
	employeeID, glovesID string
	// scope starts as the whole company from January to March 2027.
	scope object
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return newCompanyFixture(t, server, server.CreateCompany())
}

func newCompanyFixture(t *testing.T, server *apitest.Server, company *apitest.Company) *fixture {
	t.Helper()
	return &fixture{
		Company: company, t: t, server: server, scope: object{"fromDate": "2027-01-01", "toDate": "2027-03-31"},
		employeeID: company.CreateEmployee("João").ID, glovesID: company.CreateItem(object{"replaceIntervalDays": 10}).ID,
	}
}

func (f *fixture) postSearch(overrides ...object) apitest.Response {
	return f.Admin.Post(f.Path+"/compliance-findings/search", apitest.Merge(object{"scope": f.scope}, overrides...))
}

func (f *fixture) search(overrides ...object) apitypes.ComplianceFindingList {
	f.t.Helper()
	return apitest.Decode[apitypes.ComplianceFindingList](f.postSearch(overrides...), http.StatusOK)
}

// listFindings also requires the count of kind to equal the number of its findings.
func (f *fixture) listFindings(kind apitypes.ComplianceFindingKind) []apitypes.ComplianceFinding {
	f.t.Helper()
	list := f.search(object{"kind": kind})
	require.Contains(f.t, list.Counts, apitypes.ComplianceFindingCount{Kind: kind, Count: len(list.Items)})
	return list.Items
}

func (f *fixture) listSubjects(kind apitypes.ComplianceFindingKind) []string {
	f.t.Helper()
	subjects := []string{}
	for _, finding := range f.listFindings(kind) {
		subjects = append(subjects, finding.Subject)
	}
	return subjects
}

func (f *fixture) getNonZeroCounts() map[apitypes.ComplianceFindingKind]int {
	f.t.Helper()
	counts := map[apitypes.ComplianceFindingKind]int{}
	for _, count := range f.search().Counts {
		if count.Count > 0 {
			counts[count.Kind] = count.Count
		}
	}
	return counts
}

func (f *fixture) deliver(deliveredAt string, line object, overrides ...object) apitypes.Delivery {
	f.t.Helper()
	input := apitest.Merge(f.server.NewDeliveryInput(f.employeeID, line), append(overrides, object{"deliveredAt": deliveredAt})...)
	return apitest.Decode[apitypes.Delivery](f.Admin.Post(f.Path+"/deliveries", input), http.StatusCreated)
}

func (f *fixture) deliverGloves(deliveredAt string, overrides ...object) apitypes.Delivery {
	f.t.Helper()
	return f.deliver(deliveredAt, apitest.NewLineInput(f.glovesID), overrides...)
}

func (f *fixture) createDocument(document model.Document) {
	f.t.Helper()
	document.CompanyID, document.ID, document.Type, document.CreatedAt = f.ID, model.NewID(), "other", f.server.Clock()
	require.NoError(f.t, f.server.DB.Create(&document).Error)
}

func TestSearchFindings_ReturnsOnlyCountsWithoutKind(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-03-01T10:00:00Z")

	list := f.search()

	assert.Empty(t, list.Items)
	assert.Len(t, list.Counts, 9)
	assert.Equal(t, map[apitypes.ComplianceFindingKind]int{"unconfirmed_delivery": 1}, f.getNonZeroCounts())
}

func TestSearchFindings_PagesEachFindingOnce(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.CreateItem().ID))
	for _, deliveredAt := range []string{"2027-02-01T15:00:00Z", "2027-02-01T15:00:00Z", "2027-01-05T15:00:00Z"} {
		f.deliverGloves(deliveredAt)
	}
	f.CreateEmployee("João")
	f.CreateEmployee("Ana")

	for _, kind := range []apitypes.ComplianceFindingKind{"missing_ppe", "overdue_replacement", "unconfirmed_delivery"} {
		page := f.search(object{"kind": kind, "limit": 1})
		findings := page.Items
		for page.NextCursor != nil {
			page = f.search(object{"kind": kind, "limit": 1, "cursor": *page.NextCursor})
			findings = append(findings, page.Items...)
		}

		assert.Len(t, findings, 3, kind)
		assert.Equal(t, f.listFindings(kind), findings, kind)
	}
}

func TestSearchFindings_RejectsMalformedCursor(t *testing.T) {
	newFixture(t).postSearch(object{"kind": "not_returned", "cursor": "x"}).RequireError(http.StatusUnprocessableEntity, "invalid_cursor")
}

func TestSearchFindings_RejectsTechnician(t *testing.T) {
	f := newFixture(t)

	f.CreateTechnician().Post(f.Path+"/compliance-findings/search", object{"scope": f.scope}).RequireStatus(http.StatusForbidden)
}

func TestSearchFindings_ReadsArchivedCompany(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves("2027-02-01T15:00:00Z")
	require.NoError(t, f.server.DB.Model(&model.Company{ID: f.ID}).Update("archived", true).Error)

	assert.Len(t, f.listFindings("overdue_replacement"), 1)
}

func TestSearchFindings_AppliesDaylightSavingTimeAcrossLeapYear(t *testing.T) {
	server := apitest.NewServer(t)
	server.SetTime(time.Date(2029, time.August, 1, 12, 0, 0, 0, time.UTC))
	f := newCompanyFixture(t, server, server.CreateCompanyFor(server.CreateUser(), "Acme", "America/New_York"))
	f.scope["toDate"] = "2999-12-31"
	f.deliverGloves("2029-01-10T04:30:00Z")
	f.deliverGloves("2029-07-10T04:30:00Z")

	findings := f.listFindings("unconfirmed_delivery")

	require.Len(t, findings, 2)
	assert.Equal(t, []string{"2029-01-09", "2029-07-10"}, []string{findings[0].Date.String(), findings[1].Date.String()})
}
