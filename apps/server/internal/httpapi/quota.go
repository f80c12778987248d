package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"basteline/server/api"
	"basteline/server/internal/quota"
)

// QuotaStore reserves and counts AI calls.
type QuotaStore interface {
	GetUsage(ctx context.Context, installID uuid.UUID) (quota.Usage, error)
	Reserve(ctx context.Context, installID uuid.UUID) (quota.Reservation, error)
	Commit(ctx context.Context, reservation quota.Reservation) (quota.Usage, error)
	Release(ctx context.Context, reservation quota.Reservation) error
}

func (h Handlers) getQuota(c *gin.Context) error {
	installID, err := readInstallID(c)
	if err != nil {
		return err
	}
	usage, err := h.Quota.GetUsage(c.Request.Context(), installID)
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, h.convertUsage(usage))
	return nil
}

func (h Handlers) convertUsage(usage quota.Usage) api.Quota {
	return api.Quota{
		Date:         usage.Date.Format(time.DateOnly),
		Used:         usage.Used,
		Limit:        usage.Limit,
		ResetsAt:     usage.ResetsAt(),
		ProviderName: h.ProviderName,
	}
}

func readInstallID(c *gin.Context) (uuid.UUID, error) {
	installID, err := uuid.Parse(c.GetHeader("X-Install-Id"))
	if err != nil {
		return uuid.Nil, newResponseError(http.StatusBadRequest, api.ErrorCodeInvalidInstallID, "header X-Install-Id is not a UUID")
	}
	return installID, nil
}
