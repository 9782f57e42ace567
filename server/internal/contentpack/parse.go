package contentpack

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"unicode/utf8"
)

// MaxBytes is the size limit of a pack file. The app discards a larger pack.
const MaxBytes = 1_500_000

const byteOrderMark = "\uFEFF"

// Parse reads a pack file from reader and validates its size, encoding, syntax and schema.
func Parse(reader io.Reader) (Pack, error) {
	source, err := readSource(reader)
	if err != nil {
		return Pack{}, err
	}

	var value any
	if err := json.Unmarshal(source, &value); err != nil {
		return Pack{}, wrapDecodeError(source, err)
	}
	if err := validateSchema(value); err != nil {
		return Pack{}, err
	}

	var compactJSON bytes.Buffer
	if err := json.Compact(&compactJSON, source); err != nil {
		return Pack{}, fmt.Errorf("compact JSON: %w", err)
	}

	// The schema guarantees an object with an integer version.
	version := value.(map[string]any)["version"].(float64)
	return Pack{Version: int(version), JSON: compactJSON.Bytes()}, nil
}

// readSource returns the UTF-8 text of reader without a leading byte-order mark.
func readSource(reader io.Reader) ([]byte, error) {
	source, err := io.ReadAll(io.LimitReader(reader, MaxBytes+1))
	if err != nil {
		return nil, err
	}
	if len(source) > MaxBytes {
		return nil, fmt.Errorf("file exceeds the size limit of %d bytes, whitespace included", MaxBytes)
	}
	if !utf8.Valid(source) {
		return nil, errors.New("file is not encoded as UTF-8")
	}
	return bytes.TrimPrefix(source, []byte(byteOrderMark)), nil
}

func wrapDecodeError(source []byte, err error) error {
	syntaxErr, ok := errors.AsType[*json.SyntaxError](err)
	if !ok {
		return fmt.Errorf("invalid JSON: %w", err)
	}

	// Offset counts the invalid byte, which can itself be a line break.
	validPrefix := source[:max(syntaxErr.Offset-1, 0)]
	lineNumber := bytes.Count(validPrefix, []byte("\n")) + 1
	return fmt.Errorf("invalid JSON at line %d: %w", lineNumber, err)
}
