-- +goose Up
CREATE TABLE upload_jobs (
    id            TEXT PRIMARY KEY,
    user_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    state         TEXT NOT NULL,
    error_code    TEXT NOT NULL,
    file_name     TEXT NOT NULL,
    file_count    INTEGER NOT NULL,
    retry_count   INTEGER NOT NULL,
    start_count   INTEGER NOT NULL,
    created_at    DATETIME NOT NULL,
    updated_at    DATETIME NOT NULL
);
CREATE INDEX upload_jobs_user_id ON upload_jobs (user_id);
CREATE INDEX upload_jobs_state ON upload_jobs (state);

-- +goose Down
DROP TABLE upload_jobs;
