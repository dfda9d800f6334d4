package pdf

// Color is an sRGB color.
type Color struct{ Red, Green, Blue int }

// The values repeat the app's light theme, which LOOK.md lists.
var (
	colorText          = Color{0x10, 0x18, 0x28}
	colorTextSecondary = Color{0x55, 0x60, 0x70}
	colorSurface       = Color{0xFF, 0xFF, 0xFF}
	colorBackground    = Color{0xF6, 0xF8, 0xFB}
	colorBorder        = Color{0xE2, 0xE8, 0xF0}
	colorSummary       = Color{0x0E, 0x3F, 0x66}
	colorAccent        = Color{0xFF, 0xC2, 0x33}
)

// Tone is a foreground color and the tint behind it.
type Tone struct{ Foreground, Tint Color }

// The status tones of the app.
var (
	TonePrimary = Tone{Color{0x17, 0x63, 0x9F}, Color{0xE7, 0xF2, 0xFB}}
	ToneSuccess = Tone{Color{0x15, 0x70, 0x3C}, Color{0xDF, 0xF5, 0xE6}}
	ToneWarning = Tone{Color{0x8A, 0x52, 0x00}, Color{0xFD, 0xF0, 0xD2}}
	ToneDanger  = Tone{Color{0xB4, 0x23, 0x18}, Color{0xFD, 0xE6, 0xE3}}
	ToneNeutral = Tone{Color{0x47, 0x52, 0x64}, Color{0xED, 0xF0, 0xF4}}
)

// Style is the appearance of a Text. Size is in points.
type Style struct {
	Size            float64
	Color           Color
	IsBold          bool
	IsStrikethrough bool
}

// The type scale of a document.
var (
	StyleTitle   = Style{Size: 19, Color: colorText, IsBold: true}
	StyleHeading = Style{Size: 11.5, Color: colorText, IsBold: true}
	StyleValue   = Style{Size: 9.5, Color: colorText, IsBold: true}
	StyleStrong  = Style{Size: 8.5, Color: colorText, IsBold: true}
	StyleBody    = Style{Size: 8.5, Color: colorText}
	StyleCaption = Style{Size: 7.5, Color: colorTextSecondary}
)

const lineSpacing = 1.35

func (s Style) getLineHeight() float64 {
	return s.Size * lineSpacing
}

func (s Style) measureText(text string) float64 {
	advances := getRegularAdvances()
	if s.IsBold {
		advances = getSemiBoldAdvances()
	}
	width := 0.0
	for _, character := range text {
		width += advances[character]
	}
	return width * s.Size
}
