package httpapi

import (
	"context"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"
)

// shutdownTimeout exceeds requestTimeout, so a handler in progress always finishes.
const shutdownTimeout = requestTimeout + 3*time.Second

// Serve serves the API on listener until ctx is cancelled, then waits for the requests in progress.
func Serve(ctx context.Context, listener net.Listener, dependencies Dependencies) error {
	defer listener.Close()
	app, err := NewApp(dependencies)
	if err != nil {
		return err
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return app.ShutdownWithTimeout(shutdownTimeout)
	}
}
