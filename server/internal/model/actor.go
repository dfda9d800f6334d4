package model

import (
	"net/netip"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
)

const ipv6NetworkBitCount = 64

// Client describes the sender of a request, authenticated or not.
type Client struct {
	IPAddress string
	Device    string
	Locale    apitypes.Locale
}

// GetNetwork groups IPv6 addresses by prefix, since one subscriber controls a whole /64.
func (c Client) GetNetwork() string {
	address, err := netip.ParseAddr(c.IPAddress)
	if err != nil || address.Unmap().Is4() {
		return c.IPAddress
	}
	return netip.PrefixFrom(address, ipv6NetworkBitCount).Masked().String()
}

// Actor is the authenticated caller. Outside /companies/{companyId} only Client, UserID and
// UserName are set, and every role check fails.
type Actor struct {
	Client

	// UserID is empty for the system actor.
	UserID    string
	UserName  string
	CompanyID string
	Role      apitypes.Role
	// EmployeeID is the employee record linked to the caller.
	EmployeeID *string
	// Company is the row as of the start of the request. A write uses the row of its transaction.
	Company Company
}

// NewSystemActor returns the actor of a background job. Its audit entries have no user.
func NewSystemActor(companyID string) Actor {
	return Actor{CompanyID: companyID, Role: apitypes.RoleAdmin}
}

// IsStaff reports whether the actor is an admin or a technician.
func (a Actor) IsStaff() bool {
	return a.Role == apitypes.RoleAdmin || a.Role == apitypes.RoleTechnician
}

// IsEmployee reports whether the actor's account is linked to employeeID.
func (a Actor) IsEmployee(employeeID string) bool {
	return AreValuesEqual(a.EmployeeID, &employeeID)
}

// RequireAdmin returns a 403 error unless the actor is an admin.
func (a Actor) RequireAdmin() error {
	if a.Role != apitypes.RoleAdmin {
		return apperror.Forbidden()
	}
	return nil
}

// RequireStaff returns a 403 error unless the actor is an admin or a technician.
func (a Actor) RequireStaff() error {
	if !a.IsStaff() {
		return apperror.Forbidden()
	}
	return nil
}

// RequireEmployeeAccess returns a 403 error unless the actor is staff or is linked to employeeID.
func (a Actor) RequireEmployeeAccess(employeeID string) error {
	if a.IsEmployee(employeeID) {
		return nil
	}
	return a.RequireStaff()
}
