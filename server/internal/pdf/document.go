// Package pdf lays out the A4 documents that the server issues. All lengths are in points.
package pdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"

	"gearproof/server/internal/apitypes"
)

// ContentType is the media type of a rendered document.
const ContentType = "application/pdf"

const (
	fontFamily   = "inter"
	pageMargin   = 32
	headerHeight = 38
	footerHeight = 58
	blockSpacing = 10
)

// Options describes what every page of a document shows.
type Options struct {
	Title string
	// Subtitle identifies a detached page, such as by the name of the employee.
	Subtitle    string
	Locale      apitypes.Locale
	IsLandscape bool
	// IssuedAt is printed in the location that it carries.
	IssuedAt time.Time
	// VerificationURL is the content of the QR code.
	VerificationURL string
	// HeadSequence and HeadHash are the head of the audit chain.
	HeadSequence int64
	HeadHash     string
}

// Document is a PDF under construction. Content flows downwards and onto new pages. It is not
// safe for concurrent use; separate documents are.
type Document struct {
	canvas  *fpdf.Fpdf
	options Options
	// y is the top of the next block, and maxY the bottom of the content area.
	y, maxY      float64
	contentWidth float64
}

// NewDocument returns a document with one empty page.
func NewDocument(options Options) *Document {
	orientation := fpdf.OrientationPortrait
	if options.IsLandscape {
		orientation = fpdf.OrientationLandscape
	}
	canvas := fpdf.New(orientation, fpdf.UnitPoint, fpdf.PageSizeA4, "")
	canvas.SetAutoPageBreak(false, 0)
	// fpdf writes to the font's bytes while it builds the subset.
	canvas.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(RegularFont))
	canvas.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(SemiBoldFont))
	canvas.SetTitle(sanitizeText(options.Title), true)
	canvas.SetCreator(productName, true)
	canvas.SetLang(string(options.Locale))
	canvas.SetCreationDate(options.IssuedAt)
	canvas.SetModificationDate(options.IssuedAt)
	pageWidth, pageHeight := canvas.GetPageSize()
	document := &Document{
		canvas: canvas, options: options, contentWidth: pageWidth - 2*pageMargin, maxY: pageHeight - pageMargin - footerHeight,
	}
	document.addPage()
	return document
}

// Render adds the headers and footers and returns the file. Call it once.
func (d *Document) Render() ([]byte, error) {
	if err := d.drawPageFrames(); err != nil {
		return nil, err
	}
	var content bytes.Buffer
	if err := d.canvas.Output(&content); err != nil {
		return nil, fmt.Errorf("write PDF: %w", err)
	}
	return content.Bytes(), nil
}

func (d *Document) addPage() {
	d.canvas.AddPage()
	d.y = pageMargin + headerHeight
}

// ensureSpace starts a new page unless height fits on the current one.
func (d *Document) ensureSpace(height float64) {
	if d.y+height > d.maxY {
		d.addPage()
	}
}

// drawText draws one sanitized line whose top is y.
func (d *Document) drawText(x, y float64, line string, style Style) {
	const baselineRatio = 1.04
	fontStyle := ""
	if style.IsBold {
		fontStyle = "B"
	}
	d.canvas.SetFont(fontFamily, fontStyle, style.Size)
	d.canvas.SetTextColor(style.Color.Red, style.Color.Green, style.Color.Blue)
	d.canvas.Text(x, y+style.Size*baselineRatio, line)
	if style.IsStrikethrough {
		d.fillRectangle(x, y+style.getLineHeight()/2, style.measureText(line), 0.6, 0, style.Color)
	}
}

func (d *Document) fillRectangle(x, y, width, height, radius float64, color Color) {
	d.canvas.SetFillColor(color.Red, color.Green, color.Blue)
	if radius == 0 {
		d.canvas.Rect(x, y, width, height, "F")
		return
	}
	d.canvas.RoundedRect(x, y, width, height, radius, "1234", "F")
}

func (d *Document) drawRule(y float64) {
	d.fillRectangle(pageMargin, y, d.contentWidth, 0.6, 0, colorBorder)
}
