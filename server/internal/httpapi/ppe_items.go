package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListPpeItems(c fiber.Ctx, _ string, params apitypes.ListPpeItemsParams) error {
	page, err := h.catalog.ListItems(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreatePpeItem(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.PpeItemInput](c)
	if err != nil {
		return err
	}
	item, isCreated, err := h.catalog.CreateItem(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, item, err)
}

func (h *handlers) UpdatePpeItem(c fiber.Ctx, _, itemID string) error {
	input, err := bindBody[apitypes.PpeItemInput](c)
	if err != nil {
		return err
	}
	item, err := h.catalog.UpdateItem(c.Context(), getActor(c), itemID, input)
	return sendJSON(c, fiber.StatusOK, item, err)
}
