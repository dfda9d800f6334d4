// Package liveupdate tells connected users what to refetch. Replicas share nothing but the
// database, so each one polls it for the sessions that are subscribed to it.
package liveupdate

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
)

const (
	pollInterval = 500 * time.Millisecond
	queryTimeout = 5 * time.Second
	// maxUserSubscriptionCount applies to each replica.
	maxUserSubscriptionCount = 20
)

// Hub holds the subscriptions of one replica. It polls only while it has one.
type Hub struct {
	db     *gorm.DB
	clock  model.Clock
	logger *slog.Logger

	// goroutines counts the poll loop and the Stream calls in progress.
	goroutines sync.WaitGroup

	mutex sync.Mutex
	// subscriptionsByUserID holds each user's subscriptions, oldest first.
	subscriptionsByUserID map[string][]*Subscription
	isPolling             bool
	isShutDown            bool
}

// NewHub returns a Hub without subscriptions.
func NewHub(db *gorm.DB, clock model.Clock, logger *slog.Logger) *Hub {
	return &Hub{db: db, clock: clock, logger: logger, subscriptionsByUserID: map[string][]*Subscription{}}
}

// Stream runs consume with a subscription for grant and unsubscribes when it returns. Consume must
// return soon after the subscription is closed, which it may already be.
//
// The first event is notifications_changed. Every change committed after it causes another event.
func (h *Hub) Stream(grant model.AccessGrant, consume func(*Subscription)) {
	subscription := newSubscription(grant, h.clock.Now())
	// The baseline is read before registration, so no poll can apply a state older than it.
	h.readBaseline(subscription)
	if h.register(subscription) {
		defer h.unregister(subscription)
	}
	consume(subscription)
}

// Shutdown closes every subscription, refuses new ones and waits for their consumers to return.
func (h *Hub) Shutdown() {
	h.mutex.Lock()
	h.isShutDown = true
	h.mutex.Unlock()
	for _, subscription := range h.listSubscriptions() {
		subscription.close(CloseShutdown)
	}
	h.goroutines.Wait()
}

func (h *Hub) readBaseline(subscription *Subscription) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	states, err := readSessionStates(h.db.WithContext(ctx), []string{subscription.grant.SessionID})
	if err != nil {
		h.logger.Error("subscribe to live updates", "error", err)
		subscription.close(CloseInternalError)
		return
	}
	subscription.memberships = states[subscription.grant.SessionID]
}

// register returns false when it closed subscription or found it closed.
func (h *Hub) register(subscription *Subscription) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isShutDown {
		subscription.close(CloseShutdown)
	}
	if subscription.isClosed() {
		return false
	}
	userID := subscription.grant.UserID
	subscriptions := append(h.subscriptionsByUserID[userID], subscription)
	// The oldest give way, because a phone that lost its signal leaves a half-open socket behind.
	for _, excess := range subscriptions[:max(0, len(subscriptions)-maxUserSubscriptionCount)] {
		excess.close(CloseLimitExceeded)
	}
	h.subscriptionsByUserID[userID] = subscriptions
	subscription.enqueue(event{eventType: apitypes.LiveEventTypeNotificationsChanged})

	h.goroutines.Add(1)
	if !h.isPolling {
		h.isPolling = true
		h.goroutines.Go(h.runPollLoop)
	}
	return true
}

func (h *Hub) unregister(subscription *Subscription) {
	defer h.goroutines.Done()
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := subscription.grant.UserID
	h.subscriptionsByUserID[userID] = slices.DeleteFunc(h.subscriptionsByUserID[userID],
		func(other *Subscription) bool { return other == subscription })
	if len(h.subscriptionsByUserID[userID]) == 0 {
		delete(h.subscriptionsByUserID, userID)
	}
}

func (h *Hub) listSubscriptions() []*Subscription {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var subscriptions []*Subscription
	for _, userSubscriptions := range h.subscriptionsByUserID {
		subscriptions = append(subscriptions, userSubscriptions...)
	}
	return subscriptions
}

// runPollLoop returns once the hub has no subscription. A failed poll loses nothing, because the
// next one compares with the same state.
func (h *Hub) runPollLoop() {
	for range time.Tick(pollInterval) {
		if h.stopPollingIfIdle() {
			return
		}
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		err := pollChanges(h.db.WithContext(ctx), h.clock.Now(), h.listSubscriptions())
		cancel()
		if err != nil {
			h.logger.Error("poll for live updates", "error", err)
		}
	}
}

func (h *Hub) stopPollingIfIdle() (isStopped bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isPolling = len(h.subscriptionsByUserID) > 0
	return !h.isPolling
}
