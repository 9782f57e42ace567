// Package packcache keeps the latest content pack in memory, so that no request queries the database.
package packcache

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"lanecall/server/internal/contentpack"
)

// A replica must see a new pack within 5 s, even when one poll hangs on a dead connection.
const (
	pollInterval   = time.Second
	refreshTimeout = 3 * time.Second
)

// Source provides the published packs.
type Source interface {
	// FindLatestChecksum returns "" when no pack is published.
	FindLatestChecksum(ctx context.Context) (string, error)
	FindLatestPack(ctx context.Context) (contentpack.Pack, error)
}

// Cache mirrors the latest pack of a Source. It is safe for concurrent reads while Poll runs.
type Cache struct {
	source  Source
	logger  *slog.Logger
	entry   atomic.Pointer[Entry]
	isStale atomic.Bool
	// checksum identifies entry. Its version does not: after a database restore, a version can have other content.
	checksum string
}

// Load returns a cache that holds the latest pack of source.
func Load(ctx context.Context, source Source, logger *slog.Logger) (*Cache, error) {
	cache := &Cache{source: source, logger: logger}
	if err := cache.refreshEntry(ctx); err != nil {
		return nil, err
	}
	return cache, nil
}

// Entry returns the cached pack, or nil when no pack is published.
func (c *Cache) Entry() *Entry {
	return c.entry.Load()
}

// IsStale reports whether the last poll failed.
func (c *Cache) IsStale() bool {
	return c.isStale.Load()
}

// Poll refreshes the cache every pollInterval until ctx is canceled. A failed refresh keeps the cached pack.
func (c *Cache) Poll(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()

	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			err := c.refreshEntry(ctx)
			if ctx.Err() == nil {
				c.recordPollResult(err)
			}
		}
	}
}

func (c *Cache) refreshEntry(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()

	latestChecksum, err := c.source.FindLatestChecksum(ctx)
	if err != nil {
		return err
	}
	if latestChecksum == c.checksum {
		return nil
	}

	if latestChecksum == "" {
		c.entry.Store(nil)
	} else if err := c.loadEntry(ctx); err != nil {
		return err
	}
	c.checksum = latestChecksum
	return nil
}

func (c *Cache) loadEntry(ctx context.Context) error {
	pack, err := c.source.FindLatestPack(ctx)
	if err != nil {
		return err
	}
	entry, err := NewEntry(pack)
	if err != nil {
		return err
	}
	c.entry.Store(entry)
	c.logger.Info("content pack loaded",
		"version", entry.Version, "json_bytes", len(entry.JSON), "gzip_bytes", len(entry.GzippedJSON))
	return nil
}

// recordPollResult logs state changes only, so an outage of any length writes two lines.
func (c *Cache) recordPollResult(err error) {
	wasStale := c.isStale.Swap(err != nil)
	switch {
	case err != nil && !wasStale:
		c.logger.Warn("database poll failed; serving from memory", "error", err)
	case err == nil && wasStale:
		c.logger.Info("database poll recovered")
	}
}
