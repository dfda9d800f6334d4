package filestore_test

import (
	"io/fs"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/filestore"
)

const abcHash = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"

func TestWriteFile_StoresConcurrentEqualContentOnce(t *testing.T) {
	directory := t.TempDir()
	store, err := filestore.Open(directory)
	require.NoError(t, err)

	var writers sync.WaitGroup
	for range 10 {
		writers.Go(func() {
			hash, err := store.WriteFile("company", []byte("abc"))
			assert.NoError(t, err)
			assert.Equal(t, abcHash, hash)
		})
	}
	writers.Wait()

	paths, err := filepath.Glob(filepath.Join(directory, "*", "*", "*"))
	require.NoError(t, err)
	assert.Equal(t, []string{filepath.Join(directory, "company", "ba", abcHash)}, paths)
}

func TestReadFile_ReadsOnlyWithinCompany(t *testing.T) {
	store, err := filestore.Open(t.TempDir())
	require.NoError(t, err)
	_, err = store.WriteFile("company", []byte("abc"))
	require.NoError(t, err)

	content, err := store.ReadFile("company", abcHash)
	require.NoError(t, err)
	assert.Equal(t, "abc", string(content))
	_, err = store.ReadFile("other", abcHash)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}
