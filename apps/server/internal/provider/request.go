package provider

import (
	"encoding/base64"
	"encoding/json"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/shared"
)

// ResponseFormat selects the response_format of a request.
type ResponseFormat string

// The response formats. ResponseFormatNone omits the property, for providers that reject it.
const (
	ResponseFormatJSONSchema ResponseFormat = "json_schema"
	ResponseFormatJSONObject ResponseFormat = "json_object"
	ResponseFormatNone       ResponseFormat = "none"
)

// MaxTokensParameter names the request property that limits the length of a reply.
type MaxTokensParameter string

// The two names that providers use for the limit.
const (
	ParameterMaxTokens           MaxTokensParameter = "max_tokens"
	ParameterMaxCompletionTokens MaxTokensParameter = "max_completion_tokens"
)

// Part is one piece of the user message: a JPEG image if JPEG is set, otherwise Text.
type Part struct {
	Text string
	JPEG []byte
}

// Prompt is one request for a JSON reply that follows ReplySchema.
type Prompt struct {
	SystemMessage string
	UserParts     []Part
	ReplySchema   json.RawMessage
}

func buildRequest(options Options, prompt Prompt) openai.ChatCompletionNewParams {
	request := openai.ChatCompletionNewParams{
		Model: options.Model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(prompt.SystemMessage),
			openai.UserMessage(convertParts(prompt.UserParts)),
		},
	}
	if options.MaxTokensParameter == ParameterMaxCompletionTokens {
		request.MaxCompletionTokens = openai.Int(int64(options.MaxTokens))
	} else {
		request.MaxTokens = openai.Int(int64(options.MaxTokens))
	}
	switch options.ResponseFormat {
	case ResponseFormatJSONSchema:
		request.ResponseFormat.OfJSONSchema = &shared.ResponseFormatJSONSchemaParam{
			JSONSchema: shared.ResponseFormatJSONSchemaJSONSchemaParam{
				Name:   "fit_review",
				Strict: openai.Bool(true),
				Schema: prompt.ReplySchema,
			},
		}
	case ResponseFormatJSONObject:
		request.ResponseFormat.OfJSONObject = &shared.ResponseFormatJSONObjectParam{}
	}
	return request
}

func convertParts(parts []Part) []openai.ChatCompletionContentPartUnionParam {
	converted := make([]openai.ChatCompletionContentPartUnionParam, len(parts))
	for index, part := range parts {
		if part.JPEG == nil {
			converted[index] = openai.TextContentPart(part.Text)
			continue
		}
		converted[index] = openai.ImageContentPart(openai.ChatCompletionContentPartImageImageURLParam{
			URL: "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(part.JPEG),
		})
	}
	return converted
}
