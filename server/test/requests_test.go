package test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/test/apiclient"
)

// waitTimeout bounds a wait for something that must happen. It is long, for slow machines.
const waitTimeout = 30 * time.Second

// object is a JSON body that the generated types cannot or need not express.
type object = map[string]any

var contract, contractRouter = loadContract()

func loadContract() (*openapi3.T, routers.Router) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		panic(err)
	}
	router, err := legacy.NewRouter(document)
	if err != nil {
		panic(err)
	}
	return document, router
}

// contractTransport fails the test if a JSON response does not match openapi.yaml.
type contractTransport struct {
	t    *testing.T
	next http.RoundTripper
}

func (transport contractTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := transport.next.RoundTrip(request)
	if err != nil || !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return response, err
	}
	content, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, err
	}
	response.Body = io.NopCloser(bytes.NewReader(content))

	if route, _, err := contractRouter.FindRoute(request); err == nil {
		assert.NoError(transport.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.StatusCode,
			Header:                 response.Header,
			Body:                   io.NopCloser(bytes.NewReader(content)),
		}))
	}
	return response, nil
}

// mustCall returns the decoded response, and fails the test on a refusal.
func mustCall[Response any](t *testing.T, caller actor, method, path string, body any) Response {
	t.Helper()
	response, err := apiclient.Call[Response](t.Context(), caller.Client, method, path, body)
	require.NoError(t, err, "%s %s", method, path)
	return response
}

// call discards the response, and returns a refusal as an apperror.Error.
func (a actor) call(t *testing.T, method, path string, body any) error {
	_, err := apiclient.Call[any](t.Context(), a.Client, method, path, body)
	return err
}

// requireRefusal fails the test unless err has the expected code.
func requireRefusal(t *testing.T, err error, expected apigen.ErrorCode) apigen.ErrorDetail {
	t.Helper()
	var refusal apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expected, refusal.Detail.Code, refusal.Detail.Message)
	return refusal.Detail
}

// runConcurrently starts callCount calls together, and returns their errors by index.
func runConcurrently(callCount int, call func(index int) error) []error {
	results := make([]error, callCount)
	start := make(chan struct{})
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() {
			<-start
			results[index] = call(index)
		})
	}
	close(start)
	calls.Wait()
	return results
}

func countSuccesses(results []error) int {
	successCount := 0
	for _, err := range results {
		if err == nil {
			successCount++
		}
	}
	return successCount
}

// waitUntil polls condition, and fails the test after waitTimeout.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(10 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}
