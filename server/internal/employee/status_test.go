package employee_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func getChangePath(change apitypes.StatusChange) string {
	return "/employees/" + change.EmployeeID + "/status-changes/" + change.ID
}

func TestCreateStatusChange_ShowsDateReasonAndUserInTimeline(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID

	company.CreateTechnician().Post(company.Path+"/employees/"+employeeID+"/status-changes",
		object{"to": "on_leave", "effectiveDate": "2027-02-27", "reason": "Parental leave"}).RequireStatus(http.StatusCreated)

	change := company.ListTimelineEntries(employeeID)[0].StatusChange
	assert.Equal(t, apitypes.EmployeeStatusActive, change.From)
	assert.Equal(t, "2027-02-27", change.EffectiveDate.String())
	assert.Equal(t, "Parental leave", change.Reason)
	assert.Equal(t, "Tiago Technician", change.RecordedBy.Name)
	assert.Equal(t, apitypes.EmployeeStatusOnLeave, company.GetPpeFile(employeeID).Employee.Status)
}

func TestCreateStatusChange_RejectsRuleViolations(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	company.CreateStatusChange(employeeID, "on_leave", "2027-02-01")
	company.CreateStatusChange(employeeID, "active", "2027-06-01")
	for _, testCase := range []struct{ status, effectiveDate, expectedCode string }{
		{"on_leave", "2027-03-01", "status_unchanged"},
		{"active", "2019-12-31", "status_change_before_hire"},
		{"active", "2027-01-31", "status_change_before_latest"},
		{"terminated", "2027-07-01", "status_change_already_scheduled"},
	} {
		company.PostStatusChange(employeeID, testCase.status, testCase.effectiveDate).
			RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
}

func TestCreateStatusChange_SchedulesDateAfterLocalToday(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	server.SetTime(time.Date(2027, time.March, 2, 1, 30, 0, 0, time.UTC))

	change := company.CreateStatusChange(employeeID, "terminated", "2027-03-02")

	assert.Equal(t, apitypes.StatusChangeStateScheduled, change.State)
	assert.Equal(t, apitypes.EmployeeStatusActive, company.GetPpeFile(employeeID).Employee.Status)
}

func TestCreateStatusChange_CancelsScheduledChange(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	scheduled := company.CreateStatusChange(employeeID, "on_leave", "2027-04-01")

	immediate := company.CreateStatusChange(employeeID, "terminated", "2027-03-01")

	assert.Equal(t, &scheduled.ID, immediate.CancelledChangeID)
	assert.Equal(t, apitypes.StatusChangeStateCancelled, company.ListTimelineEntries(employeeID)[1].StatusChange.State)
}

func TestCreateStatusChange_RejectsRehireInArchivedUnit(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.CreateUnit("Plant 2")
	employeeID := company.CreateEmployee("Maria").ID
	company.CreateStatusChange(employeeID, "terminated", "2027-02-01")
	company.Admin.Patch(company.Path+"/units/"+company.UnitID, object{"archived": true}).RequireStatus(http.StatusOK)

	company.PostStatusChange(employeeID, "active", "2027-03-01").RequireError(http.StatusUnprocessableEntity, "employee_unit_archived")
}

func TestVoidStatusChange_VoidsOnlyTheLatest(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	first := company.CreateStatusChange(employeeID, "on_leave", "2027-03-01")
	latest := company.CreateStatusChange(employeeID, "terminated", "2027-03-01")

	company.PostVoid(getChangePath(first)).RequireError(http.StatusUnprocessableEntity, "status_change_not_latest")
	company.PostVoid(getChangePath(latest)).RequireStatus(http.StatusOK)

	assert.Equal(t, apitypes.EmployeeStatusOnLeave, company.GetPpeFile(employeeID).Employee.Status)
}

func TestVoidStatusChange_CancelsScheduledChange(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	scheduled := company.CreateStatusChange(company.CreateEmployee("Maria").ID, "on_leave", "2027-04-01")

	cancelled := apitest.Decode[apitypes.StatusChange](company.PostVoid(getChangePath(scheduled)), http.StatusOK)

	assert.Equal(t, apitypes.StatusChangeStateCancelled, cancelled.State)
	assert.Equal(t, &cancelled, company.ListTimelineEntries(scheduled.EmployeeID)[0].StatusChange)
}
