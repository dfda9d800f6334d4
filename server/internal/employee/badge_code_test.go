package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func createEmployeeWithBadge(company *apitest.Company, registrationNo, badgeCode string) apitypes.Employee {
	response := postEmployee(company, object{"registrationNo": registrationNo, "badgeCode": badgeCode})
	return apitest.Decode[apitypes.Employee](response, http.StatusCreated)
}

func TestBadgeCode_IsTrimmedAndListed(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	createEmployeeWithBadge(company, "1", " 00B7\n")

	listed := apitest.Decode[apitypes.EmployeeList](company.Admin.Get(company.Path+"/employees"), http.StatusOK).Items[0]
	assert.Equal(t, new("00B7"), listed.BadgeCode)
}

func TestBadgeCode_BlankValueIsNull(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	createEmployeeWithBadge(company, "1", "")

	assert.Nil(t, createEmployeeWithBadge(company, "2", " ").BadgeCode)
}

func TestBadgeCode_IsUniqueOnlyWithinCompany(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	createEmployeeWithBadge(server.CreateCompany(), "1", "B7")
	createEmployeeWithBadge(company, "1", "B7")
	const expectedMessage = "Another employee has this badge code"

	postEmployee(company, object{"badgeCode": "B7"}).RequireFieldError("badgeCode", expectedMessage)
	company.UpdateEmployee(company.CreateEmployee("Maria"), object{"badgeCode": "B7"}).RequireFieldError("badgeCode", expectedMessage)
}

func TestUpdateEmployee_AcceptsOwnBadgeCode(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.UpdateEmployee(createEmployeeWithBadge(company, "1", "B7"), object{"name": "Maria", "badgeCode": "B7"}).
		RequireStatus(http.StatusOK)
}

func TestUpdateEmployee_StoresChangeOfBadgeCodeAlone(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee := createEmployeeWithBadge(company, "1", "B7")

	company.UpdateEmployee(employee, object{"badgeCode": "B8"}).RequireStatus(http.StatusOK)

	assert.Equal(t, new("B8"), company.GetPpeFile(employee.ID).Employee.BadgeCode)
}

func TestBadgeCode_RejectsRegistrationNoOfAnotherEmployee(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	createEmployeeWithBadge(company, "Ab7", "")
	const expectedMessage = "This is another employee's registration number"

	postEmployee(company, object{"badgeCode": "aB7"}).RequireFieldError("badgeCode", expectedMessage)
	company.UpdateEmployee(company.CreateEmployee("Maria"), object{"badgeCode": "aB7"}).RequireFieldError("badgeCode", expectedMessage)
}

func TestRegistrationNo_RejectsBadgeCodeOfAnotherEmployee(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	createEmployeeWithBadge(company, "1", "Ab7")
	const expectedMessage = "This is another employee's badge code"

	postEmployee(company, object{"registrationNo": "aB7"}).RequireFieldError("registrationNo", expectedMessage)
	company.UpdateEmployee(company.CreateEmployee("Maria"), object{"registrationNo": "aB7"}).
		RequireFieldError("registrationNo", expectedMessage)
}

func TestUpdateEmployee_AcceptsSwapOfOwnBadgeCodeAndRegistrationNo(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	company.UpdateEmployee(createEmployeeWithBadge(company, "1", "B7"), object{"registrationNo": "B7", "badgeCode": "1"}).
		RequireStatus(http.StatusOK)
}
