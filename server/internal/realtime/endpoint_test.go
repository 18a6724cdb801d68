package realtime

import (
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestCheckOriginAdmitsOnlyTheServersOwnHosts(t *testing.T) {
	endpoint := Endpoint{PublicHost: "api.saheli.example"}
	testCases := []struct {
		input    string
		expected bool
	}{
		{"", true},
		{"http://127.0.0.1:8080", true},
		{"https://api.saheli.example", true},
		{"https://other.example", false},
		{"null", false},
	}
	for _, testCase := range testCases {
		request := httptest.NewRequest("GET", "http://127.0.0.1:8080/ws", nil)
		request.Header.Set("Origin", testCase.input)

		require.Equal(t, testCase.expected, endpoint.checkOrigin(request), testCase.input)
	}
}
