package standin_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"basteline/server/dev/standin"
)

func setMode(standIn *standin.Provider, mode string) (status int) {
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.AddParam("mode", mode)
	standIn.SetMode(c)
	return c.Writer.Status()
}

func postCompletion(ctx context.Context, standIn *standin.Provider, body string) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	standIn.ServeHTTP(response, httptest.NewRequestWithContext(ctx, http.MethodPost, "/chat/completions", strings.NewReader(body)))
	return response
}

func TestUnknownModeIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, setMode(standin.NewProvider(), "slow"))
}

func TestMalformedRequestIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, postCompletion(t.Context(), standin.NewProvider(), "{").Code)
}

func TestDelayModeAnswersAfterSixSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		standIn := standin.NewProvider()
		setMode(standIn, "delay")
		startTime := time.Now()

		response := postCompletion(t.Context(), standIn, "{}")

		assert.Contains(t, response.Body.String(), "sample review")
		assert.Equal(t, 6*time.Second, time.Since(startTime))
	})
}

func TestDelayModeSendsNothingAfterADisconnect(t *testing.T) {
	standIn := standin.NewProvider()
	setMode(standIn, "delay")
	ctx, disconnect := context.WithCancel(t.Context())
	disconnect()

	assert.Empty(t, postCompletion(ctx, standIn, "{}").Body.String())
}
