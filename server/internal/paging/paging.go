// Package paging divides the lists of the review page. It performs no I/O.
package paging

// PageSize is the number of items on a full page.
const PageSize = 20

// Pagination locates a page in its list. Pages count from 1, and an empty list has one.
type Pagination struct {
	Number    int
	PageCount int
	ItemCount int
}

// GetOffset returns the number of items before the page.
func (p Pagination) GetOffset() int {
	return (p.Number - 1) * PageSize
}

// Page is a part of a list.
type Page[Item any] struct {
	Pagination
	Items []Item
}

// Paginate returns one page of a list that is in memory.
func Paginate[Item any](items []Item, pageNumber int) Page[Item] {
	pagination := LocatePage(len(items), pageNumber)
	start := pagination.GetOffset()
	return Page[Item]{pagination, items[start:min(start+PageSize, len(items))]}
}

// LocatePage limits pageNumber to the existing pages, because a list shrinks while it is worked through.
func LocatePage(itemCount, pageNumber int) Pagination {
	pageCount := max(1, (itemCount+PageSize-1)/PageSize)
	return Pagination{Number: min(max(pageNumber, 1), pageCount), PageCount: pageCount, ItemCount: itemCount}
}
