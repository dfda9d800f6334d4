package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

var priorRecordMethod = object{"confirmMethod": "prior_record"}

// newPriorRecordFixture has a prior record of gloves, overdue since 2027-01-31, as its delivery.
func newPriorRecordFixture(t *testing.T) pendingFixture {
	t.Helper()
	f := newFixture(t)
	account := f.CreateEmployeeAccount(f.employee.ID)
	input := f.newInput(priorRecordMethod, object{"deliveredAt": "2027-01-01T15:00:00Z"})
	delivery := apitest.Decode[apitypes.Delivery](f.postDelivery(input), http.StatusCreated)
	return pendingFixture{fixture: f, account: account, delivery: delivery, path: f.Path + "/deliveries/" + delivery.ID}
}

func TestPriorRecord_IsNeitherPendingNorConfirmed(t *testing.T) {
	f := newPriorRecordFixture(t)

	stored := f.getDelivery(f.delivery.ID)

	assert.Equal(t, apitypes.ConfirmStateNotRequired, stored.ConfirmState)
	assert.Nil(t, stored.ConfirmedAt)
	assert.Empty(t, f.GetPpeFile(f.employee.ID).UnconfirmedDeliveries)
	assert.Empty(t, listNotificationKinds(f.account))
}

func TestPriorRecord_IsInUseAndRaisesAlert(t *testing.T) {
	f := newPriorRecordFixture(t)

	alerts := f.ListAlerts("kind=replacement_due")

	require.Len(t, alerts, 1)
	assert.Equal(t, "2027-01-31", alerts[0].DueDate.String())
	assert.Len(t, f.GetPpeFile(f.employee.ID).LinesInUse, 1)
}

func TestPriorRecord_RejectsConfirmationDisputeSignatureRevisionAndLink(t *testing.T) {
	f := newPriorRecordFixture(t)
	revision := object{"revision": 1, "deliveredAt": apitest.StartTime, "lines": []object{apitest.NewLineInput(f.glovesID)}}

	for _, response := range []apitest.Response{
		f.postConfirmation(1), f.postDispute("Not mine"), f.postSignature(),
		f.Admin.Post(f.path+"/revisions", revision), f.Admin.Post(f.path+"/confirmation-links", nil),
	} {
		response.RequireError(http.StatusUnprocessableEntity, "prior_record_not_confirmable")
	}
	assert.Equal(t, f.delivery, f.getDelivery(f.delivery.ID))
}

func TestPriorRecord_CanBeVoided(t *testing.T) {
	f := newPriorRecordFixture(t)

	f.PostVoid("/deliveries/" + f.delivery.ID).RequireStatus(http.StatusOK)

	assert.Empty(t, f.GetPpeFile(f.employee.ID).LinesInUse)
	assert.Empty(t, f.ListAlerts(""))
}

func TestPriorRecord_CanBeReplaced(t *testing.T) {
	f := newPriorRecordFixture(t)

	f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(f.delivery.Lines[0]))

	assert.Equal(t, apitypes.LineStateReplaced, f.reloadLine(f.delivery.Lines[0]).State)
}

func TestPriorRecord_RejectsSignatureUpload(t *testing.T) {
	f := newFixture(t)

	f.postDelivery(f.server.NewSignedDeliveryBody(f.newInput(priorRecordMethod), f.server.NewSignatureImage())).
		RequireError(http.StatusUnprocessableEntity, "signature_unexpected")
}

func TestPriorRecord_RejectsReplacedLine(t *testing.T) {
	f := newFixture(t)
	lines := []object{apitest.NewReplacementInput(f.deliverGloves())}

	f.postDelivery(f.newInput(priorRecordMethod, object{"lines": lines})).
		RequireFieldError("lines.0.replacedLine", "A prior record cannot replace an item in use")
}

func TestPriorRecord_RejectsTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	f.postDelivery(f.newInput(priorRecordMethod)).RequireError(http.StatusUnprocessableEntity, "employee_terminated")
}

func TestPriorRecord_AcceptsArchivedItem(t *testing.T) {
	f := newFixture(t)
	f.UpdateItem(f.glovesID, object{"archived": true})

	f.postDelivery(f.newInput(priorRecordMethod)).RequireStatus(http.StatusCreated)
}
