package testutil

import (
	_ "embed"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/contentpack"
)

//go:embed testdata/pack.json
var fixtureJSON string

// BuildPackJSON returns the indented text of a minimal pack that fits the schema.
func BuildPackJSON(version int, gamePatch string) string {
	return strings.NewReplacer(
		`"version": 1`, fmt.Sprintf(`"version": %d`, version),
		`"gamePatch": "1.0.0"`, fmt.Sprintf(`"gamePatch": %q`, gamePatch),
	).Replace(fixtureJSON)
}

// BuildPack returns the parsed form of BuildPackJSON.
func BuildPack(t *testing.T, version int, gamePatch string) contentpack.Pack {
	t.Helper()
	return ParsePack(t, BuildPackJSON(version, gamePatch))
}

// ParsePack parses source, and fails the test when it is not a valid pack.
func ParsePack(t *testing.T, source string) contentpack.Pack {
	t.Helper()
	pack, err := contentpack.Parse(strings.NewReader(source))
	require.NoError(t, err)
	return pack
}
