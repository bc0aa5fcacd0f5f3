package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"runup/server/internal/layout"
)

func listUnmarkedActions(document layout.Document) []string {
	var actions []string
	for _, section := range document.Sections {
		for _, item := range section.Items {
			if !item.IsUncertain {
				actions = append(actions, item.Action)
			}
		}
	}
	return actions
}

func TestParseMarksEveryRowOfThreeColumnTable(t *testing.T) {
	textByLayout := map[string]string{
		"gaps":        "Approach    Flaps up    70\nGlide                   65\nClimb       Sea level   78",
		"dot leaders": "Fuel pump.....ON     Pilot\nMixture.....RICH\nFlaps.........UP     Copilot",
		"two leaders": "Approach....Flaps up....70\nGlide...................65\nClimb.......Sea level...78",
		"dashes":      "Fuel pump - ON     Pilot\nMixture - RICH\nFlaps - UP         Copilot",
	}
	for name, text := range textByLayout {
		t.Run(name, func(t *testing.T) {
			document := parseText("^Taxi\nBrakes....CHECK\nLights.......ON\n^Table\n" + text)

			assert.Equal(t, []string{"Brakes", "Lights"}, listUnmarkedActions(document))
		})
	}
}

func TestParseMarksCellCenteredBetweenTwoLines(t *testing.T) {
	page := createPage(`
Brakes      SET
Master      ON
Doors       CLOSED
            ON, THEN
Governor    CHECK
Lights      ON
Radio       SET`)
	// The action is centered between the two lines of its response.
	for index, word := range page.Words {
		if word.Text == "Governor" {
			page.Words[index].CenterY -= 6
		}
	}

	assert.Equal(t, []string{"Brakes", "Master", "Doors", "Lights", "Radio"}, listUnmarkedActions(layout.Parse([]layout.Page{page})))
}

func TestParseMarksCellCenteredOnThreeLines(t *testing.T) {
	document := parseText(`
Brakes      SET
Doors       CLOSED
            ON, THEN
Governor    INCREASE
            THROTTLE
Lights      ON`)

	assert.Equal(t, []string{"Brakes", "Lights"}, listUnmarkedActions(document))
}

func TestParseLeavesTopAlignedCellUnmarked(t *testing.T) {
	document := parseText(`
Doors       CLOSED
Governor    ON, THEN
            INCREASE
            THROTTLE
Lights      ON`)

	assert.Equal(t, []string{"Doors", "Governor", "Lights"}, listUnmarkedActions(document))
}

func TestParseMarksColumnWithoutResponses(t *testing.T) {
	document := parseText("^Taxi\nBrakes....CHECK\nFlaps........UP\nLights.......ON\n^Signals\nTaxi clear of the runway\nReturn to the starting point")

	assert.Equal(t, []string{"Brakes", "Flaps", "Lights"}, listUnmarkedActions(document))
}

func TestParseMarksRowWhoseCellsAlmostTouch(t *testing.T) {
	document := parseText(`
Radio             MAYDAY
Heavy objects (in SECURE or
baggage area)     JETTISON
Doors             UNLATCH`)

	assert.Equal(t, []string{"Radio", "Doors"}, listUnmarkedActions(document))
}

func TestParseMarksColumnsThatMayBeOneTable(t *testing.T) {
	document := parseText(`
Pump      ON      Pilot      VERIFY
Lights    OFF     Copilot    SET
Flaps     UP      Pilot      CHECK`)

	assert.Empty(t, listUnmarkedActions(document))
}

func TestParseMarksSentenceJoinedAtCapital(t *testing.T) {
	document := parseText("Brakes..................SET\nRefer to the Forced Landing\nWithout Power checklist")

	assert.Equal(t, []string{"Brakes"}, listUnmarkedActions(document))
}

func TestParseMarksLineWithoutTheColumnsLeader(t *testing.T) {
	document := parseText("Brakes.......SET\nObserve  traffic\nFlaps.........UP")

	assert.Equal(t, []string{"Brakes", "Flaps"}, listUnmarkedActions(document))
}
