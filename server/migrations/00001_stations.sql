-- +goose Up
CREATE TABLE stations (
    id                   VARCHAR(64)  NOT NULL PRIMARY KEY,
    brand                VARCHAR(16)  NOT NULL,
    origin               VARCHAR(16)  NOT NULL,
    source_name          VARCHAR(100) NOT NULL,
    name                 VARCHAR(160) NOT NULL,
    lat                  DOUBLE       NOT NULL,
    lng                  DOUBLE       NOT NULL,
    address              VARCHAR(400) NOT NULL,
    city                 VARCHAR(80)  NOT NULL,
    city_inferred        BOOLEAN      NOT NULL,
    state                VARCHAR(60)  NOT NULL,
    state_inferred       BOOLEAN      NOT NULL,
    pincode              VARCHAR(6)   NOT NULL,
    phone                VARCHAR(16)  NOT NULL,
    phone_shared         BOOLEAN      NOT NULL,
    -- The source's latest position, when it is too far away to accept without review.
    moved_lat            DOUBLE       NULL,
    moved_lng            DOUBLE       NULL,
    details_captured_at  DATETIME(3)  NOT NULL,
    products_captured_at DATETIME(3)  NULL,
    retired              BOOLEAN      NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE station_products (
    station_id       VARCHAR(64)   NOT NULL,
    name             VARCHAR(40)   NOT NULL,
    origin           VARCHAR(16)   NOT NULL,
    grade            VARCHAR(4)    NOT NULL,
    price            DECIMAL(5, 2) NULL,
    price_updated_at DATETIME(3)   NULL,
    verified_at      DATETIME(3)   NOT NULL,
    withheld         BOOLEAN       NOT NULL,
    PRIMARY KEY (station_id, name, origin),
    FOREIGN KEY (station_id) REFERENCES stations (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- One row per brand in each applied run.
CREATE TABLE ingest_runs (
    id                BIGINT      NOT NULL AUTO_INCREMENT PRIMARY KEY,
    brand             VARCHAR(16) NOT NULL,
    applied_at        DATETIME(3) NOT NULL,
    newest_capture_at DATETIME(3) NOT NULL,
    outlet_count      INT         NOT NULL,
    complete          BOOLEAN     NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A single row. Writers lock it to run one at a time, and increment it so that
-- every serving instance reloads.
CREATE TABLE dataset_revision (
    id       TINYINT NOT NULL PRIMARY KEY,
    revision BIGINT  NOT NULL
);
INSERT IGNORE INTO dataset_revision (id, revision) VALUES (1, 0);

-- +goose Down
DROP TABLE dataset_revision;
DROP TABLE ingest_runs;
DROP TABLE station_products;
DROP TABLE stations;
