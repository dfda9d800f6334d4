package auditverification_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/model"
)

func TestVerify_NamesEditedEntry(t *testing.T) {
	for _, assignment := range []string{"at = '2027-01-01'", "user_id = NULL", "payload = '{'", "row_hashes = '['"} {
		t.Run(assignment, func(t *testing.T) {
			f := newFixture(t)
			f.executeSQL("UPDATE audit_entries SET " + assignment + " WHERE sequence = 6")

			f.requireProblem("entry_modified", "audit_entry", "6")
		})
	}
}

func TestVerify_NamesRemovedEntry(t *testing.T) {
	for _, sequence := range []string{"1", "4", "6"} {
		t.Run(sequence, func(t *testing.T) {
			f := newFixture(t)
			f.executeSQL("DELETE FROM audit_entries WHERE sequence = ?", sequence)

			f.requireProblem("entry_missing", "audit_entry", sequence)
		})
	}
}

func TestVerify_NamesEntryInsertedBeforeTheFirst(t *testing.T) {
	f := newFixture(t)
	var entry model.AuditEntry
	require.NoError(t, f.server.DB.Take(&entry, "company_id = ? AND sequence = 6", f.ID).Error)
	entry.Sequence = -1
	require.NoError(t, f.server.DB.Create(&entry).Error)

	f.requireProblem("entry_modified", "audit_entry", "-1")
}

func TestVerify_ReportsHeadThatDiffersFromLastEntry(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE audit_heads SET hash = ? WHERE sequence = 6", model.HashBytes(nil))

	f.requireProblem("head_mismatch", "audit_entry", "6")
}
