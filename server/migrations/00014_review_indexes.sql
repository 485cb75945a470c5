-- +goose Up
-- Every review page counts the withheld listings and the moved stations.
CREATE INDEX station_products_withheld ON station_products (withheld);
CREATE INDEX stations_moved_lat ON stations (moved_lat);

-- +goose Down
DROP INDEX stations_moved_lat ON stations;
DROP INDEX station_products_withheld ON station_products;
