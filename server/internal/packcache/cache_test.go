package packcache_test

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/contentpack"
	"lanecall/server/internal/packcache"
)

type fakeSource struct {
	latestVersion  atomic.Int32
	isUnavailable  atomic.Bool
	failsPackQuery atomic.Bool
	hangsNextQuery atomic.Bool
	packQueryCount atomic.Int32
}

func (s *fakeSource) FindLatestVersion(ctx context.Context) (int, error) {
	if s.hangsNextQuery.Swap(false) {
		<-ctx.Done()
		return 0, ctx.Err()
	}
	if s.isUnavailable.Load() {
		return 0, errors.New("connection refused")
	}
	return int(s.latestVersion.Load()), nil
}

func (s *fakeSource) FindPack(_ context.Context, version int) (contentpack.Pack, error) {
	s.packQueryCount.Add(1)
	if s.failsPackQuery.Load() {
		return contentpack.Pack{}, errors.New("connection reset")
	}
	return contentpack.Pack{Version: version, JSON: []byte("{}")}, nil
}

type fixture struct {
	source *fakeSource
	cache  *packcache.Cache
	logs   *bytes.Buffer
}

// runWithPollingCache runs test on a fake clock, with a polling cache that holds version 2.
func runWithPollingCache(t *testing.T, test func(t *testing.T, f fixture)) {
	synctest.Test(t, func(t *testing.T) {
		source := &fakeSource{}
		source.latestVersion.Store(2)
		logs := &bytes.Buffer{}
		cache, err := packcache.Load(t.Context(), source, slog.New(slog.NewTextHandler(logs, nil)))
		require.NoError(t, err)
		go cache.Poll(t.Context())

		test(t, fixture{source: source, cache: cache, logs: logs})
	})
}

func advanceClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestPollLoadsLatestVersionWithinFiveSeconds(t *testing.T) {
	tests := []struct {
		name           string
		latestVersion  int32
		hangsNextQuery bool
	}{
		{name: "higher version", latestVersion: 3},
		{name: "higher version after a hung query", latestVersion: 3, hangsNextQuery: true},
		{name: "lower version after a restore", latestVersion: 1},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			runWithPollingCache(t, func(t *testing.T, f fixture) {
				f.source.hangsNextQuery.Store(test.hangsNextQuery)
				f.source.latestVersion.Store(test.latestVersion)

				advanceClock(5 * time.Second)

				require.EqualValues(t, test.latestVersion, f.cache.Entry().Version)
			})
		})
	}
}

func TestPollDoesNotReloadUnchangedPack(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		advanceClock(time.Minute)

		require.EqualValues(t, 1, f.source.packQueryCount.Load())
	})
}

func TestPollClearsEntryWhenSourceIsEmpty(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.latestVersion.Store(0)

		advanceClock(5 * time.Second)

		require.Nil(t, f.cache.Entry())
	})
}

func TestPollKeepsEntryWhenNewPackFailsToLoad(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.failsPackQuery.Store(true)
		f.source.latestVersion.Store(3)

		advanceClock(time.Minute)

		require.Equal(t, 2, f.cache.Entry().Version)
	})
}

func TestPollClearsStaleFlagAfterOutage(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.isUnavailable.Store(true)
		advanceClock(time.Minute)
		require.True(t, f.cache.IsStale())

		f.source.isUnavailable.Store(false)
		advanceClock(5 * time.Second)

		require.False(t, f.cache.IsStale())
	})
}

func TestPollLogsOutageOnce(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.isUnavailable.Store(true)

		advanceClock(time.Minute)

		require.Equal(t, 1, strings.Count(f.logs.String(), "database poll failed"))
	})
}
