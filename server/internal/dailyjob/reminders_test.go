package dailyjob_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/notification"
)

// reminderFixture has a delivery to an employee with an account, pending since 2027-03-01.
type reminderFixture struct {
	fixture

	account  *apitest.Client
	delivery apitypes.Delivery
	// deliveryPath is relative to the company.
	deliveryPath string
}

func newReminderFixture(t *testing.T) reminderFixture {
	t.Helper()
	f := newFixture(t)
	employeeID := f.CreateEmployee("Bruno").ID
	account := f.CreateEmployeeAccount(employeeID)
	delivery := f.CreateDelivery(employeeID, apitest.NewLineInput(f.CreateItem().ID))
	return reminderFixture{fixture: f, account: account, delivery: delivery, deliveryPath: "/deliveries/" + delivery.ID}
}

func (f reminderFixture) listReminderDates() (dates []string) {
	for _, item := range slices.Backward(f.account.ListNotifications().Items) {
		if item.Kind == apitypes.NotificationKindDeliveryReminder {
			assert.Equal(f.t, &f.delivery.ID, item.DeliveryID)
			dates = append(dates, item.CreatedAt.Format(time.DateOnly))
		}
	}
	return dates
}

func TestReminder_IsSentAfterTwoAndSevenDays(t *testing.T) {
	f := newReminderFixture(t)

	f.runOnDates("2027-03-02", "2027-03-03", "2027-03-04", "2027-03-07", "2027-03-08", "2027-03-09")

	assert.Equal(t, []string{"2027-03-03", "2027-03-08"}, f.listReminderDates())
}

func TestReminder_IsSentOnceAfterBothThresholdsWereMissed(t *testing.T) {
	f := newReminderFixture(t)

	f.runOnDates("2027-03-10", "2027-03-11")

	assert.Equal(t, []string{"2027-03-10"}, f.listReminderDates())
}

func TestReminder_CountsFromTheLatestRevision(t *testing.T) {
	f := newReminderFixture(t)
	f.runOnDates("2027-03-03")
	f.setTime("2027-03-05T23:30:00-03:00")
	f.Admin.Post(f.Path+f.deliveryPath+"/revisions", object{
		"revision": 1, "deliveredAt": f.delivery.DeliveredAt, "lines": []object{apitest.NewLineInput(f.delivery.Lines[0].PpeItemID)},
	}).RequireStatus(http.StatusOK)

	f.runOnDates("2027-03-06", "2027-03-07", "2027-03-08", "2027-03-11", "2027-03-12")

	assert.Equal(t, []string{"2027-03-03", "2027-03-07", "2027-03-12"}, f.listReminderDates())
}

func TestReminder_StopsAfterConfirmation(t *testing.T) {
	f := newReminderFixture(t)
	f.runOnDates("2027-03-03")
	f.account.Post(f.Path+f.deliveryPath+"/confirmation", object{"revision": 1}).RequireStatus(http.StatusOK)

	f.runOnDates("2027-03-08")

	assert.Equal(t, []string{"2027-03-03"}, f.listReminderDates())
}

func TestReminder_IsHiddenOnceDeliveryIsVoided(t *testing.T) {
	f := newReminderFixture(t)
	f.runOnDates("2027-03-03")

	f.PostVoid(f.deliveryPath).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listReminderDates())
}

func TestReminder_IsNotRepeatedAfterTheInboxExpires(t *testing.T) {
	f := newReminderFixture(t)
	f.runOnDates("2027-03-08")
	f.setTime("2027-07-01T05:00:00-03:00")
	require.NoError(t, notification.DeleteExpiredRows(t.Context(), f.server.DB, f.server.Clock.Now()))

	f.runOnDates("2027-07-01")

	assert.Empty(t, f.listReminderDates())
}
