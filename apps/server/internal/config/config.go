// Package config reads and validates the server's environment variables.
package config

import (
	"fmt"
	"net/url"

	"github.com/caarlos0/env/v11"
)

// Config is the validated server configuration. docs/server.md describes each variable.
type Config struct {
	DatabaseURL       string `env:"DATABASE_URL,notEmpty"`
	AIBaseURL         string `env:"AI_BASE_URL,notEmpty"`
	AIModel           string `env:"AI_MODEL,notEmpty"`
	AIAPIKey          string `env:"AI_API_KEY"`
	AIProviderName    string `env:"AI_PROVIDER_NAME"`
	HTTPAddress       string `env:"HTTP_ADDRESS" envDefault:":8080"`
	InstallDailyLimit int    `env:"INSTALL_DAILY_LIMIT" envDefault:"10"`
}

// Parse builds a Config from environment variables.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	baseURL, err := url.Parse(config.AIBaseURL)
	if err != nil || baseURL.Host == "" {
		return Config{}, fmt.Errorf("AI_BASE_URL %q is not an absolute URL", config.AIBaseURL)
	}
	if config.InstallDailyLimit < 1 {
		return Config{}, fmt.Errorf("INSTALL_DAILY_LIMIT %d is less than 1", config.InstallDailyLimit)
	}
	if config.AIProviderName == "" {
		config.AIProviderName = baseURL.Hostname()
	}
	return config, nil
}
