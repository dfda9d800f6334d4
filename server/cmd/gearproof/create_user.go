package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"maps"
	"os"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"gearproof/server/internal/account"
	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/apperror"
	"gearproof/server/internal/i18n"
)

// createUser reads the password from standard input, since arguments are visible to other processes.
func createUser(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("create-user", flag.ExitOnError)
	email := flags.String("email", "", "e-mail address of the account")
	name := flags.String("name", "", "full name of the user")
	locale := flags.String("locale", string(apitypes.LocaleEn), "language of the user's mail: en or pt-BR")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	input := account.UserInput{Email: *email, Name: *name, Locale: apitypes.Locale(*locale)}
	if input.Email == "" || input.Name == "" || !input.Locale.Valid() {
		return errors.New("--email and --name are required, and --locale must be en or pt-BR")
	}
	scanner := bufio.NewScanner(os.Stdin)
	if !scanner.Scan() {
		return errors.Join(errors.New("expected the password on standard input"), scanner.Err())
	}
	input.Password = scanner.Text()

	return runWithDatabase(flags.Args(), func(db *gorm.DB) error {
		user, err := account.CreateUser(ctx, db, time.Now(), account.DefaultBcryptCost, input)
		if refusal, ok := errors.AsType[*apperror.Error](err); ok {
			fieldPaths := strings.Join(slices.Sorted(maps.Keys(refusal.Fields)), ", ")
			return fmt.Errorf("%s: %s", fieldPaths, i18n.Translate(apitypes.LocaleEn, refusal.Message.ID, refusal.Message.Data))
		}
		if err != nil {
			return err
		}
		fmt.Println(user.ID)
		return nil
	})
}
