package weather

import (
	"encoding/json"
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

// FuzzParseFeed checks that each accepted report has a position and can be served as JSON.
func FuzzParseFeed(f *testing.F) {
	const header = "raw_text,station_id,observation_time,latitude,longitude\n"
	f.Add([]byte(header + "METAR KPAO 121753Z 31008KT,KPAO,2025-01-12T17:53:00Z,37.46,-122.12\n"))
	f.Add([]byte(header + "METAR KPAO,KPAO,2025-01-12T17:53:00Z,NaN,-99.99\nshort\n"))
	f.Add([]byte(header + "METAR KPAO,KPAO,0000-01-01T00:00:00+01:00,37.46,-122.12\n"))
	f.Add([]byte(`<response><data><TAF><raw_text>TAF KSJC</raw_text><station_id>KSJC</station_id>
		<issue_time>2025-01-12T17:20:00.000Z</issue_time><latitude>37.36</latitude><longitude>-121.92</longitude></TAF></data></response>`))

	f.Fuzz(func(t *testing.T, body []byte) {
		entries, err := parseFeed(body)
		if err != nil {
			return
		}
		for _, entry := range entries {
			for _, kind := range []reportKind{kindMetar, kindTaf} {
				if row, ok := entry.convertToRow(kind); ok {
					requireValidPosition(t, row.Lat, row.Lon)
					_, err := json.Marshal(RawReport{Text: row.Text, IssuedAt: row.IssuedAt})
					require.NoError(t, err)
				}
			}
		}
	})
}

// FuzzListWindPoints checks that each accepted point has a position and a possible wind.
func FuzzListWindPoints(f *testing.F) {
	f.Add([]byte(`{"features":[{"geometry":{"coordinates":[-122,38]},"properties":{"wdir":270,"wspd":"20"}}]}`))
	f.Add([]byte(`{"features":[{"geometry":{"coordinates":[-120,38]},"properties":{"wdir":999,"wspd":0}}]}`))
	f.Add([]byte(`{"features":[{"geometry":{"coordinates":[-120,38]},"properties":{"wdir":90,"wspd":9999}}]}`))
	f.Add([]byte(`{"features":[{"geometry":{"coordinates":[38,-122]},"properties":{"wdir":90,"wspd":5}}]}`))

	f.Fuzz(func(t *testing.T, body []byte) {
		var grid geoJSONGrid
		if json.Unmarshal(body, &grid) != nil {
			return
		}
		for _, point := range grid.listPoints() {
			requireValidPosition(t, point.Lat, point.Lon)
			require.True(t, point.WindDirectionDeg >= 0 && point.WindDirectionDeg <= 360, "direction %v", point.WindDirectionDeg)
			require.True(t, point.WindSpeedKt >= 0 && point.WindSpeedKt <= 300, "speed %v", point.WindSpeedKt)
		}
	})
}

func requireValidPosition(t *testing.T, lat, lon float64) {
	t.Helper()
	require.True(t, math.Abs(lat) <= 90 && math.Abs(lon) <= 180, "position %v, %v", lat, lon)
}
