-- +goose Up
-- For each topic of the maintainers' mail, the instant of the latest event that has been sent.
CREATE TABLE notification_checkpoints (
    topic      VARCHAR(64) NOT NULL PRIMARY KEY,
    reached_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE notification_checkpoints;
