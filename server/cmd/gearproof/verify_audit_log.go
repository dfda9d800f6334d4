package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/auditverification"
	"gearproof/server/internal/config"
	"gearproof/server/internal/filestore"
)

func verifyAuditLog(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("verify-audit-log", flag.ExitOnError)
	companyID := flags.String("company", "", "id of the company to verify (default: every company)")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	settings, err := config.LoadFiles()
	if err != nil {
		return err
	}
	// filestore.Open would create a mistyped directory, and every file would be reported as missing.
	if _, err := os.Stat(settings.FilesDir); err != nil {
		return errors.Join(errors.New("FILES_DIR must be an existing directory"), err)
	}
	files, err := filestore.Open(settings.FilesDir)
	if err != nil {
		return fmt.Errorf("open FILES_DIR: %w", err)
	}
	return runWithDatabase(flags.Args(), func(db *gorm.DB) error {
		verifier := auditverification.Service{DB: db, Clock: time.Now, Files: files, StepDuration: time.Minute}
		return verifier.VerifyCompanies(ctx, *companyID, os.Stdout)
	})
}
