package kit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func createEmployeeWithJobTitle(company *apitest.Company, jobTitle string) string {
	employee := company.CreateEmployee("Maria")
	company.UpdateEmployee(employee, object{"jobTitle": jobTitle}).RequireStatus(http.StatusOK)
	return employee.ID
}

func listJobTitles(company *apitest.Company) []apitypes.JobTitle {
	return apitest.Decode[apitypes.JobTitleList](company.Admin.Get(company.Path+"/job-titles"), http.StatusOK).Items
}

func TestListJobTitles_MergesVariantsUnderMostFrequentSpelling(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	for _, jobTitle := range []string{"Auxiliar", "MECANICO  GERAL", "Mecânico geral", "Mecânico geral"} {
		createEmployeeWithJobTitle(company, jobTitle)
	}
	kitID := company.CreateKit("mecanico geral").ID

	assert.Equal(t, []apitypes.JobTitle{
		{Name: "Mecânico geral", EmployeeCount: 3, KitID: &kitID}, {Name: "Auxiliar", EmployeeCount: 1},
	}, listJobTitles(company))
}

func TestListJobTitles_SeparatesTitlesThatOnlyTheCollationEquates(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	createEmployeeWithJobTitle(company, "Schweißer")
	createEmployeeWithJobTitle(company, "Schweisser")

	assert.Equal(t, []apitypes.JobTitle{{Name: "Schweisser", EmployeeCount: 1}, {Name: "Schweißer", EmployeeCount: 1}}, listJobTitles(company))
}

func TestListJobTitles_ListsTitleThatOnlyAKitHas(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	kitID := company.CreateKit("Painter").ID

	assert.Equal(t, []apitypes.JobTitle{{Name: "Painter", KitID: &kitID}}, listJobTitles(company))
}

func TestListJobTitles_CountsEmployeesOnLeaveButNotTerminated(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.CreateStatusChange(company.CreateEmployee("Maria").ID, "on_leave", "2027-03-01")
	company.CreateStatusChange(company.CreateEmployee("João").ID, "terminated", "2027-03-01")

	assert.Equal(t, []apitypes.JobTitle{{Name: "Welder", EmployeeCount: 1}}, listJobTitles(company))
}
