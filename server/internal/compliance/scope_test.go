package compliance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/compliance"
	"gearproof/server/internal/model"
)

// loadScope returns the whole company from January to February 2027.
func (f *fixture) loadScope() compliance.Scope {
	f.t.Helper()
	company := model.Company{ID: f.ID}
	require.NoError(f.t, f.server.DB.Take(&company).Error)
	scope, err := compliance.LoadScope(f.server.DB, company,
		apitypes.AuditScopeInput{FromDate: *parseDate(f.t, "2027-01-01"), ToDate: *parseDate(f.t, "2027-02-28")})
	require.NoError(f.t, err)
	return scope
}

func TestLoadScope_RejectsInvalidInputAtItsField(t *testing.T) {
	f := newFixture(t)
	other, period := f.server.CreateCompany(), f.scope
	for _, testCase := range []struct {
		input         object
		path, message string
	}{
		{object{"unitIds": []string{f.UnitID}, "employeeId": f.employeeID}, "scope.employeeId", "Choose units or one employee, not both"},
		{object{"unitIds": []string{f.UnitID, other.UnitID}}, "scope.unitIds.1", "This unit was not found"},
		{object{"employeeId": other.CreateEmployee("Maria").ID}, "scope.employeeId", "This employee was not found"},
		{object{"toDate": "2026-12-31"}, "scope.toDate", "The end of the period cannot be before its start"},
		{object{"toDate": "9999-12-31"}, "scope.toDate", "Enter a valid date"},
		{object{"fromDate": "0001-01-01"}, "scope.fromDate", "Enter a valid date"},
	} {
		f.scope = apitest.Merge(period, testCase.input)

		f.postSearch().RequireFieldError(testCase.path, testCase.message)
	}
}

func TestSelectEmployees_SelectsByEmploymentRecordsAndLinesInUse(t *testing.T) {
	f := newFixture(t)
	terminate := func(employeeID, date string) string {
		f.CreateStatusChange(employeeID, "terminated", date)
		return employeeID
	}
	createHolder := func(name, ppeItemID string) apitypes.Delivery {
		employeeID := f.CreateEmployee(name).ID
		delivery := f.deliver("2026-11-01T15:00:00Z", apitest.NewLineInput(ppeItemID), object{"employeeId": employeeID})
		terminate(employeeID, "2026-12-01")
		return delivery
	}
	terminate(f.CreateEmployee("Terminated before").ID, "2026-12-31")
	terminate(f.CreateEmployee("Terminated within").ID, "2027-01-01")
	terminate(f.CreateEmployee("Terminated after").ID, "2027-03-01")
	f.CreateStatusChange(terminate(f.CreateEmployee("Rehired within").ID, "2026-12-01"), "active", "2027-02-01")
	f.CreateStatusChange(terminate(f.CreateEmployee("Rehired after").ID, "2026-12-01"), "active", "2027-03-01")
	f.UpdateEmployee(f.CreateEmployee("Hired after"), object{"hireDate": "2027-03-01"}).RequireStatus(http.StatusOK)
	createHolder("Holds gloves", f.glovesID)
	createHolder("Holds a disposable", f.CreateItem(object{"disposable": true}).ID)
	returnInput := f.server.NewReturnInput(createHolder("Returned within", f.glovesID).Lines[0].ID, 1)
	f.Admin.Post(f.Path+"/returns", apitest.Merge(returnInput, object{"returnedAt": "2027-01-10T15:00:00Z"})).RequireStatus(http.StatusCreated)
	f.server.CreateCompany().CreateEmployee("Other company")

	var names []string
	require.NoError(t, f.loadScope().SelectEmployees(f.server.DB).Pluck("name", &names).Error)

	assert.ElementsMatch(t, []string{"João", "Terminated within", "Terminated after", "Rehired within", "Holds gloves", "Returned within"}, names)
}

func TestSearchFindings_ExcludesEmployeesOutsideTheSelection(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID))
	itemID := f.CreateItem(object{"certificateNo": "", "certificateExpiry": "2027-01-01", "replaceIntervalDays": 5}).ID
	f.deliver("2027-02-10T15:00:00Z", apitest.NewReplacementInput(f.deliver("2027-02-01T15:00:00Z", apitest.NewLineInput(itemID)).Lines[0]))
	maria, unitID, period := f.CreateEmployee("Maria"), f.CreateUnit("Plant 2"), f.scope
	f.UpdateEmployee(maria, object{"unitId": unitID}).RequireStatus(http.StatusOK)
	require.Len(t, f.getNonZeroCounts(), 6)

	for _, selection := range []object{{"unitIds": []string{unitID}}, {"employeeId": maria.ID}} {
		f.scope = apitest.Merge(period, selection)

		assert.Equal(t, map[apitypes.ComplianceFindingKind]int{"missing_ppe": 1}, f.getNonZeroCounts())
	}
}
