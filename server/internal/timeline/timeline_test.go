package timeline_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func TestListEntries_PagesThroughAllKindsNewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employee := company.CreateEmployee("Maria")
	line := company.CreateDelivery(employee.ID, apitest.NewLineInput(company.CreateItem().ID, apitest.Object{"quantity": 2})).Lines[0]
	company.CreateReturn(line.ID, 1)
	company.CreateStatusChange(employee.ID, "on_leave", "2027-03-01")
	server.AdvanceTime(time.Hour)
	company.UpdateEmployee(employee, apitest.Object{"jobTitle": "Foreman"}).RequireStatus(http.StatusOK)
	company.CreateDelivery(employee.ID, apitest.NewReplacementInput(line))

	var kinds []apitypes.TimelineEntryKind
	for cursorParameter := ""; ; {
		response := company.Admin.Get(company.Path + "/employees/" + employee.ID + "/timeline?limit=2" + cursorParameter)
		page := apitest.Decode[apitypes.TimelineEntryList](response, http.StatusOK)
		for _, entry := range page.Items {
			kinds = append(kinds, entry.Kind)
		}
		if page.NextCursor == nil {
			break
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}

	assert.Equal(t, []apitypes.TimelineEntryKind{"delivery", "assignment_change", "status_change", "return", "delivery"}, kinds)
}

func TestListEntries_OrdersBackdatedStatusChangeByEffectiveDate(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employee := company.CreateEmployee("Maria")
	company.CreateDelivery(employee.ID, apitest.NewLineInput(company.CreateItem().ID))
	server.AdvanceTime(time.Hour)
	company.CreateStatusChange(employee.ID, "on_leave", "2027-02-20")

	entries := company.ListTimelineEntries(employee.ID)

	assert.Equal(t, apitypes.TimelineEntryKindDelivery, entries[0].Kind)
	assert.Equal(t, time.Date(2027, time.February, 21, 2, 59, 59, 999_000_000, time.UTC), entries[1].At)
}

func TestListEntries_AllowsEmployeeOnlyTheirOwn(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	ownID, otherID := company.CreateEmployee("Eva").ID, company.CreateEmployee("Maria").ID
	client := company.CreateEmployeeAccount(ownID)

	client.Get(company.Path + "/employees/" + ownID + "/timeline").RequireStatus(http.StatusOK)
	client.Get(company.Path+"/employees/"+otherID+"/timeline").RequireError(http.StatusForbidden, "forbidden")
}
