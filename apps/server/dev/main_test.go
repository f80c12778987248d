package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/dev/standin"
	"basteline/server/internal/apitest"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/service/servicetest"
)

func startDevServer(t *testing.T, environment map[string]string) *servicetest.Client {
	environment["DATABASE_URL"] = databasetest.CreateURL(t)
	environment["HTTP_ADDRESS"] = "127.0.0.1:0"
	log := &servicetest.LogBuffer{}
	runErrors := make(chan error, 1)
	go func() { runErrors <- run(t.Context(), environment, log.NewLogger()) }()
	t.Cleanup(func() { require.NoError(t, <-runErrors) })
	return servicetest.NewClient(t, fmt.Sprint("http://", log.WaitForEntry(t)["address"]))
}

func TestStandInIsNamedSampleAI(t *testing.T) {
	assert.Equal(t, "Sample AI", startDevServer(t, map[string]string{}).GetQuota().ProviderName)
}

func TestStandInAnswersWithTheSampleForEachKindAndLanguage(t *testing.T) {
	client := startDevServer(t, map[string]string{})

	for _, kind := range []api.ReviewKind{api.ReviewKindReview, api.ReviewKindCompare} {
		for _, language := range []api.Language{api.LanguageEn, api.LanguageZh} {
			requestJSON := fmt.Sprintf(`{"kind":%q,"language":%q,"fields":{"notes":"\"summary\" in Simplified Chinese"}}`, kind, language)

			result := servicetest.Decode[api.ReviewResult](t, client.Post("/"+string(kind), apitest.NewRequestPart(requestJSON)))

			sample, err := standin.ReadSample(kind, language)
			require.NoError(t, err)
			expectedResult := api.ReviewResult{Quota: result.Quota}
			require.NoError(t, json.Unmarshal(sample, &expectedResult))
			assert.Equal(t, expectedResult, result)
		}
	}
}

func TestProviderModeSelectsTheOutcome(t *testing.T) {
	client := startDevServer(t, map[string]string{})

	for mode, expectedCode := range map[string]api.ErrorCode{
		"error":     api.ErrorCodeProviderFailed,
		"malformed": api.ErrorCodeUnreadableReply,
		"normal":    "",
	} {
		client.Send(apitest.NewRequest(t.Context(), http.MethodPut, client.URL+"/dev/provider-mode/"+mode, nil))

		assert.Equal(t, expectedCode, client.PostReview().Code, mode)
	}
}

func TestStandInRaisesTheCostLimitsThatAreNotSet(t *testing.T) {
	environment := map[string]string{"RATE_LIMIT_PER_MINUTE": "1"}

	startDevServer(t, environment)

	assert.Subset(t, environment, map[string]string{"RATE_LIMIT_PER_MINUTE": "1", "ADDRESS_DAILY_LIMIT": standInLimit, "GLOBAL_DAILY_LIMIT": standInLimit})
}

func TestConfiguredProviderIsUsedWithTheDefaultCostLimits(t *testing.T) {
	providerServer := providertest.Start(t, providertest.RespondWithContent(providertest.ValidReply))
	environment := map[string]string{"AI_BASE_URL": providerServer.URL, "AI_MODEL": "vision"}

	startDevServer(t, environment).PostReview()

	assert.Equal(t, 1, providerServer.GetCallCount())
	assert.NotContains(t, environment, "GLOBAL_DAILY_LIMIT")
}

func TestCORSAllowsOnlyLoopbackOrigins(t *testing.T) {
	for origin, expectedStatus := range map[string]int{
		"http://localhost:8082":    http.StatusNoContent,
		"http://127.0.0.1:9000":    http.StatusNoContent,
		"http://localhost.example": http.StatusForbidden,
	} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodOptions, "/review", nil)
		request.Header.Set("Origin", origin)
		response := httptest.NewRecorder()

		gin.New(allowLoopbackOrigins).ServeHTTP(response, request)

		assert.Equal(t, expectedStatus, response.Code, origin)
	}
}
