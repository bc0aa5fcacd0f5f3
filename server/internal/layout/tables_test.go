package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"runup/server/internal/layout"
)

// parseHalfLines parses text whose lines are half the usual distance apart.
func parseHalfLines(text string) layout.Document {
	page := createPage(text)
	for index := range page.Words {
		page.Words[index].CenterY /= 2
	}
	return layout.Parse([]layout.Page{page})
}

func TestParseLabelsCellsWithColumnHeaders(t *testing.T) {
	document := parseText(`
^Signal         ^Ground     ^Flight
Steady green    Take off    Land
Steady red      Stop        Give way`)

	assert.Equal(t, []string{"Steady green|Ground: Take off; Flight: Land", "Steady red|Ground: Stop; Flight: Give way"}, listPairs(document))
}

func TestParseKeepsFirstHeaderAsCondition(t *testing.T) {
	document := parseText(`
Weight      Rotate    Climb
Light       50        70
Heavy       55        75`)

	assert.Equal(t, "Weight", document.Sections[0].Items[0].Condition)
}

func TestParseReadsTableWithoutHeader(t *testing.T) {
	document := parseText(`
Approach    Flaps up     70
Glide                    65
Climb       Sea level    78`)

	assert.Equal(t, []string{"Approach|Flaps up; 70", "Glide|65", "Climb|Sea level; 78"}, listPairs(document))
}

func TestParsePairsStackedLabelsWithTheirNumbers(t *testing.T) {
	document := parseText(`
Best rate    Sea level    78
of climb     10,000 ft    68
Approach     Flaps up     70`)

	assert.Equal(t, []string{"Best rate of climb|Sea level, 78; 10,000 ft, 68", "Approach|Flaps up; 70"}, listPairs(document))
}

func TestParseCutsTableRowsAtPadding(t *testing.T) {
	document := parseHalfLines(`
Short       Flaps ten     Hold

Field       and trim      brakes


Soft        Flaps ten     Keep

Field       and trim      rolling


Normal      Flaps up      Go`)

	assert.Equal(t, []string{
		"Short Field|Flaps ten and trim; Hold brakes", "Soft Field|Flaps ten and trim; Keep rolling", "Normal|Flaps up; Go",
	}, listPairs(document))
}

func TestParseReadsFourColumnTableAsRows(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"header", "^Item     ^Start   ^Taxi    ^Climb\nPump      ON       OFF      ON\nLights    OFF      ON       ON", "Pump|Start: ON; Taxi: OFF; Climb: ON"},
		{"numbers", "Light     50       65       70\nMedium    53       68       73\nHeavy     55       70       75", "Light|50; 65; 70"},
		{"text", "Green     Go       Land     Cross\nRed       Stop     Circle   Wait\nWhite     Return   None     Return", "Green|Go; Land; Cross"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listPairs(parseText(testCase.text))[0])
		})
	}
}

func TestParseJoinsCellCenteredBetweenTwoLines(t *testing.T) {
	document := parseHalfLines(`
Doors       CLOSED

            ENGAGE
Governor
            CHECK LIGHT

Lights      ON`)

	assert.Equal(t, []string{"Doors|CLOSED", "Governor|ENGAGE CHECK LIGHT", "Lights|ON"}, listPairs(document))
}

func TestParseJoinsCellCenteredOnThreeLines(t *testing.T) {
	document := parseText(`
Doors       CLOSED
            ON, and
Governor    INCREASE
            THROTTLE
Lights      ON`)

	assert.Equal(t, []string{"Doors|CLOSED", "Governor|ON, and INCREASE THROTTLE", "Lights|ON"}, listPairs(document))
}

func TestParseReadsFullWidthTableAfterColumns(t *testing.T) {
	document := parseText(`
^Start              ^Taxi
Master.....ON       Brakes.....CHECK
Beacon.....ON       Flaps.........UP
Primer.....IN       Lights........ON

^Speeds
Climb     Sea level      78
Glide     Flaps up       65
Final     Flaps down     60`)

	assert.Equal(t, []string{"Start", "Taxi", "Speeds"}, listHeadings(document))
}
