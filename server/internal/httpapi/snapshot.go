package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) GetSnapshot(c fiber.Ctx, _ string, params apitypes.GetSnapshotParams) error {
	page, err := h.snapshots.GetPage(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}
