package pdf

const (
	chartGap  = 10
	barRadius = 2
)

// Bar is one value of a chart. ValueLabel is Value in the document's language.
type Bar struct {
	Label, ValueLabel string
	Value             int
	Color             Color
}

// BarChart has one horizontal bar in each row.
type BarChart []Bar

func (c BarChart) layOut(document *Document, width float64) []fragment {
	const rowHeight, barHeight, valueWidth = 17, 8, 38
	labelWidth := width * 0.5
	trackWidth := width - labelWidth - valueWidth
	fragments := make([]fragment, len(c))
	for index, bar := range c {
		label := Text{bar.Label, StyleBody}.layOut(document, labelWidth)
		fragments[index] = fragment{max(rowHeight, sumHeights(label)), func(x, y float64) {
			drawFragments(label, x, y)
			document.fillRectangle(x+labelWidth, y+2, trackWidth, barHeight, barRadius, ToneNeutral.Tint)
			if bar.Value > 0 {
				document.fillRectangle(x+labelWidth, y+2, getBarLength(c, bar, trackWidth), barHeight, barRadius, bar.Color)
			}
			document.drawCenteredText(x+width-StyleStrong.measureText(bar.ValueLabel)/2, y, bar.ValueLabel, StyleStrong)
		}}
	}
	return fragments
}

// ColumnChart has up to 12 vertical bars. A line feed splits a Label into two lines.
type ColumnChart []Bar

func (c ColumnChart) layOut(document *Document, width float64) []fragment {
	const baseline, labelHeight, maxBarWidth = 130, 22, 26
	style := Style{Size: 6, Color: colorTextSecondary}
	columnWidth := width / float64(len(c))
	barWidth := min(columnWidth*0.66, maxBarWidth)
	return []fragment{{baseline + labelHeight, func(x, y float64) {
		document.fillRectangle(x, y+baseline, width, 0.6, 0, colorBorder)
		for index, bar := range c {
			centerX, height := x+(float64(index)+0.5)*columnWidth, 0.0
			if bar.Value > 0 {
				height = getBarLength(c, bar, baseline-chartGap)
				document.fillRectangle(centerX-barWidth/2, y+baseline-height, barWidth, height, barRadius, bar.Color)
			}
			document.drawCenteredText(centerX, y+baseline-height-chartGap, bar.ValueLabel, style)
			for lineIndex, line := range wrapText(bar.Label, style, columnWidth) {
				document.drawCenteredText(centerX, y+baseline+4+float64(lineIndex)*style.getLineHeight(), line, style)
			}
		}
	}}}
}

// getBarLength scales a positive bar to the largest of bars, and keeps a small one visible.
func getBarLength(bars []Bar, bar Bar, maxLength float64) float64 {
	maxValue := 0
	for _, other := range bars {
		maxValue = max(maxValue, other.Value)
	}
	return max(2*barRadius, maxLength*float64(bar.Value)/float64(maxValue))
}

func (d *Document) drawCenteredText(centerX, y float64, text string, style Style) {
	line := sanitizeText(text)
	d.drawText(centerX-style.measureText(line)/2, y, line, style)
}
