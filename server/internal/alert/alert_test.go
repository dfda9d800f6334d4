package alert_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company with 30 lead days and one employee, on 2027-03-01.
type fixture struct {
	*apitest.Company

	employee apitypes.Employee
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	company := apitest.NewServer(t).CreateCompany()
	return fixture{Company: company, employee: company.CreateEmployee("Maria")}
}

func (f fixture) deliverNewItem(itemFields object, lineFields ...object) apitypes.DeliveryLine {
	return f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.CreateItem(itemFields).ID, lineFields...)).Lines[0]
}

func (f fixture) listDueDates(rawQuery string) (dueDates []string) {
	for _, alert := range f.ListAlerts(rawQuery) {
		dueDates = append(dueDates, alert.DueDate.String())
	}
	return dueDates
}

func TestReplacementAlert_OpensOnlyWithinLeadDays(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(nil)
	f.deliverNewItem(object{"replaceIntervalDays": 31})
	line := f.deliverNewItem(object{"replaceIntervalDays": 30})

	alerts := f.ListAlerts("")

	require.Len(t, alerts, 1)
	assert.Equal(t, apitypes.Alert{
		ID: alerts[0].ID, CompanyID: f.ID, Kind: "replacement_due", RefID: line.ID, DueDate: *line.DueReplaceDate, State: "open",
		PpeItemID: &line.PpeItemID, ItemName: new("Gloves"), Category: new(apitypes.PpeCategoryHands), CertificateNo: new("12345"),
		Employee: &apitypes.AlertEmployee{ID: f.employee.ID, Name: "Maria", Status: "active"},
	}, alerts[0])
}

func TestReplacementAlert_FollowsLeadDaysOfItem(t *testing.T) {
	f := newFixture(t)
	line := f.deliverNewItem(object{"replaceIntervalDays": 10, "alertLeadDays": 9})
	assert.Empty(t, f.listDueDates(""))

	f.UpdateItem(line.PpeItemID, object{"alertLeadDays": 10})

	assert.Equal(t, []string{"2027-03-11"}, f.listDueDates(""))
}

func TestReplacementAlert_FollowsLeadDaysOfCompany(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(object{"replaceIntervalDays": 40})
	f.deliverNewItem(object{"replaceIntervalDays": 45})

	f.Admin.Patch(f.Path, object{"alertLeadDays": 45}).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"2027-04-10", "2027-04-15"}, f.listDueDates(""))
	f.Admin.Patch(f.Path, object{"alertLeadDays": 44}).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"2027-04-10"}, f.listDueDates(""))
}

func TestReplacementAlert_ResolvesWhenLineCloses(t *testing.T) {
	f := newFixture(t)
	line := f.deliverNewItem(object{"replaceIntervalDays": 10}, object{"quantity": 2})
	alerts := f.ListAlerts("")

	f.CreateReturn(line.ID, 1)
	assert.Equal(t, alerts, f.ListAlerts(""))
	f.CreateReturn(line.ID, 1)

	assert.Empty(t, f.listDueDates(""))
	assert.Equal(t, []string{"2027-03-11"}, f.listDueDates("state=resolved"))
}

func TestReplacementAlert_ExcludesDisposableItemOfTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(object{"replaceIntervalDays": 1, "disposable": true})
	f.deliverNewItem(object{"replaceIntervalDays": 2})

	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")
	assert.Equal(t, []string{"2027-03-03"}, f.listDueDates(""))
	f.CreateStatusChange(f.employee.ID, "active", "2027-03-01")
	assert.Equal(t, []string{"2027-03-02", "2027-03-03"}, f.listDueDates(""))
}

func TestReplacementAlert_FollowsUnitOfEmployee(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(object{"replaceIntervalDays": 1, "certificateExpiry": "2027-03-20"})
	newUnitID := f.CreateUnit("Plant 2")

	f.UpdateEmployee(f.employee, object{"unitId": newUnitID}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-03-20"}, f.listDueDates("unitId="+f.UnitID))
	assert.Equal(t, []string{"2027-03-02", "2027-03-20"}, f.listDueDates("unitId="+newUnitID))
}

func TestCertificateAlert_IsOpenWhileAnyLineIsInUse(t *testing.T) {
	f := newFixture(t)
	itemID := f.CreateItem(object{"certificateExpiry": "2027-03-31"}).ID
	assert.Empty(t, f.listDueDates(""))

	lines := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(itemID), apitest.NewLineInput(itemID)).Lines
	f.CreateReturn(lines[0].ID, 1)
	assert.Equal(t, []string{"2027-03-31"}, f.listDueDates("kind=certificate_expiry"))

	f.CreateReturn(lines[1].ID, 1)
	assert.Empty(t, f.listDueDates(""))
}

func TestCertificateAlert_ResolvesWhenExpiryChanges(t *testing.T) {
	f := newFixture(t)
	itemID := f.deliverNewItem(object{"certificateExpiry": "2027-02-01"}).PpeItemID

	f.UpdateItem(itemID, object{"certificateExpiry": "2027-03-10"})
	assert.Equal(t, []string{"2027-03-10"}, f.listDueDates(""))
	f.UpdateItem(itemID, object{"certificateExpiry": nil})

	assert.Equal(t, []string{"2027-02-01", "2027-03-10"}, f.listDueDates("state=resolved"))
}

func TestAlerts_AreResolvedWhileCompanyIsArchived(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(object{"replaceIntervalDays": 1, "certificateExpiry": "2027-03-20"})

	f.Admin.Patch(f.Path, object{"archived": true}).RequireStatus(http.StatusOK)
	assert.Empty(t, f.listDueDates(""))
	f.Admin.Patch(f.Path, object{"archived": false}).RequireStatus(http.StatusOK)
	assert.Equal(t, []string{"2027-03-02", "2027-03-20"}, f.listDueDates(""))
}

func TestCountAlerts_EqualsListsByUrgency(t *testing.T) {
	f := newFixture(t)
	f.deliverNewItem(object{"certificateExpiry": "2027-02-27"}, object{"productExpiry": "2027-02-28"})
	f.deliverNewItem(nil, object{"productExpiry": "2027-03-01"})
	f.deliverNewItem(nil, object{"productExpiry": "2027-03-02"})

	counts := apitest.Decode[apitypes.AlertCounts](f.Admin.Get(f.Path+"/alert-counts?unitId="+f.UnitID), http.StatusOK)

	assert.Equal(t, apitypes.AlertCounts{
		ReplacementDue: apitypes.UrgencyCounts{Overdue: 1, Upcoming: 2}, CertificateExpiry: apitypes.UrgencyCounts{Overdue: 1},
	}, counts)
	assert.Equal(t, []string{"2027-02-27", "2027-02-28"}, f.listDueDates("urgency=overdue"))
	assert.Equal(t, []string{"2027-03-01", "2027-03-02"}, f.listDueDates("urgency=upcoming"))
}

func TestListAlerts_PagesThroughBothKinds(t *testing.T) {
	f := newFixture(t)
	for range 2 {
		f.deliverNewItem(object{"replaceIntervalDays": 1, "certificateExpiry": "2027-03-02"})
	}

	firstPage := apitest.Decode[apitypes.AlertList](f.Admin.Get(f.Path+"/alerts?limit=3"), http.StatusOK)

	assert.Equal(t, f.ListAlerts(""), append(firstPage.Items, f.ListAlerts("cursor="+*firstPage.NextCursor)...))
}
