package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func postAcknowledgement(company *apitest.Company, text string) apitest.Response {
	return company.Admin.Post(company.Path+"/acknowledgements", apitest.Object{"text": text})
}

func listAcknowledgements(company *apitest.Company, rawQuery string) apitypes.AcknowledgementVersionList {
	return apitest.Decode[apitypes.AcknowledgementVersionList](company.Admin.Get(company.Path+"/acknowledgements?"+rawQuery), http.StatusOK)
}

func TestCreateAcknowledgement_AppliesOnlyToLaterDeliveries(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employeeID, itemID := company.CreateEmployee("Maria").ID, company.CreateItem().ID
	earlier := company.CreateDelivery(employeeID, apitest.NewLineInput(itemID))

	postAcknowledgement(company, " I agree. ").RequireStatus(http.StatusCreated)

	assert.Equal(t, apitypes.Acknowledgement{Version: 2, Text: "I agree."},
		company.CreateDelivery(employeeID, apitest.NewLineInput(itemID)).Acknowledgement)
	assert.Equal(t, earlier.Acknowledgement,
		apitest.Decode[apitypes.Delivery](company.Admin.Get(company.Path+"/deliveries/"+earlier.ID), http.StatusOK).Acknowledgement)
}

func TestCreateAcknowledgement_AddsNoVersionForCurrentText(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	postAcknowledgement(company, "I agree.").RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, apitest.Decode[apitypes.Acknowledgement](postAcknowledgement(company, "I agree."), http.StatusOK).Version)
}

func TestCreateAcknowledgement_RejectsBlankText(t *testing.T) {
	postAcknowledgement(apitest.NewServer(t).CreateCompany(), " ").RequireFieldError("text", "This field is required")
}

func TestCreateAcknowledgement_RequiresAdmin(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.CreateTechnician().Post(company.Path+"/acknowledgements", apitest.Object{"text": "I agree."}).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestListAcknowledgements_PagesNewestFirstWithDefaultText(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	postAcknowledgement(company, "I agree.").RequireStatus(http.StatusCreated)

	page := listAcknowledgements(company, "limit=1")

	assert.Equal(t, []apitypes.AcknowledgementVersion{{Version: 2, Text: "I agree.", CreatedAt: apitest.StartTime}}, page.Items)
	require.NotNil(t, page.NextCursor)
	assert.Equal(t, []apitypes.AcknowledgementVersion{{Version: 1, Text: page.DefaultText, CreatedAt: apitest.StartTime}},
		listAcknowledgements(company, "cursor="+*page.NextCursor).Items)
}

func TestUpdateCompany_NewLocaleKeepsTextOfAdmin(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	postAcknowledgement(company, "I agree.").RequireStatus(http.StatusCreated)

	company.Admin.Patch(company.Path, apitest.Object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)

	page := listAcknowledgements(company, "")
	assert.Equal(t, "I agree.", page.Items[0].Text)
	assert.Contains(t, page.DefaultText, "Recebi")
}
