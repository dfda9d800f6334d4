package pdf

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"

	"github.com/boombuler/barcode"
	"github.com/boombuler/barcode/qr"

	"gearproof/server/internal/i18n"
)

const (
	productName = "Gearproof"
	logoSize    = 24
	qrCodeSize  = 52
	// pixelsPerModule keeps the QR code sharp in a viewer that interpolates images.
	pixelsPerModule = 4
)

// drawPageFrames runs last, because a footer holds the page count.
func (d *Document) drawPageFrames() error {
	qrCode, err := d.registerQRCode()
	if err != nil {
		return err
	}
	options, pageCount := d.options, d.canvas.PageCount()
	translate := func(messageID string, data map[string]any) string {
		return i18n.Translate(options.Locale, messageID, data)
	}
	issueTime := options.IssuedAt.Format(translate("pdf_time_layout", nil))
	footerText := Cell{
		Text{translate("pdf_verify", nil), Style{Size: 7.5, Color: colorText, IsBold: true}},
		Text{options.VerificationURL, Style{Size: 7.5, Color: TonePrimary.Foreground}},
		Text{translate("pdf_issued", map[string]any{"Time": issueTime, "Zone": options.IssuedAt.Location().String()}), StyleCaption},
		Text{
			translate("pdf_chain_head", map[string]any{"Sequence": options.HeadSequence, "Hash": options.HeadHash}),
			Style{Size: 6.5, Color: colorTextSecondary},
		},
	}.layOut(d, d.contentWidth-qrCodeSize-blockSpacing)
	footerY := d.maxY + 2*blockSpacing
	for pageNumber := 1; pageNumber <= pageCount; pageNumber++ {
		d.canvas.SetPage(pageNumber)
		d.drawHeader()
		d.drawRule(footerY - 8)
		drawFragments(qrCode.layOut(d, qrCodeSize), pageMargin, footerY)
		d.canvas.LinkString(pageMargin, footerY, qrCodeSize, qrCodeSize, options.VerificationURL)
		drawFragments(footerText, pageMargin+qrCodeSize+blockSpacing, footerY+6)
		pageLabel := translate("pdf_page", map[string]any{"Number": pageNumber, "Count": pageCount})
		d.drawRightAlignedText(footerY+6, pageLabel, StyleCaption)
	}
	return nil
}

func (d *Document) drawHeader() {
	const top = pageMargin - 4
	d.drawLogo(pageMargin, top)
	d.drawText(pageMargin+logoSize+8, top+4, productName, Style{Size: 12, Color: colorSummary, IsBold: true})
	d.drawRightAlignedText(top, d.options.Title, StyleValue)
	d.drawRightAlignedText(top+StyleValue.getLineHeight(), d.options.Subtitle, StyleCaption)
	d.drawRule(top + logoSize + 8)
}

// drawRightAlignedText draws one line, and truncates text that would reach the logo.
func (d *Document) drawRightAlignedText(y float64, text string, style Style) {
	const brandWidth = 120
	lines := wrapText(text, style, d.contentWidth-brandWidth)
	if len(lines) == 0 {
		return
	}
	line := lines[0]
	if len(lines) > 1 {
		line += "…"
	}
	d.drawText(pageMargin+d.contentWidth-style.measureText(line), y, line, style)
}

// drawLogo repeats the shapes of assets/logo.svg, whose view box is 72 units wide.
func (d *Document) drawLogo(x, y float64) {
	const unit = logoSize / 72.0
	canvas := d.canvas
	d.fillRectangle(x, y, logoSize, logoSize, 18*unit, TonePrimary.Foreground)
	d.fillRectangle(x+30.5*unit, y+21*unit, 11*unit, 10*unit, 3*unit, colorAccent)
	canvas.Arc(x+36*unit, y+45*unit, 19.5*unit, 20.5*unit, 0, 0, 180, "F")
	d.fillRectangle(x+12*unit, y+46.5*unit, 48*unit, 6*unit, 3*unit, colorSurface)
	canvas.SetDrawColor(colorSummary.Red, colorSummary.Green, colorSummary.Blue)
	canvas.SetLineWidth(3.6 * unit)
	canvas.SetLineCapStyle("round")
	canvas.Line(x+29*unit, y+36.5*unit, x+34*unit, y+41.5*unit)
	canvas.Line(x+34*unit, y+41.5*unit, x+43.5*unit, y+31.5*unit)
}

func (d *Document) registerQRCode() (Image, error) {
	code, err := qr.Encode(d.options.VerificationURL, qr.M, qr.Auto)
	if err != nil {
		return Image{}, fmt.Errorf("encode QR code: %w", err)
	}
	size := code.Bounds().Dx() * pixelsPerModule
	if code, err = barcode.Scale(code, size, size); err != nil {
		return Image{}, fmt.Errorf("scale QR code: %w", err)
	}
	bitmap := image.NewPaletted(code.Bounds(), color.Palette{color.White, color.Black})
	draw.Draw(bitmap, bitmap.Rect, code, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&encoded, bitmap); err != nil {
		return Image{}, fmt.Errorf("encode QR code as PNG: %w", err)
	}
	return d.RegisterImage("qr-code", encoded.Bytes(), qrCodeSize)
}
