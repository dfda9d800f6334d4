package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/textproto"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/delivery"
	"gearproof/server/internal/publicpage"
	"gearproof/server/internal/report"
)

// Object is a JSON object, for a request body that the generated types cannot or need not express.
type Object = map[string]any

// RawBody is a request body that is sent as it is.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Client sends requests. It is safe for concurrent use.
type Client struct {
	// Header is added to every request.
	Header http.Header
	// Email and UserID are empty for an anonymous client.
	Email  string
	UserID string

	server      *Server
	mutex       sync.Mutex
	accessToken string
	loginTime   time.Time
}

// NewAnonymousClient returns a client without an account.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Header: http.Header{"X-Forwarded-For": {newForwardedAddress()}}, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Send sends body, which is nil, a RawBody or a value to encode as JSON. It fails the test when
// the response violates openapi.yaml.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	raw, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		require.NoError(t, err)
		raw = RawBody{ContentType: fiber.MIMEApplicationJSON, Content: content}
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(raw.Content))
	request.Header = c.Header.Clone()
	if raw.ContentType != "" {
		request.Header.Set("Content-Type", raw.ContentType)
	}
	if c.Email != "" {
		request.Header.Set("Authorization", "Bearer "+c.getAccessToken())
	}
	httpResponse, err := c.server.app.Test(request, fiber.TestConfig{Timeout: time.Minute, FailOnTimeout: true})
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: t}
	c.server.validateResponse(request, response)
	return response
}

// getAccessToken signs in again after the clock has moved, since that may expire the token.
func (c *Client) getAccessToken() string {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if now := c.server.Clock(); !now.Equal(c.loginTime) {
		response := c.server.NewAnonymousClient().Post("/auth/login", apitypes.LoginInput{Email: c.Email, Password: Password})
		c.accessToken, c.loginTime = Decode[apitypes.TokenPair](response, http.StatusOK).AccessToken, now
	}
	return c.accessToken
}

func (s *Server) validateResponse(request *http.Request, response Response) {
	s.t.Helper()
	for _, prefix := range []string{delivery.LinkPathPrefix, report.VerificationPathPrefix, publicpage.FontPathPrefix} {
		if strings.HasPrefix(request.URL.Path, prefix) {
			return
		}
	}
	route, pathParameters, err := s.router.FindRoute(request)
	if err != nil {
		require.GreaterOrEqual(s.t, response.Status, http.StatusBadRequest, "%s is not in openapi.yaml", request.URL)
		return
	}
	err = openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status, Header: response.Header, Body: io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	})
	require.NoError(s.t, err, "response of %s %s violates openapi.yaml: %s", request.Method, request.URL, response.Body)
}

// NewSignedDeliveryBody returns the multipart form of a delivery with a signature image.
func (s *Server) NewSignedDeliveryBody(input any, signature []byte) RawBody {
	s.t.Helper()
	return s.NewSignedBody("delivery", input, signature)
}

// NewSignedBody returns a multipart form with input as the JSON part partName and a signature image.
func (s *Server) NewSignedBody(partName string, input any, signature []byte) RawBody {
	s.t.Helper()
	return s.NewMultipartBody(partName, input, "signature", signature)
}

// NewMultipartBody returns a multipart form with input as the JSON part partName and file as the
// part filePartName, which is declared to be a PNG whatever it holds.
func (s *Server) NewMultipartBody(partName string, input any, filePartName string, file []byte) RawBody {
	s.t.Helper()
	inputJSON, err := json.Marshal(input)
	require.NoError(s.t, err)
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	writePart := func(disposition, contentType string, partContent []byte) {
		part, err := writer.CreatePart(textproto.MIMEHeader{"Content-Disposition": {disposition}, "Content-Type": {contentType}})
		require.NoError(s.t, err)
		_, err = part.Write(partContent)
		require.NoError(s.t, err)
	}
	writePart(`form-data; name="`+partName+`"`, fiber.MIMEApplicationJSON, inputJSON)
	writePart(multipart.FileContentDisposition(filePartName, "upload.png"), "image/png", file)
	require.NoError(s.t, writer.Close())
	return RawBody{ContentType: writer.FormDataContentType(), Content: content.Bytes()}
}
