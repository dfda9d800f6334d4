// Package i18n translates the texts that users read. Each feature has one file per language,
// messages/<feature>.<locale>.json, and message ids are unique across features.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"gearproof/server/internal/apitypes"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	bundle = mustLoadBundle()
	// locales and the tags of matcher have the same order. The first is the default.
	locales = []apitypes.Locale{apitypes.LocaleEn, apitypes.LocalePtBR}
	matcher = language.NewMatcher([]language.Tag{language.English, language.BrazilianPortuguese})
)

func mustLoadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(fmt.Errorf("list message files: %w", err))
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return loaded
}

// MatchLocale returns the supported locale that best fits an Accept-Language header.
func MatchLocale(acceptLanguage string) apitypes.Locale {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return locales[index]
}

// Translate returns the text of messageID with its {{.Placeholder}} values taken from data.
// An unknown messageID is logged and returned as it is.
func Translate(locale apitypes.Locale, messageID string, data map[string]any) string {
	localizer := goi18n.NewLocalizer(bundle, string(locale))
	text, err := localizer.Localize(&goi18n.LocalizeConfig{MessageID: messageID, TemplateData: data})
	if err != nil {
		slog.Error("translate message", "messageId", messageID, "locale", locale, "error", err)
		return messageID
	}
	return text
}
