// Package mail renders e-mail, queues it in the database and sends it over SMTP with retry.
package mail

import (
	"embed"
	"fmt"
	"html/template"
	netmail "net/mail"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/i18n"
	"gearproof/server/internal/model"
)

//go:embed layout.html
var layoutFiles embed.FS

var layout = template.Must(template.ParseFS(layoutFiles, "layout.html"))

// Message is an e-mail to one recipient.
type Message struct {
	Recipient string
	Locale    apitypes.Locale
	// Kind selects the texts mail_<Kind>_subject, mail_<Kind>_body and mail_<Kind>_footer.
	Kind string
	Data map[string]any
	// Code is shown below the body when it is not empty.
	Code string
	// Sections follow the body.
	Sections []Section
	// ExpiresAt is when the message becomes useless and is deleted unsent.
	ExpiresAt time.Time
}

type content struct {
	Locale                      apitypes.Locale
	Subject, Body, Code, Footer string
	Sections                    []Section
}

// NormalizeAddress returns text as a trimmed, lowercase address, or a 422 error at fieldPath.
func NormalizeAddress(fieldPath, text string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(text))
	parsed, err := netmail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") {
		return "", apperror.InvalidField(fieldPath, "invalid_email")
	}
	return address, nil
}

// Enqueue stores message through db, so it is sent only if the caller's transaction commits.
func Enqueue(db *gorm.DB, now time.Time, message Message) error {
	translatePart := func(part string) string {
		return i18n.Translate(message.Locale, "mail_"+message.Kind+"_"+part, message.Data)
	}
	texts := content{
		Locale:   message.Locale,
		Subject:  collapseWhitespace(translatePart("subject")),
		Body:     translatePart("body"),
		Code:     message.Code,
		Sections: message.Sections,
		Footer:   translatePart("footer"),
	}
	var htmlBody strings.Builder
	if err := layout.Execute(&htmlBody, texts); err != nil {
		return fmt.Errorf("render mail %s: %w", message.Kind, err)
	}
	paragraphs := []string{texts.Body}
	if texts.Code != "" {
		paragraphs = append(paragraphs, texts.Code)
	}
	for _, section := range texts.Sections {
		paragraphs = append(paragraphs, section.renderText())
	}
	paragraphs = append(paragraphs, texts.Footer, "Gearproof")

	err := db.Create(&model.QueuedMail{
		ID: model.NewID(), Recipient: message.Recipient, Subject: texts.Subject,
		TextBody: strings.Join(paragraphs, "\n\n") + "\n", HTMLBody: htmlBody.String(),
		NextAttemptAt: now, ExpiresAt: message.ExpiresAt,
	}).Error
	if err != nil {
		return fmt.Errorf("queue mail %s: %w", message.Kind, err)
	}
	return nil
}
