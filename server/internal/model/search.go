package model

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeSearchText removes combining marks, lower-cases text and collapses its whitespace.
func NormalizeSearchText(text string) string {
	withoutMarks := strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(withoutMarks), " ")
}

// BuildSearchText returns the text in which each word of a search query must occur.
func BuildSearchText(name, registrationNo string) string {
	return NormalizeSearchText(name + " " + registrationNo)
}

// SplitSearchQuery returns the normalised words of query.
func SplitSearchQuery(query string) []string {
	return strings.Fields(NormalizeSearchText(query))
}
