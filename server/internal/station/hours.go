package station

import "strings"

// OpeningHours is a station's listed daily hours in Indian time, as "06:00-22:00". Equal times
// mean 24 hours, and an earlier closing time is on the next day. The empty string means unknown.
type OpeningHours string

// Split returns the opening and the closing time, each as "15:04".
func (h OpeningHours) Split() (opensAt, closesAt string) {
	opensAt, closesAt, _ = strings.Cut(string(h), "-")
	return opensAt, closesAt
}
