package snapshot_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/employee"
)

func TestGetPage_SendsScheduledStatusChangeUntilCancelled(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID, colleagueID := company.CreateEmployee("Maria").ID, company.CreateEmployee("Bruno").ID
	client := newReplica(company).pullAll()

	change := company.CreateStatusChange(employeeID, "on_leave", "2027-04-01")

	expected := &apitypes.ScheduledStatusChange{ID: change.ID, To: apitypes.EmployeeStatusOnLeave, EffectiveDate: change.EffectiveDate}
	assert.Equal(t, expected, client.pullAll().filesByID[employeeID].ScheduledStatusChange)
	assert.Nil(t, company.GetPpeFile(colleagueID).ScheduledStatusChange)
	company.PostVoid("/employees/" + employeeID + "/status-changes/" + change.ID).RequireStatus(http.StatusOK)
	assert.Nil(t, client.pullAll().filesByID[employeeID].ScheduledStatusChange)
}

func TestGetPage_DropsScheduledStatusChangeThatBecameInvalid(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	leave := company.CreateStatusChange(employeeID, "on_leave", "2027-03-01")
	company.CreateStatusChange(employeeID, "active", "2027-03-02")
	company.PostVoid("/employees/" + employeeID + "/status-changes/" + leave.ID).RequireStatus(http.StatusOK)
	client := newReplica(company).pullAll()
	require.NotNil(t, client.filesByID[employeeID].ScheduledStatusChange)
	server.AdvanceTime(24 * time.Hour)

	employees := employee.Service{DB: server.DB, Clock: server.Clock}
	require.NoError(t, employees.ApplyScheduledStatusChanges(t.Context(), company.ID))

	assert.Nil(t, client.pullAll().filesByID[employeeID].ScheduledStatusChange)
}
