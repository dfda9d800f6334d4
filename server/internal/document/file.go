package document

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"unicode"

	"gearproof/server/internal/apperror"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

const (
	// MaxFileByteCount is the size limit of one version.
	MaxFileByteCount = 20 << 20
	// maxFileNameRuneCount keeps a name of 4-byte characters under the 255 bytes of a file system.
	maxFileNameRuneCount = 60
)

// Download is the open file of one version. The caller closes Content.
type Download struct {
	FileName    string
	ContentType string
	ByteCount   int
	Content     io.ReadCloser
}

// NewTooLargeError returns the 413 error for a file over MaxFileByteCount.
func NewTooLargeError() *apperror.Error {
	return apperror.New(http.StatusRequestEntityTooLarge, "document_too_large").AtField("file")
}

// OpenDownload opens one version of a document, or returns a 404 error.
func (s *Service) OpenDownload(ctx context.Context, actor model.Actor, documentID, versionID string) (Download, error) {
	if err := actor.RequireStaff(); err != nil {
		return Download{}, err
	}
	db := s.DB.WithContext(ctx)
	document, err := database.GetCompanyRow[model.Document](db, actor.CompanyID, documentID, apperror.NotFound())
	if err != nil {
		return Download{}, err
	}
	version, err := database.GetCompanyRow[model.DocumentVersion](
		db.Where("document_id = ?", documentID), actor.CompanyID, versionID, apperror.NotFound())
	if err != nil {
		return Download{}, err
	}
	file, err := s.Files.OpenFile(actor.CompanyID, version.FileHash)
	if err != nil {
		return Download{}, err
	}
	return Download{
		FileName: buildFileName(document.Title, version), ContentType: version.ContentType, ByteCount: version.ByteCount, Content: file,
	}, nil
}

// buildFileName keeps only the letters and digits of title, so that it cannot add a path or an extension.
func buildFileName(title string, version model.DocumentVersion) string {
	words := strings.FieldsFunc(title, func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark)
	})
	baseName := cmp.Or(strings.Join(words, "-"), "document")
	return fmt.Sprintf("%.*s-v%d%s", maxFileNameRuneCount, baseName, version.Number, version.GetExtension())
}

// storeFile validates content and writes it to the file store. It returns a version that has only
// its company and the fields that describe the file.
func (s *Service) storeFile(companyID string, content []byte) (model.DocumentVersion, error) {
	version := model.DocumentVersion{CompanyID: companyID, ContentType: http.DetectContentType(content), ByteCount: len(content)}
	switch {
	case len(content) == 0:
		return version, apperror.InvalidField("file", "document_empty")
	case len(content) > MaxFileByteCount:
		return version, NewTooLargeError()
	case version.GetExtension() == "":
		return version, apperror.InvalidField("file", "document_type_unsupported")
	}
	var err error
	version.FileHash, err = s.Files.WriteFile(companyID, content)
	return version, err
}
