package model

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the zone files of the host.

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
)

// Company is a tenant.
type Company struct {
	ID            string
	Name          string
	TaxID         string
	TimeZone      string
	Country       string
	Locale        apitypes.Locale
	AlertLeadDays int
	// AcknowledgementVersion is the version that a new delivery uses by default.
	AcknowledgementVersion int
	Archived               bool
	RequestHash            *string
	CreatedAt              time.Time
}

// Unit is a site of a company.
type Unit struct {
	CompanyID string `gorm:"primaryKey"`
	ID        string `gorm:"primaryKey"`
	Name      string
	Archived  bool
}

// Acknowledgement is one immutable version of the text that an employee signs.
type Acknowledgement struct {
	CompanyID string `gorm:"primaryKey"`
	Version   int    `gorm:"primaryKey;autoIncrement:false"`
	Text      string
	CreatedAt time.Time
}

// Membership gives a user a role in a company.
type Membership struct {
	CompanyID  string `gorm:"primaryKey"`
	ID         string `gorm:"primaryKey"`
	UserID     string
	Role       apitypes.Role
	EmployeeID *string
	CreatedAt  time.Time
}

// Invitation is an unaccepted offer of a membership.
type Invitation struct {
	CompanyID    string `gorm:"primaryKey"`
	ID           string `gorm:"primaryKey"`
	Email        string
	Role         apitypes.Role
	EmployeeID   *string
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
	CreatedAt    time.Time
}

// locationsByName avoids time.LoadLocation, which parses the zone file on every call.
var locationsByName sync.Map

// GetLocation returns the time zone of the company. It panics on an unknown TimeZone, which is
// validated before it is stored.
func (c Company) GetLocation() *time.Location {
	cached, _ := locationsByName.Load(c.TimeZone)
	if location, ok := cached.(*time.Location); ok {
		return location
	}
	location, err := time.LoadLocation(c.TimeZone)
	if err != nil {
		panic(fmt.Errorf("load time zone of company %s: %w", c.ID, err))
	}
	locationsByName.Store(c.TimeZone, location)
	return location
}

// GetToday returns the calendar date of the instant now in the time zone of the company.
func (c Company) GetToday(now time.Time) civil.Date {
	return civil.DateOf(now.In(c.GetLocation()))
}

// ToAPI returns the company as seen by a member with the given role and linked employeeID.
func (c Company) ToAPI(units []Unit, role apitypes.Role, employeeID *string) apitypes.Company {
	apiUnits := make([]apitypes.Unit, len(units))
	for index, unit := range units {
		apiUnits[index] = unit.ToAPI()
	}
	return apitypes.Company{
		ID: c.ID, Name: c.Name, TaxID: c.TaxID, TimeZone: c.TimeZone, Country: c.Country,
		Locale: c.Locale, AlertLeadDays: c.AlertLeadDays, Archived: c.Archived, CreatedAt: c.CreatedAt,
		Units: apiUnits, Role: role, EmployeeID: employeeID,
	}
}

// ToAPI returns the unit as the API represents it.
func (u Unit) ToAPI() apitypes.Unit {
	return apitypes.Unit{ID: u.ID, CompanyID: u.CompanyID, Name: u.Name, Archived: u.Archived}
}

// ToAPI returns the acknowledgement as the API represents it.
func (a Acknowledgement) ToAPI() apitypes.Acknowledgement {
	return apitypes.Acknowledgement{Version: a.Version, Text: a.Text}
}

// ToAPI returns the invitation as the API represents it.
func (i Invitation) ToAPI() apitypes.Invitation {
	return apitypes.Invitation{
		ID: i.ID, Email: i.Email, Role: i.Role, EmployeeID: i.EmployeeID,
		ExpiresAt: i.ExpiresAt, CreatedAt: i.CreatedAt,
	}
}
