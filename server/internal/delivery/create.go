// Package delivery records deliveries, replacements and returns, and confirms, revises and voids them.
package delivery

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/auditlog"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/model"
	"gearproof/server/internal/notification"
)

// Service reads and writes deliveries and returns.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
	// PublicURL is the origin of confirmation links, without a trailing slash.
	PublicURL string
}

// createRequest is a delivery input whose signature is already in the file store.
type createRequest struct {
	apitypes.DeliveryInput

	requestHash   string
	signatureHash *string
}

// CreateDelivery records a delivery, and the returns of the lines that it replaces. signature is
// the uploaded PNG, or nil. isCreated is false when the same request already stored input.ID; any
// other request with that id is a 409 error. Staff only.
func (s *Service) CreateDelivery(
	ctx context.Context, actor model.Actor, input apitypes.DeliveryInput, signature []byte,
) (result apitypes.Delivery, isCreated bool, err error) {
	if err := actor.RequireStaff(); err != nil {
		return result, false, err
	}
	request := createRequest{DeliveryInput: input}
	if request.requestHash, err = model.HashRequest(input, model.HashBytes(signature)); err != nil {
		return result, false, err
	}
	if input.ConfirmMethod == apitypes.ConfirmMethodOnsite {
		if request.signatureHash, err = s.storeSignature(actor.CompanyID, signature); err != nil {
			return result, false, err
		}
	} else if signature != nil {
		return result, false, apperror.InvalidField("signature", "signature_unexpected")
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		if request.AcknowledgementVersion == nil {
			request.AcknowledgementVersion = &tx.Company.AcknowledgementVersion
		}
		current, err := loadDeliveryContext(tx, model.Delivery{
			ID: request.ID, EmployeeID: request.EmployeeID, DeliveredAt: model.NormalizeTime(request.DeliveredAt),
			AcknowledgementVersion: *request.AcknowledgementVersion,
		})
		if err != nil {
			return err
		}
		if current.StoredRequestHash != nil {
			return model.CheckRequestHash(current.StoredRequestHash, request.requestHash)
		}
		if err := s.checkSignatureStored(tx, request.signatureHash); err != nil {
			return err
		}
		isCreated = true
		result, err = recordDelivery(tx, request, current)
		return err
	})
	if err == nil && !isCreated {
		result, err = s.GetDelivery(ctx, actor, input.ID)
	}
	return result, isCreated, err
}

func recordDelivery(tx *auditlog.Transaction, request createRequest, current deliveryContext) (apitypes.Delivery, error) {
	delivery, err := buildDelivery(tx, request, current)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	if current.Status == apitypes.EmployeeStatusTerminated {
		isRequested := request.IsBeforeTermination != nil && *request.IsBeforeTermination
		if err := checkBeforeTermination(tx, delivery, isRequested); err != nil {
			return apitypes.Delivery{}, err
		}
		delivery.IsBeforeTermination = true
	}
	if err := tx.DB.Create(&delivery).Error; err != nil {
		return apitypes.Delivery{}, fmt.Errorf("insert delivery: %w", err)
	}
	changes, err := storeLines(tx, delivery, current.Employee, request.Lines)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	tx.Record(auditlog.Entry{
		Action: "create", Entity: "delivery", EntityID: delivery.ID,
		Rows:    append(changes.getAuditRows(), delivery.GetAuditRow()),
		Payload: describeDelivery(delivery, current, changes.newLines),
	})
	if delivery.ConfirmState == apitypes.ConfirmStatePending {
		if err := notification.NotifyDeliveryPending(tx, delivery); err != nil {
			return apitypes.Delivery{}, err
		}
	}
	details := deliveryDetails{
		lines: changes.newLines, returns: changes.newReturns, names: model.UserNames{tx.Actor.UserID: tx.Actor.UserName},
		acknowledgementTexts: map[int]string{delivery.AcknowledgementVersion: *current.AcknowledgementText},
	}
	return details.toAPI([]model.Delivery{delivery}, tx.Actor.Locale)[0], nil
}

func buildDelivery(tx *auditlog.Transaction, request createRequest, current deliveryContext) (model.Delivery, error) {
	if err := current.validate(); err != nil {
		return model.Delivery{}, err
	}
	switch {
	case request.Lat == nil && request.Lng != nil:
		return model.Delivery{}, apperror.InvalidField("lat", "field_required")
	case request.Lat != nil && request.Lng == nil:
		return model.Delivery{}, apperror.InvalidField("lng", "field_required")
	}
	deliveredAt, err := normalizeClientTime("deliveredAt", request.DeliveredAt, tx.Now)
	if err != nil {
		return model.Delivery{}, err
	}
	delivery := model.Delivery{
		CompanyID: tx.Company.ID, ID: request.ID, EmployeeID: current.ID, UnitName: current.UnitName,
		JobTitle: current.JobTitle, DeliveredAt: deliveredAt, Lat: request.Lat, Lng: request.Lng,
		ConfirmMethod: request.ConfirmMethod, ConfirmState: apitypes.ConfirmStatePending, Revision: 1,
		AcknowledgementVersion: *request.AcknowledgementVersion, RequestHash: request.requestHash,
		Authorship: model.Authorship{ByUserID: tx.Actor.UserID, RecordedAt: tx.Now},
	}
	if delivery.IsPriorRecord() {
		delivery.ConfirmState = apitypes.ConfirmStateNotRequired
	}
	if request.signatureHash == nil {
		return delivery, nil
	}
	signedAt, err := normalizeClientTime("signedAt", *cmp.Or(request.SignedAt, &tx.Now), tx.Now)
	delivery.Confirm(apitypes.ConfirmChannelSignature, signedAt, request.signatureHash)
	return delivery, err
}

// normalizeClientTime refuses a time more than 24 hours ahead of now, or before the Unix epoch.
func normalizeClientTime(path string, instant, now time.Time) (time.Time, error) {
	if instant.After(now.Add(24 * time.Hour)) {
		return instant, apperror.InvalidField(path, "date_in_future")
	}
	if instant.Unix() < 0 {
		return instant, apperror.InvalidField(path, "field_invalid_date")
	}
	return model.NormalizeTime(instant), nil
}
