-- +goose Up
ALTER TABLE stations
    -- The position that moves are measured from. NULL while it equals lat and lng.
    ADD COLUMN accepted_lat        DOUBLE      NULL,
    ADD COLUMN accepted_lng        DOUBLE      NULL,
    -- The distance from the rest of the PIN code when that is implausible, and otherwise 0.
    ADD COLUMN pincode_distance_km INT         NOT NULL DEFAULT 0,
    -- When a run last retired the station or took it out of the main feed.
    ADD COLUMN delisted_at         DATETIME(3) NULL,
    ADD INDEX stations_pincode_distance_km (pincode_distance_km);

ALTER TABLE station_products ADD COLUMN price_outlier BOOLEAN NOT NULL DEFAULT FALSE;

-- The parts of runs that wait, or waited, for a maintainer.
CREATE TABLE held_changes (
    id           BIGINT       NOT NULL AUTO_INCREMENT PRIMARY KEY,
    brand        VARCHAR(16)  NOT NULL,
    kind         VARCHAR(24)  NOT NULL,
    product_name VARCHAR(40)  NOT NULL,
    status       VARCHAR(16)  NOT NULL,
    revision     INT          NOT NULL,
    base_count   INT          NOT NULL,
    item_count   INT          NOT NULL,
    description  VARCHAR(400) NOT NULL,
    -- A JSON array.
    examples     TEXT         NOT NULL,
    held_at      DATETIME(3)  NOT NULL,
    mailed       BOOLEAN      NOT NULL,
    decided_by   VARCHAR(60)  NOT NULL,
    decided_at   DATETIME(3)  NULL,
    -- Gzipped JSON lines. NULL once the change can be neither decided nor undone.
    items        LONGBLOB     NULL,
    INDEX held_changes_status (status)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE held_changes;
ALTER TABLE station_products DROP COLUMN price_outlier;
ALTER TABLE stations
    DROP INDEX stations_pincode_distance_km,
    DROP COLUMN delisted_at,
    DROP COLUMN pincode_distance_km,
    DROP COLUMN accepted_lng,
    DROP COLUMN accepted_lat;
