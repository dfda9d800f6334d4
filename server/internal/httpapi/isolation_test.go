package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/model"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// Without this control, a refusal in the other tests could come from an invalid case.
func TestIsolation_CaseSucceedsAndReturnsNoIDOfAnotherCompany(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation companyOperation) {
		server := apitest.NewServer(t)
		own, other := createTenant(t, server), createTenant(t, server)

		response := operation.sendRequest(t, operation.getAuthorizedClient(own), own, nil)

		require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
		for _, id := range other.ids {
			assert.NotContains(t, string(response.Body), id)
		}
	})
}

func TestIsolation_RefusesNonMembers(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation companyOperation) {
		server := apitest.NewServer(t)
		target := createTenant(t, server)

		operation.sendRequest(t, server.NewAnonymousClient(), target, nil).RequireError(http.StatusUnauthorized, "unauthorized")
		operation.sendRequest(t, server.CreateCompany().Admin, target, nil).RequireError(http.StatusForbidden, "forbidden")
	})
}

func TestIsolation_EmployeeReadsOnlyOwnRecords(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation companyOperation) {
		target := createTenant(t, apitest.NewServer(t))
		owner := target.CreateEmployeeAccount(target.ids["employeeId"])
		colleague := target.CreateEmployeeAccount(target.CreateEmployee("Colleague").ID)

		for client, requiredAccess := range map[*apitest.Client]employeeAccess{owner: ownRecordAccess, colleague: memberAccess} {
			response := operation.sendRequest(t, client, target, nil)
			if operation.employeeAccess >= requiredAccess {
				response.RequireStatus(http.StatusOK)
			} else {
				response.RequireError(http.StatusForbidden, "forbidden")
			}
		}
	})
}

func TestIsolation_IDOfAnotherCompanyAnswersAsUnknownID(t *testing.T) {
	runForEachOperation(t, func(t *testing.T, operation companyOperation) {
		for _, field := range operation.idFields {
			t.Run(field.location+" "+field.name, func(t *testing.T) {
				server := apitest.NewServer(t)
				other := createTenant(t, server)
				readOtherState := func() string { return string(other.Admin.Get(other.Path + "/snapshot").Body) }
				expectedOtherState := readOtherState()
				// Each request gets its own tenant, since a request with a generated id stores a record.
				sendWithID := func(id string) (status int, body string) {
					own := createTenant(t, server)
					response := operation.sendRequest(t, operation.getAuthorizedClient(own), own, map[idField]string{field: id})
					return response.Status, uuidPattern.ReplaceAllString(string(response.Body), "ID")
				}

				expectedStatus, expectedBody := sendWithID(model.NewID())
				status, body := sendWithID(other.ids[field.kind])

				assert.Equal(t, expectedStatus, status)
				assert.Equal(t, expectedBody, body)
				assert.Equal(t, expectedOtherState, readOtherState())
				if !field.isGenerated && field.location != openapi3.ParameterInQuery {
					assert.Contains(t, []int{http.StatusNotFound, http.StatusUnprocessableEntity}, status)
				}
			})
		}
	})
}
