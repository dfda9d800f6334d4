package httpapi

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/i18n"
)

// newErrorHandler writes every error in the one shape, in the language of the request.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		refusal := reportError(c, logger, err)
		locale := getLocale(c)
		body := apitypes.APIError{Code: refusal.Code, Message: i18n.Translate(locale, refusal.Message.ID, refusal.Message.Data)}
		if len(refusal.Fields) > 0 {
			fields := make(map[string]string, len(refusal.Fields))
			for path, message := range refusal.Fields {
				fields[path] = i18n.Translate(locale, message.ID, message.Data)
			}
			body.Fields = &fields
		}
		if refusal.Recovery != "" {
			body.Recovery = new(apitypes.APIErrorRecovery(refusal.Recovery))
		}
		return c.Status(refusal.Status).JSON(body)
	}
}

// reportError returns what the client is told about err, and logs an internal error.
func reportError(c fiber.Ctx, logger *slog.Logger, err error) *apperror.Error {
	refusal := toAppError(err)
	if refusal.Status >= fiber.StatusInternalServerError {
		logger.Error("request failed", "requestId", requestid.FromContext(c), "error", err)
	}
	return refusal
}

func toAppError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	switch {
	case !ok || fiberError.Code >= fiber.StatusInternalServerError:
		return apperror.New(fiber.StatusInternalServerError, "internal_error")
	case fiberError.Code == fiber.StatusRequestEntityTooLarge:
		return newTooLargeError(maxBodyByteCount)
	default:
		return apperror.New(fiberError.Code, "malformed_request")
	}
}

func newTooLargeError(maxByteCount int) *apperror.Error {
	return apperror.New(fiber.StatusRequestEntityTooLarge, "request_too_large").
		WithData(map[string]any{"Limit": fmt.Sprintf("%d MB", maxByteCount/megabyte)})
}
