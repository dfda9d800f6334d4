package kit_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func listKits(company *apitest.Company, rawQuery string) apitypes.KitList {
	return apitest.Decode[apitypes.KitList](company.Admin.Get(company.Path+"/kits?"+rawQuery), http.StatusOK)
}

func postKit(company *apitest.Company, overrides object) apitest.Response {
	return company.Admin.Post(company.Path+"/kits", apitest.Merge(apitest.NewKitInput("Welder"), overrides))
}

func putKit(company *apitest.Company, kitID string, overrides object) apitest.Response {
	return company.Admin.Put(company.Path+"/kits/"+kitID, apitest.Merge(apitest.NewKitInput("Welder"), overrides))
}

func TestCreateKit_KeepsOrderOfEntriesAndAlternatives(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	glovesID, clogsID, shoesID, bootsID := company.CreateItem().ID, company.CreateItem().ID, company.CreateItem().ID, company.CreateItem().ID

	created := company.CreateKit("Welder",
		apitest.NewKitEntry(bootsID, object{"alternativePpeItemIds": []string{shoesID, clogsID}, "replaceIntervalDays": 90}),
		apitest.NewKitEntry(glovesID, object{"quantity": 2}))

	assert.Equal(t, []apitypes.KitEntry{
		{PpeItemID: bootsID, AlternativePpeItemIds: []string{shoesID, clogsID}, Quantity: 1, ReplaceIntervalDays: new(90)},
		{PpeItemID: glovesID, AlternativePpeItemIds: []string{}, Quantity: 2},
	}, created.Entries)
	assert.Equal(t, []apitypes.Kit{created}, listKits(company, "").Items)
}

func TestCreateKit_IsIdempotent(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	kitID := model.NewID()
	created := apitest.Decode[apitypes.Kit](postKit(company, object{"id": kitID}), http.StatusCreated)

	assert.Equal(t, created, apitest.Decode[apitypes.Kit](postKit(company, object{"id": kitID}), http.StatusOK))
	postKit(company, object{"id": kitID, "name": "Other"}).RequireError(http.StatusConflict, "id_conflict")
}

