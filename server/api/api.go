// Package api embeds the OpenAPI document, the contract between the server and the app.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var document []byte

var parseOnce = sync.OnceValues(func() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(document)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
})

// LoadSpec returns the parsed OpenAPI document. Callers share it and must not modify it.
func LoadSpec() (*openapi3.T, error) {
	return parseOnce()
}
