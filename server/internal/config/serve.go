package config

import "time"

// Feed holds the settings that decide when the feed is rebuilt.
type Feed struct {
	PollInterval time.Duration `env:"FEED_POLL_INTERVAL" envDefault:"3s" validate:"gt=0"`
	// ConfirmationInterval must be equal on every instance, or their versions differ.
	ConfirmationInterval time.Duration `env:"CONFIRMATION_INTERVAL" envDefault:"5m" validate:"gt=0"`
}

// HTTP holds the settings of the HTTP server.
type HTTP struct {
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	// MetricsAddress is a second listener, so that metrics never appear on the public one. Empty turns them off.
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	CORSOrigins    []string `env:"CORS_ORIGINS" validate:"dive,http_url,origin,lowercase"`
	TrustedProxies []string `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	// These four limits apply to each client address. A carrier puts many phones behind one.
	RateLimitPerMinute        int `env:"RATE_LIMIT_PER_MINUTE" envDefault:"120" validate:"gt=0"`
	RateLimitBurst            int `env:"RATE_LIMIT_BURST" envDefault:"240" validate:"gt=0"`
	DailySubmissionLimit      int `env:"DAILY_SUBMISSION_LIMIT" envDefault:"500" validate:"gt=1"`
	DailyEvidenceStationLimit int `env:"DAILY_EVIDENCE_STATION_LIMIT" envDefault:"20" validate:"gt=0"`

	MaxPendingWrites     int `env:"MAX_PENDING_WRITES" envDefault:"512" validate:"gt=0"`
	MaxUpdateConnections int `env:"MAX_UPDATE_CONNECTIONS" envDefault:"10000" validate:"gt=0"`
}
