package audittrail_test

import (
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
)

var (
	entryLiteralPattern = regexp.MustCompile(`Action:\s*(?:"(\w+)"|\w+),\s*Entity:\s*"(\w+)"`)
	// unresolvedPattern matches a message id, a missing value or an id in place of a name.
	unresolvedPattern = regexp.MustCompile(`audit_|<no value>|  |^ | $|[0-9a-f]{8}-`)
)

func TestSentences_ExistForEveryWriteInEveryLocale(t *testing.T) {
	company := apitest.NewSerialServer(t).CreateCompany()
	company.RunEveryWrite()

	descriptions := listDescriptions(company, "limit=200")
	company.Admin.Header.Set("Accept-Language", "pt-BR")
	translations := listDescriptions(company, "limit=200")

	for index, description := range descriptions {
		assert.NotRegexp(t, unresolvedPattern, description)
		assert.NotRegexp(t, unresolvedPattern, translations[index])
		assert.NotEqual(t, description, translations[index])
	}
	assert.Subset(t, descriptions, []string{
		"Ana Admin recorded 1 item that João Pereira already had",
		"Ana Admin recorded the return of 2 × Gloves from João Pereira",
		"Ana Admin scheduled the change of João Pereira to Terminated for 5 Mar 2027",
		"Gearproof applied the scheduled change of João Pereira to Terminated",
		"João Pereira signed for a delivery through a link",
		"Ana Admin invited João Pereira",
		"Ana Admin added a version of the document Fire drill",
	})
	assert.Contains(t, translations, "Ana Admin entregou 3 itens a João Pereira")
}

// An action that reaches its entry through a parameter is matched by its entity only.
func TestRunEveryWrite_RecordsEachEntryInTheSources(t *testing.T) {
	company := apitest.NewSerialServer(t).CreateCompany()
	company.RunEveryWrite()
	recordedPairs := map[string]bool{}
	for _, entry := range listEntries(company, "limit=200").Items {
		recordedPairs[string(entry.Entity)+" "+entry.Action], recordedPairs[string(entry.Entity)+" "] = true, true
	}

	paths, err := filepath.Glob("../*/*.go")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		if strings.HasSuffix(path, "_test.go") {
			continue
		}
		source, err := os.ReadFile(path)
		require.NoError(t, err)
		matches := entryLiteralPattern.FindAllStringSubmatch(string(source), -1)
		assert.Len(t, matches, strings.Count(string(source), "auditlog.Entry{"), "entry literals in %s", path)
		for _, match := range matches {
			assert.True(t, recordedPairs[match[2]+" "+match[1]], "RunEveryWrite lacks %s of %s", match[0], path)
		}
	}
}
