package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company with a technician who records and an employee who has an account.
type fixture struct {
	*apitest.Company

	t                 *testing.T
	server            *apitest.Server
	employee          apitypes.Employee
	itemID            string
	recorder, account *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	employee := company.CreateEmployee("Maria")
	return fixture{
		Company: company, t: t, server: server, employee: employee, itemID: company.CreateItem().ID,
		recorder: company.CreateTechnician(), account: company.CreateEmployeeAccount(employee.ID),
	}
}

// deliver records a pending delivery of two lines and returns its id.
func (f fixture) deliver() string {
	input := f.server.NewDeliveryInput(f.employee.ID, apitest.NewLineInput(f.itemID), apitest.NewLineInput(f.CreateItem().ID))
	return apitest.Decode[apitypes.Delivery](f.recorder.Post(f.Path+"/deliveries", input), http.StatusCreated).ID
}

func (f fixture) confirm(deliveryID string) {
	f.account.Post(f.Path+"/deliveries/"+deliveryID+"/confirmation", object{"revision": 1}).RequireStatus(http.StatusOK)
}

func (f fixture) dispute(deliveryID string) {
	f.account.Post(f.Path+"/deliveries/"+deliveryID+"/dispute", object{"revision": 1, "note": "Wrong size"}).RequireStatus(http.StatusOK)
}

func (f fixture) updateMembership(member *apitest.Client, column string, value any) {
	require.NoError(f.t, f.server.DB.Table("memberships").Where("user_id = ?", member.UserID).Update(column, value).Error)
}

func listKinds(client *apitest.Client) []string {
	var kinds []string
	for _, item := range client.ListNotifications().Items {
		kinds = append(kinds, string(item.Kind))
	}
	return kinds
}

func markRead(client *apitest.Client, input object) {
	client.Post("/me/notifications/read", input).RequireStatus(http.StatusNoContent)
}

func TestPendingDelivery_NotifiesOnlyTheEmployeeOnce(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateEmployeeAccount(f.CreateEmployee("Bruno").ID)

	deliveryID := f.deliver()

	inbox := f.account.ListNotifications()
	require.Len(t, inbox.Items, 1)
	assert.Equal(t, apitypes.NotificationList{UnreadCount: 1, Items: []apitypes.Notification{{
		ID: inbox.Items[0].ID, Kind: "delivery_pending", CompanyID: f.ID, CompanyName: "Acme Metal", DeliveryID: &deliveryID,
		EmployeeID: &f.employee.ID, EmployeeName: new("Maria"), UnitID: &f.UnitID, CreatedAt: apitest.StartTime,
	}}}, inbox)
	for _, client := range []*apitest.Client{colleague, f.recorder, f.Admin} {
		assert.Empty(t, listKinds(client))
	}
}

func TestPendingDelivery_NotifiesAgainForNewRevision(t *testing.T) {
	f := newFixture(t)
	deliveryID := f.deliver()
	f.dispute(deliveryID)

	response := f.recorder.Post(f.Path+"/deliveries/"+deliveryID+"/revisions",
		object{"revision": 1, "deliveredAt": f.server.Clock(), "lines": []object{apitest.NewLineInput(f.itemID)}})

	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	assert.Equal(t, []string{"delivery_pending", "delivery_pending"}, listKinds(f.account))
}

func TestPendingDelivery_SkipsEmployeeWhoRecordedIt(t *testing.T) {
	f := newFixture(t)
	f.updateMembership(f.account, "role", "technician")
	f.recorder = f.account

	f.deliver()

	assert.Empty(t, listKinds(f.account))
}

func TestConfirmation_NotifiesOnlyTheRecorder(t *testing.T) {
	f := newFixture(t)

	f.confirm(f.deliver())

	assert.Equal(t, []string{"delivery_confirmed"}, listKinds(f.recorder))
	assert.Empty(t, listKinds(f.Admin))
}

func TestConfirmation_SkipsRecorderWhoIsNoLongerStaff(t *testing.T) {
	f := newFixture(t)
	deliveryID := f.deliver()
	f.updateMembership(f.recorder, "role", "employee")

	f.confirm(deliveryID)

	f.updateMembership(f.recorder, "role", "technician")
	assert.Empty(t, listKinds(f.recorder))
}

