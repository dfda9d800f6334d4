// Package apperror describes a refusal that the user can read. Any other error is an internal
// error: it is logged, and the response reveals nothing about it.
package apperror

import "net/http"

// Message refers to a text of package i18n, with the values of its placeholders.
type Message struct {
	ID   string
	Data map[string]any
}

// Error is a refused request. Code is stable, and is the default message id.
type Error struct {
	Status  int
	Code    string
	Message Message
	// Fields holds a message for each refused field, by dotted path such as lines.0.quantity.
	Fields map[string]Message
	// Recovery names a way in which the request can be sent again, or is empty.
	Recovery string
}

// Error returns the code.
func (e *Error) Error() string {
	return e.Code
}

// New returns an error with an HTTP status and a code that is also its message id.
func New(status int, code string) *Error {
	return &Error{Status: status, Code: code, Message: Message{ID: code}}
}

// Unauthorized returns a 401 error for a missing, expired or revoked token.
func Unauthorized() *Error {
	return New(http.StatusUnauthorized, "unauthorized")
}

// Forbidden returns a 403 error.
func Forbidden() *Error {
	return New(http.StatusForbidden, "forbidden")
}

// NotFound returns a 404 error. An id of another company gets the same error.
func NotFound() *Error {
	return New(http.StatusNotFound, "not_found")
}

// Conflict returns a 409 error.
func Conflict(code string) *Error {
	return New(http.StatusConflict, code)
}

// Unprocessable returns a 422 error for a violated rule, such as employee_terminated.
func Unprocessable(code string) *Error {
	return New(http.StatusUnprocessableEntity, code)
}

// InvalidField returns a 422 error whose message is also shown at the field at path.
func InvalidField(path, code string) *Error {
	return Unprocessable(code).AtField(path)
}

// InvalidFields returns the 422 error validation_failed with a message for each field.
func InvalidFields(fields map[string]Message) *Error {
	err := Unprocessable("validation_failed")
	err.Fields = fields
	return err
}

// AtField also shows the message of e at the field at path, and returns e.
func (e *Error) AtField(path string) *Error {
	if e.Fields == nil {
		e.Fields = map[string]Message{}
	}
	e.Fields[path] = e.Message
	return e
}

// WithData sets the placeholder values of the message, also at its fields, and returns e.
func (e *Error) WithData(data map[string]any) *Error {
	e.Message.Data = data
	for path, message := range e.Fields {
		if message.ID == e.Message.ID {
			e.Fields[path] = e.Message
		}
	}
	return e
}
