// Package sharedrules gives tests the limits and names that the server and the app must agree on.
package sharedrules

import (
	_ "embed" // For rules.json.
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

//go:embed testdata/rules.json
var rulesJSON []byte

// Rules is the content of testdata/rules.json, which the app's tests read too.
type Rules struct {
	MaxHighConfidenceAgeDays      int
	MaxMediumConfidenceAgeDays    int
	MaxRiderConfirmationAgeDays   int
	MaxRiderUnavailabilityAgeDays int
	StateNames                    []string
	// CityVariants maps a current city name to the names that the server rewrites to it.
	CityVariants map[string][]string
}

// Load decodes the rules.
func Load(t *testing.T) Rules {
	var rules Rules
	require.NoError(t, json.Unmarshal(rulesJSON, &rules))
	return rules
}
