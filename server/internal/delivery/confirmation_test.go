package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

// pendingFixture adds a pending delivery of gloves and the employee's account.
type pendingFixture struct {
	fixture

	account  *apitest.Client
	delivery apitypes.Delivery
	path     string
}

func newPendingFixture(t *testing.T) pendingFixture {
	t.Helper()
	f := newFixture(t)
	account := f.CreateEmployeeAccount(f.employee.ID)
	delivery := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID, object{"size": "M"}))
	return pendingFixture{fixture: f, account: account, delivery: delivery, path: f.Path + "/deliveries/" + delivery.ID}
}

func (f pendingFixture) postConfirmation(revision int) apitest.Response {
	return f.account.Post(f.path+"/confirmation", object{"revision": revision})
}

func (f pendingFixture) postDispute(note string) apitest.Response {
	return f.account.Post(f.path+"/dispute", object{"revision": 1, "note": note})
}

func (f pendingFixture) postSignature() apitest.Response {
	input := object{"revision": 1, "signedAt": apitest.StartTime}
	return f.Admin.Post(f.path+"/signature", f.server.NewSignedBody("confirmation", input, f.server.NewSignatureImage()))
}

func listNotificationKinds(client *apitest.Client) (kinds []string) {
	for _, item := range apitest.Decode[apitypes.NotificationList](client.Get("/me/notifications"), http.StatusOK).Items {
		kinds = append(kinds, string(item.Kind))
	}
	return kinds
}

func TestConfirmDelivery_RecordsChannelAndServerTime(t *testing.T) {
	f := newPendingFixture(t)
	f.server.AdvanceTime(time.Hour)

	confirmed := apitest.Decode[apitypes.Delivery](f.postConfirmation(1), http.StatusOK)

	assert.Equal(t, apitypes.ConfirmStateConfirmed, confirmed.ConfirmState)
	assert.Equal(t, new(apitypes.ConfirmChannelAccount), confirmed.ConfirmChannel)
	assert.Equal(t, new(apitest.StartTime.Add(time.Hour)), confirmed.ConfirmedAt)
	assert.Empty(t, f.GetPpeFile(f.employee.ID).UnconfirmedDeliveries)
}

func TestConfirmDelivery_NotifiesOnceForConcurrentRepetitions(t *testing.T) {
	f := newPendingFixture(t)

	assert.Equal(t, map[int]int{http.StatusOK: 5}, sendConcurrently(5, func() apitest.Response { return f.postConfirmation(1) }))

	assert.Equal(t, []string{"delivery_pending"}, listNotificationKinds(f.account))
	assert.Equal(t, []string{"delivery_confirmed"}, listNotificationKinds(f.Admin))
}

func TestConfirmDelivery_RejectsStaff(t *testing.T) {
	f := newPendingFixture(t)

	f.Admin.Post(f.path+"/confirmation", object{"revision": 1}).RequireError(http.StatusForbidden, "forbidden")
	f.Admin.Post(f.path+"/dispute", object{"revision": 1, "note": "No"}).RequireError(http.StatusForbidden, "forbidden")
}

func TestConfirmDelivery_RejectsItsRecorderAndItsEditor(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec("UPDATE memberships SET employee_id = ? WHERE company_id = ?", f.employee.ID, f.ID).Error)
	recordedID := f.deliverGloves().DeliveryID
	edited := apitest.Decode[apitypes.Delivery](f.CreateTechnician().Post(f.Path+"/deliveries", f.newInput()), http.StatusCreated)
	f.reviseDelivery(edited, apitest.NewLineInput(f.glovesID))

	for deliveryID, revision := range map[string]int{recordedID: 1, edited.ID: 2} {
		f.Admin.Post(f.Path+"/deliveries/"+deliveryID+"/confirmation", object{"revision": revision}).
			RequireError(http.StatusUnprocessableEntity, "own_delivery")
	}
}

func TestConfirmation_RejectsSupersededRevision(t *testing.T) {
	f := newPendingFixture(t)
	f.reviseDelivery(f.delivery, apitest.NewLineInput(f.glovesID))

	for _, response := range []apitest.Response{f.postConfirmation(1), f.postDispute("Too small"), f.postSignature()} {
		response.RequireError(http.StatusConflict, "revision_changed")
	}
	f.postConfirmation(2).RequireStatus(http.StatusOK)
}

func TestConfirmation_RejectsVoidedDelivery(t *testing.T) {
	f := newPendingFixture(t)
	f.PostVoid("/deliveries/" + f.delivery.ID).RequireStatus(http.StatusOK)

	for _, response := range []apitest.Response{f.postConfirmation(1), f.postDispute("Too small"), f.postSignature()} {
		response.RequireError(http.StatusUnprocessableEntity, "delivery_voided")
	}
}

func TestConfirmation_IsFinal(t *testing.T) {
	f := newPendingFixture(t)
	f.postConfirmation(1).RequireStatus(http.StatusOK)

	for _, response := range []apitest.Response{
		f.postDispute("Too small"), f.postSignature(),
		f.postRevision(f.delivery.ID, f.newRevisionInput(1, apitest.NewLineInput(f.glovesID))),
		f.Admin.Post(f.path+"/confirmation-links", nil),
	} {
		response.RequireError(http.StatusConflict, "already_confirmed")
	}
}

func TestDisputeDelivery_StoresNoteAndNotifiesOnce(t *testing.T) {
	f := newPendingFixture(t)

	f.postDispute(" Too small ").RequireStatus(http.StatusOK)
	disputed := apitest.Decode[apitypes.Delivery](f.postDispute(" Too small "), http.StatusOK)

	assert.Equal(t, apitypes.ConfirmStateDisputed, disputed.ConfirmState)
	assert.Equal(t, new("Too small"), disputed.DisputeNote)
	assert.Equal(t, new(apitest.StartTime), disputed.DisputedAt)
	assert.Equal(t, []string{"delivery_disputed"}, listNotificationKinds(f.Admin))
}

func TestDisputeDelivery_RejectsBlankNote(t *testing.T) {
	newPendingFixture(t).postDispute("  ").RequireFieldError("note", "This field is required")
}

func TestDisputeDelivery_BlocksAnotherAnswerByAccount(t *testing.T) {
	f := newPendingFixture(t)
	f.postDispute("Too small").RequireStatus(http.StatusOK)

	f.postConfirmation(1).RequireError(http.StatusConflict, "already_disputed")
	f.postDispute("Wrong color").RequireError(http.StatusConflict, "already_disputed")
}

func TestSignDelivery_ConfirmsDisputedDeliveryAndAcceptsRepetition(t *testing.T) {
	f := newPendingFixture(t)
	f.postDispute("Too small").RequireStatus(http.StatusOK)
	f.server.AdvanceTime(time.Hour)

	f.postSignature().RequireStatus(http.StatusOK)
	signed := apitest.Decode[apitypes.Delivery](f.postSignature(), http.StatusOK)

	assert.Equal(t, new(apitypes.ConfirmChannelSignature), signed.ConfirmChannel)
	assert.Equal(t, new(apitest.StartTime), signed.ConfirmedAt)
	assert.Equal(t, new("Too small"), signed.DisputeNote)
	f.Admin.Get(*signed.SignatureFileURL).RequireStatus(http.StatusOK)
}
