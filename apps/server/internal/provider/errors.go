package provider

import (
	"context"
	"errors"
	"fmt"
	"net/http"
)

var (
	// ErrFailed means that the provider was unreachable or answered with an error.
	ErrFailed = errors.New("provider call failed")
	// ErrTransient is an ErrFailed that a retry can resolve.
	ErrTransient = fmt.Errorf("%w transiently", ErrFailed)
	// ErrBusy means that the provider answered with status 429.
	ErrBusy = errors.New("provider is limiting calls")
)

// classifyError never includes the response body, which can echo the prompt or the API key.
func classifyError(ctx context.Context, err error, response *http.Response) error {
	switch {
	case ctx.Err() != nil:
		return ctx.Err()
	case response == nil:
		return fmt.Errorf("%w: %w", ErrTransient, err)
	case response.StatusCode == http.StatusTooManyRequests:
		return ErrBusy
	case response.StatusCode == http.StatusRequestTimeout, response.StatusCode >= http.StatusInternalServerError:
		return fmt.Errorf("%w: status %d", ErrTransient, response.StatusCode)
	case response.StatusCode >= http.StatusBadRequest:
		return fmt.Errorf("%w: status %d", ErrFailed, response.StatusCode)
	default:
		return fmt.Errorf("%w: status %d without a readable chat completion", ErrFailed, response.StatusCode)
	}
}
