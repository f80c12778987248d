package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const logAttributesKey = "logAttributes"

// logRequest writes one line per request. It logs nothing that the client chose: the request ID
// is generated here, and the route is the registered pattern, not the requested path.
func (h Handlers) logRequest(c *gin.Context) {
	startTime := h.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)

	c.Next()

	level := slog.LevelInfo
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	attributes := []any{
		"request_id", requestID,
		"route", c.FullPath(),
		"status", c.Writer.Status(),
		"duration_ms", h.Now().Sub(startTime).Milliseconds(),
	}
	h.Logger.Log(c.Request.Context(), level, "request", append(attributes, getLogAttributes(c)...)...)
}

// addLogAttributes adds key-value pairs to the request's log line.
func addLogAttributes(c *gin.Context, attributes ...any) {
	c.Set(logAttributesKey, append(getLogAttributes(c), attributes...))
}

func getLogAttributes(c *gin.Context) []any {
	attributes, _ := c.Value(logAttributesKey).([]any)
	return attributes
}
