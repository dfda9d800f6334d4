package auditverification_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

func TestVerify_ReturnsCountsAndHead(t *testing.T) {
	f := newFixture(t)
	var head model.AuditHead
	require.NoError(t, f.server.DB.Take(&head, "company_id = ?", f.ID).Error)

	assert.Equal(t, apitypes.AuditVerification{
		State: "passed", ProgressPercent: 100, EntryCount: 6, RecordCount: 3, FileCount: 1,
		Head: apitypes.AuditChainHead{Sequence: 6, Hash: head.Hash}, CheckedAt: apitest.StartTime,
	}, verifyCompany(f.Company))
}

func TestVerify_PassesAfterEveryKindOfWrite(t *testing.T) {
	company := apitest.NewSerialServer(t).CreateCompany()
	company.RunEveryWrite()

	result := verifyCompany(company)

	assert.Nil(t, result.Problem)
	assert.Equal(t, 6, result.FileCount)
}

func TestVerify_CoversEachRecordAndEntryOnceAcrossBatches(t *testing.T) {
	f := newFixture(t)
	for range 100 {
		f.CreateStatusChange(f.CreateEmployee("Maria").ID, "on_leave", "2027-03-01")
	}
	actor := model.NewSystemActor(f.ID)
	require.NoError(t, auditlog.RunCompanyTransaction(t.Context(), f.server.DB, f.server.Clock, actor, func(tx *auditlog.Transaction) error {
		for range 1000 {
			tx.Record(auditlog.Entry{Action: "update_alerts", Entity: "company", EntityID: f.ID})
		}
		return nil
	}))

	var result apitypes.AuditVerification
	var percents []int
	for result.ProgressPercent < 100 {
		var err error
		result, err = f.newSingleBatchVerifier().VerifyStep(t.Context(), actor, result.NextCursor)
		require.NoError(t, err)
		percents = append(percents, result.ProgressPercent)
	}

	assert.Equal(t, []int{16, 33, 50, 66, 83, 100}, percents)
	assert.Equal(t, []any{apitypes.AuditVerificationStatePassed, int64(1206), 103}, []any{result.State, result.EntryCount, result.RecordCount})
}

func TestVerify_PassesDuringConcurrentWrites(t *testing.T) {
	f := newFixture(t)
	writesDone := make(chan struct{})
	go func() {
		defer close(writesDone)
		for line, index := f.line, 0; index < 30; index++ {
			line = f.CreateDelivery(f.delivery.EmployeeID, apitest.NewReplacementInput(line)).Lines[0]
		}
	}()

	for isWriting := true; isWriting; {
		select {
		case <-writesDone:
			isWriting = false
		default:
		}
		result, err := f.newSingleBatchVerifier().VerifyAll(t.Context(), model.NewSystemActor(f.ID))
		assert.NoError(t, err)
		assert.Nil(t, result.Problem)
	}
}

func TestVerify_RejectsInvalidCursor(t *testing.T) {
	f := newFixture(t)

	for _, cursor := range []string{"x", database.EncodeCursor(object{"Stage": 9}), database.EncodeCursor(object{"Problem": object{}})} {
		f.Admin.Get(f.Path + "/audit-log/verification?cursor=" + cursor).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestVerifyCompanies_PrintsResultOfIntactCompany(t *testing.T) {
	f := newFixture(t)
	var output strings.Builder

	require.NoError(t, f.newSingleBatchVerifier().VerifyCompanies(t.Context(), f.ID, &output))

	assert.Regexp(t, "^"+f.ID+" passed: entries=6 records=3 files=1 head=6:[0-9a-f]{64}\n$", output.String())
}

func TestVerifyCompanies_FailsAndPrintsBadRecord(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("DELETE FROM delivery_lines WHERE id = ?", f.line.ID)
	var output strings.Builder

	err := f.newSingleBatchVerifier().VerifyCompanies(t.Context(), f.ID, &output)

	require.EqualError(t, err, "verification failed for 1 of 1 companies")
	assert.Equal(t, fmt.Sprintf("%s FAILED: record_deleted delivery_line=%s sequence=6 %q\n",
		f.ID, f.line.ID, "An item delivered to João Pereira was deleted outside Gearproof."), output.String())
}

func TestVerifyCompanies_FailsForUnknownCompany(t *testing.T) {
	f := newFixture(t)

	assert.ErrorContains(t, f.newSingleBatchVerifier().VerifyCompanies(t.Context(), model.NewID(), t.Output()), "does not exist")
}
