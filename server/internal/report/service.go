// Package report renders PPE files and delivery receipts as PDF, and issues the codes that let
// anyone verify a PDF.
package report

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
)

// Service issues reports.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
	// PublicURL is the origin of the verification page.
	PublicURL string
}

// IssuePpeFile returns the PPE file of an employee as a PDF. Staff, or that employee.
func (s *Service) IssuePpeFile(ctx context.Context, actor model.Actor, employeeID string, includeStatusReasons bool) ([]byte, error) {
	if err := actor.RequireEmployeeAccess(employeeID); err != nil {
		return nil, err
	}
	loadFile := func(db *gorm.DB) (PpeFile, error) {
		employee, err := database.GetCompanyRow[model.Employee](db, actor.CompanyID, employeeID, apperror.NotFound())
		if err != nil {
			return PpeFile{}, err
		}
		files, err := LoadPpeFiles(db, actor.Company, []model.Employee{employee}, Period{})
		if err != nil {
			return PpeFile{}, err
		}
		return files[0], nil
	}
	return s.issueReport(ctx, actor, loadFile, func(file PpeFile, head model.AuditHead) (File, error) {
		return s.RenderPpeFile(file, head, includeStatusReasons)
	})
}

// IssueReceipt returns the receipt of a delivery as a PDF. Staff, or its employee.
func (s *Service) IssueReceipt(ctx context.Context, actor model.Actor, deliveryID string) ([]byte, error) {
	loadFile := func(db *gorm.DB) (PpeFile, error) {
		delivery, err := database.GetCompanyRow[model.Delivery](db, actor.CompanyID, deliveryID, apperror.NotFound())
		if err != nil {
			return PpeFile{}, err
		}
		if err := actor.RequireEmployeeAccess(delivery.EmployeeID); err != nil {
			return PpeFile{}, err
		}
		employee, err := database.GetCompanyRow[model.Employee](db, actor.CompanyID, delivery.EmployeeID, apperror.NotFound())
		if err != nil {
			return PpeFile{}, err
		}
		records, err := loadRecords(db, actor.CompanyID, []model.Employee{employee}, []model.Delivery{delivery}, nil)
		return PpeFile{Company: actor.Company, Employee: employee, deliveries: []model.Delivery{delivery}, records: records}, err
	}
	return s.issueReport(ctx, actor, loadFile, s.renderReceipt)
}

// issueReport reads the head and the records in one snapshot, so the printed head covers exactly
// the printed records.
func (s *Service) issueReport(
	ctx context.Context, actor model.Actor,
	loadFile func(db *gorm.DB) (PpeFile, error), renderFile func(PpeFile, model.AuditHead) (File, error),
) ([]byte, error) {
	var ppeFile PpeFile
	var head model.AuditHead
	err := s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		if ppeFile, err = loadFile(db); err != nil {
			return err
		}
		head, err = GetChainHead(db, actor.CompanyID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}
	file, err := renderFile(ppeFile, head)
	if err != nil {
		return nil, fmt.Errorf("render report of employee %s: %w", ppeFile.Employee.ID, err)
	}
	return file.Content, s.StoreVerifications(ctx, []model.ReportVerification{file.Verification})
}
