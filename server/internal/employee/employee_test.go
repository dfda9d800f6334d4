package employee_test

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

func postEmployee(company *apitest.Company, overrides object) apitest.Response {
	return company.Admin.Post(company.Path+"/employees", apitest.Merge(object{
		"name": "João Silva", "registrationNo": "00A7", "jobTitle": "Welder", "unitId": company.UnitID, "hireDate": "2020-01-01",
	}, overrides))
}

func createArchivedUnit(company *apitest.Company) string {
	unitID := company.CreateUnit("Closed plant")
	company.Admin.Patch(company.Path+"/units/"+unitID, object{"archived": true}).RequireStatus(http.StatusOK)
	return unitID
}

func TestCreateEmployee_NormalizesRegistrationNoAndPhone(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	created := apitest.Decode[apitypes.Employee](
		postEmployee(company, object{"registrationNo": " 007 ", "phone": "(11) 98765-4321"}), http.StatusCreated)

	assert.Equal(t, "007", created.RegistrationNo)
	assert.Equal(t, new("+5511987654321"), created.Phone)
	assert.Equal(t, created, company.GetPpeFile(created.ID).Employee)
}

func TestCreateEmployee_RejectsInvalidFieldAndStoresNothing(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	postEmployee(company, nil).RequireStatus(http.StatusCreated)
	for _, testCase := range []struct{ path, value, expectedMessage string }{
		{"registrationNo", " 00a7", "Another employee has this registration number"},
		{"phone", "123", "Enter a valid phone number"},
		{"name", "  ", "This field is required"},
		{"unitId", model.NewID(), "This unit was not found"},
		{"unitId", createArchivedUnit(company), "This unit is archived"},
		{"inviteEmail", "not an address", "Enter a valid e-mail address"},
	} {
		postEmployee(company, apitest.Merge(object{"registrationNo": "2"}, object{testCase.path: testCase.value})).
			RequireFieldError(testCase.path, testCase.expectedMessage)
	}
	assert.Len(t, listEmployeeNames(company, ""), 1)
}

func TestCreateEmployee_AcceptsLongestDecomposedName(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	postEmployee(company, object{"name": strings.Repeat("각", 200), "registrationNo": strings.Repeat("😀", 50)}).
		RequireStatus(http.StatusCreated)
}

func TestCreateEmployee_InvitesOnceForRepeatedRequest(t *testing.T) {
	server := apitest.NewServer(t)
	company, email := server.CreateCompany(), apitest.NewEmail()
	input := object{"id": model.NewID(), "inviteEmail": email}

	postEmployee(company, input).RequireStatus(http.StatusCreated)
	postEmployee(company, input).RequireStatus(http.StatusOK)

	assert.Len(t, server.ListMail(email), 1)
}

func TestCreateEmployee_RejectsReusedID(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	postEmployee(company, object{"id": company.CreateEmployee("Maria").ID}).RequireError(http.StatusConflict, "id_conflict")
}

func TestUpdateEmployee_RejectsDuplicateRegistrationNo(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.UpdateEmployee(company.CreateEmployee("Maria"), object{"registrationNo": company.CreateEmployee("Ana").RegistrationNo}).
		RequireError(http.StatusUnprocessableEntity, "duplicate_registration_no")
}

func TestUpdateEmployee_RejectsArchivedUnit(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.UpdateEmployee(company.CreateEmployee("Maria"), object{"unitId": createArchivedUnit(company)}).
		RequireFieldError("unitId", "This unit is archived")
}

func TestUpdateEmployee_ClearsPhone(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee := apitest.Decode[apitypes.Employee](postEmployee(company, object{"phone": "+1 650 253 0000"}), http.StatusCreated)

	company.UpdateEmployee(employee, object{"phone": nil}).RequireStatus(http.StatusOK)

	assert.Nil(t, company.GetPpeFile(employee.ID).Employee.Phone)
}

func TestUpdateEmployee_RecordsOnlyAssignmentChangesInTimeline(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee := company.CreateEmployee("Maria")

	company.UpdateEmployee(employee, object{"name": "Maria Lima"}).RequireStatus(http.StatusOK)
	company.UpdateEmployee(employee, object{"unitId": company.CreateUnit("Plant 2"), "jobTitle": "Foreman"}).RequireStatus(http.StatusOK)

	entries := company.ListTimelineEntries(employee.ID)
	require.Len(t, entries, 1)
	assert.Equal(t, &apitypes.AssignmentChange{
		ID: entries[0].ID, FromUnitName: "Plant 1", ToUnitName: "Plant 2", FromJobTitle: "Welder", ToJobTitle: "Foreman",
		RecordedBy: apitypes.UserReference{ID: company.Admin.UserID, Name: "Ana Admin"}, At: apitest.StartTime,
	}, entries[0].AssignmentChange)
}

func TestGetPpeFile_AllowsEmployeeOnlyTheirOwn(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	ownID, otherID := company.CreateEmployee("Eva").ID, company.CreateEmployee("Maria").ID
	client := company.CreateEmployeeAccount(ownID)

	client.Get(company.Path + "/employees/" + ownID).RequireStatus(http.StatusOK)
	client.Get(company.Path+"/employees/"+otherID).RequireError(http.StatusForbidden, "forbidden")
}
