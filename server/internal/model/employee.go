package model

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// Employee is a person who receives PPE. Most employees have no account.
type Employee struct {
	CompanyID      string `gorm:"primaryKey"`
	ID             string `gorm:"primaryKey"`
	UnitID         string
	Name           string
	RegistrationNo string
	// RegistrationKey is the lower-cased RegistrationNo, unique per company.
	RegistrationKey string
	// SearchText is the result of BuildSearchText.
	SearchText  string
	JobTitle    string
	BadgeCode   *string
	Phone       *string
	HireDate    *civil.Date
	Status      apitypes.EmployeeStatus
	UserID      *string
	LastSizes   map[string]LastSize `gorm:"serializer:json"`
	RequestHash *string
	// ChangeSequence is the audit sequence of the last change to the employee's PPE file.
	ChangeSequence int64
	CreatedAt      time.Time
}

// LastSize is the size in an employee's latest delivery of one item.
type LastSize struct {
	Size        string    `json:"size"`
	DeliveredAt time.Time `json:"deliveredAt"`
}

// RecordSizes updates LastSizes from lines. A backdated line does not override a later one.
func (e *Employee) RecordSizes(lines []DeliveryLine) {
	if e.LastSizes == nil {
		e.LastSizes = map[string]LastSize{}
	}
	for _, line := range lines {
		if line.Size != nil && !line.DeliveredAt.Before(e.LastSizes[line.PpeItemID].DeliveredAt) {
			e.LastSizes[line.PpeItemID] = LastSize{Size: *line.Size, DeliveredAt: line.DeliveredAt}
		}
	}
}

// ToAPI returns the employee as the API represents it.
func (e *Employee) ToAPI() apitypes.Employee {
	return apitypes.Employee{
		ID: e.ID, CompanyID: e.CompanyID, UnitID: e.UnitID, Name: e.Name, RegistrationNo: e.RegistrationNo,
		JobTitle: e.JobTitle, Phone: e.Phone, HireDate: e.HireDate, Status: e.Status, UserID: e.UserID,
		BadgeCode: e.BadgeCode, CreatedAt: e.CreatedAt,
	}
}

// StatusChange is an applied, scheduled, cancelled or voided change of an employee's status.
type StatusChange struct {
	Authorship

	CompanyID     string `gorm:"primaryKey"`
	ID            string `gorm:"primaryKey"`
	EmployeeID    string
	FromStatus    apitypes.EmployeeStatus
	ToStatus      apitypes.EmployeeStatus
	EffectiveDate civil.Date
	TimelineAt    time.Time
	Reason        string
	State         apitypes.StatusChangeState
	// ChangeSequence is the audit sequence of the transaction that recorded the change.
	ChangeSequence int64
}

// ToAPI returns the status change as the API represents it.
func (s *StatusChange) ToAPI(names UserNames) apitypes.StatusChange {
	return apitypes.StatusChange{
		ID: s.ID, EmployeeID: s.EmployeeID, From: s.FromStatus, To: s.ToStatus, EffectiveDate: s.EffectiveDate,
		Reason: s.Reason, State: s.State, ByUserID: s.ByUserID, RecordedBy: names.GetReference(s.ByUserID),
		At: s.RecordedAt, Voiding: s.GetVoiding(names),
	}
}

// GetAuditRow returns the columns that the audit log hashes.
func (s *StatusChange) GetAuditRow() AuditRow {
	return AuditRow{Table: "status_changes", ID: s.ID, Version: 1, Columns: s.addAuditColumns(map[string]any{
		"employee_id": s.EmployeeID, "from_status": s.FromStatus, "to_status": s.ToStatus,
		"effective_date": s.EffectiveDate, "state": s.State,
	})}
}

// AssignmentChange is a change of an employee's unit, job title or both.
type AssignmentChange struct {
	CompanyID      string `gorm:"primaryKey"`
	ID             string `gorm:"primaryKey"`
	EmployeeID     string
	FromUnitID     string
	ToUnitID       string
	FromUnitName   string
	ToUnitName     string
	FromJobTitle   string
	ToJobTitle     string
	ChangeSequence int64
	ByUserID       string
	RecordedAt     time.Time
}

// ToAPI returns the assignment change as the API represents it.
func (a AssignmentChange) ToAPI(names UserNames) apitypes.AssignmentChange {
	return apitypes.AssignmentChange{
		ID: a.ID, FromUnitName: a.FromUnitName, ToUnitName: a.ToUnitName, FromJobTitle: a.FromJobTitle,
		ToJobTitle: a.ToJobTitle, RecordedBy: names.GetReference(a.ByUserID), At: a.RecordedAt,
	}
}
