package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"gearproof/server/internal/delivery"
	"gearproof/server/internal/publicpage"
)

// registerConfirmationPage serves the page of a confirmation link, whose token is its only
// credential. A submission answers with a page when the visit has ended, and with an API error
// when it can be repeated.
func registerConfirmationPage(app *fiber.App, h *handlers) {
	const path = delivery.LinkPathPrefix + ":token"
	app.Add([]string{fiber.MethodGet, fiber.MethodHead}, path, h.getConfirmationPage)
	app.Post(path+"/signature", func(c fiber.Ctx) error {
		visit, err := h.deliveries.SignByLink(c.Context(), getClient(c), c.Params("token"), c.BodyRaw())
		return sendLinkVisit(c, visit, err)
	})
	app.Post(path+"/dispute", func(c fiber.Ctx) error {
		visit, err := h.deliveries.DisputeByLink(c.Context(), getClient(c), c.Params("token"), string(c.BodyRaw()))
		return sendLinkVisit(c, visit, err)
	})
}

func (h *handlers) getConfirmationPage(c fiber.Ctx) error {
	visit, err := h.deliveries.GetLinkVisit(c.Context(), getClient(c), c.Params("token"))
	if err == nil {
		return sendLinkVisit(c, visit, nil)
	}
	refusal := reportError(c, h.dependencies.Logger, err)
	page, err := publicpage.RenderVisitError(visit.Company.Locale, refusal.Message)
	return sendPage(c, refusal.Status, page, err)
}

func sendLinkVisit(c fiber.Ctx, visit delivery.LinkVisit, err error) error {
	if err != nil {
		return err
	}
	page, err := publicpage.RenderVisit(visit)
	return sendPage(c, getLinkStatus(visit.State), page, err)
}

func getLinkStatus(state delivery.LinkState) int {
	switch state {
	case delivery.LinkOpen, delivery.LinkConfirmed, delivery.LinkDisputed:
		return fiber.StatusOK
	case delivery.LinkNotFound:
		return fiber.StatusNotFound
	default:
		return fiber.StatusGone
	}
}
