package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"basteline/server/api"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/service/servicetest"
)

func TestNewInstallIDDoesNotEvadeCostLimits(t *testing.T) {
	for _, testCase := range []struct {
		variable           string
		expectedCode       api.ErrorCode
		expectedRetryAfter string
	}{
		{"GLOBAL_DAILY_LIMIT", api.ErrorCodeGlobalLimitReached, "43200"},
		{"ADDRESS_DAILY_LIMIT", api.ErrorCodeRateLimited, "43200"},
		{"RATE_LIMIT_PER_MINUTE", api.ErrorCodeRateLimited, "30"},
	} {
		t.Run(testCase.variable, func(t *testing.T) {
			server := startServer(t, environment{testCase.variable: "1"})
			server.PostReview()

			response := servicetest.NewClient(t, server.URL).PostReview()

			assertError(t, response, http.StatusServiceUnavailable, testCase.expectedCode)
			assert.Equal(t, testCase.expectedRetryAfter, response.Header.Get("Retry-After"))
			assert.Equal(t, 1, server.Provider.GetCallCount())
		})
	}
}

func TestFailedCallsAndRetriesCountAgainstDailyLimits(t *testing.T) {
	for _, variable := range []string{"GLOBAL_DAILY_LIMIT", "ADDRESS_DAILY_LIMIT"} {
		t.Run(variable, func(t *testing.T) {
			failingProvider := providertest.Start(t, providertest.RespondWithBody(http.StatusInternalServerError, ""))
			server := servicetest.Start(t, servicetest.Options{Environment: environment{variable: "3"}, Provider: failingProvider})

			for range 3 {
				server.PostReview()
			}

			assert.Equal(t, 3, failingProvider.GetCallCount())
			assertQuotaUnused(t, server)
		})
	}
}

func TestGlobalRefusalDoesNotCountAgainstTheAddress(t *testing.T) {
	server := startServer(t, environment{"GLOBAL_DAILY_LIMIT": "1", "ADDRESS_DAILY_LIMIT": "2"})
	server.PostReview()
	server.PostReview()

	assert.Equal(t, api.ErrorCodeGlobalLimitReached, server.PostReview().Code)
}

func TestLimitFilledByACallInFlightGives503(t *testing.T) {
	for variable, expectedCode := range map[string]api.ErrorCode{
		"MAX_CONCURRENT_REVIEWS": api.ErrorCodeServerBusy,
		"INSTALL_DAILY_LIMIT":    api.ErrorCodeQuotaReserved,
	} {
		t.Run(variable, func(t *testing.T) {
			server, finishReview := startBlockedReview(t, environment{variable: "1"})
			defer finishReview()

			response := server.PostReview()

			assertError(t, response, http.StatusServiceUnavailable, expectedCode)
			assert.Equal(t, "30", response.Header.Get("Retry-After"))
		})
	}
}

func TestFinishedRequestsNoLongerCountAsInFlight(t *testing.T) {
	server := startServer(t, environment{"MAX_CONCURRENT_REVIEWS": "1"})
	server.PostReview()
	server.Post("/review")

	assert.Equal(t, http.StatusOK, server.PostReview().Status)
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies, secondForwardedFor string
		expectedCode                       api.ErrorCode
	}{
		"no trusted proxy":          {"", "192.0.2.2", api.ErrorCodeRateLimited},
		"trusted proxy":             {"127.0.0.1", "192.0.2.2", ""},
		"entry added by the client": {"127.0.0.1", "192.0.2.2, 192.0.2.1", api.ErrorCodeRateLimited},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t, environment{"RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": testCase.trustedProxies})
			server.Header.Set("X-Forwarded-For", "192.0.2.1")
			server.PostReview()

			server.Header.Set("X-Forwarded-For", testCase.secondForwardedFor)

			assert.Equal(t, testCase.expectedCode, server.PostReview().Code)
		})
	}
}
