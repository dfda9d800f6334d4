package liveupdate

import (
	"slices"
	"sync"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

// CloseCode is the WebSocket close code that says why a subscription ended.
type CloseCode int

// The codes from 4000 end in the HTTP status of the same meaning.
const (
	CloseShutdown          CloseCode = 1001
	CloseInternalError     CloseCode = 1011
	CloseUnauthorized      CloseCode = 4401
	CloseMembershipChanged CloseCode = 4403
	CloseLimitExceeded     CloseCode = 4429
)

// event is a comparable apitypes.LiveEvent.
type event struct {
	eventType apitypes.LiveEventType
	companyID string
}

// Subscription queues the events of one connection. Equal events are merged, so the queue of a slow
// consumer is bounded by the user's memberships and never blocks the poll.
type Subscription struct {
	grant  model.AccessGrant
	ready  chan struct{}
	closed chan struct{}

	// After registration only the poll loop uses these two.
	memberships       membershipStates
	lastHeartbeatTime time.Time

	mutex     sync.Mutex
	queue     []event
	closeCode CloseCode
}

func newSubscription(grant model.AccessGrant, now time.Time) *Subscription {
	return &Subscription{grant: grant, ready: make(chan struct{}, 1), closed: make(chan struct{}), lastHeartbeatTime: now}
}

// Ready receives a value when TakeEvents may return events.
func (s *Subscription) Ready() <-chan struct{} {
	return s.ready
}

// Closed is closed when the subscription has ended.
func (s *Subscription) Closed() <-chan struct{} {
	return s.closed
}

// GetCloseCode returns why the subscription ended, or 0 while it is open.
func (s *Subscription) GetCloseCode() CloseCode {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.closeCode
}

// TakeEvents empties the queue and returns its events in order.
func (s *Subscription) TakeEvents() []apitypes.LiveEvent {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	events := make([]apitypes.LiveEvent, len(s.queue))
	for index, queued := range s.queue {
		events[index].Type = queued.eventType
		if queued.companyID != "" {
			events[index].CompanyID = &queued.companyID
		}
	}
	s.queue = nil
	return events
}

func (s *Subscription) enqueue(newEvent event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.queue, newEvent) {
		s.queue = append(s.queue, newEvent)
	}
	select {
	case s.ready <- struct{}{}:
	default:
	}
}

// close keeps the code of the first call.
func (s *Subscription) close(code CloseCode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCode == 0 {
		s.closeCode = code
		close(s.closed)
	}
}

func (s *Subscription) isClosed() bool {
	return s.GetCloseCode() != 0
}
