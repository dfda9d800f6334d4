package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) ConfirmDelivery(c fiber.Ctx, _, deliveryID string) error {
	input, err := bindBody[apitypes.ConfirmationInput](c)
	if err != nil {
		return err
	}
	delivery, err := h.deliveries.ConfirmDelivery(c.Context(), getActor(c), deliveryID, input)
	return sendJSON(c, fiber.StatusOK, delivery, err)
}

func (h *handlers) DisputeDelivery(c fiber.Ctx, _, deliveryID string) error {
	input, err := bindBody[apitypes.DisputeInput](c)
	if err != nil {
		return err
	}
	delivery, err := h.deliveries.DisputeDelivery(c.Context(), getActor(c), deliveryID, input)
	return sendJSON(c, fiber.StatusOK, delivery, err)
}

func (h *handlers) SignDelivery(c fiber.Ctx, _, deliveryID string) error {
	input, err := bindBodyOrPart[apitypes.SignatureConfirmationInput](c, "confirmation")
	if err != nil {
		return err
	}
	delivery, err := h.deliveries.SignDelivery(c.Context(), getActor(c), deliveryID, input, getFilePart(c, "signature"))
	return sendJSON(c, fiber.StatusOK, delivery, err)
}

func (h *handlers) ReviseDelivery(c fiber.Ctx, _, deliveryID string) error {
	input, err := bindBody[apitypes.DeliveryRevisionInput](c)
	if err != nil {
		return err
	}
	delivery, err := h.deliveries.ReviseDelivery(c.Context(), getActor(c), deliveryID, input)
	return sendJSON(c, fiber.StatusOK, delivery, err)
}

func (h *handlers) CreateConfirmationLink(c fiber.Ctx, _, deliveryID string) error {
	link, err := h.deliveries.CreateConfirmationLink(c.Context(), getActor(c), deliveryID)
	return sendJSON(c, fiber.StatusCreated, link, err)
}
