package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
)

// messageIDPattern matches a message id, which i18n returns when a translation is missing.
const messageIDPattern = `^[a-z0-9]+(_[a-z0-9]+)+$|<no value>`

// Response is a response that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// Decode requires expectedStatus and returns the JSON body of response.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test unless the status is expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError requires a translated error with expectedStatus and expectedCode, and returns it.
func (r Response) RequireError(expectedStatus int, expectedCode string) apitypes.APIError {
	r.t.Helper()
	apiError := Decode[apitypes.APIError](r, expectedStatus)
	require.Equal(r.t, expectedCode, apiError.Code, "response body: %s", r.Body)
	require.NotRegexp(r.t, messageIDPattern, apiError.Message)
	return apiError
}

// RequireFieldError requires a 422 error with expectedMessage at the field at path.
func (r Response) RequireFieldError(path, expectedMessage string) {
	r.t.Helper()
	apiError := Decode[apitypes.APIError](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, apiError.Fields, "response body: %s", r.Body)
	require.Equal(r.t, expectedMessage, (*apiError.Fields)[path], "response body: %s", r.Body)
}
