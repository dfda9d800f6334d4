package export

import (
	"bufio"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"sync/atomic"

	"gorm.io/gorm"

	"gearproof/server/internal/compliance"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
	"gearproof/server/internal/report"
)

const (
	// manifestStem is the conventional name in every language.
	manifestStem         = "SHA256SUMS"
	writeBufferByteCount = 256 << 10
)

type buildResult struct {
	employeeCount, byteCount int
	fileHash                 string
}

// employeeSummary is the part of an employee that stays in memory during the whole build.
type employeeSummary struct {
	ID, Name, RegistrationNo string
}

// builder holds the state of one attempt. It reads in short batches and never takes the company's lock.
type builder struct {
	service              *Service
	reports              *report.Service
	db                   *gorm.DB
	archive              *archive
	scope                compliance.Scope
	includeStatusReasons bool

	// employees is ordered by name.
	employees []employeeSummary
	// employeeFileNames has a key for the id of each of employees.
	employeeFileNames map[string]string
	unitNames         map[string]string
	translations      map[string]string

	// Each of these is set by one step for a later one.
	deliveredItemIDs map[string]bool
	missingPaths     []string
	alteredPaths     []string
	head             model.AuditHead

	progressPercent                  *atomic.Int32
	stepStartPercent, stepEndPercent int
}

func (s *Service) buildExport(ctx context.Context, row *model.AuditExport, progressPercent *atomic.Int32) (buildResult, error) {
	b := &builder{
		service: s, db: s.DB.WithContext(ctx), includeStatusReasons: row.IncludeStatusReasons, progressPercent: progressPercent,
		reports:      &report.Service{DB: s.DB, Clock: s.Clock, Files: s.Files, PublicURL: s.PublicURL},
		translations: map[string]string{}, deliveredItemIDs: map[string]bool{},
	}
	if err := b.loadScope(row); err != nil {
		return buildResult{}, err
	}
	hash, byteCount := sha256.New(), new(byteCounter)
	err := s.Files.WriteExport(row.GetStoredName(), func(file io.Writer) error {
		output := bufio.NewWriterSize(io.MultiWriter(file, hash, byteCount), writeBufferByteCount)
		b.archive = newArchive(output, s.Clock.Now().In(b.scope.Company.GetLocation()))
		if err := b.runSteps(ctx); err != nil {
			return err
		}
		return output.Flush()
	})
	return buildResult{employeeCount: len(b.employees), byteCount: int(*byteCount), fileHash: hex.EncodeToString(hash.Sum(nil))}, err
}

func (b *builder) loadScope(row *model.AuditExport) (err error) {
	var company model.Company
	if err := b.db.Take(&company, "id = ?", row.CompanyID).Error; err != nil {
		return fmt.Errorf("read company: %w", err)
	}
	if b.scope, err = compliance.LoadScope(b.db, company, row.Scope); err != nil {
		return fmt.Errorf("load scope: %w", err)
	}
	err = b.scope.SelectEmployees(b.db).Select("id", "name", "registration_no").Order("name, id").Scan(&b.employees).Error
	if err != nil {
		return fmt.Errorf("list employees in scope: %w", err)
	}
	var units []model.Unit
	if err := b.db.Find(&units, "company_id = ?", company.ID).Error; err != nil {
		return fmt.Errorf("read units: %w", err)
	}
	b.employeeFileNames, b.unitNames = map[string]string{}, map[string]string{}
	for _, employee := range b.employees {
		b.employeeFileNames[employee.ID] = sanitizeFileName(employee.Name) + " - " + sanitizeFileName(employee.RegistrationNo)
	}
	for _, unit := range units {
		b.unitNames[unit.ID] = unit.Name
	}
	return nil
}

func (b *builder) runSteps(ctx context.Context) error {
	steps := []struct {
		name       string
		endPercent int
		run        func(context.Context) error
	}{
		{"summary", 3, b.addSummary}, {"PPE files", 80, b.addPpeFiles}, {"workbook", 90, b.addWorkbook},
		{"documents", 94, b.addDocuments}, {"audit log", 99, b.addAuditLog}, {"README", 99, b.addReadme},
	}
	for _, step := range steps {
		b.stepStartPercent, b.stepEndPercent = b.stepEndPercent, step.endPercent
		b.reportProgress(0, 1)
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("add %s: %w", step.name, err)
		}
	}
	return b.archive.finish(manifestStem)
}

// reportProgress reports that the current step has processed doneCount of totalCount parts.
func (b *builder) reportProgress(doneCount, totalCount int) {
	b.progressPercent.Store(int32(b.stepStartPercent + (b.stepEndPercent-b.stepStartPercent)*doneCount/totalCount))
}

func (b *builder) isWholeCompany() bool {
	return b.scope.Employee == nil && len(b.scope.Units) == 0
}

// translate caches its result, since the workbook needs a few texts for every row.
func (b *builder) translate(messageID string) string {
	text, isCached := b.translations[messageID]
	if !isCached {
		text = i18n.Translate(b.scope.Company.Locale, messageID, nil)
		b.translations[messageID] = text
	}
	return text
}

func listEmployeeIDs(employees []employeeSummary) []string {
	ids := make([]string, len(employees))
	for index, employee := range employees {
		ids[index] = employee.ID
	}
	return ids
}

// byteCounter is an io.Writer that counts its input.
type byteCounter int

func (c *byteCounter) Write(content []byte) (int, error) {
	*c += byteCounter(len(content))
	return len(content), nil
}
