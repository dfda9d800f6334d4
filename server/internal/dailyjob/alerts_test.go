package dailyjob_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
)

type summary struct {
	newAlertCount, overdueAlertCount int
}

// listSummaries returns the client's alert summaries, oldest first.
func listSummaries(client *apitest.Client) []summary {
	var summaries []summary
	for _, item := range slices.Backward(client.ListNotifications().Items) {
		summaries = append(summaries, summary{item.NewAlertCount, item.OverdueAlertCount})
	}
	return summaries
}

func (f fixture) runOnDates(dates ...string) {
	for _, date := range dates {
		f.runDueAt(date + "T06:00:00-03:00")
	}
}

// reopenAlert resolves the fixture's alert by a return and reopens it by voiding the return.
func (f fixture) reopenAlert() {
	ppeReturn := f.CreateReturn(f.ListAlerts("")[0].RefID, 1)
	require.Empty(f.t, f.ListAlerts(""))
	f.PostVoid("/returns/" + ppeReturn.ID).RequireStatus(http.StatusOK)
}

func TestAlertSummary_IsSentOnceWhenNewAndOnceWhenOverdue(t *testing.T) {
	f := newFixture(t)

	f.runOnDates("2027-03-02", "2027-03-03", "2027-04-01")
	assert.Equal(t, []summary{{1, 0}}, listSummaries(f.Admin))
	f.runOnDates("2027-04-02", "2027-04-03")
	assert.Equal(t, []summary{{1, 0}, {0, 1}}, listSummaries(f.Admin))
}

func TestAlertSummary_CountsAlertFirstSeenOverdueOnce(t *testing.T) {
	f := newFixture(t)

	f.runOnDates("2027-04-02", "2027-04-03")

	assert.Equal(t, []summary{{0, 1}}, listSummaries(f.Admin))
	assert.NotNil(t, f.ListAlerts("")[0].NotifiedAt)
}

func TestAlertSummary_GoesToEachStaffMemberWithEveryAlertOfTheRun(t *testing.T) {
	f := newFixture(t)
	technician, account := f.CreateTechnician(), f.CreateEmployeeAccount(f.CreateEmployee("Bruno").ID)
	f.CreateDelivery(f.employeeID,
		apitest.NewLineInput(f.CreateItem(object{"replaceIntervalDays": 5, "certificateExpiry": "2027-02-01"}).ID))
	require.Empty(t, listSummaries(f.Admin), "a write must not notify")

	f.runOnDates("2027-03-02")

	assert.Equal(t, []summary{{2, 1}}, listSummaries(f.Admin))
	assert.Equal(t, []summary{{2, 1}}, listSummaries(technician))
	assert.Empty(t, listSummaries(account))
}

func TestAlertSummary_SkipsAlertReopenedByVoidedReturn(t *testing.T) {
	f := newFixture(t)

	for _, date := range []string{"2027-03-02", "2027-03-03", "2027-04-02", "2027-04-03"} {
		f.runOnDates(date)
		f.reopenAlert()
	}
	f.runOnDates("2027-04-04")

	assert.Equal(t, []summary{{1, 0}, {0, 1}}, listSummaries(f.Admin))
}

func TestAlertSummary_SkipsAlertReopenedAfterChangedLeadDays(t *testing.T) {
	f := newFixture(t)
	f.runOnDates("2027-03-02")
	f.UpdateItem(*f.ListAlerts("")[0].PpeItemID, object{"replaceIntervalDays": 31, "alertLeadDays": 5})
	require.Empty(t, f.ListAlerts(""))

	f.runOnDates("2027-03-28")

	assert.Len(t, f.ListAlerts(""), 1)
	assert.Equal(t, []summary{{1, 0}}, listSummaries(f.Admin))
}

func TestAlertSummary_CountsAlertWithNewDueDate(t *testing.T) {
	f := newFixture(t)
	f.runOnDates("2027-03-02")
	itemID := *f.ListAlerts("")[0].PpeItemID

	f.UpdateItem(itemID, object{"certificateExpiry": "2027-03-20"})
	f.runOnDates("2027-03-03")
	f.UpdateItem(itemID, object{"certificateExpiry": "2027-03-25"})
	f.runOnDates("2027-03-04")

	assert.Equal(t, []summary{{1, 0}, {1, 0}, {1, 0}}, listSummaries(f.Admin))
}

func TestAlertSummary_IsSentOnceByConcurrentRuns(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.job.RunAll(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, []summary{{1, 0}}, listSummaries(f.Admin))
}

func TestAlertSummary_IsSentAfterInterruptedRun(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")
	require.ErrorIs(t, f.newFailingJob("INSERT INTO notifications").RunDue(t.Context()), assert.AnError)

	f.runDueAt("2027-03-02T06:05:00-03:00")

	assert.Equal(t, []summary{{1, 0}}, listSummaries(f.Admin))
}

func TestAlertSummary_ReachesSocketOfAnotherReplica(t *testing.T) {
	f := newFixture(t)
	f.setTime("2027-03-02T06:00:00-03:00")
	socket := f.server.StartReplica().Subscribe(f.Admin)

	require.NoError(t, f.job.RunAll(t.Context()))

	socket.RequireEvents(f.GetChangedEvent(), apitest.NotificationsChanged)
}
