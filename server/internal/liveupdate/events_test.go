package liveupdate_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/httpapi"
)

var heartbeat = apitypes.LiveEvent{Type: apitypes.LiveEventTypeHeartbeat}

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture writes through one instance of the application and subscribes to another.
type fixture struct {
	*apitest.Company

	server  *apitest.Server
	replica *apitest.Replica
}

func newFixture(t *testing.T, options ...func(*httpapi.Dependencies)) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Company: server.CreateCompany(), server: server, replica: server.StartReplica(options...)}
}

func (f fixture) deliverTo(employeeID string) {
	f.CreateDelivery(employeeID, apitest.NewLineInput(f.CreateItem().ID))
}

// requireNoEvent relies on a poll queueing the heartbeat after the changes that it found.
func (f fixture) requireNoEvent(sockets ...*apitest.Socket) {
	f.server.AdvanceTime(25 * time.Second)
	for _, socket := range sockets {
		socket.RequireEvents(heartbeat)
	}
}

// openInterceptedDatabase returns an option that gives a replica its own connection pool, on which
// intercept runs before each raw query.
func openInterceptedDatabase(t *testing.T, intercept func(*gorm.DB)) func(*httpapi.Dependencies) {
	return func(dependencies *httpapi.Dependencies) {
		db, err := database.Open(apitest.GetDatabaseURL())
		require.NoError(t, err)
		t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
		require.NoError(t, db.Callback().Row().Before("gorm:row").Register("intercept", intercept))
		dependencies.DB = db
	}
}

func TestEvents_ReachStaffOnEveryReplicaOnce(t *testing.T) {
	f := newFixture(t)
	technician := f.CreateTechnician()
	sockets := []*apitest.Socket{f.replica.Subscribe(f.Admin), f.server.StartReplica().Subscribe(technician)}

	f.CreateEmployee("Maria")

	for _, socket := range sockets {
		socket.RequireEvents(f.GetChangedEvent())
	}
	f.requireNoEvent(sockets...)
}

func TestEvents_NameEachCompanyOfTheUser(t *testing.T) {
	f := newFixture(t)
	second := apitest.Decode[apitypes.Company](f.Admin.Post("/companies", apitest.NewCompanyInput()), http.StatusCreated)
	socket := f.replica.Subscribe(f.Admin)

	f.Admin.Post("/companies/"+second.ID+"/ppe-items", apitest.NewItemInput()).RequireStatus(http.StatusCreated)
	socket.RequireEvents(apitypes.LiveEvent{Type: apitypes.LiveEventTypeCompanyChanged, CompanyID: &second.ID})
	f.CreateItem()
	socket.RequireEvents(f.GetChangedEvent())
}

func TestEvents_SkipNonMembers(t *testing.T) {
	f := newFixture(t)
	otherAdminSocket, userSocket := f.replica.Subscribe(f.server.CreateCompany().Admin), f.replica.Subscribe(f.server.CreateUser())

	f.CreateEmployee("Maria")

	f.requireNoEvent(otherAdminSocket, userSocket)
}

func TestEvents_TellEmployeeOfOwnDeliveryOnce(t *testing.T) {
	f := newFixture(t)
	employeeID := f.CreateEmployee("Maria").ID
	socket := f.replica.Subscribe(f.CreateEmployeeAccount(employeeID))

	f.deliverTo(employeeID)

	socket.RequireEvents(f.GetChangedEvent(), apitest.NotificationsChanged)
	f.CreateItem()
	f.requireNoEvent(socket)
}

func TestEvents_TellEmployeeNothingOfColleague(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.CreateEmployeeAccount(f.CreateEmployee("Maria").ID))

	colleagueID := f.CreateEmployee("Bruno").ID
	f.CreateEmployeeAccount(colleagueID)
	f.deliverTo(colleagueID)
	f.CreateStatusChange(colleagueID, "terminated", "2027-03-01")

	f.requireNoEvent(socket)
}

func TestEvents_RepeatHeartbeatWithPing(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.Admin)
	pingCount := 0
	socket.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	f.requireNoEvent(socket)
	f.requireNoEvent(socket)

	assert.Equal(t, 1, pingCount, "the second ping follows the second heartbeat")
}

func TestEvents_ArriveAfterFailedPoll(t *testing.T) {
	var isFailing atomic.Bool
	var failureCount atomic.Int32
	f := newFixture(t, openInterceptedDatabase(t, func(db *gorm.DB) {
		if isFailing.Load() {
			failureCount.Add(1)
			_ = db.AddError(assert.AnError)
		}
	}))
	socket := f.replica.Subscribe(f.Admin)
	isFailing.Store(true)
	f.CreateEmployee("Maria")
	require.Eventually(t, func() bool { return failureCount.Load() > 0 }, time.Minute, 10*time.Millisecond)

	isFailing.Store(false)

	socket.RequireEvents(f.GetChangedEvent())
}
