package weather

import (
	"cmp"
	"math"
	"slices"
)

const (
	maxStationCount      = 20
	maxStationDistanceNm = 100
	nmPerDegree          = 60
	radiansPerDegree     = math.Pi / 180
)

// Position is in degrees, with east longitude positive.
type Position struct {
	Lat, Lon float64
}

func (p Position) isValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lon) <= 180
}

// DistanceNm returns the great-circle distance to other.
func (p Position) DistanceNm(other Position) float64 {
	latSine := math.Sin((other.Lat - p.Lat) * radiansPerDegree / 2)
	lonSine := math.Sin((other.Lon - p.Lon) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(p.Lat*radiansPerDegree)*math.Cos(other.Lat*radiansPerDegree)*lonSine*lonSine
	return 2 * math.Asin(min(1, math.Sqrt(haversine))) / radiansPerDegree * nmPerDegree
}

// SelectNearest returns the stations that a response lists, nearest first.
func SelectNearest(stations []StationReports) []StationReports {
	nearby := []StationReports{}
	for _, station := range stations {
		if station.DistanceNm <= maxStationDistanceNm {
			nearby = append(nearby, station)
		}
	}
	slices.SortFunc(nearby, func(a, b StationReports) int {
		return cmp.Or(cmp.Compare(a.DistanceNm, b.DistanceNm), cmp.Compare(a.Station, b.Station))
	})
	return nearby[:min(len(nearby), maxStationCount)]
}
