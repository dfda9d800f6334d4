package dailyjob_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/dailyjob"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company in São Paulo with a line whose alert is due from 2027-03-02.
type fixture struct {
	*apitest.Company

	t          *testing.T
	server     *apitest.Server
	job        dailyjob.Service
	employeeID string
}

// newServer is serial, and archives its companies afterwards, because the job processes every
// company in the database.
func newServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewSerialServer(t)
	t.Cleanup(func() { assert.NoError(t, server.DB.Exec("UPDATE companies SET archived = TRUE").Error) })
	return server
}

// newReplica returns a job with a connection pool of its own.
func newReplica(t *testing.T, server *apitest.Server) *dailyjob.Service {
	t.Helper()
	db, err := database.Open(apitest.GetDatabaseURL())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return &dailyjob.Service{DB: db, Clock: server.Clock}
}

// newFailingJob returns a job in which each statement that starts with sqlPrefix fails with assert.AnError.
func (f fixture) newFailingJob(sqlPrefix string) *dailyjob.Service {
	job := newReplica(f.t, f.server)
	injectFailure := func(db *gorm.DB) {
		if strings.HasPrefix(strings.ReplaceAll(db.Statement.SQL.String(), "`", ""), sqlPrefix) {
			_ = db.AddError(assert.AnError)
		}
	}
	require.NoError(f.t, job.DB.Callback().Raw().After("gorm:raw").Register("fail", injectFailure))
	require.NoError(f.t, job.DB.Callback().Update().After("gorm:update").Register("fail", injectFailure))
	return job
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := newServer(t)
	company := server.CreateCompany()
	employeeID := company.CreateEmployee("Maria").ID
	company.CreateDelivery(employeeID, apitest.NewLineInput(company.CreateItem(object{"replaceIntervalDays": 31}).ID))
	return fixture{Company: company, t: t, server: server, employeeID: employeeID, job: dailyjob.Service{DB: server.DB, Clock: server.Clock}}
}

func (f fixture) setTime(timestamp string) {
	now, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(f.t, err)
	f.server.SetTime(now)
}

func (f fixture) runDueAt(timestamp string) {
	f.setTime(timestamp)
	require.NoError(f.t, f.job.RunDue(f.t.Context()))
}

func TestRunDue_RunsOncePerLocalDateFromSix(t *testing.T) {
	f := newFixture(t)
	f.runDueAt("2027-03-01T12:05:00-03:00")

	f.runDueAt("2027-03-02T05:59:00-03:00")
	assert.Empty(t, f.ListAlerts(""))
	f.runDueAt("2027-03-02T06:00:00-03:00")
	assert.Len(t, f.ListAlerts(""), 1)
}

func TestRunDue_TakesUpMissedRun(t *testing.T) {
	f := newFixture(t)

	f.runDueAt("2027-03-05T02:00:00-03:00")

	assert.Len(t, f.ListAlerts(""), 1)
}

func TestRunDue_RetakesClaimAfterTimeout(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")
	now := f.server.Clock.Now()
	require.NoError(t, f.server.DB.Create(&model.DailyRun{CompanyID: f.ID, LocalDate: civil.DateOf(now), ClaimedAt: now}).Error)

	f.runDueAt("2027-03-02T06:01:00-03:00")
	assert.Empty(t, f.ListAlerts(""))
	f.runDueAt("2027-03-02T06:05:00-03:00")
	assert.Len(t, f.ListAlerts(""), 1)
}

func TestRunDue_OpensOneAlertWithConcurrentReplicas(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.job.RunDue(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.ListAlerts(""), 1)
}

func TestRunAll_RunsBeforeSixAndKeepsOpenAlerts(t *testing.T) {
	f := newFixture(t)
	f.runDueAt("2027-03-01T12:05:00-03:00")
	f.setTime("2027-03-02T01:00:00-03:00")

	require.NoError(t, f.job.RunAll(t.Context()))
	alerts := f.ListAlerts("")
	require.NoError(t, f.job.RunAll(t.Context()))

	assert.Len(t, alerts, 1)
	assert.Equal(t, alerts, f.ListAlerts(""))
}

func TestRunDue_AppliesScheduledChangesOnTheirDate(t *testing.T) {
	f := newFixture(t)
	const employeeCountAboveBatchSize = 26
	for range employeeCountAboveBatchSize {
		f.CreateStatusChange(f.CreateEmployee("Bruno").ID, "terminated", "2027-03-03")
	}
	listTerminated := func() []apitypes.Employee {
		return apitest.Decode[apitypes.EmployeeList](f.Admin.Get(f.Path+"/employees?status=terminated"), http.StatusOK).Items
	}

	f.runDueAt("2027-03-02T06:00:00-03:00")
	assert.Empty(t, listTerminated())
	f.runDueAt("2027-03-03T06:00:00-03:00")
	assert.Len(t, listTerminated(), employeeCountAboveBatchSize)
}

func TestRunDue_CancelsScheduledChangeToCurrentStatus(t *testing.T) {
	f := newFixture(t)
	leave := f.CreateStatusChange(f.employeeID, "on_leave", "2027-03-01")
	f.CreateStatusChange(f.employeeID, "active", "2027-03-02")
	f.PostVoid("/employees/" + f.employeeID + "/status-changes/" + leave.ID).RequireStatus(http.StatusOK)

	f.runDueAt("2027-03-02T06:00:00-03:00")

	assert.Equal(t, apitypes.StatusChangeStateCancelled, f.ListTimelineEntries(f.employeeID)[0].StatusChange.State)
}
