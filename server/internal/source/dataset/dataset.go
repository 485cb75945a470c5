// Package dataset reads a local copy of the India Fuel Pumps outlet dataset.
package dataset

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"sahifuel/server/internal/source"
)

const (
	schemaVersion = 1
	indexFileName = "index.json"
)

// The national dataset has 104,000 records of about 1 kB, in files of up to 2 MB.
const (
	maxOutletCount = 2_000_000
	maxFileBytes   = 8_000_000
	maxRecordBytes = 16_000
	maxPathBytes   = 255
)

type indexFile struct {
	SchemaVersion int          `json:"schemaVersion"`
	TotalOutlets  int          `json:"totalOutlets"`
	Shards        []shardEntry `json:"shards"`
}

type shardEntry struct {
	File  string `json:"file"`
	Count int    `json:"count"`
}

// Read returns every record in directory, which holds index.json and its
// shards. It calls onProgress after each shard with the records read and the
// total. A missing, truncated, oversized or wrong-version file gives an error that names it.
func Read(ctx context.Context, directory string, onProgress func(done, total int)) ([]source.Outlet, error) {
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, err
	}
	defer root.Close()
	index, err := readIndex(root)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", filepath.Join(directory, indexFileName), err)
	}

	var outlets []source.Outlet
	for _, shard := range index.Shards {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		shardOutlets, err := readShard(root, shard)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", filepath.Join(directory, shard.File), err)
		}
		outlets = append(outlets, shardOutlets...)
		onProgress(len(outlets), index.TotalOutlets)
	}
	return outlets, nil
}

func readIndex(root *os.Root) (indexFile, error) {
	content, err := readFile(root, indexFileName)
	if err != nil {
		return indexFile{}, err
	}
	var index indexFile
	if err := decodeVersioned(content, &index, &index.SchemaVersion); err != nil {
		return indexFile{}, err
	}
	listedCount := 0
	for _, shard := range index.Shards {
		if !filepath.IsLocal(shard.File) || len(shard.File) > maxPathBytes {
			return indexFile{}, fmt.Errorf("shard path %.80q is outside the dataset directory or exceeds %d bytes", shard.File, maxPathBytes)
		}
		if shard.Count < 0 || shard.Count > maxOutletCount-listedCount {
			return indexFile{}, fmt.Errorf("shard counts must be non-negative and total at most %d outlets", maxOutletCount)
		}
		listedCount += shard.Count
	}
	if listedCount != index.TotalOutlets {
		return indexFile{}, fmt.Errorf("totalOutlets is %d, but its shards list %d", index.TotalOutlets, listedCount)
	}
	return index, nil
}

func readShard(root *os.Root, entry shardEntry) ([]source.Outlet, error) {
	content, err := readFile(root, entry.File)
	if err != nil {
		return nil, err
	}
	var shard struct {
		Outlets []json.RawMessage `json:"outlets"`
	}
	if err := json.Unmarshal(content, &shard); err != nil {
		return nil, fmt.Errorf("truncated or malformed JSON: %w", err)
	}
	if len(shard.Outlets) != entry.Count {
		return nil, fmt.Errorf("holds %d outlets, but %s lists %d", len(shard.Outlets), indexFileName, entry.Count)
	}
	var outlets []source.Outlet
	for i, encoded := range shard.Outlets {
		outlet, err := decodeRecord(encoded)
		if err != nil {
			return nil, fmt.Errorf("outlets[%d]: %w", i, err)
		}
		outlets = append(outlets, outlet)
	}
	return outlets, nil
}

// readFile checks the file before it opens it, because opening a named pipe blocks.
func readFile(root *os.Root, path string) ([]byte, error) {
	info, err := root.Stat(path)
	switch {
	case err != nil:
		return nil, err
	case !info.Mode().IsRegular():
		return nil, errors.New("not a regular file")
	case info.Size() > maxFileBytes:
		return nil, fmt.Errorf("file has %d bytes, limit %d", info.Size(), maxFileBytes)
	}
	return root.ReadFile(path)
}

// decodeVersioned decodes content into target, whose schemaVersion field is version. It reports
// another version in preference to the type errors that such a version causes.
func decodeVersioned(content []byte, target any, version *int) error {
	err := json.Unmarshal(content, target)
	if *version != schemaVersion && (err == nil || *version != 0) {
		return fmt.Errorf("schemaVersion is %d, expected %d", *version, schemaVersion)
	}
	if err != nil {
		return fmt.Errorf("truncated or malformed JSON: %w", err)
	}
	return nil
}
