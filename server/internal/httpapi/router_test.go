package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFailedRequestGetsJSONError(t *testing.T) {
	tests := []struct {
		method, path   string
		expectedStatus int
		expectedCode   string
	}{
		{"GET", "/content/pack", 404, "pack_not_published"},
		{"GET", "/", 404, "route_not_found"},
		{"GET", "/content/pack/7", 404, "route_not_found"},
		{"POST", "/content/pack", 405, "method_not_allowed"},
		{"PUT", "/content/pack", 405, "method_not_allowed"},
		{"DELETE", "/health", 405, "method_not_allowed"},
	}
	for _, test := range tests {
		t.Run(test.method+" "+test.path, func(t *testing.T) {
			response := sendRequest(fakeCache{}, test.method, test.path, nil)

			require.Equal(t, test.expectedStatus, response.Code)
			requireAPIError(t, response.Body.String(), test.expectedCode)
		})
	}
}

func TestMethodNotAllowedListsAllowedMethods(t *testing.T) {
	response := sendRequest(fakeCache{}, http.MethodPost, "/content/pack", nil)

	require.Equal(t, "GET, HEAD", response.Header().Get("Allow"))
}
