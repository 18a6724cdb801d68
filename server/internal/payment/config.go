package payment

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"saheli/server/internal/apigen"
)

// LoadProviders returns each provider that has any of its variables in
// environment. Its error names each missing or invalid variable of those providers.
func LoadProviders(environment map[string]string) (Providers, error) {
	providers := Providers{}
	options := env.Options{Environment: environment}
	var problems []error

	if hasVariable(environment, "JAZZCASH_") {
		jazzCash, err := env.ParseAsWithOptions[JazzCash](options)
		providers[apigen.WalletProviderJazzcash] = jazzCash
		problems = append(problems, err)
	}
	if hasVariable(environment, "EASYPAISA_") {
		easypaisa, err := env.ParseAsWithOptions[Easypaisa](options)
		providers[apigen.WalletProviderEasypaisa] = easypaisa
		problems = append(problems, err)
	}
	if len(providers) == 0 {
		return nil, errors.New("no wallet provider is configured: set the JAZZCASH_ or EASYPAISA_ variables")
	}
	for _, name := range []string{"JAZZCASH_CHARGE_URL", "JAZZCASH_INQUIRY_URL", "EASYPAISA_CHARGE_URL", "EASYPAISA_INQUIRY_URL"} {
		if endpoint := environment[name]; endpoint != "" && !isSecureEndpoint(endpoint) {
			problems = append(problems, fmt.Errorf("%s is not an absolute https address", name))
		}
	}
	return providers, errors.Join(problems...)
}

func hasVariable(environment map[string]string, prefix string) bool {
	for name, value := range environment {
		if strings.HasPrefix(name, prefix) && value != "" {
			return true
		}
	}
	return false
}

// isSecureEndpoint allows clear text only on loopback, since every request carries credentials.
func isSecureEndpoint(endpoint string) bool {
	address, err := url.Parse(endpoint)
	if err != nil || address.Host == "" {
		return false
	}
	return address.Scheme == "https" || (address.Scheme == "http" && net.ParseIP(address.Hostname()).IsLoopback())
}
