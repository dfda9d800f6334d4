package delivery

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

// deliveryDetails holds the rows that a set of deliveries refers to.
type deliveryDetails struct {
	// lines holds the lines of the current revisions, and previousLines those of revisions.
	lines         []model.DeliveryLine
	previousLines []model.DeliveryLine
	revisions     []model.DeliveryRevision
	// returns holds the returns of the lines that the current revisions replaced.
	returns              []model.PpeReturn
	acknowledgementTexts map[int]string
	names                model.UserNames
}

// GetDelivery returns a delivery. Staff, or its employee.
func (s *Service) GetDelivery(ctx context.Context, actor model.Actor, deliveryID string) (apitypes.Delivery, error) {
	db := s.DB.WithContext(ctx)
	delivery, err := getDelivery(db, actor, deliveryID)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	results, err := ExpandDeliveries(db, actor, []model.Delivery{delivery})
	if err != nil {
		return apitypes.Delivery{}, err
	}
	return results[0], nil
}

// GetSignature returns the signature of a delivery as a PNG. Staff, or its employee.
func (s *Service) GetSignature(ctx context.Context, actor model.Actor, deliveryID string) ([]byte, error) {
	delivery, err := getDelivery(s.DB.WithContext(ctx), actor, deliveryID)
	if err != nil {
		return nil, err
	}
	if delivery.SignatureHash == nil {
		return nil, apperror.NotFound()
	}
	return s.Files.ReadFile(actor.CompanyID, *delivery.SignatureHash)
}

// ExpandDeliveries returns deliveries with their lines, in at most five queries.
// The caller checks permissions.
func ExpandDeliveries(db *gorm.DB, actor model.Actor, deliveries []model.Delivery) ([]apitypes.Delivery, error) {
	if len(deliveries) == 0 {
		return nil, nil
	}
	details, err := loadDeliveryDetails(db, actor, deliveries)
	if err != nil {
		return nil, err
	}
	return details.toAPI(deliveries, actor.Locale), nil
}

func getDelivery(db *gorm.DB, actor model.Actor, deliveryID string) (model.Delivery, error) {
	delivery, err := database.GetCompanyRow[model.Delivery](db, actor.CompanyID, deliveryID, apperror.NotFound())
	if err != nil {
		return delivery, err
	}
	return delivery, actor.RequireEmployeeAccess(delivery.EmployeeID)
}

func loadDeliveryDetails(db *gorm.DB, actor model.Actor, deliveries []model.Delivery) (details deliveryDetails, err error) {
	var deliveryIDs, userIDs []string
	var versions []int
	revisionsByDeliveryID := map[string]int{}
	for _, delivery := range deliveries {
		deliveryIDs = append(deliveryIDs, delivery.ID)
		userIDs = append(userIDs, delivery.GetUserIDs()...)
		versions = append(versions, delivery.AcknowledgementVersion)
		revisionsByDeliveryID[delivery.ID] = delivery.Revision
		if delivery.LinkIssuedByUserID != nil {
			userIDs = append(userIDs, *delivery.LinkIssuedByUserID)
		}
	}
	if details.revisions, err = findRevisions(db, actor.CompanyID, deliveries); err != nil {
		return details, err
	}
	for _, revision := range details.revisions {
		userIDs = append(userIDs, revision.RevisedByUserID)
	}
	var lines []model.DeliveryLine
	err = db.Where("company_id = ? AND delivery_id IN ?", actor.CompanyID, deliveryIDs).
		Order("line_index").Find(&lines).Error
	if err != nil {
		return details, fmt.Errorf("read delivery lines: %w", err)
	}
	for _, line := range lines {
		if line.Revision == revisionsByDeliveryID[line.DeliveryID] {
			details.lines = append(details.lines, line)
		} else {
			details.previousLines = append(details.previousLines, line)
		}
	}
	err = db.Where("company_id = ? AND replacement_delivery_id IN ?", actor.CompanyID, deliveryIDs).Find(&details.returns).Error
	if err != nil {
		return details, fmt.Errorf("read returns of replaced lines: %w", err)
	}
	details.returns = slices.DeleteFunc(details.returns,
		func(ppeReturn model.PpeReturn) bool {
			return findLine(details.previousLines, *ppeReturn.ReplacementLineID) != nil
		})
	var acknowledgements []model.Acknowledgement
	if err := db.Where("company_id = ? AND version IN ?", actor.CompanyID, versions).Find(&acknowledgements).Error; err != nil {
		return details, fmt.Errorf("read acknowledgements: %w", err)
	}
	details.acknowledgementTexts = map[int]string{}
	for _, acknowledgement := range acknowledgements {
		details.acknowledgementTexts[acknowledgement.Version] = acknowledgement.Text
	}
	// The return of a replacement has the same users as its delivery and its revisions.
	details.names, err = database.LoadUserNames(db, actor, userIDs)
	return details, err
}

