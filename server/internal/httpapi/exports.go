package httpapi

import (
	"io"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListAuditExports(c fiber.Ctx, _ string, params apitypes.ListAuditExportsParams) error {
	page, err := h.exports.ListExports(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateAuditExport(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.AuditExportInput](c)
	if err != nil {
		return err
	}
	auditExport, isCreated, err := h.exports.CreateExport(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, auditExport, err)
}

func (h *handlers) GetAuditExport(c fiber.Ctx, _, exportID string) error {
	auditExport, err := h.exports.GetExport(c.Context(), getActor(c), exportID)
	return sendJSON(c, fiber.StatusOK, auditExport, err)
}

func (h *handlers) GetAuditExportFile(c fiber.Ctx, _, exportID string) error {
	file, err := h.exports.OpenFile(c.Context(), getActor(c), exportID)
	if err != nil {
		return err
	}
	c.Attachment(file.Name)
	c.Set(fiber.HeaderContentType, "application/zip")
	// The server closes the stream after the response.
	return c.SendStream(deadlineExtendingReader{ReadCloser: file.Content, connection: c.RequestCtx().Conn()}, file.ByteCount)
}

// deadlineExtendingReader applies transferTimeout to each chunk of a response body and not to the
// whole body, so a download lasts as long as the client keeps receiving.
type deadlineExtendingReader struct {
	io.ReadCloser

	connection net.Conn
}

func (r deadlineExtendingReader) Read(buffer []byte) (int, error) {
	if err := r.connection.SetWriteDeadline(time.Now().Add(transferTimeout)); err != nil {
		return 0, err
	}
	return r.ReadCloser.Read(buffer)
}
