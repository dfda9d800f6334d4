package filecleanup_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/filecleanup"
	"gearproof/server/internal/model"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type fixture struct {
	*apitest.Company

	server   *apitest.Server
	employee apitypes.Employee
	itemID   string
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	company := server.CreateCompany()
	return fixture{Company: company, server: server, employee: company.CreateEmployee("Maria"), itemID: company.CreateItem().ID}
}

func (f fixture) postSignedDelivery(signature []byte, overrides ...object) apitest.Response {
	input := f.server.NewDeliveryInput(f.employee.ID, apitest.NewLineInput(f.itemID))
	input["confirmMethod"] = "onsite"
	return f.Admin.Post(f.Path+"/deliveries", f.server.NewSignedDeliveryBody(apitest.Merge(input, overrides...), signature))
}

// deleteUnreferencedFiles returns the number of files that remain.
func (f fixture) deleteUnreferencedFiles(t *testing.T, writtenBefore time.Time) int {
	t.Helper()
	service := filecleanup.Service{DB: f.server.DB, Clock: f.server.Clock, Files: f.server.Files}
	require.NoError(t, service.DeleteUnreferencedFiles(t.Context(), writtenBefore))
	files, err := f.server.Files.ListFiles(f.ID, time.Now().Add(time.Hour))
	require.NoError(t, err)
	return len(files)
}

func TestDeleteUnreferencedFiles_DeletesOldSignatureOfRefusedRequest(t *testing.T) {
	f := newFixture(t)
	f.postSignedDelivery(f.server.NewSignatureImage(), object{"employeeId": model.NewID()}).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, 1, f.deleteUnreferencedFiles(t, time.Now().Add(-time.Hour)))
	assert.Equal(t, 0, f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour)))
}

func TestDeleteUnreferencedFiles_QuarantinesFileFor30Days(t *testing.T) {
	f := newFixture(t)
	f.postSignedDelivery(f.server.NewSignatureImage(), object{"employeeId": model.NewID()}).RequireStatus(http.StatusUnprocessableEntity)
	listQuarantinedFiles := func(dayCount int) []string {
		f.deleteUnreferencedFiles(t, time.Now().AddDate(0, 0, dayCount))
		paths, err := filepath.Glob(filepath.Join(f.server.FilesDirectory, "quarantine", f.ID, "*", "*"))
		require.NoError(t, err)
		return paths
	}

	assert.Len(t, listQuarantinedFiles(1), 1)
	assert.Len(t, listQuarantinedFiles(29), 1)
	assert.Empty(t, listQuarantinedFiles(31))
}

func TestDeleteUnreferencedFiles_KeepsSignatureOfVoidedDelivery(t *testing.T) {
	f := newFixture(t)
	signed := apitest.Decode[apitypes.Delivery](f.postSignedDelivery(f.server.NewSignatureImage()), http.StatusCreated)
	f.PostVoid("/deliveries/" + signed.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour)))
}

func TestDeleteUnreferencedFiles_KeepsEveryVersionOfArchivedDocument(t *testing.T) {
	f := newFixture(t)
	document := f.CreateDocument()
	f.PostDocumentVersion(document.ID, object{"id": model.NewID(), "expiryDate": nil}, f.server.NewSignatureImage()).RequireStatus(http.StatusCreated)
	f.UpdateDocument(document, object{"archived": true})

	assert.Equal(t, 2, f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour)))
}

func TestDeleteUnreferencedFiles_DeletesFileOfRefusedDocument(t *testing.T) {
	f := newFixture(t)
	f.PostDocument(apitest.NewDocumentInput(object{"unitId": model.NewID()}), []byte(apitest.PDFContent)).RequireStatus(http.StatusUnprocessableEntity)

	assert.Equal(t, 1, f.deleteUnreferencedFiles(t, time.Now().Add(-time.Hour)))
	assert.Equal(t, 0, f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour)))
}

func TestDeleteUnreferencedFiles_NeverLeavesDeliveryWithoutItsFile(t *testing.T) {
	f := newFixture(t)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- f.postSignedDelivery(f.server.NewSignatureImage()) }()
	for len(responses) == 0 {
		f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour))
	}

	// The request either stored both the row and the file, or failed and stored neither.
	assert.Len(t, f.ListTimelineEntries(f.employee.ID), f.deleteUnreferencedFiles(t, time.Now().Add(time.Hour)))
}
