package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"basteline/server/api"
	"basteline/server/internal/provider"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

const (
	defaultRetryDelay = 30 * time.Second
	// statusClientClosedRequest keeps disconnects apart from server failures in the log, as in nginx.
	statusClientClosedRequest = 499
)

// responseError is a failure whose message is safe to send to the client.
type responseError struct {
	status int
	body   api.Error
}

func newResponseError(status int, code api.ErrorCode, format string, arguments ...any) *responseError {
	return &responseError{status: status, body: api.Error{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

func (e *responseError) Error() string {
	return e.body.Message
}

var sentinelResponses = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{context.Canceled, statusClientClosedRequest, api.ErrorCodeRequestTimeout},
	{quota.ErrExhausted, http.StatusTooManyRequests, api.ErrorCodeQuotaExhausted},
	{quota.ErrReserved, http.StatusServiceUnavailable, api.ErrorCodeQuotaReserved},
	{quota.ErrAddressRateLimit, http.StatusServiceUnavailable, api.ErrorCodeRateLimited},
	{quota.ErrAddressDailyLimit, http.StatusServiceUnavailable, api.ErrorCodeRateLimited},
	{quota.ErrGlobalLimit, http.StatusServiceUnavailable, api.ErrorCodeGlobalLimitReached},
	{quota.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable},
	{provider.ErrBusy, http.StatusServiceUnavailable, api.ErrorCodeProviderBusy},
	{provider.ErrFailed, http.StatusBadGateway, api.ErrorCodeProviderFailed},
	{review.ErrTimeout, http.StatusGatewayTimeout, api.ErrorCodeProviderTimeout},
	{review.ErrUnreadableReply, http.StatusBadGateway, api.ErrorCodeUnreadableReply},
}

// handleErrors adapts a handler that returns an error.
func (h Handlers) handleErrors(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			h.writeError(c, err)
		}
	}
}

// handlePanic omits the panic value from the log, since it can hold request data.
func (h Handlers) handlePanic(c *gin.Context, value any) {
	h.writeError(c, fmt.Errorf("panic of type %T: %s", value, debug.Stack()))
}

// writeError is the only writer of error responses.
func (h Handlers) writeError(c *gin.Context, err error) {
	response := convertToResponseError(err)
	addLogAttributes(c, "error_code", response.body.Code)
	if response.status >= http.StatusInternalServerError {
		addLogAttributes(c, "cause", err.Error())
	}
	if response.status == http.StatusServiceUnavailable || response.status == http.StatusTooManyRequests {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(h.getRetryDelay(err).Seconds()))))
	}
	c.AbortWithStatusJSON(response.status, response.body)
}

func (h Handlers) getRetryDelay(err error) time.Duration {
	if errors.Is(err, quota.ErrExhausted) || errors.Is(err, quota.ErrAddressDailyLimit) || errors.Is(err, quota.ErrGlobalLimit) {
		now := h.Now()
		return quota.GetResetTime(now).Sub(now)
	}
	return defaultRetryDelay
}

func convertToResponseError(err error) *responseError {
	if response, ok := errors.AsType[*responseError](err); ok {
		return response
	}
	for _, entry := range sentinelResponses {
		if errors.Is(err, entry.sentinel) {
			return newResponseError(entry.status, entry.code, "%s", entry.sentinel)
		}
	}
	return newResponseError(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
}
