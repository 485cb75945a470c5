package storage

import (
	"fmt"

	"gorm.io/gorm"

	"sahifuel/server/internal/paging"
)

func findPage[Item any](query *gorm.DB, order string, pageNumber int) (paging.Page[Item], error) {
	query = query.Session(&gorm.Session{})
	itemCount, err := countRows(query)
	if err != nil {
		return paging.Page[Item]{}, err
	}
	page := paging.Page[Item]{Pagination: paging.LocatePage(itemCount, pageNumber)}
	if err := query.Order(order).Offset(page.GetOffset()).Limit(paging.PageSize).Find(&page.Items).Error; err != nil {
		return paging.Page[Item]{}, fmt.Errorf("read page %d: %w", page.Number, err)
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

// findConvertedPage is findPage for the rows of a table, each converted to its item.
func findConvertedPage[Row, Item any](query *gorm.DB, order string, pageNumber int, convert func(Row) Item) (paging.Page[Item], error) {
	page, err := findPage[Row](query, order, pageNumber)
	return paging.Page[Item]{Pagination: page.Pagination, Items: convertRows(page.Items, convert)}, err
}

func convertRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	var items []Item
	for _, row := range rows {
		items = append(items, convert(row))
	}
	return items
}
