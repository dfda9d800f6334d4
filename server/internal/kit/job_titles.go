package kit

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm/clause"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// moveJobTitle turns the insert of a job title that another kit has into a move.
var moveJobTitle = clause.OnConflict{DoUpdates: clause.AssignmentColumns([]string{"kit_id", "name"})}

// ListJobTitles returns the job titles of employees who are not terminated and those of kits,
// largest headcount first. Variants of a title are merged under its most frequent spelling. Staff only.
func (s *Service) ListJobTitles(ctx context.Context, actor model.Actor) (apitypes.JobTitleList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.JobTitleList{}, err
	}
	db := s.DB.WithContext(ctx)
	var spellings []apitypes.JobTitle
	var assignments []model.KitJobTitle
	// The grouping is binary because the column's collation also merges titles whose keys differ.
	err := errors.Join(
		db.Raw(`SELECT CAST(job_title AS BINARY) AS name, COUNT(*) AS employee_count FROM employees FORCE INDEX (PRIMARY)
			WHERE company_id = ? AND status <> 'terminated' GROUP BY 1 ORDER BY 2 DESC, 1`, actor.CompanyID).Scan(&spellings).Error,
		db.Where("company_id = ?", actor.CompanyID).Find(&assignments).Error,
	)
	if err != nil {
		return apitypes.JobTitleList{}, fmt.Errorf("read job titles: %w", err)
	}
	return apitypes.JobTitleList{Items: mergeJobTitles(spellings, assignments)}, nil
}

// mergeJobTitles requires spellings to be ordered by descending EmployeeCount.
func mergeJobTitles(spellings []apitypes.JobTitle, assignments []model.KitJobTitle) []apitypes.JobTitle {
	titlesByKey := map[string]apitypes.JobTitle{}
	for _, spelling := range spellings {
		key := model.NormalizeSearchText(spelling.Name)
		title := titlesByKey[key]
		title.Name, title.EmployeeCount = cmp.Or(title.Name, spelling.Name), title.EmployeeCount+spelling.EmployeeCount
		titlesByKey[key] = title
	}
	for _, assignment := range assignments {
		title := titlesByKey[assignment.TitleKey]
		title.Name, title.KitID = cmp.Or(title.Name, assignment.Name), &assignment.KitID
		titlesByKey[assignment.TitleKey] = title
	}
	keys := slices.SortedFunc(maps.Keys(titlesByKey), func(left, right string) int {
		return cmp.Or(cmp.Compare(titlesByKey[right].EmployeeCount, titlesByKey[left].EmployeeCount), cmp.Compare(left, right))
	})
	titles := make([]apitypes.JobTitle, len(keys))
	for index, key := range keys {
		titles[index] = titlesByKey[key]
	}
	return titles
}

// replaceJobTitles keeps the first spelling of each title in names.
func replaceJobTitles(tx *auditlog.Transaction, kitID string, names []string) error {
	var rows []model.KitJobTitle
	isListed := make(map[string]bool, len(names))
	for index, name := range names {
		trimmedName, err := model.TrimRequiredText(fmt.Sprintf("jobTitles.%d", index), name)
		if err != nil {
			return err
		}
		if key := model.NormalizeSearchText(trimmedName); !isListed[key] {
			isListed[key] = true
			rows = append(rows, model.KitJobTitle{CompanyID: tx.Company.ID, TitleKey: key, KitID: kitID, Name: trimmedName})
		}
	}
	err := tx.DB.Where("company_id = ? AND kit_id = ?", tx.Company.ID, kitID).Delete(&model.KitJobTitle{}).Error
	if err == nil && len(rows) > 0 {
		err = tx.DB.Clauses(moveJobTitle).Create(&rows).Error
	}
	if err != nil {
		return fmt.Errorf("replace job titles of kit %s: %w", kitID, err)
	}
	return nil
}
