package spreadsheet

import (
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

// Built-in number formats, which a spreadsheet application displays in its user's locale.
const (
	groupedIntegerFormat = 3
	shortDateFormat      = 14
	textFormat           = 49
)

type styleIDs struct {
	header, text, integer, date int
}

func registerStyles(file *excelize.File) (styleIDs, error) {
	header, headerErr := file.NewStyle(&excelize.Style{
		Font:      &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"17639F"}},
		Alignment: &excelize.Alignment{Horizontal: "center", Vertical: "center", WrapText: true},
	})
	text, textErr := file.NewStyle(&excelize.Style{NumFmt: textFormat, Alignment: &excelize.Alignment{WrapText: true}})
	integer, integerErr := file.NewStyle(&excelize.Style{NumFmt: groupedIntegerFormat})
	date, dateErr := file.NewStyle(&excelize.Style{NumFmt: shortDateFormat})
	if err := errors.Join(headerErr, textErr, integerErr, dateErr); err != nil {
		return styleIDs{}, fmt.Errorf("register cell styles: %w", err)
	}
	return styleIDs{header: header, text: text, integer: integer, date: date}, nil
}
