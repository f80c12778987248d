-- +goose Up
CREATE TABLE global_usages (
    usage_date date PRIMARY KEY,
    call_count integer NOT NULL CHECK (call_count >= 0)
);

-- +goose Down
DROP TABLE global_usages;
