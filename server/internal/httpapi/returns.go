package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) CreateReturn(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.ReturnInput](c)
	if err != nil {
		return err
	}
	ppeReturn, isCreated, err := h.deliveries.CreateReturn(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, ppeReturn, err)
}

func (h *handlers) VoidReturn(c fiber.Ctx, _, returnID string) error {
	input, err := bindBody[apitypes.VoidInput](c)
	if err != nil {
		return err
	}
	ppeReturn, err := h.deliveries.VoidReturn(c.Context(), getActor(c), returnID, input)
	return sendJSON(c, fiber.StatusOK, ppeReturn, err)
}
