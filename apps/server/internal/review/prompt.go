package review

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"text/template"

	"basteline/server/api"
	"basteline/server/internal/provider"
)

//go:embed system_prompt.md
var systemPromptText string

var (
	systemPromptTemplate = template.Must(template.New("system_prompt.md").Parse(systemPromptText))

	languageNames = map[api.Language]string{api.LanguageEn: "English", api.LanguageZh: "Simplified Chinese"}
	unitNames     = map[api.MeasurementUnit]string{api.MeasurementUnitCm: "centimetres", api.MeasurementUnitIn: "inches"}
)

func buildPrompt(input Input, schema replySchema) (provider.Prompt, error) {
	var systemMessage strings.Builder
	err := systemPromptTemplate.Execute(&systemMessage, map[string]string{
		"LanguageName": languageNames[cmp.Or(input.Request.Language, api.LanguageEn)],
		"UnitName":     unitNames[cmp.Or(input.Request.Unit, api.MeasurementUnitCm)],
		"ReplySchema":  string(schema.strictJSON),
	})
	if err != nil {
		return provider.Prompt{}, fmt.Errorf("render system prompt: %w", err)
	}
	requestJSON, err := json.Marshal(input.Request)
	if err != nil {
		return provider.Prompt{}, fmt.Errorf("encode request: %w", err)
	}

	parts := []provider.Part{{Text: string(requestJSON)}}
	parts = appendPhotoParts(parts, "fields", input.Photos)
	parts = appendPhotoParts(parts, "compareFields", input.ComparePhotos)
	return provider.Prompt{SystemMessage: systemMessage.String(), UserParts: parts, ReplySchema: schema.strictJSON}, nil
}

func appendPhotoParts(parts []provider.Part, fieldsName string, photos [][]byte) []provider.Part {
	for index, photo := range photos {
		label := fmt.Sprintf("Photo %d of %s:", index+1, fieldsName)
		parts = append(parts, provider.Part{Text: label}, provider.Part{JPEG: photo})
	}
	return parts
}
