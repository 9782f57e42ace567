package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"lanecall/server/internal/contentpack"
)

// maxVersionIncrease catches a mistyped version, which would be permanent: no app accepts a lower one afterwards.
const maxVersionIncrease = 10_000

// ErrVersionTooHigh means that a pack's version is more than maxVersionIncrease above the latest one.
var ErrVersionTooHigh = errors.New("version too high")

// ErrVersionConflict means that a pack has new content, but its version is not above the latest one.
var ErrVersionConflict = errors.New("version conflict")

// PublishPack inserts pack as the latest version. It returns false, and changes nothing,
// when the same content is already published under pack.Version.
func (s *Store) PublishPack(ctx context.Context, pack contentpack.Pack) (inserted bool, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		inserted, err = publishPack(ctx, tx, pack)
		return err
	})
	if err != nil {
		return false, mapUndefinedTable(err)
	}
	return inserted, nil
}

func publishPack(ctx context.Context, tx pgx.Tx, pack contentpack.Pack) (inserted bool, err error) {
	// This lock mode serializes publishers, so latestVersion holds until commit. It does not block readers.
	if _, err := tx.Exec(ctx, `LOCK TABLE content_packs IN SHARE ROW EXCLUSIVE MODE`); err != nil {
		return false, fmt.Errorf("lock content_packs: %w", err)
	}

	latestVersion, err := findLatestVersion(ctx, tx)
	if err != nil {
		return false, err
	}
	if pack.Version <= latestVersion {
		return false, verifyAlreadyPublished(ctx, tx, pack, latestVersion)
	}
	if pack.Version-latestVersion > maxVersionIncrease {
		return false, fmt.Errorf("%w: version %d is more than %d above the latest version, %d",
			ErrVersionTooHigh, pack.Version, maxVersionIncrease, latestVersion)
	}

	_, err = tx.Exec(ctx, `INSERT INTO content_packs (version, body) VALUES ($1, $2)`, pack.Version, pack.JSON)
	if err != nil {
		return false, fmt.Errorf("insert content pack version %d: %w", pack.Version, err)
	}
	return true, nil
}

// verifyAlreadyPublished returns ErrVersionConflict unless the row for pack.Version has the content of pack.
func verifyAlreadyPublished(ctx context.Context, tx pgx.Tx, pack contentpack.Pack, latestVersion int) error {
	publishedPack, err := findPack(ctx, tx, pack.Version)
	if errors.Is(err, ErrPackNotFound) {
		return fmt.Errorf("%w: version %d is lower than the latest version; use a version above %d",
			ErrVersionConflict, pack.Version, latestVersion)
	}
	if err != nil {
		return err
	}

	isSame, err := pack.HasSameContent(publishedPack)
	if err != nil {
		return err
	}
	if !isSame {
		return fmt.Errorf("%w: version %d is already published with other content; use a version above %d",
			ErrVersionConflict, pack.Version, latestVersion)
	}
	return nil
}
