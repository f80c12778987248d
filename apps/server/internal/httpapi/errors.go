package httpapi

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"basteline/server/api"
	"basteline/server/internal/provider"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

const retryAfterSeconds = "30"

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
	{quota.ErrExhausted, http.StatusTooManyRequests, api.ErrorCodeQuotaExhausted},
	{quota.ErrReserved, http.StatusServiceUnavailable, api.ErrorCodeQuotaReserved},
	{provider.ErrFailed, http.StatusBadGateway, api.ErrorCodeProviderFailed},
	{review.ErrUnreadableReply, http.StatusBadGateway, api.ErrorCodeUnreadableReply},
}

// handleErrors adapts a handler that returns an error. It is the only writer of error responses.
func handleErrors(handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := handler(c)
		if err == nil {
			return
		}
		response := convertToResponseError(err)
		if response.status == http.StatusServiceUnavailable {
			c.Header("Retry-After", retryAfterSeconds)
		}
		c.AbortWithStatusJSON(response.status, response.body)
	}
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
