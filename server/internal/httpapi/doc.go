// Package httpapi serves api/openapi.yaml over HTTP. It is the only package that imports Fiber.
// A handler decodes the request, calls one feature function and encodes the result.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
