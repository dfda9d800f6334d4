package report

import (
	"context"
	"crypto/rand"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

// VerificationPathPrefix is the path of the public verification page, up to the code.
const VerificationPathPrefix = "/verify/"

const insertBatchSize = 500

// Document is a PDF under construction whose footer holds a new verification code.
type Document struct {
	*pdf.Document

	verification model.ReportVerification
}

// File is a rendered PDF. Its QR code resolves once Verification is passed to StoreVerifications.
type File struct {
	Content      []byte
	Verification model.ReportVerification
}

// GetChainHead returns the head of a company's audit chain without locking it.
func GetChainHead(db *gorm.DB, companyID string) (model.AuditHead, error) {
	var head model.AuditHead
	if err := db.Where("company_id = ?", companyID).Take(&head).Error; err != nil {
		return head, fmt.Errorf("read audit head of company %s: %w", companyID, err)
	}
	return head, nil
}

// NewDocument starts a verifiable PDF in the language and time zone of company. It reads Title,
// Subtitle and IsLandscape from options, and sets the other fields.
func (s *Service) NewDocument(company model.Company, head model.AuditHead, options pdf.Options) Document {
	verification := model.ReportVerification{
		Code: rand.Text(), CompanyID: company.ID, CompanyName: company.Name,
		HeadSequence: head.Sequence, HeadHash: head.Hash, IssuedAt: s.Clock.Now(),
	}
	options.Locale, options.IssuedAt = company.Locale, verification.IssuedAt.In(company.GetLocation())
	options.VerificationURL = s.PublicURL + VerificationPathPrefix + verification.Code
	options.HeadSequence, options.HeadHash = head.Sequence, head.Hash
	return Document{Document: pdf.NewDocument(options), verification: verification}
}

// RenderFile renders the document and hashes it. Call it once.
func (d Document) RenderFile() (File, error) {
	content, err := d.Render()
	if err != nil {
		return File{}, err
	}
	d.verification.FileHash = model.HashBytes(content)
	return File{Content: content, Verification: d.verification}, nil
}

// StoreVerifications publishes the codes of rendered files. It does not take the company's lock.
func (s *Service) StoreVerifications(ctx context.Context, verifications []model.ReportVerification) error {
	if err := s.DB.WithContext(ctx).CreateInBatches(verifications, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d report verifications: %w", len(verifications), err)
	}
	return nil
}
