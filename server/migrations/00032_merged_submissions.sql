-- +goose Up
-- The merge_station correction that moved a submission from a manual station to station_id.
ALTER TABLE reports ADD COLUMN merge_id BIGINT NULL;
ALTER TABLE confirmations ADD COLUMN merge_id BIGINT NULL;

-- +goose Down
ALTER TABLE confirmations DROP COLUMN merge_id;
ALTER TABLE reports DROP COLUMN merge_id;
