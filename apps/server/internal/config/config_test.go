package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/config"
)

func parseWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://db.example/basteline",
		"AI_BASE_URL":  "https://ai.example:8443/v1",
		"AI_MODEL":     "vision",
	}
	maps.Copy(environment, overrides)
	return config.Parse(environment)
}

func TestParseAppliesDefaults(t *testing.T) {
	settings, err := parseWith(nil)

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL:            "postgres://db.example/basteline",
		DatabaseMaxConnections: 10,
		AIBaseURL:              "https://ai.example:8443/v1",
		AIModel:                "vision",
		AIProviderName:         "ai.example",
		AIResponseFormat:       "json_schema",
		AIMaxTokensParameter:   "max_tokens",
		AIMaxTokens:            8000,
		HTTPAddress:            ":8080",
		InstallDailyLimit:      10,
		GlobalDailyLimit:       5000,
		RateLimitPerMinute:     60,
		AddressDailyLimit:      500,
		MaxConcurrentReviews:   200,
	}, settings)
}

func TestParseSplitsTrustedProxies(t *testing.T) {
	settings, err := parseWith(map[string]string{"TRUSTED_PROXIES": "192.0.2.0/24, ::1"})

	require.NoError(t, err)
	assert.Equal(t, []string{"192.0.2.0/24", "::1"}, settings.TrustedProxies)
}

func TestParseErrorNamesTheVariable(t *testing.T) {
	invalidValuesByVariable := map[string][]string{
		"DATABASE_URL":             {""},
		"DATABASE_MAX_CONNECTIONS": {"0", "many"},
		"AI_BASE_URL":              {"", "ai.example", "ftp://ai.example", "https://", "https://a b"},
		"AI_MODEL":                 {""},
		"AI_API_KEY":               {"key\n"},
		"AI_RESPONSE_FORMAT":       {"xml"},
		"AI_MAX_TOKENS_PARAMETER":  {"tokens"},
		"AI_MAX_TOKENS":            {"0", "8k"},
		"TRUSTED_PROXIES":          {"proxy.example", "192.0.2.0/33", "::1,"},
		"INSTALL_DAILY_LIMIT":      {"0", "ten"},
		"GLOBAL_DAILY_LIMIT":       {"-1", "5,000", "2147483648"},
		"RATE_LIMIT_PER_MINUTE":    {"0", "1.5"},
		"ADDRESS_DAILY_LIMIT":      {"0"},
		"MAX_CONCURRENT_REVIEWS":   {"0"},
	}
	for variable, values := range invalidValuesByVariable {
		for _, value := range values {
			t.Run(variable+"="+value, func(t *testing.T) {
				_, err := parseWith(map[string]string{variable: value})

				assert.ErrorContains(t, err, variable)
			})
		}
	}
}

func TestParseErrorListsTheAllowedValues(t *testing.T) {
	_, err := parseWith(map[string]string{"AI_RESPONSE_FORMAT": "xml"})

	assert.EqualError(t, err, "AI_RESPONSE_FORMAT must be one of: json_schema json_object none")
}

func TestParseErrorOmitsSecrets(t *testing.T) {
	for _, overrides := range []map[string]string{
		{"AI_API_KEY": "secret\n"},
		{"AI_BASE_URL": "https://user:secret@ai.example"},
		{"AI_BASE_URL": "https://ai.example?key=secret"},
	} {
		_, err := parseWith(overrides)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "secret")
	}
}
