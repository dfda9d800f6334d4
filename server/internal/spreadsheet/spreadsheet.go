// Package spreadsheet writes tables as XLSX workbooks, row by row.
package spreadsheet

import (
	"archive/zip"
	"fmt"
	"io"
	"time"

	"github.com/xuri/excelize/v2"

	"gearproof/server/internal/civil"
)

// ContentType is the media type of an XLSX file.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

const headerRowHeight = 34

// Column describes one column of a sheet.
type Column struct {
	Title string
	// Width is in characters.
	Width float64
}

// Workbook is an XLSX file under construction. Large sheets are buffered in temporary files, which
// Close deletes.
type Workbook struct {
	file   *excelize.File
	styles styleIDs
	sheets []*Sheet
}

// Sheet appends rows to one worksheet.
type Sheet struct {
	writer   *excelize.StreamWriter
	styles   styleIDs
	rowCount int
}

// NewWorkbook returns a workbook without sheets. The caller closes it.
func NewWorkbook() (*Workbook, error) {
	file := excelize.NewFile()
	styles, err := registerStyles(file)
	if err != nil {
		return nil, err
	}
	return &Workbook{file: file, styles: styles}, nil
}

// AddSheet appends a sheet with a frozen header row. name is at most 31 characters long and
// contains none of :\/?*[], so it must not be users' text.
func (w *Workbook) AddSheet(name string, columns []Column) (*Sheet, error) {
	writer, err := w.createStreamWriter(name)
	if err != nil {
		return nil, fmt.Errorf("create sheet %q: %w", name, err)
	}
	header := make([]any, len(columns))
	for index, column := range columns {
		header[index] = excelize.Cell{StyleID: w.styles.header, Value: column.Title}
		if err := writer.SetColWidth(index+1, index+1, column.Width); err != nil {
			return nil, fmt.Errorf("set width of column %q: %w", column.Title, err)
		}
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, fmt.Errorf("freeze header of sheet %q: %w", name, err)
	}
	sheet := &Sheet{writer: writer, styles: w.styles}
	w.sheets = append(w.sheets, sheet)
	return sheet, sheet.writeRow(header, excelize.RowOpts{Height: headerRowHeight})
}

func (w *Workbook) createStreamWriter(name string) (writer *excelize.StreamWriter, err error) {
	if len(w.sheets) == 0 {
		// A new file already has one sheet.
		err = w.file.SetSheetName(w.file.GetSheetName(0), name)
	} else {
		_, err = w.file.NewSheet(name)
	}
	if err != nil {
		return nil, err
	}
	return w.file.NewStreamWriter(name)
}

// Write ends every sheet and writes the file to output. Call it once.
func (w *Workbook) Write(output io.Writer) error {
	for _, sheet := range w.sheets {
		if err := sheet.writer.Flush(); err != nil {
			return fmt.Errorf("flush sheet %q: %w", sheet.writer.Sheet, err)
		}
	}
	// By default excelize assembles the whole file in memory before it writes any of it.
	w.file.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	if err := w.file.Write(io.Discard); err != nil {
		return fmt.Errorf("write workbook: %w", err)
	}
	return nil
}

// Close deletes the workbook's temporary files.
func (w *Workbook) Close() error {
	return w.file.Close()
}

// AppendRow adds a row of string, int and civil.Date values; nil leaves a cell empty. A string is
// stored as text in a text-formatted cell, so it is never evaluated, even after the cell is edited.
func (s *Sheet) AppendRow(values ...any) error {
	cells := make([]any, len(values))
	for index, value := range values {
		switch typedValue := value.(type) {
		case nil:
		case string:
			cells[index] = excelize.Cell{StyleID: s.styles.text, Value: typedValue}
		case int:
			cells[index] = excelize.Cell{StyleID: s.styles.integer, Value: typedValue}
		case civil.Date:
			cells[index] = excelize.Cell{StyleID: s.styles.date, Value: typedValue.GetStartTime(time.UTC)}
		default:
			return fmt.Errorf("value at index %d has unsupported type %T", index, value)
		}
	}
	return s.writeRow(cells)
}

func (s *Sheet) writeRow(cells []any, options ...excelize.RowOpts) error {
	s.rowCount++
	if err := s.writer.SetRow(fmt.Sprintf("A%d", s.rowCount), cells, options...); err != nil {
		return fmt.Errorf("write row %d of sheet %q: %w", s.rowCount, s.writer.Sheet, err)
	}
	return nil
}
