package export

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSanitizeFileName(t *testing.T) {
	for text, expected := range map[string]string{
		"João D'Ávila":                 "João D'Ávila",
		"Иван Παπάς":                   "Иван Παπάς",
		`../..\a:b*c?"<>|`:             "a b c",
		"two\nlines\u202e.":            "two lines",
		"..":                           "_",
		"nul":                          "nul_",
		"a" + strings.Repeat("é", 199): "a" + strings.Repeat("é", 34),
	} {
		assert.Equal(t, expected, sanitizeFileName(text), "text %q", text)
	}
}
