package layout

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLooksMisreadMatchesDefect(t *testing.T) {
	itemByDefect := map[string]Item{
		"step number":           {Action: "12 Fuel pump", Response: "ON"},
		"outline number":        {Action: "2.1 Fuel pump", Response: "ON"},
		"undivided step":        {Action: "AUTOPILOT OR WING LEVELEROFF"},
		"bullet":                {Action: "» Fuel pump", Response: "ON"},
		"leader dots":           {Action: "Fuel pump ..", Response: "ON"},
		"spaced letters":        {Action: "F u e l pump", Response: "ON"},
		"open parenthesis":      {Action: "Lights", Response: "ON (EXCEPT"},
		"truncated action":      {Action: "Seats, belts and", Response: "LOCKED"},
		"truncated response":    {Action: "Power", Response: "FULL OR"},
		"second step with dash": {Action: "Master", Response: "ON Fuel pump - OFF"},
		"second step":           {Action: "Master", Response: "ON Fuel pump OFF"},
	}
	for defect, item := range itemByDefect {
		t.Run(defect, func(t *testing.T) { assert.True(t, looksMisread(item)) })
	}
}

func TestLooksMisreadAcceptsPlausibleItem(t *testing.T) {
	items := []Item{
		{Action: "1800 RPM", Response: "SET"},
		{Action: "Flaps", Response: "SET TO"},
		{Action: "Wing · Controls", Response: "Clear"},
		{Action: "Fuel (both tanks)", Response: "CHECK for water, approx. 1.5 oz"},
	}
	for _, item := range items {
		t.Run(item.Action, func(t *testing.T) { assert.False(t, looksMisread(item)) })
	}
}
