// Package delivery records deliveries, replacements and returns, and voids them.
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
)

// Service reads and writes deliveries and returns.
type Service struct {
	DB    *gorm.DB
	Clock model.Clock
	Files *filestore.Store
}

// createRequest is a delivery input whose signature is already in the file store.
type createRequest struct {
	apitypes.DeliveryInput

	requestHash   string
	signatureHash *string
}

// deliveryContext is what a new delivery needs besides its items, read in one round trip.
type deliveryContext struct {
	model.Employee

	UnitName            string
	AcknowledgementText *string
	// StoredRequestHash is set when the id of the delivery is already stored.
	StoredRequestHash *string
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
	if request.signatureHash, err = s.storeSignature(actor.CompanyID, input.ConfirmMethod, signature); err != nil {
		return result, false, err
	}
	err = auditlog.RunCompanyTransaction(ctx, s.DB, s.Clock, actor, func(tx *auditlog.Transaction) error {
		if request.AcknowledgementVersion == nil {
			request.AcknowledgementVersion = &tx.Company.AcknowledgementVersion
		}
		current, err := loadDeliveryContext(tx, request)
		if err != nil {
			return err
		}
		if current.StoredRequestHash != nil {
			return model.CheckRequestHash(current.StoredRequestHash, request.requestHash)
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

func (s *Service) storeSignature(companyID string, method apitypes.ConfirmMethod, upload []byte) (*string, error) {
	switch {
	case method == apitypes.ConfirmMethodOnline && upload == nil:
		return nil, nil
	case method == apitypes.ConfirmMethodOnline:
		return nil, apperror.InvalidField("signature", "signature_unexpected")
	case len(upload) == 0:
		return nil, apperror.InvalidField("signature", "signature_blank")
	}
	signature, err := normalizeSignature(upload)
	if err != nil {
		return nil, err
	}
	hash, err := s.Files.WriteFile(companyID, signature)
	if err != nil {
		return nil, fmt.Errorf("store signature: %w", err)
	}
	return &hash, nil
}

func loadDeliveryContext(tx *auditlog.Transaction, request createRequest) (deliveryContext, error) {
	var current deliveryContext
	// The outer joins keep the row, and with it StoredRequestHash, when the employee does not exist.
	err := tx.DB.Raw(`SELECT employee.company_id, employee.id, employee.job_title, employee.status, employee.last_sizes,
			unit.name AS unit_name, acknowledgement.text AS acknowledgement_text,
			delivery.request_hash AS stored_request_hash
		FROM companies company
		LEFT JOIN employees employee ON employee.company_id = company.id AND employee.id = ?
		LEFT JOIN units unit ON unit.company_id = company.id AND unit.id = employee.unit_id
		LEFT JOIN acknowledgements acknowledgement ON acknowledgement.company_id = company.id AND acknowledgement.version = ?
		LEFT JOIN deliveries delivery ON delivery.company_id = company.id AND delivery.id = ?
		WHERE company.id = ?`,
		request.EmployeeID, *request.AcknowledgementVersion, request.ID, tx.Company.ID).Scan(&current).Error
	if err != nil {
		return current, fmt.Errorf("read employee %s: %w", request.EmployeeID, err)
	}
	return current, nil
}

func recordDelivery(tx *auditlog.Transaction, request createRequest, current deliveryContext) (apitypes.Delivery, error) {
	delivery, err := buildDelivery(tx, request, current)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	changes, err := buildLineChanges(tx, delivery, current.Employee, request.Lines)
	if err != nil {
		return apitypes.Delivery{}, err
	}
	if err := tx.DB.Create(&delivery).Error; err != nil {
		return apitypes.Delivery{}, fmt.Errorf("insert delivery: %w", err)
	}
	if err := changes.store(tx); err != nil {
		return apitypes.Delivery{}, err
	}
	current.RecordSizes(changes.newLines)
	if err := storeLastSizes(tx, &current.Employee); err != nil {
		return apitypes.Delivery{}, err
	}
	tx.Record(auditlog.Entry{
		Action: "create", Entity: "delivery", EntityID: delivery.ID,
		Rows: append(changes.getAuditRows(), delivery.GetAuditRow()),
		Payload: map[string]any{
			"employeeId": delivery.EmployeeID, "deliveredAt": delivery.DeliveredAt,
			"confirmMethod": delivery.ConfirmMethod, "signatureHash": delivery.SignatureHash,
			"acknowledgementVersion": delivery.AcknowledgementVersion,
			"acknowledgementHash":    model.HashBytes([]byte(*current.AcknowledgementText)),
			"lines":                  describeLines(changes.newLines),
		},
	})
	details := deliveryDetails{
		lines: changes.newLines, returns: changes.newReturns, names: model.UserNames{tx.Actor.UserID: tx.Actor.UserName},
		acknowledgementTexts: map[int]string{delivery.AcknowledgementVersion: *current.AcknowledgementText},
	}
	return details.toAPI([]model.Delivery{delivery}, tx.Actor.Locale)[0], nil
}

func buildDelivery(tx *auditlog.Transaction, request createRequest, current deliveryContext) (model.Delivery, error) {
	switch {
	case current.ID == "":
		return model.Delivery{}, apperror.InvalidField("employeeId", "employee_not_found")
	case current.Status == apitypes.EmployeeStatusTerminated:
		return model.Delivery{}, apperror.Unprocessable("employee_terminated")
	case current.AcknowledgementText == nil:
		return model.Delivery{}, apperror.InvalidField("acknowledgementVersion", "field_invalid")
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
	if request.signatureHash == nil {
		return delivery, nil
	}
	signedAt, err := normalizeClientTime("signedAt", *cmp.Or(request.SignedAt, &tx.Now), tx.Now)
	delivery.ConfirmState, delivery.ConfirmChannel = apitypes.ConfirmStateConfirmed, new(apitypes.ConfirmChannelSignature)
	delivery.ConfirmedAt, delivery.SignatureHash = &signedAt, request.signatureHash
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
