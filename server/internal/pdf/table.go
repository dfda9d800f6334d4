package pdf

const (
	cellPadding = 5
	markerWidth = 2.5
)

var styleTableHeader = Style{Size: 7.5, Color: colorSurface, IsBold: true}

// Column is a column of a table. The columns share the page in proportion to Weight.
type Column struct {
	Title  string
	Weight float64
}

// Row is a row of a table.
type Row struct {
	// Cells has at most one entry per column.
	Cells []Cell
	// Note spans all columns below Cells.
	Note Cell
	// Tone tints the row and marks its left edge.
	Tone *Tone
}

// tableBand is a set of cells that are side by side, laid out at their x coordinates.
type tableBand []tableCell

type tableCell struct {
	x         float64
	fragments []fragment
}

// AddTable adds rows under a header that repeats on each page. A row moves to the next page
// whole, unless it is taller than half a page.
func (d *Document) AddTable(columns []Column, rows []Row) {
	titles := make([]Cell, len(columns))
	for index, column := range columns {
		titles[index] = Cell{Text{column.Title, styleTableHeader}}
	}
	header := d.layOutBand(columns, titles)
	headerHeight := header.getHeight() + 2*cellPadding
	drawHeader := func() {
		d.fillRectangle(pageMargin, d.y, d.contentWidth, headerHeight, 0, colorSummary)
		header.draw(d.y + cellPadding)
		d.y += headerHeight
	}
	for index, row := range rows {
		cells := d.layOutBand(columns, row.Cells)
		note := d.layOutBand([]Column{{Weight: 1}}, []Cell{row.Note})
		requiredHeight := min(cells.getHeight()+note.getHeight()+3*cellPadding, d.maxY/2)
		if index == 0 || d.y+requiredHeight > d.maxY {
			d.ensureSpace(headerHeight + requiredHeight)
			drawHeader()
		}
		d.drawBand(cells, row.Tone, cellPadding, drawHeader)
		d.drawBand(note, row.Tone, 0, drawHeader)
		d.drawRule(d.y - 0.6)
	}
	d.y += blockSpacing
}

func (d *Document) layOutBand(columns []Column, cells []Cell) tableBand {
	totalWeight := 0.0
	for _, column := range columns {
		totalWeight += column.Weight
	}
	band, x := make(tableBand, len(cells)), pageMargin+markerWidth
	for index, cell := range cells {
		width := (d.contentWidth - markerWidth) * columns[index].Weight / totalWeight
		band[index] = tableCell{x: x + cellPadding, fragments: cell.layOut(d, width-1.5*cellPadding)}
		x += width
	}
	return band
}

// drawBand consumes band, and calls drawHeader on each page that it starts.
func (d *Document) drawBand(band tableBand, tone *Tone, paddingTop float64, drawHeader func()) {
	for band.getHeight() > 0 {
		pagePart := band.takeFragments(d.maxY - d.y - paddingTop - cellPadding)
		if pagePart.getHeight() > 0 {
			height := paddingTop + pagePart.getHeight() + cellPadding
			if tone != nil {
				d.fillRectangle(pageMargin, d.y, d.contentWidth, height, 0, tone.Tint)
				d.fillRectangle(pageMargin, d.y, markerWidth, height, 0, tone.Foreground)
			}
			pagePart.draw(d.y + paddingTop)
			d.y += height
		}
		if band.getHeight() > 0 {
			d.addPage()
			drawHeader()
			paddingTop = cellPadding
		}
	}
}

// takeFragments removes and returns the leading fragments of each cell that fit availableHeight.
func (b tableBand) takeFragments(availableHeight float64) tableBand {
	taken := make(tableBand, len(b))
	for index, cell := range b {
		count := countFittingFragments(cell.fragments, availableHeight)
		taken[index], b[index].fragments = tableCell{x: cell.x, fragments: cell.fragments[:count]}, cell.fragments[count:]
	}
	return taken
}

func (b tableBand) getHeight() float64 {
	height := 0.0
	for _, cell := range b {
		height = max(height, sumHeights(cell.fragments))
	}
	return height
}

func (b tableBand) draw(y float64) {
	for _, cell := range b {
		drawFragments(cell.fragments, cell.x, y)
	}
}
