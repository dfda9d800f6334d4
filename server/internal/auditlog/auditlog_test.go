package auditlog_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

func readChain(t *testing.T, server *apitest.Server, companyID string) (head model.AuditHead, entries []model.AuditEntry) {
	t.Helper()
	require.NoError(t, server.DB.Where("company_id = ?", companyID).Take(&head).Error)
	require.NoError(t, server.DB.Where("company_id = ?", companyID).Order("sequence").Find(&entries).Error)
	return head, entries
}

func runAsSystem(t *testing.T, server *apitest.Server, companyID string, callback func(*auditlog.Transaction) error) error {
	return auditlog.RunCompanyTransaction(t.Context(), server.DB, server.Clock, model.NewSystemActor(companyID), callback)
}

func TestRunCompanyTransaction_ConcurrentWritesFormOneChain(t *testing.T) {
	server := apitest.NewServer(t)
	server.AdvanceTime(999_999_999 * time.Nanosecond)
	company := server.CreateCompany()
	company.Admin.Header.Set("X-Device", strings.Repeat("Pixel ç", 40))
	initialHead, _ := readChain(t, server, company.ID)

	var writers sync.WaitGroup
	for index := range 30 {
		writers.Go(func() {
			response := company.Admin.Post(company.Path+"/units", apitypes.UnitInput{Name: fmt.Sprint("Unit ", index)})
			assert.Equal(t, http.StatusCreated, response.Status)
		})
	}
	writers.Wait()

	head, entries := readChain(t, server, company.ID)
	previousHash := ""
	for index, entry := range entries {
		expectedHash, err := auditlog.HashEntry(entry, previousHash)
		require.NoError(t, err)
		require.Equal(t, int64(index+1), entry.Sequence)
		require.Equal(t, expectedHash, entry.Hash)
		previousHash = entry.Hash
	}
	assert.Equal(t, initialHead.Sequence+30, head.Sequence)
	assert.Equal(t, previousHash, head.Hash)
	assert.Equal(t, &company.Admin.UserID, entries[len(entries)-1].UserID)
	assert.Contains(t, entries[len(entries)-1].Device, "Pixel ç")
}

func TestRunCompanyTransaction_WithoutEntryKeepsHead(t *testing.T) {
	server := apitest.NewServer(t)
	companyID := server.CreateCompany().ID
	expectedHead, _ := readChain(t, server, companyID)

	require.NoError(t, runAsSystem(t, server, companyID, func(*auditlog.Transaction) error { return nil }))

	head, _ := readChain(t, server, companyID)
	assert.Equal(t, expectedHead, head)
}

func TestRunCompanyTransaction_ErrorRollsBackChangeAndEntry(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	_, expectedEntries := readChain(t, server, company.ID)
	callbackError := errors.New("callback failed")

	err := runAsSystem(t, server, company.ID, func(tx *auditlog.Transaction) error {
		tx.Record(auditlog.Entry{Action: "update", Entity: "company", EntityID: company.ID})
		require.NoError(t, tx.DB.Exec("UPDATE companies SET name = 'Changed' WHERE id = ?", company.ID).Error)
		return callbackError
	})

	require.ErrorIs(t, err, callbackError)
	_, entries := readChain(t, server, company.ID)
	assert.Equal(t, expectedEntries, entries)
	assert.Equal(t, "Acme Metal", apitest.Decode[apitypes.Company](company.Admin.Get(company.Path), http.StatusOK).Name)
}

func TestRunCompanyTransaction_AdvancesReferenceDataSequenceOnlyWhenMarked(t *testing.T) {
	server := apitest.NewServer(t)
	companyID := server.CreateCompany().ID
	for _, isMarked := range []bool{true, false} {
		require.NoError(t, runAsSystem(t, server, companyID, func(tx *auditlog.Transaction) error {
			tx.Record(auditlog.Entry{Action: "update", Entity: "company", EntityID: companyID})
			if isMarked {
				tx.MarkReferenceDataChanged()
			}
			return nil
		}))
	}

	head, entries := readChain(t, server, companyID)
	assert.Equal(t, head.Sequence-1, head.ReferenceDataSequence)
	assert.Nil(t, entries[len(entries)-1].UserID)
}

func TestAuditEntries_HoldNoNameOrAddress(t *testing.T) {
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	company.CreateEmployeeAccount(company.CreateEmployee("Joaquina").ID)

	_, entries := readChain(t, server, company.ID)

	for _, entry := range entries {
		assert.NotRegexp(t, "Joaquina|Eva|Ana|@", entry.Payload)
	}
}

// A changed literal means that stored chains no longer verify.
func TestHashEntry_HasStableFormat(t *testing.T) {
	hash, err := auditlog.HashEntry(model.AuditEntry{
		CompanyID: "c", Sequence: 2, UserID: new("u"), Action: "create", Entity: "unit", EntityID: "e",
		At: apitest.StartTime, Device: "d", Payload: "{}", RowHashes: "[]",
	}, "p")

	require.NoError(t, err)
	assert.Equal(t, model.HashBytes([]byte(`[1,"p","c",2,"u","create","unit","e","2027-03-01T15:00:00Z","d","{}","[]"]`)), hash)
}

func TestHashRow_HashesSortedColumnsWithTimesAsStored(t *testing.T) {
	instant := apitest.StartTime.Add(1_999_999).In(time.FixedZone("", -3*60*60))

	hash, err := auditlog.HashRow(model.AuditRow{Table: "t", ID: "i", Version: 1, Columns: map[string]any{"quantity": 2, "at": &instant}})

	require.NoError(t, err)
	assert.Equal(t, model.HashBytes([]byte(`["t","i",1,{"at":"2027-03-01T15:00:00.001Z","quantity":2}]`)), hash)
}
