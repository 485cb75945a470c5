// Package dataset reads a local copy of the India Fuel Pumps outlet dataset.
package dataset

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"time"

	"sahifuel/server/internal/source"
	"sahifuel/server/internal/station"
)

const (
	schemaVersion = 1
	indexFileName = "index.json"
)

type indexFile struct {
	SchemaVersion int `json:"schemaVersion"`
	TotalOutlets  int `json:"totalOutlets"`
	Shards        []struct {
		File  string `json:"file"`
		Count int    `json:"count"`
	} `json:"shards"`
}

type shardFile struct {
	Outlets []record `json:"outlets"`
}

// record omits the fields that are not imported. JSON null decodes as the zero value.
type record struct {
	SchemaVersion int       `json:"schemaVersion"`
	Brand         string    `json:"brand"`
	OutletID      string    `json:"outletId"`
	CapturedAt    time.Time `json:"capturedAt"`
	Name          string    `json:"name"`
	Address       string    `json:"address"`
	City          string    `json:"city"`
	State         string    `json:"state"`
	Pincode       string    `json:"pincode"`
	Contact       string    `json:"contact"`
	Lat           float64   `json:"lat"`
	Lng           float64   `json:"lng"`
	Products      []struct {
		Name     string  `json:"name"`
		PriceINR float64 `json:"priceInr"`
	} `json:"products"`
}

// Read returns every record in directory, which holds index.json and its
// shards. It calls onProgress after each shard with the records read and the
// total. A missing, truncated or wrong-version file gives an error that names it.
func Read(ctx context.Context, directory string, onProgress func(done, total int)) ([]source.Outlet, error) {
	indexPath := filepath.Join(directory, indexFileName)
	var index indexFile
	if err := decodeFile(indexPath, &index); err != nil {
		return nil, err
	}
	if err := checkVersion(indexPath, index.SchemaVersion); err != nil {
		return nil, err
	}

	var outlets []source.Outlet
	for _, shard := range index.Shards {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		if !filepath.IsLocal(shard.File) {
			return nil, fmt.Errorf("%s: shard path %q is outside the dataset directory", indexPath, shard.File)
		}
		shardOutlets, err := readShard(filepath.Join(directory, shard.File), shard.Count)
		if err != nil {
			return nil, err
		}
		outlets = append(outlets, shardOutlets...)
		onProgress(len(outlets), index.TotalOutlets)
	}
	if len(outlets) != index.TotalOutlets {
		return nil, fmt.Errorf("%s: totalOutlets is %d, but its shards hold %d", indexPath, index.TotalOutlets, len(outlets))
	}
	return outlets, nil
}

func readShard(path string, expectedCount int) ([]source.Outlet, error) {
	var shard shardFile
	if err := decodeFile(path, &shard); err != nil {
		return nil, err
	}
	if len(shard.Outlets) != expectedCount {
		return nil, fmt.Errorf("%s: holds %d outlets, but %s lists %d", path, len(shard.Outlets), indexFileName, expectedCount)
	}
	outlets := make([]source.Outlet, len(shard.Outlets))
	for i := range shard.Outlets {
		if err := checkVersion(path, shard.Outlets[i].SchemaVersion); err != nil {
			return nil, err
		}
		outlets[i] = shard.Outlets[i].toOutlet()
	}
	return outlets, nil
}

func decodeFile(path string, target any) error {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("%s: truncated or malformed JSON: %w", path, err)
	}
	return nil
}

func checkVersion(path string, version int) error {
	if version != schemaVersion {
		return fmt.Errorf("%s: schemaVersion is %d, expected %d", path, version, schemaVersion)
	}
	return nil
}

func (r *record) toOutlet() source.Outlet {
	products := make([]source.Product, len(r.Products))
	for i, product := range r.Products {
		products[i] = source.Product(product)
	}
	return source.Outlet{
		Brand:      station.Brand(strings.ToLower(r.Brand)),
		OutletID:   r.OutletID,
		CapturedAt: r.CapturedAt,
		Details: &source.Details{
			Name:    r.Name,
			Address: r.Address,
			City:    r.City,
			State:   r.State,
			Pincode: r.Pincode,
			Phone:   r.Contact,
			Lat:     r.Lat,
			Lng:     r.Lng,
		},
		Products: products,
	}
}
