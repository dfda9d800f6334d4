package company_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestUpdateUnit_RenamesArchivesAndRestores(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	for _, isArchived := range []bool{true, false} {
		company.Admin.Patch(company.Path+"/units/"+company.UnitID, apitest.Object{"name": " Foundry ", "archived": isArchived}).
			RequireStatus(http.StatusOK)

		assert.Equal(t, []apitypes.Unit{{ID: company.UnitID, CompanyID: company.ID, Name: "Foundry", Archived: isArchived}},
			apitest.Decode[apitypes.Company](company.Admin.Get(company.Path), http.StatusOK).Units)
	}
}

func TestUpdateUnit_RefusesArchivingUntilEmployeesAreTerminated(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee := company.CreateEmployee("João Silva")
	unitPath, patch := company.Path+"/units/"+company.UnitID, apitest.Object{"archived": true}

	company.Admin.Patch(unitPath, patch).RequireError(http.StatusUnprocessableEntity, "unit_has_employees")

	company.Admin.Post(company.Path+"/employees/"+employee.ID+"/status-changes",
		apitest.Object{"to": "terminated", "effectiveDate": "2027-03-01", "reason": "Resigned"}).RequireStatus(http.StatusCreated)
	company.Admin.Patch(unitPath, patch).RequireStatus(http.StatusOK)
}

func TestCreateUnit_RejectsDuplicateName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.Admin.Post(company.Path+"/units", apitypes.UnitInput{Name: "PLANT 1"}).RequireFieldError("name", "Each unit needs a different name")
}

func TestCompanyChanges_RequireAdmin(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	technician, body := company.CreateTechnician(), apitest.Object{"name": "Other"}

	technician.Patch(company.Path, body).RequireStatus(http.StatusForbidden)
	technician.Post(company.Path+"/units", body).RequireStatus(http.StatusForbidden)
	technician.Patch(company.Path+"/units/"+company.UnitID, body).RequireStatus(http.StatusForbidden)
}

func TestUpdateCompany_RecomputesAlerts(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	item := apitest.Decode[apitypes.PpeItem](company.Admin.Post(company.Path+"/ppe-items",
		apitest.Object{"name": "Gloves", "category": "hands", "certificateNo": "", "replaceIntervalDays": 40}), http.StatusCreated)
	company.Admin.Post(company.Path+"/deliveries", apitest.Object{
		"id": model.NewID(), "employeeId": company.CreateEmployee("João Silva").ID, "deliveredAt": apitest.StartTime,
		"confirmMethod": "online", "lines": []apitest.Object{{"id": model.NewID(), "ppeItemId": item.ID, "quantity": 1}},
	}).RequireStatus(http.StatusCreated)

	for _, step := range []struct {
		patch              apitest.Object
		expectedAlertCount int
	}{
		{apitest.Object{"alertLeadDays": 40}, 1},
		{apitest.Object{"archived": true}, 0},
		{apitest.Object{"archived": false}, 1},
		{apitest.Object{"alertLeadDays": 39}, 0},
		// It is already 2 March in Tokyo, 39 days before the due date.
		{apitest.Object{"timeZone": "Asia/Tokyo"}, 1},
	} {
		company.Admin.Patch(company.Path, step.patch).RequireStatus(http.StatusOK)

		alerts := apitest.Decode[apitypes.AlertList](company.Admin.Get(company.Path+"/alerts"), http.StatusOK)
		assert.Len(t, alerts.Items, step.expectedAlertCount, "after %v", step.patch)
	}
}
