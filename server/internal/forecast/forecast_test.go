package forecast_test

import (
	"bytes"
	"cmp"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/spreadsheet"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company with one welder and Gloves, which are due 30 days after delivery.
type fixture struct {
	*apitest.Company

	server               *apitest.Server
	employeeID, glovesID string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	return fixture{
		Company: company, server: server, employeeID: company.CreateEmployee("João Silva").ID,
		glovesID: company.CreateItem(object{"replaceIntervalDays": 30, "sizes": []string{"S", "M", "L"}}).ID,
	}
}

func (f fixture) deliverGloves(overrides ...object) apitypes.DeliveryLine {
	return f.CreateDelivery(f.employeeID, apitest.NewLineInput(f.glovesID, overrides...)).Lines[0]
}

func (f fixture) createGlovesKit(quantity int, replaceIntervalDays any, alternativeIDs ...string) {
	f.Admin.Post(f.Path+"/kits", object{"name": "Welding", "jobTitles": []string{"WELDER"}, "entries": []object{{
		"ppeItemId": f.glovesID, "alternativePpeItemIds": append([]string{}, alternativeIDs...),
		"quantity": quantity, "replaceIntervalDays": replaceIntervalDays,
	}}}).RequireStatus(http.StatusCreated)
}

// sizeRow holds the size, then the overdue, kit gap, and 30, 60 and 90 day quantities.
type sizeRow struct {
	size       string
	quantities [5]int
}

func (f fixture) listSizeRows(rawQuery string) (rows []sizeRow) {
	for _, item := range apitest.Decode[apitypes.Forecast](f.Admin.Get(f.Path+"/forecast?"+rawQuery), http.StatusOK).Items {
		for _, size := range item.Sizes {
			rows = append(rows, sizeRow{*cmp.Or(size.Size, new("unknown")), [5]int{
				size.OverdueQuantity, size.KitGapQuantity, size.DueQuantity30Days, size.DueQuantity60Days, size.DueQuantity90Days,
			}})
		}
	}
	return rows
}

func TestGetForecast_CountsEachDueDateInPeriod(t *testing.T) {
	for name, testCase := range map[string]struct {
		elapsedDayCount    int
		expectedQuantities [5]int
	}{
		"delivered today": {0, [5]int{0, 0, 2, 4, 6}},
		"due tomorrow":    {29, [5]int{0, 0, 2, 4, 6}},
		"due today":       {30, [5]int{0, 0, 4, 6, 8}},
		"long overdue":    {200, [5]int{2, 0, 2, 4, 6}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.deliverGloves(object{"quantity": 2, "size": "M"})
			f.server.AdvanceTime(time.Duration(testCase.elapsedDayCount) * 24 * time.Hour)

			require.Equal(t, []sizeRow{{"M", testCase.expectedQuantities}}, f.listSizeRows(""))
		})
	}
}

func TestGetForecast_CountsProductExpiryOnceWithoutInterval(t *testing.T) {
	f := newFixture(t)
	filterID := f.CreateItem(object{"name": "Filter"}).ID
	f.CreateDelivery(f.employeeID, apitest.NewLineInput(filterID, object{"productExpiry": "2027-04-15"}))

	require.Equal(t, []sizeRow{{"unknown", [5]int{0, 0, 0, 1, 1}}}, f.listSizeRows(""))
}

func TestGetForecast_CountsOnlyRemainingQuantity(t *testing.T) {
	f := newFixture(t)
	f.CreateReturn(f.deliverGloves(object{"quantity": 3, "size": "M"}).ID, 2)

	require.Equal(t, []sizeRow{{"M", [5]int{0, 0, 1, 2, 3}}}, f.listSizeRows(""))
}

func TestGetForecast_ExcludesTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(1, nil)
	f.deliverGloves()
	f.CreateStatusChange(f.employeeID, "terminated", "2027-03-01")

	require.Empty(t, f.listSizeRows(""))
}

func TestGetForecast_FiltersByUnit(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves()

	require.Len(t, f.listSizeRows("unitId="+f.UnitID), 1)
	require.Empty(t, f.listSizeRows("unitId="+f.CreateUnit("Plant 2")))
}

func TestGetForecast_RepeatsAtKitInterval(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(1, 15)
	f.deliverGloves(object{"size": "M"})

	require.Equal(t, []sizeRow{{"M", [5]int{0, 0, 2, 4, 6}}}, f.listSizeRows(""))
}

func TestGetForecast_CountsKitGapsInLastOrUnknownSize(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(2, nil)
	f.CreateReturn(f.deliverGloves(object{"size": "L"}).ID, 1)
	f.CreateEmployee("New hire")

	require.Equal(t, []sizeRow{{"L", [5]int{0, 2, 2, 4, 6}}, {"unknown", [5]int{0, 2, 2, 4, 6}}}, f.listSizeRows(""))
}

func TestGetForecast_OrdersSizesAsCatalog(t *testing.T) {
	f := newFixture(t)
	f.deliverGloves(object{"size": "L"})
	f.deliverGloves(object{"size": "S"})

	require.Equal(t, []sizeRow{{"S", [5]int{0, 0, 1, 2, 3}}, {"L", [5]int{0, 0, 1, 2, 3}}}, f.listSizeRows(""))
}

func TestGetForecastWorkbook_UsesCompanyLocale(t *testing.T) {
	f := newFixture(t)
	f.createGlovesKit(2, nil)
	require.NoError(t, f.server.DB.Exec("UPDATE companies SET locale = 'pt-BR' WHERE id = ?", f.ID).Error)

	response := f.Admin.Get(f.Path + "/forecast.xlsx")

	response.RequireStatus(http.StatusOK)
	require.Equal(t, spreadsheet.ContentType, response.Header.Get("Content-Type"))
	file, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.Equal(t, []string{"Previsão", "Como é calculado"}, file.GetSheetList())
	rows, err := file.GetRows("Previsão")
	require.NoError(t, err)
	require.Equal(t, [][]string{
		{
			"Item", "CA", "Tamanho", "Vencidos", "Em falta nos kits", "A vencer em 30 dias", "A vencer em 60 dias",
			"A vencer em 90 dias", "Total para 30 dias", "Total para 60 dias", "Total para 90 dias",
		},
		{"Gloves", "12345", "Não informado", "0", "2", "2", "4", "6", "4", "6", "8"},
	}, rows)
}