func TestDispute_NotifiesRecorderAndAdmins(t *testing.T) {
	f := newFixture(t)
	otherTechnician := f.CreateTechnician()

	f.dispute(f.deliver())

	assert.Equal(t, []string{"delivery_disputed"}, listKinds(f.recorder))
	assert.Equal(t, []string{"delivery_disputed"}, listKinds(f.Admin))
	assert.Empty(t, listKinds(otherTechnician))
}

func TestListNotifications_ResolvesCurrentNameAndUnit(t *testing.T) {
	f := newFixture(t)
	f.confirm(f.deliver())
	unitID := f.CreateUnit("Plant 2")

	f.UpdateEmployee(f.employee, object{"name": "Maria Souza", "unitId": unitID}).RequireStatus(http.StatusOK)

	item := f.recorder.ListNotifications().Items[0]
	assert.Equal(t, new("Maria Souza"), item.EmployeeName)
	assert.Equal(t, &unitID, item.UnitID)
}

func TestListNotifications_HidesWhatTheMembershipNoLongerPermits(t *testing.T) {
	f := newFixture(t)
	f.dispute(f.deliver())

	f.updateMembership(f.recorder, "role", "employee")
	f.updateMembership(f.account, "employee_id", nil)
	require.NoError(t, f.server.DB.Exec("DELETE FROM memberships WHERE user_id = ?", f.Admin.UserID).Error)

	for _, client := range []*apitest.Client{f.recorder, f.account, f.Admin} {
		assert.Equal(t, apitypes.NotificationList{Items: []apitypes.Notification{}}, client.ListNotifications())
	}
}

func TestListNotifications_HidesRequestToConfirmVoidedDelivery(t *testing.T) {
	f := newFixture(t)

	f.PostVoid("/deliveries/" + f.deliver()).RequireStatus(http.StatusOK)

	assert.Equal(t, apitypes.NotificationList{Items: []apitypes.Notification{}}, f.account.ListNotifications())
}

func TestListNotifications_PagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	oldestID, middleID := f.deliver(), f.deliver()
	f.server.AdvanceTime(time.Second)
	newestID := f.deliver()

	first := apitest.Decode[apitypes.NotificationList](f.account.Get("/me/notifications?limit=2"), http.StatusOK)
	second := apitest.Decode[apitypes.NotificationList](f.account.Get("/me/notifications?cursor="+*first.NextCursor), http.StatusOK)

	var deliveryIDs []string
	for _, item := range append(first.Items, second.Items...) {
		deliveryIDs = append(deliveryIDs, *item.DeliveryID)
	}
	assert.Equal(t, []string{newestID, middleID, oldestID}, deliveryIDs)
	assert.Nil(t, second.NextCursor)
	assert.Equal(t, 3, second.UnreadCount)
}

func TestMarkNotificationsRead_MarksOnlyTheGivenIDs(t *testing.T) {
	f := newFixture(t)
	f.deliver()
	f.deliver()

	markRead(f.account, object{"notificationIds": []string{f.account.ListNotifications().Items[0].ID, model.NewID()}})

	inbox := f.account.ListNotifications()
	assert.Equal(t, &apitest.StartTime, inbox.Items[0].ReadAt)
	assert.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkNotificationsRead_MarksAllOfTheCallerOnly(t *testing.T) {
	f := newFixture(t)
	f.dispute(f.deliver())
	f.dispute(f.deliver())

	markRead(f.recorder, object{})
	markRead(f.account, object{"notificationIds": []string{f.Admin.ListNotifications().Items[0].ID}})

	assert.Equal(t, 0, f.recorder.ListNotifications().UnreadCount)
	assert.Equal(t, 2, f.Admin.ListNotifications().UnreadCount)
}

func TestDeleteExpiredRows_KeepsNinetyDays(t *testing.T) {
	f := newFixture(t)
	// The deletion spans companies, so these rows are older than those of the parallel tests.
	f.server.AdvanceTime(-91 * 24 * time.Hour)
	f.deliver()
	f.server.AdvanceTime(24 * time.Hour)
	expectedDeliveryID := f.deliver()

	require.NoError(t, notification.DeleteExpiredRows(t.Context(), f.server.DB, apitest.StartTime))

	items := f.account.ListNotifications().Items
	require.Len(t, items, 1)
	assert.Equal(t, &expectedDeliveryID, items[0].DeliveryID)
}
