package packcache

import (
	"bytes"
	"compress/gzip"
	"fmt"

	"lanecall/server/internal/contentpack"
)

// Entry is a pack with its compressed form. Concurrent requests share it, so it must not be modified.
type Entry struct {
	contentpack.Pack
	GzippedJSON []byte
}

// NewEntry compresses pack at the best compression level.
func NewEntry(pack contentpack.Pack) (*Entry, error) {
	gzippedJSON, err := compressBytes(pack.JSON)
	if err != nil {
		return nil, fmt.Errorf("compress content pack version %d: %w", pack.Version, err)
	}
	return &Entry{Pack: pack, GzippedJSON: gzippedJSON}, nil
}

func compressBytes(data []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := gzip.NewWriterLevel(&buffer, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	if _, err := writer.Write(data); err != nil {
		return nil, err
	}
	if err := writer.Close(); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}
