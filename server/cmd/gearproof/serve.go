package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/account"
	"gearproof/server/internal/config"
	"gearproof/server/internal/dailyjob"
	"gearproof/server/internal/database"
	"gearproof/server/internal/export"
	"gearproof/server/internal/filecleanup"
	"gearproof/server/internal/filestore"
	"gearproof/server/internal/httpapi"
	"gearproof/server/internal/mail"
	"gearproof/server/internal/notification"
)

const (
	rowCleanupInterval  = time.Hour
	fileCleanupInterval = 24 * time.Hour
	// minUnreferencedFileAge far exceeds the time between writing a file and committing its row.
	minUnreferencedFileAge = time.Hour
)

func serve(ctx context.Context, arguments []string) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	return runWithDatabase(arguments, func(db *gorm.DB) error { return runServer(ctx, settings, db) })
}

// runServer returns after ctx is cancelled and the requests and background work in progress have ended.
func runServer(ctx context.Context, settings config.Server, db *gorm.DB) error {
	hasPendingMigrations, err := database.HasPendingMigrations(ctx, db)
	if err != nil {
		return err
	}
	if hasPendingMigrations {
		return errors.New("the database schema is out of date: run `gearproof migrate`")
	}
	files, err := filestore.Open(settings.FilesDir)
	if err != nil {
		return err
	}
	sendMail, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithCancel(ctx)
	var workers sync.WaitGroup
	defer workers.Wait()
	defer cancel()
	workers.Go(func() { mail.Worker{DB: db, Clock: time.Now, Send: sendMail}.Run(ctx) })
	dailyJob := dailyjob.Service{DB: db, Clock: time.Now}
	workers.Go(func() { dailyJob.RunScheduler(ctx) })
	workers.Go(func() {
		runPeriodically(ctx, "delete expired rows", rowCleanupInterval, func() error {
			return errors.Join(account.DeleteExpiredRows(ctx, db, time.Now()), notification.DeleteExpiredRows(ctx, db, time.Now()))
		})
	})
	fileCleanup := filecleanup.Service{DB: db, Clock: time.Now, Files: files}
	workers.Go(func() {
		runPeriodically(ctx, "delete unreferenced files", fileCleanupInterval,
			func() error { return fileCleanup.DeleteUnreferencedFiles(ctx, time.Now().Add(-minUnreferencedFileAge)) })
	})
	exports := export.Service{DB: db, Clock: time.Now, Files: files, PublicURL: settings.PublicURL}
	workers.Go(func() { exports.RunWorker(ctx) })
	workers.Go(func() {
		runPeriodically(ctx, "delete expired exports", rowCleanupInterval, func() error { return exports.DeleteExpiredFiles(ctx) })
	})

	slog.Info("listening", "address", listener.Addr().String(), "tls", settings.TLSCertFile != "")
	return httpapi.Serve(ctx, listener, httpapi.Dependencies{
		DB: db, Clock: time.Now, Files: files, Logger: slog.Default(), TrustedProxies: settings.TrustedProxies,
		PublicURL: settings.PublicURL,
		Account: account.Settings{
			Secret: []byte(settings.JWTSecret), BcryptCost: account.DefaultBcryptCost, SignupEnabled: settings.SignupEnabled,
		},
	})
}

func openListener(settings config.Server) (net.Listener, error) {
	if settings.TLSCertFile == "" {
		return net.Listen("tcp", settings.HTTPAddr)
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", settings.HTTPAddr, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12})
}

// runPeriodically runs task at once and after each interval, until ctx is cancelled.
func runPeriodically(ctx context.Context, taskName string, interval time.Duration, task func() error) {
	for ticks := time.Tick(interval); ; {
		if err := task(); err != nil && ctx.Err() == nil {
			slog.Error(taskName, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}
