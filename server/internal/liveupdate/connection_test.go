package liveupdate_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func (f fixture) logIn() apitypes.TokenPair {
	response := f.server.NewAnonymousClient().Post("/auth/login", apitypes.LoginInput{Email: f.Admin.Email, Password: apitest.Password})
	return apitest.Decode[apitypes.TokenPair](response, http.StatusOK)
}

func (f fixture) logOut(tokens apitypes.TokenPair) {
	f.server.NewAnonymousClient().Post("/auth/logout", apitypes.RefreshTokenInput{RefreshToken: tokens.RefreshToken}).
		RequireStatus(http.StatusNoContent)
}

func TestConnection_SelectsSubprotocolWithoutToken(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "gearproof", f.replica.Subscribe(f.Admin).Subprotocol())
}

func TestConnection_RefusesInvalidTokenBeforeUpgrade(t *testing.T) {
	f := newFixture(t)
	expired := f.logIn()
	f.server.AdvanceTime(15 * time.Minute)
	revoked := f.logIn()
	f.logOut(revoked)

	for name, token := range map[string]string{
		"empty": "", "expired": expired.AccessToken, "revoked": revoked.AccessToken, "refresh": f.logIn().RefreshToken,
	} {
		_, status := f.replica.Dial(token)
		assert.Equal(t, http.StatusUnauthorized, status, "%s token", name)
	}
}

func TestConnection_ClosesWhenAccessTokenExpires(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.Admin)

	f.server.AdvanceTime(15 * time.Minute)

	socket.RequireClose(4401)
}

func TestConnection_ClosesOnlyTheSessionThatEnded(t *testing.T) {
	f := newFixture(t)
	tokens := f.logIn()
	socket, otherSessionSocket := f.replica.SubscribeWithToken(tokens.AccessToken), f.replica.Subscribe(f.Admin)

	f.logOut(tokens)

	socket.RequireClose(4401)
	f.requireNoEvent(otherSessionSocket)
}

func TestConnection_ClosesWhenMembershipChanges(t *testing.T) {
	for name, statement := range map[string]string{
		"removed":      "DELETE FROM memberships WHERE user_id = ?",
		"role changed": "UPDATE memberships SET role = 'technician' WHERE user_id = ?",
		"unlinked":     "UPDATE memberships SET employee_id = NULL WHERE user_id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			member := f.CreateEmployeeAccount(f.CreateEmployee("Maria").ID)
			socket := f.replica.Subscribe(member)

			require.NoError(t, f.server.DB.Exec(statement, member.UserID).Error)

			socket.RequireClose(4403)
		})
	}
}

func TestConnection_ClosesWhenUserGainsMembership(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.Admin)

	f.Admin.Post("/companies", apitest.NewCompanyInput()).RequireStatus(http.StatusCreated)

	socket.RequireClose(4403)
}

func TestConnection_ClosesOldestSocketPastTheLimit(t *testing.T) {
	f := newFixture(t)
	var sockets []*apitest.Socket
	for range 21 {
		sockets = append(sockets, f.replica.Subscribe(f.Admin))
	}

	sockets[0].RequireClose(4429)
	f.requireNoEvent(sockets[1:]...)
}

func TestConnection_ClosesOnOversizedMessage(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.Admin)

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("a", 126))))

	socket.RequireClose(websocket.CloseMessageTooBig)
}

func TestConnection_ClosesOnShutdown(t *testing.T) {
	f := newFixture(t)
	socket := f.replica.Subscribe(f.Admin)

	f.replica.Stop()

	socket.RequireClose(websocket.CloseGoingAway)
}
