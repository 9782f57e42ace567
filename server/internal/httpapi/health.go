package httpapi

import "net/http"

type healthResponse struct {
	Status      string `json:"status"`
	PackVersion int    `json:"packVersion,omitempty"`
}

// newHealthHandler answers 200 during a database outage too. Any other status would make
// a load balancer remove every replica at once, although each can still serve its pack.
func newHealthHandler(cache PackCache) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		health := healthResponse{Status: "ok"}
		if cache.IsStale() {
			health.Status = "degraded"
		}
		if entry := cache.Entry(); entry != nil {
			health.PackVersion = entry.Version
		}
		writeUncachedJSON(w, http.StatusOK, health)
	}
}
