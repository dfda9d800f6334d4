package auditverification

import (
	"context"
	"fmt"
	"io"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// VerifyCompanies verifies companyID, or every company when it is empty, and writes one line for
// each to output. It returns an error when a verification fails.
func (s *Service) VerifyCompanies(ctx context.Context, companyID string, output io.Writer) error {
	var companyIDs []string
	err := s.DB.WithContext(ctx).Model(&model.Company{}).Where(&model.Company{ID: companyID}).Order("id").Pluck("id", &companyIDs).Error
	if err != nil {
		return fmt.Errorf("read companies: %w", err)
	}
	if companyID != "" && len(companyIDs) == 0 {
		return fmt.Errorf("company %q does not exist", companyID)
	}
	failedCount := 0
	for _, id := range companyIDs {
		actor := model.NewSystemActor(id)
		actor.Locale = apitypes.LocaleEn
		result, err := s.VerifyAll(ctx, actor)
		if err != nil {
			return err
		}
		if result.Problem != nil {
			failedCount++
		}
		if _, err := fmt.Fprintf(output, "%s %s\n", id, formatResult(result)); err != nil {
			return fmt.Errorf("write result of company %s: %w", id, err)
		}
	}
	if failedCount > 0 {
		return fmt.Errorf("verification failed for %d of %d companies", failedCount, len(companyIDs))
	}
	return nil
}

func formatResult(result apitypes.AuditVerification) string {
	problem := result.Problem
	if problem == nil {
		return fmt.Sprintf("passed: entries=%d records=%d files=%d head=%d:%s",
			result.EntryCount, result.RecordCount, result.FileCount, result.Head.Sequence, result.Head.Hash)
	}
	line := fmt.Sprintf("FAILED: %s %s=%s", problem.Kind, problem.RecordType, problem.RecordID)
	if problem.Sequence != nil {
		line += fmt.Sprintf(" sequence=%d", *problem.Sequence)
	}
	return fmt.Sprintf("%s %q", line, problem.Description)
}
