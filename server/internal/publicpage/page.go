// Package publicpage renders the HTML pages that need no account: the confirmation of a delivery
// and the verification of a PDF.
package publicpage

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/pdf"
)

// FontPathPrefix is the path under which page.css requests the keys of FontsByFileName.
const FontPathPrefix = "/fonts/"

// FontsByFileName holds the TrueType fonts of the pages.
var FontsByFileName = map[string][]byte{"Inter-Regular.ttf": pdf.RegularFont, "Inter-SemiBold.ttf": pdf.SemiBoldFont}

var (
	//go:embed *.html
	templateFiles embed.FS
	//go:embed page.css
	pageStylesheet template.CSS
	//go:embed verification.css
	verificationStylesheet template.CSS
	//go:embed confirmation.js
	script template.JS

	stylesheet = pageStylesheet + verificationStylesheet
)

// ContentSecurityPolicy allows only the pages' own stylesheet and script, and requests to their origin.
var ContentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src %s; script-src %s; font-src 'self'; connect-src 'self'; "+
		"base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	getHashSource(string(stylesheet)), getHashSource(string(script)))

// notice is a titled message with an icon.
type notice struct {
	Title, Message string
	appearance
}

// appearance names a CSS class and an icon of layout.html.
type appearance struct{ Tone, Icon string }

// layoutView is the data of layout.html.
type layoutView struct {
	Locale                 apitypes.Locale
	TitleID, DescriptionID string
	CompanyName            string
	// Notice replaces the content of the page.
	Notice *notice
}

// Stylesheet returns the CSS whose hash is in ContentSecurityPolicy.
func (layoutView) Stylesheet() template.CSS {
	return stylesheet
}

// Translate returns a message in the page's language. values fills its {{.Value}} placeholder.
func (v layoutView) Translate(messageID string, values ...string) string {
	var data map[string]any
	if len(values) > 0 {
		data = map[string]any{"Value": values[0]}
	}
	return i18n.Translate(v.Locale, messageID, data)
}

// newNotice uses the messages <messagePrefix>_title and <messagePrefix>_message.
func (v layoutView) newNotice(messagePrefix string, appearance appearance) *notice {
	return &notice{Title: v.Translate(messagePrefix + "_title"), Message: v.Translate(messagePrefix + "_message"), appearance: appearance}
}

func renderError(page *template.Template, view layoutView, message apperror.Message) ([]byte, error) {
	view.Notice = &notice{
		Title: view.Translate("link_error_title"), Message: i18n.Translate(view.Locale, message.ID, message.Data),
		appearance: appearance{Tone: "warning", Icon: "alert"},
	}
	return renderPage(page, view)
}

func mustParsePage(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "layout.html", fileName))
}

func renderPage(page *template.Template, view any) ([]byte, error) {
	var content bytes.Buffer
	if err := page.Execute(&content, view); err != nil {
		return nil, fmt.Errorf("render page for %T: %w", view, err)
	}
	return content.Bytes(), nil
}

func getHashSource(content string) string {
	sum := sha256.Sum256([]byte(content))
	return "'sha256-" + base64.StdEncoding.EncodeToString(sum[:]) + "'"
}
