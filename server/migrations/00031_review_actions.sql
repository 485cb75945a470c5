-- +goose Up
-- One row for each form that the review page has applied, so that its repeat applies nothing.
CREATE TABLE review_actions (
    id            BIGINT       NOT NULL AUTO_INCREMENT PRIMARY KEY,
    request_key   CHAR(64)     NOT NULL UNIQUE,
    -- The correction that was saved or undone. When it is zero, message describes the result.
    correction_id BIGINT       NOT NULL,
    message       VARCHAR(500) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- station_id is NULL for a bulk action. The two prices are the sources' when a price was corrected.
ALTER TABLE corrections MODIFY COLUMN station_id VARCHAR(64) NULL;
ALTER TABLE corrections
    ADD COLUMN text                VARCHAR(160) NOT NULL DEFAULT '',
    ADD COLUMN locator_price_paise INT          NOT NULL DEFAULT 0,
    ADD COLUMN manual_price_paise  INT          NOT NULL DEFAULT 0,
    ADD COLUMN price_lapsed        BOOLEAN      NOT NULL DEFAULT FALSE,
    ADD COLUMN other_station_id    VARCHAR(64)  NOT NULL DEFAULT '',
    ADD COLUMN added_products      TEXT         NULL;

UPDATE corrections c SET
    locator_price_paise = COALESCE((SELECT p.price * 100 FROM station_products p
        WHERE p.station_id = c.station_id AND p.name = c.product_name AND p.origin = 'locator'), 0),
    manual_price_paise = COALESCE((SELECT p.price * 100 FROM station_products p
        WHERE p.station_id = c.station_id AND p.name = c.product_name AND p.origin = 'manual'), 0),
    -- A correction that has lapsed under the earlier rule stays lapsed.
    price_lapsed = EXISTS (SELECT 1 FROM station_products p
        WHERE p.station_id = c.station_id AND p.name = c.product_name AND p.price_updated_at > c.created_at)
WHERE c.kind = 'set_price';

-- reviewed_move_lat and reviewed_move_lng now hold the source's position, moved or not.
UPDATE corrections c JOIN stations s ON s.id = c.station_id
SET c.reviewed_move_lat = s.lat, c.reviewed_move_lng = s.lng
WHERE c.kind = 'set_position' AND c.reviewed_move_lat = 0;

-- A confirmation is cleared while correction_id is set.
ALTER TABLE confirmations
    ADD COLUMN correction_id BIGINT NULL,
    ADD INDEX confirmations_correction_id (correction_id, received_at);

UPDATE confirmations f SET correction_id = (SELECT MIN(c.id) FROM corrections c
    WHERE c.kind = 'clear_confirmation' AND c.undone_at IS NULL
        AND c.station_id = f.station_id AND c.grade = f.grade AND c.created_at >= f.received_at);

-- Every review page counts the manual stations that have a locator's station nearby.
CREATE INDEX stations_origin_position ON stations (origin, lat, lng);

-- +goose Down
DROP INDEX stations_origin_position ON stations;
ALTER TABLE confirmations DROP INDEX confirmations_correction_id, DROP COLUMN correction_id;
ALTER TABLE corrections DROP COLUMN text, DROP COLUMN locator_price_paise, DROP COLUMN manual_price_paise,
    DROP COLUMN price_lapsed, DROP COLUMN other_station_id, DROP COLUMN added_products;
DROP TABLE review_actions;
