// Package filestore keeps immutable files, named by company and SHA-256.
package filestore

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"gearproof/server/internal/model"
)

// Store is a directory that all replicas share.
type Store struct {
	directory string
}

// Open creates directory when it is missing and returns its store.
func Open(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create files directory: %w", err)
	}
	return &Store{directory: filepath.Clean(directory)}, nil
}

// WriteFile stores content and returns its SHA-256 in hexadecimal. The file is durable on
// return, so call it before the transaction that refers to it. Equal content is stored once.
// The periodic cleanup removes every file that its query for references does not return.
func (s *Store) WriteFile(companyID string, content []byte) (string, error) {
	hash := model.HashBytes(content)
	path := s.getPath(companyID, hash)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return "", fmt.Errorf("create directory of file %s: %w", hash, err)
	}
	// A new modification time keeps an existing file out of ListFiles while it is about to be used.
	if err := os.Chtimes(path, time.Time{}, time.Now()); err != nil {
		if err := writeAtomically(path, content); err != nil {
			return "", fmt.Errorf("write file %s: %w", hash, err)
		}
	}
	// A concurrent writer may have created the file or its parents without having synced them yet.
	prefixDirectory := filepath.Dir(path)
	for _, directory := range []string{prefixDirectory, filepath.Dir(prefixDirectory), s.directory} {
		if err := syncDirectory(directory); err != nil {
			return "", fmt.Errorf("sync directory of file %s: %w", hash, err)
		}
	}
	return hash, nil
}

// ReadFile returns the content for which WriteFile returned hash.
func (s *Store) ReadFile(companyID, hash string) ([]byte, error) {
	content, err := os.ReadFile(s.getPath(companyID, hash))
	if err != nil {
		return nil, fmt.Errorf("read file %s: %w", hash, err)
	}
	return content, nil
}

// OpenFile opens the file with hash for streaming. The caller closes it.
func (s *Store) OpenFile(companyID, hash string) (*os.File, error) {
	file, err := os.Open(s.getPath(companyID, hash))
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", hash, err)
	}
	return file, nil
}

// CheckExists returns an error unless the file with hash is stored.
func (s *Store) CheckExists(companyID, hash string) error {
	if _, err := os.Stat(s.getPath(companyID, hash)); err != nil {
		return fmt.Errorf("find file %s: %w", hash, err)
	}
	return nil
}

// CheckWritable returns an error when no file can be created in the store.
func (s *Store) CheckWritable() error {
	file, err := os.CreateTemp(s.directory, ".probe-*")
	if err != nil {
		return fmt.Errorf("create probe file: %w", err)
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

func (s *Store) getPath(companyID, hash string) string {
	return filepath.Join(s.directory, companyID, hash[:2], hash)
}

func writeAtomically(path string, content []byte) error {
	file, err := os.CreateTemp(filepath.Dir(path), ".partial-*")
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
