-- +goose Up
-- Every review page counts the expired manual listings, which depend on riders' confirmations.
CREATE INDEX station_products_origin ON station_products (origin, verified_at);
CREATE INDEX confirmations_listing ON confirmations (station_id, grade, created_at);

-- +goose Down
DROP INDEX confirmations_listing ON confirmations;
DROP INDEX station_products_origin ON station_products;
