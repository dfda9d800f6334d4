package pdf

const panelPadding = 14

// Columns places cells side by side in equal widths. It must fit on a page.
type Columns []Element

func (c Columns) layOut(document *Document, width float64) []fragment {
	columnWidth := (width+chartGap)/float64(len(c)) - chartGap
	band := make(tableBand, len(c))
	for index, element := range c {
		band[index].fragments = element.layOut(document, columnWidth)
	}
	return []fragment{{band.getHeight(), func(x, y float64) {
		for index, cell := range band {
			drawFragments(cell.fragments, x+float64(index)*(columnWidth+chartGap), y)
		}
	}}}
}

// Panel is an outlined box with a title. It must fit on a page.
type Panel struct {
	Title   Text
	Content Element
	// Spacing separates Title from Content.
	Spacing   float64
	MinHeight float64
}

func (p Panel) layOut(document *Document, width float64) []fragment {
	const padding, borderWidth = 11, 0.7
	title, content := p.Title.layOut(document, width-2*padding), p.Content.layOut(document, width-2*padding)
	contentTop := padding + sumHeights(title) + p.Spacing
	height := max(p.MinHeight, contentTop+sumHeights(content)+padding)
	return []fragment{{height, func(x, y float64) {
		document.fillRectangle(x, y, width, height, cardRadius, colorBorder)
		document.fillRectangle(x+borderWidth, y+borderWidth, width-2*borderWidth, height-2*borderWidth, cardRadius-borderWidth, colorSurface)
		drawFragments(title, x+padding, y+padding)
		drawFragments(content, x+padding, y+contentTop)
	}}}
}

// RingBanner is the app's dark summary card: a progress ring beside a title and its details.
type RingBanner struct {
	// Ratio is the filled part of the ring, from 0 to 1.
	Ratio                    float64
	RingLabel, Title, Detail string
}

func (b RingBanner) layOut(document *Document, width float64) []fragment {
	const radius, lineWidth = 34, 9
	return layOutBanner(document, width, colorSummary, 2*radius+lineWidth, Cell{
		Text{b.Title, Style{Size: 14, Color: colorSurface, IsBold: true}},
		Text{b.Detail, Style{Size: 9.5, Color: TonePrimary.Tint}},
	}, func(centerX, centerY float64) {
		document.setStroke(TonePrimary.Foreground, lineWidth)
		document.canvas.Circle(centerX, centerY, radius, "D")
		if b.Ratio > 0 {
			document.setStroke(colorAccent, lineWidth)
			document.canvas.Arc(centerX, centerY, radius, radius, 0, 90-360*b.Ratio, 90, "D")
		}
		style := Style{Size: 16, Color: colorSurface, IsBold: true}
		document.drawCenteredText(centerX, centerY-style.getLineHeight()/2, b.RingLabel, style)
	})
}

// SuccessBanner is a check mark beside a title and its details.
type SuccessBanner struct{ Title, Detail string }

func (b SuccessBanner) layOut(document *Document, width float64) []fragment {
	const size = 40
	return layOutBanner(document, width, ToneSuccess.Tint, size, Cell{
		Text{b.Title, Style{Size: 14, Color: ToneSuccess.Foreground, IsBold: true}},
		Text{b.Detail, StyleBody},
	}, func(centerX, centerY float64) {
		document.fillRectangle(centerX-size/2, centerY-size/2, size, size, size/2, ToneSuccess.Foreground)
		document.setStroke(colorSurface, 3.4)
		document.canvas.Line(centerX-9, centerY+1, centerX-3, centerY+7)
		document.canvas.Line(centerX-3, centerY+7, centerX+9, centerY-6)
	})
}

func layOutBanner(
	document *Document, width float64, color Color, iconSize float64, text Cell, drawIcon func(centerX, centerY float64),
) []fragment {
	textLeft := iconSize + 2.5*panelPadding
	lines := text.layOut(document, width-textLeft-panelPadding)
	height := max(iconSize, sumHeights(lines)) + 2*panelPadding
	return []fragment{{height, func(x, y float64) {
		document.fillRectangle(x, y, width, height, cardRadius, color)
		drawIcon(x+1.25*panelPadding+iconSize/2, y+height/2)
		drawFragments(lines, x+textLeft, y+(height-sumHeights(lines))/2)
	}}}
}

func (d *Document) setStroke(color Color, width float64) {
	d.canvas.SetDrawColor(color.Red, color.Green, color.Blue)
	d.canvas.SetLineWidth(width)
	d.canvas.SetLineCapStyle("round")
}
