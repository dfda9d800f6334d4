package pdf

import (
	_ "embed"
	"fmt"
	"math"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/unicode/norm"
)

// RegularFont and SemiBoldFont are Inter in TrueType format. Callers must not modify them.
var (
	//go:embed fonts/Inter-Regular.ttf
	RegularFont []byte
	//go:embed fonts/Inter-SemiBold.ttf
	SemiBoldFont []byte
)

const (
	replacementRune = '□'
	unitsPerEm      = 1000
)

// advanceTable maps each rune that a font can print to its width in em.
type advanceTable map[rune]float64

var (
	getRegularAdvances  = sync.OnceValue(func() advanceTable { return mustParseAdvances(RegularFont) })
	getSemiBoldAdvances = sync.OnceValue(func() advanceTable { return mustParseAdvances(SemiBoldFont) })
)

// mustParseAdvances covers the Basic Multilingual Plane only, because fpdf panics on other runes.
func mustParseAdvances(content []byte) advanceTable {
	parsed, err := sfnt.Parse(content)
	if err != nil {
		panic(fmt.Errorf("parse embedded font: %w", err))
	}
	var buffer sfnt.Buffer
	advances := advanceTable{}
	for character := ' '; character < math.MaxUint16; character++ {
		glyphIndex, err := parsed.GlyphIndex(&buffer, character)
		if err != nil || glyphIndex == 0 || !unicode.IsGraphic(character) {
			continue
		}
		advance, err := parsed.GlyphAdvance(&buffer, glyphIndex, fixed.Int26_6(unitsPerEm), font.HintingNone)
		if err != nil {
			panic(fmt.Errorf("read advance of %U: %w", character, err))
		}
		advances[character] = float64(advance) / unitsPerEm
	}
	return advances
}

// sanitizeText composes accents, drops invisible formatting, converts white space other than a
// line feed to a space, and substitutes replacementRune for every rune that the font lacks.
func sanitizeText(text string) string {
	advances := getRegularAdvances()
	return strings.Map(func(character rune) rune {
		_, isPrintable := advances[character]
		switch {
		case character == '\n':
			return character
		case unicode.IsSpace(character):
			return ' '
		case isPrintable:
			return character
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return replacementRune
		}
	}, norm.NFC.String(text))
}
