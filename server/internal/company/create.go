package company

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const defaultAlertLeadDays = 30

// CreateCompany creates a company with its units and default acknowledgement, and makes the actor
// its admin. It returns a 403 error for an invited user who is no admin. isCreated is false when
// the same request of the same user already stored input.ID; any other request with that id is a
// 409 error.
func (s Service) CreateCompany(
	ctx context.Context, actor model.Actor, input apitypes.CompanyInput,
) (result apitypes.Company, isCreated bool, err error) {
	requestHash, err := model.HashRequest(input, actor.UserID)
	if err != nil {
		return result, false, err
	}
	companyID := *cmp.Or(input.ID, new(model.NewID()))
	result, err = s.insertCompany(ctx, actor, companyID, requestHash, input)
	if !database.IsDuplicateKey(err) {
		return result, true, err
	}
	// The membership join keeps a user who has since been removed from reading the company.
	var stored model.Company
	err = s.DB.WithContext(ctx).Joins("JOIN memberships ON memberships.company_id = companies.id").
		Where("companies.id = ? AND memberships.user_id = ? AND memberships.role = ?", companyID, actor.UserID, apitypes.RoleAdmin).
		Find(&stored).Error
	if err != nil {
		return result, false, fmt.Errorf("read company %s: %w", companyID, err)
	}
	if err := model.CheckRequestHash(stored.RequestHash, requestHash); err != nil {
		return result, false, err
	}
	units, err := listUnits(ctx, s.DB, []string{companyID})
	return stored.ToAPI(units[companyID], apitypes.RoleAdmin, nil), false, err
}

func (s Service) insertCompany(
	ctx context.Context, actor model.Actor, companyID, requestHash string, input apitypes.CompanyInput,
) (apitypes.Company, error) {
	permittedUserCount, err := gorm.G[model.User](s.DB).Where("id = ?", actor.UserID).Where(model.CanCreateCompanySQL).Count(ctx, "*")
	if err != nil {
		return apitypes.Company{}, fmt.Errorf("check permission to create a company: %w", err)
	}
	if permittedUserCount == 0 {
		return apitypes.Company{}, apperror.Forbidden()
	}
	company, err := normalizeCompany(model.Company{
		ID: companyID, RequestHash: &requestHash, Name: input.Name, TaxID: input.TaxID, TimeZone: input.TimeZone, Country: input.Country,
		Locale: input.Locale, AlertLeadDays: defaultAlertLeadDays, AcknowledgementVersion: 1, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return apitypes.Company{}, err
	}
	units := make([]model.Unit, len(input.UnitNames))
	for index, unitName := range input.UnitNames {
		name, err := model.TrimRequiredText(fmt.Sprintf("unitNames.%d", index), unitName)
		if err != nil {
			return apitypes.Company{}, err
		}
		units[index] = model.Unit{CompanyID: company.ID, ID: model.NewID(), Name: name}
	}

	err = auditlog.RunNewCompanyTransaction(ctx, s.DB, s.Clock, actor, company, func(tx *auditlog.Transaction) error {
		err := tx.DB.Create(&model.Membership{
			CompanyID: company.ID, ID: model.NewID(), UserID: actor.UserID, Role: apitypes.RoleAdmin, CreatedAt: tx.Now,
		}).Error
		if err != nil {
			return fmt.Errorf("insert admin membership: %w", err)
		}
		tx.Record(auditlog.Entry{Action: "create", Entity: "company", EntityID: company.ID, Payload: getAuditedSettings(company)})
		if err := insertUnits(tx, units, "unitNames"); err != nil {
			return err
		}
		return insertAcknowledgement(tx, company.AcknowledgementVersion, getDefaultAcknowledgement(company.Locale))
	})
	if err != nil {
		return apitypes.Company{}, err
	}
	return company.ToAPI(units, apitypes.RoleAdmin, nil), nil
}

// normalizeCompany trims the texts of company and validates what the OpenAPI schema cannot.
func normalizeCompany(company model.Company) (model.Company, error) {
	var err error
	if company.Name, err = model.TrimRequiredText("name", company.Name); err != nil {
		return company, err
	}
	company.TaxID = strings.TrimSpace(company.TaxID)
	// LoadLocation accepts "Local", which differs between replicas.
	if _, err := time.LoadLocation(company.TimeZone); err != nil || company.TimeZone == "Local" {
		return company, apperror.InvalidField("timeZone", "invalid_time_zone")
	}
	if !phonenumbers.GetSupportedRegions()[company.Country] {
		return company, apperror.InvalidField("country", "invalid_country")
	}
	return company, nil
}

// getAuditedSettings omits name and tax id, which identify a person in a sole proprietorship.
func getAuditedSettings(company model.Company) map[string]any {
	return map[string]any{
		"timeZone": company.TimeZone, "country": company.Country, "locale": company.Locale,
		"alertLeadDays": company.AlertLeadDays, "archived": company.Archived,
	}
}
