package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
)

const megabyte = 1 << 20

func TestUploadLimit_RefusesOversizedDocumentBeforeReadingIt(t *testing.T) {
	server := apitest.NewServer(t)
	company, replica := server.CreateCompany(), server.StartReplica()

	for _, path := range []string{"/documents", "/documents/" + company.CreateDocument().ID + "/versions"} {
		apiError := replica.PostHeadersOnly(company.Admin, company.Path+path, 21*megabyte).
			RequireError(http.StatusRequestEntityTooLarge, "document_too_large")

		assert.Equal(t, &map[string]string{"file": "A document can be at most 20 MB"}, apiError.Fields)
	}
}

func TestUploadLimit_ReadsLargeBodyOnlyFromStaff(t *testing.T) {
	server := apitest.NewServer(t)
	company, replica := server.CreateCompany(), server.StartReplica()
	post := func(client *apitest.Client) apitest.Response {
		return replica.PostHeadersOnly(client, company.Path+"/documents", 3*megabyte)
	}

	post(server.NewAnonymousClient()).RequireError(http.StatusUnauthorized, "unauthorized")
	post(server.CreateCompany().Admin).RequireError(http.StatusForbidden, "forbidden")
	post(company.CreateEmployeeAccount(company.CreateEmployee("Maria").ID)).RequireError(http.StatusForbidden, "forbidden")
}

func TestUploadLimit_KeepsLimitOfOtherRoutes(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()

	response := server.StartReplica().PostHeadersOnly(company.Admin, company.Path+"/deliveries", 3*megabyte)

	assert.Equal(t, "The request is larger than 2 MB.", response.RequireError(http.StatusRequestEntityTooLarge, "request_too_large").Message)
}
