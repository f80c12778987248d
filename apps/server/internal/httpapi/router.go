// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"basteline/server/api"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

// Handlers holds the dependencies of the routes.
type Handlers struct {
	Quota          *quota.Store
	AddressLimiter *quota.AddressLimiter
	// ReviewSemaphore caps the AI requests in flight, and with them the photos in memory.
	ReviewSemaphore *semaphore.Weighted
	Reviewer        *review.Reviewer
	ProviderName    string
	Logger          *slog.Logger
	Now             func() time.Time
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the API's router. It reads X-Forwarded-For only from trustedProxies.
// The options are applied before any route is registered.
func NewRouter(h Handlers, trustedProxies []string, options ...gin.OptionFunc) (*gin.Engine, error) {
	router := gin.New(options...)
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	// With a writer, Gin's recovery would log the request headers.
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, h.handlePanic))

	router.GET("/healthz", h.handleErrors(h.getHealth))
	router.GET("/quota", h.handleErrors(h.getQuota))
	router.POST("/review", h.handleErrors(h.createReviewHandler(api.ReviewKindReview)))
	router.POST("/compare", h.handleErrors(h.createReviewHandler(api.ReviewKindCompare)))
	router.NoRoute(h.handleErrors(func(*gin.Context) error {
		return newResponseError(http.StatusNotFound, api.ErrorCodeNotFound, "route does not exist")
	}))
	return router, nil
}

func (h Handlers) getHealth(c *gin.Context) error {
	if err := h.Quota.CheckConnection(c.Request.Context()); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}
