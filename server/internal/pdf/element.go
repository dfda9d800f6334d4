package pdf

import (
	"bytes"
	"fmt"
	"strings"

	"codeberg.org/go-pdf/fpdf"
)

// Element is content that wraps to the available width.
type Element interface {
	layOut(document *Document, width float64) []fragment
}

// fragment is the unit of pagination: one line of text, a badge or an image.
type fragment struct {
	height float64
	draw   func(x, y float64)
}

// Cell is a vertical stack of elements.
type Cell []Element

func (c Cell) layOut(document *Document, width float64) []fragment {
	var fragments []fragment
	for _, element := range c {
		fragments = append(fragments, element.layOut(document, width)...)
	}
	return fragments
}

// Text is a paragraph. Value may hold any characters; an empty Value has no height.
type Text struct {
	Value string
	Style Style
}

func (t Text) layOut(document *Document, width float64) []fragment {
	lines := wrapText(t.Value, t.Style, width)
	fragments := make([]fragment, len(lines))
	for index, line := range lines {
		fragments[index] = fragment{t.Style.getLineHeight(), func(x, y float64) { document.drawText(x, y, line, t.Style) }}
	}
	return fragments
}

// Badge is a short status. A solid badge also stands out in a greyscale print.
type Badge struct {
	Label   string
	Tone    Tone
	IsSolid bool
}

func (b Badge) layOut(document *Document, width float64) []fragment {
	const horizontalPadding, verticalPadding, marginBottom, radius = 5, 1, 2, 5
	style, fillColor := Style{Size: 7.5, Color: b.Tone.Foreground, IsBold: true}, b.Tone.Tint
	if b.IsSolid {
		style.Color, fillColor = colorSurface, b.Tone.Foreground
	}
	lines := wrapText(b.Label, style, width-2*horizontalPadding)
	textWidth, height := 0.0, float64(len(lines))*style.getLineHeight()+2*verticalPadding
	for _, line := range lines {
		textWidth = max(textWidth, style.measureText(line))
	}
	return []fragment{{height + marginBottom, func(x, y float64) {
		document.fillRectangle(x, y, textWidth+2*horizontalPadding, height, radius, fillColor)
		for index, line := range lines {
			document.drawText(x+horizontalPadding, y+verticalPadding+float64(index)*style.getLineHeight(), line, style)
		}
	}}}
}

// Image is a PNG that is embedded once, however often it is drawn.
type Image struct {
	// MaxHeight is in points. The image keeps its aspect ratio.
	MaxHeight float64

	name        string
	aspectRatio float64
}

// RegisterImage embeds a PNG under name. After an error the document is still usable. An image
// without an alpha channel is embedded without being decoded.
func (d *Document) RegisterImage(name string, content []byte, maxHeight float64) (Image, error) {
	info := d.canvas.RegisterImageOptionsReader(name, fpdf.ImageOptions{ImageType: "png"}, bytes.NewReader(content))
	if err := d.canvas.Error(); err != nil {
		d.canvas.ClearError()
		return Image{}, fmt.Errorf("register image %s: %w", name, err)
	}
	return Image{MaxHeight: maxHeight, name: name, aspectRatio: info.Width() / info.Height()}, nil
}

func (i Image) layOut(document *Document, width float64) []fragment {
	height := min(i.MaxHeight, width/i.aspectRatio)
	return []fragment{{height, func(x, y float64) {
		document.canvas.ImageOptions(i.name, x, y, height*i.aspectRatio, height, false, fpdf.ImageOptions{}, 0, "")
	}}}
}

// wrapText breaks at spaces, and inside a word that is wider than width.
func wrapText(text string, style Style, width float64) []string {
	var lines []string
	for paragraph := range strings.Lines(strings.TrimSpace(sanitizeText(text))) {
		line := ""
		for word := range strings.FieldsSeq(paragraph) {
			if line != "" && style.measureText(line+" "+word) <= width {
				line += " " + word
				continue
			}
			if line != "" {
				lines = append(lines, line)
			}
			parts := splitWord(word, style, width)
			lines, line = append(lines, parts[:len(parts)-1]...), parts[len(parts)-1]
		}
		lines = append(lines, line)
	}
	return lines
}

func splitWord(word string, style Style, width float64) []string {
	var parts []string
	startIndex, partWidth := 0, 0.0
	for index, character := range word {
		advance := style.measureText(string(character))
		if partWidth+advance > width && index > startIndex {
			parts, startIndex, partWidth = append(parts, word[startIndex:index]), index, 0
		}
		partWidth += advance
	}
	return append(parts, word[startIndex:])
}

func sumHeights(fragments []fragment) float64 {
	height := 0.0
	for _, part := range fragments {
		height += part.height
	}
	return height
}

func drawFragments(fragments []fragment, x, y float64) {
	for _, part := range fragments {
		part.draw(x, y)
		y += part.height
	}
}
