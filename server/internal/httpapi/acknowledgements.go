package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ListAcknowledgements(c fiber.Ctx, _ string, params apitypes.ListAcknowledgementsParams) error {
	page, err := h.companies.ListAcknowledgements(c.Context(), getActor(c), params)
	return sendJSON(c, fiber.StatusOK, page, err)
}

func (h *handlers) CreateAcknowledgement(c fiber.Ctx, _ string) error {
	input, err := bindBody[apitypes.AcknowledgementInput](c)
	if err != nil {
		return err
	}
	acknowledgement, isCreated, err := h.companies.CreateAcknowledgement(c.Context(), getActor(c), input)
	return sendIdempotentResult(c, isCreated, acknowledgement, err)
}
