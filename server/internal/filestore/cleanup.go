package filestore

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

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

// DeleteFiles deletes files. One that another replica already deleted is not an error.
func DeleteFiles(files []File) error {
	var failures []error
	for _, file := range files {
		failures = append(failures, ignoreNotExist(os.Remove(file.path)))
	}
	return errors.Join(failures...)
}

func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
