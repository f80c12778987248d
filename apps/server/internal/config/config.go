// Package config reads and validates the server's environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config is the validated server configuration. docs/server.md describes each variable.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10" validate:"min=1"`

	AIBaseURL            string `env:"AI_BASE_URL,notEmpty"`
	AIModel              string `env:"AI_MODEL,notEmpty"`
	AIAPIKey             string `env:"AI_API_KEY" validate:"printascii"`
	AIProviderName       string `env:"AI_PROVIDER_NAME"`
	AIResponseFormat     string `env:"AI_RESPONSE_FORMAT" envDefault:"json_schema" validate:"oneof=json_schema json_object none"`
	AIMaxTokensParameter string `env:"AI_MAX_TOKENS_PARAMETER" envDefault:"max_tokens" validate:"oneof=max_tokens max_completion_tokens"`
	AIMaxTokens          int    `env:"AI_MAX_TOKENS" envDefault:"8000" validate:"min=1"`

	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`

	InstallDailyLimit    int `env:"INSTALL_DAILY_LIMIT" envDefault:"10" validate:"min=1"`
	GlobalDailyLimit     int `env:"GLOBAL_DAILY_LIMIT" envDefault:"5000" validate:"min=1,max=2147483647"`
	RateLimitPerMinute   int `env:"RATE_LIMIT_PER_MINUTE" envDefault:"60" validate:"min=1"`
	AddressDailyLimit    int `env:"ADDRESS_DAILY_LIMIT" envDefault:"500" validate:"min=1"`
	MaxConcurrentReviews int `env:"MAX_CONCURRENT_REVIEWS" envDefault:"200" validate:"min=1"`
}

var requirementsByTag = map[string]string{
	"min":        "at least ",
	"max":        "at most ",
	"oneof":      "one of: ",
	"printascii": "printable ASCII on one line",
	"ip|cidr":    "an IP address or a CIDR range",
}

// Parse builds a Config from environment variables. Each error names its variable.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is not a valid %s: %w", getVariableName(field), parseError.Type, parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	if err := validateFields(config); err != nil {
		return Config{}, err
	}
	baseURL, err := url.Parse(config.AIBaseURL)
	if err != nil || !isSupportedBaseURL(baseURL) {
		return Config{}, errors.New("AI_BASE_URL must be an http or https URL without credentials or a query")
	}
	config.AIProviderName = cmp.Or(config.AIProviderName, baseURL.Hostname())
	return config, nil
}

// validateFields applies the validate tags. Its error omits the value, which can be a secret.
func validateFields(config Config) error {
	fieldValidator := validator.New()
	fieldValidator.RegisterTagNameFunc(getVariableName)
	err := fieldValidator.Struct(config)
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		first := fieldErrors[0]
		return fmt.Errorf("%s must be %s%s", first.Field(), requirementsByTag[first.Tag()], first.Param())
	}
	return err
}

func isSupportedBaseURL(baseURL *url.URL) bool {
	isHTTP := baseURL.Scheme == "http" || baseURL.Scheme == "https"
	return isHTTP && baseURL.Hostname() != "" && baseURL.User == nil && baseURL.RawQuery == ""
}

func getVariableName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}
