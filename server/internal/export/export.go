// Package export queues audit exports and builds each as one ZIP in the background.
package export

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/compliance"
	"gearproof/server/internal/database"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

// maxUnfinishedExportCount keeps one company from filling the queue that all companies share.
const maxUnfinishedExportCount = 3

// Service queues, builds and serves audit exports.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
	// PublicURL is the origin of the verification page that each PDF links to.
	PublicURL string
}

// CreateExport queues an export, also in an archived company. Admin only. A repeated request
// returns the stored export and false. It returns the errors of compliance.LoadScope, and 422 when
// the company has too many unfinished exports.
func (s *Service) CreateExport(ctx context.Context, actor model.Actor, input apitypes.AuditExportInput) (apitypes.AuditExport, bool, error) {
	if err := actor.RequireAdmin(); err != nil {
		return apitypes.AuditExport{}, false, err
	}
	requestHash, err := model.HashRequest(input)
	if err != nil {
		return apitypes.AuditExport{}, false, err
	}
	isCreated := false
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		stored, err := database.FindCompanyRows[model.AuditExport](tx.DB, actor.CompanyID, []string{input.ID})
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			return model.CheckRequestHash(&stored[0].RequestHash, requestHash)
		}
		isCreated = true
		return insertExport(tx, input, requestHash)
	}, auditlog.AllowArchived)
	if err != nil {
		return apitypes.AuditExport{}, false, err
	}
	auditExport, err := s.GetExport(ctx, actor, input.ID)
	return auditExport, isCreated, err
}

func insertExport(tx *auditlog.Transaction, input apitypes.AuditExportInput, requestHash string) error {
	scope, err := compliance.LoadScope(tx.DB, tx.Company, input.Scope)
	if err != nil {
		return err
	}
	var unfinishedCount int64
	err = tx.DB.Model(&model.AuditExport{}).Where("company_id = ? AND next_attempt_at IS NOT NULL", tx.Company.ID).
		Count(&unfinishedCount).Error
	if err != nil {
		return fmt.Errorf("count unfinished exports: %w", err)
	}
	if unfinishedCount >= maxUnfinishedExportCount {
		return apperror.Unprocessable("export_queue_full").WithData(map[string]any{"MaxCount": maxUnfinishedExportCount})
	}
	row := model.AuditExport{
		CompanyID: tx.Company.ID, ID: input.ID, Scope: input.Scope,
		IncludeStatusReasons: input.IncludeStatusReasons != nil && *input.IncludeStatusReasons,
		State:                apitypes.AuditExportStateQueued, NextAttemptAt: &tx.Now,
		ByUserID: tx.Actor.UserID, RequestHash: requestHash, ChangeSequence: tx.Sequence, CreatedAt: tx.Now,
	}
	if err := tx.DB.Create(&row).Error; err != nil {
		return fmt.Errorf("insert export: %w", err)
	}
	tx.Record(auditlog.Entry{Action: "create", Entity: "audit_export", EntityID: row.ID, Payload: map[string]any{
		"unitIds": scope.GetUnitIDs(), "employeeId": input.Scope.EmployeeID, "fromDate": scope.FromDate, "toDate": scope.ToDate,
		"includeStatusReasons": row.IncludeStatusReasons,
	}})
	return nil
}
