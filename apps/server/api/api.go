// Package api holds the OpenAPI contract and the types generated from it.
package api

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// GetDocument returns the embedded openapi.yaml with its references resolved.
// Callers share the result and must not modify it.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
})

// GetSchema returns the named entry of components.schemas.
func GetSchema(name string) *openapi3.Schema {
	return GetDocument().Components.Schemas[name].Value
}

// ValidateJSON checks that content is JSON that follows schema.
// The error can quote content, so it must not be logged.
func ValidateJSON(schema *openapi3.Schema, content []byte) error {
	var document any
	if err := json.Unmarshal(content, &document); err != nil {
		return err
	}
	return schema.VisitJSON(document)
}

// ValidateValue applies ValidateJSON to the JSON encoding of value.
func ValidateValue(schema *openapi3.Schema, value any) error {
	content, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return ValidateJSON(schema, content)
}
