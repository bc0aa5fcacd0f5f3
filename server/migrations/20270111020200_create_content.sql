-- +goose Up
CREATE TABLE questions (
    id TEXT PRIMARY KEY,
    acs_codes TEXT,
    topic TEXT NOT NULL,
    lesson_id TEXT NOT NULL,
    stem_en TEXT NOT NULL,
    stem_es TEXT NOT NULL,
    choices TEXT,
    correct_key TEXT NOT NULL,
    explanation_en TEXT NOT NULL,
    explanation_es TEXT NOT NULL,
    source TEXT NOT NULL
);

CREATE TABLE lessons (
    course_id TEXT NOT NULL,
    id TEXT NOT NULL,
    unit_id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    title TEXT NOT NULL,
    question_ids TEXT,
    PRIMARY KEY (course_id, id)
);

-- +goose Down
DROP TABLE lessons;
DROP TABLE questions;
