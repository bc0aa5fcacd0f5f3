// Package moderation filters the text that users show to each other, and stores blocks.
package moderation

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"runup/server/internal/apperror"
	"runup/server/internal/records"
)

const fallbackName = "Pilot"

// objectionableWord matches whole words, so "cockpit" and "Scunthorpe" pass. It omits words with a
// use in aviation or as a name, such as "retard" and "Dick".
var objectionableWord = regexp.MustCompile(`^(?:\w*f+u+c+k\w*|(?:bull|dip|horse)?sh+i+t+(?:s|y|head|hole)?|bitch\w*|cunts?|` +
	`ass+holes?|bastards?|cocksuck\w*|dickheads?|twats?|wankers?|whores?|sluts?|porn\w*|rapists?|nazis?|` +
	`nigg(?:er|a)s?|fag(?:got)?s?|kikes?|spics?|chinks?|wetbacks?|trann(?:y|ies)|` +
	`put[ao]s?|mierda|pendej[ao]s?|maricon(?:es)?|ching(?:a|ad[ao]s?))$`)

var lookAlikeReplacer = strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "@", "a", "$", "s", "ó", "o")

var errObjectionable = apperror.New(apperror.Invalid, "Other pilots will read this. Please remove the offensive language.").WithCode("objectionable_text")

func isObjectionable(text string) bool {
	words := strings.FieldsFunc(lookAlikeReplacer.Replace(strings.ToLower(text)), func(character rune) bool { return !unicode.IsLetter(character) })
	return slices.ContainsFunc(words, objectionableWord.MatchString)
}

// CheckText returns an apperror.Invalid if text contains a filtered word.
func CheckText(text string) error {
	if isObjectionable(text) {
		return errObjectionable
	}
	return nil
}

// FilterName returns the name that other users see. Profiles are edited offline, so a name is
// replaced instead of refused.
func FilterName(displayName string) string {
	name := strings.Join(strings.Fields(displayName), " ")
	if name == "" || isObjectionable(name) {
		return fallbackName
	}
	return name
}

// LoadPublicName returns the filtered display name of a user.
func LoadPublicName(db *gorm.DB, userID string) (string, error) {
	profile, _, err := records.FindProfile(db, userID)
	return FilterName(profile.DisplayName), err
}
