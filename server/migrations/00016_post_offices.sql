-- +goose Up
-- India Post's directory. An import replaces every row.
CREATE TABLE post_offices (
    id          INT         NOT NULL PRIMARY KEY,
    pincode     INT         NOT NULL,
    name        VARCHAR(80) NOT NULL,
    office_type VARCHAR(2)  NOT NULL,
    district    VARCHAR(80) NOT NULL,
    -- Zero when the directory gives no position.
    lat         DOUBLE      NOT NULL,
    lng         DOUBLE      NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE post_offices;
