// Command server is the production entry of the Basteline API.
package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"basteline/server/internal/config"
	"basteline/server/internal/service"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("server failed", "cause", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	return service.Run(context.Background(), settings, logger)
}
