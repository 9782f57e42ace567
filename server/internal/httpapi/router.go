// Package httpapi implements the endpoints of api/openapi.yaml.
package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"lanecall/server/internal/packcache"
)

// PackCache is the in-memory state that the handlers read.
type PackCache interface {
	// Entry returns nil when no pack is published.
	Entry() *packcache.Entry
	IsStale() bool
}

// NewRouter returns the API's handler. It has no request logger, because Lanecall collects no user data.
func NewRouter(cache PackCache) http.Handler {
	router := chi.NewRouter()
	router.Use(middleware.GetHead)
	router.Use(middleware.SetHeader("X-Content-Type-Options", "nosniff"))

	router.Get("/content/pack", newPackHandler(cache))
	router.Get("/health", newHealthHandler(cache))
	router.NotFound(handleRouteNotFound)
	router.MethodNotAllowed(handleMethodNotAllowed)
	return router
}

func handleRouteNotFound(w http.ResponseWriter, _ *http.Request) {
	writeError(w, http.StatusNotFound, "route_not_found", "unknown path: expected /content/pack or /health")
}

func handleMethodNotAllowed(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Allow", "GET, HEAD")
	writeError(w, http.StatusMethodNotAllowed, "method_not_allowed", "the API is read-only: expected GET or HEAD")
}
