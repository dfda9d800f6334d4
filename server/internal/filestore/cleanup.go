package filestore

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

const quarantineDirectory = "quarantine"

// File is a stored file, or the partial file of an interrupted write.
type File struct {
	path string
}

// ListFiles returns the files of a company that were last written before writtenBefore, by name.
// The name of a stored file is its hash.
func (s *Store) ListFiles(companyID string, writtenBefore time.Time) (map[string]File, error) {
	filesByName := map[string]File{}
	err := filepath.Walk(filepath.Join(s.directory, companyID), func(path string, info fs.FileInfo, err error) error {
		if err == nil && !info.IsDir() && info.ModTime().Before(writtenBefore) {
			filesByName[info.Name()] = File{path: path}
		}
		return ignoreNotExist(err)
	})
	if err != nil {
		return nil, fmt.Errorf("list files: %w", err)
	}
	return filesByName, nil
}

// QuarantineFiles moves files to the same relative paths under the quarantine directory. A database
// that is being restored, or that is older than the files, makes files that are in use look
// unreferenced, so they are not deleted at once. One that another replica already moved is not an error.
func (s *Store) QuarantineFiles(files []File) error {
	var failures []error
	for _, file := range files {
		failures = append(failures, ignoreNotExist(s.quarantineFile(file)))
	}
	return errors.Join(failures...)
}

func (s *Store) quarantineFile(file File) error {
	relativePath, err := filepath.Rel(s.directory, file.path)
	if err != nil {
		return err
	}
	destination := filepath.Join(s.directory, quarantineDirectory, relativePath)
	if err := os.MkdirAll(filepath.Dir(destination), 0o700); err != nil {
		return err
	}
	// The modification time starts the quarantine period.
	if err := os.Chtimes(file.path, time.Time{}, time.Now()); err != nil {
		return err
	}
	return os.Rename(file.path, destination)
}

// DeleteQuarantinedFiles deletes the files of a company that were quarantined before quarantinedBefore.
func (s *Store) DeleteQuarantinedFiles(companyID string, quarantinedBefore time.Time) error {
	files, err := s.ListFiles(filepath.Join(quarantineDirectory, companyID), quarantinedBefore)
	for _, file := range files {
		err = errors.Join(err, ignoreNotExist(os.Remove(file.path)))
	}
	return err
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
