// Package provider calls a vision model over the OpenAI-compatible Chat Completions protocol.
package provider

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"github.com/openai/openai-go/v3/shared"
)

// ErrFailed means that the provider was unreachable or answered with an error.
var ErrFailed = errors.New("provider call failed")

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

// Options select the provider and the model.
type Options struct {
	BaseURL string
	APIKey  string
	Model   string
}

// Client sends prompts to one model. It is safe for concurrent use.
type Client struct {
	completions openai.ChatCompletionService
	model       string
}

// NewClient returns a Client for options.
func NewClient(options Options) *Client {
	// openai.NewClient would read OPENAI_* variables and could send that key to another provider.
	return &Client{
		completions: openai.NewChatCompletionService(
			option.WithBaseURL(options.BaseURL),
			option.WithAPIKey(options.APIKey),
			option.WithMaxRetries(0),
		),
		model: options.Model,
	}
}

// Complete returns the text of the model's reply, which is empty if the reply has no choices.
func (c *Client) Complete(ctx context.Context, prompt Prompt) (string, error) {
	completion, err := c.completions.New(ctx, openai.ChatCompletionNewParams{
		Model: c.model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(prompt.SystemMessage),
			openai.UserMessage(convertParts(prompt.UserParts)),
		},
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONSchema: &shared.ResponseFormatJSONSchemaParam{
				JSONSchema: shared.ResponseFormatJSONSchemaJSONSchemaParam{
					Name:   "fit_review",
					Strict: openai.Bool(true),
					Schema: prompt.ReplySchema,
				},
			},
		},
	})
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrFailed, err)
	}
	if len(completion.Choices) == 0 {
		return "", nil
	}
	return completion.Choices[0].Message.Content, nil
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
