// Package review turns a selection from one or two fittings into a validated fit review.
package review

import (
	"context"
	"time"

	"basteline/server/api"
	"basteline/server/internal/provider"
)

// providerTimeout leaves time for the upload inside the app's 60 s timeout.
const providerTimeout = 50 * time.Second

// Input is one review or comparison request with its JPEG photos.
type Input struct {
	Request       api.ReviewRequest
	Photos        [][]byte
	ComparePhotos [][]byte
}

// Completer returns a model's reply to a prompt.
type Completer interface {
	Complete(ctx context.Context, prompt provider.Prompt) (string, error)
}

// Reviewer creates reviews and comparisons. It is safe for concurrent use.
type Reviewer struct {
	completer Completer
	schemas   map[api.ReviewKind]replySchema
}

// NewReviewer returns a Reviewer that sends its prompts to completer.
func NewReviewer(completer Completer) (*Reviewer, error) {
	schemas, err := loadReplySchemas()
	if err != nil {
		return nil, err
	}
	return &Reviewer{completer: completer, schemas: schemas}, nil
}

// CreateReview calls the provider and returns its validated reply. The caller sets Quota.
func (r *Reviewer) CreateReview(ctx context.Context, input Input) (api.ReviewResult, error) {
	schema := r.schemas[input.Request.Kind]
	prompt, err := buildPrompt(input, schema)
	if err != nil {
		return api.ReviewResult{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	reply, err := r.completer.Complete(ctx, prompt)
	if err != nil {
		return api.ReviewResult{}, err
	}
	return parseReply(reply, schema)
}
