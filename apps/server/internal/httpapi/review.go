package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"basteline/server/api"
	"basteline/server/internal/review"
)

// Reviewer creates a review or a comparison.
type Reviewer interface {
	CreateReview(ctx context.Context, input review.Input) (api.ReviewResult, error)
}

func (h Handlers) createReviewHandler(kind api.ReviewKind) func(*gin.Context) error {
	return func(c *gin.Context) error {
		installID, err := readInstallID(c)
		if err != nil {
			return err
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
		input, err := readReviewInput(c.Request, kind)
		if err != nil {
			return err
		}

		ctx := c.Request.Context()
		reservation, err := h.Quota.Reserve(ctx, installID)
		if err != nil {
			return err
		}
		result, err := h.Reviewer.CreateReview(ctx, input)
		if err != nil {
			// The release must also run after a client disconnect has cancelled ctx.
			return errors.Join(err, h.Quota.Release(context.WithoutCancel(ctx), reservation))
		}
		usage, err := h.Quota.Commit(context.WithoutCancel(ctx), reservation)
		if err != nil {
			return err
		}
		result.Quota = h.convertUsage(usage)
		c.JSON(http.StatusOK, result)
		return nil
	}
}
