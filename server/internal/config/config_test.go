package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/config"
	"saheli/server/test/fixture"
)

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	testCases := []struct{ variable, input string }{
		{"TOKEN_SECRET", ""},
		{"TOKEN_SECRET", "short"},
		{"IDENTIFIER_KEY", "short"},
		{"HELPLINE_PHONE", ""},
		{"WHATSAPP_PHONE", "0300-1234567"},
		{"ON_CALL_PHONE", ""},
		{"PUBLIC_URL", "saheli.example"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
		{"FARE_COMMISSION_PERCENT", "101"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.variable+"="+testCase.input, func(t *testing.T) {
			environment := fixture.BuildEnvironment()
			environment[testCase.variable] = testCase.input

			_, err := config.Load(environment)

			require.ErrorContains(t, err, testCase.variable)
		})
	}
}
