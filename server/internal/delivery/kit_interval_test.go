package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

var tenDayInterval = object{"replaceIntervalDays": 10}

func TestCreateDelivery_UsesKitIntervalForItemAndAlternative(t *testing.T) {
	f := newFixture(t)
	mittensID := f.CreateItem().ID
	f.CreateKit("WÉLDER", apitest.NewKitEntry(f.glovesID, tenDayInterval, object{"alternativePpeItemIds": []string{mittensID}}))

	lines := f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.glovesID), apitest.NewLineInput(mittensID)).Lines

	assert.Equal(t, "2027-03-11", lines[0].DueReplaceDate.String())
	assert.Equal(t, "2027-03-11", lines[1].DueReplaceDate.String())
}

func TestCreateDelivery_UsesItemIntervalWithoutOverrideForJobTitle(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID))
	f.CreateKit("Painter", apitest.NewKitEntry(f.glovesID, tenDayInterval))

	assert.Equal(t, "2027-03-31", f.deliverGloves().DueReplaceDate.String())
}

func TestCreateDelivery_UsesKitOfJobTitleAtDeliveryTime(t *testing.T) {
	f := newFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID, tenDayInterval))
	queuedInput := f.newInput()
	f.server.AdvanceTime(time.Minute)
	f.UpdateEmployee(f.employee, object{"jobTitle": "Painter"}).RequireStatus(http.StatusOK)

	delivery := apitest.Decode[apitypes.Delivery](f.postDelivery(queuedInput), http.StatusCreated)

	assert.Equal(t, "2027-03-11", delivery.Lines[0].DueReplaceDate.String())
}

func TestReviseDelivery_UsesKitInterval(t *testing.T) {
	f := newPendingFixture(t)
	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID, tenDayInterval))

	f.reviseDelivery(f.delivery, apitest.NewLineInput(f.glovesID))

	assert.Equal(t, "2027-03-11", f.getDelivery(f.delivery.ID).Lines[0].DueReplaceDate.String())
}

func TestCreateKit_KeepsDueDateOfEarlierLine(t *testing.T) {
	f := newFixture(t)
	line := f.deliverGloves()

	f.CreateKit("Welder", apitest.NewKitEntry(f.glovesID, tenDayInterval))

	assert.Equal(t, "2027-03-31", f.reloadLine(line).DueReplaceDate.String())
}
