package employee

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

type lineInUseRow struct {
	apitypes.LineInUse

	EmployeeID string
}

// unconfirmedLineRow is one line of an unconfirmed delivery, joined with that delivery.
type unconfirmedLineRow struct {
	apitypes.DeliveredItem

	Delivery            model.Delivery `gorm:"embedded;embeddedPrefix:delivery_"`
	UserName            string
	AcknowledgementText string
}

// GetPpeFile returns the current state of an employee. Staff, or that employee.
func (s *Service) GetPpeFile(ctx context.Context, actor model.Actor, employeeID string) (apitypes.PpeFile, error) {
	if err := actor.RequireEmployeeAccess(employeeID); err != nil {
		return apitypes.PpeFile{}, err
	}
	db := s.DB.WithContext(ctx)
	employee, err := getEmployee(db, actor.CompanyID, employeeID)
	if err != nil {
		return apitypes.PpeFile{}, err
	}
	files, err := LoadPpeFiles(db, actor.CompanyID, []model.Employee{employee})
	if err != nil {
		return apitypes.PpeFile{}, err
	}
	return files[0], nil
}

// LoadPpeFiles returns the PPE file of each employee in three queries. The caller checks permissions.
func LoadPpeFiles(db *gorm.DB, companyID string, employees []model.Employee) ([]apitypes.PpeFile, error) {
	files := make([]apitypes.PpeFile, len(employees))
	if len(employees) == 0 {
		return files, nil
	}
	employeeIDs := make([]string, len(employees))
	filesByEmployeeID := make(map[string]*apitypes.PpeFile, len(employees))
	for index, employee := range employees {
		files[index] = newPpeFile(employee)
		employeeIDs[index], filesByEmployeeID[employee.ID] = employee.ID, &files[index]
	}

	var linesInUse []lineInUseRow
	err := db.Raw(`SELECT id, employee_id, delivery_id, delivered_at, ppe_item_id, item_name, category,
			certificate_no, remaining_quantity, size, lot, due_replace_date
		FROM delivery_lines FORCE INDEX (delivery_lines_employee)
		WHERE company_id = ? AND employee_id IN ? AND state = 'in_use'
		ORDER BY delivered_at, delivery_id, line_index`, companyID, employeeIDs).Scan(&linesInUse).Error
	if err != nil {
		return nil, fmt.Errorf("read lines in use: %w", err)
	}
	for _, line := range linesInUse {
		file := filesByEmployeeID[line.EmployeeID]
		file.LinesInUse = append(file.LinesInUse, line.LineInUse)
	}

	unconfirmedLines, err := findUnconfirmedLines(db, companyID, employeeIDs)
	if err != nil {
		return nil, err
	}
	for _, line := range unconfirmedLines {
		addUnconfirmedLine(filesByEmployeeID[line.Delivery.EmployeeID], line)
	}

	var scheduledChanges []model.StatusChange
	err = db.Raw(`SELECT id, employee_id, to_status, effective_date FROM status_changes FORCE INDEX (status_changes_schedule)
		WHERE company_id = ? AND state = 'scheduled' AND employee_id IN ?`, companyID, employeeIDs).Scan(&scheduledChanges).Error
	if err != nil {
		return nil, fmt.Errorf("read scheduled status changes: %w", err)
	}
	for _, change := range scheduledChanges {
		filesByEmployeeID[change.EmployeeID].ScheduledStatusChange = &apitypes.ScheduledStatusChange{
			ID: change.ID, To: change.ToStatus, EffectiveDate: change.EffectiveDate,
		}
	}
	return files, nil
}

func getEmployee(db *gorm.DB, companyID, employeeID string) (model.Employee, error) {
	return database.GetCompanyRow[model.Employee](db, companyID, employeeID, apperror.NotFound())
}

func newPpeFile(employee model.Employee) apitypes.PpeFile {
	lastSizes := make(map[string]string, len(employee.LastSizes))
	for ppeItemID, lastSize := range employee.LastSizes {
		lastSizes[ppeItemID] = lastSize.Size
	}
	return apitypes.PpeFile{
		Employee: employee.ToAPI(), LastSizes: lastSizes,
		LinesInUse: []apitypes.LineInUse{}, UnconfirmedDeliveries: []apitypes.UnconfirmedDelivery{},
	}
}

func findUnconfirmedLines(db *gorm.DB, companyID string, employeeIDs []string) ([]unconfirmedLineRow, error) {
	var rows []unconfirmedLineRow
	err := db.Raw(`SELECT line.id, line.ppe_item_id, line.item_name, line.certificate_no, line.quantity, line.size,
			delivery.id AS delivery_id, delivery.employee_id AS delivery_employee_id,
			delivery.delivered_at AS delivery_delivered_at, delivery.confirm_state AS delivery_confirm_state,
			delivery.revision AS delivery_revision, delivery.dispute_note AS delivery_dispute_note,
			delivery.acknowledgement_version AS delivery_acknowledgement_version,
			delivery.by_user_id AS delivery_by_user_id, users.name AS user_name,
			acknowledgement.text AS acknowledgement_text
		FROM deliveries delivery FORCE INDEX (deliveries_confirmation)
		STRAIGHT_JOIN users ON users.id = delivery.by_user_id
		STRAIGHT_JOIN acknowledgements acknowledgement
			ON acknowledgement.company_id = delivery.company_id AND acknowledgement.version = delivery.acknowledgement_version
		STRAIGHT_JOIN delivery_lines line FORCE INDEX (delivery_lines_delivery)
			ON line.company_id = delivery.company_id AND line.delivery_id = delivery.id AND line.revision = delivery.revision
		WHERE delivery.company_id = ? AND delivery.confirm_state IN ('pending', 'disputed')
			AND delivery.employee_id IN ? AND delivery.voided_at IS NULL
		ORDER BY delivery.delivered_at, delivery.id, line.line_index`, companyID, employeeIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read unconfirmed deliveries: %w", err)
	}
	return rows, nil
}

// addUnconfirmedLine requires the lines of one delivery to be added consecutively.
func addUnconfirmedLine(file *apitypes.PpeFile, line unconfirmedLineRow) {
	deliveries, delivery := file.UnconfirmedDeliveries, line.Delivery
	if len(deliveries) == 0 || deliveries[len(deliveries)-1].ID != delivery.ID {
		deliveries = append(deliveries, apitypes.UnconfirmedDelivery{
			ID: delivery.ID, DeliveredAt: delivery.DeliveredAt, ConfirmState: delivery.ConfirmState,
			Revision: delivery.Revision, DisputeNote: delivery.DisputeNote,
			AcknowledgementVersion: delivery.AcknowledgementVersion, AcknowledgementText: line.AcknowledgementText,
			RecordedBy: apitypes.UserReference{ID: delivery.ByUserID, Name: line.UserName},
		})
	}
	last := &deliveries[len(deliveries)-1]
	last.Lines = append(last.Lines, line.DeliveredItem)
	file.UnconfirmedDeliveries = deliveries
}
