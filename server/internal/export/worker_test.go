package export_test

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/export"
	"gearproof/server/internal/filecleanup"
	"gearproof/server/internal/model"
)

func (f fixture) listStoredFiles() []string {
	f.t.Helper()
	names, err := f.server.Files.ListExports()
	require.NoError(f.t, err)
	return names
}

// newInterruptedService returns a worker that calls interrupt in the middle of a build, before it
// reads the audit entries.
func (f fixture) newInterruptedService(interrupt func()) *export.Service {
	f.t.Helper()
	db, err := database.Open(apitest.GetDatabaseURL())
	require.NoError(f.t, err)
	f.t.Cleanup(func() { assert.NoError(f.t, database.Close(db)) })
	interruptOnce := sync.OnceFunc(interrupt)
	require.NoError(f.t, db.Callback().Query().Before("gorm:query").Register("interrupt", func(query *gorm.DB) {
		if query.Statement.Table == "audit_entries" {
			interruptOnce()
		}
	}))
	service := f.server.NewExportService()
	service.DB = db
	return service
}

// storeCrashedAttempt leaves the row and the partial file of a replica that was killed just now.
func (f fixture) storeCrashedAttempt(exportID string, attemptCount int) {
	f.t.Helper()
	row := model.AuditExport{CompanyID: f.ID, ID: exportID, LeaseID: model.NewID()}
	require.NoError(f.t, f.server.DB.Model(&row).Updates(object{
		"state": "running", "lease_id": row.LeaseID, "attempt_count": attemptCount, "next_attempt_at": f.server.Clock().Add(time.Minute),
	}).Error)
	directory := filepath.Join(f.server.FilesDirectory, "exports")
	require.NoError(f.t, os.MkdirAll(directory, 0o700))
	require.NoError(f.t, os.WriteFile(filepath.Join(directory, row.GetStoredName()+".partial"), []byte("PK"), 0o600))
}

func TestProcessExport_RetakesCrashedAttemptAfterLease(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	f.storeCrashedAttempt(exportID, 1)

	f.BuildExport(exportID)
	require.Equal(t, apitypes.AuditExportStateRunning, f.getExport(exportID).State)
	f.server.AdvanceTime(time.Minute)
	f.BuildExport(exportID)

	f.download(exportID).RequireStatus(http.StatusOK)
	assert.Len(t, f.listStoredFiles(), 1)
}

func TestProcessExport_FailsAfterThirdCrash(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	f.storeCrashedAttempt(exportID, 3)
	f.server.AdvanceTime(time.Minute)

	f.BuildExport(exportID)

	assert.Equal(t, apitypes.AuditExportStateFailed, f.getExport(exportID).State)
	assert.Empty(t, f.listStoredFiles())
}

func TestProcessExport_FailsAfterThirdError(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	require.NoError(t, os.WriteFile(filepath.Join(f.server.FilesDirectory, "exports"), nil, 0o600))

	for _, expectedState := range []apitypes.AuditExportState{"queued", "queued", "failed"} {
		require.ErrorContains(t, f.service.ProcessExport(t.Context(), f.ID, exportID), "create export directory")
		assert.Equal(t, expectedState, f.getExport(exportID).State)
		f.server.AdvanceTime(time.Minute)
	}
}

func TestProcessExport_SurvivesRepeatedShutdowns(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID

	for range 4 {
		ctx, cancel := context.WithCancel(t.Context())
		require.NoError(t, f.newInterruptedService(cancel).ProcessExport(ctx, f.ID, exportID))
		require.Equal(t, apitypes.AuditExportStateQueued, f.getExport(exportID).State)
		require.Empty(t, f.listStoredFiles())
	}
	f.BuildExport(exportID)

	f.download(exportID).RequireStatus(http.StatusOK)
}

func TestProcessExport_BuildsOnceOnConcurrentReplicas(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID

	var replicas sync.WaitGroup
	for range 4 {
		replicas.Go(func() { assert.NoError(t, f.service.ProcessExport(t.Context(), f.ID, exportID)) })
	}
	replicas.Wait()

	f.download(exportID).RequireStatus(http.StatusOK)
	assert.Len(t, f.listStoredFiles(), 1)
}

func TestProcessExport_StalledReplicaCannotReplaceSuccessor(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	var expected apitypes.AuditExport
	stalled := f.newInterruptedService(func() {
		f.server.AdvanceTime(time.Minute)
		f.BuildExport(exportID)
		expected = f.getExport(exportID)
	})
	stalled.Clock = func() time.Time { return apitest.StartTime }

	require.Error(t, stalled.ProcessExport(t.Context(), f.ID, exportID))

	assert.Equal(t, expected, f.getExport(exportID))
	assert.Equal(t, expected.Sha256, new(model.HashBytes(f.download(exportID).Body)))
}

func TestProcessExport_AllowsDeliveryAndCleanupDuringBuild(t *testing.T) {
	f := newFixture(t)
	employeeID, itemID := f.CreateEmployee("João").ID, f.CreateItem().ID
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	service := f.newInterruptedService(func() {
		f.CreateDelivery(employeeID, apitest.NewLineInput(itemID))
		require.NoError(t, f.service.DeleteExpiredFiles(t.Context()))
	})

	require.NoError(t, service.ProcessExport(t.Context(), f.ID, exportID))

	assert.Len(t, f.ListTimelineEntries(employeeID), 1)
	f.download(exportID).RequireStatus(http.StatusOK)
}

func TestDeleteExpiredFiles_KeepsExportForSevenDays(t *testing.T) {
	f := newFixture(t)
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	f.BuildExport(exportID)
	fileCleanup := filecleanup.Service{DB: f.server.DB, Clock: f.server.Clock, Files: f.server.Files}

	f.server.AdvanceTime(7*24*time.Hour - time.Second)
	require.NoError(t, f.service.DeleteExpiredFiles(t.Context()))
	require.NoError(t, fileCleanup.DeleteUnreferencedFiles(t.Context(), time.Now().Add(time.Hour)))
	f.download(exportID).RequireStatus(http.StatusOK)

	f.server.AdvanceTime(time.Second)
	f.download(exportID).RequireError(http.StatusGone, "export_expired")
	require.NoError(t, f.service.DeleteExpiredFiles(t.Context()))
	assert.Empty(t, f.listStoredFiles())
	assert.Equal(t, apitypes.AuditExportStateExpired, f.getExport(exportID).State)
}

func TestDeleteExpiredFiles_DeletesPartialFileWithoutLease(t *testing.T) {
	f := newFixture(t)
	f.storeCrashedAttempt(model.NewID(), 1)

	require.NoError(t, f.service.DeleteExpiredFiles(t.Context()))

	assert.Empty(t, f.listStoredFiles())
}

// The test is serial because the worker takes the exports of every company.
func TestRunWorker_BuildsQueuedExport(t *testing.T) {
	server := apitest.NewSerialServer(t)
	f := fixture{Company: server.CreateCompany(), t: t, server: server, service: server.NewExportService()}
	exportID := f.QueueExport(apitest.NewExportInput()).ID
	ctx, cancel := context.WithCancel(t.Context())
	var worker sync.WaitGroup
	defer worker.Wait()
	defer cancel()

	worker.Go(func() { f.service.RunWorker(ctx) })

	require.Eventually(t, func() bool { return f.getExport(exportID).State == apitypes.AuditExportStateCompleted },
		time.Minute, 100*time.Millisecond)
}
