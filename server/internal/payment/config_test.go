package payment

import (
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/providerserver"
)

func TestLoadProvidersOmitsProviderWithoutVariables(t *testing.T) {
	environment := providerserver.Start(t).BuildEnvironment()
	maps.DeleteFunc(environment, func(name, _ string) bool { return strings.HasPrefix(name, "JAZZCASH_") })

	providers, err := LoadProviders(environment)

	require.NoError(t, err)
	require.Equal(t, []apigen.WalletProvider{apigen.WalletProviderEasypaisa}, slices.Collect(maps.Keys(providers)))
}

func TestLoadProvidersRequiresOneProvider(t *testing.T) {
	_, err := LoadProviders(map[string]string{"JAZZCASH_PASSWORD": ""})

	require.ErrorContains(t, err, "no wallet provider is configured")
}

func TestLoadProvidersNamesInvalidVariable(t *testing.T) {
	for name, input := range map[string]string{
		"JAZZCASH_INTEGRITY_SALT": "",
		"EASYPAISA_STORE_ID":      "",
		"JAZZCASH_CHARGE_URL":     "http://provider.invalid/charge",
		"EASYPAISA_INQUIRY_URL":   "provider.invalid/inquire",
	} {
		environment := providerserver.Start(t).BuildEnvironment()
		environment[name] = input

		_, err := LoadProviders(environment)

		require.ErrorContains(t, err, name)
	}
}
