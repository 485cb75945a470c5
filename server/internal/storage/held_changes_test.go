package storage

import (
	"bytes"
	"compress/gzip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/station"
)

func compressText(t *testing.T, text string) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func TestHeldItemsOfFormat1AreRead(t *testing.T) {
	capturedAt := time.Date(2026, time.January, 2, 6, 30, 0, 0, time.UTC)

	items, err := decodeHeldItems(compressText(t, `{"formatVersion":1}
{"stationId":"iocl-1","capturedAt":"2026-01-02T06:30:00Z","after":{"retired":true},
 "before":{"listing":{"pricePaise":16735,"priceUpdatedAt":"2026-01-02T06:30:00Z","verifiedAt":"2026-01-02T06:30:00Z","withheld":true}}}
{"stationId":"iocl-2","before":{"pin":{"position":{"Lat":13,"Lng":76},"accepted":{"Lat":12,"Lng":76}}},
 "after":{"pin":{"position":{"Lat":13,"Lng":76},"moved":{"Lat":14,"Lng":76}}}}`))

	require.NoError(t, err)
	require.Equal(t, []hold.Item{
		{
			StationID: "iocl-1", CapturedAt: capturedAt, After: hold.State{Retired: true},
			Before: hold.State{Listing: &hold.Listing{Price: 16735, PriceUpdatedAt: capturedAt, VerifiedAt: capturedAt, Withheld: true}},
		},
		{
			StationID: "iocl-2",
			Before:    hold.State{Pin: &hold.Pin{Position: station.Position{Lat: 13, Lng: 76}, Accepted: &station.Position{Lat: 12, Lng: 76}}},
			After:     hold.State{Pin: &hold.Pin{Position: station.Position{Lat: 13, Lng: 76}, Moved: &station.Position{Lat: 14, Lng: 76}}},
		},
	}, items)
}

func TestHeldItemsOfAnotherFormatAreRefused(t *testing.T) {
	_, err := decodeHeldItems(compressText(t, `{"formatVersion":2}`))

	require.EqualError(t, err, "formatVersion is 2, expected 1")
}
