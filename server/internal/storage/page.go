package storage

import (
	"fmt"

	"gorm.io/gorm"
)

const pageSize = 20

// Pagination locates a page in its list. Pages count from 1, and an empty list has one.
type Pagination struct {
	Number    int
	PageCount int
	ItemCount int
}

// Page is a part of a list.
type Page[Item any] struct {
	Pagination
	Items []Item
}

// Paginate returns one page of a list that is in memory.
func Paginate[Item any](items []Item, pageNumber int) Page[Item] {
	pagination := locatePage(len(items), pageNumber)
	start := (pagination.Number - 1) * pageSize
	return Page[Item]{pagination, items[start:min(start+pageSize, len(items))]}
}

// locatePage limits pageNumber to the existing pages, because a list shrinks while it is worked through.
func locatePage(itemCount, pageNumber int) Pagination {
	pageCount := max(1, (itemCount+pageSize-1)/pageSize)
	return Pagination{Number: min(max(pageNumber, 1), pageCount), PageCount: pageCount, ItemCount: itemCount}
}

func findPage[Item any](query *gorm.DB, order string, pageNumber int) (Page[Item], error) {
	query = query.Session(&gorm.Session{})
	itemCount, err := countRows(query)
	if err != nil {
		return Page[Item]{}, err
	}
	page := Page[Item]{Pagination: locatePage(itemCount, pageNumber)}
	if err := query.Order(order).Offset((page.Number - 1) * pageSize).Limit(pageSize).Find(&page.Items).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("read page %d: %w", page.Number, err)
	}
	return page, nil
}

// countRows counts the result rows of query, which may be grouped.
func countRows(query *gorm.DB) (int, error) {
	var rowCount int64
	if err := query.Session(&gorm.Session{NewDB: true}).Table("(?) AS counted", query).Count(&rowCount).Error; err != nil {
		return 0, fmt.Errorf("count rows: %w", err)
	}
	return int(rowCount), nil
}
