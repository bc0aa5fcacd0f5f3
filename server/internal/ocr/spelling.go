package ocr

import "regexp"

// corrections replace a capital "I" with the "l" that it resembles, where no word has that "I".
var corrections = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`(^|[\d(/-])I(bs?|ndg)\b`), "${1}l${2}"},
	{regexp.MustCompile(`^II(l\p{Ll})`), "Il${1}"},
}

func correctSpelling(text string) string {
	for _, correction := range corrections {
		text = correction.pattern.ReplaceAllString(text, correction.replacement)
	}
	return text
}
