package review

import (
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	orderedmap "github.com/pb33f/ordered-map/v2"

	"basteline/server/api"
)

// buildReplySchema returns the part of the contract's ReviewResult that the model writes, so
// sections, body areas and length limits are defined only in openapi.yaml.
func buildReplySchema(kind api.ReviewKind) *openapi3.Schema {
	result := api.GetSchema("ReviewResult")
	names := slices.DeleteFunc(slices.Clone(result.Required), func(name string) bool { return name == "quota" })
	if kind == api.ReviewKindCompare {
		names = append(names, "summary")
	}
	schema := openapi3.NewObjectSchema().WithRequired(names)
	for _, name := range names {
		schema.WithPropertyRef(name, result.Properties[name])
	}
	return schema
}

// convertToStrictSchema returns the subset of JSON Schema that providers accept as a strict
// response format: no references, no length limits and no optional properties.
func convertToStrictSchema(schema *openapi3.Schema) map[string]any {
	strict := map[string]any{"type": schema.Type}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		// A model writes properties in schema order, and evidence must precede its conclusions.
		properties := orderedmap.New[string, any]()
		for _, name := range schema.Required {
			properties.Set(name, convertToStrictSchema(schema.Properties[name].Value))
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
