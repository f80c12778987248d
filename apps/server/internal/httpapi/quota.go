package httpapi

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"basteline/server/api"
	"basteline/server/internal/quota"
)

func (h Handlers) getQuota(c *gin.Context) error {
	installID, err := readInstallID(c)
	if err != nil {
		return err
	}
	usage, err := h.Quota.GetUsage(c.Request.Context(), installID)
	if err != nil {
		return err
	}
	// Every install requests the same URL, so no cache may keep the response.
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, h.convertUsage(usage))
	return nil
}

func (h Handlers) convertUsage(usage quota.Usage) api.Quota {
	return api.Quota{
		Date:         usage.Date.Format(time.DateOnly),
		Used:         usage.Used,
		Limit:        usage.Limit,
		ResetsAt:     quota.GetResetTime(usage.Date),
		ProviderName: h.ProviderName,
	}
}

func readInstallID(c *gin.Context) (uuid.UUID, error) {
	header := c.GetHeader("X-Install-Id")
	installID, err := uuid.Parse(header)
	// uuid.Parse also accepts a URN, missing hyphens and any pair of enclosing characters.
	if err != nil || !strings.EqualFold(header, installID.String()) {
		return uuid.Nil, newResponseError(http.StatusBadRequest, api.ErrorCodeInvalidInstallID, "header X-Install-Id is not a UUID")
	}
	return installID, nil
}
