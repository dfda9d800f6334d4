package delivery

import (
	"context"
	"fmt"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
	"gearproof/server/internal/throttle"
)

// LinkState is what the holder of a confirmation link is shown.
type LinkState string

// LinkConfirmed and LinkDisputed answer a submission. A later visit is LinkUsed.
const (
	LinkOpen      LinkState = "open"
	LinkConfirmed LinkState = "confirmed"
	LinkDisputed  LinkState = "disputed"
	LinkUsed      LinkState = "used"
	LinkExpired   LinkState = "expired"
	LinkChanged   LinkState = "changed"
	LinkVoided    LinkState = "voided"
	LinkNotFound  LinkState = "not_found"
)

const (
	linkThrottleWindow = 15 * time.Minute
	// maxLinkRequestCountPerNetwork leaves room for 200 workers behind one address.
	maxLinkRequestCountPerNetwork = 1000
	maxSubmissionCountPerLink     = 20
)

// LinkVisit is the outcome of a request with a confirmation link.
type LinkVisit struct {
	State LinkState
	// Company has only the client's Locale when State is LinkNotFound.
	Company model.Company
	// EmployeeName and Delivery are set when State is LinkOpen.
	EmployeeName string
	Delivery     apitypes.Delivery
}

// GetLinkVisit returns what the link with token shows. It does not use up the link.
func (s *Service) GetLinkVisit(ctx context.Context, client model.Client, token string) (LinkVisit, error) {
	visit, link, err := s.findLink(ctx, client, token)
	if link == nil {
		return visit, err
	}
	db, actor := s.DB.WithContext(ctx), model.NewSystemActor(link.CompanyID)
	delivery, err := getDelivery(db, actor, link.DeliveryID)
	if err != nil {
		return visit, err
	}
	if visit.State = getLinkState(*link, visit.Company, delivery, s.Clock.Now()); visit.State != LinkOpen {
		return visit, nil
	}
	employee, err := database.GetCompanyRow[model.Employee](db, link.CompanyID, delivery.EmployeeID, apperror.NotFound())
	if err != nil {
		return visit, err
	}
	actor.Locale = visit.Company.Locale
	deliveries, err := ExpandDeliveries(db, actor, []model.Delivery{delivery})
	if err != nil {
		return visit, err
	}
	visit.EmployeeName, visit.Delivery = employee.Name, deliveries[0]
	return visit, nil
}

// SignByLink confirms the delivery of the link with token. A repetition succeeds.
func (s *Service) SignByLink(ctx context.Context, client model.Client, token string, signature []byte) (LinkVisit, error) {
	visit, link, err := s.findLinkForSubmission(ctx, client, token)
	if link == nil {
		return visit, err
	}
	// A link that has expired must not be able to write files.
	if visit.Company.Archived || !s.Clock.Now().Before(link.ExpiresAt) {
		return s.GetLinkVisit(ctx, client, token)
	}
	signatureHash, err := s.storeSignature(link.CompanyID, signature)
	if err != nil {
		return visit, err
	}
	err = s.runDeliveryTransaction(ctx, newLinkActor(client, *link), link.DeliveryID,
		func(tx *auditlog.Transaction, delivery model.Delivery) error {
			visit.State = getLinkState(*link, tx.Company, delivery, tx.Now)
			if visit.State == LinkUsed && delivery.IsConfirmedBy(apitypes.ConfirmChannelLink, signatureHash) {
				visit.State = LinkConfirmed
			}
			if visit.State != LinkOpen {
				return nil
			}
			if err := s.checkSignatureStored(tx, signatureHash); err != nil {
				return err
			}
			visit.State, delivery.LinkIssuedByUserID = LinkConfirmed, &link.IssuedByUserID
			delivery.Confirm(apitypes.ConfirmChannelLink, tx.Now, signatureHash)
			if err := storeConfirmation(tx, delivery); err != nil {
				return err
			}
			return notification.NotifyDeliveryConfirmed(tx, delivery)
		})
	return visit, err
}

// DisputeByLink reports a problem with the delivery of the link with token. A repetition succeeds.
func (s *Service) DisputeByLink(ctx context.Context, client model.Client, token, note string) (LinkVisit, error) {
	visit, link, err := s.findLinkForSubmission(ctx, client, token)
	if link == nil {
		return visit, err
	}
	if note, err = normalizeNote(note); err != nil {
		return visit, err
	}
	err = s.runDeliveryTransaction(ctx, newLinkActor(client, *link), link.DeliveryID,
		func(tx *auditlog.Transaction, delivery model.Delivery) error {
			visit.State = getLinkState(*link, tx.Company, delivery, tx.Now)
			if visit.State == LinkUsed && delivery.IsDisputedWith(note) {
				visit.State = LinkDisputed
			}
			if visit.State != LinkOpen {
				return nil
			}
			visit.State = LinkDisputed
			return storeDispute(tx, delivery, note, &link.IssuedByUserID)
		})
	return visit, err
}

// findLink returns a nil link when it fails or token is unknown.
func (s *Service) findLink(ctx context.Context, client model.Client, token string) (LinkVisit, *model.ConfirmationLink, error) {
	db, visit := s.DB.WithContext(ctx), LinkVisit{State: LinkNotFound, Company: model.Company{Locale: client.Locale}}
	err := throttle.CountAttempt(db, s.Clock.Now(), throttle.Limit{
		Key: "link network " + client.GetNetwork(), MaxCount: maxLinkRequestCountPerNetwork, Window: linkThrottleWindow,
	})
	if err != nil {
		return visit, nil, err
	}
	var links []model.ConfirmationLink
	if err := db.Where("token_hash = ?", model.HashBytes([]byte(token))).Find(&links).Error; err != nil {
		return visit, nil, fmt.Errorf("read confirmation link: %w", err)
	}
	if len(links) == 0 {
		return visit, nil, nil
	}
	if err := db.Where("id = ?", links[0].CompanyID).Take(&visit.Company).Error; err != nil {
		return visit, nil, fmt.Errorf("read company %s: %w", links[0].CompanyID, err)
	}
	return visit, &links[0], nil
}

func (s *Service) findLinkForSubmission(
	ctx context.Context, client model.Client, token string,
) (LinkVisit, *model.ConfirmationLink, error) {
	visit, link, err := s.findLink(ctx, client, token)
	if link == nil {
		return visit, nil, err
	}
	limit := throttle.Limit{Key: "link submission " + link.ID, MaxCount: maxSubmissionCountPerLink, Window: linkThrottleWindow}
	if err := throttle.CountAttempt(s.DB.WithContext(ctx), s.Clock.Now(), limit); err != nil {
		return visit, nil, err
	}
	return visit, link, nil
}

// newLinkActor returns an actor whose audit entries have the device of client and no user.
func newLinkActor(client model.Client, link model.ConfirmationLink) model.Actor {
	actor := model.NewSystemActor(link.CompanyID)
	actor.Client = client
	return actor
}

func getLinkState(link model.ConfirmationLink, company model.Company, delivery model.Delivery, now time.Time) LinkState {
	switch {
	case delivery.VoidedAt != nil:
		return LinkVoided
	case delivery.Revision != link.Revision:
		return LinkChanged
	case delivery.ConfirmState != apitypes.ConfirmStatePending:
		return LinkUsed
	case company.Archived || !now.Before(link.ExpiresAt):
		return LinkExpired
	}
	return LinkOpen
}
