package liveupdate_test

import (
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/liveupdate"
	"gearproof/server/internal/model"
)

func TestHub_MergesEventsOfBlockedConsumerAndServesOthers(t *testing.T) {
	f := newFixture(t)
	var session model.Session
	require.NoError(t, f.server.DB.Where("user_id = ?", f.Admin.UserID).Take(&session).Error)
	grant := model.AccessGrant{UserID: session.UserID, SessionID: session.ID, ExpiresAt: session.ExpiresAt}
	hub := liveupdate.NewHub(f.server.DB, f.server.Clock, slog.Default())
	defer hub.Shutdown()

	hub.Stream(grant, func(blocked *liveupdate.Subscription) {
		hub.Stream(grant, func(active *liveupdate.Subscription) {
			active.TakeEvents()
			for range 3 {
				f.CreateItem()
				require.Eventually(t, func() bool { return len(active.TakeEvents()) == 1 }, time.Minute, 10*time.Millisecond)
			}
		})

		assert.Equal(t, []apitypes.LiveEvent{apitest.NotificationsChanged, f.GetChangedEvent()}, blocked.TakeEvents())
	})
}

func TestHub_ReadsEverySessionInOneQuery(t *testing.T) {
	const socketCount = 5
	var parameterCount atomic.Int32
	f := newFixture(t, openInterceptedDatabase(t, func(db *gorm.DB) { parameterCount.Store(int32(len(db.Statement.Vars))) }))
	var sockets []*apitest.Socket
	for range socketCount {
		sockets = append(sockets, f.replica.Subscribe(f.server.CreateCompany().Admin))
	}

	f.requireNoEvent(sockets...)

	assert.EqualValues(t, socketCount, parameterCount.Load())
}

func TestHub_PollsOnlyWhileASocketIsOpen(t *testing.T) {
	var queryCount atomic.Int32
	f := newFixture(t, openInterceptedDatabase(t, func(*gorm.DB) { queryCount.Add(1) }))
	// Each heartbeat of another replica proves that a poll interval has passed.
	otherReplicaSocket := f.server.StartReplica().Subscribe(f.Admin)
	waitForPolls := func() {
		for range 3 {
			f.requireNoEvent(otherReplicaSocket)
		}
	}
	require.NoError(t, f.replica.Subscribe(f.Admin).Close())
	waitForPolls()

	queryCount.Store(0)
	waitForPolls()
	assert.Zero(t, queryCount.Load())

	f.requireNoEvent(f.replica.Subscribe(f.Admin))
}
