//go:build linux

package export_test

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/export"
	"gearproof/server/internal/model"
)

const (
	deliveriesPerEmployee = 10
	seedBatchSize         = 20
	signatureCount        = 100
)

// benchmarkCompany is filled by SQL, because the API would take longer than the benchmark. Every
// delivery is signed and audited, and all but an employee's last are returned.
type benchmarkCompany struct {
	admin           model.Actor
	unit            model.Unit
	items           []model.PpeItem
	signatureHashes []string
	lastEmployeeID  string
}

func seedCompany(b *testing.B, service *export.Service, employeeCount int) *benchmarkCompany {
	user := model.User{ID: model.NewID(), Email: apitest.NewEmail(), Name: "Ana Admin", Locale: apitypes.LocaleEn, CreatedAt: time.Now()}
	company := model.Company{
		ID: model.NewID(), Name: "Acme Metal", TaxID: "12.345.678/0001-95", TimeZone: "America/Sao_Paulo", Country: "BR",
		Locale: apitypes.LocaleEn, AlertLeadDays: 15, AcknowledgementVersion: 1, CreatedAt: time.Now(),
	}
	seeded := &benchmarkCompany{
		admin: model.Actor{UserID: user.ID, CompanyID: company.ID, Company: company, Role: apitypes.RoleAdmin},
		unit:  model.Unit{CompanyID: company.ID, ID: model.NewID(), Name: "Plant 1"},
	}
	for _, name := range []string{"Nitrile gloves", "Safety glasses", "Steel-toe boots"} {
		seeded.items = append(seeded.items, model.PpeItem{
			CompanyID: company.ID, ID: model.NewID(), Name: name, Category: "other", CertificateNo: "12345", Sizes: []string{}, CreatedAt: time.Now(),
		})
	}
	acknowledgement := model.Acknowledgement{CompanyID: company.ID, Version: 1, Text: "I received this PPE free of charge.", CreatedAt: time.Now()}
	require.NoError(b, insertRows(service.DB, &user, &company, &model.AuditHead{CompanyID: company.ID}, &seeded.unit, seeded.items, &acknowledgement))
	for index := range signatureCount {
		hash, err := service.Files.WriteFile(company.ID, drawSignature(b, index))
		require.NoError(b, err)
		seeded.signatureHashes = append(seeded.signatureHashes, hash)
	}
	for firstIndex := 0; firstIndex < employeeCount; firstIndex += seedBatchSize {
		require.NoError(b, auditlog.RunCompanyTransaction(b.Context(), service.DB, time.Now, seeded.admin, func(tx *auditlog.Transaction) error {
			return seeded.insertEmployees(tx, firstIndex, min(firstIndex+seedBatchSize, employeeCount))
		}))
	}
	return seeded
}

func (c *benchmarkCompany) insertEmployees(tx *auditlog.Transaction, firstIndex, endIndex int) error {
	var (
		employees  []model.Employee
		deliveries []model.Delivery
		lines      []model.DeliveryLine
		returns    []model.PpeReturn
	)
	for index := firstIndex; index < endIndex; index++ {
		number := fmt.Sprintf("%06d", index)
		employee := model.Employee{
			CompanyID: tx.Company.ID, ID: model.NewID(), UnitID: c.unit.ID, Name: "João da Silva " + number, RegistrationNo: number,
			RegistrationKey: number, JobTitle: "Welder", Status: apitypes.EmployeeStatusActive, CreatedAt: tx.Now,
		}
		employees, c.lastEmployeeID = append(employees, employee), employee.ID
		for month := range deliveriesPerEmployee {
			deliveredAt := tx.Now.AddDate(0, month-deliveriesPerEmployee, 0)
			delivery := model.Delivery{
				Authorship: model.Authorship{ByUserID: tx.Actor.UserID, RecordedAt: deliveredAt}, CompanyID: tx.Company.ID, ID: model.NewID(),
				EmployeeID: employee.ID, UnitName: c.unit.Name, JobTitle: employee.JobTitle, DeliveredAt: deliveredAt,
				ConfirmMethod: apitypes.ConfirmMethodOnsite, Revision: 1, AcknowledgementVersion: 1,
			}
			delivery.Confirm(apitypes.ConfirmChannelSignature, deliveredAt, &c.signatureHashes[len(deliveries)%signatureCount])
			auditRows := []model.AuditRow{delivery.GetAuditRow()}
			for lineIndex, item := range c.items {
				line := model.DeliveryLine{
					CompanyID: tx.Company.ID, ID: model.NewID(), DeliveryID: delivery.ID, Revision: 1, LineIndex: lineIndex,
					EmployeeID: employee.ID, DeliveredAt: deliveredAt, PpeItemID: item.ID, ItemName: item.Name, Category: item.Category,
					CertificateNo: item.CertificateNo, Quantity: 1, RemainingQuantity: 1, Size: new("M"), State: apitypes.LineStateInUse,
					DueReplaceDate: new(tx.Company.GetToday(deliveredAt).AddDays(45)),
				}
				if month < deliveriesPerEmployee-1 {
					ppeReturn := model.PpeReturn{
						Authorship: delivery.Authorship, CompanyID: tx.Company.ID, ID: model.NewID(), EmployeeID: employee.ID, LineID: line.ID,
						ItemName: item.Name, Category: item.Category, Quantity: 1, Reason: "worn", ReturnedAt: deliveredAt.AddDate(0, 1, 0),
					}
					line.ApplyReturn(ppeReturn)
					returns, auditRows = append(returns, ppeReturn), append(auditRows, ppeReturn.GetAuditRow())
				}
				lines, auditRows = append(lines, line), append(auditRows, line.GetAuditRow())
			}
			deliveries = append(deliveries, delivery)
			tx.Record(auditlog.Entry{
				Action: "create", Entity: "delivery", EntityID: delivery.ID, Rows: auditRows,
				Payload: map[string]any{"employeeId": employee.ID},
			})
		}
	}
	return insertRows(tx.DB, employees, deliveries, lines, returns)
}

func insertRows(db *gorm.DB, tables ...any) error {
	for _, rows := range tables {
		if err := db.Create(rows).Error; err != nil {
			return fmt.Errorf("insert %T: %w", rows, err)
		}
	}
	return nil
}

// drawSignature returns a greyscale PNG, as the server stores it, with a stroke that differs for each seed.
func drawSignature(b *testing.B, seed int) []byte {
	signature := image.NewGray(image.Rect(0, 0, 900, 540))
	draw.Draw(signature, signature.Bounds(), image.White, image.Point{}, draw.Src)
	for step := range 3000 {
		angle := float64(step) / 60
		x, y := 100+step/5+int(30*math.Cos(angle)), 270+int(150*math.Sin(angle)*math.Sin(angle/7+float64(seed)))
		draw.Draw(signature, image.Rect(x, y, x+3, y+3), image.Black, image.Point{}, draw.Src)
	}
	var encoded bytes.Buffer
	require.NoError(b, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, signature))
	return encoded.Bytes()
}
