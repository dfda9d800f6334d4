package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/apitypes"
)

func (h *handlers) CreateDelivery(c fiber.Ctx, _ string) error {
	input, err := bindBodyOrPart[apitypes.DeliveryInput](c, "delivery")
	if err != nil {
		return err
	}
	var signature []byte
	if isMultipart(c) {
		signature = getFilePart(c, "signature")
	}
	delivery, isCreated, err := h.deliveries.CreateDelivery(c.Context(), getActor(c), input, signature)
	return sendIdempotentResult(c, isCreated, delivery, err)
}

func (h *handlers) GetDelivery(c fiber.Ctx, _, deliveryID string) error {
	delivery, err := h.deliveries.GetDelivery(c.Context(), getActor(c), deliveryID)
	return sendJSON(c, fiber.StatusOK, delivery, err)
}

func (h *handlers) GetDeliverySignature(c fiber.Ctx, _, deliveryID string) error {
	signature, err := h.deliveries.GetSignature(c.Context(), getActor(c), deliveryID)
	if err != nil {
		return err
	}
	return c.Type("png").Send(signature)
}

func (h *handlers) VoidDelivery(c fiber.Ctx, _, deliveryID string) error {
	input, err := bindBody[apitypes.VoidInput](c)
	if err != nil {
		return err
	}
	delivery, err := h.deliveries.VoidDelivery(c.Context(), getActor(c), deliveryID, input)
	return sendJSON(c, fiber.StatusOK, delivery, err)
}
