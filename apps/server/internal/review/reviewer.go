// Package review turns a selection from one or two fittings into a validated fit review.
package review

import (
	"context"
	"errors"
	"fmt"
	"time"

	"basteline/server/api"
	"basteline/server/internal/provider"
)

const (
	// Timeout covers a provider call and its retry. It leaves time for the upload inside the app's 60 s timeout.
	Timeout = 50 * time.Second

	retryDelay = 250 * time.Millisecond
)

// ErrTimeout means that no valid reply arrived within Timeout.
var ErrTimeout = errors.New("provider call timed out")

// Input is one review or comparison request with its JPEG photos.
// Request must follow the ReviewRequest schema.
type Input struct {
	Request       api.ReviewRequest
	Photos        [][]byte
	ComparePhotos [][]byte
}

// Output is the outcome of CreateReview.
type Output struct {
	// Result is valid only without an error. The caller sets its Quota.
	Result api.ReviewResult
	// Usage sums the provider calls, failed ones included.
	Usage provider.TokenUsage
}

// ProviderClient prepares the call that sends a prompt to a model.
type ProviderClient interface {
	PrepareCall(ctx context.Context, prompt provider.Prompt) (provider.Call, error)
}

// AuthorizeFunc runs before each provider call and prevents it by returning an error.
type AuthorizeFunc func(ctx context.Context) error

// Reviewer creates reviews and comparisons. It is safe for concurrent use.
type Reviewer struct {
	client ProviderClient
}

// NewReviewer returns a Reviewer that sends its prompts to client.
func NewReviewer(client ProviderClient) *Reviewer {
	return &Reviewer{client: client}
}

// CreateReview calls the provider and validates its reply. It retries once after a transient
// failure or a malformed reply. Its error is safe to log.
func (r *Reviewer) CreateReview(ctx context.Context, input Input, authorizeCall AuthorizeFunc) (Output, error) {
	// A later use of input would keep its photos in memory during the call.
	kind := input.Request.Kind
	prompt, err := BuildPrompt(input)
	if err != nil {
		return Output{}, err
	}
	ctx, cancel := context.WithTimeoutCause(ctx, Timeout, ErrTimeout)
	defer cancel()
	call, err := r.client.PrepareCall(ctx, prompt)
	if err != nil {
		return Output{}, err
	}
	if err := authorizeCall(ctx); err != nil {
		return Output{}, err
	}

	var output Output
	isRetryable, err := callProvider(ctx, call, kind, &output)
	// If the retry is refused, the first failure is the one to report.
	if isRetryable && waitBeforeRetry(ctx) == nil && authorizeCall(ctx) == nil {
		_, err = callProvider(ctx, call, kind, &output)
	}
	if ctx.Err() != nil {
		return output, context.Cause(ctx)
	}
	return output, err
}

// callProvider makes one call, adds its token usage to output and sets output.Result.
func callProvider(ctx context.Context, call provider.Call, kind api.ReviewKind, output *Output) (isRetryable bool, err error) {
	completion, err := call(ctx)
	if err != nil {
		return errors.Is(err, provider.ErrTransient), err
	}
	output.Usage.PromptTokens += completion.Usage.PromptTokens
	output.Usage.CompletionTokens += completion.Usage.CompletionTokens
	if completion.StopCause != "" {
		// The same prompt would stop for the same cause, at the same cost.
		return false, fmt.Errorf("%w: stop cause %s", ErrUnreadableReply, completion.StopCause)
	}
	output.Result, err = parseReply(completion.Text, kind)
	return err != nil, err
}

func waitBeforeRetry(ctx context.Context) error {
	select {
	case <-time.After(retryDelay):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
