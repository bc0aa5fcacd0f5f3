package main

import (
	"fmt"
	"hash/crc32"
	"strings"
	"time"

	"runup/server/internal/weather"
)

// sampleSkies pairs visibility, weather and sky groups with a temperature and dew point spread.
var sampleSkies = []struct {
	groups  string
	spreadC int
}{
	{"10SM CLR", 12}, {"10SM FEW045", 10}, {"10SM SCT060 BKN120", 9}, {"10SM FEW030 SCT250", 8},
	{"10SM SCT035 BKN055", 7}, {"9SM FEW020 BKN040", 6}, {"8SM SCT015 BKN028", 4},
	{"4SM -RA BR SCT009 OVC018", 1}, {"2 1/2SM BR OVC007", 1}, {"1/2SM FG VV003", 0},
}

func hashSampleKey(key string) int {
	return int(crc32.ChecksumIEEE([]byte(key)) >> 1)
}

// createSampleConditions returns the same conditions for an airport and periodIndex on every call.
func createSampleConditions(airport weatherAirport, periodIndex int) (groups string, spreadC int) {
	seed := hashSampleKey(fmt.Sprintf("%s-%d", airport.Ident, periodIndex))
	speedKt := 4 + seed/1000%12
	gust := ""
	if speedKt > 12 {
		gust = fmt.Sprintf("G%d", speedKt+10)
	}
	sky := sampleSkies[seed%len(sampleSkies)]
	return fmt.Sprintf("%03d%02d%sKT %s", 200+10*(seed/10%16), speedKt, gust, sky.groups), sky.spreadC
}

func formatSampleTemperature(temperatureC int) string {
	if temperatureC < 0 {
		return fmt.Sprintf("M%02d", -temperatureC)
	}
	return fmt.Sprintf("%02d", temperatureC)
}

// formatSampleStation gives a three-character identifier the K prefix that reports use.
func formatSampleStation(airport weatherAirport) string {
	if len(airport.Ident) == 3 {
		return "K" + airport.Ident
	}
	return airport.Ident
}

func createSampleMetar(airport weatherAirport, now time.Time) *weather.RawReport {
	observedAt := now.Truncate(20 * time.Minute).Add(-7 * time.Minute)
	groups, spreadC := createSampleConditions(airport, 0)
	seed := hashSampleKey(airport.Ident)
	temperatureC := 14 + seed%10 - int(airport.ElevationFt/500)
	temperatures := formatSampleTemperature(temperatureC) + "/" + formatSampleTemperature(temperatureC-spreadC)
	return &weather.RawReport{IssuedAt: observedAt, Text: fmt.Sprintf("METAR %s %s %s %s A%d RMK AO2",
		formatSampleStation(airport), observedAt.Format("021504Z"), groups, temperatures, 2975+seed%40)}
}

func createSampleTaf(airport weatherAirport, now time.Time) *weather.RawReport {
	start := now.Truncate(time.Hour)
	issuedAt := start.Add(-30 * time.Minute)
	parts := []string{"TAF", formatSampleStation(airport), issuedAt.Format("021504Z"), start.Format("0215/") + start.Add(24*time.Hour).Format("0215")}
	forecastWording := strings.NewReplacer("10SM", "P6SM", "9SM", "P6SM", "8SM", "P6SM", "CLR", "SKC")
	for periodIndex := range 4 {
		if periodIndex > 0 {
			parts = append(parts, start.Add(time.Duration(6*periodIndex)*time.Hour).Format("FM021504"))
		}
		groups, _ := createSampleConditions(airport, periodIndex)
		parts = append(parts, forecastWording.Replace(groups))
	}
	return &weather.RawReport{IssuedAt: issuedAt, Text: strings.Join(parts, " ")}
}
