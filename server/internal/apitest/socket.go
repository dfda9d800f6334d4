package apitest

import (
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/httpapi"
)

const socketReadTimeout = 20 * time.Second

// NotificationsChanged is the event that announces a new notification.
var NotificationsChanged = apitypes.LiveEvent{Type: apitypes.LiveEventTypeNotificationsChanged}

// Replica is another instance of the application on a loopback port. It shares only the database,
// files and clock with its Server.
type Replica struct {
	// Stop shuts the replica down and waits for it. It also runs when the test ends.
	Stop func()

	address string
	server  *Server
}

// Socket is a client's connection to /events.
type Socket struct {
	*websocket.Conn

	t *testing.T
}

// StartReplica starts a Replica. Each option may change its dependencies.
func (s *Server) StartReplica(options ...func(*httpapi.Dependencies)) *Replica {
	s.t.Helper()
	dependencies := s.dependencies
	for _, option := range options {
		option(&dependencies)
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpapi.Serve(ctx, listener, dependencies) }()
	stop := sync.OnceFunc(func() {
		cancel()
		require.NoError(s.t, <-serveErrors)
	})
	s.t.Cleanup(stop)
	return &Replica{Stop: stop, address: listener.Addr().String(), server: s}
}

// Dial offers accessToken to /events and returns the status of the handshake. The socket is nil
// unless the status is 101.
func (r *Replica) Dial(accessToken string) (*Socket, int) {
	t := r.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"gearproof", "bearer." + accessToken}}
	connection, response, err := dialer.DialContext(t.Context(), "ws://"+r.address+"/events", nil)
	if !errors.Is(err, websocket.ErrBadHandshake) {
		require.NoError(t, err)
	}
	defer response.Body.Close()
	if connection == nil {
		return nil, response.StatusCode
	}
	t.Cleanup(func() { connection.Close() })
	return &Socket{Conn: connection, t: t}, response.StatusCode
}

// Subscribe opens a socket for client and consumes the event that confirms the subscription.
func (r *Replica) Subscribe(client *Client) *Socket {
	r.server.t.Helper()
	return r.SubscribeWithToken(client.getAccessToken())
}

// SubscribeWithToken is Subscribe for the session of accessToken.
func (r *Replica) SubscribeWithToken(accessToken string) *Socket {
	r.server.t.Helper()
	socket, status := r.Dial(accessToken)
	require.Equal(r.server.t, http.StatusSwitchingProtocols, status)
	socket.RequireEvents(NotificationsChanged)
	return socket
}

// RequireEvents fails the test unless the next messages are expectedEvents.
func (s *Socket) RequireEvents(expectedEvents ...apitypes.LiveEvent) {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	for _, expectedEvent := range expectedEvents {
		var event apitypes.LiveEvent
		require.NoError(s.t, s.ReadJSON(&event))
		require.Equal(s.t, expectedEvent, event)
	}
}

// RequireClose fails the test unless the next frame closes the socket with expectedCode.
func (s *Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	_, message, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "message %q, error %v", message, err)
}

// GetChangedEvent returns the event that announces a change in the company.
func (c *Company) GetChangedEvent() apitypes.LiveEvent {
	return apitypes.LiveEvent{Type: apitypes.LiveEventTypeCompanyChanged, CompanyID: &c.ID}
}

// ListNotifications returns the first page of the client's inbox.
func (c *Client) ListNotifications() apitypes.NotificationList {
	c.server.t.Helper()
	return Decode[apitypes.NotificationList](c.Get("/me/notifications"), http.StatusOK)
}