func TestCreateKit_MergesVariantsOfAJobTitle(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	postKit(company, object{"jobTitles": []string{" Mecânico Geral ", "MECANICO  geral", "Auxiliar"}}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Auxiliar", "Mecânico Geral"}, listKits(company, "").Items[0].JobTitles)
}

func TestCreateKit_AcceptsJobTitleThatNormalizationTriples(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	jobTitles := []string{strings.Repeat("한", 200)}

	postKit(company, object{"jobTitles": jobTitles}).RequireStatus(http.StatusCreated)

	assert.Equal(t, jobTitles, listKits(company, "").Items[0].JobTitles)
}

func TestCreateKit_MovesJobTitleFromPreviousKit(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	postKit(company, object{"name": "A", "jobTitles": []string{"Mecânico", "Welder"}}).RequireStatus(http.StatusCreated)

	postKit(company, object{"name": "B", "jobTitles": []string{"mecanico"}}).RequireStatus(http.StatusCreated)

	kits := listKits(company, "").Items
	assert.Equal(t, []string{"Welder"}, kits[0].JobTitles)
	assert.Equal(t, []string{"mecanico"}, kits[1].JobTitles)
}

func TestCreateKit_LeavesJobTitleOfAnotherCompany(t *testing.T) {
	server := apitest.NewServer(t)
	other := server.CreateCompany()
	otherKit := other.CreateKit("Welder")

	server.CreateCompany().CreateKit("Welder")

	assert.Equal(t, []apitypes.Kit{otherKit}, listKits(other, "").Items)
}

func TestWriteKit_RejectsInvalidFieldAndChangesNothing(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	glovesID, bootsID := company.CreateItem().ID, company.CreateItem(object{"name": "Boots"}).ID
	gloves := apitest.NewKitEntry(glovesID)
	stored := company.CreateKit("Welder", gloves)
	for _, testCase := range []struct {
		overrides             object
		path, expectedMessage string
	}{
		{object{"name": " "}, "name", "This field is required"},
		{object{"jobTitles": []string{"Welder", " "}}, "jobTitles.1", "This field is required"},
		{object{"entries": []object{apitest.NewKitEntry(model.NewID())}}, "entries.0.ppeItemId", "This item is not in the catalog"},
		{object{"entries": []object{gloves, gloves}}, "entries.1.ppeItemId", "Gloves is already in this kit"},
		{
			object{"entries": []object{gloves, apitest.NewKitEntry(bootsID, object{"alternativePpeItemIds": []string{glovesID}})}},
			"entries.1.alternativePpeItemIds.0", "Gloves is already in this kit",
		},
	} {
		postKit(company, testCase.overrides).RequireFieldError(testCase.path, testCase.expectedMessage)
		putKit(company, stored.ID, testCase.overrides).RequireFieldError(testCase.path, testCase.expectedMessage)
	}
	assert.Equal(t, []apitypes.Kit{stored}, listKits(company, "").Items)
}

func TestWriteKit_RejectsTechnician(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician, input := company.CreateTechnician(), apitest.NewKitInput("Welder")

	technician.Post(company.Path+"/kits", input).RequireError(http.StatusForbidden, "forbidden")
	technician.Put(company.Path+"/kits/"+company.CreateKit("Welder").ID, input).RequireError(http.StatusForbidden, "forbidden")
}

func TestWriteKit_KeepsFreeTextOutOfAuditLog(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	glovesID := company.CreateItem().ID
	putKit(company, company.CreateKit("Welder", apitest.NewKitEntry(glovesID)).ID, nil).RequireStatus(http.StatusOK)

	var entries []model.AuditEntry
	require.NoError(t, server.DB.Where("company_id = ? AND entity = 'kit'", company.ID).Find(&entries).Error)

	require.Len(t, entries, 2)
	for _, entry := range entries {
		assert.Contains(t, entry.Payload, glovesID)
		assert.NotContains(t, entry.Payload, "Welder")
	}
}

func TestUpdateKit_ReplacesNameJobTitlesAndEntries(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	kitID := company.CreateKit("Welder", apitest.NewKitEntry(company.CreateItem().ID)).ID

	putKit(company, kitID, object{"name": "Office", "jobTitles": []string{"Clerk"}}).RequireStatus(http.StatusOK)

	expected := apitypes.Kit{ID: kitID, Name: "Office", JobTitles: []string{"Clerk"}, Entries: []apitypes.KitEntry{}}
	assert.Equal(t, []apitypes.Kit{expected}, listKits(company, "").Items)
}

func TestUpdateKit_ArchivedKitHasNoJobTitlesUntilRestored(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	kitID := company.CreateKit("Welder").ID
	updateKit := func(overrides object) apitypes.Kit {
		return apitest.Decode[apitypes.Kit](putKit(company, kitID, overrides), http.StatusOK)
	}

	assert.Empty(t, updateKit(object{"archived": true}).JobTitles)
	assert.True(t, updateKit(nil).Archived)
	assert.Equal(t, []string{"Welder"}, updateKit(object{"archived": false}).JobTitles)
}

func TestListKits_PagesByName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	welderKit, clerkKit := company.CreateKit("Welder"), company.CreateKit("Clerk")

	firstPage := listKits(company, "limit=1")

	assert.Equal(t, []apitypes.Kit{clerkKit}, firstPage.Items)
	assert.Equal(t, apitypes.KitList{Items: []apitypes.Kit{welderKit}}, listKits(company, "limit=1&cursor="+*firstPage.NextCursor))
}

func TestSchema_RefusesKitItemOfAnotherCompany(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	company.CreateKit("Welder", apitest.NewKitEntry(company.CreateItem().ID))

	err := server.DB.Exec("UPDATE kit_items SET ppe_item_id = ? WHERE company_id = ?", server.CreateCompany().CreateItem().ID, company.ID).Error

	assert.ErrorContains(t, err, "foreign key constraint fails")
}
