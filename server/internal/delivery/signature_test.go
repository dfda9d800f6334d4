package delivery_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
)

func TestCreateDelivery_ConfirmsWithSignature(t *testing.T) {
	f := newFixture(t)

	response := f.postSignedDelivery(f.server.NewSignatureImage(), object{"signedAt": "2027-03-01T10:00:00Z"})

	delivery := apitest.Decode[apitypes.Delivery](response, http.StatusCreated)
	assert.Equal(t, apitypes.ConfirmStateConfirmed, delivery.ConfirmState)
	assert.Equal(t, new(apitypes.ConfirmChannelSignature), delivery.ConfirmChannel)
	assert.Equal(t, "2027-03-01T10:00:00Z", delivery.ConfirmedAt.Format(time.RFC3339))
	assert.Empty(t, f.GetPpeFile(f.employee.ID).UnconfirmedDeliveries)
}

func TestGetSignature_ReturnsGreyImageOnWhite(t *testing.T) {
	f := newFixture(t)
	delivery := apitest.Decode[apitypes.Delivery](f.postSignedDelivery(f.server.NewSignatureImage()), http.StatusCreated)

	response := f.Admin.Get(*delivery.SignatureFileURL)

	signature, err := png.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 0}, signature.At(50, 50))
	assert.Equal(t, color.Gray{Y: 255}, signature.At(200, 50))
}

func TestGetSignature_ReportsUnsignedDeliveryAsNotFound(t *testing.T) {
	f := newFixture(t)

	f.Admin.Get(f.Path+"/deliveries/"+f.deliverGloves().DeliveryID+"/signature").RequireError(http.StatusNotFound, "not_found")
}

func TestCreateDelivery_RejectsInvalidSignatureAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	const tooLarge = "The signature can be at most 512 KB and 2,000 × 2,000 pixels"
	valid, bounds := f.server.NewSignatureImage(), image.Rect(0, 0, 300, 100)
	for _, testCase := range []struct {
		signature       []byte
		expectedMessage string
	}{
		{f.server.EncodePNG(image.NewNRGBA(bounds)), "Ask the employee to sign"},
		{f.server.EncodePNG(image.NewPaletted(bounds, color.Palette{color.White})), "Ask the employee to sign"},
		{f.server.EncodePNG(image.NewGray(bounds)), "Ask the employee to sign"},
		{[]byte("not an image"), "The signature must be a PNG image"},
		{valid[:len(valid)/2], "The signature must be a PNG image"},
		{f.server.EncodePNG(image.NewGray(image.Rect(0, 0, 2001, 1))), tooLarge},
		{slices.Concat(valid, make([]byte, 512<<10)), tooLarge},
	} {
		f.postSignedDelivery(testCase.signature).RequireFieldError("signature", testCase.expectedMessage)
	}
	assert.Empty(t, f.ListTimelineEntries(f.employee.ID))
	files, err := os.ReadDir(f.server.FilesDirectory)
	require.NoError(t, err)
	assert.Empty(t, files)
}

func TestCreateDelivery_RejectsSignatureOnOnlineDelivery(t *testing.T) {
	f := newFixture(t)

	f.postDelivery(f.server.NewSignedDeliveryBody(f.newInput(), f.server.NewSignatureImage())).
		RequireError(http.StatusUnprocessableEntity, "signature_unexpected")
}
