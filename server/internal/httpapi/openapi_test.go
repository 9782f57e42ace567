package httpapi_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"lanecall/server/api"
)

func TestResponsesMatchOpenAPIDocument(t *testing.T) {
	cache := createCache(t, 7)
	tests := []struct {
		name           string
		cache          fakeCache
		path           string
		header         http.Header
		expectedStatus int
	}{
		{"uncompressed pack", cache, "/content/pack", nil, 200},
		{"gzipped pack", cache, "/content/pack", http.Header{"Accept-Encoding": {"gzip"}}, 200},
		{"unmodified pack", cache, "/content/pack", http.Header{"If-None-Match": {"7"}}, 304},
		{"no pack", fakeCache{}, "/content/pack", nil, 404},
		{"health with a pack", cache, "/health", nil, 200},
		{"degraded health without a pack", fakeCache{isStale: true}, "/health", nil, 200},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := sendRequest(test.cache, http.MethodGet, test.path, test.header)

			require.Equal(t, test.expectedStatus, response.Code)
			requireDocumentedResponse(t, test.path, response)
		})
	}
}

// requireDocumentedResponse validates the status, headers and body of response against the GET operation of path.
func requireDocumentedResponse(t *testing.T, path string, response *httptest.ResponseRecorder) {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: httptest.NewRequest(http.MethodGet, path, nil),
			Route:   &routers.Route{Spec: document, Operation: document.Paths.Value(path).Get},
		},
		Status:  response.Code,
		Header:  response.Header(),
		Options: &openapi3filter.Options{IncludeResponseStatus: true},
	}
	input.SetBodyBytes(decodeBody(t, response))
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input))
}

// requireAPIError validates body against the ApiError schema and compares its code.
func requireAPIError(t *testing.T, body, expectedCode string) {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)

	var apiError map[string]any
	require.NoError(t, json.Unmarshal([]byte(body), &apiError))
	require.NoError(t, document.Components.Schemas["ApiError"].Value.VisitJSON(apiError))
	require.Equal(t, expectedCode, apiError["code"])
}
