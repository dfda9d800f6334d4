package export

import (
	"context"
	"strings"

	"gearproof/server/internal/i18n"
)

func (b *builder) addReadme(context.Context) error {
	company := b.scope.Company
	data := map[string]any{
		"Company": company.Name, "TaxID": company.TaxID, "Scope": b.describeScope(), "EmployeeCount": len(b.employees),
		"FromDate": b.scope.FromDate, "ToDate": b.scope.ToDate, "TimeZone": company.TimeZone,
		"CreatedAt": b.archive.modifiedAt.Format("2006-01-02 15:04"), "Sequence": b.head.Sequence, "Hash": b.head.Hash,
		"SummaryName": b.translate("export_summary_name"), "WorkbookName": b.translate("export_workbook_name"),
		"EmployeesName": b.translate("export_employees_directory"), "DocumentsName": b.translate("export_documents_directory"),
		"AuditLogName": b.translate("export_audit_log_name"), "ManifestName": manifestStem,
		"MissingPaths": strings.Join(b.missingPaths, "\n"), "AlteredPaths": strings.Join(b.alteredPaths, "\n"),
	}
	reasonsID, chainID := "export_readme_without_reasons", "export_readme_partial_chain"
	if b.includeStatusReasons {
		reasonsID = "export_readme_with_reasons"
	}
	if b.isWholeCompany() {
		chainID = "export_readme_whole_chain"
	}
	messageIDs := []string{"export_readme_header", "export_readme_contents", reasonsID}
	if len(b.missingPaths) > 0 {
		messageIDs = append(messageIDs, "export_readme_missing_files")
	}
	if len(b.alteredPaths) > 0 {
		messageIDs = append(messageIDs, "export_readme_altered_files")
	}
	messageIDs = append(messageIDs, "export_readme_manifest", "export_readme_audit_log", chainID, "export_readme_limits")
	paragraphs := make([]string, len(messageIDs))
	for index, messageID := range messageIDs {
		paragraphs[index] = i18n.Translate(company.Locale, messageID, data)
	}
	return b.archive.addBytes(b.translate("export_readme_name"), ".txt", []byte(strings.Join(paragraphs, "\n\n")+"\n"))
}

func (b *builder) describeScope() string {
	if b.isWholeCompany() {
		return b.translate("export_whole_company")
	}
	if employee := b.scope.Employee; employee != nil {
		return employee.Name + " (" + employee.RegistrationNo + ")"
	}
	names := make([]string, len(b.scope.Units))
	for index, unit := range b.scope.Units {
		names[index] = unit.Name
	}
	return strings.Join(names, ", ")
}
