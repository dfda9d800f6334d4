package httpapi

import (
	"cmp"
	"context"
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"gearproof/server/internal/document"
	"gearproof/server/internal/model"
)

const (
	// maxUploadByteCount holds a document, its JSON part and the multipart framing.
	maxUploadByteCount = document.MaxFileByteCount + 64<<10
	// uploadTimeout allows for the largest document at 300 kbit/s. requestTimeout starts after the body has arrived.
	uploadTimeout = 10 * time.Minute
)

var uploadURIPattern = regexp.MustCompile(`^/companies/([0-9a-f-]{36})/documents(/[0-9a-f-]{36}/versions)?(\?|$)`)

// getTransferLimits runs before the server reads a body. It raises the body limit only for a
// document upload by staff, so that nobody else can make the server buffer that much.
func (h *handlers) getTransferLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if isUpload, err := h.authorizeUpload(header); isUpload && err == nil {
		return fasthttp.RequestConfig{MaxRequestBodySize: maxUploadByteCount, ReadTimeout: uploadTimeout}
	}
	return fasthttp.RequestConfig{}
}

// explainRefusedUpload wraps handleError so that an upload refused unread reports its cause: an
// expired token, which the client can refresh, a missing role, or the size limit of a document.
func (h *handlers) explainRefusedUpload(handleError fiber.ErrorHandler) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		if errors.Is(err, fiber.ErrRequestEntityTooLarge) {
			if isUpload, refusal := h.authorizeUpload(&c.Request().Header); isUpload {
				err = cmp.Or[error](refusal, document.NewTooLargeError())
			}
		}
		return handleError(c, err)
	}
}

// authorizeUpload reports whether header starts a document upload, with an error unless staff sent it.
func (h *handlers) authorizeUpload(header *fasthttp.RequestHeader) (isUpload bool, err error) {
	match := uploadURIPattern.FindSubmatch(header.RequestURI())
	if match == nil || !header.IsPost() {
		return false, nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	accessToken := strings.TrimPrefix(string(header.Peek(fiber.HeaderAuthorization)), "Bearer ")
	actor, err := h.accounts.Authenticate(ctx, model.Client{}, accessToken, new(string(match[1])))
	if err != nil {
		return true, err
	}
	return true, actor.RequireStaff()
}
