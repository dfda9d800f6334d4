package export

import (
	"context"
	"database/sql"
	"fmt"
	"path"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"gearproof/server/internal/compliance"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/report"
)

const (
	// ppeFileBatchSize and maxRendererCount bound the memory of a build.
	ppeFileBatchSize = 48
	maxRendererCount = 4
)

func (b *builder) addSummary(ctx context.Context) error {
	head, err := report.GetChainHead(b.db, b.scope.Company.ID)
	if err != nil {
		return err
	}
	file, err := compliance.RenderSummary(ctx, b.db, b.reports, head, b.scope)
	if err != nil {
		return err
	}
	if err := b.archive.addBytes(b.translate("export_summary_name"), ".pdf", file.Content); err != nil {
		return err
	}
	return b.reports.StoreVerifications(ctx, []model.ReportVerification{file.Verification})
}

func (b *builder) addPpeFiles(ctx context.Context) error {
	doneCount := 0
	for employees := range slices.Chunk(b.employees, ppeFileBatchSize) {
		ppeFiles, head, err := b.loadPpeFiles(listEmployeeIDs(employees))
		if err != nil {
			return err
		}
		files, err := b.renderPpeFiles(ppeFiles, head)
		if err != nil {
			return err
		}
		verifications := make([]model.ReportVerification, len(files))
		for index, file := range files {
			employee := ppeFiles[index].Employee
			stem := path.Join(b.translate("export_employees_directory"),
				sanitizeFileName(b.unitNames[employee.UnitID]), b.employeeFileNames[employee.ID])
			if err := b.archive.addBytes(stem, ".pdf", file.Content); err != nil {
				return err
			}
			verifications[index] = file.Verification
		}
		if err := b.reports.StoreVerifications(ctx, verifications); err != nil {
			return err
		}
		doneCount += len(employees)
		b.reportProgress(doneCount, len(b.employees))
	}
	return nil
}

// loadPpeFiles reads one batch in one snapshot, so the head that a PDF prints covers exactly its records.
func (b *builder) loadPpeFiles(employeeIDs []string) (ppeFiles []report.PpeFile, head model.AuditHead, err error) {
	company := b.scope.Company
	err = b.db.Transaction(func(db *gorm.DB) error {
		employees, err := database.FindCompanyRows[model.Employee](db.Order("name, id"), company.ID, employeeIDs)
		if err != nil {
			return err
		}
		if head, err = report.GetChainHead(db, company.ID); err != nil {
			return err
		}
		ppeFiles, err = report.LoadPpeFiles(db, company, employees, report.Period{From: &b.scope.FromDate, To: &b.scope.ToDate})
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return ppeFiles, head, err
}

// renderPpeFiles leaves one processor to the requests.
func (b *builder) renderPpeFiles(ppeFiles []report.PpeFile, head model.AuditHead) ([]report.File, error) {
	files := make([]report.File, len(ppeFiles))
	var renderers errgroup.Group
	renderers.SetLimit(min(max(runtime.GOMAXPROCS(0)-1, 1), maxRendererCount))
	for index, ppeFile := range ppeFiles {
		renderers.Go(func() (err error) {
			defer recoverAsError(&err)
			if files[index], err = b.reports.RenderPpeFile(ppeFile, head, b.includeStatusReasons); err != nil {
				return fmt.Errorf("render PPE file of employee %s: %w", ppeFile.Employee.ID, err)
			}
			return nil
		})
	}
	return files, renderers.Wait()
}
