package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"gorm.io/gorm/clause"

	"runup/server/internal/database"
)

const (
	// Valid times are multiples of forecastInterval, so a later run replaces an earlier run's grids.
	forecastInterval = 3 * time.Hour
	forecastHorizon  = 18 * time.Hour
	// maxWindSpeedKt excludes missing-value markers such as 999.
	maxWindSpeedKt = 300
)

// WindAltitudesFt are the forecast levels that cover the altitudes of a flight plan.
var WindAltitudesFt = []int{3000, 6000, 9000, 12000, 18000}

// RefreshWinds reads the grids of the latest model run. It makes at most 36 requests, within the
// Aviation Weather Center's limit of 100 a minute.
func (r *Refresher) RefreshWinds(ctx context.Context) error {
	if r.config.WindsRunURL == "" || r.config.WindsGridURL == "" {
		return nil
	}
	runAt, err := r.fetchLatestRun(ctx)
	if err != nil {
		return err
	}
	var errs []error
	for offset := time.Duration(0); offset <= forecastHorizon; offset += time.Hour {
		validAt := runAt.Add(offset)
		if !validAt.Equal(validAt.Truncate(forecastInterval)) {
			continue
		}
		for _, altitudeFt := range WindAltitudesFt {
			errs = append(errs, r.refreshGrid(ctx, runAt, validAt, altitudeFt))
		}
	}
	errs = append(errs, r.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Where("valid_at < ?", r.clock.Now().UTC().Add(-2*maxForecastOffset)).Delete(&windGridRow{}).Error
	}))
	return errors.Join(errs...)
}

func (r *Refresher) fetchLatestRun(ctx context.Context) (time.Time, error) {
	var response struct {
		RunTime string `json:"datim"`
	}
	query := url.Values{"date": {strconv.FormatInt(r.clock.Now().Unix(), 10)}}
	if err := r.fetchJSON(ctx, r.config.WindsRunURL+"?"+query.Encode(), &response); err != nil {
		return time.Time{}, err
	}
	runAt, err := time.Parse("20060102_15", response.RunTime)
	if err != nil {
		return time.Time{}, fmt.Errorf("parse wind model run %q: %w", response.RunTime, err)
	}
	return runAt, nil
}

func (r *Refresher) refreshGrid(ctx context.Context, runAt, validAt time.Time, altitudeFt int) error {
	query := url.Values{
		"model": {"gfaak"}, "bbox": {"17,-180,72,-60"}, "zoom": {"5"}, "density": {"0"}, "wrap": {"true"},
		"level": {fmt.Sprintf("%03d", altitudeFt/100)},
		"dref":  {runAt.Format("20060102")},
		"tref":  {runAt.Format("15")},
		"fhr":   {fmt.Sprintf("%02d", int(validAt.Sub(runAt).Hours()))},
	}
	var grid geoJSONGrid
	if err := r.fetchJSON(ctx, r.config.WindsGridURL+"?"+query.Encode(), &grid); err != nil {
		return err
	}
	row := windGridRow{ValidAt: validAt, AltitudeFt: altitudeFt, FetchedAt: r.clock.Now().UTC(), Points: grid.listPoints()}
	if len(row.Points) == 0 {
		return fmt.Errorf("wind grid at %d ft for %s has no usable point", altitudeFt, validAt)
	}
	return r.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}

func (r *Refresher) fetchJSON(ctx context.Context, address string, target any) error {
	body, err := r.download(ctx, address)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(body, target); err != nil {
		return fmt.Errorf("decode %s: %w", address, err)
	}
	return nil
}

type geoJSONGrid struct {
	Features []struct {
		Geometry struct {
			LonLat [2]float64 `json:"coordinates"`
		} `json:"geometry"`
		// The format is undocumented, and json.Number also accepts a quoted number.
		Properties struct {
			DirectionDeg json.Number `json:"wdir"`
			SpeedKt      json.Number `json:"wspd"`
		} `json:"properties"`
	} `json:"features"`
}

// listPoints leaves out points without a wind. A level below the terrain has the direction 999.
func (g geoJSONGrid) listPoints() []WindPoint {
	var points []WindPoint
	for _, feature := range g.Features {
		directionDeg, directionErr := feature.Properties.DirectionDeg.Float64()
		speedKt, speedErr := feature.Properties.SpeedKt.Float64()
		if directionErr != nil || speedErr != nil || directionDeg < 0 || directionDeg > 360 || speedKt < 0 || speedKt > maxWindSpeedKt {
			continue
		}
		if position := (Position{Lat: feature.Geometry.LonLat[1], Lon: feature.Geometry.LonLat[0]}); position.isValid() {
			points = append(points, WindPoint{Lat: position.Lat, Lon: position.Lon, WindDirectionDeg: directionDeg, WindSpeedKt: speedKt})
		}
	}
	return points
}
