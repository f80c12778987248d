package httpapi

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"basteline/server/api"
	"basteline/server/internal/review"
)

func (h Handlers) createReviewHandler(kind api.ReviewKind) func(*gin.Context) error {
	return func(c *gin.Context) error {
		installID, err := readInstallID(c)
		if err != nil {
			return err
		}
		if err := h.AddressLimiter.CountRequest(getClientAddress(c)); err != nil {
			return err
		}
		if !h.ReviewSemaphore.TryAcquire(1) {
			return newResponseError(http.StatusServiceUnavailable, api.ErrorCodeServerBusy, "limit of AI calls in flight is reached")
		}
		defer h.ReviewSemaphore.Release(1)

		input, err := readReviewInput(c.Request, kind)
		if err != nil {
			return err
		}
		result, err := h.createCountedReview(c, installID, input)
		if err != nil {
			return err
		}
		c.JSON(http.StatusOK, result)
		return nil
	}
}

// createCountedReview reserves quota, creates the review and counts it only if it succeeds.
func (h Handlers) createCountedReview(c *gin.Context, installID uuid.UUID, input review.Input) (api.ReviewResult, error) {
	// A client disconnect must not interrupt a quota write, which would orphan the reservation.
	quotaContext := context.WithoutCancel(c.Request.Context())
	reservation, err := h.Quota.Reserve(quotaContext, installID)
	if err != nil {
		return api.ReviewResult{}, err
	}
	isCommitted := false
	defer func() {
		if isCommitted {
			return
		}
		if err := h.Quota.Release(quotaContext, reservation); err != nil {
			addLogAttributes(c, "release_error", err.Error())
		}
	}()

	output, err := h.Reviewer.CreateReview(c.Request.Context(), input, func(ctx context.Context) error {
		return h.countProviderCall(ctx, getClientAddress(c))
	})
	addLogAttributes(c, "prompt_tokens", output.Usage.PromptTokens, "completion_tokens", output.Usage.CompletionTokens)
	if err != nil {
		return api.ReviewResult{}, err
	}
	usage, err := h.Quota.Commit(quotaContext, reservation)
	if err != nil {
		return api.ReviewResult{}, err
	}
	isCommitted = true
	output.Result.Quota = h.convertUsage(usage)
	return output.Result, nil
}

// countProviderCall counts a call against the address limit and the global limit, or against neither.
func (h Handlers) countProviderCall(ctx context.Context, address netip.Addr) error {
	if err := h.AddressLimiter.CountProviderCall(address); err != nil {
		return err
	}
	if err := h.Quota.CountProviderCall(ctx); err != nil {
		h.AddressLimiter.RevertProviderCall(address)
		return err
	}
	return nil
}

// getClientAddress returns the zero address if the client has none, so such clients share one limit.
func getClientAddress(c *gin.Context) netip.Addr {
	address, _ := netip.ParseAddr(c.ClientIP())
	return address
}
