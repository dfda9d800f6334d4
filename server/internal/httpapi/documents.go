package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListDocuments(c fiber.Ctx, _ string, params apitypes.ListDocumentsParams) error {
	page, err := h.documents.ListDocuments(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateDocument(c fiber.Ctx, _ string) error {
	input, err := bindBodyOrPart[apitypes.DocumentInput](c, "document")
	if err != nil {
		return err
	}
	document, isCreated, err := h.documents.CreateDocument(c.Context(), getActor(c), input, getFilePart(c, "file"))
	return sendIdempotentResult(c, isCreated, document, err)
}

func (h *handlers) GetDocument(c fiber.Ctx, _, documentID string) error {
	document, err := h.documents.GetDocument(c.Context(), getActor(c), documentID)
	return sendJSON(c, fiber.StatusOK, document, err)
}

func (h *handlers) UpdateDocument(c fiber.Ctx, _, documentID string) error {
	input, err := bindBody[apitypes.DocumentUpdate](c)
	if err != nil {
		return err
	}
	document, err := h.documents.UpdateDocument(c.Context(), getActor(c), documentID, input)
	return sendJSON(c, fiber.StatusOK, document, err)
}

func (h *handlers) CreateDocumentVersion(c fiber.Ctx, _, documentID string) error {
	input, err := bindBodyOrPart[apitypes.DocumentVersionInput](c, "version")
	if err != nil {
		return err
	}
	document, isCreated, err := h.documents.CreateVersion(c.Context(), getActor(c), documentID, input, getFilePart(c, "file"))
	return sendIdempotentResult(c, isCreated, document, err)
}

func (h *handlers) GetDocumentFile(c fiber.Ctx, _, documentID, versionID string) error {
	download, err := h.documents.OpenDownload(c.Context(), getActor(c), documentID, versionID)
	if err != nil {
		return err
	}
	c.Attachment(download.FileName)
	c.Set(fiber.HeaderContentType, download.ContentType)
	// The server closes the stream when the response ends.
	return c.SendStream(deadlineExtendingReader{ReadCloser: download.Content, connection: c.RequestCtx().Conn()}, download.ByteCount)
}
