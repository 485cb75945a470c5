// Package objectstore copies the published payloads to an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"path"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"sahifuel/server/internal/config"
	"sahifuel/server/internal/feed"
)

const (
	versionMetadataKey  = "version"
	versionCacheControl = "public, max-age=31536000, immutable"
	currentCacheControl = "public, max-age=60"
)

// Uploader writes to one bucket.
type Uploader struct {
	client   *s3.Client
	settings config.ObjectStorage
}

// NewUploader returns an uploader that uses only the credentials in settings.
func NewUploader(settings config.ObjectStorage) *Uploader {
	options := s3.Options{
		Region:       settings.Region,
		UsePathStyle: settings.UsePathStyle,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// Not every S3-compatible service accepts the SDK's optional trailing checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = &settings.Endpoint
	}
	return &Uploader{client: s3.New(options), settings: settings}
}

// UploadPayloads uploads each payload of publisher that is built and is not the bucket's current one.
func (u *Uploader) UploadPayloads(ctx context.Context, publisher *feed.Publisher) error {
	var failures []error
	for fileName, payload := range publisher.ListPayloads() {
		failures = append(failures, u.uploadPayload(ctx, fileName, payload))
	}
	return errors.Join(failures...)
}

// uploadPayload writes the current object last, so that its version marks a finished upload and
// the next call repeats an unfinished one.
func (u *Uploader) uploadPayload(ctx context.Context, fileName string, payload *feed.Payload) error {
	currentKey := path.Join(u.settings.KeyPrefix, "current", fileName)
	version, err := u.getStoredVersion(ctx, currentKey)
	if err != nil || version == payload.Version {
		return err
	}
	versionKey := path.Join(u.settings.KeyPrefix, "versions", payload.Version, fileName)
	if err := u.putObject(ctx, versionKey, versionCacheControl, payload); err != nil {
		return err
	}
	return u.putObject(ctx, currentKey, currentCacheControl, payload)
}

// getStoredVersion returns "" when key does not exist.
func (u *Uploader) getStoredVersion(ctx context.Context, key string) (string, error) {
	object, err := u.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &u.settings.Bucket, Key: &key})
	if _, isAbsent := errors.AsType[*types.NotFound](err); isAbsent {
		return "", nil
	}
	if err != nil {
		return "", fmt.Errorf("read version of %s: %w", key, err)
	}
	return object.Metadata[versionMetadataKey], nil
}

func (u *Uploader) putObject(ctx context.Context, key, cacheControl string, payload *feed.Payload) error {
	_, err := u.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:          &u.settings.Bucket,
		Key:             &key,
		Body:            bytes.NewReader(payload.Gzip),
		ContentType:     &payload.ContentType,
		ContentEncoding: new("gzip"),
		CacheControl:    &cacheControl,
		Metadata:        map[string]string{versionMetadataKey: payload.Version},
	})
	if err != nil {
		return fmt.Errorf("upload %s: %w", key, err)
	}
	return nil
}
