package export_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestExports_RefuseTechnician(t *testing.T) {
	f := newFixture(t)
	exportID, technician := f.QueueExport(apitest.NewExportInput()).ID, f.CreateTechnician()
	f.BuildExport(exportID)

	technician.Post(f.Path+"/exports", apitest.NewExportInput()).RequireError(http.StatusForbidden, "forbidden")
	for _, path := range []string{"/exports", "/exports/" + exportID, "/exports/" + exportID + "/file"} {
		technician.Get(f.Path+path).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestCreateExport_RecordsAuditEntry(t *testing.T) {
	f := newFixture(t)

	created := f.QueueExport(apitest.NewExportInput())

	var entry model.AuditEntry
	require.NoError(t, f.server.DB.Take(&entry, "company_id = ? AND entity = 'audit_export'", f.ID).Error)
	assert.Equal(t, created.ID, entry.EntityID)
	assert.Equal(t, &f.Admin.UserID, entry.UserID)
	assert.JSONEq(t, `{"unitIds":[],"employeeId":null,"fromDate":"2027-01-01","toDate":"2027-12-31","includeStatusReasons":false}`, entry.Payload)
}

func TestCreateExport_IsIdempotent(t *testing.T) {
	f := newFixture(t)
	input := apitest.NewExportInput()
	expected := f.QueueExport(input)

	assert.Equal(t, expected, apitest.Decode[apitypes.AuditExport](f.Admin.Post(f.Path+"/exports", input), http.StatusOK))
	f.Admin.Post(f.Path+"/exports", apitest.Merge(input, object{"includeStatusReasons": true})).RequireError(http.StatusConflict, "id_conflict")
}

func TestCreateExport_LimitsUnfinishedExports(t *testing.T) {
	f := newFixture(t)
	first := f.QueueExport(apitest.NewExportInput())
	f.QueueExport(apitest.NewExportInput())
	f.QueueExport(apitest.NewExportInput())

	f.postExport().RequireError(http.StatusUnprocessableEntity, "export_queue_full")
	f.BuildExport(first.ID)
	f.postExport().RequireStatus(http.StatusCreated)
}

func TestCreateExport_RejectsReversedPeriod(t *testing.T) {
	newFixture(t).postExport(object{"toDate": "2026-12-31"}).RequireError(http.StatusUnprocessableEntity, "scope_period_reversed")
}

func TestCreateExport_BuildsForArchivedCompany(t *testing.T) {
	f := newFixture(t)
	f.createEmployee("João", "1", f.UnitID)
	f.Admin.Patch(f.Path, object{"archived": true}).RequireStatus(http.StatusOK)

	assert.Contains(t, f.buildArchive(apitest.NewExportInput()), "PPE files/Plant 1/João - 1.pdf")
}

func TestListExports_PagesNewestFirstWithScopeNames(t *testing.T) {
	f := newFixture(t)
	f.QueueExport(apitest.NewExportInput(object{"unitIds": []string{f.UnitID}}))
	f.QueueExport(apitest.NewExportInput(object{"employeeId": f.CreateEmployee("João").ID}))

	first := apitest.Decode[apitypes.AuditExportList](f.Admin.Get(f.Path+"/exports?limit=1"), http.StatusOK)
	second := apitest.Decode[apitypes.AuditExportList](f.Admin.Get(f.Path+"/exports?limit=1&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, new("João"), first.Items[0].EmployeeName)
	assert.Equal(t, []string{"Plant 1"}, second.Items[0].UnitNames)
	assert.Nil(t, second.NextCursor)
}

func TestGetExport_DescribesCompletedFile(t *testing.T) {
	f := newFixture(t)
	f.CreateEmployee("João")
	exportID := f.QueueExport(apitest.NewExportInput()).ID

	f.BuildExport(exportID)

	completed, response := f.getExport(exportID), f.download(exportID)
	assert.Equal(t, apitypes.AuditExportStateCompleted, completed.State)
	assert.Equal(t, 100, completed.ProgressPercent)
	assert.Equal(t, new(1), completed.EmployeeCount)
	assert.Equal(t, new(len(response.Body)), completed.ByteCount)
	assert.Equal(t, new(model.HashBytes(response.Body)), completed.Sha256)
	assert.Contains(t, response.Header.Get("Content-Disposition"), "audit-pack-2027-01-01-to-2027-12-31.zip")
}

func TestGetExportFile_RefusesQueuedExport(t *testing.T) {
	f := newFixture(t)

	f.download(f.QueueExport(apitest.NewExportInput()).ID).RequireError(http.StatusConflict, "export_not_completed")
}
