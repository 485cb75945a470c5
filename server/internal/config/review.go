package config

// Review holds the settings of the review page. The page is off while SigningKey is too short.
type Review struct {
	SigningKey string `env:"REVIEW_SIGNING_KEY"`
	// PublicURL is the scheme and host at which maintainers reach `serve`.
	PublicURL string `env:"REVIEW_PUBLIC_URL" validate:"required_with=SigningKey,omitempty,http_url"`
}
