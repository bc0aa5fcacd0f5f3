-- +goose Up
CREATE TABLE purchases (
    store TEXT NOT NULL,
    -- The App Store's original transaction ID, or Google Play's purchase token.
    id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    product TEXT NOT NULL,
    is_sandbox BOOLEAN NOT NULL,
    is_trial BOOLEAN NOT NULL,
    is_refunded BOOLEAN NOT NULL,
    will_renew BOOLEAN NOT NULL,
    expires_at DATETIME,
    next_check_at DATETIME,
    created_at DATETIME NOT NULL,
    PRIMARY KEY (store, id)
);

CREATE INDEX purchases_user ON purchases (user_id);
CREATE INDEX purchases_next_check ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;

-- +goose Down
DROP TABLE purchases;
