package servicetest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/internal/apitest"
)

// The smallest valid request parts.
var (
	ReviewPart  = apitest.NewRequestPart(`{"kind":"review","fields":{"garmentType":"dress"}}`)
	ComparePart = apitest.NewRequestPart(`{"kind":"compare","fields":{"notes":"tight"},"compareFields":{"notes":"loose"}}`)
)

// Client checks every response against openapi.yaml.
type Client struct {
	URL string
	// Header is added to every request. It starts with a random X-Install-Id.
	Header http.Header
	t      *testing.T
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Code is empty unless the response is an error.
	Code api.ErrorCode
}

// An unused connection in a pool would delay http.Server.Shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// NewClient returns a Client for a new install.
func NewClient(t *testing.T, url string) *Client {
	return &Client{URL: url, Header: http.Header{"X-Install-Id": {uuid.NewString()}}, t: t}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Send(apitest.NewRequest(c.t.Context(), http.MethodGet, c.URL+path, nil))
}

// Post sends parts as a multipart body.
func (c *Client) Post(path string, parts ...apitest.Part) Response {
	return c.Send(apitest.NewRequest(c.t.Context(), http.MethodPost, c.URL+path, bytes.NewReader(apitest.EncodeParts(parts...))))
}

// PostReview sends a valid review request.
func (c *Client) PostReview() Response {
	return c.Post("/review", ReviewPart)
}

// StartReview runs PostReview in the background.
func (c *Client) StartReview() <-chan Response {
	responses := make(chan Response, 1)
	go func() { responses <- c.PostReview() }()
	return responses
}

// GetQuota returns the install's quota.
func (c *Client) GetQuota() api.Quota {
	return Decode[api.Quota](c.t, c.Get("/quota"))
}

// Send fails the test if TrySend returns an error. It may be called from any goroutine.
func (c *Client) Send(request *http.Request) Response {
	response, err := c.TrySend(request)
	assert.NoError(c.t, err)
	return response
}

// TrySend returns an error if the request fails or the response violates the contract.
func (c *Client) TrySend(request *http.Request) (Response, error) {
	maps.Copy(request.Header, c.Header)
	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	body, err := io.ReadAll(httpResponse.Body)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	if err == nil && response.Status >= http.StatusBadRequest {
		var errorBody api.Error
		err = json.Unmarshal(body, &errorBody)
		response.Code = errorBody.Code
	}
	return response, errors.Join(err, httpResponse.Body.Close(), validateResponse(request, response))
}

// Decode returns the body of a successful response.
func Decode[Body any](t *testing.T, response Response) (body Body) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, string(response.Body))
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func validateResponse(request *http.Request, response Response) error {
	pathItem := api.GetDocument().Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return nil
	}
	route := &routers.Route{Spec: api.GetDocument(), Operation: pathItem.GetOperation(request.Method)}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
