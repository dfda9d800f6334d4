package export_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/model"
)

func TestArchive_ManifestListsHashOfEveryOtherFile(t *testing.T) {
	f := newFixture(t)
	f.CreateDelivery(f.createEmployee("João", "1", f.UnitID), apitest.NewLineInput(f.CreateItem().ID))
	f.CreateDocument(object{"title": "Risks"})

	files := f.buildArchive(apitest.NewExportInput())

	var expectedLines []string
	for _, path := range []string{
		"Summary.pdf", "PPE files/Plant 1/João - 1.pdf", "Records.xlsx", "Documents/Company/Risks - v1.pdf", "Audit-log.jsonl", "README.txt",
	} {
		require.NotEmpty(t, files[path], path)
		expectedLines = append(expectedLines, model.HashBytes(files[path])+"  "+path+"\n")
	}
	assert.Equal(t, strings.Join(expectedLines, ""), string(files["SHA256SUMS.txt"]))
	assert.Len(t, files, 7)
}

func TestArchive_UsesCompanyLanguage(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch(f.Path, object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)
	f.createEmployee("João", "1", f.UnitID)

	files := f.buildArchive(apitest.NewExportInput())

	assert.ElementsMatch(t, []string{
		"Resumo.pdf", "Fichas de EPI/Plant 1/João - 1.pdf", "Registros.xlsx", "Trilha-de-auditoria.jsonl", "LEIA-ME.txt", "SHA256SUMS.txt",
	}, listPaths(files, ""))
	assert.NotContains(t, string(files["LEIA-ME.txt"]), "<no value>")
}

func TestArchive_NumbersPathsThatDifferOnlyInCase(t *testing.T) {
	f := newFixture(t)
	f.createEmployee("../Ana", "1/2", f.UnitID)
	f.createEmployee("ana", `1\2`, f.UnitID)

	assert.ElementsMatch(t, []string{"PPE files/Plant 1/Ana - 1 2.pdf", "PPE files/Plant 1/ana - 1 2 (2).pdf"},
		listPaths(f.buildArchive(apitest.NewExportInput()), "PPE files/"))
}

func TestArchive_PublishesVerificationOfEachPDF(t *testing.T) {
	f := newFixture(t)
	f.createEmployee("João", "1", f.UnitID)

	files := f.buildArchive(apitest.NewExportInput())

	var hashes []string
	require.NoError(t, f.server.DB.Model(&model.ReportVerification{}).Where("company_id = ?", f.ID).Pluck("file_hash", &hashes).Error)
	assert.ElementsMatch(t, []string{model.HashBytes(files["Summary.pdf"]), model.HashBytes(files["PPE files/Plant 1/João - 1.pdf"])}, hashes)
}

func TestArchive_HoldsOnlyRecordsInScope(t *testing.T) {
	f := newFixture(t)
	otherUnitID := f.CreateUnit("Plant 2")
	employeeID, otherEmployeeID := f.createEmployee("João", "1", f.UnitID), f.createEmployee("Maria", "2", otherUnitID)
	itemID, otherItemID := f.CreateItem().ID, f.CreateItem(object{"name": "Boots"}).ID
	delivery := f.CreateDelivery(employeeID, apitest.NewLineInput(itemID))
	otherDelivery := f.CreateDelivery(otherEmployeeID, apitest.NewLineInput(otherItemID))
	f.CreateReturn(otherDelivery.Lines[0].ID, 1)
	f.CreateStatusChange(otherEmployeeID, "on_leave", "2027-03-01")
	for _, owner := range []object{
		{}, {"unitId": f.UnitID}, {"unitId": otherUnitID}, {"employeeId": employeeID}, {"employeeId": otherEmployeeID},
		{"ppeItemId": itemID}, {"ppeItemId": otherItemID},
	} {
		f.CreateDocument(owner, object{"title": "Scan"})
	}
	f.UpdateDocument(f.CreateDocument(object{"title": "Old"}), object{"archived": true})

	for _, scope := range []object{{"unitIds": []string{f.UnitID}}, {"employeeId": employeeID}} {
		files := f.buildArchive(apitest.NewExportInput(scope))

		assert.Equal(t, []string{"PPE files/Plant 1/João - 1.pdf"}, listPaths(files, "PPE files/"))
		assert.ElementsMatch(t, []string{
			"Documents/Company/Scan - v1.pdf", "Documents/Units/Plant 1/Scan - v1.pdf",
			"Documents/Employees/João - 1/Scan - v1.pdf", "Documents/Items/Gloves/Scan - v1.pdf",
		}, listPaths(files, "Documents/"))
		assert.Equal(t, []string{"João"}, f.readColumn(files, "Deliveries", "Employee"))
		assert.Empty(t, f.readColumn(files, "Returns", "Employee"))
		assert.Empty(t, f.readColumn(files, "Status changes", "Employee"))
		assert.Contains(t, string(files["Audit-log.jsonl"]), delivery.ID)
		assert.NotContains(t, string(files["Audit-log.jsonl"]), otherEmployeeID)
		assert.NotContains(t, string(files["Audit-log.jsonl"]), otherDelivery.ID)
		assert.Contains(t, string(files["README.txt"]), "To protect other people's records")
	}
}

