-- +goose Up
-- Neither table has a foreign key to stations: its check would make every
-- insert wait for a running import.
CREATE TABLE reports (
    id          BIGINT       NOT NULL AUTO_INCREMENT PRIMARY KEY,
    local_id    CHAR(36)     NOT NULL UNIQUE,
    station_id  VARCHAR(64)  NOT NULL,
    reason      VARCHAR(32)  NOT NULL,
    grade       VARCHAR(4)   NULL,
    note        VARCHAR(300) NULL,
    created_at  DATETIME(3)  NOT NULL,
    received_at DATETIME(3)  NOT NULL,
    INDEX reports_station_id (station_id),
    INDEX reports_received_at (received_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE confirmations (
    id          BIGINT      NOT NULL AUTO_INCREMENT PRIMARY KEY,
    local_id    CHAR(36)    NOT NULL UNIQUE,
    station_id  VARCHAR(64) NOT NULL,
    grade       VARCHAR(4)  NOT NULL,
    created_at  DATETIME(3) NOT NULL,
    received_at DATETIME(3) NOT NULL,
    INDEX confirmations_created_at (created_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE confirmations;
DROP TABLE reports;
