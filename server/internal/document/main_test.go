package document_test

import (
	"net/http"
	"testing"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type object = apitest.Object

var (
	pdfContent  = []byte(apitest.PDFContent)
	jpegContent = []byte("\xff\xd8\xff\xe0\x00\x10JFIF\x00")
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a company with 30 lead days, on 2027-03-01.
type fixture struct {
	*apitest.Company

	server *apitest.Server
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Company: server.CreateCompany(), server: server}
}

func (f fixture) listDocuments(rawQuery string) apitypes.DocumentList {
	return apitest.Decode[apitypes.DocumentList](f.Admin.Get(f.Path+"/documents?"+rawQuery), http.StatusOK)
}

func (f fixture) listTitles(rawQuery string) (titles []string) {
	for _, document := range f.listDocuments(rawQuery).Items {
		titles = append(titles, document.Title)
	}
	return titles
}

func (f fixture) addVersion(documentID string, expiryDate any) apitypes.Document {
	response := f.PostDocumentVersion(documentID, object{"id": model.NewID(), "expiryDate": expiryDate}, jpegContent)
	return apitest.Decode[apitypes.Document](response, http.StatusCreated)
}

func (f fixture) getFile(documentID, versionID string) apitest.Response {
	return f.Admin.Get(f.Path + "/documents/" + documentID + "/versions/" + versionID + "/file")
}
