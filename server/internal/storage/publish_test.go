package storage_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/contentpack"
	"lanecall/server/internal/storage"
	"lanecall/server/internal/testutil"
)

// createSeededStore returns a store with version 2 (patch "old") and version 4 (patch "new").
func createSeededStore(t *testing.T) *storage.Store {
	t.Helper()
	store := testutil.CreateMigratedDatabase(t).OpenStore(t)
	for _, pack := range []contentpack.Pack{testutil.BuildPack(t, 2, "old"), testutil.BuildPack(t, 4, "new")} {
		_, err := store.PublishPack(t.Context(), pack)
		require.NoError(t, err)
	}
	return store
}

func requireLatestPack(t *testing.T, store *storage.Store, expected contentpack.Pack) {
	t.Helper()
	pack, err := store.FindLatestPack(t.Context())
	require.NoError(t, err)
	require.Equal(t, expected, pack)
}

func TestPublishPackStoresHigherVersion(t *testing.T) {
	tests := map[string]contentpack.Pack{
		"next version":            testutil.BuildPack(t, 5, "next"),
		"maximum increase":        testutil.BuildPack(t, 10_004, "next"),
		"rollback to old content": testutil.BuildPack(t, 5, "old"),
		"non-ASCII text":          testutil.BuildPack(t, 5, "Chang’e"),
	}
	for name, pack := range tests {
		t.Run(name, func(t *testing.T) {
			store := createSeededStore(t)

			inserted, err := store.PublishPack(t.Context(), pack)

			require.NoError(t, err)
			require.True(t, inserted)
			requireLatestPack(t, store, pack)
		})
	}
}

func TestPublishPackChangesNothingForPublishedContent(t *testing.T) {
	store := createSeededStore(t)
	latestPack := testutil.BuildPack(t, 4, "new")
	tests := map[string]contentpack.Pack{
		"latest version":        latestPack,
		"older version":         testutil.BuildPack(t, 2, "old"),
		"other number notation": testutil.ParsePack(t, strings.Replace(string(latestPack.JSON), "52.5", "52.50", 1)),
	}
	for name, pack := range tests {
		t.Run(name, func(t *testing.T) {
			inserted, err := store.PublishPack(t.Context(), pack)

			require.NoError(t, err)
			require.False(t, inserted)
			requireLatestPack(t, store, latestPack)
		})
	}
}

func TestPublishPackRejectsVersionConflict(t *testing.T) {
	store := createSeededStore(t)
	tests := []struct {
		name          string
		version       int
		expectedError string
	}{
		{"latest version", 4, "version 4 is already published with other content; use a version above 4"},
		{"older version", 2, "version 2 is already published with other content; use a version above 4"},
		{"unused lower version", 3, "version 3 is lower than the latest version; use a version above 4"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := store.PublishPack(t.Context(), testutil.BuildPack(t, test.version, "other"))

			require.ErrorContains(t, err, test.expectedError)
			requireLatestPack(t, store, testutil.BuildPack(t, 4, "new"))
		})
	}
}

func TestPublishPackRejectsVersionFarAboveLatest(t *testing.T) {
	store := createSeededStore(t)
	for _, version := range []int{10_005, 2_147_483_647} {
		t.Run(strconv.Itoa(version), func(t *testing.T) {
			_, err := store.PublishPack(t.Context(), testutil.BuildPack(t, version, "next"))

			require.ErrorIs(t, err, storage.ErrVersionTooHigh)
			requireLatestPack(t, store, testutil.BuildPack(t, 4, "new"))
		})
	}
}

func TestPublishPackLimitsFirstVersion(t *testing.T) {
	store := testutil.CreateMigratedDatabase(t).OpenStore(t)

	_, err := store.PublishPack(t.Context(), testutil.BuildPack(t, 10_001, "first"))

	require.ErrorIs(t, err, storage.ErrVersionTooHigh)
}
