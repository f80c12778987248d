package provider_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/internal/provider"
	"basteline/server/internal/provider/providertest"
)

var (
	testPrompt = provider.Prompt{
		SystemMessage: "Reply in JSON.",
		UserParts:     []provider.Part{{Text: "label"}, {JPEG: []byte("jpeg")}},
		ReplySchema:   json.RawMessage(`{"type":"object"}`),
	}
	respondWithText = providertest.RespondWithContent("text")
)

func callProvider(ctx context.Context, options provider.Options) (provider.Completion, error) {
	call, err := provider.NewClient(options).PrepareCall(ctx, testPrompt)
	if err != nil {
		return provider.Completion{}, err
	}
	return call(ctx)
}

func callHandler(t *testing.T, handler gin.HandlerFunc) (provider.Completion, error) {
	return callProvider(t.Context(), provider.Options{BaseURL: providertest.Start(t, handler).URL})
}

func captureRequest(t *testing.T, options provider.Options) providertest.Request {
	t.Helper()
	server := providertest.Start(t, respondWithText)
	options.BaseURL = server.URL + "/v1"
	_, err := callProvider(t.Context(), options)
	require.NoError(t, err)
	return server.GetRequests()[0]
}

func TestRequestHasOnlyThePortableProperties(t *testing.T) {
	request := captureRequest(t, provider.Options{
		Model:              "vision",
		ResponseFormat:     provider.ResponseFormatJSONSchema,
		MaxTokensParameter: provider.ParameterMaxTokens,
		MaxTokens:          8000,
	})

	assert.JSONEq(t, `{
		"model": "vision",
		"max_tokens": 8000,
		"messages": [
			{"role": "system", "content": "Reply in JSON."},
			{"role": "user", "content": [
				{"type": "text", "text": "label"},
				{"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}}
			]}
		],
		"response_format": {
			"type": "json_schema",
			"json_schema": {"name": "fit_review", "strict": true, "schema": {"type": "object"}}
		}
	}`, request.Body)
}

func TestRequestPathExtendsTheBaseURL(t *testing.T) {
	assert.Equal(t, "/v1/chat/completions", captureRequest(t, provider.Options{}).Path)
}

func TestRequestCarriesTheAPIKey(t *testing.T) {
	assert.Equal(t, "Bearer key", captureRequest(t, provider.Options{APIKey: "key"}).Header.Get("Authorization"))
}

func TestRequestIgnoresOpenAIVariables(t *testing.T) {
	t.Setenv("OPENAI_API_KEY", "other-account")
	t.Setenv("OPENAI_ORG_ID", "other-account")

	header := captureRequest(t, provider.Options{}).Header

	assert.NotRegexp(t, "Authorization|other-account", fmt.Sprint(header))
}

func TestCallReturnsTextAndTokenUsage(t *testing.T) {
	completion, err := callHandler(t, respondWithText)

	require.NoError(t, err)
	expectedUsage := provider.TokenUsage{PromptTokens: providertest.PromptTokens, CompletionTokens: providertest.CompletionTokens}
	assert.Equal(t, provider.Completion{Text: "text", Usage: expectedUsage}, completion)
}

func TestCallReadsUnfinishedCompletions(t *testing.T) {
	for body, expected := range map[string]provider.Completion{
		`{}`:             {},
		`{"choices":[]}`: {},
		`{"choices":[{"message":{"content":null}}]}`:       {},
		`{"choices":[{"message":{"refusal":"No."}}]}`:      {StopCause: "refusal"},
		`{"choices":[{"finish_reason":"length"}]}`:         {StopCause: "length"},
		`{"choices":[{"finish_reason":"content_filter"}]}`: {StopCause: "content_filter"},
	} {
		t.Run(body, func(t *testing.T) {
			completion, err := callHandler(t, providertest.RespondWithBody(http.StatusOK, body))

			require.NoError(t, err)
			assert.Equal(t, expected, completion)
		})
	}
}

func TestCallClassifiesStatusWithoutQuotingTheBody(t *testing.T) {
	for status, expectedError := range map[int]error{
		http.StatusBadRequest:          provider.ErrFailed,
		http.StatusUnauthorized:        provider.ErrFailed,
		http.StatusRequestTimeout:      provider.ErrTransient,
		http.StatusTooManyRequests:     provider.ErrBusy,
		http.StatusInternalServerError: provider.ErrTransient,
	} {
		for _, body := range []string{"secret", `{"error":"secret"}`, `{"error":{"message":"secret"}}`} {
			t.Run(fmt.Sprint(status, body), func(t *testing.T) {
				_, err := callHandler(t, providertest.RespondWithBody(status, body))

				require.ErrorIs(t, err, expectedError)
				assert.Equal(t, errors.Is(expectedError, provider.ErrTransient), errors.Is(err, provider.ErrTransient))
				assert.NotContains(t, err.Error(), "secret")
			})
		}
	}
}

func TestCallFailsOnABodyThatIsNotACompletion(t *testing.T) {
	_, err := callHandler(t, providertest.RespondWithBody(http.StatusOK, "<html>"))

	assert.ErrorIs(t, err, provider.ErrFailed)
}

func TestCallFailsOnAResponseAboveOneMegabyte(t *testing.T) {
	_, err := callHandler(t, providertest.RespondWithContent(strings.Repeat("a", 1<<20)))

	assert.ErrorIs(t, err, provider.ErrFailed)
}

func TestCallTreatsADroppedConnectionAsTransient(t *testing.T) {
	_, err := callHandler(t, func(*gin.Context) { panic(http.ErrAbortHandler) })

	assert.ErrorIs(t, err, provider.ErrTransient)
}

func TestCallDoesNotFollowARedirectToAnotherOrigin(t *testing.T) {
	otherServer := providertest.Start(t, respondWithText)

	_, err := callHandler(t, func(c *gin.Context) { c.Redirect(http.StatusTemporaryRedirect, otherServer.URL) })

	require.ErrorIs(t, err, provider.ErrFailed)
	assert.Zero(t, otherServer.GetCallCount())
}

func TestCallDoesNotRetry(t *testing.T) {
	server := providertest.Start(t, providertest.RespondWithBody(http.StatusInternalServerError, ""))

	_, err := callProvider(t.Context(), provider.Options{BaseURL: server.URL})

	require.Error(t, err)
	assert.Equal(t, 1, server.GetCallCount())
}
