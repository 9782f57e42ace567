package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/httpapi"
)

func requestPack(cache fakeCache, header http.Header) *httptest.ResponseRecorder {
	return sendRequest(cache, http.MethodGet, "/content/pack", header)
}

func TestPackStatusFollowsIfNoneMatch(t *testing.T) {
	cache := createCache(t, 7)
	tests := []struct {
		name           string
		headerLines    []string
		expectedStatus int
	}{
		{"absent", nil, 200},
		{"unquoted", []string{`7`}, 304},
		{"quoted, as every released app sends it", []string{`"7"`}, 304},
		{"weak", []string{`W/"7"`}, 304},
		{"wildcard", []string{`*`}, 304},
		{"list with the version", []string{`"5", W/"7" ,"9"`}, 304},
		{"second header line", []string{`"5"`, `"7"`}, 304},
		{"list without the version", []string{`"5", "6"`}, 200},
		{"lower version", []string{`6`}, 200},
		{"higher version", []string{`8`}, 200},
		{"version as a substring", []string{`"17", "71"`}, 200},
		{"unbalanced quote", []string{`"7`}, 200},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			response := requestPack(cache, http.Header{"If-None-Match": test.headerLines})

			require.Equal(t, test.expectedStatus, response.Code)
		})
	}
}

func TestPackEncodingFollowsAcceptEncoding(t *testing.T) {
	cache := createCache(t, 7)
	tests := []struct {
		acceptEncoding, expectedEncoding string
	}{
		{"gzip", "gzip"},
		{"GZIP", "gzip"},
		{"br, gzip, deflate", "gzip"},
		{"gzip ; q=0.5", "gzip"},
		{"*", "gzip"},
		{"gzip, *;q=0", "gzip"},
		{"identity, gzip", "gzip"},
		{"", ""},
		{"br", ""},
		{"identity", ""},
		{"gzip;q=0", ""},
		{"gzip; Q=0.000", ""},
		{"*, gzip;q=0", ""},
		{"*;q=0", ""},
		{"gzip;q=0.5, identity", ""},
		{"gzip;q=high", ""},
	}
	for _, test := range tests {
		t.Run(test.acceptEncoding, func(t *testing.T) {
			response := requestPack(cache, http.Header{"Accept-Encoding": {test.acceptEncoding}})

			require.Equal(t, test.expectedEncoding, response.Header().Get("Content-Encoding"))
			require.Equal(t, cache.entry.JSON, decodeBody(t, response))
		})
	}
}

func TestPackETagIsWeak(t *testing.T) {
	tests := map[string]http.Header{
		"identity":     nil,
		"gzip":         {"Accept-Encoding": {"gzip"}},
		"not modified": {"If-None-Match": {`"7"`}},
	}
	for name, header := range tests {
		t.Run(name, func(t *testing.T) {
			response := requestPack(createCache(t, 7), header)

			require.Equal(t, `W/"7"`, response.Header().Get("ETag"))
		})
	}
}

func TestNotModifiedResponseHasNoContent(t *testing.T) {
	response := requestPack(createCache(t, 7), http.Header{"If-None-Match": {"7"}, "Accept-Encoding": {"gzip"}})

	require.Equal(t, http.StatusNotModified, response.Code)
	require.NotContains(t, response.Header(), "Content-Encoding")
	require.Empty(t, response.Body.String())
}

func TestHeadRequestReportsPackLength(t *testing.T) {
	cache := createCache(t, 7)
	server := httptest.NewServer(httpapi.NewRouter(cache))
	defer server.Close()

	response, err := server.Client().Head(server.URL + "/content/pack")
	require.NoError(t, err)
	defer response.Body.Close()

	require.Equal(t, http.StatusOK, response.StatusCode)
	require.EqualValues(t, len(cache.entry.JSON), response.ContentLength)
}
