package weather_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"runup/server/internal/app"
	"runup/server/internal/apptest"
	"runup/server/internal/billing"
	"runup/server/internal/database"
	"runup/server/internal/weather"
)

const (
	paloAltoReportsPath = "/weather/reports?lat=37.46&lon=-122.12"
	paloAltoMetar       = "METAR KPAO 121753Z 31008KT 10SM CLR 12/11 A3001"
	gifImage            = "GIF89a image"
)

// fixture is a server whose feeds are served from memory. A path without a body answers 204.
type fixture struct {
	*apptest.Server
	client       *apptest.Client
	refresher    *weather.Refresher
	config       weather.Config
	bodiesByPath sync.Map
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{}
	feeds := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, exists := f.bodiesByPath.Load(r.URL.Path)
		if !exists {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		_, _ = io.WriteString(w, fmt.Sprint(body))
	}))
	t.Cleanup(feeds.Close)
	f.config = weather.Config{
		MetarURL: feeds.URL + "/metars", TafURL: feeds.URL + "/tafs", RadarURL: feeds.URL + "/radar",
		WindsRunURL: feeds.URL + "/run", WindsGridURL: feeds.URL + "/grid",
	}
	f.Server = apptest.NewServer(t, func(ctx context.Context, deps *app.Deps) error {
		f.refresher = weather.NewRefresher(f.config, deps.DB, deps.Clock)
		return weather.Register(ctx, deps, weather.Options{Provider: weather.NewCache(deps.DB)})
	})
	f.client = f.SignIn("pilot@example.com")
	f.bodiesByPath.Store("/metars", formatMetarFeed(paloAltoMetar, "2025-01-12T17:53:00Z"))
	f.bodiesByPath.Store("/tafs", `<response><data><TAF><raw_text><![CDATA[TAF KSJC 121720Z 1218/1318 31008KT P6SM SKC]]></raw_text>
		<station_id>KSJC</station_id><issue_time>2025-01-12T17:20:00.000Z</issue_time><latitude>37.36</latitude><longitude>-121.92</longitude></TAF></data></response>`)
	return f
}

func formatMetarFeed(text, observedAt string) string {
	return fmt.Sprintf("raw_text,station_id,observation_time,latitude,longitude\n%q,KPAO,%s,37.46,-122.12\n", text, observedAt)
}

func (f *fixture) listStations() []weather.StationReports {
	return apptest.Decode[weather.WeatherReports](f.client.Get(paloAltoReportsPath)).Stations
}

func (f *fixture) grantPro() {
	f.Write(func(tx *database.Tx) error {
		return f.Records.Put(tx, billing.EntitlementKey(f.client.UserID), billing.Entitlement{Tier: billing.EntitlementTierLifetime})
	})
}

func (f *fixture) publishWinds(runAt time.Time) {
	f.bodiesByPath.Store("/run", fmt.Sprintf(`{"datim":%q}`, runAt.UTC().Format("20060102_15")))
	f.bodiesByPath.Store("/grid", `{"features":[
		{"geometry":{"coordinates":[-122,38]},"properties":{"wdir":270,"wspd":20}},
		{"geometry":{"coordinates":[-120,38]},"properties":{"wdir":999,"wspd":0}},
		{"geometry":{"coordinates":[-80,38]},"properties":{"wdir":"90","wspd":"5"}}]}`)
}

func (f *fixture) listWindLevels(validAt time.Time) []weather.WindLevel {
	path := "/weather/winds?south=35&north=40&west=-125&east=-119&time=" + validAt.UTC().Format(time.RFC3339)
	return apptest.Decode[weather.WindsAloft](f.client.Get(path)).Levels
}

func TestReportsAreListedNearestFirst(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.refresher.RefreshReports(t.Context()))

	stations := f.listStations()
	require.Len(t, stations, 2)
	require.Equal(t, paloAltoMetar, stations[0].Metar.Text)
	require.Contains(t, stations[1].Taf.Text, "TAF KSJC")
	require.InDelta(t, 11.3, stations[1].DistanceNm, 0.1)
}

func TestStartupJobFillsTheCache(t *testing.T) {
	config := newFixture(t).config
	client := apptest.NewServer(t, app.WithOptions(weather.RegisterFromConfig, config)).SignIn("pilot@example.com")

	require.Eventually(t, func() bool {
		return len(apptest.Decode[weather.WeatherReports](client.Get(paloAltoReportsPath)).Stations) == 2
	}, 30*time.Second, 300*time.Millisecond)
}

