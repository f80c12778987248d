package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"basteline/server/api"
	"basteline/server/internal/apitest"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/service/servicetest"
)

type environment = map[string]string

func startServer(t *testing.T, variables environment) *servicetest.Server {
	return servicetest.Start(t, servicetest.Options{Environment: variables})
}

func assertError(t *testing.T, response servicetest.Response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedStatus, response.Status)
	assert.Equal(t, expectedCode, response.Code, string(response.Body))
}

func TestHealthSucceedsWithAReachableDatabase(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, startServer(t, nil).Get("/healthz").Status)
}

func TestQuotaDescribesTheCurrentUTCDate(t *testing.T) {
	response := startServer(t, environment{"AI_PROVIDER_NAME": "Test AI"}).Get("/quota")

	assert.JSONEq(t, `{"date":"2030-03-14","used":0,"limit":10,"resetsAt":"2030-03-15T00:00:00Z","providerName":"Test AI"}`, string(response.Body))
}

func TestQuotaIsNotCacheable(t *testing.T) {
	assert.Equal(t, "no-store", startServer(t, nil).Get("/quota").Header.Get("Cache-Control"))
}

func TestReviewReturnsTheReplyAndTheUpdatedQuota(t *testing.T) {
	result := servicetest.Decode[api.ReviewResult](t, startServer(t, nil).PostReview())

	assert.Equal(t, []string{"Folds at marker 1."}, result.Evidence)
	assert.Equal(t, 1, result.Quota.Used)
}

func TestCompareReturnsASummary(t *testing.T) {
	response := startServer(t, nil).Post("/compare", servicetest.ComparePart)

	assert.Equal(t, "Smoother.", servicetest.Decode[api.ReviewResult](t, response).Summary)
}

func TestPhotoReachesTheProviderUnchanged(t *testing.T) {
	server := startServer(t, nil)
	photo := apitest.CreatePaddedJPEG(1000)

	server.Post("/review", apitest.Part{Name: "photos", Content: photo}, servicetest.ReviewPart)

	assert.Contains(t, server.Provider.GetRequests()[0].Body, base64.StdEncoding.EncodeToString(photo))
}

func TestUnknownPropertyDoesNotReachTheProvider(t *testing.T) {
	server := startServer(t, nil)

	server.Post("/review", apitest.NewRequestPart(`{"kind":"review","fields":{"notes":"tight","clientName":"Ada"}}`))

	assert.NotContains(t, server.Provider.GetRequests()[0].Body, "clientName")
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	server := startServer(t, nil)

	for _, path := range []string{"/", "/quota/", "/review", "/dev/provider-mode/error"} {
		assertError(t, server.Get(path), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestInvalidInstallIDIsRefusedOnEveryRoute(t *testing.T) {
	server := startServer(t, nil)

	for _, installID := range []string{"", "phone", "urn:uuid:" + uuid.NewString(), "<" + uuid.NewString() + ">"} {
		server.Header.Set("X-Install-Id", installID)
		for _, response := range []servicetest.Response{server.Get("/quota"), server.PostReview(), server.Post("/compare", servicetest.ComparePart)} {
			assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidInstallID)
		}
	}
}

func TestUnavailableDatabaseGives503WithoutAProviderCall(t *testing.T) {
	server := startServer(t, nil)
	server.GetQuota()
	databasetest.Drop(t, server.DatabaseURL)

	for _, response := range []servicetest.Response{server.PostReview(), server.Get("/quota"), server.Get("/healthz")} {
		assertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
	}
	assert.Zero(t, server.Provider.GetCallCount())
}
