package report

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

const linesPerDelivery = 3

// encodeSignature returns a 900 × 540 grey PNG, as the file store holds it. seed varies the stroke.
func encodeSignature(tb testing.TB, seed int) []byte {
	signature := image.NewGray(image.Rect(0, 0, 900, 540))
	copy(signature.Pix, bytes.Repeat([]byte{0xFF}, len(signature.Pix)))
	for angle := 0.0; angle < 40; angle += 0.004 {
		x, y := 110+angle*17+50*math.Cos(angle), 270+150*math.Sin(angle)*math.Cos(angle/5+float64(seed))
		for offset := range 64 {
			signature.Pix[signature.PixOffset(int(x)+offset%8, int(y)+offset/8)] = 0x30
		}
	}
	var encoded bytes.Buffer
	require.NoError(tb, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, signature))
	return encoded.Bytes()
}

// buildSignedFile returns a PPE file of lineCount lines, with a different signature per delivery.
func buildSignedFile(tb testing.TB, lineCount int) (*Service, PpeFile) {
	files, err := filestore.Open(tb.TempDir())
	require.NoError(tb, err)
	deliveredAt := time.Date(2026, time.March, 2, 12, 0, 0, 0, time.UTC)
	file := PpeFile{
		Company: model.Company{
			ID: model.NewID(), Name: "Acme Metal", TaxID: "12.345.678/0001-95", TimeZone: "America/Sao_Paulo", Locale: apitypes.LocaleEn,
		},
		Employee: model.Employee{Name: "João Silva", RegistrationNo: "0042", JobTitle: "Welder", Status: apitypes.EmployeeStatusActive},
		records: &relatedRecords{
			linesByDeliveryID: map[string][]model.DeliveryLine{}, userNames: model.UserNames{"": "Ana Admin"},
			acknowledgements: []model.Acknowledgement{{Version: 1, Text: "I received this equipment free of charge."}},
		},
	}
	for index := range lineCount / linesPerDelivery {
		hash, err := files.WriteFile(file.Company.ID, encodeSignature(tb, index))
		require.NoError(tb, err)
		delivery := model.Delivery{ID: model.NewID(), DeliveredAt: deliveredAt, UnitName: "Plant 1", JobTitle: "Welder", AcknowledgementVersion: 1}
		delivery.RecordedAt = deliveredAt
		delivery.Confirm(apitypes.ConfirmChannelSignature, deliveredAt, &hash)
		file.deliveries = append(file.deliveries, delivery)
		for lineIndex := range linesPerDelivery {
			file.records.linesByDeliveryID[delivery.ID] = append(file.records.linesByDeliveryID[delivery.ID], model.DeliveryLine{
				ItemName: fmt.Sprintf("Leather welding gloves %d", index*linesPerDelivery+lineIndex), CertificateNo: "12345",
				Quantity: 2, RemainingQuantity: 2, State: apitypes.LineStateInUse,
			})
		}
	}
	return &Service{Clock: time.Now, Files: files, PublicURL: "https://ppe.example.com"}, file
}

func TestRenderPpeFile_EmbedsEachSignatureOnce(t *testing.T) {
	service, file := buildSignedFile(t, 6)

	rendered, err := service.RenderPpeFile(file, model.AuditHead{}, false)

	require.NoError(t, err)
	require.Equal(t, 2, bytes.Count(rendered.Content, []byte("/Width 900")))
}

func BenchmarkRenderPpeFile_30Lines(b *testing.B) {
	service, file := buildSignedFile(b, 30)
	for b.Loop() {
		rendered, err := service.RenderPpeFile(file, model.AuditHead{}, false)
		require.NoError(b, err)
		b.ReportMetric(float64(len(rendered.Content)), "bytes/file")
	}
}
