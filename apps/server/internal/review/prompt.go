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
	systemPromptTemplate = template.Must(template.New("system_prompt.md").Option("missingkey=error").Parse(systemPromptText))

	languageNames = map[api.Language]string{api.LanguageEn: "English", api.LanguageZh: "Simplified Chinese"}
	unitNames     = map[api.MeasurementUnit]string{api.MeasurementUnitCm: "centimetres", api.MeasurementUnitIn: "inches"}
)

// photoLabel precedes each photo in the user message. system_prompt.md describes its properties.
type photoLabel struct {
	Photo   int    `json:"photo"`
	Fitting string `json:"fitting"`
	Round   int    `json:"round,omitempty"`
	api.PhotoDetail
}

// BuildPrompt returns the prompt for input. The user's text appears only in JSON values of the user message.
func BuildPrompt(input Input) (provider.Prompt, error) {
	request := input.Request
	replySchema, err := json.Marshal(convertToStrictSchema(buildReplySchema(request.Kind)))
	if err != nil {
		return provider.Prompt{}, fmt.Errorf("encode reply schema: %w", err)
	}
	var systemMessage strings.Builder
	err = systemPromptTemplate.Execute(&systemMessage, map[string]any{
		"IsComparison":   request.Kind == api.ReviewKindCompare,
		"IsChinese":      request.Language == api.LanguageZh,
		"LanguageName":   languageNames[cmp.Or(request.Language, api.LanguageEn)],
		"UnitName":       unitNames[cmp.Or(request.Unit, api.MeasurementUnitCm)],
		"MaxTitleLength": getIssueMaxLength("title"),
		"ReplySchema":    string(replySchema),
	})
	if err != nil {
		return provider.Prompt{}, fmt.Errorf("render system prompt: %w", err)
	}

	parts, err := appendFittingParts(nil, "fields", request.Fields, input.Photos)
	if err == nil && request.Kind == api.ReviewKindCompare {
		parts, err = appendFittingParts(parts, "compareFields", request.CompareFields, input.ComparePhotos)
	}
	if err != nil {
		return provider.Prompt{}, fmt.Errorf("encode user message: %w", err)
	}
	return provider.Prompt{SystemMessage: systemMessage.String(), UserParts: parts, ReplySchema: replySchema}, nil
}

// appendFittingParts appends the fitting's fields, then each photo after its label.
func appendFittingParts(parts []provider.Part, fittingName string, fields api.FittingFields, photos [][]byte) ([]provider.Part, error) {
	photoDetails := make([]api.PhotoDetail, len(photos))
	copy(photoDetails, fields.PhotoDetails)
	fields.PhotoDetails = nil

	fieldsJSON, err := json.Marshal(map[string]api.FittingFields{fittingName: fields})
	if err != nil {
		return nil, err
	}
	parts = append(parts, provider.Part{Text: string(fieldsJSON)})
	for index, photo := range photos {
		label := photoLabel{Photo: index + 1, Fitting: fittingName, Round: fields.Round, PhotoDetail: photoDetails[index]}
		labelJSON, err := json.Marshal(label)
		if err != nil {
			return nil, err
		}
		parts = append(parts, provider.Part{Text: string(labelJSON)}, provider.Part{JPEG: photo})
	}
	return parts, nil
}
