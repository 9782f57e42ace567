package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"golang.org/x/sync/errgroup"

	"lanecall/server/internal/httpapi"
	"lanecall/server/internal/packcache"
)

func runServe(ctx context.Context, app application) error {
	logger := slog.New(slog.NewTextHandler(app.stdout, nil))

	// The cache loads before the port opens, so a replica that accepts connections is ready.
	cache, err := packcache.Load(ctx, app.store, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", app.config.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS %q: %w", app.config.ListenAddress, err)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		cache.Poll(ctx)
		return nil
	})
	group.Go(func() error {
		return httpapi.Serve(ctx, listener, httpapi.NewRouter(cache), logger)
	})
	return group.Wait()
}
