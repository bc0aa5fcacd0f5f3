package bot_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"runup/server/internal/bot"
	"runup/server/internal/records"
)

var airplaneProfile = records.Profile{CourseID: "private-airplane", Category: "airplane"}

func answerQuestion(t *testing.T, question string, profile records.Profile) bot.BotReply {
	t.Helper()
	engine, err := bot.NewEngine(t.Context(), "testdata/content", t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, engine.Close()) })
	require.NoError(t, engine.IndexOfficialText(t.Context()))
	reply, err := engine.Answer(t.Context(), question, profile)
	require.NoError(t, err)
	return reply
}

func TestAnswer(t *testing.T) {
	cases := []struct{ name, question, expectedText string }{
		{"finds a study note", "what is the fuel reserve", "Airplanes need 45 minutes"},
		{"expands a synonym", "gas", "Airplanes need 45 minutes"},
		{"reads a number without its comma", "1000", "sinks behind"},
		{"corrects a typo", "wake turbulance", "sinks behind"},
		{"replies in Spanish", "¿Cuál es la reserva de combustible?", "Los aviones necesitan"},
		{"quotes official text", "dropping objects", "may allow any object to be dropped"},
		{"explains a section with its notes", "91.151", "Airplanes need 45 minutes"},
		{"quotes a section without notes", "what is 14 CFR 91.15?", "may allow any object to be dropped"},
		{"looks up an ACS code in lowercase", "pa.i.a.k2", "Privileges and limitations."},
		{"explains an exercise by its stem", "What does this gauge read?", "90 knots."},
		{"gives one speed", "vy of a 172", "Cessna 172S\nBest rate of climb (Vy): 74 KIAS\n\n"},
		{"treats search syntax as words", `fuel* "reserve`, "Airplanes need 45 minutes"},
	}
	for _, current := range cases {
		t.Run(current.name, func(t *testing.T) {
			assert.Contains(t, answerQuestion(t, current.question, airplaneProfile).Answer, current.expectedText)
		})
	}
}

func TestAnswerDeclines(t *testing.T) {
	questionsByName := map[string]string{
		"off topic":                   "best pizza recipe",
		"only punctuation":            "?!",
		"only stop words":             "what is the",
		"stem with different answers": "Which curve is highlighted?",
		"figure that is not on file":  "172 tire pressure",
	}
	for name, question := range questionsByName {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, bot.BotReplyKindDeclined, answerQuestion(t, question, airplaneProfile).Kind)
		})
	}
}

func TestAnswerPrefersTheUsersCategory(t *testing.T) {
	reply := answerQuestion(t, "fuel reserve", records.Profile{CourseID: "private-helicopter", Category: "helicopter"})
	assert.Equal(t, "Rotorcraft need 20 minutes at night.", reply.Answer)
}

func TestAnswerSearchesBareTermsInTheProfilesLanguage(t *testing.T) {
	reply := answerQuestion(t, "reserva combustible", records.Profile{Language: "es"})

	assert.Equal(t, "Los aviones necesitan 45 minutos de noche.", reply.Answer)
}

func TestAnswerCitesEachLocatorOnce(t *testing.T) {
	reply := answerQuestion(t, "fuel reserve", records.Profile{})
	assert.Equal(t, []bot.BotCitation{{Doc: "14 CFR 91", Locator: "91.151"}}, reply.Citations)
}

// The report is the example in AIM 7-1-28.
func TestAnswerDecodesMetar(t *testing.T) {
	reply := answerQuestion(t, "METAR KPIT 091955Z COR 22015G25KT 3/4SM R28L/2600FT TSRA OVC010CB 18/16 A2992 RMK SLP045", airplaneProfile)
	assert.Equal(t, `091955Z: day 9 of the month at 1955 UTC
COR: corrected report
22015G25KT: wind from 220° true at 15 kt, gusting to 25 kt
3/4SM: visibility 3/4 SM
R28L/2600FT: runway 28L visual range 2600 ft
TSRA: thunderstorm with rain
OVC010CB: overcast at 1000 ft AGL, cumulonimbus
18/16: temperature 18 °C, dew point 16 °C
A2992: altimeter 29.92 inHg
Remarks, not decoded: SLP045`, reply.Answer)
}

func TestAnswerDecodesMetarGroup(t *testing.T) {
	expectedByGroup := map[string]string{
		"M05/M12": "temperature -5 °C, dew point -12 °C",
		"1 1/2SM": "visibility 1\u00a01/2 SM",
		"M1/4SM":  "visibility less than 1/4 SM",
		"-FZRA":   "light freezing rain",
		"XYZ9":    "not decoded",
	}
	for group, expected := range expectedByGroup {
		t.Run(group, func(t *testing.T) {
			assert.Contains(t, answerQuestion(t, "KPIT 091955Z "+group, airplaneProfile).Answer, expected)
		})
	}
}

func TestNewEngineReplacesPreviousIndexFiles(t *testing.T) {
	indexDir := t.TempDir()
	for range 2 {
		engine, err := bot.NewEngine(t.Context(), "testdata/content", indexDir)
		require.NoError(t, err)
		require.NoError(t, engine.IndexOfficialText(t.Context()))
		require.NoError(t, engine.Close())
	}
}
