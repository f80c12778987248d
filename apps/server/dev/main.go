// Command dev runs the real service with development defaults: its own local database,
// CORS for the browser preview and, unless AI_BASE_URL is set, a stand-in AI provider.
package main

import (
	"cmp"
	"context"
	"log/slog"
	"net/http/httptest"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"basteline/server/dev/standin"
	"basteline/server/internal/config"
	"basteline/server/internal/database/localdb"
	"basteline/server/internal/service"
)

// standInLimit replaces the limits that bound a provider's bill. The stand-in costs nothing, and
// every developer and browser test reaches it from one address and one database.
const standInLimit = "1000000"

func main() {
	if err := run(context.Background(), env.ToMap(os.Environ()), slog.Default()); err != nil {
		slog.Error("dev server failed", "cause", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	routerOptions := []gin.OptionFunc{allowLoopbackOrigins}
	environment["HTTP_ADDRESS"] = cmp.Or(environment["HTTP_ADDRESS"], "127.0.0.1:8080")
	if environment["DATABASE_URL"] == "" {
		databaseURL, err := localdb.Create(ctx, "basteline_dev")
		if err != nil {
			return err
		}
		environment["DATABASE_URL"] = databaseURL
	}
	if environment["AI_BASE_URL"] == "" {
		provider := standin.NewProvider()
		providerServer := httptest.NewServer(provider)
		defer providerServer.Close()
		environment["AI_BASE_URL"] = providerServer.URL
		environment["AI_MODEL"] = "sample"
		environment["AI_PROVIDER_NAME"] = "Sample AI"
		for _, name := range []string{"GLOBAL_DAILY_LIMIT", "ADDRESS_DAILY_LIMIT", "RATE_LIMIT_PER_MINUTE"} {
			environment[name] = cmp.Or(environment[name], standInLimit)
		}
		routerOptions = append(routerOptions, func(router *gin.Engine) {
			router.PUT("/dev/provider-mode/:mode", provider.SetMode)
		})
	}

	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	return service.Run(ctx, settings, logger, routerOptions...)
}

func allowLoopbackOrigins(router *gin.Engine) {
	corsConfig := cors.DefaultConfig()
	corsConfig.AddAllowHeaders("X-Install-Id")
	corsConfig.AllowOriginFunc = func(origin string) bool {
		originURL, err := url.Parse(origin)
		return err == nil && (originURL.Hostname() == "localhost" || originURL.Hostname() == "127.0.0.1")
	}
	router.Use(cors.New(corsConfig))
}
