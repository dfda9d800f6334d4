package model_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gearproof/server/internal/apitypes"
	"gearproof/server/internal/civil"
	"gearproof/server/internal/model"
)

// sharedRules holds the cases that the app's implementation of the same rules must also pass.
type sharedRules struct {
	DueDate []struct {
		Name, TimeZone          string
		DeliveredAt             time.Time
		ReplaceIntervalDays     *int
		ProductExpiry, Expected *civil.Date
	}
	LineClosing []struct {
		Name                                string
		RemainingQuantity, ReturnedQuantity int
		IsReplacement                       bool
		Expected                            struct {
			RemainingQuantity int
			State             apitypes.LineState
		}
	}
	SearchNormalization []struct{ Name, Text, Expected string }
}

func loadSharedRules(t *testing.T) (rules sharedRules) {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/shared-rules.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &rules))
	return rules
}

func TestCalculateDueDate_PassesSharedCases(t *testing.T) {
	testCases := loadSharedRules(t).DueDate
	require.NotEmpty(t, testCases)
	for _, testCase := range testCases {
		location := model.Company{TimeZone: testCase.TimeZone}.GetLocation()
		actual := model.CalculateDueDate(testCase.DeliveredAt, location, testCase.ReplaceIntervalDays, testCase.ProductExpiry)
		assert.Equal(t, testCase.Expected, actual, testCase.Name)
	}
}

func TestApplyReturn_PassesSharedCases(t *testing.T) {
	testCases := loadSharedRules(t).LineClosing
	require.NotEmpty(t, testCases)
	for _, testCase := range testCases {
		line := model.DeliveryLine{RemainingQuantity: testCase.RemainingQuantity, State: apitypes.LineStateInUse}
		ppeReturn := model.PpeReturn{Quantity: testCase.ReturnedQuantity}
		if testCase.IsReplacement {
			ppeReturn.ReplacementLineID = new(model.NewID())
		}
		line.ApplyReturn(ppeReturn)
		assert.Equal(t, testCase.Expected.RemainingQuantity, line.RemainingQuantity, testCase.Name)
		assert.Equal(t, testCase.Expected.State, line.State, testCase.Name)
	}
}

func TestNormalizeSearchText_PassesSharedCases(t *testing.T) {
	testCases := loadSharedRules(t).SearchNormalization
	require.NotEmpty(t, testCases)
	for _, testCase := range testCases {
		assert.Equal(t, testCase.Expected, model.NormalizeSearchText(testCase.Text), testCase.Name)
	}
}
