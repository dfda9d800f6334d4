package employee_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

// listEmployeeNames follows the cursor through pages of two employees.
func listEmployeeNames(company *apitest.Company, rawQuery string) (names []string) {
	for cursorParameter := ""; ; {
		response := company.Admin.Get(company.Path + "/employees?limit=2&" + rawQuery + cursorParameter)
		page := apitest.Decode[apitypes.EmployeeList](response, http.StatusOK)
		for _, employee := range page.Items {
			names = append(names, employee.Name)
		}
		if page.NextCursor == nil {
			return names
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func TestListEmployees_PagesThroughEqualNames(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	for _, name := range []string{"Zélia", "Bruno", "Álvaro", "Bruno", "bruno"} {
		company.CreateEmployee(name)
	}

	assert.Equal(t, []string{"Álvaro", "Bruno", "Bruno", "bruno", "Zélia"}, listEmployeeNames(company, ""))
}

func TestListEmployees_FiltersByStatusAndUnit(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	company.CreateEmployee("Ana")
	company.CreateStatusChange(company.CreateEmployee("Bruno").ID, "on_leave", "2027-03-01")
	postEmployee(company, object{"name": "Carla", "unitId": company.CreateUnit("Plant 2")}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Ana", "Carla"}, listEmployeeNames(company, "status=active"))
	assert.Equal(t, []string{"Ana"}, listEmployeeNames(company, "status=active&unitId="+company.UnitID))
}

func TestListEmployees_PassesSharedSearchCases(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()
	employee := company.CreateEmployee("Ana")
	var rules struct {
		SearchMatch []struct {
			Name, Query, EmployeeName, RegistrationNo string
			Expected                                  bool
		}
	}
	content, err := os.ReadFile("../../../testdata/shared-rules.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &rules))
	require.NotEmpty(t, rules.SearchMatch)

	for _, testCase := range rules.SearchMatch {
		company.UpdateEmployee(employee, object{"name": testCase.EmployeeName, "registrationNo": testCase.RegistrationNo}).
			RequireStatus(http.StatusOK)
		names := listEmployeeNames(company, "query="+url.QueryEscape(testCase.Query))
		assert.Equal(t, testCase.Expected, len(names) == 1, testCase.Name)
	}
}
