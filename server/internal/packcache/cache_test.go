package packcache_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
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
	latestPack     atomic.Pointer[contentpack.Pack]
	isUnavailable  atomic.Bool
	failsPackQuery atomic.Bool
	hangsNextQuery atomic.Bool
	packQueryCount atomic.Int32
}

func createPack(version int, gamePatch string) *contentpack.Pack {
	packJSON := fmt.Appendf(nil, `{"version":%d,"gamePatch":%q}`, version, gamePatch)
	return &contentpack.Pack{Version: version, JSON: packJSON}
}

func (s *fakeSource) FindLatestChecksum(ctx context.Context) (string, error) {
	if s.hangsNextQuery.Swap(false) {
		<-ctx.Done()
		return "", ctx.Err()
	}
	if s.isUnavailable.Load() {
		return "", errors.New("connection refused")
	}
	if pack := s.latestPack.Load(); pack != nil {
		return string(pack.JSON), nil
	}
	return "", nil
}

func (s *fakeSource) FindLatestPack(context.Context) (contentpack.Pack, error) {
	s.packQueryCount.Add(1)
	if s.failsPackQuery.Load() {
		return contentpack.Pack{}, errors.New("connection reset")
	}
	return *s.latestPack.Load(), nil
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
		source.latestPack.Store(createPack(2, "old"))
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

func TestPollLoadsLatestPackWithinFiveSeconds(t *testing.T) {
	tests := []struct {
		name           string
		latestPack     *contentpack.Pack
		hangsNextQuery bool
	}{
		{name: "higher version", latestPack: createPack(3, "new")},
		{name: "higher version after a hung query", latestPack: createPack(3, "new"), hangsNextQuery: true},
		{name: "lower version after a restore", latestPack: createPack(1, "old")},
		{name: "same version with other content after a restore", latestPack: createPack(2, "new")},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			runWithPollingCache(t, func(t *testing.T, f fixture) {
				f.source.hangsNextQuery.Store(test.hangsNextQuery)
				f.source.latestPack.Store(test.latestPack)

				advanceClock(5 * time.Second)

				require.Equal(t, *test.latestPack, f.cache.Entry().Pack)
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
		f.source.latestPack.Store(nil)

		advanceClock(5 * time.Second)

		require.Nil(t, f.cache.Entry())
	})
}

func TestPollKeepsEntryWhenNewPackFailsToLoad(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.failsPackQuery.Store(true)
		f.source.latestPack.Store(createPack(3, "new"))

		advanceClock(time.Minute)

		require.Equal(t, 2, f.cache.Entry().Version)
	})
}

func TestPollRetriesPackThatFailedToLoad(t *testing.T) {
	runWithPollingCache(t, func(t *testing.T, f fixture) {
		f.source.failsPackQuery.Store(true)
		f.source.latestPack.Store(createPack(3, "new"))
		advanceClock(time.Minute)

		f.source.failsPackQuery.Store(false)
		advanceClock(5 * time.Second)

		require.Equal(t, 3, f.cache.Entry().Version)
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
