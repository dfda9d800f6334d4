package export

import (
	"fmt"

	"gearproof/server/internal/spreadsheet"
)

// maxSheetRowCount is the row limit of XLSX without the header row.
const maxSheetRowCount = 1<<20 - 1

// table appends rows to a sheet, and continues on a numbered sheet when that one is full.
type table struct {
	workbook         *spreadsheet.Workbook
	name             string
	columns          []spreadsheet.Column
	maxSheetRowCount int

	sheet                     *spreadsheet.Sheet
	sheetCount, sheetRowCount int
}

func (t *table) addSheet() (err error) {
	t.sheetCount, t.sheetRowCount = t.sheetCount+1, 0
	name := t.name
	if t.sheetCount > 1 {
		name = fmt.Sprintf("%s %d", t.name, t.sheetCount)
	}
	t.sheet, err = t.workbook.AddSheet(name, t.columns)
	return err
}

func (t *table) appendRow(values ...any) error {
	if t.sheetRowCount == t.maxSheetRowCount {
		if err := t.addSheet(); err != nil {
			return err
		}
	}
	t.sheetRowCount++
	return t.sheet.AppendRow(values...)
}

// getCell returns the value of an optional column, or nil for an empty cell.
func getCell[V any](value *V) any {
	if value == nil {
		return nil
	}
	return *value
}
