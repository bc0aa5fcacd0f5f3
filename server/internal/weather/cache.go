package weather

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/database"
)

// maxForecastOffset is how far from its valid time a wind forecast still applies.
const maxForecastOffset = 3 * time.Hour

type reportKind string

const (
	kindMetar reportKind = "METAR"
	kindTaf   reportKind = "TAF"
)

type reportRow struct {
	Kind     reportKind `gorm:"primaryKey"`
	Station  string     `gorm:"primaryKey"`
	Text     string
	IssuedAt time.Time
	Lat, Lon float64
}

func (reportRow) TableName() string { return "weather_reports" }

type windGridRow struct {
	ValidAt    time.Time `gorm:"primaryKey"`
	AltitudeFt int       `gorm:"primaryKey"`
	FetchedAt  time.Time
	Points     []WindPoint `gorm:"serializer:json"`
}

func (windGridRow) TableName() string { return "weather_wind_grids" }

type chartRow struct {
	ID          WeatherChartID
	ContentType string
	FetchedAt   time.Time
	Image       []byte
}

func (chartRow) TableName() string { return "weather_charts" }

// Cache is the Provider that reads what a Refresher stored.
type Cache struct {
	db *database.DB
}

// NewCache returns a cache over db.
func NewCache(db *database.DB) *Cache {
	return &Cache{db: db}
}

// ListReports returns each nearby station's last reports, however old they are.
func (c *Cache) ListReports(ctx context.Context, position Position) (WeatherReports, error) {
	const marginDeg = float64(maxStationDistanceNm) / nmPerDegree
	var rows []reportRow
	if err := c.db.Read(ctx).Where("lat BETWEEN ? AND ?", position.Lat-marginDeg, position.Lat+marginDeg).Find(&rows).Error; err != nil {
		return WeatherReports{}, fmt.Errorf("list weather reports near %v: %w", position, err)
	}
	stationsByID := map[string]StationReports{}
	for _, row := range rows {
		station := stationsByID[row.Station]
		station.Station = row.Station
		station.DistanceNm = position.DistanceNm(Position{Lat: row.Lat, Lon: row.Lon})
		report := &RawReport{Text: row.Text, IssuedAt: row.IssuedAt}
		if row.Kind == kindMetar {
			station.Metar = report
		} else {
			station.Taf = report
		}
		stationsByID[row.Station] = station
	}
	return WeatherReports{Stations: SelectNearest(slices.Collect(maps.Values(stationsByID)))}, nil
}

// FindWinds returns, for each altitude, the grid whose valid time is nearest to params.Time.
func (c *Cache) FindWinds(ctx context.Context, params GetWindsAloftParams) (WindsAloft, error) {
	requestedAt := params.Time.UTC()
	var grids []windGridRow
	err := c.db.Read(ctx).
		Where("valid_at BETWEEN ? AND ?", requestedAt.Add(-maxForecastOffset), requestedAt.Add(maxForecastOffset)).
		Find(&grids).Error
	if err != nil {
		return WindsAloft{}, fmt.Errorf("list wind grids for %s: %w", requestedAt, err)
	}
	gridsByAltitude := map[int]windGridRow{}
	for _, grid := range grids {
		nearest, exists := gridsByAltitude[grid.AltitudeFt]
		if !exists || grid.ValidAt.Sub(requestedAt).Abs() < nearest.ValidAt.Sub(requestedAt).Abs() {
			gridsByAltitude[grid.AltitudeFt] = grid
		}
	}
	winds := WindsAloft{Levels: []WindLevel{}}
	for _, altitudeFt := range slices.Sorted(maps.Keys(gridsByAltitude)) {
		grid := gridsByAltitude[altitudeFt]
		points := slices.DeleteFunc(grid.Points, func(point WindPoint) bool {
			return point.Lat < params.South || point.Lat > params.North || point.Lon < params.West || point.Lon > params.East
		})
		winds.Levels = append(winds.Levels, WindLevel{AltitudeFt: altitudeFt, FetchedAt: grid.FetchedAt, Points: points})
	}
	return winds, nil
}

// FindChart returns the last image of a chart.
func (c *Cache) FindChart(ctx context.Context, id WeatherChartID) (WeatherChart, error) {
	var row chartRow
	err := c.db.Read(ctx).Take(&row, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return WeatherChart{}, apperror.New(apperror.NotFound, "chart %s has not been fetched", id)
	}
	if err != nil {
		return WeatherChart{}, fmt.Errorf("load chart %s: %w", id, err)
	}
	return WeatherChart{ContentType: row.ContentType, Image: row.Image, FetchedAt: row.FetchedAt}, nil
}
