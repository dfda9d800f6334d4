package report_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdftest"
	"gearproof/server/internal/report"
)

func TestGetPpeFilePdf_PrintsHeaderWithoutDeliveries(t *testing.T) {
	text := newFixture(t).readPpeFile()

	assert.Contains(t, text, "João Silva Company Acme Metal Tax ID 12.345.678/0001-95 Unit Plant 1")
	assert.Contains(t, text, "Job title Welder Hire date 1 Jan 2020 Status Active")
	assert.Contains(t, text, "No deliveries recorded.")
}

func TestGetPpeFilePdf_ListsLinesWithStatesAndConfirmations(t *testing.T) {
	f := newFixture(t)
	first := f.createSignedDelivery(object{"lines": []object{f.newLine(object{"size": "M", "lot": "L7"})}, "lat": -23.5, "lng": -46.6})
	f.createSignedDelivery(object{"lines": []object{apitest.NewReplacementInput(first.Lines[0])}})
	f.createDelivery(nil)

	text := f.readPpeFile()

	assert.Contains(t, text, "1 Mar 2027 Gloves M 12345 L7 1 31 Mar 2027 Replaced Replaced 1 on 1 Mar 2027 Reason: worn")
	assert.Contains(t, text, "Confirmed On site · 1 Mar 2027, 22:30 Recording location -23.50000, -46.60000 Acknowledgement version 1")
	assert.Contains(t, text, "Replaces Gloves M 12345 – 1 31 Mar 2027 In use – Confirmed")
	assert.Contains(t, text, "In use – Pending confirmation Location not captured Acknowledgement version 1 Not signed")
}

func TestGetPpeFilePdf_KeepsEarlierRowsAfterEdits(t *testing.T) {
	f := newFixture(t)
	f.createSignedDelivery()
	readRows := func() string {
		_, rows, _ := strings.Cut(f.readPpeFile(), "Acknowledgement Version 1")
		rows, _, _ = strings.Cut(rows, "Job title: Welder")
		return rows
	}
	expectedRows := readRows()
	require.Contains(t, expectedRows, "Gloves – 12345")

	f.UpdateItem(f.itemID, object{"name": "Mitts", "certificateNo": "99999"})
	f.UpdateEmployee(f.employee, object{"jobTitle": "Painter"}).RequireStatus(http.StatusOK)
	f.Admin.Post(f.Path+"/acknowledgements", object{"text": "New terms"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, expectedRows, readRows())
}

func TestGetPpeFilePdf_PrintsEachSignedAcknowledgement(t *testing.T) {
	f := newFixture(t)
	f.createSignedDelivery()
	for _, text := range []string{"Unused terms", "New terms"} {
		f.Admin.Post(f.Path+"/acknowledgements", object{"text": text}).RequireStatus(http.StatusCreated)
	}
	f.createSignedDelivery()

	text := f.readPpeFile()

	assert.Contains(t, text, "Version 1")
	assert.Contains(t, text, "Version 3 New terms")
	assert.NotContains(t, text, "Unused terms")
}

func TestGetPpeFilePdf_MarksVoidedDelivery(t *testing.T) {
	f := newFixture(t)
	f.PostVoid("/deliveries/" + f.createSignedDelivery().ID).RequireStatus(http.StatusOK)

	text := f.readPpeFile()

	assert.Contains(t, text, "Voided on 1 Mar 2027 by Ana Admin: “Recorded by mistake”")
	assert.NotContains(t, text, "In use")
}

func TestGetPpeFilePdf_PrintsPartialAndVoidedReturns(t *testing.T) {
	f := newFixture(t)
	lineID := f.CreateDelivery(f.employee.ID, f.newLine(object{"quantity": 5})).Lines[0].ID
	f.CreateReturn(lineID, 1)
	f.PostVoid("/returns/" + f.CreateReturn(lineID, 2).ID).RequireStatus(http.StatusOK)

	text := f.readPpeFile()

	assert.Contains(t, text, "In use 4 of 5 left")
	assert.Contains(t, text, "Returned 2 on 1 Mar 2027 Reason: worn Condition: worn Voided on 1 Mar 2027")
}

func TestGetPpeFilePdf_LabelsPriorRecordWithBothDates(t *testing.T) {
	f := newFixture(t)
	f.createDelivery(object{"confirmMethod": "prior_record", "deliveredAt": "2026-12-01T15:00:00Z"})

	text := f.readPpeFile()

	assert.Contains(t, text, "1 Dec 2026 Recorded 1 Mar 2027 Gloves")
	assert.Contains(t, text, "Overdue – Prior record")
}

func TestGetPpeFilePdf_KeepsDisputeOfEarlierRevision(t *testing.T) {
	f := newFixture(t)
	account := f.CreateEmployeeAccount(f.employee.ID)
	path := f.Path + "/deliveries/" + f.createDelivery(nil).ID
	account.Post(path+"/dispute", object{"revision": 1, "note": "Too small"}).RequireStatus(http.StatusOK)
	require.Contains(t, f.readPpeFile(), "In use – Disputed")
	f.Admin.Post(path+"/revisions", object{
		"revision": 1, "deliveredAt": f.server.Clock(), "lines": []object{f.newLine(object{"size": "L"})},
	}).RequireStatus(http.StatusOK)

	assert.Contains(t, f.readPpeFile(),
		"Earlier revision 1 of 1 Mar 2027, edited on 1 Mar 2027 by Ana Admin: 1 × Gloves · 12345 Disputed on 1 Mar 2027, 22:30: “Too small”")
}

func TestGetPpeFilePdf_MarksReusableItemsOfTerminatedEmployee(t *testing.T) {
	f := newFixture(t)
	f.CreateDelivery(f.employee.ID, f.newLine(), apitest.NewLineInput(f.CreateItem(object{"name": "Ear plugs", "disposable": true}).ID))
	f.CreateStatusChange(f.employee.ID, "terminated", "2027-03-01")

	assert.Equal(t, 1, strings.Count(f.readPpeFile(), "Not returned"))
}

func TestGetPpeFilePdf_PrintsStatusReasonsOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.employee.ID, "on_leave", "2027-03-01")

	assert.Contains(t, f.readPpeFile(), "1 Mar 2027 Active → On leave Applied")
	assert.NotContains(t, f.readPpeFile(), "Requested by HR")
	assert.Contains(t, pdftest.ReadText(t, f.downloadPDF(f.getPpeFilePath()+"?includeStatusReasons=true")), "Requested by HR")
}

