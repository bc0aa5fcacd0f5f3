package layout_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/layout"
)

var wordPattern = regexp.MustCompile(`\S+`)

// createPage sets text in a monospaced font. A word that starts with "^" is bold.
func createPage(text string) layout.Page {
	var page layout.Page
	for lineIndex, line := range strings.Split(text, "\n") {
		for _, bounds := range wordPattern.FindAllStringIndex(line, -1) {
			word, isBold := strings.CutPrefix(line[bounds[0]:bounds[1]], "^")
			page.Words = append(page.Words, layout.Word{
				Text: word, Left: 5 * float64(bounds[0]), Right: 5 * float64(bounds[1]), CenterY: 12 * float64(lineIndex), Size: 10, IsBold: isBold,
			})
		}
	}
	return page
}

func parseText(texts ...string) layout.Document {
	var pages []layout.Page
	for _, text := range texts {
		pages = append(pages, createPage(text))
	}
	return layout.Parse(pages)
}

func listPairs(document layout.Document) []string {
	var pairs []string
	for _, section := range document.Sections {
		for _, item := range section.Items {
			pairs = append(pairs, item.Action+"|"+item.Response)
		}
	}
	return pairs
}

func listHeadings(document layout.Document) []string {
	var headings []string
	for _, section := range document.Sections {
		headings = append(headings, section.Heading)
	}
	return headings
}

func TestParseSplitsActionFromResponse(t *testing.T) {
	textByLayout := map[string]string{
		"dot leaders":          "Fuel pump.......ON\nMixture.......RICH\nCarb heat.....COLD",
		"spaced dots":          "Fuel pump . . . ON\nMixture . . . RICH\nCarb heat . . COLD",
		"dashes":               "Fuel pump - ON\nMixture -- RICH\nCarb heat—COLD",
		"colons":               "Fuel pump: ON\nMixture: RICH\nCarb heat: COLD",
		"table":                "1   Fuel pump     ON\n2   Mixture       RICH\n3   Carb heat     COLD",
		"right-aligned":        "Fuel pump       ON\nMixture       RICH\nCarb heat     COLD",
		"plain numbers":        "1 Fuel pump     ON\n2 Mixture       RICH\n3 Carb heat     COLD",
		"touching spaced dots": "Fuel pump. . .ON\nMixture. . . RICH\nCarb heat . COLD",
		"ellipses":             "Fuel pump….ON\nMixture.…RICH\nCarb heat……COLD",
		"spaced colons":        "Fuel pump : ON\nMixture : RICH\nCarb heat : COLD",
		"dash bullets":         "- Fuel pump - ON\n- Mixture - RICH\n- Carb heat - COLD",
		"two-dot leader":       "Fuel pump..ON\nMixture..RICH\nCarb heat..COLD",
		"final checkbox":       "Fuel pump   ON     ☐\nMixture     RICH   ☐\nCarb heat   COLD   ☐",
		"numbered list":        "1. Fuel pump - ON\n2) Mixture - RICH\n(3) Carb heat - COLD",
	}
	for name, text := range textByLayout {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"Fuel pump|ON", "Mixture|RICH", "Carb heat|COLD"}, listPairs(parseText(text)))
		})
	}
}

func TestParseReadsColumnsOneAfterAnother(t *testing.T) {
	document := parseText(`
Brakes    SET    Flaps    UP     Trim    SET
Master    ON     Doors    SHUT   Radio   ON
Beacon    ON     Belts    ON     Lights  OFF`)

	assert.Equal(t, []string{
		"Brakes|SET", "Master|ON", "Beacon|ON", "Flaps|UP", "Doors|SHUT", "Belts|ON", "Trim|SET", "Radio|ON", "Lights|OFF",
	}, listPairs(document))
}

