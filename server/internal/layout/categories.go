package layout

import (
	"regexp"
	"strings"
)

// Category is the tab that a section belongs in.
type Category string

// The categories, in tab order.
const (
	Normal    Category = "normal"
	Abnormal  Category = "abnormal"
	Emergency Category = "emergency"
)

var (
	emergencyPattern = regexp.MustCompile(`(?i)emergenc|\bfires?\b|smoke|\beng(ine|\.)? (fail|out)|power (loss|failure)|loss of (engine )?power|forced land|precautionary|ditching|\bspin|autorotation|power.off landing|\b(air.?|re-?)start|tail rotor|evacuat|carbon monoxide|without (engine|elevator)`)
	abnormalPattern  = regexp.MustCompile(`(?i)abnormal|non.normal|malfunction|fail|\bicing|\bflat\b|loss of|rough|alternator|ammeter|volt|annunciator|warning|blockage|open door|door open|inadvertent|excessive|\b(low|high) (oil|fuel|vacuum|rpm)|lost|inoperative|overheat|overspeed|unsafe`)
	normalPattern    = regexp.MustCompile(`(?i)normal|pre.?flight|start|taxi|run.?up|take.?off|climb|cruis|descent|approach|landing|go.?around|shut.?down|secur|parking|speeds|briefing`)
	// groupPattern matches a heading or running header that names the category of what follows.
	groupPattern = regexp.MustCompile(`(?i)\b(emergenc(y|ies)|abnormals?|non.normal|normal)\b`)
)

// classifyHeading returns the category of a section. group is the category that a heading above
// it names, if any, and previous is that of the section before.
func classifyHeading(heading string, group, previous Category) Category {
	switch {
	case emergencyPattern.MatchString(heading):
		return Emergency
	case abnormalPattern.MatchString(heading) && group != Emergency:
		return Abnormal
	case group != "":
		return group
	case normalPattern.MatchString(heading):
		return Normal
	case strings.Contains(heading, " "):
		// A letter-spaced heading is split inside its words, as in "TA X I".
		return classifyHeading(strings.ReplaceAll(heading, " ", ""), group, previous)
	default:
		return previous
	}
}

// classifyGroup returns the category that text names, or "" if it names none or several.
func classifyGroup(text string) Category {
	names := groupPattern.FindAllString(text, -1)
	if len(names) != 1 {
		return ""
	}
	return classifyHeading(names[0], "", Normal)
}
