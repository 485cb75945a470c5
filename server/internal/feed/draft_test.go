package feed

import (
	"fmt"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"sahifuel/server/internal/station"
)

// e20Recorder is a log destination that records the E20 payload at each "published" line.
type e20Recorder struct {
	publisher *Publisher
	payloads  []*Payload
}

func (r *e20Recorder) Write(line []byte) (int, error) {
	r.payloads = append(r.payloads, r.publisher.GetE20().Payload)
	return len(line), nil
}

func TestLargeE20PayloadIsServedBeforeItsFinalCompression(t *testing.T) {
	set := &StationSet{}
	for i := range 3000 {
		set.E20Only = append(set.E20Only, &station.Station{Products: []station.Product{{Name: "Petrol"}},
			ID: fmt.Sprint("iocl-", i), Brand: station.BrandIOCL, Details: station.Details{Address: fmt.Sprintf("%0400d", i*7919)},
		})
	}
	recorder := &e20Recorder{}
	recorder.publisher = &Publisher{logger: slog.New(slog.NewTextHandler(recorder, nil))}

	require.NoError(t, recorder.publisher.publishE20(set))

	require.Len(t, recorder.payloads, 2)
	draft, final := recorder.payloads[0], recorder.payloads[1]
	require.Equal(t, final.Document, draft.Document)
	require.Less(t, len(final.Brotli), len(draft.Brotli))
}
