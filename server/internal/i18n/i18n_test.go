package i18n

import (
	"encoding/json"
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
)

var placeholderPattern = regexp.MustCompile(`{{.*?}}`)

// readPlaceholders returns the sorted placeholders of each message id in locale.
func readPlaceholders(t *testing.T, locale apitypes.Locale) map[string][]string {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+string(locale)+".json")
	require.NoError(t, err)
	placeholdersByID := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]string
		require.NoError(t, json.Unmarshal(content, &messages))
		for id, text := range messages {
			_, isDuplicate := placeholdersByID[id]
			assert.False(t, isDuplicate, "%s repeats the id %s", path, id)
			placeholdersByID[id] = slices.Compact(slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1))))
		}
	}
	return placeholdersByID
}

func TestMessages_HaveSameUniqueIDsAndPlaceholdersInEveryLocale(t *testing.T) {
	expected := readPlaceholders(t, apitypes.LocaleEn)
	require.NotEmpty(t, expected)
	for _, locale := range locales[1:] {
		assert.Equal(t, expected, readPlaceholders(t, locale))
	}
}

func TestMatchLocale(t *testing.T) {
	for header, expected := range map[string]apitypes.Locale{
		"": "en", "de": "en", ";;": "en", "en-US,pt;q=0.5": "en", "pt-BR": "pt-BR", "pt-PT": "pt-BR", "de,pt;q=0.8": "pt-BR",
	} {
		assert.Equal(t, expected, MatchLocale(header), "header %q", header)
	}
}
