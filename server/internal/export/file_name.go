package export

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxFileNameByteCount keeps a path of three such names under the 260 characters that Windows allows.
const maxFileNameByteCount = 70

var windowsDeviceNamePattern = regexp.MustCompile(`(?i)^(con|prn|aux|nul|com\d|lpt\d)$`)

// sanitizeFileName returns text as one path segment that is valid on Windows, macOS and Linux and
// that sha256sum reads without escapes. It keeps letters of every script.
func sanitizeFileName(text string) string {
	words := strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) && !strings.ContainsRune("-_'()", character)
	})
	name := strings.Join(words, " ")
	name = strings.TrimSpace(strings.ToValidUTF8(name[:min(len(name), maxFileNameByteCount)], ""))
	if name == "" || windowsDeviceNamePattern.MatchString(name) {
		return name + "_"
	}
	return name
}
