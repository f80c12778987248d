// Package service assembles the server from its configuration.
package service

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"basteline/server/internal/config"
	"basteline/server/internal/database"
	"basteline/server/internal/httpapi"
	"basteline/server/internal/provider"
	"basteline/server/internal/quota"
	"basteline/server/internal/review"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	// maxRequestDuration covers the upload, the review, and Reserve, Commit and Release.
	maxRequestDuration = readTimeout + review.Timeout + 3*quota.OperationTimeout
	maxHeaderBytes     = 16 << 10
)

// Service is an assembled server.
type Service struct {
	// HTTPServer may be adjusted between New and Serve.
	HTTPServer *http.Server
	store      *quota.Store
	logger     *slog.Logger
}

// Run applies the migrations and serves the API until SIGINT, SIGTERM or the cancellation of ctx.
func Run(ctx context.Context, settings config.Config, logger *slog.Logger, routerOptions ...gin.OptionFunc) (err error) {
	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	// Restoring the default handlers lets a second signal end the process during the drain.
	context.AfterFunc(ctx, stop)

	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	service, err := New(settings, db, logger, time.Now, routerOptions...)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.InfoContext(ctx, "server started", "address", listener.Addr().String())
	return service.Serve(ctx, listener)
}

// New assembles a Service on a migrated database.
func New(settings config.Config, db *database.Database, logger *slog.Logger, now func() time.Time, routerOptions ...gin.OptionFunc) (*Service, error) {
	store := quota.NewStore(db.DB, quota.Limits{InstallDaily: settings.InstallDailyLimit, GlobalDaily: settings.GlobalDailyLimit}, now)
	addressLimiter, err := quota.NewAddressLimiter(quota.AddressLimits{
		RequestsPerMinute:   settings.RateLimitPerMinute,
		ProviderCallsPerDay: settings.AddressDailyLimit,
	}, now)
	if err != nil {
		return nil, err
	}
	router, err := httpapi.NewRouter(httpapi.Handlers{
		Quota:           store,
		AddressLimiter:  addressLimiter,
		ReviewSemaphore: semaphore.NewWeighted(int64(settings.MaxConcurrentReviews)),
		Reviewer:        review.NewReviewer(NewProviderClient(settings)),
		ProviderName:    settings.AIProviderName,
		Logger:          logger,
		Now:             now,
	}, settings.TrustedProxies, routerOptions...)
	if err != nil {
		return nil, err
	}
	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      maxRequestDuration,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	return &Service{HTTPServer: server, store: store, logger: logger}, nil
}

// NewProviderClient returns the provider client that settings describe.
func NewProviderClient(settings config.Config) *provider.Client {
	return provider.NewClient(provider.Options{
		BaseURL:            settings.AIBaseURL,
		APIKey:             settings.AIAPIKey,
		Model:              settings.AIModel,
		ResponseFormat:     provider.ResponseFormat(settings.AIResponseFormat),
		MaxTokensParameter: provider.MaxTokensParameter(settings.AIMaxTokensParameter),
		MaxTokens:          settings.AIMaxTokens,
	})
}

// Serve accepts requests until ctx is cancelled, then waits for the running ones to finish.
func (s *Service) Serve(ctx context.Context, listener net.Listener) error {
	stopCleanup, err := s.startCleanup(ctx)
	if err != nil {
		return err
	}
	defer stopCleanup()

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- s.HTTPServer.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	s.logger.InfoContext(ctx, "server stopping")
	drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), maxRequestDuration)
	defer cancel()
	if err := s.HTTPServer.Shutdown(drainContext); err != nil {
		return fmt.Errorf("drain requests: %w", err)
	}
	return nil
}
