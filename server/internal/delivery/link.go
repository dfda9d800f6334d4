package delivery

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/model"
)

// LinkPathPrefix precedes the token in the path of a confirmation link.
const LinkPathPrefix = "/confirm/"

const linkLifetime = 7 * 24 * time.Hour

// CreateConfirmationLink issues a link to the current revision of a pending delivery. Earlier
// links to that revision stay valid until one of them is used. Staff only.
func (s *Service) CreateConfirmationLink(
	ctx context.Context, actor model.Actor, deliveryID string,
) (result apitypes.ConfirmationLink, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, err
	}
	token := rand.Text()
	err = s.runDeliveryTransaction(ctx, actor, deliveryID, func(tx *auditlog.Transaction, delivery model.Delivery) error {
		if err := requirePending(delivery, delivery.Revision); err != nil {
			return err
		}
		link := model.ConfirmationLink{
			CompanyID: delivery.CompanyID, ID: model.NewID(), TokenHash: model.HashBytes([]byte(token)),
			DeliveryID: delivery.ID, Revision: delivery.Revision,
			IssuedByUserID: actor.UserID, IssuedAt: tx.Now, ExpiresAt: tx.Now.Add(linkLifetime),
		}
		if err := tx.DB.Create(&link).Error; err != nil {
			return fmt.Errorf("insert confirmation link: %w", err)
		}
		tx.Record(auditlog.Entry{Action: "create", Entity: "confirmation_link", EntityID: link.ID, Payload: map[string]any{
			"employeeId": delivery.EmployeeID, "deliveryId": delivery.ID, "revision": link.Revision, "expiresAt": link.ExpiresAt,
		}})
		result = apitypes.ConfirmationLink{URL: s.PublicURL + LinkPathPrefix + token, ExpiresAt: link.ExpiresAt}
		return nil
	})
	return result, err
}
