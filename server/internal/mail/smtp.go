package mail

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/go-mail/mail/v2"

	"gearproof/server/internal/config"
	"gearproof/server/internal/model"
)

// Sender hands one message to a mail server.
type Sender func(message model.QueuedMail) error

// NewSMTPSender returns a Sender for smtp://host:port, which requires STARTTLS except on
// loopback, or for smtps://host:port, which uses implicit TLS. Both accept user:password@.
func NewSMTPSender(smtpURL, from string) (Sender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error is omitted because it quotes the password.
		return nil, errors.New("SMTP_URL is not a URL")
	}
	port, err := strconv.Atoi(parsed.Port())
	if err != nil {
		return nil, fmt.Errorf("parse port of SMTP_URL: %w", err)
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	password, _ := parsed.User.Password()
	dialer := gomail.NewDialer(parsed.Hostname(), port, parsed.User.Username(), password)
	dialer.SSL = parsed.Scheme == "smtps"
	dialer.RetryFailure = false
	dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	if config.IsLoopbackHost(parsed.Hostname()) {
		dialer.StartTLSPolicy = gomail.NoStartTLS
	}

	return func(queued model.QueuedMail) error {
		message := gomail.NewMessage()
		message.SetAddressHeader("From", fromAddress.Address, fromAddress.Name)
		message.SetAddressHeader("To", queued.Recipient, "")
		message.SetHeader("Subject", queued.Subject)
		// A stable id lets the recipient's server drop the duplicate of a retried message.
		message.SetHeader("Message-ID", "<"+queued.ID+"@gearproof>")
		message.SetBody("text/plain", queued.TextBody)
		message.AddAlternative("text/html", queued.HTMLBody)
		return dialer.DialAndSend(message)
	}, nil
}
