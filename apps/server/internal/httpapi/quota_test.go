package httpapi_test

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/internal/apitest"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/review"
	"basteline/server/internal/service/servicetest"
)

// startBlockedReview returns once a review waits for the provider. finishReview lets it succeed.
func startBlockedReview(t *testing.T, variables environment) (server *servicetest.Server, finishReview func() servicetest.Response) {
	handler, release := providertest.BlockUntilReleased(t)
	server = servicetest.Start(t, servicetest.Options{Environment: variables, Provider: providertest.Start(t, handler)})
	responses := server.StartReview()
	server.Provider.WaitForCall(t)
	return server, func() servicetest.Response {
		release()
		return <-responses
	}
}

func assertQuotaUnused(t *testing.T, server *servicetest.Server) {
	t.Helper()
	assert.Zero(t, server.GetQuota().Used)
	assert.Zero(t, databasetest.CountRows(t, server.Database, "reservations"))
}

func TestSimultaneousRequestsOverTwoInstancesGiveExactlyTheLimit(t *testing.T) {
	first := startServer(t, nil)
	second := servicetest.Start(t, servicetest.Options{DatabaseURL: first.DatabaseURL, Provider: first.Provider})
	second.Header = first.Header

	var pendingResponses []<-chan servicetest.Response
	for range 50 {
		pendingResponses = append(pendingResponses, first.StartReview(), second.StartReview())
	}
	countsByCode := map[api.ErrorCode]int{}
	for _, responses := range pendingResponses {
		countsByCode[(<-responses).Code]++
	}

	assert.Equal(t, 10, countsByCode[""])
	assert.Equal(t, 90, countsByCode[api.ErrorCodeQuotaExhausted]+countsByCode[api.ErrorCodeQuotaReserved])
	assert.Equal(t, 10, first.Provider.GetCallCount())
	assert.Equal(t, 10, second.GetQuota().Used)
}

func TestReviewsAndComparisonsShareOneQuota(t *testing.T) {
	server := startServer(t, environment{"INSTALL_DAILY_LIMIT": "1"})
	server.PostReview()

	assertError(t, server.Post("/compare", servicetest.ComparePart), http.StatusTooManyRequests, api.ErrorCodeQuotaExhausted)
}

func TestQuotaResetsAtMidnightUTC(t *testing.T) {
	server := startServer(t, environment{"INSTALL_DAILY_LIMIT": "1"})
	server.PostReview()

	server.Clock.Advance(12 * time.Hour)

	assert.Equal(t, http.StatusOK, server.PostReview().Status)
}

func TestReviewAcrossMidnightReturnsTheQuotaOfTheNewDate(t *testing.T) {
	server, finishReview := startBlockedReview(t, nil)

	server.Clock.Advance(12 * time.Hour)

	result := servicetest.Decode[api.ReviewResult](t, finishReview())
	assert.Equal(t, "2030-03-15", result.Quota.Date)
	assert.Zero(t, result.Quota.Used)
}

func TestNoConnectionIsHeldDuringTheProviderCall(t *testing.T) {
	server, finishReview := startBlockedReview(t, nil)
	defer finishReview()

	pool, err := server.Database.DB.DB()

	require.NoError(t, err)
	assert.Zero(t, pool.Stats().InUse)
}

func TestReviewThatCannotBeCountedIsNotDelivered(t *testing.T) {
	server, finishReview := startBlockedReview(t, nil)

	databasetest.Drop(t, server.DatabaseURL)

	assertError(t, finishReview(), http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
}

func TestProviderFailureUsesNoQuota(t *testing.T) {
	for expectedCode, testCase := range map[api.ErrorCode]struct {
		handler        gin.HandlerFunc
		expectedStatus int
	}{
		api.ErrorCodeProviderFailed:  {providertest.RespondWithBody(http.StatusInternalServerError, "down"), http.StatusBadGateway},
		api.ErrorCodeProviderBusy:    {providertest.RespondWithBody(http.StatusTooManyRequests, "slow down"), http.StatusServiceUnavailable},
		api.ErrorCodeUnreadableReply: {providertest.RespondWithContent(`{"evidence":[]}`), http.StatusBadGateway},
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			server := servicetest.Start(t, servicetest.Options{Provider: providertest.Start(t, testCase.handler)})

			assertError(t, server.PostReview(), testCase.expectedStatus, expectedCode)
			assertQuotaUnused(t, server)
		})
	}
}

func TestProviderTimeoutUsesNoQuota(t *testing.T) {
	// Package review tests the deadline itself. Here the request ends with the same cause at once.
	cancelFunctions := make(chan context.CancelCauseFunc, 2)
	captureCancel := func(c *gin.Context) {
		ctx, cancel := context.WithCancelCause(c.Request.Context())
		c.Request = c.Request.WithContext(ctx)
		cancelFunctions <- cancel
	}
	server := servicetest.Start(t, servicetest.Options{
		Provider:      providertest.Start(t, func(*gin.Context) { (<-cancelFunctions)(review.ErrTimeout) }),
		RouterOptions: []gin.OptionFunc{func(router *gin.Engine) { router.Use(captureCancel) }},
	})

	assertError(t, server.PostReview(), http.StatusGatewayTimeout, api.ErrorCodeProviderTimeout)
	assertQuotaUnused(t, server)
}

func TestClientDisconnectUsesNoQuota(t *testing.T) {
	content := apitest.EncodeParts(servicetest.ReviewPart)
	for name, body := range map[string]io.Reader{
		"body with a length":            bytes.NewReader(content),
		"chunked body with an epilogue": io.MultiReader(bytes.NewReader(content), bytes.NewReader(make([]byte, 1<<20))),
	} {
		t.Run(name, func(t *testing.T) {
			ctx, disconnect := context.WithCancel(t.Context())
			blockCall, _ := providertest.BlockUntilReleased(t)
			server := servicetest.Start(t, servicetest.Options{Provider: providertest.Start(t, func(c *gin.Context) {
				disconnect()
				blockCall(c)
			})})

			_, err := server.TrySend(apitest.NewRequest(ctx, http.MethodPost, server.URL+"/review", body))

			require.ErrorIs(t, err, context.Canceled)
			assert.EqualValues(t, 499, server.Log.WaitForEntry(t)["status"])
			assertQuotaUnused(t, server)
		})
	}
}
