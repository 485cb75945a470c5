package storage

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"sahifuel/server/internal/hold"
	"sahifuel/server/internal/paging"
	"sahifuel/server/internal/station"
)

const (
	heldChangesTable = "held_changes"
	// heldChangeColumns leaves out the items, which can be megabytes.
	heldChangeColumns = "id, brand, kind, product_name, status, revision, base_count, item_count, description, examples, " +
		"held_at, mailed, decided_by, decided_at, items IS NOT NULL AS has_items"
)

// heldChangeRow has the fields of hold.Change, so that Go converts between the two.
type heldChangeRow struct {
	ID int64
	hold.Key
	Status      hold.Status
	Revision    int
	ItemCount   int
	BaseCount   int
	Description string
	Examples    []hold.Example `gorm:"serializer:json"`
	HeldAt      time.Time
	Mailed      bool
	DecidedBy   string
	DecidedAt   *time.Time
	HasItems    bool `gorm:"->"`
}

func (r *heldChangeRow) toChange() *hold.Change { return (*hold.Change)(r) }

// ListPendingChanges returns the held changes that wait for a decision, oldest first.
func (s *Store) ListPendingChanges(ctx context.Context) ([]*hold.Change, error) {
	var rows []*heldChangeRow
	if err := s.queryPendingChanges(ctx).Select(heldChangeColumns).Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list held changes: %w", err)
	}
	return convertRows(rows, (*heldChangeRow).toChange), nil
}

// ListClosedChanges returns one page of the other held changes, newest first.
func (s *Store) ListClosedChanges(ctx context.Context, pageNumber int) (paging.Page[*hold.Change], error) {
	query := s.queryHeldChanges(ctx).Select(heldChangeColumns).Where("status <> ?", hold.StatusPending)
	return findConvertedPage(query, "decided_at DESC, id DESC", pageNumber, (*heldChangeRow).toChange)
}

// GetHeldChange returns the change with id, or ErrNotFound.
func (s *Store) GetHeldChange(ctx context.Context, id int64) (*hold.Change, error) {
	var row heldChangeRow
	if err := s.queryHeldChanges(ctx).Select(heldChangeColumns).Take(&row, id).Error; err != nil {
		return nil, fmt.Errorf("read held change %d: %w", id, err)
	}
	return row.toChange(), nil
}

// SaveHeldChange inserts or updates change, without its items. Call it inside UpdateStations.
func (s *Store) SaveHeldChange(ctx context.Context, change *hold.Change) error {
	if err := s.queryHeldChanges(ctx).Save((*heldChangeRow)(change)).Error; err != nil {
		return fmt.Errorf("save held change: %w", err)
	}
	return nil
}

// MarkChangesMailed records that changes have been mailed.
func (s *Store) MarkChangesMailed(ctx context.Context, changes []*hold.Change) error {
	ids := make([]int64, len(changes))
	for i, change := range changes {
		ids[i] = change.ID
	}
	if err := s.queryHeldChanges(ctx).Where("id IN ?", ids).Update("mailed", true).Error; err != nil {
		return fmt.Errorf("mark held changes as mailed: %w", err)
	}
	return nil
}

// GetHeldItems returns the items of the change with id, which must have them.
func (s *Store) GetHeldItems(ctx context.Context, id int64) ([]hold.Item, error) {
	var row struct{ Items []byte }
	if err := s.queryHeldChanges(ctx).Select("items").Where("id = ?", id).Take(&row).Error; err != nil {
		return nil, fmt.Errorf("read items of held change %d: %w", id, err)
	}
	items, err := decodeHeldItems(row.Items)
	if err != nil {
		return nil, fmt.Errorf("decode items of held change %d: %w", id, err)
	}
	return items, nil
}

// SaveHeldItems replaces the items of the change with id. Call it inside UpdateStations.
func (s *Store) SaveHeldItems(ctx context.Context, id int64, items []hold.Item) error {
	encoded, err := encodeHeldItems(items)
	if err != nil {
		return fmt.Errorf("encode items of held change %d: %w", id, err)
	}
	if err := s.queryHeldChanges(ctx).Where("id = ?", id).Update("items", encoded).Error; err != nil {
		return fmt.Errorf("save items of held change %d: %w", id, err)
	}
	return nil
}

// DeleteClosedItems makes the decisions on the changes of brands final. Call it inside UpdateStations.
func (s *Store) DeleteClosedItems(ctx context.Context, brands []station.Brand) error {
	closed := s.queryHeldChanges(ctx).Where("brand IN ? AND status <> ? AND items IS NOT NULL", brands, hold.StatusPending)
	if err := closed.Update("items", nil).Error; err != nil {
		return fmt.Errorf("delete items of closed held changes: %w", err)
	}
	return nil
}

func (s *Store) queryHeldChanges(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table(heldChangesTable)
}

func (s *Store) queryPendingChanges(ctx context.Context) *gorm.DB {
	return s.queryHeldChanges(ctx).Where("status = ?", hold.StatusPending)
}

// heldItemsHeader is the first line of the items column. Each further line is a hold.Item.
type heldItemsHeader struct {
	FormatVersion int `json:"formatVersion"`
}

const heldItemsFormatVersion = 1

func encodeHeldItems(items []hold.Item) ([]byte, error) {
	var encoded bytes.Buffer
	compressor, _ := gzip.NewWriterLevel(&encoded, gzip.BestSpeed) // Only an invalid level is an error.
	encoder := json.NewEncoder(compressor)
	if err := encoder.Encode(heldItemsHeader{heldItemsFormatVersion}); err != nil {
		return nil, err
	}
	for i := range items {
		if err := encoder.Encode(&items[i]); err != nil {
			return nil, err
		}
	}
	err := compressor.Close()
	return encoded.Bytes(), err
}

func decodeHeldItems(encoded []byte) ([]hold.Item, error) {
	reader, err := gzip.NewReader(bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	decoder := json.NewDecoder(reader)
	var header heldItemsHeader
	if err := decoder.Decode(&header); err != nil {
		return nil, err
	}
	if header.FormatVersion != heldItemsFormatVersion {
		return nil, fmt.Errorf("formatVersion is %d, expected %d", header.FormatVersion, heldItemsFormatVersion)
	}
	var items []hold.Item
	for decoder.More() {
		var item hold.Item
		if err := decoder.Decode(&item); err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	return items, nil
}
