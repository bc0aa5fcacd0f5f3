package layout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"runup/server/internal/layout"
)

func TestParseReadsPairsOfDesign(t *testing.T) {
	cases := map[string]struct {
		text          string
		expectedPairs []string
	}{
		"blank for a value":      {"Brakes......SET\nHeading.....___\nFlaps........UP", []string{"Brakes|SET", "Heading|___", "Flaps|UP"}},
		"typed rule":             {"Brakes......SET\n---------------\nFlaps........UP", []string{"Brakes|SET", "Flaps|UP"}},
		"dot bullets":            {". Brakes    SET\n. Flaps     UP", []string{"Brakes|SET", "Flaps|UP"}},
		"dash bullets and gaps":  {"- Brakes    SET\n- Flaps     UP", []string{"Brakes|SET", "Flaps|UP"}},
		"column header":          {"CALL      RESPONSE\nBrakes    SET\nFlaps     UP", []string{"Brakes|SET", "Flaps|UP"}},
		"edges of a box":         {"(   Brakes - SET   )\n{   Flaps - UP     }", []string{"Brakes|SET", "Flaps|UP"}},
		"condition before step":  {"Starter - CRANK\nIf no start - Throttle - OPEN", []string{"Starter|CRANK", "If no start - Throttle|OPEN"}},
		"colon after long text":  {"Brakes: Set\nFlaps: Up\nLanding, taxi and navigation light switches: Off", []string{"Brakes|Set", "Flaps|Up", "Landing, taxi and navigation light switches|Off"}},
		"steps without response": {"Brakes - Set\nFlaps - Up\nMaster - On\nFuel Caps\nPitot Tube\nStatic Port", []string{"Brakes|Set", "Flaps|Up", "Master|On", "Fuel Caps|", "Pitot Tube|", "Static Port|"}},
		"both cells wrapped":     {"Brakes      SET\nCabin       ON (EXCEPT\nSwitches    FAN)", []string{"Brakes|SET", "Cabin Switches|ON (EXCEPT FAN)"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedPairs, listPairs(parseText(testCase.text)))
		})
	}
}

func TestParseJoinsResponseAcrossPages(t *testing.T) {
	document := parseText("Brakes.......SET\nMaster........ON\nMixture.....LEAN", "   for best power\nFlaps.........UP")

	assert.Contains(t, listPairs(document), "Mixture|LEAN for best power")
}

func TestParseJoinsBottomAlignedCellWithRowBelow(t *testing.T) {
	page := createPage(`
Brakes    SET
Doors     CLOSED
          ENGAGED WHEN
Clutch    IDLING
Lights    ON`)
	// The lines of one cell are closer than the rows.
	for index, word := range page.Words {
		if word.CenterY > 36 {
			page.Words[index].CenterY -= 2
		}
	}

	assert.Equal(t, []string{"Brakes|SET", "Doors|CLOSED", "Clutch|ENGAGED WHEN IDLING", "Lights|ON"}, listPairs(layout.Parse([]layout.Page{page})))
}

func TestParseReadsNumberedBoldLineAboveUnnumberedStepsAsHeading(t *testing.T) {
	document := parseText("^1. ^Cabin\nBrakes.....SET\nMaster.....OFF\n^2. ^Nose\nOil......CHECK")

	assert.Equal(t, []string{"1. Cabin", "2. Nose"}, listHeadings(document))
}

func TestParseKeepsNumberedTitleAboveItsSubheading(t *testing.T) {
	document := parseText("3.4  ENGINE FIRE\n^Before ^landing:\nFuel.......OFF\nMaster.....OFF\nDoors.....OPEN")

	assert.Equal(t, []string{"3.4 ENGINE FIRE: Before landing:"}, listHeadings(document))
}

func TestParseLeavesOutHeaderOfTwoLines(t *testing.T) {
	header := "SECTION 4\nTRAINER     HANDBOOK\n"
	document := parseText(header+"Brakes.....SET\nFlaps.......UP", header+"Master......ON\nFuel......BOTH", header+"Lights......ON\nTrim.......SET")

	assert.Equal(t, []string{"Brakes|SET", "Flaps|UP", "Master|ON", "Fuel|BOTH", "Lights|ON", "Trim|SET"}, listPairs(document))
}

func TestParseClassifiesAbbreviatedEngineFailureAsEmergency(t *testing.T) {
	document := parseText("^ENG ^FAILURE\nThrottle.....IDLE\nBrakes......APPLY\nMaster........OFF")

	assert.Equal(t, layout.Emergency, document.Sections[0].Category)
}

func TestParseReadsPhaseInBodyTypeAsHeading(t *testing.T) {
	document := parseText("TAXI\nBrakes.......CHECK\nLights..........ON\nBefore takeoff\nFlaps...........UP")

	assert.Equal(t, []string{"TAXI", "Before takeoff"}, listHeadings(document))
}

func TestParseKeepsPhaseThatEndsWrappedResponse(t *testing.T) {
	document := parseText("Brakes - CHECK\nTrim - SET FOR\nTAKEOFF\nFlaps - UP")

	assert.Contains(t, listPairs(document), "Trim|SET FOR TAKEOFF")
}

func TestParseKeepsBoldEntryOfDashListAsStep(t *testing.T) {
	document := parseText("- Airspeed.....65\n^- ^Turn ^to ^the ^field\n- Mixture....RICH\n- Primer.......IN")

	assert.Equal(t, []string{"Airspeed|65", "Turn to the field|", "Mixture|RICH", "Primer|IN"}, listPairs(document))
}

func TestParseClassifiesLetterSpacedHeading(t *testing.T) {
	document := parseText("^FIRE\nFuel........OFF\nMaster......OFF\n^TA ^X ^I\nBrakes....CHECK")

	assert.Equal(t, layout.Normal, document.Sections[1].Category)
}
