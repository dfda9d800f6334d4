package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/httpapi"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func requestCode(client *apitest.Client, email string) apitest.Response {
	return client.Post("/auth/registration-codes", apitypes.EmailInput{Email: email})
}

// startRegistration returns a valid registration for a new address.
func startRegistration(server *apitest.Server, client *apitest.Client) apitypes.RegistrationInput {
	email := apitest.NewEmail()
	requestCode(client, email).RequireStatus(http.StatusNoContent)
	return apitypes.RegistrationInput{Email: email, Code: server.GetMailedCode(email), Name: "João Silva", Password: apitest.Password}
}

func getCurrentUser(server *apitest.Server, accessToken string) apitest.Response {
	client := server.NewAnonymousClient()
	client.Header.Set("Authorization", "Bearer "+accessToken)
	return client.Get("/me")
}

func TestRegister_SignsInWithNormalizedAddress(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)
	expectedEmail := input.Email
	input.Email = " " + strings.ToUpper(input.Email)

	tokens := apitest.Decode[apitypes.TokenPair](client.Post("/auth/register", input), http.StatusCreated)

	user := apitest.Decode[apitypes.User](getCurrentUser(server, tokens.AccessToken), http.StatusOK)
	assert.Equal(t, apitypes.User{ID: user.ID, Email: expectedEmail, Name: "João Silva", Locale: "en", IsDigestEnabled: true, CanCreateCompany: true}, user)
}

func TestRegister_CodeWorksOnce(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)
	client.Post("/auth/register", input).RequireStatus(http.StatusCreated)

	client.Post("/auth/register", input).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestRegister_CodeExpiresAfter15Minutes(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)
	server.AdvanceTime(15 * time.Minute)

	client.Post("/auth/register", input).RequireFieldError("code", "This code is wrong or has expired")
}

func TestRegister_CodeAllowsFiveAttempts(t *testing.T) {
	server := apitest.NewServer(t)
	for wrongGuessCount, expectedStatus := range map[int]int{4: http.StatusCreated, 5: http.StatusUnprocessableEntity} {
		client := server.NewAnonymousClient()
		input := startRegistration(server, client)
		wrongInput := input
		wrongInput.Code = apitest.GetDifferentCode(input.Code)
		for range wrongGuessCount {
			client.Post("/auth/register", wrongInput).RequireError(http.StatusUnprocessableEntity, "invalid_code")
		}

		client.Post("/auth/register", input).RequireStatus(expectedStatus)
	}
}

func TestRegister_RejectsPasswordOver72BytesAndKeepsCode(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)

	input.Password = strings.Repeat("é", 37)
	client.Post("/auth/register", input).RequireError(http.StatusUnprocessableEntity, "password_too_long")

	input.Password = strings.Repeat("é", 36)
	client.Post("/auth/register", input).RequireStatus(http.StatusCreated)
}

func TestCreateRegistrationCode_SendsNoticeWithoutCodeToRegisteredAddress(t *testing.T) {
	server := apitest.NewServer(t)
	email := server.CreateUser().Email

	requestCode(server.NewAnonymousClient(), email).RequireStatus(http.StatusNoContent)

	messages := server.ListMail(email)
	require.Len(t, messages, 1)
	assert.Equal(t, "You already have a Gearproof account", messages[0].Subject)
	assert.NotRegexp(t, `\d{6}`, messages[0].TextBody)
}

func TestCreateRegistrationCode_WritesInLanguageOfRequest(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	client.Header.Set("Accept-Language", "pt-BR")

	input := startRegistration(server, client)

	message := server.ListMail(input.Email)[0]
	assert.Equal(t, "Seu código do Gearproof", message.Subject)
	assert.Contains(t, message.HTMLBody, input.Code)
}

func TestCreateRegistrationCode_ReplacesEarlierCode(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)
	server.AdvanceTime(20 * time.Minute)

	requestCode(client, input.Email).RequireStatus(http.StatusNoContent)

	input.Code = server.GetMailedCode(input.Email)
	client.Post("/auth/register", input).RequireStatus(http.StatusCreated)
}

func TestCreateRegistrationCode_LimitsMailPerAddress(t *testing.T) {
	server := apitest.NewServer(t)
	email := apitest.NewEmail()
	for range 5 {
		requestCode(server.NewAnonymousClient(), email).RequireStatus(http.StatusNoContent)
	}

	apiError := requestCode(server.NewAnonymousClient(), email).RequireError(http.StatusTooManyRequests, "too_many_attempts")

	assert.Equal(t, "Too many attempts. Try again in 60 min.", apiError.Message)
	assert.Len(t, server.ListMail(email), 5)
}

func TestCreateRegistrationCode_RejectsInvalidAddress(t *testing.T) {
	client := apitest.NewServer(t).NewAnonymousClient()
	for _, email := range []string{"ana", "ana@example", "Ana <ana@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(client, email).RequireFieldError("email", "Enter a valid e-mail address")
	}
}

func TestSignupDisabled_RefusesRegistrationButNotInvitations(t *testing.T) {
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.Account.SignupEnabled = false })

	requestCode(server.NewAnonymousClient(), apitest.NewEmail()).RequireError(http.StatusForbidden, "signup_disabled")
	server.CreateCompany().CreateTechnician().Get("/me").RequireStatus(http.StatusOK)
}
