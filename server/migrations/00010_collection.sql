-- +goose Up
CREATE TABLE collection_runs (
    id                        BIGINT        NOT NULL AUTO_INCREMENT PRIMARY KEY,
    brand                     VARCHAR(16)   NOT NULL,
    kind                      VARCHAR(16)   NOT NULL,
    -- Zero means no limit.
    outlet_limit              INT           NOT NULL,
    dry_run                   BOOLEAN       NOT NULL,
    -- The version of the encoding of the run's tasks and records.
    format_version            INT           NOT NULL,
    outcome                   VARCHAR(16)   NOT NULL,
    started_at                DATETIME(3)   NOT NULL,
    finished_at               DATETIME(3)   NULL,
    task_count                INT           NOT NULL,
    finished_task_count       INT           NOT NULL,
    failed_task_count         INT           NOT NULL,
    failed_discovery_count    INT           NOT NULL,
    consecutive_failure_count INT           NOT NULL,
    outlet_count              INT           NOT NULL,
    empty_outlet_count        INT           NOT NULL,
    blocked                   BOOLEAN       NOT NULL,
    last_error                VARCHAR(1000) NOT NULL,
    INDEX collection_runs_brand_kind (brand, kind)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The tasks and records of a run are deleted when it finishes.
CREATE TABLE collection_tasks (
    id       BIGINT       NOT NULL AUTO_INCREMENT PRIMARY KEY,
    run_id   BIGINT       NOT NULL,
    kind     VARCHAR(16)  NOT NULL,
    target   VARCHAR(600) NOT NULL,
    finished BOOLEAN      NOT NULL,
    UNIQUE INDEX collection_tasks_target (run_id, kind, target),
    INDEX collection_tasks_pending (run_id, finished, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE collection_records (
    run_id    BIGINT      NOT NULL,
    outlet_id VARCHAR(20) NOT NULL,
    -- A source.Outlet as JSON.
    outlet    MEDIUMTEXT  NOT NULL,
    PRIMARY KEY (run_id, outlet_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE host_pauses (
    host         VARCHAR(255) NOT NULL PRIMARY KEY,
    paused_until DATETIME(6)  NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE host_pauses;
DROP TABLE collection_records;
DROP TABLE collection_tasks;
DROP TABLE collection_runs;
