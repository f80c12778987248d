package review

import (
	"context"
	"math"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/provider"
)

// fakeResponse arrives after delay on the fake clock of synctest.
type fakeResponse struct {
	completion provider.Completion
	err        error
	delay      time.Duration
}

var (
	callUsage         = provider.TokenUsage{PromptTokens: 10, CompletionTokens: 1}
	validResponse     = fakeResponse{completion: provider.Completion{Text: emptyReply, Usage: callUsage}}
	malformedResponse = fakeResponse{completion: provider.Completion{Text: "{", Usage: callUsage}}
	stoppedResponse   = fakeResponse{completion: provider.Completion{Text: emptyReply, StopCause: "length"}}
	transientFailure  = fakeResponse{err: provider.ErrTransient}
)

type fakeClient struct {
	responses []fakeResponse
	callCount int
}

func (f *fakeClient) PrepareCall(context.Context, provider.Prompt) (provider.Call, error) {
	return func(ctx context.Context) (provider.Completion, error) {
		response := f.responses[f.callCount]
		f.callCount++
		select {
		case <-time.After(response.delay):
			return response.completion, response.err
		case <-ctx.Done():
			return provider.Completion{}, ctx.Err()
		}
	}, nil
}

type reviewOutcome struct {
	Output
	err       error
	callCount int
	duration  time.Duration
}

// runReview refuses every call after the first authorizedCount with assert.AnError.
func runReview(t *testing.T, authorizedCount int, responses ...fakeResponse) (outcome reviewOutcome) {
	synctest.Test(t, func(t *testing.T) {
		client := &fakeClient{responses: responses}
		startTime := time.Now()
		outcome.Output, outcome.err = NewReviewer(client).CreateReview(t.Context(), reviewInput, func(context.Context) error {
			if client.callCount >= authorizedCount {
				return assert.AnError
			}
			return nil
		})
		outcome.callCount, outcome.duration = client.callCount, time.Since(startTime)
	})
	return outcome
}

func TestCreateReviewRetriesOnlyOnceAndOnlyWhenItCanHelp(t *testing.T) {
	for name, testCase := range map[string]struct {
		responses     []fakeResponse
		expectedError error
	}{
		"success":                {[]fakeResponse{validResponse}, nil},
		"transient failure":      {[]fakeResponse{transientFailure, validResponse}, nil},
		"malformed reply":        {[]fakeResponse{malformedResponse, validResponse}, nil},
		"two transient failures": {[]fakeResponse{transientFailure, transientFailure}, provider.ErrFailed},
		"two malformed replies":  {[]fakeResponse{malformedResponse, malformedResponse}, ErrUnreadableReply},
		"permanent failure":      {[]fakeResponse{{err: provider.ErrFailed}}, provider.ErrFailed},
		"busy provider":          {[]fakeResponse{{err: provider.ErrBusy}}, provider.ErrBusy},
		"stopped reply":          {[]fakeResponse{stoppedResponse}, ErrUnreadableReply},
	} {
		t.Run(name, func(t *testing.T) {
			outcome := runReview(t, math.MaxInt, testCase.responses...)

			require.ErrorIs(t, outcome.err, testCase.expectedError)
			assert.Len(t, testCase.responses, outcome.callCount)
		})
	}
}

func TestOneDeadlineCoversTheCallAndItsRetry(t *testing.T) {
	slowFailure := fakeResponse{err: provider.ErrTransient, delay: 30 * time.Second}

	outcome := runReview(t, math.MaxInt, slowFailure, slowFailure)

	require.ErrorIs(t, outcome.err, ErrTimeout)
	assert.Equal(t, 50*time.Second, outcome.duration)
}

func TestRefusedCallDoesNotReachTheProvider(t *testing.T) {
	outcome := runReview(t, 0, validResponse)

	require.ErrorIs(t, outcome.err, assert.AnError)
	assert.Zero(t, outcome.callCount)
}

func TestRefusedRetryReportsTheFirstFailure(t *testing.T) {
	assert.ErrorIs(t, runReview(t, 1, transientFailure, validResponse).err, provider.ErrTransient)
}

func TestUsageSumsFailedCalls(t *testing.T) {
	outcome := runReview(t, math.MaxInt, malformedResponse, malformedResponse)

	assert.Equal(t, provider.TokenUsage{PromptTokens: 20, CompletionTokens: 2}, outcome.Usage)
}
