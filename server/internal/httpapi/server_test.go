package httpapi_test

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lanecall/server/internal/httpapi"
	"lanecall/server/internal/testutil"
)

// serveOneRequest runs Serve for one GET /content/pack, and returns the response body and the server's logs.
func serveOneRequest(ctx context.Context, t *testing.T, handler http.HandlerFunc) (body, logs string) {
	t.Helper()
	ctx, stopServer := context.WithCancel(ctx)
	defer stopServer()
	listener := testutil.ListenOnLoopback(t)
	var logBuffer bytes.Buffer
	var server errgroup.Group
	server.Go(func() error {
		return httpapi.Serve(ctx, listener, handler, slog.New(slog.NewTextHandler(&logBuffer, nil)))
	})

	body, err := testutil.FetchBody("http://" + listener.Addr().String() + "/content/pack")
	require.NoError(t, err)

	stopServer()
	require.NoError(t, server.Wait())
	return body, logBuffer.String()
}

func TestShutdownCompletesActiveRequest(t *testing.T) {
	ctx, stopServer := context.WithCancel(t.Context())
	defer stopServer()

	body, _ := serveOneRequest(ctx, t, func(w http.ResponseWriter, r *http.Request) {
		stopServer()
		waitUntilListenerClosed(t, r.Host)
		io.WriteString(w, "completed")
	})

	require.Equal(t, "completed", body)
}

func waitUntilListenerClosed(t *testing.T, address string) {
	assert.Eventually(t, func() bool {
		conn, err := net.Dial("tcp", address)
		if err == nil {
			conn.Close()
		}
		return err != nil
	}, 30*time.Second, 10*time.Millisecond, "%s still accepts connections", address)
}

func TestPanicGetsJSONError(t *testing.T) {
	body, _ := serveOneRequest(t.Context(), t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Encoding", "gzip")
		panic("handler failed")
	})

	requireAPIError(t, body, "internal_error")
}

func TestRequestLogsNoClientData(t *testing.T) {
	router := httpapi.NewRouter(createCache(t, 7))
	var clientAddress, userAgent string

	_, logs := serveOneRequest(t.Context(), t, func(w http.ResponseWriter, r *http.Request) {
		clientAddress, userAgent = r.RemoteAddr, r.UserAgent()
		router.ServeHTTP(w, r)
	})

	require.NotContains(t, logs, clientAddress)
	require.NotContains(t, logs, userAgent)
}

func TestPanicLogRedactsClientAddress(t *testing.T) {
	_, logs := serveOneRequest(t.Context(), t, func(_ http.ResponseWriter, r *http.Request) {
		panic("write to " + r.RemoteAddr + " failed")
	})

	require.Contains(t, logs, "handler panic: write to [redacted] failed")
}

func TestServerErrorLogRedactsAddresses(t *testing.T) {
	tests := map[string]string{
		"IPv4":           "192.0.2.1:50000",
		"IPv6":           "[2001:db8::1]:50000",
		"IPv6 with zone": "[fe80::1%eth0]:50000",
	}
	for name, address := range tests {
		t.Run(name, func(t *testing.T) {
			_, logs := serveOneRequest(t.Context(), t, func(_ http.ResponseWriter, r *http.Request) {
				server := r.Context().Value(http.ServerContextKey).(*http.Server)
				server.ErrorLog.Printf("http: panic serving %s: EOF", address)
			})

			require.Contains(t, logs, "http: panic serving [redacted]: EOF")
		})
	}
}
