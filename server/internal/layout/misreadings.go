package layout

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// strayMarkerPattern matches an action that starts with a list number or a bullet.
	strayMarkerPattern = regexp.MustCompile(`^(\d{1,2}(\.\d{1,2})*[.)]? \p{Lu}\p{Ll}{2}|\(?[a-zA-Z][.)] |[^\p{L}\d(<>"“‘'*#~+] )`)
	// leaderRemnantPattern matches dots that belong to no word or number.
	leaderRemnantPattern = regexp.MustCompile(`\.\.|…|(^| )\.( |$|\p{L})`)
	// spacedLettersPattern matches a word that was split into its characters.
	spacedLettersPattern = regexp.MustCompile(`(^| )([\p{L}\d] ){3}[\p{L}\d]( |$)`)
	// secondStepPattern matches a response that continues with another action and its response.
	secondStepPattern = regexp.MustCompile(`\p{Ll}{2}( [-–—]+|:) \p{Lu}{2}|\p{Lu}{2} (\p{Lu}\p{Ll}+ )(\p{L}\p{Ll}+ ){0,2}(ON|OFF|SET|CHECK|OPEN|CLOSED)$`)
	// undividedPattern matches a short text without a response that ends with a switch
	// position, but not with "TAKEOFF".
	undividedPattern = regexp.MustCompile(`^(\S+ ){1,7}(ON|OFF|\S*[^E-]OFF)["”]*$`)
	// danglingEndPattern matches the end of a text whose last line is missing.
	danglingEndPattern = regexp.MustCompile(`(?i)([,&/]| (and|or|for|to|of|the|if|with|then))$`)
)

// looksMisread reports whether the text of item has a typical defect of a wrong split or join.
// It does not depend on the layout, so it also covers designs that no layout rule handles.
func looksMisread(item Item) bool {
	hasDefect := func(text string) bool {
		return leaderRemnantPattern.MatchString(text) || spacedLettersPattern.MatchString(text) ||
			strings.Count(text, "(") != strings.Count(text, ")")
	}
	isTruncated := danglingEndPattern.MatchString(item.Response) && !strings.HasSuffix(item.Response, " TO")
	isUndivided := item.Response == "" && undividedPattern.MatchString(item.Action)
	return isUndivided || slices.ContainsFunc([]string{item.Action, item.Response, item.Detail}, hasDefect) || isTruncated ||
		strayMarkerPattern.MatchString(item.Action) || danglingEndPattern.MatchString(item.Action) || secondStepPattern.MatchString(item.Response)
}
