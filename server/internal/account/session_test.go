package account_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/account"
	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/httpapi"
	"gearproof/server/internal/model"
)

func logIn(client *apitest.Client, email, password string) apitest.Response {
	return client.Post("/auth/login", apitypes.LoginInput{Email: email, Password: password})
}

func createSession(server *apitest.Server) apitypes.TokenPair {
	return apitest.Decode[apitypes.TokenPair](logIn(server.NewAnonymousClient(), server.CreateUser().Email, apitest.Password), http.StatusOK)
}

func sendRefresh(server *apitest.Server, refreshToken string) apitest.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", apitypes.RefreshTokenInput{RefreshToken: refreshToken})
}

func refreshTokens(server *apitest.Server, tokens apitypes.TokenPair) apitypes.TokenPair {
	return apitest.Decode[apitypes.TokenPair](sendRefresh(server, tokens.RefreshToken), http.StatusOK)
}

func TestLogIn_AnswersUnknownAddressAsWrongPassword(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()

	wrongPassword := logIn(client, server.CreateUser().Email, "wrong password")
	unknownAddress := logIn(client, apitest.NewEmail(), apitest.Password)

	assert.Equal(t, "Invalid credentials", wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials").Message)
	assert.Equal(t, wrongPassword.Status, unknownAddress.Status)
	assert.Equal(t, wrongPassword.Body, unknownAddress.Body)
}

func TestLogIn_RejectsSuffixAfter72Bytes(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	input := startRegistration(server, client)
	input.Password = strings.Repeat("a", 72)
	client.Post("/auth/register", input).RequireStatus(http.StatusCreated)

	logIn(client, input.Email, input.Password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogIn_ThrottlesOneNetworkAfterTenFailures(t *testing.T) {
	server := apitest.NewServer(t)
	email, client := server.CreateUser().Email, server.NewAnonymousClient()
	for range 10 {
		logIn(client, email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	logIn(client, email, apitest.Password).RequireError(http.StatusTooManyRequests, "too_many_attempts")
	logIn(server.NewAnonymousClient(), email, apitest.Password).RequireStatus(http.StatusOK)
	server.AdvanceTime(15 * time.Minute)
	logIn(client, email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestLogIn_ThrottlesAccountAcrossNetworks(t *testing.T) {
	server := apitest.NewServer(t)
	email := server.CreateUser().Email
	for range 50 {
		logIn(server.NewAnonymousClient(), email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	logIn(server.NewAnonymousClient(), email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestLogIn_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.TrustedProxies = nil })
	email := server.CreateUser().Email
	for range 10 {
		logIn(server.NewAnonymousClient(), email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	logIn(server.NewAnonymousClient(), email, apitest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestLogIn_DoesNotCountSuccesses(t *testing.T) {
	server := apitest.NewServer(t)
	email, client := server.CreateUser().Email, server.NewAnonymousClient()
	for range 12 {
		logIn(client, email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestLogIn_Admits200WorkersBehindOneAddress(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	const goroutineCount, usersPerGoroutine = 10, 20
	var workers sync.WaitGroup
	for range goroutineCount {
		workers.Go(func() {
			for range usersPerGoroutine {
				email := server.CreateUser().Email
				assert.Equal(t, http.StatusUnauthorized, logIn(client, email, "typing error").Status)
				assert.Equal(t, http.StatusOK, logIn(client, email, apitest.Password).Status)
			}
		})
	}
	workers.Wait()
}

func TestAccessToken_ExpiresAndIsRenewedByRefresh(t *testing.T) {
	server := apitest.NewServer(t)
	tokens := createSession(server)
	server.AdvanceTime(16 * time.Minute)

	getCurrentUser(server, tokens.AccessToken).RequireError(http.StatusUnauthorized, "unauthorized")
	getCurrentUser(server, refreshTokens(server, tokens).AccessToken).RequireStatus(http.StatusOK)
}

func TestTokens_AreNotInterchangeable(t *testing.T) {
	server := apitest.NewServer(t)
	tokens := createSession(server)

	getCurrentUser(server, tokens.RefreshToken).RequireStatus(http.StatusUnauthorized)
	sendRefresh(server, tokens.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestAccessToken_OfAnotherSecretIsRejected(t *testing.T) {
	server := apitest.NewServer(t)
	otherServer := apitest.NewSerialServer(t, func(dependencies *httpapi.Dependencies) { dependencies.Account.Secret = []byte("other") })

	getCurrentUser(server, createSession(otherServer).AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefreshTokens_SurvivesLostResponse(t *testing.T) {
	server := apitest.NewServer(t)
	first := createSession(server)
	refreshTokens(server, first)
	server.AdvanceTime(48 * time.Hour)

	third := refreshTokens(server, refreshTokens(server, first))

	getCurrentUser(server, third.AccessToken).RequireStatus(http.StatusOK)
}

func TestRefreshTokens_SupersededTokenRevokesSession(t *testing.T) {
	server := apitest.NewServer(t)
	first := createSession(server)
	third := refreshTokens(server, refreshTokens(server, first))

	sendRefresh(server, first.RefreshToken).RequireStatus(http.StatusUnauthorized)

	sendRefresh(server, third.RefreshToken).RequireStatus(http.StatusUnauthorized)
	getCurrentUser(server, third.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogOut_RevokesBothTokensAtOnce(t *testing.T) {
	server := apitest.NewServer(t)
	tokens := createSession(server)

	server.NewAnonymousClient().Post("/auth/logout", apitypes.RefreshTokenInput{RefreshToken: tokens.RefreshToken}).
		RequireStatus(http.StatusNoContent)

	getCurrentUser(server, tokens.AccessToken).RequireStatus(http.StatusUnauthorized)
	sendRefresh(server, tokens.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestDeleteExpiredRows_DeletesExpiredCodeAndKeepsSession(t *testing.T) {
	server := apitest.NewSerialServer(t)
	tokens := createSession(server)
	email := startRegistration(server, server.NewAnonymousClient()).Email
	server.AdvanceTime(time.Hour)

	require.NoError(t, account.DeleteExpiredRows(t.Context(), server.DB, server.Clock.Now()))

	var codes []model.OneTimeCode
	require.NoError(t, server.DB.Where("email = ?", email).Find(&codes).Error)
	assert.Empty(t, codes)
	sendRefresh(server, tokens.RefreshToken).RequireStatus(http.StatusOK)
}
