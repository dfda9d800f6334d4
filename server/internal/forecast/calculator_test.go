package forecast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
)

// createKitWithAlternative returns the id of an alternative to Gloves with a 45-day interval.
func (f fixture) createKitWithAlternative() string {
	alternativeID := f.CreateItem(object{"name": "Mittens", "replaceIntervalDays": 45, "sizes": []string{"XL"}}).ID
	f.createGlovesKit(1, nil, alternativeID)
	return alternativeID
}

func (f fixture) deliverAndReturnItem(ppeItemID, size string) {
	f.CreateReturn(f.CreateDelivery(f.employeeID, apitest.NewLineInput(ppeItemID, object{"size": size})).Lines[0].ID, 1)
}

func (f fixture) archiveGloves() {
	f.UpdateItem(f.glovesID, object{"archived": true})
}

func TestGetForecast_RepeatsKitGapAtKitInterval(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(1, 7)

	require.Equal(t, []sizeRow{{"unknown", [5]int{0, 1, 4, 8, 12}}}, f.listSizeRows(""))
}

func TestGetForecast_CountsKitGapAsPreviouslyUsedAlternative(t *testing.T) {
	f := newFixture(t)
	f.deliverAndReturnItem(f.createKitWithAlternative(), "XL")

	require.Equal(t, []sizeRow{{"XL", [5]int{0, 1, 0, 1, 2}}}, f.listSizeRows(""))
}

func TestGetForecast_CountsKitGapOfArchivedItemAsAlternative(t *testing.T) {
	f := newFixture(t)
	f.createKitWithAlternative()
	f.deliverAndReturnItem(f.glovesID, "M")
	f.archiveGloves()

	require.Equal(t, []sizeRow{{"unknown", [5]int{0, 1, 0, 1, 2}}}, f.listSizeRows(""))
}

func TestGetForecast_CountsLineOfArchivedItemAsAlternative(t *testing.T) {
	f := newFixture(t)
	f.deliverAndReturnItem(f.createKitWithAlternative(), "XL")
	f.deliverGloves(object{"size": "M"})
	f.archiveGloves()

	require.Equal(t, []sizeRow{{"XL", [5]int{0, 0, 1, 1, 2}}}, f.listSizeRows(""))
}

func TestGetForecast_ExcludesArchivedItemWithoutAlternative(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(1, nil)
	f.deliverGloves()
	f.CreateEmployee("New hire")
	f.archiveGloves()

	require.Empty(t, f.listSizeRows(""))
}

func TestGetForecast_CountsDisputedLineOnce(t *testing.T) {
	for name, testCase := range map[string]struct {
		elapsedDayCount    int
		expectedQuantities [5]int
	}{
		"not overdue": {0, [5]int{0, 1, 1, 2, 3}},
		"overdue":     {31, [5]int{1, 0, 1, 2, 3}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.createGlovesKit(1, nil)
			delivery := f.CreateDelivery(f.employeeID, apitest.NewLineInput(f.glovesID, object{"size": "M"}))
			f.CreateEmployeeAccount(f.employeeID).
				Post(f.Path+"/deliveries/"+delivery.ID+"/dispute", object{"revision": 1, "note": "Not received"}).
				RequireStatus(http.StatusOK)
			f.server.AdvanceTime(time.Duration(testCase.elapsedDayCount) * 24 * time.Hour)

			require.Equal(t, []sizeRow{{"M", testCase.expectedQuantities}}, f.listSizeRows(""))
		})
	}
}
