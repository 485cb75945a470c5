-- +goose Up
-- A find is a report with the reason 'also_sells'. product_name is empty when the rider named none.
-- A submission that is over_limit is stored for maintainers, and never published.
ALTER TABLE reports
    ADD COLUMN product_name VARCHAR(40) NOT NULL DEFAULT '',
    ADD COLUMN over_limit   BOOLEAN     NOT NULL DEFAULT FALSE,
    ADD COLUMN note_erased  BOOLEAN     NOT NULL DEFAULT FALSE;
ALTER TABLE confirmations ADD COLUMN over_limit BOOLEAN NOT NULL DEFAULT FALSE;

-- +goose Down
ALTER TABLE confirmations DROP COLUMN over_limit;
ALTER TABLE reports DROP COLUMN product_name, DROP COLUMN over_limit, DROP COLUMN note_erased;
