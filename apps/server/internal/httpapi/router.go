// Package httpapi serves the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"basteline/server/api"
)

// Pinger reports whether the database is reachable.
type Pinger interface {
	Ping(ctx context.Context) error
}

// Handlers holds the dependencies of the routes.
type Handlers struct {
	Database     Pinger
	Quota        QuotaStore
	Reviewer     Reviewer
	ProviderName string
}

// NewRouter returns the API's router. The options are applied before any route is registered.
func NewRouter(handlers Handlers, options ...gin.OptionFunc) *gin.Engine {
	router := gin.New(options...)
	router.GET("/healthz", handleErrors(handlers.getHealth))
	router.GET("/quota", handleErrors(handlers.getQuota))
	router.POST("/review", handleErrors(handlers.createReviewHandler(api.ReviewKindReview)))
	router.POST("/compare", handleErrors(handlers.createReviewHandler(api.ReviewKindCompare)))
	router.NoRoute(handleErrors(func(*gin.Context) error {
		return newResponseError(http.StatusNotFound, api.ErrorCodeNotFound, "route does not exist")
	}))
	return router
}

func (h Handlers) getHealth(c *gin.Context) error {
	if err := h.Database.Ping(c.Request.Context()); err != nil {
		return newResponseError(http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable, "database is unreachable")
	}
	c.Status(http.StatusNoContent)
	return nil
}
