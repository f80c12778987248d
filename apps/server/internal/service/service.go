// Package service assembles the server from its configuration.
package service

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"basteline/server/internal/config"
	"basteline/server/internal/database"
	"basteline/server/internal/httpapi"
	"basteline/server/internal/provider"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

const readHeaderTimeout = 10 * time.Second

// Run applies the migrations and serves the API until ctx is cancelled.
func Run(ctx context.Context, settings config.Config, routerOptions ...gin.OptionFunc) (err error) {
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	reviewer, err := review.NewReviewer(provider.NewClient(provider.Options{
		BaseURL: settings.AIBaseURL,
		APIKey:  settings.AIAPIKey,
		Model:   settings.AIModel,
	}))
	if err != nil {
		return err
	}

	gin.SetMode(gin.ReleaseMode)
	router := httpapi.NewRouter(httpapi.Handlers{
		Database:     db,
		Quota:        quota.NewStore(db.DB, settings.InstallDailyLimit, time.Now),
		Reviewer:     reviewer,
		ProviderName: settings.AIProviderName,
	}, routerOptions...)
	return serveHTTP(ctx, &http.Server{Addr: settings.HTTPAddress, Handler: router, ReadHeaderTimeout: readHeaderTimeout})
}

func serveHTTP(ctx context.Context, server *http.Server) error {
	listenErrors := make(chan error, 1)
	go func() { listenErrors <- server.ListenAndServe() }()
	slog.InfoContext(ctx, "server started", "address", server.Addr)
	select {
	case err := <-listenErrors:
		return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", server.Addr, err)
	case <-ctx.Done():
		return server.Shutdown(context.WithoutCancel(ctx))
	}
}
