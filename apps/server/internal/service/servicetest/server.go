// Package servicetest runs the assembled service on loopback with a fake clock, a scripted
// provider and a database of its own.
package servicetest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"log/slog"
	"maps"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/config"
	"basteline/server/internal/database"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/service"
)

// Options override the defaults of Start.
type Options struct {
	Environment map[string]string
	// Provider defaults to one that answers with providertest.ValidReply.
	Provider *providertest.Server
	// DatabaseURL defaults to a new database.
	DatabaseURL   string
	ReadTimeout   time.Duration
	RouterOptions []gin.OptionFunc
}

// Server is a running service together with a client for one install.
type Server struct {
	*Client
	Provider    *providertest.Server
	Clock       *clockwork.FakeClock
	Database    *database.Database
	DatabaseURL string
	Log         *LogBuffer
}

// Start serves until the test ends. The clock starts at 2030-03-14T12:00:00Z.
func Start(t *testing.T, options Options) *Server {
	t.Helper()
	if options.Provider == nil {
		options.Provider = providertest.Start(t, providertest.RespondWithContent(providertest.ValidReply))
	}
	if options.DatabaseURL == "" {
		options.DatabaseURL = databasetest.CreateURL(t)
	}
	environment := map[string]string{"DATABASE_URL": options.DatabaseURL, "AI_BASE_URL": options.Provider.URL, "AI_MODEL": "test-model"}
	maps.Copy(environment, options.Environment)
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	server := &Server{
		Client:      NewClient(t, "http://"+listener.Addr().String()),
		Provider:    options.Provider,
		Clock:       clockwork.NewFakeClockAt(time.Date(2030, time.March, 14, 12, 0, 0, 0, time.UTC)),
		Database:    databasetest.Open(t, options.DatabaseURL),
		DatabaseURL: options.DatabaseURL,
		Log:         &LogBuffer{},
	}
	instance, err := service.New(settings, server.Database, server.Log.NewLogger(), server.Clock.Now, options.RouterOptions...)
	require.NoError(t, err)
	instance.HTTPServer.ReadTimeout = cmp.Or(options.ReadTimeout, instance.HTTPServer.ReadTimeout)
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- instance.Serve(t.Context(), listener) }()
	t.Cleanup(func() { require.NoError(t, <-serveErrors) })
	return server
}

// LogBuffer collects a JSON log. It is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

// NewLogger returns a logger that writes to the buffer.
func (b *LogBuffer) NewLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(b, nil))
}

func (b *LogBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// WaitForEntry blocks until the log is not empty, and returns its first entry.
func (b *LogBuffer) WaitForEntry(t *testing.T) map[string]any {
	t.Helper()
	require.Eventually(t, func() bool { return b.String() != "" }, time.Minute, time.Millisecond)
	var entry map[string]any
	require.NoError(t, json.NewDecoder(strings.NewReader(b.String())).Decode(&entry))
	return entry
}
