package kit_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/kit"
)

// sharedCase is a case that the app's implementation of the same rule must also pass.
type sharedCase struct {
	Name  string
	Today civil.Date
	// Entries is nil for a job title without a kit.
	Entries    []apitypes.KitEntry
	LinesInUse []struct {
		kit.LineInUse

		ConfirmState apitypes.ConfirmState
	}
	Expected struct {
		MissingPpeItemIDs []string
		Coverage          kit.CoverageState
	}
}

func getMissingItemIDs(coverage kit.Coverage) []string {
	itemIDs := []string{}
	for _, entry := range coverage.MissingEntries {
		itemIDs = append(itemIDs, entry.PpeItemID)
	}
	return itemIDs
}

func TestCalculateCoverage_PassesSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/shared-rules.json")
	require.NoError(t, err)
	var rules struct{ KitGaps []sharedCase }
	require.NoError(t, json.Unmarshal(content, &rules))
	require.NotEmpty(t, rules.KitGaps)
	for _, testCase := range rules.KitGaps {
		var requiredKit *apitypes.Kit
		if testCase.Entries != nil {
			requiredKit = &apitypes.Kit{Entries: testCase.Entries}
		}
		var lines []kit.LineInUse
		for _, line := range testCase.LinesInUse {
			line.IsDisputed = line.ConfirmState == apitypes.ConfirmStateDisputed
			lines = append(lines, line.LineInUse)
		}

		coverage := kit.CalculateCoverage(requiredKit, lines, testCase.Today)

		assert.Equal(t, testCase.Expected.Coverage, coverage.State, testCase.Name)
		assert.Equal(t, testCase.Expected.MissingPpeItemIDs, getMissingItemIDs(coverage), testCase.Name)
	}
}

// coverageFixture is a company whose welders need Gloves, with one welder who has none.
type coverageFixture struct {
	*apitest.Company

	t                    *testing.T
	server               *apitest.Server
	employeeID, glovesID string
}

func newCoverageFixture(t *testing.T) coverageFixture {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	glovesID := company.CreateItem().ID
	company.CreateKit("wélder", apitest.NewKitEntry(glovesID))
	return coverageFixture{Company: company, t: t, server: server, employeeID: company.CreateEmployee("João").ID, glovesID: glovesID}
}

func (f coverageFixture) deliverGloves(overrides ...object) apitypes.Delivery {
	return f.CreateDelivery(f.employeeID, apitest.NewLineInput(f.glovesID, overrides...))
}

func (f coverageFixture) loadCoverage(unitID *string) []kit.EmployeeCoverage {
	f.t.Helper()
	coverages, err := kit.LoadCoverage(f.server.DB, f.ID, unitID, civil.DateOf(f.server.Clock()))
	require.NoError(f.t, err)
	return coverages
}

func (f coverageFixture) loadStatesByEmployeeID(unitID *string) map[string]kit.CoverageState {
	states := map[string]kit.CoverageState{}
	for _, coverage := range f.loadCoverage(unitID) {
		states[coverage.EmployeeID] = coverage.State
	}
	return states
}

func TestLoadCoverage_ReportsEachActiveEmployeeOfTheCompany(t *testing.T) {
	f := newCoverageFixture(t)
	f.deliverGloves()
	unequippedID, clerkID := f.CreateEmployee("Maria").ID, createEmployeeWithJobTitle(f.Company, "Clerk")
	f.CreateStatusChange(f.CreateEmployee("Bruno").ID, "on_leave", "2027-03-01")
	f.CreateStatusChange(f.CreateEmployee("Carla").ID, "terminated", "2027-03-01")
	other := f.server.CreateCompany()
	other.CreateEmployee("Diego")
	other.CreateKit("Clerk")

	assert.Equal(t, map[string]kit.CoverageState{
		f.employeeID: kit.CoverageEquipped, unequippedID: kit.CoverageUnequipped, clerkID: kit.CoverageNoKit,
	}, f.loadStatesByEmployeeID(nil))
}

func TestLoadCoverage_FiltersByUnit(t *testing.T) {
	f := newCoverageFixture(t)
	f.deliverGloves()
	f.UpdateEmployee(f.CreateEmployee("Maria"), object{"unitId": f.CreateUnit("Plant 2")}).RequireStatus(http.StatusOK)

	assert.Equal(t, map[string]kit.CoverageState{f.employeeID: kit.CoverageEquipped}, f.loadStatesByEmployeeID(&f.UnitID))
}

func TestLoadCoverage_ReportsReturnedItemAsMissingWithItsLastSize(t *testing.T) {
	f := newCoverageFixture(t)
	f.CreateReturn(f.deliverGloves(object{"size": "M"}).Lines[0].ID, 1)

	coverage := f.loadCoverage(nil)[0]

	assert.Equal(t, []string{f.glovesID}, getMissingItemIDs(coverage.Coverage))
	assert.Equal(t, "M", coverage.LastSizes[f.glovesID].Size)
}

func TestLoadCoverage_IgnoresOnlyTheLinesOfTheDisputedDelivery(t *testing.T) {
	f := newCoverageFixture(t)
	f.CreateEmployeeAccount(f.employeeID).
		Post(f.Path+"/deliveries/"+f.deliverGloves().ID+"/dispute", object{"revision": 1, "note": "Not received"}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, kit.CoverageUnequipped, f.loadCoverage(nil)[0].State)
	f.deliverGloves()
	assert.Equal(t, kit.CoverageEquipped, f.loadCoverage(nil)[0].State)
}

func TestLoadCoverage_CountsOverdueLines(t *testing.T) {
	f := newCoverageFixture(t)
	for _, productExpiry := range []string{"2027-02-27", "2027-02-28", "2027-03-01"} {
		f.deliverGloves(object{"productExpiry": productExpiry})
	}

	assert.Equal(t, kit.Coverage{State: kit.CoverageUnequipped, OverdueCount: 2}, f.loadCoverage(nil)[0].Coverage)
}
