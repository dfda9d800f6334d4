package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitest"
	"gearproof/server/internal/database"
	"gearproof/server/internal/model"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

const companyTablesSQL = "SELECT table_name FROM information_schema.columns WHERE table_schema = DATABASE() AND column_name = 'company_id'"

func TestSchema_KeysOfCompanyTablesStartWithCompanyID(t *testing.T) {
	var violations []string

	err := apitest.NewServer(t).DB.Raw(`
		SELECT CONCAT(table_name, '.', constraint_name) FROM information_schema.key_column_usage
		WHERE table_schema = DATABASE() AND ordinal_position = 1 AND column_name <> 'company_id'
			AND (referenced_table_name IN (` + companyTablesSQL + `)
				OR (referenced_table_name IS NULL AND table_name IN (` + companyTablesSQL + `)))`).Scan(&violations).Error

	require.NoError(t, err)
	assert.Empty(t, violations)
}

func TestSchema_RefusesReferenceToAnotherCompany(t *testing.T) {
	server := apitest.NewServer(t)
	company, otherCompany := server.CreateCompany(), server.CreateCompany()
	company.CreateEmployee("João")
	otherEmployee := otherCompany.CreateEmployee("Maria")

	for statement, foreignID := range map[string]string{
		"UPDATE employees SET unit_id = ? WHERE company_id = ?":       otherCompany.UnitID,
		"UPDATE memberships SET employee_id = ? WHERE company_id = ?": otherEmployee.ID,
	} {
		assert.ErrorContains(t, server.DB.Exec(statement, foreignID, company.ID).Error, "foreign key constraint fails")
	}
}

func TestMigrate_IsRepeatable(t *testing.T) {
	db := apitest.NewServer(t).DB

	require.NoError(t, database.Migrate(t.Context(), db))

	hasPending, err := database.HasPendingMigrations(t.Context(), db)
	require.NoError(t, err)
	assert.False(t, hasPending)
}

func TestOpen_OmitsPasswordFromError(t *testing.T) {
	_, err := database.Open("mysql://root:secret%zz@127.0.0.1/name")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestDecodeKeyset_RejectsMalformedCursor(t *testing.T) {
	for _, cursor := range []string{
		"", "%", database.EncodeCursor("text"),
		database.EncodeCursor(database.Keyset[string]{ID: "é"}), database.EncodeCursor(database.Keyset[int]{ID: model.NewID()}),
	} {
		_, err := database.DecodeKeyset[string](cursor)
		assert.EqualError(t, err, "invalid_cursor", "cursor %q", cursor)
	}
}
