package publicpage

import (
	"html/template"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/delivery"
)

var confirmationPage = mustParsePage("confirmation.html")

var appearancesByState = map[delivery.LinkState]appearance{
	delivery.LinkConfirmed: {Tone: "success", Icon: "check"},
	delivery.LinkDisputed:  {Tone: "primary", Icon: "message"},
	delivery.LinkUsed:      {Tone: "neutral", Icon: "check"},
	delivery.LinkExpired:   {Tone: "warning", Icon: "clock"},
	delivery.LinkChanged:   {Tone: "warning", Icon: "pencil"},
	delivery.LinkVoided:    {Tone: "neutral", Icon: "cancel"},
	delivery.LinkNotFound:  {Tone: "neutral", Icon: "search"},
}

// confirmationView is the data of confirmation.html.
type confirmationView struct {
	layoutView
	delivery.LinkVisit

	Script        template.JS
	MaxNoteLength int
}

// FormatDeliveryDate returns the date of the delivery in the company's time zone.
func (v confirmationView) FormatDeliveryDate() string {
	return v.Delivery.DeliveredAt.In(v.Company.GetLocation()).Format(v.Translate("link_date_layout"))
}

// RenderVisit returns the page for visit.
func RenderVisit(visit delivery.LinkVisit) ([]byte, error) {
	layout := newConfirmationLayout(visit.Company.Locale)
	layout.CompanyName = visit.Company.Name
	if visit.State != delivery.LinkOpen {
		layout.Notice = layout.newNotice("link_"+string(visit.State), appearancesByState[visit.State])
	}
	return renderPage(confirmationPage,
		confirmationView{layoutView: layout, LinkVisit: visit, Script: script, MaxNoteLength: delivery.MaxNoteLength})
}

// RenderVisitError returns the page for a visit that failed with message.
func RenderVisitError(locale apitypes.Locale, message apperror.Message) ([]byte, error) {
	return renderError(confirmationPage, newConfirmationLayout(locale), message)
}

func newConfirmationLayout(locale apitypes.Locale) layoutView {
	return layoutView{Locale: locale, TitleID: "link_title", DescriptionID: "link_description"}
}
