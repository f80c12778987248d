package review

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"basteline/server/api"
)

// replySchema describes the part of api.ReviewResult that the model writes.
type replySchema struct {
	validator *openapi3.Schema
	// strictJSON is the subset of JSON Schema that providers accept as a strict response format.
	strictJSON json.RawMessage
}

// loadReplySchemas derives the schemas from openapi.yaml, so sections and body areas are defined once.
func loadReplySchemas() (map[api.ReviewKind]replySchema, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	result := document.Components.Schemas["ReviewResult"].Value
	sections := slices.DeleteFunc(slices.Clone(result.Required), func(name string) bool { return name == "quota" })
	sectionsByKind := map[api.ReviewKind][]string{
		api.ReviewKindReview:  sections,
		api.ReviewKindCompare: slices.Concat(sections, []string{"summary"}),
	}

	schemas := map[api.ReviewKind]replySchema{}
	for kind, names := range sectionsByKind {
		validator := openapi3.NewObjectSchema().WithRequired(names)
		for _, name := range names {
			validator.WithPropertyRef(name, result.Properties[name])
		}
		strictJSON, err := json.Marshal(convertToStrictSchema(validator))
		if err != nil {
			return nil, fmt.Errorf("encode reply schema for kind %s: %w", kind, err)
		}
		schemas[kind] = replySchema{validator: validator, strictJSON: strictJSON}
	}
	return schemas, nil
}

// convertToStrictSchema inlines references and omits length limits, which strict mode rejects.
func convertToStrictSchema(schema *openapi3.Schema) map[string]any {
	strict := map[string]any{"type": schema.Type}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		properties := map[string]any{}
		for name, property := range schema.Properties {
			properties[name] = convertToStrictSchema(property.Value)
		}
		strict["properties"] = properties
		strict["required"] = schema.Required
		strict["additionalProperties"] = false
	case schema.Type.Is(openapi3.TypeArray):
		strict["items"] = convertToStrictSchema(schema.Items.Value)
	case len(schema.Enum) > 0:
		strict["enum"] = schema.Enum
	}
	return strict
}
