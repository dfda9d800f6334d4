package auditverification_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditverification"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company whose last entry, with sequence 6, is a signed delivery of three gloves.
type fixture struct {
	*apitest.Company

	t        *testing.T
	server   *apitest.Server
	delivery apitypes.Delivery
	line     apitypes.DeliveryLine
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	delivery := company.CreateSignedDelivery(company.CreateEmployee("João Pereira").ID,
		apitest.NewLineInput(company.CreateItem().ID, object{"quantity": 3}))
	return fixture{Company: company, t: t, server: server, delivery: delivery, line: delivery.Lines[0]}
}

func verifyCompany(company *apitest.Company) apitypes.AuditVerification {
	for path := company.Path + "/audit-log/verification"; ; {
		result := apitest.Decode[apitypes.AuditVerification](company.Admin.Get(path), http.StatusOK)
		if result.NextCursor == nil {
			return result
		}
		path = company.Path + "/audit-log/verification?cursor=" + *result.NextCursor
	}
}

// newSingleBatchVerifier returns a service that verifies one batch in each step.
func (f fixture) newSingleBatchVerifier() *auditverification.Service {
	return &auditverification.Service{DB: f.server.DB, Clock: f.server.Clock, Files: f.server.Files}
}

// executeSQL runs statement, which must end with a WHERE clause, on the rows of the company.
func (f fixture) executeSQL(statement string, arguments ...any) {
	f.t.Helper()
	result := f.server.DB.Exec(statement+" AND company_id = ?", append(arguments, f.ID)...)
	require.NoError(f.t, result.Error)
	require.NotZero(f.t, result.RowsAffected)
}

func (f fixture) getFilePath(hash string) string {
	return filepath.Join(f.server.FilesDirectory, f.ID, hash[:2], hash)
}

func (f fixture) requireProblem(
	expectedKind apitypes.AuditProblemKind, expectedType apitypes.AuditRecordType, expectedID string,
) apitypes.AuditProblem {
	f.t.Helper()
	result := verifyCompany(f.Company)
	require.Equal(f.t, apitypes.AuditVerificationStateFailed, result.State)
	problem := *result.Problem
	require.Equal(f.t, []any{expectedKind, expectedType, expectedID}, []any{problem.Kind, problem.RecordType, problem.RecordID})
	require.NotContains(f.t, problem.Description, "audit_")
	return problem
}
