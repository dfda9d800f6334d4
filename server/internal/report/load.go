package report

import (
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const hasLineHeldInPeriod = `(SELECT 1 FROM delivery_lines line
	WHERE line.company_id = deliveries.company_id AND line.delivery_id = deliveries.id
		AND (line.state = 'in_use' OR line.closed_at >= @startTime) LIMIT 1) IS NOT NULL`

// Period is an inclusive range of dates in the company's time zone. A nil bound is open.
type Period struct {
	From, To *civil.Date
}

// PpeFile holds everything that the PDF of one employee prints, except the signature images.
type PpeFile struct {
	Company  model.Company
	Employee model.Employee

	period        Period
	deliveries    []model.Delivery
	statusChanges []model.StatusChange
	records       *relatedRecords
}

// relatedRecords holds the rows that a batch of PPE files refers to. It is read-only once loaded.
type relatedRecords struct {
	linesByDeliveryID     map[string][]model.DeliveryLine
	revisionsByDeliveryID map[string][]model.DeliveryRevision
	returnsByLineID       map[string][]model.PpeReturn
	// returnsByNewLineID holds the return that each replacing line caused.
	returnsByNewLineID map[string]model.PpeReturn
	acknowledgements   []model.Acknowledgement
	unitNames          map[string]string
	disposableItemIDs  map[string]bool
	userNames          model.UserNames
}

// LoadPpeFiles returns the PPE file of each of employees, in their order and in at most nine
// queries. period selects the deliveries made in it or still held at its start, and status changes
// by their effective date; lines keep their current state and all their returns. The caller checks permissions.
func LoadPpeFiles(db *gorm.DB, company model.Company, employees []model.Employee, period Period) ([]PpeFile, error) {
	files := make([]PpeFile, len(employees))
	if len(employees) == 0 {
		return files, nil
	}
	deliveryQuery, statusQuery := filterByEmployees(db, company.ID, employees), filterByEmployees(db, company.ID, employees)
	if period.From != nil {
		deliveryQuery = deliveryQuery.Where("delivered_at >= @startTime OR "+hasLineHeldInPeriod,
			map[string]any{"startTime": period.From.GetStartTime(company.GetLocation())})
		statusQuery = statusQuery.Where("effective_date >= ?", *period.From)
	}
	if period.To != nil {
		deliveryQuery = deliveryQuery.Where("delivered_at < ?", period.To.AddDays(1).GetStartTime(company.GetLocation()))
		statusQuery = statusQuery.Where("effective_date <= ?", *period.To)
	}
	var deliveries []model.Delivery
	if err := deliveryQuery.Order("employee_id, delivered_at, id").Find(&deliveries).Error; err != nil {
		return nil, fmt.Errorf("read deliveries: %w", err)
	}
	var statusChanges []model.StatusChange
	if err := statusQuery.Order("effective_date, change_sequence").Find(&statusChanges).Error; err != nil {
		return nil, fmt.Errorf("read status changes: %w", err)
	}
	records, err := loadRecords(db, company.ID, employees, deliveries, statusChanges)
	if err != nil {
		return nil, err
	}
	deliveriesByEmployeeID := groupBy(deliveries, func(row model.Delivery) string { return row.EmployeeID })
	changesByEmployeeID := groupBy(statusChanges, func(row model.StatusChange) string { return row.EmployeeID })
	for index, employee := range employees {
		files[index] = PpeFile{
			Company: company, Employee: employee, period: period, records: records,
			deliveries: deliveriesByEmployeeID[employee.ID], statusChanges: changesByEmployeeID[employee.ID],
		}
	}
	return files, nil
}

func loadRecords(
	db *gorm.DB, companyID string, employees []model.Employee, deliveries []model.Delivery, statusChanges []model.StatusChange,
) (*relatedRecords, error) {
	records := &relatedRecords{unitNames: map[string]string{}}
	var unitIDs, userIDs []string
	for _, employee := range employees {
		unitIDs = append(unitIDs, employee.UnitID)
	}
	units, err := database.FindCompanyRows[model.Unit](db, companyID, unitIDs)
	if err != nil {
		return nil, err
	}
	for _, unit := range units {
		records.unitNames[unit.ID] = unit.Name
	}
	if len(deliveries) > 0 {
		if userIDs, err = records.loadDeliveryRecords(db, companyID, employees, deliveries); err != nil {
			return nil, err
		}
	}
	for _, change := range statusChanges {
		userIDs = append(userIDs, change.GetUserIDs()...)
	}
	records.userNames, err = database.LoadUserNames(db, model.NewSystemActor(companyID), userIDs)
	return records, err
}

// loadDeliveryRecords returns the ids of the users that deliveries and the loaded rows refer to.
func (r *relatedRecords) loadDeliveryRecords(
	db *gorm.DB, companyID string, employees []model.Employee, deliveries []model.Delivery,
) ([]string, error) {
	var deliveryIDs, userIDs []string
	for _, delivery := range deliveries {
		deliveryIDs, userIDs = append(deliveryIDs, delivery.ID), append(userIDs, delivery.GetUserIDs()...)
		if delivery.LinkIssuedByUserID != nil {
			userIDs = append(userIDs, *delivery.LinkIssuedByUserID)
		}
	}
	var lines []model.DeliveryLine
	if err := db.Where("company_id = ? AND delivery_id IN ?", companyID, deliveryIDs).Order("line_index").Find(&lines).Error; err != nil {
		return nil, fmt.Errorf("read delivery lines: %w", err)
	}
	r.linesByDeliveryID = groupBy(lines, func(row model.DeliveryLine) string { return row.DeliveryID })

	var revisions []model.DeliveryRevision
	if err := db.Where("company_id = ? AND delivery_id IN ?", companyID, deliveryIDs).Order("revision").Find(&revisions).Error; err != nil {
		return nil, fmt.Errorf("read delivery revisions: %w", err)
	}
	r.revisionsByDeliveryID = groupBy(revisions, func(row model.DeliveryRevision) string { return row.DeliveryID })
	for _, revision := range revisions {
		userIDs = append(userIDs, revision.RevisedByUserID)
	}

	var returns []model.PpeReturn
	if err := filterByEmployees(db, companyID, employees).Order("returned_at, id").Find(&returns).Error; err != nil {
		return nil, fmt.Errorf("read returns: %w", err)
	}
	r.returnsByLineID = groupBy(returns, func(row model.PpeReturn) string { return row.LineID })
	r.returnsByNewLineID = map[string]model.PpeReturn{}
	for _, ppeReturn := range returns {
		userIDs = append(userIDs, ppeReturn.GetUserIDs()...)
		if ppeReturn.ReplacementLineID != nil {
			r.returnsByNewLineID[*ppeReturn.ReplacementLineID] = ppeReturn
		}
	}

	if err := db.Where("company_id = ?", companyID).Order("version").Find(&r.acknowledgements).Error; err != nil {
		return nil, fmt.Errorf("read acknowledgements: %w", err)
	}
	var itemIDs []string
	if err := db.Model(&model.PpeItem{}).Where("company_id = ? AND disposable", companyID).Pluck("id", &itemIDs).Error; err != nil {
		return nil, fmt.Errorf("read disposable items: %w", err)
	}
	r.disposableItemIDs = map[string]bool{}
	for _, itemID := range itemIDs {
		r.disposableItemIDs[itemID] = true
	}
	return userIDs, nil
}

func filterByEmployees(db *gorm.DB, companyID string, employees []model.Employee) *gorm.DB {
	employeeIDs := make([]string, len(employees))
	for index, employee := range employees {
		employeeIDs[index] = employee.ID
	}
	return db.Where("company_id = ? AND employee_id IN ?", companyID, employeeIDs)
}

func groupBy[R any](rows []R, getKey func(R) string) map[string][]R {
	groups := map[string][]R{}
	for _, row := range rows {
		key := getKey(row)
		groups[key] = append(groups[key], row)
	}
	return groups
}
