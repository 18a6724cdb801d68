package payment

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
)

const maxResponseBytes = 64 << 10

// httpClient follows no redirect, which would send the credentials to another address.
var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// postJSON sends body once. Its errors omit the response, which can echo the request.
func postJSON[Response any](ctx context.Context, endpoint string, header http.Header, body map[string]string) (Response, error) {
	var result Response
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return result, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(encodedBody))
	if err != nil {
		return result, err
	}
	maps.Copy(request.Header, header)
	request.Header.Set("Content-Type", "application/json")

	response, err := httpClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("%s returned HTTP status %d", endpoint, response.StatusCode)
	}
	if json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result) != nil {
		return result, fmt.Errorf("%s returned an incomplete or malformed body", endpoint)
	}
	return result, nil
}
