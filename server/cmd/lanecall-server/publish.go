package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"lanecall/server/internal/contentpack"
)

const publishTimeout = 30 * time.Second

func runPublish(ctx context.Context, app application, path string) error {
	pack, err := readPackFile(path)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	inserted, err := app.store.PublishPack(ctx, pack)
	if err != nil {
		return fmt.Errorf("publish %s: %w", path, err)
	}

	if inserted {
		fmt.Fprintf(app.stdout, "published content pack version %d\n", pack.Version)
	} else {
		fmt.Fprintf(app.stdout, "content pack version %d is already published; nothing changed\n", pack.Version)
	}
	return nil
}

func readPackFile(path string) (contentpack.Pack, error) {
	// "go -C server run" changes the working directory, so an open error needs the absolute path.
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return contentpack.Pack{}, fmt.Errorf("resolve %s: %w", path, err)
	}
	file, err := os.Open(absolutePath)
	if err != nil {
		return contentpack.Pack{}, err
	}
	defer file.Close()

	pack, err := contentpack.Parse(file)
	if err != nil {
		return contentpack.Pack{}, fmt.Errorf("parse %s: %w", path, err)
	}
	return pack, nil
}
