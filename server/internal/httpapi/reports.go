package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/pdf"
)

func (h *handlers) GetPpeFilePdf(c fiber.Ctx, _, employeeID string, params apitypes.GetPpeFilePdfParams) error {
	includeStatusReasons := params.IncludeStatusReasons != nil && *params.IncludeStatusReasons
	content, err := h.reports.IssuePpeFile(c.Context(), getActor(c), employeeID, includeStatusReasons)
	return sendPDF(c, "ppe-file.pdf", content, err)
}

func (h *handlers) GetDeliveryReceiptPdf(c fiber.Ctx, _, deliveryID string) error {
	content, err := h.reports.IssueReceipt(c.Context(), getActor(c), deliveryID)
	return sendPDF(c, "receipt.pdf", content, err)
}

func sendPDF(c fiber.Ctx, fileName string, content []byte, err error) error {
	if err != nil {
		return err
	}
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, pdf.ContentType)
	return c.Send(content)
}
