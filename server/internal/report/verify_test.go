package report_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"gearproof/server/internal/model"
	"gearproof/server/internal/pdftest"
)

var verificationPathPattern = regexp.MustCompile(`/verify/\w+`)

func (f fixture) getVerificationPage(content []byte) string {
	response := f.server.NewAnonymousClient().Get(verificationPathPattern.FindString(pdftest.ReadText(f.t, content)))
	response.RequireStatus(http.StatusOK)
	return string(response.Body)
}

func TestVerificationPage_ShowsIssuerAndHashWithoutPersonalData(t *testing.T) {
	f := newFixture(t)
	content := f.downloadPDF(f.getPpeFilePath())
	f.createSignedDelivery()

	page := f.getVerificationPage(content)

	for _, expected := range []string{"still holds the entry", "Acme Metal", "1 Mar 2027, 22:30", model.HashBytes(content)} {
		assert.Contains(t, page, expected)
	}
	for _, personalData := range []string{"Silva", "Ana Admin", f.employee.ID, f.employee.RegistrationNo} {
		assert.NotContains(t, page, personalData)
	}
}

func TestVerificationPage_ReportsChangedHead(t *testing.T) {
	for name, statement := range map[string]string{
		"edited payload": "UPDATE audit_entries SET payload = '{\"a\":1}' WHERE company_id = ? ORDER BY sequence DESC LIMIT 1",
		"edited hash":    "UPDATE audit_entries SET hash = REPEAT('0', 64) WHERE company_id = ? ORDER BY sequence DESC LIMIT 1",
		"deleted entry":  "DELETE FROM audit_entries WHERE company_id = ? ORDER BY sequence DESC LIMIT 1",
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			content := f.downloadPDF(f.getPpeFilePath())

			f.executeSQL(statement)

			assert.Contains(t, f.getVerificationPage(content), "The audit log no longer matches")
		})
	}
}

func TestVerificationPage_AnswersNotFoundForUnknownCode(t *testing.T) {
	client := newFixture(t).server.NewAnonymousClient()
	for _, code := range []string{"AAAAAAAAAAAAAAAAAAAAAAAAAA", "%C3%A7"} {
		response := client.Get("/verify/" + code)

		response.RequireStatus(http.StatusNotFound)
		assert.Contains(t, string(response.Body), "Document not found")
	}
}

func TestVerificationPage_ThrottlesNetwork(t *testing.T) {
	client := newFixture(t).server.NewAnonymousClient()
	for range 120 {
		client.Get("/verify/UNKNOWN").RequireStatus(http.StatusNotFound)
	}

	client.Get("/verify/UNKNOWN").RequireStatus(http.StatusTooManyRequests)
}

func TestVerificationPage_ServesFontWithoutAccount(t *testing.T) {
	response := newFixture(t).server.NewAnonymousClient().Get("/fonts/Inter-Regular.ttf")

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "font/ttf", response.Header.Get("Content-Type"))
}
