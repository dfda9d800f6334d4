package httpapi

import (
	"errors"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apperror"
)

// maxFieldErrorCount keeps the response to a large invalid body small.
const maxFieldErrorCount = 100

// describeViolations converts the result of request validation to a message for each field.
// In a multipart form, paths are relative to the JSON part, so they equal those of a JSON body.
func describeViolations(violations openapi3.MultiError, isMultipartForm bool) error {
	fields := map[string]apperror.Message{}
	for _, violation := range violations {
		requestError, ok := errors.AsType[*openapi3filter.RequestError](violation)
		if !ok {
			return fiber.ErrBadRequest
		}
		schemaErrors := listSchemaErrors(requestError.Err)
		switch parameter := requestError.Parameter; {
		case parameter == nil:
			for _, schemaError := range schemaErrors {
				addBodyFields(fields, schemaError, isMultipartForm)
			}
		case parameter.In == openapi3.ParameterInPath:
			return apperror.NotFound()
		case len(schemaErrors) > 0:
			fields[parameter.Name] = getFieldMessage(schemaErrors[0])
		default:
			fields[parameter.Name] = apperror.Message{ID: "field_invalid"}
		}
	}
	if len(fields) == 0 {
		return fiber.ErrBadRequest
	}
	return apperror.InvalidFields(fields)
}

func listSchemaErrors(err error) []*openapi3.SchemaError {
	switch typed := err.(type) { //nolint:errorlint // errors.As would skip all but the first element of a MultiError.
	case openapi3.MultiError:
		var schemaErrors []*openapi3.SchemaError
		for _, element := range typed {
			schemaErrors = append(schemaErrors, listSchemaErrors(element)...)
		}
		return schemaErrors
	case *openapi3.SchemaError:
		return []*openapi3.SchemaError{typed}
	default:
		return nil
	}
}

func addBodyFields(fields map[string]apperror.Message, schemaError *openapi3.SchemaError, isMultipartForm bool) {
	addField := func(path []string, message apperror.Message) {
		if isMultipartForm && len(path) > 1 {
			path = path[1:]
		}
		if len(path) > 0 && len(fields) < maxFieldErrorCount {
			fields[strings.Join(path, ".")] = message
		}
	}
	if len(fields) >= maxFieldErrorCount {
		return
	}
	path := schemaError.JSONPointer()
	object, isObject := schemaError.Value.(map[string]any)
	if !isObject || schemaError.SchemaField != "properties" {
		addField(path, getFieldMessage(schemaError))
		return
	}
	// The error of an unknown property points at the object that holds it.
	for name := range object {
		if schemaError.Schema.Properties[name] == nil {
			addField(slices.Concat(path, []string{name}), apperror.Message{ID: "field_unknown"})
		}
	}
}

func getFieldMessage(schemaError *openapi3.SchemaError) apperror.Message {
	withLimit := func(messageID string, limit any) apperror.Message {
		return apperror.Message{ID: messageID, Data: map[string]any{"Limit": limit}}
	}
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "allOf":
		if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok {
			return getFieldMessage(cause)
		}
	case "required", "nullable":
		return apperror.Message{ID: "field_required"}
	case "minLength":
		if schemaError.Value == "" {
			return apperror.Message{ID: "field_required"}
		}
		return withLimit("field_too_short", schema.MinLength)
	case "maxLength":
		return withLimit("field_too_long", *schema.MaxLength)
	case "minimum", "maximum":
		if schema.Min != nil && schema.Max != nil {
			return apperror.Message{ID: "field_out_of_range", Data: map[string]any{"Minimum": *schema.Min, "Maximum": *schema.Max}}
		}
		if schema.Min != nil {
			return withLimit("field_below_minimum", *schema.Min)
		}
	case "minItems":
		return withLimit("field_too_few_items", schema.MinItems)
	case "maxItems":
		return withLimit("field_too_many_items", *schema.MaxItems)
	case "format":
		if strings.HasPrefix(schema.Format, "date") {
			return apperror.Message{ID: "field_invalid_date"}
		}
	}
	return apperror.Message{ID: "field_invalid"}
}
