package export

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"gearproof/server/internal/spreadsheet"
)

func TestTable_ContinuesFullSheetOnNumberedSheet(t *testing.T) {
	workbook, err := spreadsheet.NewWorkbook()
	require.NoError(t, err)
	defer workbook.Close()
	lines := table{workbook: workbook, name: "Lines", columns: []spreadsheet.Column{{Title: "Item", Width: 10}}, maxSheetRowCount: 2}
	require.NoError(t, lines.addSheet())

	for _, item := range []string{"Boots", "Gloves", "Helmet"} {
		require.NoError(t, lines.appendRow(item))
	}

	var content bytes.Buffer
	require.NoError(t, workbook.Write(&content))
	file, err := excelize.OpenReader(&content)
	require.NoError(t, err)
	defer file.Close()
	for sheet, expected := range map[string][][]string{"Lines": {{"Item"}, {"Boots"}, {"Gloves"}}, "Lines 2": {{"Item"}, {"Helmet"}}} {
		rows, err := file.GetRows(sheet)
		require.NoError(t, err)
		assert.Equal(t, expected, rows)
	}
}
