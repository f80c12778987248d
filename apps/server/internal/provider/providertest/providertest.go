// Package providertest is a scripted Chat Completions server for tests.
package providertest

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
)

// ValidReply is a valid reply to a review and to a comparison.
const ValidReply = `{"evidence":["Folds at marker 1."],"suggestedIssues":[],"plans":[],"fabricNotes":[],"nextSteps":[],"summary":"Smoother."}`

// The token counts in every completion from RespondWithContent.
const (
	PromptTokens     = 1200
	CompletionTokens = 340
)

// Request is one call that the Server received.
type Request struct {
	Path   string
	Header http.Header
	Body   string
}

// Server records its calls.
type Server struct {
	*httptest.Server
	mutex    sync.Mutex
	requests []Request
}

// Start answers call n with handlers[n], and every further call with the last handler.
func Start(tb testing.TB, handlers ...gin.HandlerFunc) *Server {
	server := &Server{}
	router := gin.New()
	router.POST("/*path", func(c *gin.Context) {
		body, _ := io.ReadAll(c.Request.Body)
		server.mutex.Lock()
		handler := handlers[min(len(server.requests), len(handlers)-1)]
		server.requests = append(server.requests, Request{Path: c.Request.URL.Path, Header: c.Request.Header, Body: string(body)})
		server.mutex.Unlock()
		handler(c)
	})
	server.Server = httptest.NewServer(router)
	tb.Cleanup(server.Close)
	return server
}

// GetRequests returns the calls received so far.
func (s *Server) GetRequests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

// GetCallCount returns the number of calls received so far.
func (s *Server) GetCallCount() int {
	return len(s.GetRequests())
}

// WaitForCall blocks until the first call has arrived.
func (s *Server) WaitForCall(tb testing.TB) {
	tb.Helper()
	require.Eventually(tb, func() bool { return s.GetCallCount() > 0 }, time.Minute, time.Millisecond)
}

// RespondWithContent answers with a finished completion.
func RespondWithContent(content string) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{
			"choices": []gin.H{{"finish_reason": "stop", "message": gin.H{"content": content}}},
			"usage":   gin.H{"prompt_tokens": PromptTokens, "completion_tokens": CompletionTokens},
		})
	}
}

// RespondWithBody answers with status and a body that claims to be JSON.
func RespondWithBody(status int, body string) gin.HandlerFunc {
	return func(c *gin.Context) { c.Data(status, "application/json", []byte(body)) }
}

// BlockUntilReleased answers with ValidReply once release is called. It also returns when the
// caller disconnects or the test ends.
func BlockUntilReleased(tb testing.TB) (handler gin.HandlerFunc, release func()) {
	blockContext, release := context.WithCancel(tb.Context())
	return func(c *gin.Context) {
		select {
		case <-blockContext.Done():
			RespondWithContent(ValidReply)(c)
		case <-c.Request.Context().Done():
		}
	}, release
}
