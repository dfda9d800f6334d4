package report

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
	"gearproof/server/internal/throttle"
)

const (
	maxVerificationCountPerNetwork = 120
	verificationThrottleWindow     = 15 * time.Minute
)

// codePattern accepts either case, because a code may be typed from paper.
var codePattern = regexp.MustCompile(`^[A-Za-z2-7]{26}$`)

// VerificationResult is what anyone who holds a verification code may know.
type VerificationResult struct {
	Record   model.ReportVerification
	Location *time.Location
	// IsHeadIntact is true when the audit entry at HeadSequence stores HeadHash and recomputes to it.
	IsHeadIntact bool
}

// VerifyCode needs no account. It returns nil for an unknown code, and a 429 error past the limit
// of the client's network.
func (s *Service) VerifyCode(ctx context.Context, client model.Client, code string) (*VerificationResult, error) {
	db := s.DB.WithContext(ctx)
	err := throttle.CountAttempt(db, s.Clock.Now(), throttle.Limit{
		Key: "verification network " + client.GetNetwork(), MaxCount: maxVerificationCountPerNetwork, Window: verificationThrottleWindow,
	})
	if err != nil || !codePattern.MatchString(code) {
		return nil, err
	}
	var records []model.ReportVerification
	if err := db.Where("code = ?", strings.ToUpper(code)).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("read report verification: %w", err)
	}
	if len(records) == 0 {
		return nil, nil
	}
	record := records[0]
	var company model.Company
	if err := db.Where("id = ?", record.CompanyID).Take(&company).Error; err != nil {
		return nil, fmt.Errorf("read company %s: %w", record.CompanyID, err)
	}
	isHeadIntact, err := verifyHead(db, record)
	if err != nil {
		return nil, err
	}
	return &VerificationResult{Record: record, Location: company.GetLocation(), IsHeadIntact: isHeadIntact}, nil
}

func verifyHead(db *gorm.DB, record model.ReportVerification) (bool, error) {
	var entries []model.AuditEntry
	err := db.Where("company_id = ? AND sequence IN (?, ?)", record.CompanyID, record.HeadSequence-1, record.HeadSequence).
		Find(&entries).Error
	if err != nil {
		return false, fmt.Errorf("read audit entry %d: %w", record.HeadSequence, err)
	}
	entriesBySequence := map[int64]model.AuditEntry{}
	for _, entry := range entries {
		entriesBySequence[entry.Sequence] = entry
	}
	// The zero value of a missing predecessor has the empty hash, which the first entry links to.
	headEntry := entriesBySequence[record.HeadSequence]
	recomputedHash, err := auditlog.HashEntry(headEntry, entriesBySequence[record.HeadSequence-1].Hash)
	return headEntry.Hash == record.HeadHash && recomputedHash == record.HeadHash, err
}
