package httpapi

import (
	"context"
	"fmt"
	"log"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readTimeout  = 5 * time.Second
	writeTimeout = 30 * time.Second
	// idleTimeout should exceed the load balancer's, or the balancer reuses a connection that is being closed.
	idleTimeout = 120 * time.Second
	// shutdownTimeout exceeds the app's request timeout of 8 s.
	shutdownTimeout = 10 * time.Second
	maxHeaderBytes  = 16 * 1024
)

// Serve answers requests on listener until ctx is canceled, then waits up to shutdownTimeout for active requests.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	errorLog := log.New(redactingWriter{logger: logger}, "", 0)
	server := &http.Server{
		Handler:        recoverPanics(handler, errorLog),
		ErrorLog:       errorLog,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}

	logger.Info("server listening", "url", "http://"+listener.Addr().String())
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	logger.Info("server shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.Warn("closing connections that are still active", "timeout", shutdownTimeout, "error", err)
		return server.Close()
	}
	return nil
}
