// Package apiclient calls the public API for the tests, the simulator and the load test.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

// Client calls one server as one user. An empty Token is signed out.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Token   string
}

// Call sends body, if not nil, as JSON and decodes the response. A refusal is an apperror.Error.
func Call[Response any](ctx context.Context, client Client, method, path string, body any) (Response, error) {
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return *new(Response), fmt.Errorf("encode body of %s %s: %w", method, path, err)
		}
	}
	return Send[Response](ctx, client, method, path, "application/json", &encodedBody)
}

// Send is Call for a body that is already encoded.
func Send[Response any](ctx context.Context, client Client, method, path, contentType string, body io.Reader) (Response, error) {
	var result Response
	request, err := http.NewRequestWithContext(ctx, method, client.BaseURL+path, body)
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", contentType)
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response, err := client.HTTP.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil {
		return result, fmt.Errorf("read response of %s %s: %w", method, path, err)
	}

	if response.StatusCode >= http.StatusBadRequest {
		var refusal apigen.ErrorResponse
		if err := json.Unmarshal(content, &refusal); err != nil {
			return result, fmt.Errorf("decode status %d of %s %s: %w", response.StatusCode, method, path, err)
		}
		return result, apperror.Error{Status: response.StatusCode, Detail: refusal.Error}
	}
	if len(content) > 0 {
		err = json.Unmarshal(content, &result)
	}
	return result, err
}
