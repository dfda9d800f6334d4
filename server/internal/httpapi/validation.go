package httpapi

import (
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	fibermiddleware "github.com/oapi-codegen/fiber-v3-middleware"

	"gearproof/server/internal/apperror"
)

const (
	megabyte         = 1 << 20
	maxJSONByteCount = megabyte
	// maxBodyByteCount holds a JSON part and a signature. getTransferLimits raises it for a document.
	maxBodyByteCount = 2 * megabyte

	// The range of years keeps a date plus the longest interval inside SQL's DATE.
	minYear = 1900
	maxYear = 2999
)

// newRequestValidator checks the size of a request and validates it against spec.
func newRequestValidator(spec *openapi3.T) (fiber.Handler, error) {
	router, err := gorillamux.NewRouter(spec)
	if err != nil {
		return nil, err
	}
	options := &fibermiddleware.Options{
		Options: openapi3filter.Options{
			MultiError:          true,
			SkipSettingDefaults: true,
			// The authenticator has already run.
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("date", newTimeValidator(time.DateOnly)),
				openapi3.WithStringFormatValidator("date-time", newTimeValidator(time.RFC3339)),
			},
		},
		MultiErrorHandler: func(violations openapi3.MultiError) error { return violations },
	}
	return func(c fiber.Ctx) error {
		if !isMultipart(c) && len(c.BodyRaw()) > maxJSONByteCount {
			return newTooLargeError(maxJSONByteCount)
		}
		for _, value := range c.RequestCtx().QueryArgs().All() {
			if !utf8.Valid(value) {
				return fiber.ErrBadRequest
			}
		}
		err := fibermiddleware.ValidateRequestFromContext(c, router, options)
		if violations, ok := errors.AsType[openapi3.MultiError](err); ok {
			return describeViolations(violations, isMultipart(c))
		}
		if err != nil {
			// Violations arrive as a MultiError, so spec has no operation for this request.
			return apperror.NotFound()
		}
		return c.Next()
	}, nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected layout %s and a year from %d to %d", layout, minYear, maxYear)
		}
		return nil
	})
}
