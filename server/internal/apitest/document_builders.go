package apitest

import (
	"net/http"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// PDFContent is a file that the server judges to be a PDF.
const PDFContent = "%PDF-1.7\n%%EOF\n"

// NewDocumentInput returns the JSON part of Fire drill, a training record of the company.
func NewDocumentInput(overrides ...Object) Object {
	return Merge(Object{"id": model.NewID(), "title": "Fire drill", "type": "training_record"}, overrides...)
}

// PostDocument uploads content as a new document.
func (c *Company) PostDocument(input Object, content []byte) Response {
	c.server.t.Helper()
	return c.Admin.Post(c.Path+"/documents", c.server.NewMultipartBody("document", input, "file", content))
}

// CreateDocument uploads PDFContent as the document of NewDocumentInput.
func (c *Company) CreateDocument(overrides ...Object) apitypes.Document {
	c.server.t.Helper()
	return Decode[apitypes.Document](c.PostDocument(NewDocumentInput(overrides...), []byte(PDFContent)), http.StatusCreated)
}

// PostDocumentVersion uploads content as a new version of the document with documentID.
func (c *Company) PostDocumentVersion(documentID string, input Object, content []byte) Response {
	c.server.t.Helper()
	return c.Admin.Post(c.Path+"/documents/"+documentID+"/versions", c.server.NewMultipartBody("version", input, "file", content))
}

// UpdateDocument sends the fields of document with changes applied.
func (c *Company) UpdateDocument(document apitypes.Document, changes Object) apitypes.Document {
	c.server.t.Helper()
	return Decode[apitypes.Document](c.Admin.Put(c.Path+"/documents/"+document.ID, Merge(Object{
		"title": document.Title, "type": document.Type, "expiryDate": document.ExpiryDate, "archived": document.Archived,
	}, changes)), http.StatusOK)
}
