// Package api embeds the OpenAPI document that the server and the app share.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses openapi.yaml and resolves its references.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return document, nil
}
