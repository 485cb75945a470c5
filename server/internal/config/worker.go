package config

import (
	"time"

	"sahifuel/server/internal/station"
)

// Worker holds the settings of the background worker.
type Worker struct {
	RedisURL string `env:"REDIS_URL,required,notEmpty"`
	// Queue separates deployments that share a Redis database.
	Queue   string          `env:"WORKER_QUEUE" envDefault:"stationfeed"`
	Sources []station.Brand `env:"WORKER_SOURCES" envDefault:"iocl,hpcl,bpcl"`
	// JobInterval is how often the worker looks for due runs, mail and uploads.
	JobInterval time.Duration `env:"WORKER_JOB_INTERVAL" envDefault:"1m" validate:"gte=1s"`
}

// Mail holds the SMTP settings. Mail is off while Host is empty.
type Mail struct {
	Host    string `env:"SMTP_HOST" validate:"required_with=From Recipients"`
	Port    int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	TLSMode string `env:"SMTP_TLS" envDefault:"starttls" validate:"oneof=starttls implicit none"`
	// Username needs TLS: go-mail refuses to send a plain password without it.
	Username   string   `env:"SMTP_USERNAME" validate:"required_with=Password,excluded_if=TLSMode none"`
	Password   string   `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From       string   `env:"MAIL_FROM" validate:"required_with=Host,omitempty,email"`
	Recipients []string `env:"MAIL_TO" validate:"required_with=Host,dive,email"`
}

// ObjectStorage holds the S3 settings. Uploads are off while Bucket is empty.
type ObjectStorage struct {
	Bucket string `env:"S3_BUCKET" validate:"required_with=Endpoint AccessKeyID"`
	// Endpoint is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT" validate:"omitempty,http_url"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	UsePathStyle    bool   `env:"S3_PATH_STYLE"`
	KeyPrefix       string `env:"S3_KEY_PREFIX"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID" validate:"required_with=Bucket"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY" validate:"required_with=Bucket"`
}
