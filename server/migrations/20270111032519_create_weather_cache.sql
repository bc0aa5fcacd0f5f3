-- +goose Up
CREATE TABLE weather_reports (
    kind      TEXT NOT NULL,
    station   TEXT NOT NULL,
    text      TEXT NOT NULL,
    issued_at DATETIME NOT NULL,
    lat       REAL NOT NULL,
    lon       REAL NOT NULL,
    PRIMARY KEY (kind, station)
);
CREATE INDEX weather_reports_lat ON weather_reports (lat);

CREATE TABLE weather_wind_grids (
    valid_at    DATETIME NOT NULL,
    altitude_ft INTEGER NOT NULL,
    fetched_at  DATETIME NOT NULL,
    points      TEXT NOT NULL,
    PRIMARY KEY (valid_at, altitude_ft)
);

CREATE TABLE weather_charts (
    id           TEXT PRIMARY KEY,
    content_type TEXT NOT NULL,
    fetched_at   DATETIME NOT NULL,
    image        BLOB NOT NULL
);

-- +goose Down
DROP TABLE weather_charts;
DROP TABLE weather_wind_grids;
DROP TABLE weather_reports;
