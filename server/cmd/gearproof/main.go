// Command gearproof is the Gearproof server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/config"
	"gearproof/server/internal/dailyjob"
	"gearproof/server/internal/database"
)

const usage = `Usage: gearproof <command>

Commands:
  serve           serve the API, send queued mail and run the daily job
  migrate         apply the pending schema migrations
  create-user     create an account: --email ADDRESS --name NAME [--locale en|pt-BR],
                  with the password on standard input
  run-daily-job   run the daily job for every company now
  verify-audit-log
                  check records and files against the audit log: [--company ID]

Settings come from the environment; see docs/deployment.md.
`

const usageExitCode = 2

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":            serve,
	"migrate":          migrate,
	"create-user":      createUser,
	"run-daily-job":    runDailyJob,
	"verify-audit-log": verifyAuditLog,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(usageExitCode)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "gearproof %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

func migrate(ctx context.Context, arguments []string) error {
	return runWithDatabase(arguments, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
}

func runDailyJob(ctx context.Context, arguments []string) error {
	return runWithDatabase(arguments, func(db *gorm.DB) error {
		job := dailyjob.Service{DB: db, Clock: time.Now}
		return job.RunAll(ctx)
	})
}

// runWithDatabase runs a command on DATABASE_URL, unless it was given unparsedArguments.
func runWithDatabase(unparsedArguments []string, run func(db *gorm.DB) error) error {
	if len(unparsedArguments) > 0 {
		return fmt.Errorf("unexpected argument %q", unparsedArguments[0])
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
