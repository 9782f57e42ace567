// Package contentpack parses content packs and validates them against the OpenAPI schema.
// References between records are checked by the pack generator and the app, not here.
package contentpack

import (
	"encoding/json"
	"fmt"
	"reflect"
)

// Pack is a content pack that fits the schema.
type Pack struct {
	Version int
	// JSON is the whole pack without insignificant whitespace, in the key order of its source.
	JSON []byte
}

// HasSameContent reports whether both packs decode to the same JSON value,
// regardless of key order, string escapes and number notation.
func (p Pack) HasSameContent(other Pack) (bool, error) {
	var value, otherValue any
	if err := json.Unmarshal(p.JSON, &value); err != nil {
		return false, fmt.Errorf("decode content pack version %d: %w", p.Version, err)
	}
	if err := json.Unmarshal(other.JSON, &otherValue); err != nil {
		return false, fmt.Errorf("decode content pack version %d: %w", other.Version, err)
	}
	return reflect.DeepEqual(value, otherValue), nil
}
