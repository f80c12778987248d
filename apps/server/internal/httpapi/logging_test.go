package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/httpapi"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/service/servicetest"
)

func TestReviewLogHoldsExactlyTheDocumentedAttributes(t *testing.T) {
	server, finishReview := startBlockedReview(t, nil)
	server.Clock.Advance(7 * time.Second)

	response := finishReview()

	entry := server.Log.WaitForEntry(t)
	delete(entry, "time")
	assert.Equal(t, map[string]any{
		"level":             "INFO",
		"msg":               "request",
		"request_id":        response.Header.Get("X-Request-Id"),
		"route":             "/review",
		"status":            200.0,
		"duration_ms":       7000.0,
		"prompt_tokens":     float64(providertest.PromptTokens),
		"completion_tokens": float64(providertest.CompletionTokens),
	}, entry)
}

func TestFailureLogHoldsTheErrorCodeAndTheProviderStatus(t *testing.T) {
	server := servicetest.Start(t, servicetest.Options{Provider: providertest.Start(t, providertest.RespondWithBody(http.StatusUnauthorized, ""))})

	server.PostReview()

	assert.Subset(t, server.Log.WaitForEntry(t), map[string]any{"error_code": "provider_failed", "cause": "provider call failed: status 401"})
}

func TestLogHoldsNoInstallIDAddressUserTextOrKey(t *testing.T) {
	server := servicetest.Start(t, servicetest.Options{
		Environment: environment{"AI_API_KEY": "secret-key", "TRUSTED_PROXIES": "127.0.0.1"},
		Provider: providertest.Start(t,
			providertest.RespondWithContent(providertest.ValidReply),
			providertest.RespondWithBody(http.StatusBadRequest, `{"error":{"message":"secret-key, secret note"}}`),
			providertest.RespondWithContent(`{"evidence":"secret note"}`)),
	})
	server.Header.Set("X-Forwarded-For", "192.0.2.7")
	server.Header.Set("X-Request-Id", "secret-id")
	upload := buildFieldsUpload(`{"notes":"secret note"}`)

	for range 3 {
		server.Post("/review", upload...)
	}
	server.Post("/review", buildFieldsUpload(`{"round":"secret note"}`)...)
	server.Get("/secret-path?secret-query")
	databasetest.Drop(t, server.DatabaseURL)
	server.Post("/review", upload...)

	require.Equal(t, 6, strings.Count(server.Log.String(), "\n"))
	assert.NotRegexp(t, `secret|192\.0\.2\.7|`+server.Header.Get("X-Install-Id"), server.Log.String())
}

func TestPanicGivesAnInternalErrorWithoutItsValue(t *testing.T) {
	log := &servicetest.LogBuffer{}
	router, err := httpapi.NewRouter(httpapi.Handlers{Logger: log.NewLogger(), Now: time.Now}, nil)
	require.NoError(t, err)
	router.GET("/panic", func(*gin.Context) { panic("secret note") })
	response := httptest.NewRecorder()

	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/panic", nil))

	assert.JSONEq(t, `{"code":"internal_error","message":"internal error"}`, response.Body.String())
	assert.NotContains(t, log.WaitForEntry(t)["cause"], "secret note")
}
