package spreadsheet_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"gearproof/server/internal/civil"
	"gearproof/server/internal/spreadsheet"
)

const sheetName = "Data"

func createSheet(t *testing.T) (*spreadsheet.Workbook, *spreadsheet.Sheet) {
	t.Helper()
	workbook, err := spreadsheet.NewWorkbook()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	sheet, err := workbook.AddSheet(sheetName, []spreadsheet.Column{{Title: "Value", Width: 20}})
	require.NoError(t, err)
	return workbook, sheet
}

func writeAndReopen(t *testing.T, values ...any) *excelize.File {
	t.Helper()
	workbook, sheet := createSheet(t)
	require.NoError(t, sheet.AppendRow(values...))
	var output bytes.Buffer
	require.NoError(t, workbook.Write(&output))
	file, err := excelize.OpenReader(&output)
	require.NoError(t, err)
	return file
}

func TestAppendRow_StoresStringsAsText(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "@SUM(A1)", "007", "<b>João</b> & 🦺"} {
		file := writeAndReopen(t, text)

		value, err := file.GetCellValue(sheetName, "A2")
		require.NoError(t, err)
		require.Equal(t, text, value)
		cellType, err := file.GetCellType(sheetName, "A2")
		require.NoError(t, err)
		require.Equal(t, excelize.CellTypeInlineString, cellType)
	}
}

func TestAppendRow_StoresIntegersAndDatesAsNumbers(t *testing.T) {
	date, err := civil.ParseDate("2027-03-01")
	require.NoError(t, err)

	rows, err := writeAndReopen(t, 1200, nil, date).GetRows(sheetName, excelize.Options{RawCellValue: true})

	require.NoError(t, err)
	require.Equal(t, [][]string{{"Value"}, {"1200", "", "46447"}}, rows)
}

func TestAppendRow_RejectsUnsupportedType(t *testing.T) {
	_, sheet := createSheet(t)

	require.EqualError(t, sheet.AppendRow(new("text")), "value at index 0 has unsupported type *string")
}

func TestAddSheet_FreezesHeader(t *testing.T) {
	panes, err := writeAndReopen(t).GetPanes(sheetName)

	require.NoError(t, err)
	require.True(t, panes.Freeze)
	require.Equal(t, 1, panes.YSplit)
}
