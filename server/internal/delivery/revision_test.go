package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func (f fixture) newRevisionInput(revision int, lines ...object) object {
	return object{"revision": revision, "deliveredAt": f.server.Clock(), "lines": lines}
}

func (f fixture) postRevision(deliveryID string, input object) apitest.Response {
	return f.Admin.Post(f.Path+"/deliveries/"+deliveryID+"/revisions", input)
}

func (f fixture) reviseDelivery(delivery apitypes.Delivery, lines ...object) apitypes.Delivery {
	return apitest.Decode[apitypes.Delivery](f.postRevision(delivery.ID, f.newRevisionInput(delivery.Revision, lines...)), http.StatusOK)
}

func TestReviseDelivery_KeepsPreviousRevisionAndAsksAgain(t *testing.T) {
	f := newPendingFixture(t)
	f.postDispute("Too small").RequireStatus(http.StatusOK)

	revised := f.reviseDelivery(f.delivery, apitest.NewLineInput(f.glovesID, object{"size": "L"}))

	assert.Equal(t, apitypes.ConfirmStatePending, revised.ConfirmState)
	assert.Nil(t, revised.DisputeNote)
	assert.Equal(t, []apitypes.DeliveryRevision{{
		Revision: 1, DeliveredAt: apitest.StartTime, DisputeNote: new("Too small"), DisputedAt: new(apitest.StartTime),
		RevisedAt: apitest.StartTime, RevisedBy: apitypes.UserReference{ID: f.Admin.UserID, Name: "Ana Admin"},
		Lines: []apitypes.DeliveredItem{{
			ID: f.delivery.Lines[0].ID, PpeItemID: f.glovesID, ItemName: "Gloves", CertificateNo: "12345", Quantity: 1, Size: new("M"),
		}},
	}}, f.ListTimelineEntries(f.employee.ID)[0].Delivery.PreviousRevisions)
	assert.Equal(t, []string{"delivery_pending", "delivery_pending"}, listNotificationKinds(f.account))
}

func TestReviseDelivery_RemovesPreviousLinesFromListsAlertsAndSizes(t *testing.T) {
	f := newPendingFixture(t)
	require.Len(t, f.ListAlerts("state=open"), 1)

	revised := f.reviseDelivery(f.delivery, apitest.NewLineInput(f.CreateItem(object{"name": "Boots"}).ID))

	file := f.GetPpeFile(f.employee.ID)
	assert.Len(t, revised.Lines, 1)
	require.Len(t, file.LinesInUse, 1)
	assert.Equal(t, "Boots", file.LinesInUse[0].ItemName)
	assert.Len(t, file.UnconfirmedDeliveries[0].Lines, 1)
	assert.Empty(t, file.LastSizes)
	assert.Empty(t, f.ListAlerts("state=open"))
}

func TestReviseDelivery_ReopensLineWhoseReplacementWasRemoved(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves()

	f.reviseDelivery(f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(oldLine)), apitest.NewLineInput(f.glovesID))

	assert.Equal(t, oldLine, f.reloadLine(oldLine))
}

func TestReviseDelivery_KeepsReplacementThatVoidingThenRevertsOnce(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves()

	revised := f.reviseDelivery(f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(oldLine)), apitest.NewReplacementInput(oldLine))
	assert.Equal(t, &revised.Lines[0].ID, f.reloadLine(oldLine).ReplacedByLineID)

	f.PostVoid("/deliveries/" + revised.ID).RequireStatus(http.StatusOK)
	assert.Equal(t, oldLine, f.reloadLine(oldLine))
}

func TestReviseDelivery_AcceptsRepetitionButNoOtherEditOfTheSameRevision(t *testing.T) {
	f := newPendingFixture(t)
	input := f.newRevisionInput(1, apitest.NewLineInput(f.glovesID))

	assert.Equal(t, map[int]int{http.StatusOK: 5}, sendConcurrently(5, func() apitest.Response { return f.postRevision(f.delivery.ID, input) }))

	f.postRevision(f.delivery.ID, f.newRevisionInput(1, apitest.NewLineInput(f.glovesID))).RequireError(http.StatusConflict, "revision_changed")
	assert.Equal(t, 2, f.getDelivery(f.delivery.ID).Revision)
}

func TestReviseDelivery_RequiresLaterReturnsToBeVoided(t *testing.T) {
	f := newPendingFixture(t)
	f.CreateReturn(f.delivery.Lines[0].ID, 1)

	f.postRevision(f.delivery.ID, f.newRevisionInput(1, apitest.NewLineInput(f.glovesID))).
		RequireError(http.StatusUnprocessableEntity, "delivery_has_returns")
}

func TestReviseDelivery_RejectsTerminatedEmployeeAndChangesNothing(t *testing.T) {
	f := newPendingFixture(t)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	f.postRevision(f.delivery.ID, f.newRevisionInput(1, apitest.NewLineInput(f.glovesID))).
		RequireError(http.StatusUnprocessableEntity, "employee_terminated")

	assert.Equal(t, f.delivery, f.getDelivery(f.delivery.ID))
}
