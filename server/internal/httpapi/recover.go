package httpapi

import (
	"log"
	"net/http"
	"runtime/debug"
)

// recoverPanics logs a panic in next to errorLog and answers with a JSON error.
// chi's Recoverer would send no body, and print the panic value to stderr unredacted.
func recoverPanics(next http.Handler, errorLog *log.Logger) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if panicValue := recover(); panicValue != nil {
				errorLog.Printf("handler panic: %v\n%s", panicValue, debug.Stack())
				clear(w.Header())
				writeError(w, http.StatusInternalServerError, "internal_error", "internal server error")
			}
		}()
		next.ServeHTTP(w, r)
	})
}
