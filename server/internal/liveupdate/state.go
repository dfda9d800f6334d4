package liveupdate

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

type membershipState struct {
	role             apitypes.Role
	employeeID       string
	headSequence     int64
	employeeSequence int64
}

// membershipStates holds one user's memberships by company id.
type membershipStates map[string]membershipState

// getVisibleSequence returns the last change that the member may know of. For an employee it
// depends on their own record alone, so not even the timing of another's change is disclosed.
func (m membershipState) getVisibleSequence() int64 {
	if (model.Actor{Role: m.role}).IsStaff() {
		return m.headSequence
	}
	return m.employeeSequence
}

// readSessionStates returns the memberships by session id, and omits a revoked session.
func readSessionStates(db *gorm.DB, sessionIDs []string) (map[string]membershipStates, error) {
	rows, err := db.Raw(`SELECT sessions.id, COALESCE(membership.company_id, ''), COALESCE(membership.role, ''),
			COALESCE(membership.employee_id, ''), COALESCE(head.sequence, 0), COALESCE(employee.change_sequence, 0)
		FROM sessions
		LEFT JOIN memberships membership ON membership.user_id = sessions.user_id
		LEFT JOIN audit_heads head ON head.company_id = membership.company_id
		LEFT JOIN employees employee ON employee.company_id = membership.company_id AND employee.id = membership.employee_id
		WHERE sessions.id IN ?`, sessionIDs).Rows()
	if err != nil {
		return nil, fmt.Errorf("read session states: %w", err)
	}
	defer rows.Close()
	states := make(map[string]membershipStates, len(sessionIDs))
	for rows.Next() {
		var sessionID, companyID string
		var state membershipState
		err := rows.Scan(&sessionID, &companyID, &state.role, &state.employeeID, &state.headSequence, &state.employeeSequence)
		if err != nil {
			return nil, fmt.Errorf("scan session state: %w", err)
		}
		if states[sessionID] == nil {
			states[sessionID] = membershipStates{}
		}
		if companyID != "" {
			states[sessionID][companyID] = state
		}
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("iterate session states: %w", err)
	}
	return states, nil
}

// sequenceRange is the interval (after, through] of a company's audit sequences.
type sequenceRange struct {
	after, through int64
}

type recipient struct {
	companyID, userID string
}

// readNotificationSequences returns the sequence of each recipient's newest notification within
// rangesByCompanyID. It sends no query for no ranges.
func readNotificationSequences(db *gorm.DB, rangesByCompanyID map[string]sequenceRange) (map[recipient]int64, error) {
	sequences := map[recipient]int64{}
	if len(rangesByCompanyID) == 0 {
		return sequences, nil
	}
	var conditions []string
	var parameters []any
	for companyID, sequenceRange := range rangesByCompanyID {
		conditions = append(conditions, "(company_id = ? AND change_sequence > ? AND change_sequence <= ?)")
		parameters = append(parameters, companyID, sequenceRange.after, sequenceRange.through)
	}
	var rows []struct {
		CompanyID, UserID string
		ChangeSequence    int64
	}
	err := db.Raw(`SELECT company_id, user_id, MAX(change_sequence) AS change_sequence
		FROM notifications FORCE INDEX (notifications_feed)
		WHERE `+strings.Join(conditions, " OR ")+` GROUP BY company_id, user_id`, parameters...).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read new notifications: %w", err)
	}
	for _, row := range rows {
		sequences[recipient{companyID: row.CompanyID, userID: row.UserID}] = row.ChangeSequence
	}
	return sequences, nil
}
