package delivery_test

import (
	"bytes"
	"image"
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/httpapi"
	"gearproof/server/internal/model"
)

func (f fixture) createLinkPath(deliveryID string) string {
	response := f.Admin.Post(f.Path+"/deliveries/"+deliveryID+"/confirmation-links", nil)
	return strings.TrimPrefix(apitest.Decode[apitypes.ConfirmationLink](response, http.StatusCreated).URL, apitest.PublicURL)
}

func (f fixture) visitLink(path string) apitest.Response {
	return f.server.NewAnonymousClient().Get(path)
}

func (f fixture) postToLink(path string, content []byte) apitest.Response {
	return f.server.NewAnonymousClient().Post(path, apitest.RawBody{Content: content})
}

func requirePage(t *testing.T, response apitest.Response, expectedStatus int, expectedHeading string) {
	t.Helper()
	response.RequireStatus(expectedStatus)
	require.Contains(t, string(response.Body), ">"+expectedHeading+"</h1>")
}

func TestLink_ShowsDeliveryInCompanyLanguageWithoutConsumingIt(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch(f.Path, object{"locale": "pt-BR"}).RequireStatus(http.StatusOK)
	path := f.createLinkPath(f.deliverGloves(object{"size": "M", "itemName": "<b>Luva</b>"}).DeliveryID)
	f.server.NewAnonymousClient().Send(http.MethodHead, path, nil).RequireStatus(http.StatusOK)
	f.visitLink(path).RequireStatus(http.StatusOK)

	response := f.visitLink(path)

	requirePage(t, response, http.StatusOK, "Confirmar recebimento de EPI")
	for _, expected := range []string{"João Silva", "&lt;b&gt;Luva&lt;/b&gt;", "Tam. M", "CA 12345", "01/03/2027", "Recebi"} {
		assert.Contains(t, string(response.Body), expected)
	}
}

func TestLink_KeepsPersonalDataOutOfPreviewsAndReferrers(t *testing.T) {
	f := newFixture(t)

	response := f.visitLink(f.createLinkPath(f.deliverGloves().DeliveryID))

	head, _, _ := strings.Cut(string(response.Body), "</head>")
	assert.NotRegexp(t, "João|Acme|Gloves", head)
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Contains(t, response.Header.Get("X-Robots-Tag"), "noindex")
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestLink_KeepsTokenOutOfLogAndDatabase(t *testing.T) {
	var log bytes.Buffer
	f := newFixture(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	})
	path := f.createLinkPath(f.deliverGloves().DeliveryID)
	token := strings.TrimPrefix(path, "/confirm/")

	f.visitLink(path).RequireStatus(http.StatusOK)

	var link model.ConfirmationLink
	require.NoError(t, f.server.DB.Where("company_id = ?", f.ID).Take(&link).Error)
	assert.Equal(t, model.HashBytes([]byte(token)), link.TokenHash)
	assert.Contains(t, log.String(), "/confirm/:token")
	assert.NotContains(t, log.String(), token)
}

func TestLink_ConfirmsWithSignatureAndNamesIssuer(t *testing.T) {
	f := newPendingFixture(t)
	path := f.createLinkPath(f.delivery.ID)

	for range 2 {
		requirePage(t, f.postToLink(path+"/signature", f.server.NewSignatureImage()), http.StatusOK, "Receipt confirmed")
	}

	confirmed := f.getDelivery(f.delivery.ID)
	assert.Equal(t, new(apitypes.ConfirmChannelLink), confirmed.ConfirmChannel)
	assert.Equal(t, &apitypes.UserReference{ID: f.Admin.UserID, Name: "Ana Admin"}, confirmed.LinkIssuedBy)
	assert.Equal(t, []string{"delivery_confirmed"}, listNotificationKinds(f.Admin))
	f.Admin.Get(*confirmed.SignatureFileURL).RequireStatus(http.StatusOK)
}

func TestLink_ReportsProblem(t *testing.T) {
	f := newPendingFixture(t)
	path := f.createLinkPath(f.delivery.ID)

	for range 2 {
		requirePage(t, f.postToLink(path+"/dispute", []byte("Too small")), http.StatusOK, "Problem reported")
	}

	assert.Equal(t, new("Too small"), f.getDelivery(f.delivery.ID).DisputeNote)
	assert.Equal(t, []string{"delivery_disputed"}, listNotificationKinds(f.Admin))
}

func TestLink_RefusesVisitAndAnswersOnceClosed(t *testing.T) {
	for expectedHeading, closeLink := range map[string]func(pendingFixture){
		"This link was already used": func(f pendingFixture) { f.postToLink(f.createLinkPath(f.delivery.ID)+"/dispute", []byte("Torn")) },
		"This link has expired":      func(f pendingFixture) { f.server.AdvanceTime(7 * 24 * time.Hour) },
		"This delivery was changed":  func(f pendingFixture) { f.reviseDelivery(f.delivery, apitest.NewLineInput(f.glovesID)) },
		"This delivery was voided":   func(f pendingFixture) { f.PostVoid("/deliveries/" + f.delivery.ID) },
	} {
		t.Run(expectedHeading, func(t *testing.T) {
			f := newPendingFixture(t)
			path := f.createLinkPath(f.delivery.ID)
			closeLink(f)
			expected := f.getDelivery(f.delivery.ID)

			for _, response := range []apitest.Response{
				f.visitLink(path), f.postToLink(path+"/signature", f.server.NewSignatureImage()), f.postToLink(path+"/dispute", []byte("Too small")),
			} {
				requirePage(t, response, http.StatusGone, expectedHeading)
				assert.NotContains(t, string(response.Body), "João")
			}
			assert.Equal(t, expected, f.getDelivery(f.delivery.ID))
		})
	}
}

func TestLink_ReportsUnknownTokenAsNotFound(t *testing.T) {
	requirePage(t, newFixture(t).visitLink("/confirm/UNKNOWN"), http.StatusNotFound, "Link not found")
}

func TestLink_RejectsInvalidAnswerAndStaysOpen(t *testing.T) {
	f := newFixture(t)
	path := f.createLinkPath(f.deliverGloves().DeliveryID)

	for expectedCode, response := range map[string]apitest.Response{
		"signature_blank":     f.postToLink(path+"/signature", f.server.EncodePNG(image.NewNRGBA(image.Rect(0, 0, 300, 100)))),
		"signature_too_large": f.postToLink(path+"/signature", make([]byte, 600<<10)),
		"field_required":      f.postToLink(path+"/dispute", []byte(" ")),
		"field_too_long":      f.postToLink(path+"/dispute", bytes.Repeat([]byte("é"), 2001)),
		"field_invalid":       f.postToLink(path+"/dispute", []byte{0xff}),
	} {
		response.RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
	f.visitLink(path).RequireStatus(http.StatusOK)
}

func TestLink_LimitsSubmissions(t *testing.T) {
	f := newFixture(t)
	path := f.createLinkPath(f.deliverGloves().DeliveryID)
	for range 20 {
		f.postToLink(path+"/dispute", nil).RequireStatus(http.StatusUnprocessableEntity)
	}

	f.postToLink(path+"/dispute", nil).RequireError(http.StatusTooManyRequests, "too_many_attempts")
}

func TestLink_ShowsNetworkLimitAsPage(t *testing.T) {
	client := apitest.NewServer(t).NewAnonymousClient()
	for range 1000 {
		client.Get("/confirm/UNKNOWN").RequireStatus(http.StatusNotFound)
	}

	requirePage(t, client.Get("/confirm/UNKNOWN"), http.StatusTooManyRequests, "This page couldn&#39;t be opened")
}
