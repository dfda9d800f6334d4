package httpapi

import (
	"context"
	"log/slog"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"gearproof/server/internal/account"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

const (
	requestTimeout     = 25 * time.Second
	maxDeviceByteCount = 200
)

type actorKey struct{}

// newRequestLogger logs the route pattern and never the URL, whose query may hold a name.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		err := c.Next()
		if err != nil {
			err = c.App().ErrorHandler(c, err)
		}
		logger.Info("request", "requestId", requestid.FromContext(c), "method", c.Method(), "route", c.Route().Path,
			"status", c.Response().StatusCode(), "durationMs", time.Since(startTime).Milliseconds())
		return err
	}
}

// prepareRequest sets the deadline of the request and the headers that every response has.
func prepareRequest(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// newAuthenticator fails closed: every request needs an access token unless its operation
// declares `security: []`, and every path under /companies/{companyId} needs a membership.
func newAuthenticator(spec *openapi3.T, accounts *account.Service) fiber.Handler {
	isPublicRoute := map[string]bool{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			isPublicRoute[method+" "+path] = operation.Security != nil && len(*operation.Security) == 0
		}
	}
	return func(c fiber.Ctx) error {
		if isPublicRoute[c.Method()+" "+c.Path()] {
			return c.Next()
		}
		var companyID *string
		if remainder, ok := strings.CutPrefix(c.Path(), "/companies/"); ok {
			segment, _, _ := strings.Cut(remainder, "/")
			companyID = &segment
		}
		accessToken := strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
		actor, err := accounts.Authenticate(c.Context(), getClient(c), accessToken, companyID)
		if err != nil {
			return err
		}
		c.Locals(actorKey{}, actor)
		return c.Next()
	}
}

// getActor returns the authenticated caller. Handlers take the company from it, not from the path.
func getActor(c fiber.Ctx) model.Actor {
	return fiber.Locals[model.Actor](c, actorKey{})
}

func getClient(c fiber.Ctx) model.Client {
	device := c.Get("X-Device")
	device = strings.ToValidUTF8(device[:min(len(device), maxDeviceByteCount)], "")
	return model.Client{IPAddress: c.IP(), Device: device, Locale: getLocale(c)}
}

func getLocale(c fiber.Ctx) apitypes.Locale {
	return i18n.MatchLocale(c.Get(fiber.HeaderAcceptLanguage))
}
