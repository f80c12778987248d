package main

import (
	"errors"
	"net/http"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/internal/apitest"
	"basteline/server/internal/database/databasetest"
	"basteline/server/internal/provider/providertest"
	"basteline/server/internal/service/servicetest"
)

func TestServerBinary(t *testing.T) {
	binaryPath, err := apitest.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)

	t.Run("finishes a running review after SIGTERM", func(t *testing.T) {
		handler, release := providertest.BlockUntilReleased(t)
		providerServer := providertest.Start(t, handler)
		server, err := apitest.StartServer(t.Context(), binaryPath, buildEnvironment(databasetest.CreateURL(t), providerServer))
		require.NoError(t, err)
		client := servicetest.NewClient(t, server.URL)
		responses := client.StartReview()
		providerServer.WaitForCall(t)

		require.NoError(t, server.Process.Signal(syscall.SIGTERM))
		waitUntilListenerCloses(t, client)
		release()

		assert.Equal(t, 1, servicetest.Decode[api.ReviewResult](t, <-responses).Quota.Used)
		assert.NoError(t, server.Wait())
	})

	t.Run("exits with one line that names DATABASE_URL when the database is unreachable", func(t *testing.T) {
		environment := buildEnvironment(databasetest.CreateUnreachableURL(t), providertest.Start(t))

		output, err := apitest.NewCommand(t.Context(), environment, binaryPath).CombinedOutput()

		require.EqualError(t, err, "exit status 1")
		assert.Regexp(t, `^.*DATABASE_URL.*\n$`, string(output))
	})
}

func TestServerImportsNoDevelopmentPackage(t *testing.T) {
	packageNames, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.NotRegexp(t, `basteline/server/(dev|.*test\n|.*localdb)`, string(packageNames))
}

func buildEnvironment(databaseURL string, providerServer *providertest.Server) map[string]string {
	return map[string]string{"DATABASE_URL": databaseURL, "AI_BASE_URL": providerServer.URL, "AI_MODEL": "test-model"}
}

func waitUntilListenerCloses(t *testing.T, client *servicetest.Client) {
	require.Eventually(t, func() bool {
		_, err := client.TrySend(apitest.NewRequest(t.Context(), http.MethodGet, client.URL+"/healthz", nil))
		return errors.Is(err, syscall.ECONNREFUSED)
	}, time.Minute, time.Millisecond)
}
