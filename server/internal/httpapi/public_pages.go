package httpapi

import (
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"

	"gearproof/server/internal/publicpage"
	"gearproof/server/internal/report"
)

// registerPublicPages serves the HTML pages that need no account, and their fonts.
func registerPublicPages(app *fiber.App, h *handlers) {
	registerConfirmationPage(app, h)
	app.Add([]string{fiber.MethodGet, fiber.MethodHead}, report.VerificationPathPrefix+":code", h.getVerificationPage)
	for fileName, content := range publicpage.FontsByFileName {
		app.Get(publicpage.FontPathPrefix+fileName, compress.New(compress.Config{Level: compress.LevelBestSpeed}), func(c fiber.Ctx) error {
			c.Set(fiber.HeaderCacheControl, "public, max-age=2592000")
			c.Set(fiber.HeaderContentType, "font/ttf")
			_, err := c.Write(content)
			return err
		})
	}
}

func (h *handlers) getVerificationPage(c fiber.Ctx) error {
	client := getClient(c)
	result, err := h.reports.VerifyCode(c.Context(), client, c.Params("code"))
	if err != nil {
		refusal := reportError(c, h.dependencies.Logger, err)
		page, err := publicpage.RenderVerificationError(client.Locale, refusal.Message)
		return sendPage(c, refusal.Status, page, err)
	}
	status := fiber.StatusOK
	if result == nil {
		status = fiber.StatusNotFound
	}
	page, err := publicpage.RenderVerification(client.Locale, result)
	return sendPage(c, status, page, err)
}

func sendPage(c fiber.Ctx, status int, page []byte, err error) error {
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentSecurityPolicy, publicpage.ContentSecurityPolicy)
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	return c.Status(status).Send(page)
}
