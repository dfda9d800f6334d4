package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/httpapi"
	"gearproof/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func newJSONBody(content string) apitest.RawBody {
	return apitest.RawBody{ContentType: "application/json", Content: []byte(content)}
}

func TestValidation_ReportsEveryFieldByDottedPathInJSONAndMultipart(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	delivery := apitest.Object{
		"id": "1", "deliveredAt": "9999-01-01T00:00:00Z", "confirmMethod": "fax", "acknowledgementVersion": 0,
		"lines": []apitest.Object{
			{"id": model.NewID(), "ppeItemId": model.NewID(), "quantity": 0, "size": strings.Repeat("L", 21), "productExpiry": "2027-02-30"},
			{"id": model.NewID(), "ppeItemId": model.NewID(), "quantity": 1, "QUANTITY": 500, "itemName": ""},
		},
	}
	for _, body := range []any{delivery, server.NewSignedDeliveryBody(delivery, []byte("image"))} {
		apiError := company.Admin.Post(company.Path+"/deliveries", body).RequireError(http.StatusUnprocessableEntity, "validation_failed")

		assert.Equal(t, &map[string]string{
			"id":                     "This value is not valid",
			"employeeId":             "This field is required",
			"deliveredAt":            "Enter a valid date",
			"confirmMethod":          "This value is not valid",
			"acknowledgementVersion": "Enter 1 or more",
			"lines.0.quantity":       "Enter a number from 1 to 99",
			"lines.0.size":           "Use at most 20 characters",
			"lines.0.productExpiry":  "Enter a valid date",
			"lines.1.QUANTITY":       "This field is not accepted",
			"lines.1.itemName":       "This field is required",
		}, apiError.Fields)
	}
}

func TestValidation_ReportsQueryParameterInLanguageOfRequest(t *testing.T) {
	user := apitest.NewServer(t).CreateUser()
	user.Header.Set("Accept-Language", "pt-BR")

	user.Get("/companies?limit=201").RequireFieldError("limit", "Informe um número de 1 a 200")
	user.Get("/companies?limit=many").RequireFieldError("limit", "Este valor não é válido")
}

func TestValidation_RejectsUnreadableRequest(t *testing.T) {
	user := apitest.NewServer(t).CreateUser()
	for _, body := range []any{nil, newJSONBody("{"), newJSONBody("[]"), newJSONBody("null"), apitest.RawBody{ContentType: "text/plain", Content: []byte("{}")}} {
		user.Post("/companies", body).RequireError(http.StatusBadRequest, "malformed_request")
	}
	user.Get("/companies?cursor=%ff").RequireError(http.StatusBadRequest, "malformed_request")
}

func TestValidation_RejectsJSONOverOneMegabyte(t *testing.T) {
	client := apitest.NewServer(t).NewAnonymousClient()

	response := client.Post("/auth/login", apitest.Object{"email": strings.Repeat("a", 1<<20)})

	assert.Equal(t, "The request is larger than 1 MB.", response.RequireError(http.StatusRequestEntityTooLarge, "request_too_large").Message)
}

func TestRouting_AnswersUnknownPathsInErrorShape(t *testing.T) {
	company := apitest.NewServer(t).CreateCompany()

	for _, path := range []string{"/unknown", company.Path + "/", company.Path + "/employees/1", "/COMPANIES/" + company.ID} {
		company.Admin.Get(path).RequireError(http.StatusNotFound, "not_found")
	}
	company.Admin.Get("/companies/%C3%A9").RequireError(http.StatusForbidden, "forbidden")
}

func TestMembership_RemovalTakesEffectOnNextRequest(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	technician := company.CreateTechnician()
	technician.Get(company.Path).RequireStatus(http.StatusOK)

	require.NoError(t, server.DB.Exec("DELETE FROM memberships WHERE user_id = ?", technician.UserID).Error)

	technician.Get(company.Path).RequireError(http.StatusForbidden, "forbidden")
}

func TestRequestLog_HasRequestIDAndNoQueryOrAddress(t *testing.T) {
	var log bytes.Buffer
	company := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&log, nil))
	}).CreateCompany()

	response := company.Admin.Get(company.Path + "/employees?query=Joaquina")

	assert.Contains(t, log.String(), `"requestId":"`+response.Header.Get("X-Request-ID")+`","method":"GET","route":"/companies/:companyId/employees"`)
	assert.NotRegexp(t, "Joaquina|@|"+apitest.Password, log.String())
}

func TestReadiness_FailsWithoutFilesDirectoryWhileHealthSucceeds(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	client.Get("/readyz").RequireStatus(http.StatusNoContent)

	require.NoError(t, os.Remove(server.FilesDirectory))

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}
