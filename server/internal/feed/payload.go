package feed

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"github.com/andybalholm/brotli"
)

const (
	contentTypeJSON   = "application/json; charset=utf-8"
	contentTypeNDJSON = "application/x-ndjson; charset=utf-8"
	versionBytes      = 8

	// Quality 10 is 14% smaller than 9; quality 11 saves another 6% in six times the time.
	brotliQuality = 10
	// draftBrotliQuality takes a twentieth of that time, for a payload about a quarter larger.
	draftBrotliQuality = 4
	// A 4 MB window, which the decoder of a cheap phone can afford.
	brotliWindowBits = 22
)

// Document is a built response body.
type Document struct {
	// Version is a hash of the content, so equal data has equal versions on every instance.
	Version     string
	ContentType string
	Body        []byte
}

// Payload is a document with its compressed encodings.
type Payload struct {
	Document
	Gzip   []byte
	Brotli []byte
}

// Compress encodes the document with gzip and Brotli.
func (d Document) Compress() (*Payload, error) {
	return d.compressAt(brotliQuality)
}

func (d Document) compressAt(quality int) (*Payload, error) {
	options := brotli.WriterOptions{Quality: quality, LGWin: brotliWindowBits}
	var gzipBody, brotliBody bytes.Buffer
	err := errors.Join(
		writeAndClose(gzip.NewWriter(&gzipBody), d.Body),
		writeAndClose(brotli.NewWriterOptions(&brotliBody, options), d.Body),
	)
	if err != nil {
		return nil, fmt.Errorf("compress version %s: %w", d.Version, err)
	}
	return &Payload{Document: d, Gzip: gzipBody.Bytes(), Brotli: brotliBody.Bytes()}, nil
}

func writeAndClose(writer io.WriteCloser, body []byte) error {
	_, err := writer.Write(body)
	return errors.Join(err, writer.Close())
}

// encodeDocument writes each value as one line of JSON. version points to the
// values' own version field, which receives the hash of all their other content.
func encodeDocument(contentType string, version *string, values ...any) (Document, error) {
	hash := sha256.New()
	if err := encodeLines(hash, values); err != nil {
		return Document{}, err
	}
	*version = hex.EncodeToString(hash.Sum(nil)[:versionBytes])

	var body bytes.Buffer
	if err := encodeLines(&body, values); err != nil {
		return Document{}, err
	}
	return Document{Version: *version, ContentType: contentType, Body: body.Bytes()}, nil
}

func encodeLines(output io.Writer, values []any) error {
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	for _, value := range values {
		if err := encoder.Encode(value); err != nil {
			return fmt.Errorf("encode %T: %w", value, err)
		}
	}
	return nil
}
