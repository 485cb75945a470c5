-- +goose Up
-- Maintainers' decisions. A column that a kind does not use is empty or zero. Rows are never deleted.
CREATE TABLE corrections (
    id                BIGINT      NOT NULL AUTO_INCREMENT PRIMARY KEY,
    station_id        VARCHAR(64) NOT NULL,
    kind              VARCHAR(24) NOT NULL,
    product_name      VARCHAR(40) NOT NULL,
    grade             VARCHAR(4)  NOT NULL,
    price_paise       INT         NOT NULL,
    lat               DOUBLE      NOT NULL,
    lng               DOUBLE      NOT NULL,
    -- The station's moved_lat and moved_lng when its position was set.
    reviewed_move_lat DOUBLE      NOT NULL,
    reviewed_move_lng DOUBLE      NOT NULL,
    report_count      INT         NOT NULL,
    created_by        VARCHAR(60) NOT NULL,
    created_at        DATETIME(3) NOT NULL,
    undone_by         VARCHAR(60) NOT NULL,
    undone_at         DATETIME(3) NULL,
    INDEX corrections_station_id (station_id),
    FOREIGN KEY (station_id) REFERENCES stations (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A report is open while correction_id is NULL.
ALTER TABLE reports
    ADD COLUMN correction_id BIGINT NULL,
    ADD INDEX reports_correction_id (correction_id, station_id);

-- +goose Down
ALTER TABLE reports DROP INDEX reports_correction_id, DROP COLUMN correction_id;
DROP TABLE corrections;
