package review

import (
	"net/http"
	"net/url"
	"path"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	pageParameter = "page"
	// changedParameter holds the ID of the correction.ReviewAction that the previous request applied.
	changedParameter = "changed"
)

// getLocation returns the request's path and query, without changedParameter.
func getLocation(c *gin.Context) url.URL {
	query := c.Request.URL.Query()
	query.Del(changedParameter)
	return url.URL{Path: c.Request.URL.Path, RawQuery: query.Encode()}
}

// getReturnLocation returns the page that the form names, which must be a review page.
func getReturnLocation(c *gin.Context) url.URL {
	if requested, err := url.Parse(c.PostForm("return")); err == nil && isReviewPath(path.Clean(requested.Path)) {
		return url.URL{Path: path.Clean(requested.Path), RawQuery: requested.RawQuery}
	}
	return url.URL{Path: basePath}
}

func isReviewPath(urlPath string) bool {
	return strings.HasPrefix(urlPath+"/", basePath+"/")
}

func redirectAfterAction(c *gin.Context, actionID int64) {
	c.Redirect(http.StatusSeeOther, setParameter(getReturnLocation(c), changedParameter, strconv.FormatInt(actionID, 10)))
}

func setParameter(location url.URL, name, value string) string {
	query := location.Query()
	query.Set(name, value)
	location.RawQuery = query.Encode()
	return location.String()
}

// getPageNumber returns zero, which selects the first page, for a missing or invalid number.
func getPageNumber(c *gin.Context) int {
	number, _ := strconv.Atoi(c.Query(pageParameter))
	return number
}

// parseID returns zero, which no row has, for invalid text.
func parseID(text string) int64 {
	id, _ := strconv.ParseInt(text, 10, 64)
	return id
}
