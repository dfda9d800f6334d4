// Package pdftest reads the text of rendered PDFs for tests.
package pdftest

import (
	"bytes"
	"encoding/binary"
	"strings"
	"testing"

	pdfreader "github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"
)

// ReadPages returns the text of each page in drawing order, with a space between printed lines.
func ReadPages(t *testing.T, content []byte) []string {
	t.Helper()
	reader, err := pdfreader.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	pages := make([]string, reader.NumPage())
	for index := range pages {
		var lines []string
		pdfreader.Interpret(reader.Page(index+1).V.Key("Contents"), func(stack *pdfreader.Stack, operator string) {
			if operator == "Tj" {
				lines = append(lines, decodeText([]byte(stack.Pop().RawString())))
			}
		})
		pages[index] = strings.Join(lines, " ")
	}
	return pages
}

// ReadText returns the text of all pages.
func ReadText(t *testing.T, content []byte) string {
	t.Helper()
	return strings.Join(ReadPages(t, content), " ")
}

// decodeText reads the big-endian code points that fpdf writes. The reader's own decoder drops the
// high byte of fpdf's identity mapping.
func decodeText(encoded []byte) string {
	var text strings.Builder
	for ; len(encoded) >= 2; encoded = encoded[2:] {
		text.WriteRune(rune(binary.BigEndian.Uint16(encoded)))
	}
	return text.String()
}
