package bot

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

var (
	metarPattern = regexp.MustCompile(`\b([A-Z][A-Z0-9]{3}) (\d{2})(\d{4})Z ([^?]+)`)
	// tafPattern matches the validity period that follows the issue time of a forecast.
	tafPattern           = regexp.MustCompile(`^\d{4}/\d{4}\b`)
	mixedFractionPattern = regexp.MustCompile(`\b(\d) (\d/\dSM)`)
	metarSource          = BotCitation{Doc: "AIM", Locator: "7-1-28", Heading: "Key to the TAF and METAR"}
)

// The codes of AIM 7-1-28.
var (
	skyCovers    = map[string]string{"FEW": "few clouds", "SCT": "scattered clouds", "BKN": "broken layer", "OVC": "overcast", "VV": "vertical visibility"}
	cloudTypes   = map[string]string{"CB": ", cumulonimbus", "TCU": ", towering cumulus"}
	limitWords   = map[string]string{"M": "less than ", "P": "more than "}
	intensities  = map[string]string{"-": "light ", "+": "heavy "}
	weatherCodes = map[string]string{
		"MI": "shallow", "BC": "patches of", "PR": "partial", "DR": "drifting", "BL": "blowing", "SH": "showers", "TS": "thunderstorm",
		"FZ": "freezing", "DZ": "drizzle", "RA": "rain", "SN": "snow", "SG": "snow grains", "IC": "ice crystals", "PL": "ice pellets",
		"GR": "hail", "GS": "small hail or snow pellets", "UP": "unknown precipitation", "BR": "mist", "FG": "fog", "FU": "smoke",
		"VA": "volcanic ash", "SA": "sand", "HZ": "haze", "PY": "spray", "DU": "dust", "SQ": "squall", "SS": "sandstorm",
		"DS": "dust storm", "PO": "dust or sand whirls", "FC": "funnel cloud", "VC": "in the vicinity:",
	}
	fixedGroups = map[string]string{
		"AUTO": "automated report", "COR": "corrected report", "00000KT": "wind calm", "SKC": "sky clear",
		"CLR": "no clouds below 12,000 ft", "+FC": "tornado or waterspout",
	}
)

// groupDecoders are tried in order. describe receives the submatches of pattern.
var groupDecoders = []struct {
	pattern  *regexp.Regexp
	describe func(parts []string) string
}{
	{regexp.MustCompile(`^(\d{3}|VRB)(\d{2,3})(?:G(\d{2,3}))?KT$`), describeWind},
	{regexp.MustCompile(`^(\d{3})V(\d{3})$`), func(parts []string) string {
		return fmt.Sprintf("wind direction varies from %s° to %s°", parts[1], parts[2])
	}},
	{regexp.MustCompile(`^([MP]?)([\d/\x{a0}]+)SM$`), func(parts []string) string {
		return fmt.Sprintf("visibility %s%s SM", limitWords[parts[1]], parts[2])
	}},
	{regexp.MustCompile(`^R(\d{2}[LCR]?)/([MP]?)(\d{4})FT$`), func(parts []string) string {
		return fmt.Sprintf("runway %s visual range %s%d ft", parts[1], limitWords[parts[2]], parseSigned(parts[3]))
	}},
	{regexp.MustCompile(`^(FEW|SCT|BKN|OVC|VV)(\d{3})(CB|TCU)?$`), func(parts []string) string {
		return fmt.Sprintf("%s at %d ft AGL%s", skyCovers[parts[1]], 100*parseSigned(parts[2]), cloudTypes[parts[3]])
	}},
	{regexp.MustCompile(`^(M?\d{2})/(M?\d{2})$`), func(parts []string) string {
		return fmt.Sprintf("temperature %d °C, dew point %d °C", parseSigned(parts[1]), parseSigned(parts[2]))
	}},
	{regexp.MustCompile(`^A(\d{2})(\d{2})$`), func(parts []string) string {
		return fmt.Sprintf("altimeter %s.%s inHg", parts[1], parts[2])
	}},
	{regexp.MustCompile(`^([+-]?)((?:[A-Z]{2})+)$`), describeWeather},
}

// decodeMetar explains each group of a pasted report, and says which ones it cannot decode.
func decodeMetar(parsed query) (BotReply, bool) {
	parts := metarPattern.FindStringSubmatch(strings.Join(strings.Fields(strings.ToUpper(parsed.text)), " "))
	if parts == nil || tafPattern.MatchString(parts[4]) {
		return BotReply{}, false
	}
	station, day, clockTime := parts[1], parts[2], parts[3]
	body, remarks, hasRemarks := strings.Cut(strings.TrimRight(parts[4], "=. "), " RMK ")
	lines := []string{fmt.Sprintf("%s%sZ: day %d of the month at %s UTC", day, clockTime, parseSigned(day), clockTime)}
	// A no-break space keeps "1 1/2SM" in one group.
	for group := range strings.SplitSeq(mixedFractionPattern.ReplaceAllString(body, "$1\u00a0$2"), " ") {
		lines = append(lines, group+": "+cmp.Or(describeGroup(group), "not decoded"))
	}
	if hasRemarks {
		lines = append(lines, "Remarks, not decoded: "+remarks)
	}
	return BotReply{Kind: BotReplyKindMetar, Title: station + " METAR", Answer: strings.Join(lines, "\n"), Citations: []BotCitation{metarSource}}, true
}

// describeGroup returns "" for an unknown group.
func describeGroup(group string) string {
	if description, ok := fixedGroups[group]; ok {
		return description
	}
	for _, decoder := range groupDecoders {
		if parts := decoder.pattern.FindStringSubmatch(group); parts != nil {
			return decoder.describe(parts)
		}
	}
	return ""
}

func describeWind(parts []string) string {
	direction := "from " + parts[1] + "° true"
	if parts[1] == "VRB" {
		direction = "variable"
	}
	description := fmt.Sprintf("wind %s at %d kt", direction, parseSigned(parts[2]))
	if parts[3] != "" {
		description += fmt.Sprintf(", gusting to %d kt", parseSigned(parts[3]))
	}
	return description
}

func describeWeather(parts []string) string {
	intensity, codes := intensities[parts[1]], parts[2]
	prefix := ""
	// The intensity of a thunderstorm group is that of its precipitation.
	if precipitation, ok := strings.CutPrefix(codes, "TS"); ok && precipitation != "" {
		prefix, codes = "thunderstorm with ", precipitation
	}
	var words []string
	for ; codes != ""; codes = codes[2:] {
		word, ok := weatherCodes[codes[:2]]
		if !ok {
			return ""
		}
		words = append(words, word)
	}
	if words[0] == "showers" && len(words) > 1 {
		words[0] = "showers of"
	}
	return prefix + intensity + strings.Join(words, " ")
}

// parseSigned reads digits that a pattern has matched. A leading M means minus.
func parseSigned(digits string) int {
	value, _ := strconv.Atoi(strings.Replace(digits, "M", "-", 1))
	return value
}
