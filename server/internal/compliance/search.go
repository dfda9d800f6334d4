package compliance

import (
	"context"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Service searches compliance findings.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

// SearchFindings returns the count of each kind and, when input has a kind, one page of its
// findings. Admin only. It returns the errors of LoadScope.
func (s *Service) SearchFindings(
	ctx context.Context, actor model.Actor, input apitypes.ComplianceFindingSearchInput,
) (apitypes.ComplianceFindingList, error) {
	list := apitypes.ComplianceFindingList{Items: []apitypes.ComplianceFinding{}}
	if err := actor.RequireAdmin(); err != nil {
		return list, err
	}
	db := s.DB.WithContext(ctx)
	scope, err := LoadScope(db, actor.Company, input.Scope)
	if err != nil {
		return list, err
	}
	finder, err := newFinder(db, scope, s.Clock.Now())
	if err != nil {
		return list, err
	}
	if input.Kind != nil {
		if list.Items, list.NextCursor, err = finder.listFindings(*input.Kind, input.Cursor, database.GetPageSize(input.Limit)); err != nil {
			return list, err
		}
	}
	list.Counts, err = finder.countFindings()
	return list, err
}
