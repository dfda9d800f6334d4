package filestore

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
)

const (
	// exportDirectory is outside every company's directory, so ListFiles never returns an export.
	exportDirectory = "exports"
	partialSuffix   = ".partial"
)

// WriteExport stores the output of write under name. The file is complete and durable when it
// gets that name, and nothing is left when write fails.
func (s *Store) WriteExport(name string, write func(output io.Writer) error) error {
	path := s.getExportPath(name)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create export directory: %w", err)
	}
	file, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create export %s: %w", name, err)
	}
	if err = write(file); err == nil {
		err = file.Sync()
	}
	if err = errors.Join(err, file.Close()); err == nil {
		err = errors.Join(os.Rename(file.Name(), path), syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
	}
	if err != nil {
		return fmt.Errorf("write export %s: %w", name, errors.Join(err, s.DeleteExport(name)))
	}
	return nil
}

// OpenExport opens a complete export. The caller closes it.
func (s *Store) OpenExport(name string) (*os.File, error) {
	file, err := os.Open(s.getExportPath(name))
	if err != nil {
		return nil, fmt.Errorf("open export %s: %w", name, err)
	}
	return file, nil
}

// ListExports returns the names of the complete and the partial exports.
func (s *Store) ListExports() ([]string, error) {
	entries, err := os.ReadDir(filepath.Join(s.directory, exportDirectory))
	if ignoreNotExist(err) != nil {
		return nil, fmt.Errorf("list exports: %w", err)
	}
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = strings.TrimSuffix(entry.Name(), partialSuffix)
	}
	return names, nil
}

// DeleteExport deletes a complete or partial export. One that does not exist is not an error.
func (s *Store) DeleteExport(name string) error {
	path := s.getExportPath(name)
	return errors.Join(ignoreNotExist(os.Remove(path+partialSuffix)), ignoreNotExist(os.Remove(path)))
}

func (s *Store) getExportPath(name string) string {
	return filepath.Join(s.directory, exportDirectory, name)
}
