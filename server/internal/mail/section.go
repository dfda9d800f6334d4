package mail

import (
	"fmt"
	"strings"
)

// Section is a titled group of lists. Every text in it is already translated, and is escaped on rendering.
type Section struct {
	Title string
	Lists []List
}

// List is a count with some or none of the counted rows.
type List struct {
	Title    string
	Count    int
	IsUrgent bool
	Rows     []Row
	// Footer follows the rows when it is not empty.
	Footer string
}

// Row is one entry of a List.
type Row struct {
	Title, Detail string
}

func (s Section) renderText() string {
	lines := []string{"== " + collapseWhitespace(s.Title) + " =="}
	for _, list := range s.Lists {
		lines = append(lines, fmt.Sprintf("%s: %d", list.Title, list.Count))
		for _, row := range list.Rows {
			lines = append(lines, "  - "+collapseWhitespace(row.Title+": "+row.Detail))
		}
		if list.Footer != "" {
			lines = append(lines, "  "+list.Footer)
		}
	}
	return strings.Join(lines, "\n")
}

// collapseWhitespace keeps text on one line, whatever a user typed into it.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
