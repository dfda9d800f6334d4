package pdf_test

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/pdf"
	"gearproof/server/internal/pdftest"
)

func renderPages(t *testing.T, addContent func(document *pdf.Document)) []string {
	document := pdf.NewDocument(pdf.Options{Title: "Test", Locale: apitypes.LocaleEn, VerificationURL: "https://example.com/verify/A"})
	addContent(document)
	content, err := document.Render()
	require.NoError(t, err)
	return pdftest.ReadPages(t, content)
}

func renderText(t *testing.T, value string) []string {
	return renderPages(t, func(document *pdf.Document) { document.AddCard(newCell(value)) })
}

func newCell(value string) pdf.Cell {
	return pdf.Cell{pdf.Text{Value: value, Style: pdf.StyleBody}}
}

func TestText_PrintsSupportedScriptsAndReplacesOthers(t *testing.T) {
	for input, expected := range map[string]string{
		"João Łukasz Nguyễn Şahin": "João Łukasz Nguyễn Şahin",
		"Ελένη Жукова Їжак":        "Ελένη Жукова Їжак",
		"Joa\u0303o":               "João",
		"a王b😀c\x00d\xffe":          "a□b□c□d□e",
		"a\tb\u202Ec (d) \\ {nb}":  "a bc (d) \\ {nb}",
	} {
		assert.Contains(t, renderText(t, input)[0], expected)
	}
}

func TestText_AcceptsEveryCharacter(t *testing.T) {
	var text strings.Builder
	for character := range rune(0x10100) {
		text.WriteRune(character)
	}
	text.WriteRune(unicode.MaxRune)

	pages := renderText(t, text.String()+" end")

	assert.Contains(t, pages[len(pages)-1], "end")
}

func TestAddTable_RepeatsHeaderOnNumberedPages(t *testing.T) {
	rows := make([]pdf.Row, 100)
	for index := range rows {
		rows[index].Cells = []pdf.Cell{newCell("Gloves")}
	}

	pages := renderPages(t, func(document *pdf.Document) { document.AddTable([]pdf.Column{{Title: "Item", Weight: 1}}, rows) })

	require.Len(t, pages, 4)
	for index, page := range pages {
		assert.True(t, strings.HasPrefix(page, "Item Gloves"))
		assert.Contains(t, page, fmt.Sprintf("Page %d of 4", index+1))
	}
}

func TestAddTable_ContinuesRowThatIsTallerThanPage(t *testing.T) {
	row := pdf.Row{Cells: []pdf.Cell{newCell(strings.Repeat("word\n", 150))}, Note: newCell(strings.Repeat("Ж", 2000))}

	pages := renderPages(t, func(document *pdf.Document) {
		document.AddTable([]pdf.Column{{Title: "Item", Weight: 1}}, []pdf.Row{row})
	})

	assert.Greater(t, len(pages), 2)
	assert.Equal(t, 150, strings.Count(strings.Join(pages, ""), "word"))
	assert.Equal(t, 2000, strings.Count(strings.Join(pages, ""), "Ж"))
}

func TestRender_SupportsConcurrentDocuments(t *testing.T) {
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Contains(t, renderText(t, "Conceição")[0], "Conceição") })
	}
	group.Wait()
}
