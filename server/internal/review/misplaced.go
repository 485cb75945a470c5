package review

import "github.com/gin-gonic/gin"

func (h *handlers) showMisplaced(c *gin.Context) error {
	ids, err := h.store.ListMisplacedStationIDs(c.Request.Context(), getPageNumber(c))
	if err != nil {
		return err
	}
	return h.renderStationList(c, page{Name: "misplaced", Title: "Misplaced stations"}, ids)
}
