package httpapi

import (
	"strings"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/account"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/liveupdate"
	"gearproof/server/internal/model"
)

const (
	eventsSubprotocol = "gearproof"
	// The token travels as a subprotocol because a browser can set no header, and proxies log URLs.
	bearerSubprotocolPrefix = "bearer."

	socketWriteTimeout = 10 * time.Second
	// socketPongTimeout spans two heartbeats, each of which carries a ping.
	socketPongTimeout  = time.Minute
	socketCloseTimeout = time.Second
	// maxSocketReadByteCount is the size of a control frame, since a client has no message to send.
	maxSocketReadByteCount = 125
)

type accessGrantKey struct{}

// registerEvents serves GET /events. The route authenticates by itself and is not an operation of
// openapi.yaml, so it must be registered before the authenticator and the validator.
func registerEvents(app *fiber.App, accounts *account.Service, dependencies Dependencies) {
	hub := liveupdate.NewHub(dependencies.DB, dependencies.Clock, dependencies.Logger)
	// The HTTP server does not track upgraded connections.
	app.Hooks().OnPreShutdown(func() error {
		hub.Shutdown()
		return nil
	})
	upgrade := websocket.New(func(socket *websocket.Conn) {
		grant := socket.Locals(accessGrantKey{}).(model.AccessGrant)
		hub.Stream(grant, func(subscription *liveupdate.Subscription) { serveSocket(socket, subscription) })
	}, websocket.Config{Subprotocols: []string{eventsSubprotocol}})

	app.Get("/events", func(c fiber.Ctx) error {
		grant, err := accounts.GetAccessGrant(c.Context(), getSubprotocolToken(c))
		if err != nil {
			return err
		}
		c.Locals(accessGrantKey{}, grant)
		return upgrade(c)
	})
}

func getSubprotocolToken(c fiber.Ctx) string {
	for _, headerValue := range c.Request().Header.PeekAll(fiber.HeaderSecWebSocketProtocol) {
		for subprotocol := range strings.SplitSeq(string(headerValue), ",") {
			if token, ok := strings.CutPrefix(strings.TrimSpace(subprotocol), bearerSubprotocolPrefix); ok {
				return token
			}
		}
	}
	return ""
}

// serveSocket is the only writer of messages to socket. It closes socket when the subscription
// ends, the client leaves or a write fails.
func serveSocket(socket *websocket.Conn, subscription *liveupdate.Subscription) {
	defer socket.Close()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	for {
		select {
		case <-disconnected:
			return
		case <-subscription.Ready():
			if writeEvents(socket, subscription.TakeEvents()) != nil {
				return
			}
		case <-subscription.Closed():
			closeFrame := websocket.FormatCloseMessage(int(subscription.GetCloseCode()), "")
			if socket.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(socketCloseTimeout)) != nil {
				return
			}
			// Closing before the client's reply can reset the connection and lose the close code.
			select {
			case <-disconnected:
			case <-time.After(socketCloseTimeout):
			}
			return
		}
	}
}

// readUntilDisconnected processes control frames and discards messages.
func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetReadLimit(maxSocketReadByteCount)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

func writeEvents(socket *websocket.Conn, events []apitypes.LiveEvent) error {
	deadline := time.Now().Add(socketWriteTimeout)
	if err := socket.SetWriteDeadline(deadline); err != nil {
		return err
	}
	for _, event := range events {
		if err := socket.WriteJSON(event); err != nil {
			return err
		}
		if event.Type == apitypes.LiveEventTypeHeartbeat {
			if err := socket.WriteControl(websocket.PingMessage, nil, deadline); err != nil {
				return err
			}
		}
	}
	return nil
}
