package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) SearchComplianceFindings(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.ComplianceFindingSearchInput](c)
	if err != nil {
		return err
	}
	findings, err := h.compliance.SearchFindings(c.Context(), getActor(c), input)
	return sendJSON(c, fiber.StatusOK, findings, err)
}