func TestParseJoinsWrappedLines(t *testing.T) {
	document := parseText(`
1. Fuel sumps - DRAIN and check for
   water and sediment
2. Static source on both sides -
   CHECK
3. Master - OFF`)

	assert.Equal(t, []string{"Fuel sumps|DRAIN and check for water and sediment", "Static source on both sides|CHECK", "Master|OFF"}, listPairs(document))
}

func TestParseAttachesConditionToNextItem(t *testing.T) {
	document := parseText("Cranking....CONTINUE\nIf engine starts:\nPower.......1700 RPM\nEngine......SHUTDOWN")

	assert.Equal(t, layout.Item{Condition: "If engine starts", Action: "Power", Response: "1700 RPM", PageNumber: 1}, document.Sections[0].Items[1])
}

func TestParseClassifiesSectionsByHeading(t *testing.T) {
	expectedByHeading := map[string]layout.Category{
		"^Before ^Starting ^Engine":     layout.Normal,
		"^Alternator ^Failure":          layout.Abnormal,
		"^Engine ^Fire ^During ^Start":  layout.Emergency,
		"^Engine ^Failure ^on ^Takeoff": layout.Emergency,
	}
	for heading, expected := range expectedByHeading {
		assert.Equal(t, expected, parseText(heading + "\nMaster....OFF\nFuel......OFF").Sections[0].Category, heading)
	}
}

func TestParseKeepsCoverAndFootersAsOtherLines(t *testing.T) {
	body := "^Taxi\nBrakes....CHECK\nFlaps........UP\nLights.......ON\n\n\nValley Flying Club"
	document := parseText("Quick Reference", body, body)

	assert.Len(t, listPairs(document), 6)
	assert.Equal(t, []layout.OtherLine{{Text: "Quick Reference", PageNumber: 1}, {Text: "Valley Flying Club", PageNumber: 2}}, document.OtherLines)
}

func TestParseKeepsStepThatEndsEveryPage(t *testing.T) {
	body := "^Shutdown\nMixture....CUTOFF\nMagnetos......OFF\nMaster switch.....OFF"

	assert.Len(t, listPairs(parseText(body, body, body)), 9)
}

func TestParseMarksGuessedSplitAsUncertain(t *testing.T) {
	items := parseText("Master            ON\nBeacon            ON\nCabin heatFULL COLD").Sections[0].Items

	require.Len(t, items, 3)
	assert.Equal(t, layout.Item{Action: "Cabin heat", Response: "FULL COLD", PageNumber: 1, IsUncertain: true}, items[2])
}

func TestIsChecklistRejectsInvoice(t *testing.T) {
	assert.False(t, parseText("Aircraft rental    $310\nInstruction        $140\nLanding fee         $12\nTotal              $462").IsChecklist())
}

func TestParseMarksShortNumberedStepWithoutResponse(t *testing.T) {
	document := parseText("1. Mixture - CUTOFF\n2. Fuel selector valve\n3. Master - OFF")

	assert.Equal(t, []string{"Mixture", "Master"}, listUnmarkedActions(document))
}

func TestParseKeepsMiddleDotInAction(t *testing.T) {
	assert.Equal(t, []string{"Flaps · Trim|SET"}, listPairs(parseText("1. Flaps · Trim - SET")))
}

func TestParseKeepsNumberThatIsNotInSequence(t *testing.T) {
	document := parseText("65    Best glide\n78    Best rate\n55    Rotate")

	assert.Equal(t, []string{"65|Best glide", "78|Best rate", "55|Rotate"}, listPairs(document))
}

func TestParseSeparatesSentencesWithoutFullStops(t *testing.T) {
	document := parseText("Pitot heat..............ON\nScrape ice from the window\nSlip to see the runway")

	assert.Equal(t, []string{"Pitot heat|ON", "Scrape ice from the window|", "Slip to see the runway|"}, listPairs(document))
}

func TestParseKeepsEndLabelOutOfItems(t *testing.T) {
	document := parseText("Master.....OFF\nFuel.......OFF\n  END")

	assert.Equal(t, []string{"Master|OFF", "Fuel|OFF"}, listPairs(document))
}

