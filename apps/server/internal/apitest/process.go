package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"syscall"
	"time"
)

const (
	startupTimeout      = time.Minute
	startupPollInterval = 10 * time.Millisecond
)

// ServerProcess is a running production binary.
type ServerProcess struct {
	*exec.Cmd
	URL string
}

// BuildServer compiles cmd/server into directory and returns the path of the binary.
func BuildServer(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "basteline/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build server: %w: %s", err, output)
	}
	return binaryPath, nil
}

// NewCommand returns a command whose only settings are environment and the PG* variables that select the database user.
func NewCommand(ctx context.Context, environment map[string]string, binaryPath string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, binaryPath, arguments...)
	command.Env = slices.DeleteFunc(os.Environ(), func(variable string) bool { return !strings.HasPrefix(variable, "PG") })
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer runs the binary on a free loopback port. Its log is a file beside the binary.
func StartServer(ctx context.Context, binaryPath string, environment map[string]string) (*ServerProcess, error) {
	logFile, err := os.CreateTemp(filepath.Dir(binaryPath), "log")
	if err != nil {
		return nil, err
	}
	command := NewCommand(ctx, environment, binaryPath)
	command.Env = append(command.Env, "HTTP_ADDRESS=127.0.0.1:0")
	command.Stderr = logFile
	if err := errors.Join(command.Start(), logFile.Close()); err != nil {
		return nil, fmt.Errorf("start server: %w", err)
	}
	url, err := waitForServerURL(ctx, logFile.Name())
	server := &ServerProcess{Cmd: command, URL: url}
	if err != nil {
		return nil, errors.Join(err, server.Stop())
	}
	return server, nil
}

// Stop sends SIGTERM and waits for the process to exit.
func (p *ServerProcess) Stop() error {
	return errors.Join(p.Process.Signal(syscall.SIGTERM), p.Wait())
}

// waitForServerURL polls a JSON log for its first line and returns the URL of the address in it.
func waitForServerURL(ctx context.Context, logPath string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, startupTimeout)
	defer cancel()
	for ; ctx.Err() == nil; time.Sleep(startupPollInterval) {
		log, err := os.ReadFile(logPath)
		if err != nil {
			return "", err
		}
		firstLine, _, isComplete := bytes.Cut(log, []byte("\n"))
		if !isComplete {
			continue
		}
		var entry struct{ Address string }
		if json.Unmarshal(firstLine, &entry) != nil || entry.Address == "" {
			return "", fmt.Errorf("server did not start: %s", firstLine)
		}
		return "http://" + entry.Address, nil
	}
	return "", fmt.Errorf("wait for server start: %w", ctx.Err())
}
