// Package highways reads road lines from a GeoJSON feature collection.
package highways

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sahifuel/server/internal/gunzip"
	"sahifuel/server/internal/road"
)

// The limits of one file. The memory of an import grows with its vertices.
const (
	MaxFileMegabytes = 500
	MaxVertexCount   = 10_000_000
)

var errNotFeatureCollection = errors.New("the file is not a GeoJSON FeatureCollection")

// Content is what a file holds.
type Content struct {
	Lines []road.Line
	// NonLineCount counts the features that have another geometry, or none.
	NonLineCount int
	// ForeignLineCount counts the lines that are left out because they reach outside India.
	ForeignLineCount int
	vertexCount      int
}

// Read reads the file at path, which can be compressed with gzip, and reports its progress in kilobytes.
func Read(path string, onProgress func(done, total int)) (*Content, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	if megabytes := info.Size() / 1e6; megabytes > MaxFileMegabytes {
		return nil, fmt.Errorf("%s: the file has %d MB, and the limit is %d MB", path, megabytes, MaxFileMegabytes)
	}

	decompressed, err := gunzip.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}

	totalKilobytes := int(info.Size()/1000) + 1
	limited := &io.LimitedReader{R: decompressed, N: (MaxFileMegabytes + 1) * 1e6}
	decoder := json.NewDecoder(transform.NewReader(limited, unicode.BOMOverride(transform.Nop)))
	content := &Content{}
	err = decodeFeatures(decoder, func(f feature) error {
		if offset, err := file.Seek(0, io.SeekCurrent); err == nil {
			onProgress(int(offset/1000), totalKilobytes)
		}
		return content.addFeature(f)
	})
	if limited.N == 0 {
		err = fmt.Errorf("the decompressed file exceeds the limit of %d MB", MaxFileMegabytes)
	}
	if err == nil {
		err = content.checkLines()
	}
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	onProgress(totalKilobytes, totalKilobytes)
	return content, nil
}

// decodeFeatures holds one feature in memory at a time.
func decodeFeatures(decoder *json.Decoder, onFeature func(feature) error) error {
	token, err := decoder.Token()
	if errors.Is(err, io.EOF) {
		return errors.New("the file is empty")
	}
	if _, isReadError := errors.AsType[*os.PathError](err); isReadError {
		return err
	}
	if token != json.Delim('{') {
		return errNotFeatureCollection
	}

	hasFeatures := false
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return describeDecodeError(err)
		}
		if key == "features" {
			hasFeatures = true
			err = decodeFeatureArray(decoder, onFeature)
		} else {
			err = describeDecodeError(decoder.Decode(new(json.RawMessage)))
		}
		if err != nil {
			return err
		}
	}
	if _, err := decoder.Token(); err != nil {
		return describeDecodeError(err)
	}
	if !hasFeatures {
		return errNotFeatureCollection
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return errors.New("the file continues after its FeatureCollection; merge all features into one")
	}
	return nil
}

func decodeFeatureArray(decoder *json.Decoder, onFeature func(feature) error) error {
	token, err := decoder.Token()
	if err != nil {
		return describeDecodeError(err)
	}
	if token != json.Delim('[') {
		return errNotFeatureCollection
	}
	for number := 1; decoder.More(); number++ {
		var f feature
		err := describeDecodeError(decoder.Decode(&f))
		if err == nil {
			err = onFeature(f)
		}
		if err != nil {
			return fmt.Errorf("feature %d: %w", number, err)
		}
	}
	_, err = decoder.Token()
	return describeDecodeError(err)
}

// describeDecodeError returns nil for nil.
func describeDecodeError(err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, io.EOF), errors.Is(err, io.ErrUnexpectedEOF):
		return errors.New("the file is truncated")
	default:
		return fmt.Errorf("invalid GeoJSON: %w", err)
	}
}
