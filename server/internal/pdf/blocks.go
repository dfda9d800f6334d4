package pdf

import "slices"

const (
	cardPadding = 10
	cardRadius  = 8
	// minSectionHeight keeps a heading on the page of a table header and its first row.
	minSectionHeight = 100
)

// Field is one entry of a key-value block.
type Field struct {
	Label string
	Value Element
}

// AddHeading starts a section.
func (d *Document) AddHeading(text string) {
	d.y += blockSpacing / 2
	d.ensureSpace(minSectionHeight)
	d.AddElements(Text{text, StyleHeading})
	d.y -= blockSpacing / 2
}

// AddElements stacks elements at the full width of the page.
func (d *Document) AddElements(elements ...Element) {
	for _, part := range Cell(elements).layOut(d, d.contentWidth) {
		d.ensureSpace(part.height)
		part.draw(pageMargin, d.y)
		d.y += part.height
	}
	d.y += blockSpacing
}

// AddCard stacks elements on a tinted card, which continues on the next page when it is too tall.
func (d *Document) AddCard(elements ...Element) {
	const minFragmentCount = 3
	fragments := Cell(elements).layOut(d, d.contentWidth-2*cardPadding)
	for len(fragments) > 0 {
		d.ensureSpace(sumHeights(fragments[:min(minFragmentCount, len(fragments))]) + 2*cardPadding)
		count := max(1, countFittingFragments(fragments, d.maxY-d.y-2*cardPadding))
		height := sumHeights(fragments[:count]) + 2*cardPadding
		d.fillRectangle(pageMargin, d.y, d.contentWidth, height, cardRadius, colorBackground)
		drawFragments(fragments[:count], pageMargin+cardPadding, d.y+cardPadding)
		d.y, fragments = d.y+height+blockSpacing, fragments[count:]
	}
}

// AddFields adds a card with fields in columnCount columns. A row of fields must fit on a page.
func (d *Document) AddFields(columnCount int, fields ...Field) {
	var rows Cell
	for rowFields := range slices.Chunk(fields, columnCount) {
		rows = append(rows, fieldRow{fields: rowFields, columnCount: columnCount, isFirst: len(rows) == 0})
	}
	d.AddCard(rows...)
}

type fieldRow struct {
	fields      []Field
	columnCount int
	isFirst     bool
}

func (r fieldRow) layOut(document *Document, width float64) []fragment {
	marginTop := 7.0
	if r.isFirst {
		marginTop = 0
	}
	columnWidth, height := width/float64(r.columnCount), 0.0
	columns := make([][]fragment, len(r.fields))
	for index, field := range r.fields {
		columns[index] = Cell{Text{field.Label, StyleCaption}, field.Value}.layOut(document, columnWidth-cardPadding)
		height = max(height, sumHeights(columns[index]))
	}
	return []fragment{{marginTop + height, func(x, y float64) {
		for index, column := range columns {
			drawFragments(column, x+float64(index)*columnWidth, y+marginTop)
		}
	}}}
}

func countFittingFragments(fragments []fragment, availableHeight float64) int {
	for index, part := range fragments {
		if availableHeight -= part.height; availableHeight < 0 {
			return index
		}
	}
	return len(fragments)
}
