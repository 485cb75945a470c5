-- +goose Up
-- One row, which an import locks. Revision 0 means that no roads were imported.
CREATE TABLE road_network (
    id        TINYINT NOT NULL PRIMARY KEY,
    revision  BIGINT  NOT NULL,
    length_km DOUBLE  NOT NULL
);

INSERT IGNORE INTO road_network (id, revision, length_km) VALUES (1, 0, 0);

-- vertices is a JSON array of {lat, lng, km, name}, in order from from_junction.
CREATE TABLE road_edges (
    id            INT        NOT NULL PRIMARY KEY,
    from_junction INT        NOT NULL,
    to_junction   INT        NOT NULL,
    vertices      MEDIUMTEXT NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE road_edges;
DROP TABLE road_network;
