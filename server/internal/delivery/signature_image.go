package delivery

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"

	"gearproof/server/internal/apperror"
)

const (
	maxSignatureByteCount = 512 << 10
	maxSignatureDimension = 2000
	// A pixel with a luminance below inkThreshold counts as ink.
	inkThreshold = 192
	// A signature needs minPixelCount pixels of both ink and background, so a uniform image is blank.
	minPixelCount = 16
)

// normalizeSignature validates an uploaded PNG and re-encodes it as 8-bit grey on white, which
// drops its metadata and is the cheapest format to embed in a PDF.
func normalizeSignature(upload []byte) ([]byte, error) {
	if len(upload) > maxSignatureByteCount {
		return nil, apperror.InvalidField("signature", "signature_too_large")
	}
	config, err := png.DecodeConfig(bytes.NewReader(upload))
	if err != nil {
		return nil, apperror.InvalidField("signature", "signature_invalid")
	}
	if config.Width > maxSignatureDimension || config.Height > maxSignatureDimension {
		return nil, apperror.InvalidField("signature", "signature_too_large")
	}
	source, err := png.Decode(bytes.NewReader(upload))
	if err != nil {
		return nil, apperror.InvalidField("signature", "signature_invalid")
	}
	grey := convertToGrey(source)
	if isBlank(grey) {
		return nil, apperror.InvalidField("signature", "signature_blank")
	}
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	if err := encoder.Encode(&encoded, grey); err != nil {
		return nil, fmt.Errorf("encode signature: %w", err)
	}
	return encoded.Bytes(), nil
}

// convertToGrey composites source over white one RGBA row at a time, because image/draw has fast
// paths only for an RGBA destination.
func convertToGrey(source image.Image) *image.Gray {
	grey := image.NewGray(source.Bounds())
	row := image.NewRGBA(image.Rect(0, 0, grey.Rect.Dx(), 1))
	for y := range grey.Rect.Dy() {
		draw.Draw(row, row.Rect, image.White, image.Point{}, draw.Src)
		draw.Draw(row, row.Rect, source, image.Pt(0, y), draw.Over)
		for x := range grey.Rect.Dx() {
			luminance, _, _ := color.RGBToYCbCr(row.Pix[4*x], row.Pix[4*x+1], row.Pix[4*x+2])
			grey.Pix[y*grey.Stride+x] = luminance
		}
	}
	return grey
}

func isBlank(grey *image.Gray) bool {
	inkCount := 0
	for _, luminance := range grey.Pix {
		if luminance < inkThreshold {
			inkCount++
		}
	}
	return inkCount < minPixelCount || len(grey.Pix)-inkCount < minPixelCount
}