func TestArchive_ReadmeNamesMissingDocumentFile(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"title": "Risks"})
	require.NoError(t, os.RemoveAll(filepath.Join(f.server.FilesDirectory, f.ID)))

	files := f.buildArchive(apitest.NewExportInput())

	assert.Contains(t, string(files["README.txt"]), "not found on the server:\nDocuments/Company/Risks - v1.pdf")
}

func TestArchive_ReadmeNamesAlteredDocumentFile(t *testing.T) {
	f := newFixture(t)
	f.CreateDocument(object{"title": "Risks"})
	paths, err := filepath.Glob(filepath.Join(f.server.FilesDirectory, f.ID, "*", "*"))
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(paths[0], []byte("%PDF-1.4 swapped"), 0o600))

	files := f.buildArchive(apitest.NewExportInput())

	assert.Contains(t, string(files["README.txt"]), "that were uploaded:\nDocuments/Company/Risks - v1.pdf")
}

func TestWorkbook_IncludesEarlierLineThatWasStillHeld(t *testing.T) {
	f := newFixture(t)
	f.deliverAt(f.CreateEmployee("João").ID, f.CreateItem().ID, "2026-06-10T12:00:00Z")

	files := f.buildArchive(apitest.NewExportInput())

	assert.Equal(t, []string{"2026-06-10"}, f.readColumn(files, "Deliveries", "Delivered"))
}

func TestWorkbook_AppliesPeriodInCompanyTimeZone(t *testing.T) {
	f := newFixture(t)
	employeeID, itemID := f.CreateEmployee("João").ID, f.CreateItem().ID
	for _, instant := range []string{"2027-01-01T02:59:59Z", "2027-01-01T03:00:00Z", "2027-02-01T02:59:59Z", "2027-02-01T03:00:00Z"} {
		f.returnAt(f.deliverAt(employeeID, itemID, instant).Lines[0].ID, instant)
	}
	f.CreateStatusChange(employeeID, "on_leave", "2027-01-31")
	f.CreateStatusChange(employeeID, "active", "2027-02-01")

	files := f.buildArchive(apitest.NewExportInput(object{"toDate": "2027-01-31"}))

	assert.Equal(t, []string{"2027-01-01", "2027-01-31"}, f.readColumn(files, "Deliveries", "Delivered"))
	assert.Equal(t, []string{"2027-01-01", "2027-01-31"}, f.readColumn(files, "Returns", "Returned"))
	assert.Equal(t, []string{"On leave"}, f.readColumn(files, "Status changes", "To"))
}

func TestWorkbook_MarksVoidedAndReplacedRecords(t *testing.T) {
	f := newFixture(t)
	employeeID, itemID := f.CreateEmployee("João").ID, f.CreateItem().ID
	f.PostVoid("/deliveries/" + f.deliverAt(employeeID, itemID, "2027-01-10T12:00:00Z").ID).RequireStatus(http.StatusOK)
	line := f.deliverAt(employeeID, itemID, "2027-01-11T12:00:00Z").Lines[0]
	f.PostVoid("/returns/" + f.CreateReturn(line.ID, 1).ID).RequireStatus(http.StatusOK)
	f.CreateDelivery(employeeID, apitest.NewReplacementInput(line))

	files := f.buildArchive(apitest.NewExportInput())

	assert.Equal(t, []string{"Voided", "Replaced", "In use"}, f.readColumn(files, "Deliveries", "State"))
	assert.Equal(t, []string{"Voided", "Replaced"}, f.readColumn(files, "Returns", "State"))
}

func TestWorkbook_HoldsStatusReasonsOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	f.CreateStatusChange(f.CreateEmployee("João").ID, "on_leave", "2027-03-01")

	withoutReasons := f.buildArchive(apitest.NewExportInput())
	withReasons := f.buildArchive(apitest.Merge(apitest.NewExportInput(), object{"includeStatusReasons": true}))

	assert.Nil(t, f.readColumn(withoutReasons, "Status changes", "Reason"))
	assert.Equal(t, []string{"Requested by HR"}, f.readColumn(withReasons, "Status changes", "Reason"))
}

func TestAuditLog_RecomputesToHeadInReadme(t *testing.T) {
	f := newFixture(t)
	f.CreateDelivery(f.CreateEmployee("João").ID, apitest.NewLineInput(f.CreateItem(object{"name": `Luva "<A&B>" ç`}).ID))

	files := f.buildArchive(apitest.NewExportInput())

	previousHash := ""
	for text := range bytes.Lines(files["Audit-log.jsonl"]) {
		var line struct {
			Hash  string
			Entry json.RawMessage
		}
		require.NoError(t, json.Unmarshal(text, &line))
		var fields []any
		require.NoError(t, json.Unmarshal(line.Entry, &fields))
		require.Equal(t, previousHash, fields[1])
		previousHash = model.HashBytes(line.Entry)
		require.Equal(t, previousHash, line.Hash)
	}
	head := f.readHead()
	assert.Equal(t, head.Hash, previousHash)
	assert.Contains(t, string(files["README.txt"]), fmt.Sprintf("entry: %d\nIts hash, the head of the chain: %s", head.Sequence, head.Hash))
}
