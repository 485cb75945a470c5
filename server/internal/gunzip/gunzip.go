// Package gunzip reads a data file that may have been downloaded with gzip compression.
package gunzip

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
)

var signature = []byte{0x1f, 0x8b}

// NewReader returns the content of input, decompressed if it is gzip.
func NewReader(input io.Reader) (io.Reader, error) {
	buffered := bufio.NewReader(input)
	if start, _ := buffered.Peek(len(signature)); !bytes.Equal(start, signature) {
		return buffered, nil
	}
	reader, err := gzip.NewReader(buffered)
	if err != nil {
		return nil, fmt.Errorf("decompress the file: %w: download it again", err)
	}
	return reader, nil
}
