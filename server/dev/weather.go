package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"math"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"runup/server/internal/app"
	"runup/server/internal/weather"
)

type weatherAirport struct {
	Ident, Kind string
	Lat, Lon    float64
	ElevationFt float64
	IsPublic    bool
}

// sampleWeather generates fresh, made-up weather for any airport.
type sampleWeather struct {
	clock        clockwork.Clock
	loadAirports func() ([]weatherAirport, error)
}

func registerSampleWeather(ctx context.Context, deps *app.Deps) error {
	loadAirports := sync.OnceValues(func() (airports []weatherAirport, err error) {
		encoded, err := os.ReadFile(filepath.Join(deps.ContentDir, "airports.json"))
		if err != nil {
			return nil, fmt.Errorf("read airports: %w", err)
		}
		err = json.Unmarshal(encoded, &airports)
		return airports, err
	})
	return weather.Register(ctx, deps, weather.Options{Provider: sampleWeather{clock: deps.Clock, loadAirports: loadAirports}})
}

// ListReports covers the airport at position and the public airports around it.
func (s sampleWeather) ListReports(_ context.Context, position weather.Position) (weather.WeatherReports, error) {
	airports, err := s.loadAirports()
	if err != nil {
		return weather.WeatherReports{}, err
	}
	var stations []weather.StationReports
	airportsByIdent := map[string]weatherAirport{}
	for _, airport := range airports {
		distanceNm := position.DistanceNm(weather.Position{Lat: airport.Lat, Lon: airport.Lon})
		if distanceNm < 0.01 || (airport.IsPublic && airport.Kind == "airport") {
			stations = append(stations, weather.StationReports{Station: airport.Ident, DistanceNm: distanceNm})
			airportsByIdent[airport.Ident] = airport
		}
	}
	stations = weather.SelectNearest(stations)
	for index := range stations {
		airport := airportsByIdent[stations[index].Station]
		stations[index].Metar = createSampleMetar(airport, s.clock.Now().UTC())
		stations[index].Taf = createSampleTaf(airport, s.clock.Now().UTC())
	}
	return weather.WeatherReports{IsSample: true, Stations: stations}, nil
}

// FindWinds returns a westerly flow that strengthens with altitude, on a 2 degree grid.
func (s sampleWeather) FindWinds(_ context.Context, box weather.GetWindsAloftParams) (weather.WindsAloft, error) {
	winds := weather.WindsAloft{IsSample: true}
	for _, altitudeFt := range weather.WindAltitudesFt {
		level := weather.WindLevel{AltitudeFt: altitudeFt, FetchedAt: s.clock.Now().Truncate(time.Hour), Points: []weather.WindPoint{}}
		for lat := 2 * math.Ceil(box.South/2); lat <= box.North; lat += 2 {
			for lon := 2 * math.Ceil(box.West/2); lon <= box.East; lon += 2 {
				level.Points = append(level.Points, weather.WindPoint{
					Lat: lat, Lon: lon,
					WindDirectionDeg: math.Round(290 + 40*math.Sin(lon/7+lat/9)),
					WindSpeedKt:      math.Round(8 + float64(altitudeFt)/600 + 3*math.Cos(lat/4)),
				})
			}
		}
		winds.Levels = append(winds.Levels, level)
	}
	return winds, nil
}

// FindChart draws the contours of a smooth field, which differs by chart.
func (s sampleWeather) FindChart(_ context.Context, id weather.WeatherChartID) (weather.WeatherChart, error) {
	palette := color.Palette{
		color.RGBA{0xc5, 0xdf, 0xfb, 0xff}, color.RGBA{0xe3, 0xf0, 0xff, 0xff}, color.RGBA{0xf5, 0xf7, 0xfb, 0xff},
		color.RGBA{0xff, 0xf4, 0xd6, 0xff}, color.RGBA{0xff, 0xdf, 0xb8, 0xff},
	}
	phase := float64(hashSampleKey(string(id)) % 100)
	chart := image.NewPaletted(image.Rect(0, 0, 900, 600), palette)
	for y := range chart.Rect.Dy() {
		for x := range chart.Rect.Dx() {
			value := math.Sin(float64(x)/140+float64(y)/400+phase) + math.Cos(float64(y)/110+phase)
			chart.SetColorIndex(x, y, uint8(min(4, (value+2)*1.25)))
		}
	}
	var encoded bytes.Buffer
	err := png.Encode(&encoded, chart)
	return weather.WeatherChart{IsSample: true, ContentType: "image/png", Image: encoded.Bytes(), FetchedAt: s.clock.Now()}, err
}
