package main

import (
	"context"
	"fmt"
	"time"

	"runup/server/internal/app"
	"runup/server/internal/database"
	"runup/server/internal/records"
)

// seedLogbook gives the Pro user two years of flying and a flight review that is due soon.
func seedLogbook(ctx context.Context, deps *app.Deps, users seededUsers) error {
	now := deps.Clock.Now()
	routes := []string{"KPAO KTCY KPAO", "KPAO KHAF", "KPAO", "KPAO KWVI KPAO", "KPAO KLVK"}
	entries := map[string]map[string]any{
		"review": {
			"date": now.AddDate(0, -23, -5).Format(time.DateOnly), "aircraftId": "skyhawk", "route": "KPAO",
			"hours": 1.4, "dualHours": 1.4, "dayTakeoffs": 4, "dayLandings": 4, "isFlightReview": true,
		},
	}
	for index := range 80 {
		hours := float64(9+index*index%17) / 10
		landingCount := 1 + index%3
		entries[fmt.Sprintf("flight-%d", index)] = map[string]any{
			"date": now.AddDate(0, 0, -2-index*8).Format(time.DateOnly), "aircraftId": "skyhawk",
			"route": routes[index%len(routes)], "hours": hours, "picHours": hours,
			"dayTakeoffs": landingCount, "dayLandings": landingCount, "dayFullStopLandings": 1,
		}
	}
	collections := map[string]map[string]map[string]any{
		"logEntries":  entries,
		"logAircraft": {"skyhawk": {"registration": "N172RU", "type": "C172S", "categoryClass": "ASEL"}},
		"pilotCredentials": {"me": {
			"certificateLevel": "private", "ratedClasses": []string{"ASEL"}, "medicalClass": "third",
			"medicalExamDate": now.AddDate(-2, 0, 0).Format(time.DateOnly), "wasUnder40AtExam": true,
		}},
	}

	return deps.DB.Write(ctx, func(tx *database.Tx) error {
		for collection, fieldsByID := range collections {
			for id, fields := range fieldsByID {
				if err := deps.Records.Put(tx, records.Key{UserID: users.pro.ID, Collection: collection, ID: id}, fields); err != nil {
					return err
				}
			}
		}
		return nil
	})
}
