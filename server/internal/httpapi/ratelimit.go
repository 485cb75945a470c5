package httpapi

import (
	"hash/maphash"
	"net/netip"

	"golang.org/x/time/rate"
)

const (
	rateLimitBucketCount = 1 << 16
	// One IPv6 subscriber controls a whole /64.
	ipv6PrefixBits = 64
)

// clientRateLimiter hashes addresses into a fixed number of token buckets, so
// its memory is bounded and holds no address.
type clientRateLimiter struct {
	seed    maphash.Seed
	buckets []*rate.Limiter
}

func newClientRateLimiter(perMinute, burst int) *clientRateLimiter {
	buckets := make([]*rate.Limiter, rateLimitBucketCount)
	for i := range buckets {
		buckets[i] = rate.NewLimiter(rate.Limit(perMinute)/60, burst)
	}
	return &clientRateLimiter{seed: maphash.MakeSeed(), buckets: buckets}
}

func (l *clientRateLimiter) allow(clientIP string) bool {
	key := clientIP
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		key = netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
	}
	return l.buckets[maphash.String(l.seed, key)%rateLimitBucketCount].Allow()
}
