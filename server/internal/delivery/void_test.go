package delivery_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestVoidDelivery_LeavesOnlyTheTimelineEntry(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"size": "M"})

	voided := apitest.Decode[apitypes.Delivery](f.PostVoid("/deliveries/"+line.DeliveryID), http.StatusOK)

	assert.Equal(t, &apitypes.Voiding{
		Reason: "Recorded by mistake", At: apitest.StartTime, By: apitypes.UserReference{ID: f.Admin.UserID, Name: "Ana Admin"},
	}, voided.Voiding)
	assert.Equal(t, &voided, f.ListTimelineEntries(f.employee.ID)[0].Delivery)
	file := f.GetPpeFile(f.employee.ID)
	assert.Empty(t, file.LinesInUse)
	assert.Empty(t, file.UnconfirmedDeliveries)
	assert.Empty(t, file.LastSizes)
	assert.Empty(t, f.ListAlerts(""))
}

func TestVoidDelivery_ReopensReplacedLine(t *testing.T) {
	f := newFixture(t)
	oldLine := f.deliverGloves(object{"quantity": 2})
	replacement := f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(oldLine))

	f.PostVoid("/deliveries/" + replacement.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, oldLine, f.reloadLine(oldLine))
	assert.NotNil(t, f.getDelivery(replacement.ID).Lines[0].ReplacedReturn.Voiding)
	alerts := f.ListAlerts("")
	require.Len(t, alerts, 1)
	assert.Equal(t, oldLine.ID, alerts[0].RefID)
}

func TestVoidDelivery_RequiresLaterReturnsToBeVoided(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves(object{"quantity": 2})
	ppeReturn := f.CreateReturn(line.ID, 1)

	f.PostVoid("/deliveries/"+line.DeliveryID).RequireError(http.StatusUnprocessableEntity, "delivery_has_returns")
	f.PostVoid("/returns/" + ppeReturn.ID).RequireStatus(http.StatusOK)
	f.PostVoid("/deliveries/" + line.DeliveryID).RequireStatus(http.StatusOK)
}

func TestCreateReturn_RejectsLineOfVoidedDelivery(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves()
	f.PostVoid("/deliveries/" + line.DeliveryID).RequireStatus(http.StatusOK)

	f.Admin.Post(f.Path+"/returns", f.server.NewReturnInput(line.ID, 1)).RequireError(http.StatusUnprocessableEntity, "line_voided")
}

func TestVoidReturn_RestoresQuantityOnce(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves()
	path := "/returns/" + f.CreateReturn(line.ID, 1).ID

	f.PostVoid(path).RequireStatus(http.StatusOK)
	f.PostVoid(path).RequireError(http.StatusUnprocessableEntity, "already_voided")

	assert.Equal(t, line, f.reloadLine(line))
}

func TestVoidReturn_RejectsReturnOfReplacement(t *testing.T) {
	f := newFixture(t)
	replacement := f.CreateDelivery(f.employee.ID, apitest.NewReplacementInput(f.deliverGloves()))

	f.PostVoid("/returns/"+replacement.Lines[0].ReplacedReturn.ID).RequireError(http.StatusUnprocessableEntity, "return_part_of_replacement")
}
