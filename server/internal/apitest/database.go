// Package apitest runs the real HTTP application on a real database for tests.
//
// A test package calls RunTests from TestMain. Each test calls NewServer, which marks it as
// parallel, and works in companies of its own.
package apitest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"gorm.io/gorm"

	"gearproof/server/internal/database"
)

const defaultDatabaseURL = "mysql://root@127.0.0.1:3306/gearproof_dev"

var (
	sharedDB          *gorm.DB
	sharedDatabaseURL string
)

// RunTests creates and migrates a database on the server of DATABASE_URL, runs the tests of the
// package on it, drops it and exits.
func RunTests(m *testing.M) {
	exitCode := 1
	if err := runWithDatabase(func() { exitCode = m.Run() }); err != nil {
		slog.Error("the tests need a MySQL or MariaDB server at DATABASE_URL", "error", err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

// GetDatabaseURL returns the URL of the database that RunTests created.
func GetDatabaseURL() string {
	return sharedDatabaseURL
}

func runWithDatabase(run func()) (err error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/"
	serverDB, err := database.Open(databaseURL.String())
	if err != nil {
		return err
	}
	name := "gearproof_test_" + strings.ToLower(rand.Text())
	if err := serverDB.Exec("CREATE DATABASE " + name).Error; err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	defer func() { err = errors.Join(err, serverDB.Exec("DROP DATABASE "+name).Error, database.Close(serverDB)) }()

	databaseURL.Path = "/" + name
	sharedDatabaseURL = databaseURL.String()
	if sharedDB, err = database.Open(sharedDatabaseURL); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(sharedDB)) }()
	if err := database.Migrate(context.Background(), sharedDB); err != nil {
		return err
	}
	run()
	return nil
}
