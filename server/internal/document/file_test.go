package document_test

import (
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

func TestUpload_JudgesTypeByContent(t *testing.T) {
	f := newFixture(t)

	for expectedType, content := range map[string][]byte{
		"application/pdf": pdfContent, "image/jpeg": jpegContent, "image/png": f.server.NewSignatureImage(),
	} {
		document := apitest.Decode[apitypes.Document](f.PostDocument(apitest.NewDocumentInput(), content), http.StatusCreated)

		assert.Equal(t, expectedType, f.getFile(document.ID, document.Versions[0].ID).Header.Get("Content-Type"))
	}
}

func TestUpload_RejectsEmptyAndUnsupportedContent(t *testing.T) {
	f := newFixture(t)

	f.PostDocument(apitest.NewDocumentInput(), nil).RequireFieldError("file", "This file is empty. Choose another one")
	for _, content := range []string{"<html>%PDF-1.7</html>", "GIF89a", "PK\x03\x04"} {
		f.PostDocument(apitest.NewDocumentInput(), []byte(content)).
			RequireFieldError("file", "This file is not a PDF, JPEG or PNG. Choose another one")
	}
}

func TestUpload_AcceptsExactly20Megabytes(t *testing.T) {
	f := newFixture(t)
	content := make([]byte, 20<<20)
	copy(content, pdfContent)

	document := apitest.Decode[apitypes.Document](f.PostDocument(apitest.NewDocumentInput(), content), http.StatusCreated)

	assert.Equal(t, model.HashBytes(content), model.HashBytes(f.getFile(document.ID, document.Versions[0].ID).Body))
	f.PostDocumentVersion(document.ID, object{"id": model.NewID(), "expiryDate": nil}, append(content, 0)).
		RequireError(http.StatusRequestEntityTooLarge, "document_too_large")
}

func TestDownload_IsAttachmentWithSafeName(t *testing.T) {
	f := newFixture(t)

	for title, expectedName := range map[string]string{
		"Avaliação 2027":         "Avaliação-2027-v1.pdf",
		"../a\"b\r\nc\u202e.exe": "a-b-c-exe-v1.pdf",
		"???":                    "document-v1.pdf",
		strings.Repeat("ж", 200): strings.Repeat("ж", 60) + "-v1.pdf",
	} {
		document := f.CreateDocument(object{"title": title})
		header := f.getFile(document.ID, document.Versions[0].ID).Header

		disposition, parameters, err := mime.ParseMediaType(header.Get("Content-Disposition"))
		require.NoError(t, err)
		assert.Equal(t, "attachment", disposition)
		assert.Equal(t, expectedName, parameters["filename"])
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	}
}

func TestDownload_RejectsVersionOfAnotherDocument(t *testing.T) {
	f := newFixture(t)

	f.getFile(f.CreateDocument().ID, f.CreateDocument().Versions[0].ID).RequireError(http.StatusNotFound, "not_found")
}
