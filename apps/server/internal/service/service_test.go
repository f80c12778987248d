package service_test

import (
	"encoding/json"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/config"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/service"
	"basteline/server/internal/service/servicetest"
)

func TestProviderSettingsShapeTheProviderRequest(t *testing.T) {
	for expectedJSON, environment := range map[string]map[string]string{
		`{"model":"test-model","max_tokens":8000}`: {"AI_RESPONSE_FORMAT": "none"},
		`{"model":"vision","max_completion_tokens":900,"response_format":{"type":"json_object"}}`: {
			"AI_MODEL":                "vision",
			"AI_RESPONSE_FORMAT":      "json_object",
			"AI_MAX_TOKENS_PARAMETER": "max_completion_tokens",
			"AI_MAX_TOKENS":           "900",
		},
	} {
		t.Run(environment["AI_RESPONSE_FORMAT"], func(t *testing.T) {
			server := servicetest.Start(t, servicetest.Options{Environment: environment})

			server.PostReview()

			var request, expectedRequest map[string]any
			require.NoError(t, json.Unmarshal([]byte(server.Provider.GetRequests()[0].Body), &request))
			require.NoError(t, json.Unmarshal([]byte(expectedJSON), &expectedRequest))
			delete(request, "messages")
			assert.Equal(t, expectedRequest, request)
		})
	}
}

func TestStartupDeletesExpiredQuotaRows(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, db.Exec("INSERT INTO install_usages VALUES (gen_random_uuid(), '2030-03-12', 1)").Error)

	servicetest.Start(t, servicetest.Options{DatabaseURL: databaseURL}).Get("/healthz")

	assert.Zero(t, databasetest.CountRows(t, db, "install_usages"))
}

func TestServiceSendsNoCORSHeaders(t *testing.T) {
	server := servicetest.Start(t, servicetest.Options{})
	server.Header.Set("Origin", "http://localhost:8082")

	assert.Empty(t, server.Get("/quota").Header.Get("Access-Control-Allow-Origin"))
}

func TestRunErrorNamesHTTPAddress(t *testing.T) {
	settings := config.Config{DatabaseURL: databasetest.CreateURL(t), DatabaseMaxConnections: 1, HTTPAddress: "8080"}

	assert.ErrorContains(t, service.Run(t.Context(), settings, slog.New(slog.DiscardHandler)), "HTTP_ADDRESS")
}
