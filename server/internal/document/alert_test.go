package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func (f fixture) listDueDates(rawQuery string) (dueDates []string) {
	for _, alert := range f.ListAlerts(rawQuery) {
		dueDates = append(dueDates, alert.DueDate.String())
	}
	return dueDates
}

func TestDocumentAlert_OpensOnlyWithinLeadDays(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Maria").ID
	f.CreateDocument()
	f.CreateDocument(object{"expiryDate": "2027-04-01"})
	document := f.CreateDocument(object{"expiryDate": "2027-03-31", "employeeId": employeeID})

	alerts := f.ListAlerts("")

	require.Len(t, alerts, 1)
	assert.Equal(t, apitypes.Alert{
		ID: alerts[0].ID, CompanyID: f.ID, Kind: "document_expiry", RefID: document.ID, DueDate: *document.ExpiryDate, State: "open",
		Document: &apitypes.AlertDocument{ID: document.ID, Title: "Fire drill", Type: "training_record"},
		Employee: &apitypes.AlertEmployee{ID: employeeID, Name: "Maria", Status: "active"},
	}, alerts[0])
}

func TestDocumentAlert_FollowsLeadDaysOfCompany(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"expiryDate": "2027-04-01"})

	f.Admin.Patch(f.Path, object{"alertLeadDays": 31}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-04-01"}, f.listDueDates(""))
}

func TestDocumentAlert_IsResolvedWhileArchived(t *testing.T) {
	f := newFixture(t)

	document := f.UpdateDocument(f.CreateDocument(object{"expiryDate": "2027-03-10"}), object{"archived": true})
	assert.Empty(t, f.listDueDates(""))

	f.UpdateDocument(document, object{"archived": false})
	assert.Equal(t, []string{"2027-03-10"}, f.listDueDates(""))
}

func TestDocumentAlert_FollowsExpiryDate(t *testing.T) {
	f := newFixture(t)

	document := f.UpdateDocument(f.CreateDocument(object{"expiryDate": "2027-03-10"}), object{"expiryDate": "2027-03-20"})
	assert.Equal(t, []string{"2027-03-20"}, f.listDueDates(""))

	f.UpdateDocument(document, object{"expiryDate": nil})
	assert.Empty(t, f.listDueDates(""))
}

func TestDocumentAlert_IsResolvedByRenewedVersion(t *testing.T) {
	f := newFixture(t)

	f.addVersion(f.CreateDocument(object{"expiryDate": "2027-03-10"}).ID, "2028-03-10")

	assert.Empty(t, f.listDueDates(""))
	assert.Equal(t, []string{"2027-03-10"}, f.listDueDates("state=resolved"))
}

func TestDocumentAlert_IsResolvedWhileEmployeeIsTerminated(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Maria").ID
	f.CreateDocument(object{"expiryDate": "2027-03-10", "employeeId": employeeID})

	f.CreateStatusChange(employeeID, "terminated", "2027-03-01")
	assert.Empty(t, f.listDueDates(""))

	f.CreateStatusChange(employeeID, "active", "2027-03-01")
	assert.Equal(t, []string{"2027-03-10"}, f.listDueDates(""))
}

func TestDocumentAlert_FollowsUnitOfOwner(t *testing.T) {
	f := newFixture(t)
	employee, otherUnitID := f.CreateEmployee("Maria"), f.CreateUnit("Plant 2")
	f.CreateDocument(object{"expiryDate": "2027-03-10"})
	f.CreateDocument(object{"expiryDate": "2027-03-11", "unitId": f.UnitID})
	f.CreateDocument(object{"expiryDate": "2027-03-12", "employeeId": employee.ID})
	assert.Equal(t, []string{"2027-03-10"}, f.listDueDates("unitId="+otherUnitID))

	f.UpdateEmployee(employee, object{"unitId": otherUnitID}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-03-10", "2027-03-11"}, f.listDueDates("unitId="+f.UnitID))
	assert.Equal(t, []string{"2027-03-10", "2027-03-12"}, f.listDueDates("unitId="+otherUnitID))
}

func TestDocumentAlert_IsCountedUnderItsOwnKind(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"expiryDate": "2027-02-28", "unitId": f.UnitID})
	f.CreateDocument(object{"expiryDate": "2027-03-01", "ppeItemId": f.CreateItem().ID})

	counts := apitest.Decode[apitypes.AlertCounts](f.Admin.Get(f.Path+"/alert-counts?unitId="+f.UnitID), http.StatusOK)

	assert.Equal(t, apitypes.AlertCounts{DocumentExpiry: apitypes.UrgencyCounts{Overdue: 1, Upcoming: 1}}, counts)
}
