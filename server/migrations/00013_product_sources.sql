-- +goose Up
-- The source of a manual product. Empty for a locator's product, which has its station's source.
ALTER TABLE station_products ADD COLUMN source_name VARCHAR(100) NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE station_products DROP COLUMN source_name;
