package auditverification

import (
	"cmp"
	"fmt"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/i18n"
)

// getSubjectID returns the id of what the sentence of problem names.
func getSubjectID(problem apitypes.AuditProblem) string {
	return *cmp.Or(problem.Target.DocumentID, problem.Target.EmployeeID, &problem.RecordID)
}

// describeProblem falls back to the id when the employee or document was deleted.
func (v *verification) describeProblem(locale apitypes.Locale) (string, error) {
	var name string
	var err error
	subjectID := getSubjectID(*v.Problem)
	query := v.db.Where("company_id = ? AND id = ?", v.companyID, subjectID)
	switch {
	case v.Problem.Target.DocumentID != nil:
		err = query.Table("documents").Select("title").Scan(&name).Error
	case v.Problem.Target.EmployeeID != nil:
		err = query.Table("employees").Select("name").Scan(&name).Error
	}
	if err != nil {
		return "", fmt.Errorf("read name of %s: %w", subjectID, err)
	}
	record := i18n.Translate(locale, "audit_record_"+string(v.Problem.RecordType), map[string]any{"Name": cmp.Or(name, subjectID)})
	return i18n.Translate(locale, "audit_problem_"+string(v.Problem.Kind), map[string]any{"Record": record}), nil
}
