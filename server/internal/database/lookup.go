package database

import (
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gearproof/server/internal/model"
)

// GetCompanyRow returns the row with the key (companyID, id), or notFoundError when there is none.
func GetCompanyRow[R any](db *gorm.DB, companyID, id string, notFoundError error) (R, error) {
	var row R
	err := db.Where("company_id = ? AND id = ?", companyID, id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFoundError
	}
	if err != nil {
		return row, fmt.Errorf("read %T %s: %w", row, id, err)
	}
	return row, nil
}

// FindCompanyRows returns the rows of companyID whose id is in ids. It sends no query for no ids.
func FindCompanyRows[R any](db *gorm.DB, companyID string, ids []string) ([]R, error) {
	var rows []R
	if len(ids) == 0 {
		return rows, nil
	}
	if err := db.Where("company_id = ? AND id IN ?", companyID, ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read %T: %w", rows, err)
	}
	return rows, nil
}

// LoadUserNames returns the names of userIDs. It sends no query for the name of actor.
func LoadUserNames(db *gorm.DB, actor model.Actor, userIDs []string) (model.UserNames, error) {
	names := model.UserNames{actor.UserID: actor.UserName}
	otherIDs := slices.DeleteFunc(slices.Compact(slices.Sorted(slices.Values(userIDs))),
		func(userID string) bool { return userID == actor.UserID })
	if len(otherIDs) == 0 {
		return names, nil
	}
	var users []model.User
	if err := db.Select("id", "name").Where("id IN ?", otherIDs).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("read user names: %w", err)
	}
	for _, user := range users {
		names[user.ID] = user.Name
	}
	return names, nil
}

// ApplyNameCursor orders query by (name, id), starts it after cursor and limits it for TrimPage.
func ApplyNameCursor(query *gorm.DB, cursor *string, pageSize int) (*gorm.DB, error) {
	query = query.Order("name, id").Limit(pageSize + 1)
	if cursor == nil {
		return query, nil
	}
	after, err := DecodeKeyset[string](*cursor)
	if err != nil {
		return nil, err
	}
	return query.Where("name > ? OR (name = ? AND id > ?)", after.SortKey, after.SortKey, after.ID), nil
}
