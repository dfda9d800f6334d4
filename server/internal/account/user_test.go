package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestUpdateCurrentUser_KeepsOmittedFields(t *testing.T) {
	client := apitest.NewServer(t).CreateUser()

	client.Patch("/me", apitest.Object{"isDigestEnabled": false}).RequireStatus(http.StatusOK)
	client.Patch("/me", apitest.Object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)
	user := apitest.Decode[apitypes.User](client.Patch("/me", apitest.Object{}), http.StatusOK)

	assert.False(t, user.IsDigestEnabled)
	assert.Equal(t, apitypes.LocalePtBR, user.Locale)
}

func TestUpdateCurrentUser_ChangesOnlyTheCaller(t *testing.T) {
	server := apitest.NewServer(t)
	otherClient := server.CreateUser()

	server.CreateUser().Patch("/me", apitest.Object{"isDigestEnabled": false}).RequireStatus(http.StatusOK)

	assert.True(t, apitest.Decode[apitypes.User](otherClient.Get("/me"), http.StatusOK).IsDigestEnabled)
}

func TestUpdateCurrentUser_RejectsUnsupportedLocale(t *testing.T) {
	apitest.NewServer(t).CreateUser().Patch("/me", apitest.Object{"locale": "de"}).RequireStatus(http.StatusUnprocessableEntity)
}
