// Package provider calls a vision model over the OpenAI-compatible Chat Completions protocol.
package provider

import (
	"context"
	"fmt"
	"net/http"
	"runtime"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"golang.org/x/sync/semaphore"
)

const maxResponseBytes = 1 << 20

// Options select the provider, the model and the variant of the protocol.
type Options struct {
	BaseURL        string
	APIKey         string
	Model          string
	ResponseFormat ResponseFormat
	// MaxTokensParameter is the request property that carries MaxTokens.
	MaxTokensParameter MaxTokensParameter
	MaxTokens          int
}

// TokenUsage holds the token counts that the provider reported.
type TokenUsage struct {
	PromptTokens     int64
	CompletionTokens int64
}

// Completion is a model's reply.
type Completion struct {
	// Text is empty if the reply has no choices or null content.
	Text string
	// StopCause is "refusal", "length" or "content_filter" if the model did not finish its reply.
	StopCause string
	Usage     TokenUsage
}

// Call sends an encoded prompt. Each invocation is exactly one provider call. Its error is safe to log.
type Call func(ctx context.Context) (Completion, error)

// Client sends prompts to one model. It is safe for concurrent use.
type Client struct {
	completions openai.ChatCompletionService
	options     Options
	// Encoding makes several temporary copies of each photo, so only one encoding runs per processor.
	encodingSemaphore *semaphore.Weighted
}

// NewClient returns a Client for options.
func NewClient(options Options) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = transport.MaxIdleConns
	// openai.NewClient would read OPENAI_* variables and could send that key to another provider.
	return &Client{
		completions: openai.NewChatCompletionService(
			option.WithBaseURL(options.BaseURL),
			option.WithAPIKey(options.APIKey),
			option.WithHTTPClient(&http.Client{Transport: transport}),
			option.WithMaxRetries(0),
			option.WithMiddleware(limitResponseSize),
		),
		options:           options,
		encodingSemaphore: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0))),
	}
}

// PrepareCall encodes prompt once. The Call does not retain prompt, so its photos can be freed
// while the provider works.
func (c *Client) PrepareCall(ctx context.Context, prompt Prompt) (Call, error) {
	if err := c.encodingSemaphore.Acquire(ctx, 1); err != nil {
		return nil, context.Cause(ctx)
	}
	defer c.encodingSemaphore.Release(1)
	body, err := buildRequest(c.options, prompt).MarshalJSON()
	if err != nil {
		return nil, fmt.Errorf("encode provider request: %w", err)
	}
	return func(ctx context.Context) (Completion, error) { return c.sendRequest(ctx, body) }, nil
}

func (c *Client) sendRequest(ctx context.Context, body []byte) (Completion, error) {
	var response *http.Response
	reply, err := c.completions.New(ctx, openai.ChatCompletionNewParams{},
		option.WithRequestBody("application/json", body), option.WithResponseInto(&response))
	if err != nil {
		return Completion{}, classifyError(ctx, err, response)
	}
	completion := Completion{
		Usage: TokenUsage{PromptTokens: reply.Usage.PromptTokens, CompletionTokens: reply.Usage.CompletionTokens},
	}
	if len(reply.Choices) == 0 {
		return completion, nil
	}
	choice := reply.Choices[0]
	completion.Text = choice.Message.Content
	switch {
	case choice.Message.Refusal != "":
		completion.StopCause = "refusal"
	case choice.FinishReason == "length", choice.FinishReason == "content_filter":
		completion.StopCause = choice.FinishReason
	}
	return completion, nil
}

func limitResponseSize(request *http.Request, next option.MiddlewareNext) (*http.Response, error) {
	response, err := next(request)
	if err == nil {
		response.Body = http.MaxBytesReader(nil, response.Body, maxResponseBytes)
	}
	return response, err
}
