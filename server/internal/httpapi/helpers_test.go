package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/httpapi"
	"lanecall/server/internal/packcache"
	"lanecall/server/internal/testutil"
)

type fakeCache struct {
	entry   *packcache.Entry
	isStale bool
}

func (c fakeCache) Entry() *packcache.Entry { return c.entry }
func (c fakeCache) IsStale() bool           { return c.isStale }

func createCache(t *testing.T, version int) fakeCache {
	t.Helper()
	entry, err := packcache.NewEntry(testutil.BuildPack(t, version, "1.0.0"))
	require.NoError(t, err)
	return fakeCache{entry: entry}
}

func sendRequest(cache fakeCache, method, path string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, nil)
	request.Header = header
	response := httptest.NewRecorder()
	httpapi.NewRouter(cache).ServeHTTP(response, request)
	return response
}

// decodeBody returns the body of response, decompressed according to its Content-Encoding.
func decodeBody(t *testing.T, response *httptest.ResponseRecorder) []byte {
	t.Helper()
	if response.Header().Get("Content-Encoding") != "gzip" {
		return response.Body.Bytes()
	}
	reader, err := gzip.NewReader(bytes.NewReader(response.Body.Bytes()))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	return body
}
