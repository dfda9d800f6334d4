package report

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/model"
	"gearproof/server/internal/pdf"
)

// getDeliveryTone returns nil for a delivery that needs no emphasis.
func getDeliveryTone(delivery model.Delivery) *pdf.Tone {
	switch {
	case delivery.VoidedAt != nil:
		return &pdf.ToneNeutral
	case delivery.ConfirmState == apitypes.ConfirmStatePending:
		return &pdf.ToneWarning
	case delivery.ConfirmState == apitypes.ConfirmStateDisputed:
		return &pdf.ToneDanger
	default:
		return nil
	}
}

func (r *renderer) buildConfirmationBadge(delivery model.Delivery) pdf.Badge {
	badge := pdf.Badge{Label: r.getLabel("confirm_" + string(delivery.ConfirmState)), Tone: pdf.ToneSuccess}
	if tone := getDeliveryTone(delivery); tone != nil {
		badge.Tone, badge.IsSolid = *tone, true
	} else if delivery.IsPriorRecord() {
		badge.Tone = pdf.ToneNeutral
	}
	return badge
}

func (r *renderer) buildConfirmationCell(delivery model.Delivery) pdf.Cell {
	cell := pdf.Cell{r.buildConfirmationBadge(delivery)}
	if delivery.IsPriorRecord() {
		return append(cell, newCaption(r.getLabel("prior_record_hint")))
	}
	version := r.translate("acknowledgement_version", map[string]any{"Version": delivery.AcknowledgementVersion})
	if delivery.ConfirmedAt != nil && delivery.ConfirmChannel != nil {
		cell = append(cell, newCaption(joinParts(r.getLabel("channel_"+string(*delivery.ConfirmChannel)), r.formatLocalTime(*delivery.ConfirmedAt))))
	}
	if delivery.LinkIssuedByUserID != nil {
		cell = append(cell, newCaption(r.translate("link_issued_by", map[string]any{"Name": r.records.userNames[*delivery.LinkIssuedByUserID]})))
	}
	location := r.getLabel("location_not_captured")
	if delivery.Lat != nil && delivery.Lng != nil {
		location = fmt.Sprintf("%s %.5f, %.5f", r.getLabel("location"), *delivery.Lat, *delivery.Lng)
	}
	return append(cell, newCaption(location), newCaption(version))
}

// buildSignatureCell prints the image only if it is the file that the delivery refers to.
func (r *renderer) buildSignatureCell(delivery model.Delivery, maxHeight float64) pdf.Cell {
	switch {
	case delivery.ConfirmedAt == nil:
		return pdf.Cell{newCaption(r.getLabel("not_signed"))}
	case delivery.SignatureHash == nil:
		return pdf.Cell{newCaption(r.getLabel("confirmed_by_account"))}
	}
	buildFailureCell := func(labelName string) pdf.Cell {
		return pdf.Cell{pdf.Badge{Label: r.getLabel(labelName), Tone: pdf.ToneDanger, IsSolid: true}}
	}
	hash := *delivery.SignatureHash
	// The hash becomes a path, and a direct SQL edit can store any text in it.
	if digest, err := hex.DecodeString(hash); err != nil || len(digest) != sha256.Size {
		return buildFailureCell("signature_missing")
	}
	content, err := r.files.ReadFile(r.Company.ID, hash)
	if err != nil {
		return buildFailureCell("signature_missing")
	}
	if model.HashBytes(content) != hash {
		return buildFailureCell("signature_corrupt")
	}
	image, err := r.document.RegisterImage(hash, content, maxHeight)
	if err != nil {
		return buildFailureCell("signature_corrupt")
	}
	return pdf.Cell{image}
}

// buildDeliveryNotes returns the voiding, the dispute and the earlier revisions of delivery.
func (r *renderer) buildDeliveryNotes(delivery model.Delivery) pdf.Cell {
	var notes pdf.Cell
	if delivery.VoidedAt != nil {
		notes = append(notes, newStrong(appendReason(r.describeVoiding(delivery.Authorship), delivery.VoidReason)))
	}
	if delivery.DisputedAt != nil {
		notes = append(notes, newStrong(r.describeDispute(*delivery.DisputedAt, delivery.DisputeNote)))
	}
	if delivery.IsBeforeTermination {
		notes = append(notes, newBody(r.getLabel("before_termination")))
	}
	for _, revision := range r.records.revisionsByDeliveryID[delivery.ID] {
		notes = append(notes, newBody(r.describeRevision(revision)))
		if revision.DisputedAt != nil {
			notes = append(notes, newBody(r.describeDispute(*revision.DisputedAt, revision.DisputeNote)))
		}
	}
	return notes
}

func (r *renderer) describeDispute(disputedAt time.Time, note *string) string {
	return appendReason(r.translate("disputed_on", map[string]any{"Time": r.formatLocalTime(disputedAt)}), note)
}

func (r *renderer) describeRevision(revision model.DeliveryRevision) string {
	var items []string
	for _, line := range r.getLines(revision.DeliveryID, revision.Revision) {
		items = append(items, joinParts(fmt.Sprintf("%d × %s", line.Quantity, line.ItemName), getValue(line.Size), line.CertificateNo))
	}
	return r.translate("earlier_revision", map[string]any{
		"Revision": revision.Revision, "DeliveryDate": r.formatLocalDate(revision.DeliveredAt), "Items": strings.Join(items, "; "),
		"EditDate": r.formatLocalDate(revision.RevisedAt), "Name": r.records.userNames[revision.RevisedByUserID],
	})
}
