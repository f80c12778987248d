package httpapi_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/dev/standin"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/httpapi"
	"basteline/server/internal/provider"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

var installID = uuid.NewString()

func createRouter(t *testing.T, dailyLimit int) http.Handler {
	t.Helper()
	db := databasetest.Open(t)
	providerServer := httptest.NewServer(standin.NewProvider())
	t.Cleanup(providerServer.Close)
	reviewer, err := review.NewReviewer(provider.NewClient(provider.Options{BaseURL: providerServer.URL}))
	require.NoError(t, err)
	return httpapi.NewRouter(httpapi.Handlers{Database: db, Quota: quota.NewStore(db.DB, dailyLimit, time.Now), Reviewer: reviewer})
}

func postRequest(t *testing.T, router http.Handler, kind string) *httptest.ResponseRecorder {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("request", `{"kind":"`+kind+`","fields":{"garmentType":"dress"}}`))
	require.NoError(t, form.Close())
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/"+kind, &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	request.Header.Set("X-Install-Id", installID)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func decodeResult(t *testing.T, response *httptest.ResponseRecorder) api.ReviewResult {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Code, response.Body.String())
	var result api.ReviewResult
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &result))
	return result
}

func TestReviewCountsOneCall(t *testing.T) {
	result := decodeResult(t, postRequest(t, createRouter(t, 10), "review"))

	assert.Equal(t, 1, result.Quota.Used)
}

func TestCompareReturnsSummary(t *testing.T) {
	result := decodeResult(t, postRequest(t, createRouter(t, 10), "compare"))

	assert.Contains(t, result.Summary, "sample comparison")
}

func TestReviewAboveDailyLimitReturns429(t *testing.T) {
	router := createRouter(t, 1)
	postRequest(t, router, "review")

	assert.Equal(t, http.StatusTooManyRequests, postRequest(t, router, "review").Code)
}
