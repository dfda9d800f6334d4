// Package confirmationpage renders the public page of a confirmation link as one self-contained
// HTML document.
package confirmationpage

import (
	"bytes"
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/delivery"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

var (
	//go:embed page.html
	templateText string
	//go:embed page.css
	stylesheet template.CSS
	//go:embed page.js
	script template.JS

	pageTemplate = template.Must(template.New("page").Parse(templateText))
)

// ContentSecurityPolicy allows only the page's own stylesheet and script, and requests to its origin.
var ContentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src %s; script-src %s; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	getHashSource(string(stylesheet)), getHashSource(string(script)))

// notice is the content of the page when there is nothing to answer.
type notice struct {
	Title, Message string
	appearance
}

// appearance names a CSS class and an icon of page.html.
type appearance struct{ Tone, Icon string }

var appearancesByState = map[delivery.LinkState]appearance{
	delivery.LinkConfirmed: {Tone: "success", Icon: "check"},
	delivery.LinkDisputed:  {Tone: "primary", Icon: "message"},
	delivery.LinkUsed:      {Tone: "neutral", Icon: "check"},
	delivery.LinkExpired:   {Tone: "warning", Icon: "clock"},
	delivery.LinkChanged:   {Tone: "warning", Icon: "pencil"},
	delivery.LinkVoided:    {Tone: "neutral", Icon: "cancel"},
	delivery.LinkNotFound:  {Tone: "neutral", Icon: "search"},
}

// view is the data of page.html.
type view struct {
	delivery.LinkVisit

	Notice        *notice
	Stylesheet    template.CSS
	Script        template.JS
	MaxNoteLength int
}

// Translate returns a message in the company's language. values fills its {{.Value}} placeholder.
func (v view) Translate(messageID string, values ...string) string {
	var data map[string]any
	if len(values) > 0 {
		data = map[string]any{"Value": values[0]}
	}
	return i18n.Translate(v.Company.Locale, messageID, data)
}

// FormatDeliveryDate returns the date of the delivery in the company's time zone.
func (v view) FormatDeliveryDate() string {
	return v.Delivery.DeliveredAt.In(v.Company.GetLocation()).Format(v.Translate("link_date_layout"))
}

// RenderVisit returns the page for visit.
func RenderVisit(visit delivery.LinkVisit) ([]byte, error) {
	data := view{LinkVisit: visit}
	if visit.State != delivery.LinkOpen {
		prefix := "link_" + string(visit.State)
		data.Notice = &notice{
			Title: data.Translate(prefix + "_title"), Message: data.Translate(prefix + "_message"),
			appearance: appearancesByState[visit.State],
		}
	}
	return renderView(data)
}

// RenderError returns the page for a visit that failed with message.
func RenderError(locale apitypes.Locale, message apperror.Message) ([]byte, error) {
	data := view{LinkVisit: delivery.LinkVisit{Company: model.Company{Locale: locale}}}
	data.Notice = &notice{
		Title: data.Translate("link_error_title"), Message: i18n.Translate(locale, message.ID, message.Data),
		appearance: appearance{Tone: "warning", Icon: "alert"},
	}
	return renderView(data)
}

func renderView(data view) ([]byte, error) {
	data.Stylesheet, data.Script, data.MaxNoteLength = stylesheet, script, delivery.MaxNoteLength
	var page bytes.Buffer
	if err := pageTemplate.Execute(&page, data); err != nil {
		return nil, fmt.Errorf("render confirmation page: %w", err)
	}
	return page.Bytes(), nil
}

func getHashSource(content string) string {
	sum := sha256.Sum256([]byte(content))
	return "'sha256-" + base64.StdEncoding.EncodeToString(sum[:]) + "'"
}
