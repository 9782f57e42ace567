package contentpack_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/contentpack"
	"lanecall/server/internal/testutil"
)

var validSource = testutil.BuildPackJSON(7, "1.0.0")

func replaceInSource(oldText, newText string) string {
	return strings.Replace(validSource, oldText, newText, 1)
}

func padSource(byteCount int) string {
	return validSource + strings.Repeat(" ", byteCount-len(validSource))
}

func TestParseReadsVersion(t *testing.T) {
	tests := map[string]string{
		"integer":                       validSource,
		"decimal notation":              replaceInSource(`"version": 7`, `"version": 7.0`),
		"unknown key with other casing": replaceInSource(`"version": 7`, `"version": 7, "Version": 9`),
	}
	for name, source := range tests {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, 7, testutil.ParsePack(t, source).Version)
		})
	}
}

func TestParseCompactsWithoutOtherChanges(t *testing.T) {
	tests := []struct {
		name, source, expectedText string
	}{
		{"key order", validSource, `{"version":7,"publishedAt":"2026-12-30","statisticsDate":"2026-12-29","gamePatch"`},
		{"unknown field", replaceInSource(`"version": 7`, `"version": 7, "season": [1, 2]`), `"season":[1,2]`},
		{"special characters", replaceInSource(`"1.0.0"`, `"Popol & Kupa <é>"`), `"Popol & Kupa <é>"`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			require.Contains(t, string(testutil.ParsePack(t, test.source).JSON), test.expectedText)
		})
	}
}

func TestParseIgnoresEditorFormatting(t *testing.T) {
	tests := map[string]string{
		"CRLF":                      strings.ReplaceAll(validSource, "\n", "\r\n"),
		"tabs":                      strings.ReplaceAll(validSource, "  ", "\t"),
		"byte-order mark":           "\uFEFF" + validSource,
		"padding to the size limit": padSource(1_500_000),
	}
	for name, source := range tests {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testutil.ParsePack(t, validSource), testutil.ParsePack(t, source))
		})
	}
}

func TestParseRejectsInvalidFileWithCause(t *testing.T) {
	tests := []struct {
		name, source, expectedError string
	}{
		{"one byte over the size limit", padSource(1_500_001), "size limit of 1500000 bytes"},
		{"UTF-16", "\xff\xfe{\x00}\x00", "not encoded as UTF-8"},
		{"Latin-1", replaceInSource("Miya", "Miy\xe1"), "not encoded as UTF-8"},
		{"empty file", "", "invalid JSON at line 1:"},
		{"truncated JSON", validSource[:100], "unexpected end of JSON input"},
		{"extra comma", replaceInSource(`"2026-12-30",`, `"2026-12-30",,`), "invalid JSON at line 3:"},
		{"unterminated string", replaceInSource(`"2026-12-30",`, `"2026-12-30,`), "invalid JSON at line 3:"},
		{"two documents", validSource + validSource, "after top-level value"},
		{"array at the root", "[]", "schema violation at /:"},
		{"null at the root", "null", "schema violation at /:"},
		{"missing version", replaceInSource(`"version": 7,`, ""), "at /version:"},
		{"version 0", replaceInSource(`"version": 7`, `"version": 0`), "at /version:"},
		{"null version", replaceInSource(`"version": 7`, `"version": null`), "at /version:"},
		{"string version", replaceInSource(`"version": 7`, `"version": "7"`), "at /version:"},
		{"fractional version", replaceInSource(`"version": 7`, `"version": 7.5`), "at /version:"},
		{"version above int32", replaceInSource(`"version": 7`, `"version": 2147483648`), "at /version:"},
		{"malformed date", replaceInSource("2026-12-30", "30/12/2026"), "at /publishedAt:"},
		{"empty array", replaceInSource(`["marksman"]`, `[]`), "at /heroes/0/roles:"},
		{"unknown enum value", replaceInSource(`["gold"]`, `["top"]`), "at /heroes/0/lanes/0:"},
		{"missing translation", replaceInSource(`, "id": "Miya"`, ""), "at /heroes/0/names/id:"},
		{"rate above 100", replaceInSource("52.5", "100.1"), "at /tierRows/0/winRate:"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := contentpack.Parse(strings.NewReader(test.source))

			require.ErrorContains(t, err, test.expectedError)
		})
	}
}
