package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v3"
	fibermiddleware "github.com/oapi-codegen/fiber-v3-middleware"
	"github.com/oapi-codegen/runtime"
)

// bindBody returns the validated JSON body. c.Bind would decode again and ignore the case of
// keys, so it could bind a value that validation never saw.
func bindBody[T any](c fiber.Ctx) (T, error) {
	return bindBodyOrPart[T](c, "")
}

// bindBodyOrPart is bindBody for an operation that also accepts a multipart form, whose JSON part
// is named partName.
func bindBodyOrPart[T any](c fiber.Ctx, partName string) (T, error) {
	var input T
	value, _ := fibermiddleware.ValidatedBody(c)
	if parts, ok := value.(map[string]any); ok && isMultipart(c) {
		value = parts[partName]
	}
	if value == nil || runtime.BindJSONValue(value, &input) != nil {
		return input, fiber.ErrBadRequest
	}
	return input, nil
}

// getFilePart returns the content of a binary part of the validated multipart form. It is empty,
// and never nil, when the part is missing.
func getFilePart(c fiber.Ctx, partName string) []byte {
	value, _ := fibermiddleware.ValidatedBody(c)
	parts, _ := value.(map[string]any)
	content, _ := parts[partName].(string)
	return []byte(content)
}

func isMultipart(c fiber.Ctx) bool {
	return strings.HasPrefix(strings.ToLower(c.Get(fiber.HeaderContentType)), fiber.MIMEMultipartForm)
}

// sendJSON responds with the result of a feature function, or passes on its error.
func sendJSON(c fiber.Ctx, status int, result any, err error) error {
	if err != nil {
		return err
	}
	return c.Status(status).JSON(result)
}

// sendIdempotentResult responds with 201 for a new record and 200 for a repeated request.
func sendIdempotentResult(c fiber.Ctx, isCreated bool, result any, err error) error {
	if isCreated {
		return sendJSON(c, fiber.StatusCreated, result, err)
	}
	return sendJSON(c, fiber.StatusOK, result, err)
}

// sendNoContent responds with 204, or passes on the error of a feature function.
func sendNoContent(c fiber.Ctx, err error) error {
	if err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
