package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func listItems(company *apitest.Company, rawQuery string) apitypes.PpeItemList {
	return apitest.Decode[apitypes.PpeItemList](company.Admin.Get(company.Path+"/ppe-items?"+rawQuery), http.StatusOK)
}

func TestCreateItem_TrimsAndDeduplicatesSizes(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.CreateItem(object{"sizes": []string{"S", " M ", "M"}})

	assert.Equal(t, []string{"S", "M"}, listItems(company, "").Items[0].Sizes)
}

func TestCreateItem_RejectsBlankName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.Admin.Post(company.Path+"/ppe-items", apitest.NewItemInput(object{"name": " "})).
		RequireFieldError("name", "This field is required")
}

func TestWriteItem_RejectsTechnician(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician := company.CreateTechnician()

	technician.Post(company.Path+"/ppe-items", apitest.NewItemInput()).RequireError(http.StatusForbidden, "forbidden")
	technician.Put(company.Path+"/ppe-items/"+company.CreateItem().ID, apitest.NewItemInput()).RequireError(http.StatusForbidden, "forbidden")
}

func TestUpdateItem_ClearsOmittedFields(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	item := company.CreateItem(object{
		"certificateExpiry": "2028-01-01", "replaceIntervalDays": 30, "alertLeadDays": 5, "manufacturer": "Acme",
		"sizes": []string{"M"}, "disposable": true,
	})

	company.UpdateItem(item.ID, object{"certificateNo": ""})

	assert.Equal(t, []apitypes.PpeItem{{ID: item.ID, CompanyID: company.ID, Name: "Gloves", Category: "hands", Sizes: []string{}}},
		listItems(company, "").Items)
}

func TestUpdateItem_RestoresOnlyOnRequest(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	itemID := company.CreateItem(object{"archived": true}).ID

	assert.True(t, company.UpdateItem(itemID).Archived)
	assert.False(t, company.UpdateItem(itemID, object{"archived": false}).Archived)
}

func TestListItems_PagesByName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	helmet, boots := company.CreateItem(object{"name": "Helmet"}), company.CreateItem(object{"name": "Boots"})

	firstPage := listItems(company, "limit=1")

	assert.Equal(t, []apitypes.PpeItem{boots}, firstPage.Items)
	assert.Equal(t, apitypes.PpeItemList{Items: []apitypes.PpeItem{helmet}}, listItems(company, "limit=1&cursor="+*firstPage.NextCursor))
}

func TestCreateItem_StoresRepeatedRequestOnce(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	input := apitest.NewItemInput(apitest.Object{"id": "0b6f1c1e-6a43-4f0a-9d55-3c1f6f2a7e10"})
	created := apitest.Decode[apitypes.PpeItem](company.Admin.Post(company.Path+"/ppe-items", input), http.StatusCreated)

	repeated := apitest.Decode[apitypes.PpeItem](company.Admin.Post(company.Path+"/ppe-items", input), http.StatusOK)

	assert.Equal(t, created, repeated)
}
