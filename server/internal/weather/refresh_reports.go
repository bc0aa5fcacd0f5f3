package weather

import (
	"bytes"
	"context"
	"encoding/csv"
	"encoding/xml"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"runup/server/internal/database"
)

const (
	reportBatchSize = 500
	// maxClockSkew rejects a report dated in the future, which would block the station's later ones.
	maxClockSkew = time.Hour
)

// feedEntry is one report of a bulk file. A METAR has ObservedAt and a TAF has IssuedAt.
type feedEntry struct {
	Text       string `xml:"raw_text"`
	Station    string `xml:"station_id"`
	ObservedAt string `xml:"observation_time"`
	IssuedAt   string `xml:"issue_time"`
	Lat        string `xml:"latitude"`
	Lon        string `xml:"longitude"`
}

// RefreshReports reads the METAR and TAF feeds. One failing does not stop the other.
func (r *Refresher) RefreshReports(ctx context.Context) error {
	return errors.Join(r.refreshFeed(ctx, kindMetar, r.config.MetarURL), r.refreshFeed(ctx, kindTaf, r.config.TafURL))
}

func (r *Refresher) refreshFeed(ctx context.Context, kind reportKind, url string) error {
	if url == "" {
		return nil
	}
	body, err := r.download(ctx, url)
	if err != nil {
		return err
	}
	entries, err := parseFeed(body)
	if err != nil {
		return fmt.Errorf("parse %s feed: %w", kind, err)
	}
	var rows []reportRow
	for _, entry := range entries {
		if row, ok := entry.convertToRow(kind); ok && row.IssuedAt.Before(r.clock.Now().Add(maxClockSkew)) {
			rows = append(rows, row)
		}
	}
	if len(rows) == 0 {
		return fmt.Errorf("%s feed has no usable report", kind)
	}
	// A correction keeps the time of the report that it corrects, so an equal time also replaces.
	keepNewest := clause.OnConflict{
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: "excluded.issued_at >= weather_reports.issued_at"}}},
	}
	return r.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Clauses(keepNewest).CreateInBatches(rows, reportBatchSize).Error
	})
}

// parseFeed reads the Aviation Weather Center's bulk XML or CSV format.
func parseFeed(body []byte) ([]feedEntry, error) {
	if !bytes.HasPrefix(bytes.TrimSpace(body), []byte("<")) {
		return parseCSVFeed(body)
	}
	var response struct {
		Metars []feedEntry `xml:"data>METAR"`
		Tafs   []feedEntry `xml:"data>TAF"`
	}
	err := xml.Unmarshal(body, &response)
	return append(response.Metars, response.Tafs...), err
}

func parseCSVFeed(body []byte) ([]feedEntry, error) {
	reader := csv.NewReader(bytes.NewReader(body))
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	records, err := reader.ReadAll()
	if err != nil || len(records) == 0 {
		return nil, err
	}
	header := records[0]
	entries := make([]feedEntry, 0, len(records))
	for _, record := range records[1:] {
		readField := func(name string) string {
			if index := slices.Index(header, name); index >= 0 && index < len(record) {
				return record[index]
			}
			return ""
		}
		entries = append(entries, feedEntry{
			Text: readField("raw_text"), Station: readField("station_id"),
			ObservedAt: readField("observation_time"), IssuedAt: readField("issue_time"),
			Lat: readField("latitude"), Lon: readField("longitude"),
		})
	}
	return entries, nil
}

// convertToRow rejects an incomplete entry. The feed gives an unknown position as -99.99.
func (e feedEntry) convertToRow(kind reportKind) (reportRow, bool) {
	timeText := e.ObservedAt
	if kind == kindTaf {
		timeText = e.IssuedAt
	}
	issuedAt, timeErr := time.Parse(time.RFC3339, timeText)
	lat, latErr := strconv.ParseFloat(e.Lat, 64)
	lon, lonErr := strconv.ParseFloat(e.Lon, 64)
	text := strings.Join(strings.Fields(e.Text), " ")
	isComplete := errors.Join(timeErr, latErr, lonErr) == nil && text != "" && e.Station != ""
	// A time before year 0 cannot be encoded, and would fail every response that lists the station.
	ok := isComplete && Position{Lat: lat, Lon: lon}.isValid() && issuedAt.Unix() > 0
	return reportRow{Kind: kind, Station: e.Station, Text: text, IssuedAt: issuedAt.UTC(), Lat: lat, Lon: lon}, ok
}
