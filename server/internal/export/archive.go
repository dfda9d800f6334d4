package export

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"strings"
	"time"
)

// archive writes a ZIP and the manifest of its files.
type archive struct {
	writer *zip.Writer
	// modifiedAt is in the company's time zone, since a ZIP stores local time.
	modifiedAt time.Time
	manifest   bytes.Buffer
	// usedPaths is lower-cased, because common file systems ignore case.
	usedPaths map[string]bool
}

func newArchive(output io.Writer, modifiedAt time.Time) *archive {
	return &archive{writer: zip.NewWriter(output), modifiedAt: modifiedAt, usedPaths: map[string]bool{}}
}

// addFile adds the output of write as stem+extension, with a number after stem when that path is
// in use. Users' text in stem must have passed through sanitizeFileName.
func (a *archive) addFile(stem, extension string, write func(output io.Writer) error) error {
	path := stem + extension
	for number := 2; a.usedPaths[strings.ToLower(path)]; number++ {
		path = fmt.Sprintf("%s (%d)%s", stem, number, extension)
	}
	a.usedPaths[strings.ToLower(path)] = true

	// PDF, XLSX and image files are already compressed.
	method := zip.Store
	if extension == ".txt" || extension == ".jsonl" {
		method = zip.Deflate
	}
	entry, err := a.writer.CreateHeader(&zip.FileHeader{Name: path, Method: method, Modified: a.modifiedAt})
	if err != nil {
		// The path is omitted because it may hold a person's name.
		return fmt.Errorf("create ZIP entry: %w", err)
	}
	hash := sha256.New()
	if err := write(io.MultiWriter(entry, hash)); err != nil {
		return err
	}
	fmt.Fprintf(&a.manifest, "%x  %s\n", hash.Sum(nil), path)
	return nil
}

func (a *archive) addBytes(stem, extension string, content []byte) error {
	return a.addFile(stem, extension, func(output io.Writer) error {
		_, err := output.Write(content)
		return err
	})
}

// finish adds the manifest, in the format of sha256sum, and ends the ZIP.
func (a *archive) finish(manifestStem string) error {
	if err := a.addBytes(manifestStem, ".txt", a.manifest.Bytes()); err != nil {
		return fmt.Errorf("write manifest: %w", err)
	}
	if err := a.writer.Close(); err != nil {
		return fmt.Errorf("close ZIP: %w", err)
	}
	return nil
}
