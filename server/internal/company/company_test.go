package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func listAcknowledgementTexts(t *testing.T, server *apitest.Server, companyID string) []string {
	t.Helper()
	var texts []string
	require.NoError(t, server.DB.Model(&model.Acknowledgement{}).Where("company_id = ?", companyID).Order("version").Pluck("text", &texts).Error)
	return texts
}

func TestCreateCompany_IsListedWithItsUnitForItsAdminOnly(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateCompany()
	user := server.CreateUser()

	created := apitest.Decode[apitypes.Company](user.Post("/companies", apitest.NewCompanyInput()), http.StatusCreated)

	assert.Equal(t, []apitypes.Company{created}, apitest.Decode[apitypes.CompanyList](user.Get("/companies"), http.StatusOK).Items)
	assert.Equal(t, "Acme Metal", created.Name)
	assert.Equal(t, "Plant 1", created.Units[0].Name)
	assert.Equal(t, apitypes.RoleAdmin, created.Role)
	assert.Equal(t, 30, created.AlertLeadDays)
}

func TestCreateCompany_RejectsInvalidFieldAndStoresNothing(t *testing.T) {
	user := apitest.NewServer(t).CreateUser()
	for _, testCase := range []struct {
		change        func(*apitypes.CompanyInput)
		path, message string
	}{
		{func(input *apitypes.CompanyInput) { input.Name = "  " }, "name", "This field is required"},
		{func(input *apitypes.CompanyInput) { input.TimeZone = "Mars/Olympus" }, "timeZone", "Choose a valid time zone"},
		{func(input *apitypes.CompanyInput) { input.TimeZone = "Local" }, "timeZone", "Choose a valid time zone"},
		{func(input *apitypes.CompanyInput) { input.Country = "ZZ" }, "country", "Choose a valid country"},
		{func(input *apitypes.CompanyInput) { input.UnitNames = []string{"A", " "} }, "unitNames.1", "This field is required"},
		{func(input *apitypes.CompanyInput) { input.UnitNames = []string{"A", "a"} }, "unitNames", "Each unit needs a different name"},
	} {
		input := apitest.NewCompanyInput()
		testCase.change(&input)
		user.Post("/companies", input).RequireFieldError(testCase.path, testCase.message)
	}
	assert.Empty(t, apitest.Decode[apitypes.CompanyList](user.Get("/companies"), http.StatusOK).Items)
}

func TestCreateCompany_RejectsInvitedTechnician(t *testing.T) {
	technician := apitest.NewServer(t).CreateCompany().CreateTechnician()

	technician.Post("/companies", apitest.NewCompanyInput()).RequireError(http.StatusForbidden, "forbidden")
	assert.False(t, apitest.Decode[apitypes.User](technician.Get("/me"), http.StatusOK).CanCreateCompany)
}

func TestListCompanies_PagesByName(t *testing.T) {
	user := apitest.NewServer(t).CreateUser()
	for _, name := range []string{"Zinco", "Água", "bronze", "bronze"} {
		input := apitest.NewCompanyInput()
		input.Name = name
		user.Post("/companies", input).RequireStatus(http.StatusCreated)
	}

	first := apitest.Decode[apitypes.CompanyList](user.Get("/companies?limit=2"), http.StatusOK)
	second := apitest.Decode[apitypes.CompanyList](user.Get("/companies?limit=2&cursor="+*first.NextCursor), http.StatusOK)

	var names []string
	for _, company := range append(first.Items, second.Items...) {
		names = append(names, company.Name)
	}
	assert.Equal(t, []string{"Água", "bronze", "bronze", "Zinco"}, names)
	assert.Nil(t, second.NextCursor)
}

func TestUpdateCompany_StoresZeroValues(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.Admin.Patch(company.Path, apitest.Object{"alertLeadDays": 0, "taxId": ""}).RequireStatus(http.StatusOK)

	stored := apitest.Decode[apitypes.Company](company.Admin.Get(company.Path), http.StatusOK)
	assert.Equal(t, 0, stored.AlertLeadDays)
	assert.Empty(t, stored.TaxID)
	assert.Equal(t, "Acme Metal", stored.Name)
}

func TestUpdateCompany_NewLocaleAddsAcknowledgementVersion(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()

	company.Admin.Patch(company.Path, apitest.Object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)

	texts := listAcknowledgementTexts(t, server, company.ID)
	require.Len(t, texts, 2)
	assert.Contains(t, texts[0], "free of charge")
	assert.Contains(t, texts[1], "Recebi gratuitamente")
}

func TestUpdateCompany_ArchivedCompanyIsReadOnlyUntilRestored(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	unit := apitypes.UnitInput{Name: "Plant 2"}
	company.Admin.Patch(company.Path, apitest.Object{"archived": true}).RequireStatus(http.StatusOK)

	company.Admin.Patch(company.Path, apitest.Object{"name": "Other"}).RequireError(http.StatusUnprocessableEntity, "company_archived")
	company.Admin.Post(company.Path+"/units", unit).RequireError(http.StatusUnprocessableEntity, "company_archived")

	company.Admin.Patch(company.Path, apitest.Object{"archived": false}).RequireStatus(http.StatusOK)
	company.Admin.Post(company.Path+"/units", unit).RequireStatus(http.StatusCreated)
}

func TestCreateCompany_StoresRepeatedRequestOnce(t *testing.T) {
	user := apitest.NewServer(t).CreateUser()
	input := apitest.NewCompanyInput()
	input.ID = new(model.NewID())
	created := apitest.Decode[apitypes.Company](user.Post("/companies", input), http.StatusCreated)

	repeated := apitest.Decode[apitypes.Company](user.Post("/companies", input), http.StatusOK)

	assert.Equal(t, created, repeated)
}

func TestCreateCompany_RejectsIDOfAnotherUser(t *testing.T) {
	server := apitest.NewServer(t)
	input := apitest.NewCompanyInput()
	input.ID = new(model.NewID())
	server.CreateUser().Post("/companies", input).RequireStatus(http.StatusCreated)

	server.CreateUser().Post("/companies", input).RequireError(http.StatusConflict, "id_conflict")
}
