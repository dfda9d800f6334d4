// Package apitypes holds the request and response types generated from api/openapi.yaml.
package apitypes

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
