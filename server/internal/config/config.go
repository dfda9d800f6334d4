// Package config reads and validates the settings in the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretByteCount = 32

// Database holds the setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Files holds the setting of the commands that read stored files.
type Files struct {
	FilesDir string `env:"FILES_DIR,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database

	HTTPAddr       string   `env:"HTTP_ADDR"       envDefault:"127.0.0.1:8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	FilesDir       string   `env:"FILES_DIR,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM,notEmpty"`
	TLSCertFile    string   `env:"TLS_CERT_FILE"`
	TLSKeyFile     string   `env:"TLS_KEY_FILE"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SignupEnabled  bool     `env:"SIGNUP_ENABLED"  envDefault:"true"`
}

// LoadDatabase reads DATABASE_URL.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadFiles reads FILES_DIR.
func LoadFiles() (Files, error) {
	return env.ParseAs[Files]()
}

// LoadServer reads the settings of the serve command and reports every invalid one.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return settings, err
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, errors.Join(
		settings.validateSecret(), settings.validateTransport(), settings.validateProxies(), settings.validateMail(),
		settings.validatePublicURL())
}

// IsLoopbackHost reports whether host is localhost or a loopback address.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}

func (s Server) validateSecret() error {
	if len(s.JWTSecret) < minJWTSecretByteCount {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(s.JWTSecret), minJWTSecretByteCount)
	}
	return nil
}

func (s Server) validateTransport() error {
	host, _, err := net.SplitHostPort(s.HTTPAddr)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR must have the form host:port: %w", err)
	}
	if (s.TLSCertFile == "") != (s.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if s.TLSCertFile == "" && len(s.TrustedProxies) == 0 && !IsLoopbackHost(host) {
		return fmt.Errorf("HTTP_ADDR %q is not a loopback address: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES", s.HTTPAddr)
	}
	return nil
}

// validatePublicURL requires TLS outside loopback, because a confirmation link holds a secret.
func (s Server) validatePublicURL() error {
	parsed, err := url.Parse(s.PublicURL)
	if err != nil || parsed.Hostname() == "" || s.PublicURL != parsed.Scheme+"://"+parsed.Host {
		return errors.New("PUBLIC_URL must have the form https://host or https://host:port")
	}
	if parsed.Scheme != "https" && (parsed.Scheme != "http" || !IsLoopbackHost(parsed.Hostname())) {
		return fmt.Errorf("PUBLIC_URL %q must use https unless its host is a loopback address", s.PublicURL)
	}
	return nil
}

func (s Server) validateProxies() error {
	for _, proxy := range s.TrustedProxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is not an IP address or a CIDR range", proxy)
		}
	}
	return nil
}

func (s Server) validateMail() error {
	parsed, err := url.Parse(s.SMTPURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") || parsed.Hostname() == "" || parsed.Port() == "" {
		return errors.New("SMTP_URL must have the form smtp://host:port or smtps://user:password@host:port")
	}
	if _, err := mail.ParseAddress(s.MailFrom); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", s.MailFrom, err)
	}
	return nil
}
