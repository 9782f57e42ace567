package storage_test

import (
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"lanecall/server/internal/contentpack"
	"lanecall/server/internal/storage"
	"lanecall/server/internal/testutil"
)

// publishConcurrently publishes each pack from a store of its own, as separate processes would.
func publishConcurrently(
	t *testing.T, database testutil.Database, packs []contentpack.Pack,
) (insertedPacks []contentpack.Pack, conflictCount int) {
	t.Helper()
	wasInserted := make([]bool, len(packs))
	errs := make([]error, len(packs))
	startSignal := make(chan struct{})
	var publishers sync.WaitGroup
	for i, pack := range packs {
		store := database.OpenStore(t)
		publishers.Go(func() {
			<-startSignal
			wasInserted[i], errs[i] = store.PublishPack(t.Context(), pack)
		})
	}
	close(startSignal)
	publishers.Wait()

	for i, pack := range packs {
		if wasInserted[i] {
			insertedPacks = append(insertedPacks, pack)
		}
		if errs[i] != nil {
			require.ErrorIs(t, errs[i], storage.ErrVersionConflict)
			conflictCount++
		}
	}
	return insertedPacks, conflictCount
}

func TestConcurrentPublishesOfSamePackInsertOnce(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	packs := slices.Repeat([]contentpack.Pack{testutil.BuildPack(t, 1, "same")}, 8)

	insertedPacks, conflictCount := publishConcurrently(t, database, packs)

	require.Len(t, insertedPacks, 1)
	require.Zero(t, conflictCount)
}

func TestConcurrentPublishesOfOneVersionAcceptOneContent(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	store := database.OpenStore(t)
	var packs []contentpack.Pack
	for i := range 8 {
		packs = append(packs, testutil.BuildPack(t, 1, strconv.Itoa(i)))
	}

	insertedPacks, conflictCount := publishConcurrently(t, database, packs)

	require.Len(t, insertedPacks, 1)
	require.Equal(t, 7, conflictCount)
	requireLatestPack(t, store, insertedPacks[0])
}

func TestPublishPackRejectsVersionBelowConcurrentInsert(t *testing.T) {
	database := testutil.CreateMigratedDatabase(t)
	store := database.OpenStore(t)
	lowerPack := testutil.BuildPack(t, 1, "lower")
	tx := database.BeginTransaction(t, `INSERT INTO content_packs (version, body) VALUES (2, '{}')`)

	var publisher errgroup.Group
	publisher.Go(func() error {
		_, err := store.PublishPack(t.Context(), lowerPack)
		return err
	})
	testutil.WaitForBlockedSessions(t, tx, 1)
	require.NoError(t, tx.Commit(t.Context()))

	require.ErrorIs(t, publisher.Wait(), storage.ErrVersionConflict)
}
