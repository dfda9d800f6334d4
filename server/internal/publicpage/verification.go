package publicpage

import (
	"time"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/model"
	"gearproof/server/internal/report"
)

var verificationPage = mustParsePage("verification.html")

// verificationView is the data of verification.html.
type verificationView struct {
	layoutView

	Verdict  *notice
	Record   model.ReportVerification
	IssuedAt time.Time
}

// RenderVerification returns the page for result in the language of the visitor. A nil result is
// an unknown code.
func RenderVerification(locale apitypes.Locale, result *report.VerificationResult) ([]byte, error) {
	view := verificationView{layoutView: newVerificationLayout(locale)}
	if result == nil {
		view.Notice = view.newNotice("verify_not_found", appearance{Tone: "neutral", Icon: "search"})
		return renderPage(verificationPage, view)
	}
	view.Record, view.IssuedAt = result.Record, result.Record.IssuedAt.In(result.Location)
	view.Verdict = view.newNotice("verify_broken", appearance{Tone: "danger", Icon: "alert"})
	if result.IsHeadIntact {
		view.Verdict = view.newNotice("verify_intact", appearance{Tone: "success", Icon: "check"})
	}
	return renderPage(verificationPage, view)
}

// RenderVerificationError returns the page for a verification that failed with message.
func RenderVerificationError(locale apitypes.Locale, message apperror.Message) ([]byte, error) {
	return renderError(verificationPage, newVerificationLayout(locale), message)
}

func newVerificationLayout(locale apitypes.Locale) layoutView {
	return layoutView{Locale: locale, TitleID: "verify_title", DescriptionID: "verify_description"}
}
