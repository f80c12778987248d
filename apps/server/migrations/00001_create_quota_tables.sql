-- +goose Up
CREATE TABLE install_usages (
    install_id uuid NOT NULL,
    usage_date date NOT NULL,
    success_count integer NOT NULL CHECK (success_count >= 0),
    PRIMARY KEY (install_id, usage_date)
);

CREATE TABLE reservations (
    id uuid PRIMARY KEY,
    install_id uuid NOT NULL,
    usage_date date NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (install_id, usage_date) REFERENCES install_usages ON DELETE CASCADE
);

CREATE INDEX reservations_install_id_usage_date_index ON reservations (install_id, usage_date);

-- +goose Down
DROP TABLE reservations;
DROP TABLE install_usages;
