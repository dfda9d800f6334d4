package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListAlerts(c fiber.Ctx, _ string, params apitypes.ListAlertsParams) error {
	page, err := h.alerts.ListAlerts(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) GetAlertCounts(c fiber.Ctx, _ string, params apitypes.GetAlertCountsParams) error {
	counts, err := h.alerts.CountAlerts(c.Context(), getActor(c), params.UnitID)
	return sendJSON(c, fiber.StatusOK, counts, err)
}