func TestGetPpeFilePdf_ReportsCorruptAndMissingSignature(t *testing.T) {
	f := newFixture(t)
	f.createSignedDelivery()
	paths, err := filepath.Glob(filepath.Join(f.server.FilesDirectory, f.ID, "*", "*"))
	require.NoError(t, err)
	require.Len(t, paths, 1)

	require.NoError(t, os.WriteFile(paths[0], f.server.NewSignatureImage(), 0o600))
	assert.Contains(t, f.readPpeFile(), "Signature file altered or damaged")

	require.NoError(t, os.Remove(paths[0]))
	assert.Contains(t, f.readPpeFile(), "Signature file missing")
}

func TestGetPpeFilePdf_UsesLanguageOfCompany(t *testing.T) {
	f := newFixture(t)
	f.createSignedDelivery()
	f.executeSQL("UPDATE companies SET locale = 'pt-BR' WHERE id = ?")

	assert.Contains(t, f.readPpeFile(), "31/03/2027 Em uso – Confirmada No local · 01/03/2027, 22:30")
}

func TestGetDeliveryReceiptPdf_PrintsOneDeliveryWithItsJobTitle(t *testing.T) {
	f := newFixture(t)
	delivery := f.createSignedDelivery()
	f.CreateDelivery(f.employee.ID, apitest.NewLineInput(f.CreateItem(object{"name": "Boots"}).ID))
	f.UpdateEmployee(f.employee, object{"jobTitle": "Painter"}).RequireStatus(http.StatusOK)

	text := pdftest.ReadText(t, f.downloadPDF("/deliveries/"+delivery.ID+"/receipt.pdf"))

	assert.Contains(t, text, "Job title Welder")
	assert.Contains(t, text, "Gloves – 12345 – 1 31 Mar 2027 In use")
	assert.Contains(t, text, "Confirmed On site · 1 Mar 2027, 22:30 Location not captured")
	assert.NotContains(t, text, "Boots")
}

func TestLoadPpeFiles_SelectsLinesDeliveredOrHeldInPeriod(t *testing.T) {
	f := newFixture(t)
	for lot, deliveredAt := range map[string]string{
		"before": "2027-02-01T02:59:59Z", "first": "2027-02-01T03:00:00Z", "last": "2027-03-01T02:59:59Z", "after": "2027-03-01T03:00:00Z",
	} {
		f.createDelivery(object{"deliveredAt": deliveredAt, "lines": []object{f.newLine(object{"lot": "#" + lot})}})
	}
	closed := f.createDelivery(object{"deliveredAt": "2027-01-10T12:00:00Z", "lines": []object{f.newLine(object{"lot": "#closed"})}})
	earlyReturn := apitest.Merge(f.server.NewReturnInput(closed.Lines[0].ID, closed.Lines[0].Quantity), object{"returnedAt": "2027-02-01T02:59:59Z"})
	f.Admin.Post(f.Path+"/returns", earlyReturn).RequireStatus(http.StatusCreated)
	var company model.Company
	require.NoError(t, f.server.DB.Where("id = ?", f.ID).Take(&company).Error)
	from, err := civil.ParseDate("2027-02-01")
	require.NoError(t, err)
	employees := []model.Employee{{ID: f.employee.ID, Status: f.employee.Status}}

	files, err := report.LoadPpeFiles(f.server.DB, company, employees, report.Period{From: &from, To: new(from.AddDays(27))})

	require.NoError(t, err)
	rendered, err := (&report.Service{Clock: f.server.Clock}).RenderPpeFile(files[0], model.AuditHead{}, false)
	require.NoError(t, err)
	text := pdftest.ReadText(t, rendered.Content)
	assert.Contains(t, text, "From 1 Feb 2027 until 28 Feb 2027")
	assert.Regexp(t, "^[^#]+#before[^#]+#first[^#]+#last[^#]+$", text)
}