func (d deliveryDetails) toAPI(deliveries []model.Delivery, locale apitypes.Locale) []apitypes.Delivery {
	returnsByNewLineID := map[string]*apitypes.PpeReturn{}
	for _, ppeReturn := range d.returns {
		returnsByNewLineID[*ppeReturn.ReplacementLineID] = new(ppeReturn.ToAPI(d.names))
	}
	linesByDeliveryID := map[string][]apitypes.DeliveryLine{}
	for _, row := range d.lines {
		line := row.ToAPI()
		line.ReplacedReturn = returnsByNewLineID[line.ID]
		linesByDeliveryID[line.DeliveryID] = append(linesByDeliveryID[line.DeliveryID], line)
	}
	results := make([]apitypes.Delivery, len(deliveries))
	for index, row := range deliveries {
		results[index] = apitypes.Delivery{
			ID: row.ID, CompanyID: row.CompanyID, EmployeeID: row.EmployeeID, UnitName: row.UnitName, JobTitle: row.JobTitle,
			DeliveredAt: row.DeliveredAt, RecordedAt: row.RecordedAt, ByUserID: row.ByUserID,
			RecordedBy: d.names.GetReference(row.ByUserID), Lat: row.Lat, Lng: row.Lng,
			ConfirmMethod: row.ConfirmMethod, ConfirmState: row.ConfirmState, ConfirmChannel: row.ConfirmChannel,
			ConfirmedAt: row.ConfirmedAt, DisputeNote: row.DisputeNote, Revision: row.Revision,
			DisputedAt: row.DisputedAt, IsBeforeTermination: row.IsBeforeTermination, PreviousRevisions: d.getPreviousRevisions(row.ID),
			Voiding: row.GetVoiding(d.names), Lines: linesByDeliveryID[row.ID],
			Acknowledgement: apitypes.Acknowledgement{
				Version: row.AcknowledgementVersion, Text: d.acknowledgementTexts[row.AcknowledgementVersion],
			},
		}
		if row.LinkIssuedByUserID != nil {
			results[index].LinkIssuedBy = new(d.names.GetReference(*row.LinkIssuedByUserID))
		}
		if row.Lat == nil {
			results[index].LocationNote = new(i18n.Translate(locale, "location_not_captured", nil))
		}
		if row.SignatureHash != nil {
			results[index].SignatureFileURL = new("/companies/" + row.CompanyID + "/deliveries/" + row.ID + "/signature")
		}
	}
	return results
}

func (d deliveryDetails) getPreviousRevisions(deliveryID string) []apitypes.DeliveryRevision {
	results := []apitypes.DeliveryRevision{}
	for _, revision := range d.revisions {
		if revision.DeliveryID == deliveryID {
			lines := slices.DeleteFunc(slices.Clone(d.previousLines),
				func(line model.DeliveryLine) bool {
					return line.DeliveryID != deliveryID || line.Revision != revision.Revision
				})
			results = append(results, revision.ToAPI(lines, d.names))
		}
	}
	return results
}
