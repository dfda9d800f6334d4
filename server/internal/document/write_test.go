package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

func TestCreateDocument_StoresFirstVersionOfTechnician(t *testing.T) {
	f := newFixture(t)
	technician, input := f.CreateTechnician(), apitest.NewDocumentInput(object{"title": " Fire drill "})

	response := technician.Post(f.Path+"/documents", f.server.NewMultipartBody("document", input, "file", pdfContent))

	document := apitest.Decode[apitypes.Document](response, http.StatusCreated)
	assert.Equal(t, apitypes.Document{
		ID: input["id"].(string), Title: "Fire drill", Type: "training_record", CreatedAt: apitest.StartTime,
		Owner: apitypes.DocumentOwner{Kind: "company", ID: f.ID, Name: "Acme Metal"},
		Versions: []apitypes.DocumentVersion{{
			ID: document.Versions[0].ID, Number: 1, ContentType: "application/pdf", ByteCount: 15, Sha256: model.HashBytes(pdfContent),
			UploadedAt: apitest.StartTime, UploadedBy: apitypes.UserReference{ID: technician.UserID, Name: "Tiago Technician"},
		}},
	}, document)
}

func TestCreateDocument_NamesItsOwner(t *testing.T) {
	f := newFixture(t)

	for field, expected := range map[string]apitypes.DocumentOwner{
		"unitId":     {Kind: "unit", ID: f.UnitID, Name: "Plant 1"},
		"employeeId": {Kind: "employee", ID: f.CreateEmployee("Maria").ID, Name: "Maria"},
		"ppeItemId":  {Kind: "ppe_item", ID: f.CreateItem().ID, Name: "Gloves"},
	} {
		assert.Equal(t, expected, f.CreateDocument(object{field: expected.ID}).Owner)
	}
}

func TestCreateDocument_RejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	post := func(fields object) apitest.Response {
		return f.PostDocument(apitest.NewDocumentInput(fields), pdfContent)
	}

	post(object{"title": "  "}).RequireFieldError("title", "This field is required")
	post(object{"employeeId": model.NewID()}).RequireFieldError("employeeId", "This record was not found. Choose another one")
	post(object{"unitId": f.UnitID, "ppeItemId": f.CreateItem().ID}).RequireFieldError("ppeItemId", "Choose only one unit, employee or item")
	assert.Empty(t, f.listTitles(""))
}

func TestCreateDocument_IsIdempotentByID(t *testing.T) {
	f := newFixture(t)
	input := apitest.NewDocumentInput()
	created := apitest.Decode[apitypes.Document](f.PostDocument(input, pdfContent), http.StatusCreated)

	assert.Equal(t, created, apitest.Decode[apitypes.Document](f.PostDocument(input, pdfContent), http.StatusOK))
	f.PostDocument(input, jpegContent).RequireError(http.StatusConflict, "id_conflict")
	f.PostDocument(apitest.Merge(input, object{"title": "Other"}), pdfContent).RequireError(http.StatusConflict, "id_conflict")
}

func TestCreateDocument_RejectsArchivedCompany(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch(f.Path, object{"archived": true}).RequireStatus(http.StatusOK)

	f.PostDocument(apitest.NewDocumentInput(), pdfContent).RequireError(http.StatusUnprocessableEntity, "company_archived")
}

func TestCreateDocument_ReachesOpenScreens(t *testing.T) {
	f := newFixture(t)
	socket := f.server.StartReplica().Subscribe(f.Admin)

	f.CreateDocument()

	socket.RequireEvents(f.GetChangedEvent())
}

func TestCreateVersion_KeepsEarlierFileAndReplacesExpiryDate(t *testing.T) {
	f := newFixture(t)

	document := f.addVersion(f.CreateDocument(object{"expiryDate": "2027-06-01"}).ID, "2028-06-01")

	require.Len(t, document.Versions, 2)
	assert.Equal(t, "2028-06-01", document.ExpiryDate.String())
	assert.Equal(t, 2, document.Versions[0].Number)
	assert.Equal(t, jpegContent, f.getFile(document.ID, document.Versions[0].ID).Body)
	assert.Equal(t, pdfContent, f.getFile(document.ID, document.Versions[1].ID).Body)
}

func TestCreateVersion_IsIdempotentByID(t *testing.T) {
	f := newFixture(t)
	documentID, input := f.CreateDocument().ID, object{"id": model.NewID(), "expiryDate": nil}
	created := apitest.Decode[apitypes.Document](f.PostDocumentVersion(documentID, input, jpegContent), http.StatusCreated)

	assert.Equal(t, created, apitest.Decode[apitypes.Document](f.PostDocumentVersion(documentID, input, jpegContent), http.StatusOK))
	f.PostDocumentVersion(documentID, input, pdfContent).RequireError(http.StatusConflict, "id_conflict")
	f.PostDocumentVersion(f.CreateDocument().ID, input, jpegContent).RequireError(http.StatusConflict, "id_conflict")
}

func TestCreateVersion_RejectsArchivedDocument(t *testing.T) {
	f := newFixture(t)
	document := f.UpdateDocument(f.CreateDocument(), object{"archived": true})

	f.PostDocumentVersion(document.ID, object{"id": model.NewID(), "expiryDate": nil}, jpegContent).
		RequireError(http.StatusUnprocessableEntity, "document_archived")
}

func TestUpdateDocument_ReplacesFields(t *testing.T) {
	f := newFixture(t)
	expected := f.CreateDocument(object{"expiryDate": "2027-06-01"})
	expected.Title, expected.Type, expected.ExpiryDate = "Noise survey", "risk_assessment", nil

	assert.Equal(t, expected, f.UpdateDocument(expected, nil))
	assert.Equal(t, []string{"Noise survey"}, f.listTitles("query=noise"))
}

func TestAuditLog_HashesStoredRowsAndOmitsTitle(t *testing.T) {
	f := newFixture(t)
	document := f.UpdateDocument(f.CreateDocument(object{"title": "Maria's exam"}), object{"title": "Maria's test"})
	f.UpdateDocument(document, nil)
	f.addVersion(document.ID, "2028-01-01")

	var entries []model.AuditEntry
	require.NoError(t, f.server.DB.Where("company_id = ? AND entity = 'document'", f.ID).Order("sequence").Find(&entries).Error)
	require.Len(t, entries, 3)
	for _, entry := range entries {
		assert.NotContains(t, entry.Payload, "Maria")
	}
	var storedDocument model.Document
	var storedVersion model.DocumentVersion
	require.NoError(t, f.server.DB.Take(&storedDocument, "company_id = ?", f.ID).Error)
	require.NoError(t, f.server.DB.Take(&storedVersion, "company_id = ? AND number = 2", f.ID).Error)
	for _, row := range []model.AuditRow{storedDocument.GetAuditRow(), storedVersion.GetAuditRow()} {
		hash, err := auditlog.HashRow(row)
		require.NoError(t, err)
		assert.Contains(t, entries[2].RowHashes, hash)
	}
}
