// Package standin is an AI provider for development. It speaks the Chat Completions
// protocol and answers with sample reviews.
package standin

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"

	"basteline/server/api"
)

type mode string

const (
	modeNormal    mode = "normal"
	modeDelay     mode = "delay"
	modeError     mode = "error"
	modeMalformed mode = "malformed"

	replyDelay = 6 * time.Second
)

var modes = []mode{modeNormal, modeDelay, modeError, modeMalformed}

//go:embed replies/*.json
var replyFiles embed.FS

// Provider is an http.Handler for POST /chat/completions.
type Provider struct {
	mode atomic.Value
}

// NewProvider returns a Provider that answers at once with a valid review.
func NewProvider() *Provider {
	provider := &Provider{}
	provider.mode.Store(modeNormal)
	return provider
}

// SetMode handles a route with a :mode parameter and applies that mode to later calls.
func (p *Provider) SetMode(c *gin.Context) {
	requestedMode := mode(c.Param("mode"))
	if !slices.Contains(modes, requestedMode) {
		c.String(http.StatusBadRequest, "mode %q is not one of %v", requestedMode, modes)
		return
	}
	p.mode.Store(requestedMode)
	c.Status(http.StatusNoContent)
}

func (p *Provider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	reply, err := selectReply(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	switch p.mode.Load() {
	case modeError:
		http.Error(writer, "stand-in provider is in error mode", http.StatusInternalServerError)
		return
	case modeMalformed:
		reply = reply[:len(reply)/2]
	case modeDelay:
		select {
		case <-time.After(replyDelay):
		case <-request.Context().Done():
			return
		}
	}
	WriteCompletion(writer, reply)
}

// WriteCompletion answers with a chat completion whose content is reply.
func WriteCompletion(writer http.ResponseWriter, reply []byte) {
	writer.Header().Set("Content-Type", "application/json")
	message := gin.H{"role": "assistant", "content": string(reply)}
	completion := gin.H{"object": "chat.completion", "choices": []gin.H{{"finish_reason": "stop", "message": message}}}
	if err := json.NewEncoder(writer).Encode(completion); err != nil {
		slog.Warn("stand-in provider could not write its reply", "error", err)
	}
}

// selectReply chooses the sample by the language and the schema that the system message names.
func selectReply(request *http.Request) ([]byte, error) {
	var body struct {
		Messages [1]struct{ Content json.RawMessage }
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, fmt.Errorf("decode completion request: %w", err)
	}
	systemMessage := body.Messages[0].Content
	kind, language := api.ReviewKindReview, api.LanguageEn
	if bytes.Contains(systemMessage, []byte(`\"summary\"`)) {
		kind = api.ReviewKindCompare
	}
	if bytes.Contains(systemMessage, []byte("Simplified Chinese")) {
		language = api.LanguageZh
	}
	return ReadSample(kind, language)
}

// ReadSample returns the sample reply for kind in language.
func ReadSample(kind api.ReviewKind, language api.Language) ([]byte, error) {
	return replyFiles.ReadFile(fmt.Sprintf("replies/%s.%s.json", kind, language))
}
