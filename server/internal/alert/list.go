package alert

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

// Service reads alerts.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
}

var allKinds = []apitypes.AlertKind{
	apitypes.AlertKindReplacementDue, apitypes.AlertKindCertificateExpiry, apitypes.AlertKindDocumentExpiry,
}

type alertRow struct {
	ID             string
	Kind           apitypes.AlertKind
	RefID          string
	DueDate        civil.Date
	State          apitypes.AlertState
	NotifiedAt     *time.Time
	PpeItemID      *string
	ItemName       *string
	Category       *apitypes.PpeCategory
	CertificateNo  *string
	DocumentTitle  string
	DocumentType   apitypes.DocumentType
	EmployeeID     *string
	EmployeeName   string
	EmployeeStatus apitypes.EmployeeStatus
}

// ListAlerts returns one page of alerts ordered by due date. Staff only.
func (s *Service) ListAlerts(
	ctx context.Context, actor model.Actor, params apitypes.ListAlertsParams,
) (apitypes.AlertList, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.AlertList{}, err
	}
	kinds := allKinds
	if params.Kind != nil {
		kinds = []apitypes.AlertKind{*params.Kind}
	}
	// Each kind is read in the order of an index. One query for all would sort every alert.
	var rows []alertRow
	for _, kind := range kinds {
		kindRows, err := s.findAlerts(ctx, actor, kind, params)
		if err != nil {
			return apitypes.AlertList{}, err
		}
		rows = append(rows, kindRows...)
	}
	slices.SortFunc(rows, func(left, right alertRow) int {
		return cmp.Or(strings.Compare(left.DueDate.String(), right.DueDate.String()), strings.Compare(left.ID, right.ID))
	})
	rows, nextCursor := database.TrimPage(rows, database.GetPageSize(params.Limit),
		func(row alertRow) database.Keyset[civil.Date] {
			return database.Keyset[civil.Date]{SortKey: row.DueDate, ID: row.ID}
		})
	items := make([]apitypes.Alert, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI(actor.CompanyID)
	}
	return apitypes.AlertList{Items: items, NextCursor: nextCursor}, nil
}

// CountAlerts returns the number of open alerts by kind and urgency. Staff only.
func (s *Service) CountAlerts(ctx context.Context, actor model.Actor, unitID *string) (apitypes.AlertCounts, error) {
	if err := actor.RequireStaff(); err != nil {
		return apitypes.AlertCounts{}, err
	}
	today := actor.Company.GetToday(s.Clock.Now())
	countsByKind := map[apitypes.AlertKind]apitypes.UrgencyCounts{}
	for _, kind := range allKinds {
		var counts apitypes.UrgencyCounts
		err := s.filterAlerts(ctx, actor, kind, apitypes.AlertStateOpen, unitID).
			Select("COALESCE(SUM(due_date < ?), 0) AS overdue, COALESCE(SUM(due_date >= ?), 0) AS upcoming", today, today).
			Scan(&counts).Error
		if err != nil {
			return apitypes.AlertCounts{}, fmt.Errorf("count %s alerts: %w", kind, err)
		}
		countsByKind[kind] = counts
	}
	return apitypes.AlertCounts{
		ReplacementDue:    countsByKind[apitypes.AlertKindReplacementDue],
		CertificateExpiry: countsByKind[apitypes.AlertKindCertificateExpiry],
		DocumentExpiry:    countsByKind[apitypes.AlertKindDocumentExpiry],
	}, nil
}

func (s *Service) filterAlerts(
	ctx context.Context, actor model.Actor, kind apitypes.AlertKind, state apitypes.AlertState, unitID *string,
) *gorm.DB {
	query := s.DB.WithContext(ctx).Where("company_id = ? AND kind = ? AND state = ?", actor.CompanyID, kind, state)
	if unitID != nil && kind == apitypes.AlertKindReplacementDue {
		return query.Table("alerts FORCE INDEX (alerts_unit_kind_due_date)").Where("unit_id = ?", *unitID)
	}
	if unitID != nil && kind == apitypes.AlertKindDocumentExpiry {
		// A document of the company or of an item concerns every unit, as a certificate does.
		query = query.Where("unit_id = ? OR unit_id IS NULL", *unitID)
	}
	return query.Table("alerts FORCE INDEX (alerts_kind_due_date)")
}

func (s *Service) findAlerts(
	ctx context.Context, actor model.Actor, kind apitypes.AlertKind, params apitypes.ListAlertsParams,
) ([]alertRow, error) {
	state := *cmp.Or(params.State, new(apitypes.AlertStateOpen))
	page := s.filterAlerts(ctx, actor, kind, state, params.UnitID).
		Order("due_date, id").Limit(database.GetPageSize(params.Limit) + 1)
	if params.Urgency != nil {
		condition := "due_date >= ?"
		if *params.Urgency == apitypes.AlertUrgencyOverdue {
			condition = "due_date < ?"
		}
		page = page.Where(condition, actor.Company.GetToday(s.Clock.Now()))
	}
	if params.Cursor != nil {
		after, err := database.DecodeKeyset[civil.Date](*params.Cursor)
		if err != nil {
			return nil, err
		}
		page = page.Where("due_date > ? OR (due_date = ? AND id > ?)", after.SortKey, after.SortKey, after.ID)
	}
	var rows []alertRow
	err := s.DB.WithContext(ctx).Raw(`SELECT alert.id, alert.kind, alert.ref_id, alert.due_date, alert.state,
			alert.notified_at, alert.ppe_item_id, alert.employee_id,
			COALESCE(line.item_name, item.name) AS item_name,
			COALESCE(line.category, item.category) AS category,
			COALESCE(line.certificate_no, item.certificate_no) AS certificate_no,
			employee.name AS employee_name, employee.status AS employee_status,
			document.title AS document_title, document.type AS document_type
		FROM (?) alert
		LEFT JOIN ppe_items item ON item.company_id = alert.company_id AND item.id = alert.ppe_item_id
		LEFT JOIN delivery_lines line ON line.company_id = alert.company_id AND line.id = alert.ref_id
			AND alert.kind = 'replacement_due'
		LEFT JOIN documents document ON document.company_id = alert.company_id AND document.id = alert.ref_id
			AND alert.kind = 'document_expiry'
		LEFT JOIN employees employee ON employee.company_id = alert.company_id AND employee.id = alert.employee_id`,
		page).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list %s alerts: %w", kind, err)
	}
	return rows, nil
}

func (r alertRow) toAPI(companyID string) apitypes.Alert {
	alert := apitypes.Alert{
		ID: r.ID, CompanyID: companyID, Kind: r.Kind, RefID: r.RefID, DueDate: r.DueDate, State: r.State,
		NotifiedAt: r.NotifiedAt, PpeItemID: r.PpeItemID, ItemName: r.ItemName, Category: r.Category,
		CertificateNo: r.CertificateNo,
	}
	if r.Kind == apitypes.AlertKindDocumentExpiry {
		alert.Document = &apitypes.AlertDocument{ID: r.RefID, Title: r.DocumentTitle, Type: r.DocumentType}
	}
	if r.EmployeeID != nil {
		alert.Employee = &apitypes.AlertEmployee{ID: *r.EmployeeID, Name: r.EmployeeName, Status: r.EmployeeStatus}
	}
	return alert
}
