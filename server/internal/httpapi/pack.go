package httpapi

import (
	"net/http"
	"strconv"
)

// packCacheControl uses max-age because s-maxage would forbid a CDN to serve a stale pack.
const packCacheControl = "public, max-age=60, stale-if-error=86400"

func newPackHandler(cache PackCache) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		entry := cache.Entry()
		if entry == nil {
			writeError(w, http.StatusNotFound, "pack_not_published", "no content pack is published")
			return
		}

		version := strconv.Itoa(entry.Version)
		header := w.Header()
		// Weak, because the gzip and identity bodies share it (RFC 9110, section 8.8.1).
		header.Set("ETag", `W/"`+version+`"`)
		header.Set("Cache-Control", packCacheControl)
		header.Set("Vary", "Accept-Encoding")

		// A 304 must have no Content-Encoding: React Native would try to inflate its empty body.
		if matchesIfNoneMatch(r.Header, version) {
			w.WriteHeader(http.StatusNotModified)
			return
		}

		body := entry.JSON
		if acceptsGzip(r.Header) {
			body = entry.GzippedJSON
			header.Set("Content-Encoding", "gzip")
		}
		header.Set("Content-Type", "application/json")
		header.Set("Content-Length", strconv.Itoa(len(body)))
		_, _ = w.Write(body) // Fails only when the client has disconnected.
	}
}
