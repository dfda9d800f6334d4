package document_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListDocuments_SearchesAndFilters(t *testing.T) {
	f := newFixture(t)
	employeeID, itemID := f.CreateEmployee("João").ID, f.CreateItem().ID
	f.CreateDocument(object{"title": "Avaliação de risco", "type": "risk_assessment", "unitId": f.UnitID})
	f.CreateDocument(object{"title": "Height training", "employeeId": employeeID})
	f.CreateDocument(object{"title": "100% cotton", "type": "certificate", "ppeItemId": itemID})
	f.CreateDocument(object{"title": "Policy"})

	for rawQuery, expectedTitles := range map[string][]string{
		"query=RISCO+avaliacao":       {"Avaliação de risco"},
		"query=joao+height":           {"Height training"},
		"query=joao+policy":           nil,
		"query=joao&type=certificate": nil,
		"query=%25":                   {"100% cotton"},
		"type=certificate":            {"100% cotton"},
		"ownerKind=company":           {"Policy"},
		"unitId=" + f.UnitID:          {"Avaliação de risco"},
		"employeeId=" + employeeID:    {"Height training"},
		"ppeItemId=" + itemID:         {"100% cotton"},
	} {
		assert.Equal(t, expectedTitles, f.listTitles(rawQuery), rawQuery)
	}
}

func TestListDocuments_PagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"title": "First"})
	f.server.AdvanceTime(time.Second)
	f.CreateDocument(object{"title": "Second"})
	f.CreateDocument(object{"title": "Third"})

	cursor := f.listDocuments("limit=1").NextCursor

	require.NotNil(t, cursor)
	assert.Equal(t, []string{"Third"}, f.listTitles("limit=1"))
	assert.Equal(t, []string{"Second", "First"}, f.listTitles("cursor="+*cursor))
}

func TestListDocuments_SeparatesArchivedUntilRestored(t *testing.T) {
	f := newFixture(t)

	document := f.UpdateDocument(f.CreateDocument(), object{"archived": true})
	assert.Empty(t, f.listTitles(""))
	assert.Equal(t, []string{"Fire drill"}, f.listTitles("archived=true"))

	f.UpdateDocument(document, object{"archived": false})
	assert.Equal(t, []string{"Fire drill"}, f.listTitles(""))
}
