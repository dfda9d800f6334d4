package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListKits(c fiber.Ctx, _ string, params apitypes.ListKitsParams) error {
	page, err := h.kits.ListKits(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateKit(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.KitInput](c)
	if err != nil {
		return err
	}
	kit, isCreated, err := h.kits.CreateKit(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, kit, err)
}

func (h *handlers) UpdateKit(c fiber.Ctx, _, kitID string) error {
	input, err := bindBody[apitypes.KitInput](c)
	if err != nil {
		return err
	}
	kit, err := h.kits.UpdateKit(c.Context(), getActor(c), kitID, input)
	return sendJSON(c, fiber.StatusOK, kit, err)
}

func (h *handlers) ListJobTitles(c fiber.Ctx, _ string) error {
	jobTitles, err := h.kits.ListJobTitles(c.Context(), getActor(c))
	return sendJSON(c, fiber.StatusOK, jobTitles, err)
}
