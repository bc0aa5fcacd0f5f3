-- +goose Up
CREATE TABLE bot_usages (
    user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    question_count INTEGER NOT NULL,
    resets_at DATETIME NOT NULL,
    -- The profile's time zone when the period began.
    time_zone TEXT NOT NULL
);

-- +goose Down
DROP TABLE bot_usages;