func TestInvalidFeedKeepsTheLastReport(t *testing.T) {
	bodiesByName := map[string]string{
		"empty":        "",
		"error page":   "<html><body>Bad gateway</body></html>",
		"truncated":    "\x1f\x8b\x08",
		"future dated": formatMetarFeed("METAR KPAO", "2099-01-01T00:00:00Z"),
	}
	f := newFixture(t)
	require.NoError(t, f.refresher.RefreshReports(t.Context()))

	for name, body := range bodiesByName {
		f.bodiesByPath.Store("/metars", body)
		require.Error(t, f.refresher.RefreshReports(t.Context()), name)
		require.Equal(t, paloAltoMetar, f.listStations()[0].Metar.Text, name)
	}
}

func TestOnlyANewerReportReplacesTheLastOne(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refresher.RefreshReports(t.Context()))

	for _, observedAt := range []string{"2025-01-12T18:53:00Z", "2025-01-12T16:53:00Z"} {
		f.bodiesByPath.Store("/metars", formatMetarFeed(observedAt, observedAt))
		require.NoError(t, f.refresher.RefreshReports(t.Context()))
	}

	require.Equal(t, "2025-01-12T18:53:00Z", f.listStations()[0].Metar.Text)
}

func TestRecordedBulkFilesAreRead(t *testing.T) {
	directory := filepath.Join(os.Getenv("REFERENCE_DATA_DIR"), "weather", "cache")
	tafFile, err := os.ReadFile(filepath.Join(directory, "tafs-2025-10-15.cache.xml.gz"))
	if err != nil {
		t.Skipf("REFERENCE_DATA_DIR has no weather files: %v", err)
	}
	for _, fileName := range []string{"metars-2025-10-19.cache.xml.gz", "metars-2026-03-20.cache.csv.gz"} {
		metarFile, err := os.ReadFile(filepath.Join(directory, fileName))
		require.NoError(t, err)
		f := newFixture(t)
		f.bodiesByPath.Store("/metars", string(metarFile))
		f.bodiesByPath.Store("/tafs", string(tafFile))

		require.NoError(t, f.refresher.RefreshReports(t.Context()), fileName)
		require.Len(t, f.listStations(), 20, fileName)
	}
}

func TestWindsHoldTheUsablePointsInsideTheBox(t *testing.T) {
	f := newFixture(t)
	f.publishWinds(f.Clock.Now())

	require.NoError(t, f.refresher.RefreshWinds(t.Context()))

	levels := f.listWindLevels(f.Clock.Now().Add(5 * time.Hour))
	require.Len(t, levels, 5)
	require.Equal(t, []weather.WindPoint{{Lat: 38, Lon: -122, WindDirectionDeg: 270, WindSpeedKt: 20}}, levels[0].Points)
}

func TestWindsBeyondTheForecastAreEmpty(t *testing.T) {
	f := newFixture(t)
	f.publishWinds(f.Clock.Now())

	require.NoError(t, f.refresher.RefreshWinds(t.Context()))

	require.Empty(t, f.listWindLevels(f.Clock.Now().Add(24*time.Hour)))
}

func TestEmptyWindFeedKeepsTheLastGrids(t *testing.T) {
	f := newFixture(t)
	f.publishWinds(f.Clock.Now())
	require.NoError(t, f.refresher.RefreshWinds(t.Context()))

	f.bodiesByPath.Delete("/grid")

	require.Error(t, f.refresher.RefreshWinds(t.Context()))
	require.Len(t, f.listWindLevels(f.Clock.Now()), 5)
}

func TestChartNeedsPro(t *testing.T) {
	newFixture(t).client.Get("/weather/charts/radar").RequireError(http.StatusPaymentRequired, "payment_required")
}

func TestChartKeepsItsImageWhenTheFeedSendsText(t *testing.T) {
	f := newFixture(t)
	f.grantPro()
	f.bodiesByPath.Store("/radar", gifImage)
	require.NoError(t, f.refresher.RefreshCharts(t.Context()))

	f.bodiesByPath.Store("/radar", "Service unavailable")

	require.Error(t, f.refresher.RefreshCharts(t.Context()))
	require.Equal(t, gifImage, string(apptest.Decode[weather.WeatherChart](f.client.Get("/weather/charts/radar")).Image))
}
