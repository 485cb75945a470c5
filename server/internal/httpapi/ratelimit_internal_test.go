package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sahifuel/server/internal/config"
)

var limitStart = time.Date(2026, time.January, 1, 0, 0, 0, 0, time.UTC)

func newTestClient() *client {
	return newClientLimits(config.HTTP{DailySubmissionLimit: 500, DailyEvidenceStationLimit: 1}).getClient("192.0.2.1")
}

func storeEvidence(c *client, stationID string, elapsed time.Duration) (isPublished, isStored bool) {
	reserved, allowed := c.reserveSubmission(stationID, true, limitStart.Add(elapsed))
	if allowed {
		c.settleSubmission(reserved, true, limitStart.Add(elapsed))
	}
	return allowed && !reserved.isOverLimit, allowed
}

func TestClientThatSendsAllDayStoresNoMoreThanTheDailyLimit(t *testing.T) {
	c, storedCount := newTestClient(), 0
	for elapsed := time.Duration(0); elapsed < 24*time.Hour; elapsed += 500 * time.Millisecond {
		if _, isStored := storeEvidence(c, "iocl-1", elapsed); isStored {
			storedCount++
		}
	}
	assert.Equal(t, 499, storedCount)
}

func TestStationStopsCountingAfter24Hours(t *testing.T) {
	c := newTestClient()
	storeEvidence(c, "iocl-1", 0)

	isPublishedBefore, _ := storeEvidence(c, "iocl-2", 24*time.Hour-time.Second)
	isPublishedAfter, _ := storeEvidence(c, "iocl-2", 24*time.Hour)

	assert.Equal(t, []bool{false, true}, []bool{isPublishedBefore, isPublishedAfter})
}

func TestConcurrentRepeatDoesNotFreeACountedStation(t *testing.T) {
	c := newTestClient()
	repeat, _ := c.reserveSubmission("iocl-1", true, limitStart)
	storeEvidence(c, "iocl-1", 0)
	c.settleSubmission(repeat, false, limitStart)

	isPublished, _ := storeEvidence(c, "iocl-2", 0)

	assert.False(t, isPublished)
}
