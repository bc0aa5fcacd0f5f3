-- +goose Up
-- The content of a notification is a record. This table finds notifications by their actor.
CREATE TABLE notifications (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    actor_user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    subject_id TEXT NOT NULL
);

CREATE INDEX notifications_user ON notifications (user_id);
CREATE INDEX notifications_actor ON notifications (actor_user_id);

CREATE TABLE links (
    id TEXT PRIMARY KEY,
    instructor_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    student_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at DATETIME NOT NULL,
    UNIQUE (instructor_id, student_id)
);

CREATE INDEX links_student ON links (student_id);

-- An assignment has one row for each of its students.
CREATE TABLE homework (
    id TEXT PRIMARY KEY,
    link_id TEXT NOT NULL REFERENCES links (id) ON DELETE CASCADE,
    instructor_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    student_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    assignment_id TEXT NOT NULL,
    note TEXT NOT NULL,
    due_date TEXT NOT NULL,
    -- A JSON array of the HomeworkTask schema.
    tasks TEXT NOT NULL,
    completed_at DATETIME,
    UNIQUE (instructor_id, assignment_id, student_id)
);

CREATE INDEX homework_link ON homework (link_id, completed_at, due_date);
CREATE INDEX homework_student ON homework (student_id, completed_at);

CREATE TABLE pilots (
    user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    -- display_name, state and time_zone are copies of the profile, with the name filtered.
    display_name TEXT NOT NULL,
    state TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    friend_code TEXT NOT NULL UNIQUE,
    bio TEXT NOT NULL,
    ratings TEXT NOT NULL,
    aircraft_ids TEXT NOT NULL,
    is_ranked BOOLEAN NOT NULL,
    is_suspended BOOLEAN NOT NULL
) WITHOUT ROWID;

CREATE TABLE xp_totals (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- 'allTime', or the date of a week's Monday.
    period TEXT NOT NULL,
    -- Empty for a pilot who is not in a state ranking.
    ranked_state TEXT NOT NULL,
    xp INTEGER NOT NULL,
    PRIMARY KEY (user_id, period)
) WITHOUT ROWID;

CREATE INDEX xp_totals_ranking ON xp_totals (period, ranked_state, xp DESC);

-- A friendship has one row for each direction.
CREATE TABLE friendships (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    friend_user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at DATETIME NOT NULL,
    PRIMARY KEY (user_id, friend_user_id)
) WITHOUT ROWID;

CREATE INDEX friendships_friend ON friendships (friend_user_id);

CREATE TABLE blocks (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    blocked_user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    PRIMARY KEY (user_id, blocked_user_id)
) WITHOUT ROWID;

CREATE INDEX blocks_blocked ON blocks (blocked_user_id);

CREATE TABLE pilot_reports (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    reported_user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- The card as it was at the time of the report.
    reported_name TEXT NOT NULL,
    reported_bio TEXT NOT NULL,
    reason TEXT NOT NULL,
    comment TEXT NOT NULL,
    created_at DATETIME NOT NULL
);

CREATE INDEX pilot_reports_user ON pilot_reports (user_id);
CREATE INDEX pilot_reports_reported ON pilot_reports (reported_user_id);

-- +goose Down
DROP TABLE pilot_reports;
DROP TABLE blocks;
DROP TABLE friendships;
DROP TABLE xp_totals;
DROP TABLE pilots;
DROP TABLE homework;
DROP TABLE links;
DROP TABLE notifications;