func TestParseFindsHeadingWithColon(t *testing.T) {
	document := parseText("^ENGINE ^FIRE: ^START\nStarter - Crank\nMixture - Cutoff\nThrottle - Open")

	assert.Equal(t, []string{"ENGINE FIRE: START"}, listHeadings(document))
}

func TestParseFindsOutdentedHeadingInBodyType(t *testing.T) {
	document := parseText("2 - Tail\n  1. Gust lock - REMOVE\n  2. Rudder - CHECK\n3 - Wing\n  1. Aileron - CHECK")

	assert.Equal(t, []string{"2 - Tail", "3 - Wing"}, listHeadings(document))
}

func TestParseTakesCategoryFromDividerPage(t *testing.T) {
	document := parseText("^Taxi\nBrakes....CHECK", "Emergency", "^Bird ^strike\nAirspeed....REDUCE")

	assert.Equal(t, layout.Emergency, document.Sections[1].Category)
}

func TestParseSplitsAtHyphenWithoutSpaces(t *testing.T) {
	assert.Equal(t, []string{"Fuel pump|ON", "Carb heat|COLD"}, listPairs(parseText("Fuel pump-ON\nCarb heat-COLD")))
}

func TestParseJoinsCapitalsThatWrapInBothCells(t *testing.T) {
	document := parseText("CYCLIC AND     FULL TRAVEL\nPEDALS         FREE\nTHROTTLE       CLOSED")

	assert.Equal(t, []string{"CYCLIC AND PEDALS|FULL TRAVEL FREE", "THROTTLE|CLOSED"}, listPairs(document))
}

func TestParseReadsBoldActionAsStep(t *testing.T) {
	document := parseText("Doors: Closed\n^Fuel ^shutoff ^valve: On\nLights: Off")

	assert.Equal(t, []string{"Doors|Closed", "Fuel shutoff valve|On", "Lights|Off"}, listPairs(document))
}

func TestParseKeepsUnitBeforeClosingParenthesis(t *testing.T) {
	document := parseText("Runway - CHECK length (at least 600\nm) and surface")

	assert.Equal(t, []string{"Runway|CHECK length (at least 600 m) and surface"}, listPairs(document))
}

func TestParseReadsColumnsThatOneSpaceSeparates(t *testing.T) {
	document := parseText(`
- Master.....ON      - Doors.....SHUT
- Beacon.....ON      - Belts.....ON
- Trim.......NEUTRAL - Radio.....SET
- Flaps......UP      - Lights....ON`)

	assert.Equal(t, []string{"Master|ON", "Beacon|ON", "Trim|NEUTRAL", "Flaps|UP", "Doors|SHUT", "Belts|ON", "Radio|SET", "Lights|ON"}, listPairs(document))
}

func TestParseFindsHeadingPaddedWithDashes(t *testing.T) {
	assert.Equal(t, []string{"CRUISE"}, listHeadings(parseText("^CRUISE----------\nPower.........SET\nMixture......LEAN")))
}

func TestParseKeepsDecoratedConditionInItsSection(t *testing.T) {
	document := parseText("^Engine ^fire\nCranking....CONTINUE\nMixture.......CUTOFF\nFuel.............OFF\n\n-- If engine starts:\nPower.......1700 RPM")

	assert.Equal(t, []string{"Engine fire"}, listHeadings(document))
}

func TestParseKeepsSubheadingWithoutItemsAsOtherLine(t *testing.T) {
	page := createPage("^Taxi\nBrakes....CHECK\nFlaps........UP\nLights.......ON\n^Optional\nItem     Action")
	for index, word := range page.Words {
		if word.Text == "Optional" {
			page.Words[index].Size = 8
		}
	}

	assert.Contains(t, layout.Parse([]layout.Page{page}).OtherLines, layout.OtherLine{Text: "Taxi: Optional", PageNumber: 1})
}
