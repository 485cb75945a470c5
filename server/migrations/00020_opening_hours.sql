-- +goose Up
-- As "06:00-22:00". Empty when the source lists none.
ALTER TABLE stations ADD COLUMN opening_hours VARCHAR(11) NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE stations DROP COLUMN opening_hours;
