package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/config"
)

func TestLoadServer(t *testing.T) {
	type environment = map[string]string
	for name, testCase := range map[string]struct {
		overrides     environment
		expectedError string
	}{
		"defaults":                {nil, ""},
		"public with TLS":         {environment{"HTTP_ADDR": ":443", "TLS_CERT_FILE": "cert.pem", "TLS_KEY_FILE": "key.pem"}, ""},
		"public behind proxy":     {environment{"HTTP_ADDR": ":8080", "TRUSTED_PROXIES": "192.0.2.0/24,192.0.2.1"}, ""},
		"public plain HTTP":       {environment{"HTTP_ADDR": ":8080"}, "is not a loopback address"},
		"certificate without key": {environment{"TLS_CERT_FILE": "cert.pem"}, "must be set together"},
		"missing secret":          {environment{"JWT_SECRET": ""}, "JWT_SECRET"},
		"short secret":            {environment{"JWT_SECRET": strings.Repeat("s", 31)}, "JWT_SECRET has 31 bytes"},
		"proxy host name":         {environment{"TRUSTED_PROXIES": "proxy"}, "TRUSTED_PROXIES"},
		"SMTP without port":       {environment{"SMTP_URL": "smtp://localhost"}, "SMTP_URL"},
		"missing public URL":      {environment{"PUBLIC_URL": ""}, "PUBLIC_URL"},
		"public URL with path":    {environment{"PUBLIC_URL": "https://example.com/api"}, "PUBLIC_URL must have the form"},
		"public URL without TLS":  {environment{"PUBLIC_URL": "http://example.com"}, "must use https"},
		"loopback public URL":     {environment{"PUBLIC_URL": "http://127.0.0.1:8080"}, ""},
		"invalid sender":          {environment{"MAIL_FROM": "Gearproof"}, "MAIL_FROM"},
	} {
		t.Run(name, func(t *testing.T) {
			variables := environment{
				"DATABASE_URL": "mysql://localhost/name", "JWT_SECRET": strings.Repeat("s", 32), "FILES_DIR": "files",
				"SMTP_URL": "smtp://localhost:25", "MAIL_FROM": "Gearproof <mail@example.com>",
				"HTTP_ADDR": "", "TLS_CERT_FILE": "", "TLS_KEY_FILE": "", "TRUSTED_PROXIES": "", "PUBLIC_URL": "https://example.com/",
			}
			maps.Copy(variables, testCase.overrides)
			for key, value := range variables {
				t.Setenv(key, value)
			}

			_, err := config.LoadServer()

			if testCase.expectedError == "" {
				assert.NoError(t, err)
			} else {
				assert.ErrorContains(t, err, testCase.expectedError)
			}
		})
	}
}
