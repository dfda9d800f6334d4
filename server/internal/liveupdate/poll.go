package liveupdate

import (
	"maps"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
)

const heartbeatInterval = 25 * time.Second

// pollChanges compares each subscription with the database and queues its events. It sends one
// query, and a second one when an audit head has moved.
func pollChanges(db *gorm.DB, now time.Time, subscriptions []*Subscription) error {
	var sessionIDs []string
	for _, subscription := range subscriptions {
		if !now.Before(subscription.grant.ExpiresAt) {
			subscription.close(CloseUnauthorized)
		}
		sessionIDs = append(sessionIDs, subscription.grant.SessionID)
	}
	states, err := readSessionStates(db, sessionIDs)
	if err != nil {
		return err
	}
	notificationSequences, err := readNotificationSequences(db, getChangedRanges(subscriptions, states))
	if err != nil {
		return err
	}
	for _, subscription := range subscriptions {
		memberships, hasSession := states[subscription.grant.SessionID]
		switch {
		case subscription.isClosed():
		case !hasSession:
			subscription.close(CloseUnauthorized)
		case !maps.EqualFunc(subscription.memberships, memberships, hasEqualAccess):
			subscription.close(CloseMembershipChanged)
		default:
			subscription.enqueueChanges(memberships, notificationSequences)
			subscription.enqueueHeartbeatIfDue(now)
		}
	}
	return nil
}

// getChangedRanges returns, by company id, the audit sequences that some subscription has not seen.
func getChangedRanges(subscriptions []*Subscription, states map[string]membershipStates) map[string]sequenceRange {
	ranges := map[string]sequenceRange{}
	for _, subscription := range subscriptions {
		for companyID, previous := range subscription.memberships {
			current := states[subscription.grant.SessionID][companyID]
			known, isKnown := ranges[companyID]
			if current.headSequence > previous.headSequence && (!isKnown || previous.headSequence < known.after) {
				ranges[companyID] = sequenceRange{after: previous.headSequence, through: current.headSequence}
			}
		}
	}
	return ranges
}

func hasEqualAccess(previous, current membershipState) bool {
	return previous.role == current.role && previous.employeeID == current.employeeID
}

func (s *Subscription) enqueueChanges(memberships membershipStates, notificationSequences map[recipient]int64) {
	for companyID, current := range memberships {
		previous := s.memberships[companyID]
		if current.getVisibleSequence() != previous.getVisibleSequence() {
			s.enqueue(event{eventType: apitypes.LiveEventTypeCompanyChanged, companyID: companyID})
		}
		if notificationSequences[recipient{companyID: companyID, userID: s.grant.UserID}] > previous.headSequence {
			s.enqueue(event{eventType: apitypes.LiveEventTypeNotificationsChanged})
		}
	}
	s.memberships = memberships
}

// enqueueHeartbeatIfDue follows a successful poll, so a client also notices a replica that has
// lost its database.
func (s *Subscription) enqueueHeartbeatIfDue(now time.Time) {
	if now.Sub(s.lastHeartbeatTime).Abs() >= heartbeatInterval {
		s.lastHeartbeatTime = now
		s.enqueue(event{eventType: apitypes.LiveEventTypeHeartbeat})
	}
}
