package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestHealthReportsCacheState(t *testing.T) {
	entry := createCache(t, 7).entry
	tests := []struct {
		name         string
		cache        fakeCache
		expectedBody string
	}{
		{"no pack", fakeCache{}, `{"status": "ok"}`},
		{"pack loaded", fakeCache{entry: entry}, `{"status": "ok", "packVersion": 7}`},
		{"database outage", fakeCache{entry: entry, isStale: true}, `{"status": "degraded", "packVersion": 7}`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := sendRequest(test.cache, http.MethodGet, "/health", nil)

			require.Equal(t, http.StatusOK, response.Code)
			require.JSONEq(t, test.expectedBody, response.Body.String())
		})
	}
}
