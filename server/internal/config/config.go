// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"

	"github.com/caarlos0/env/v11"

	"saheli/server/internal/fare"
	"saheli/server/internal/geo"
)

const minSecretLength = 32

var e164Pattern = regexp.MustCompile(`^\+[1-9][0-9]{7,14}$`)

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Config holds the settings of a running server.
type Config struct {
	Database       Database
	HTTPAddr       string   `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL      url.URL  `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	UploadDir      string   `env:"UPLOAD_DIR,notEmpty"`

	TokenSecret   string `env:"TOKEN_SECRET,notEmpty"`
	IdentifierKey string `env:"IDENTIFIER_KEY,notEmpty"`

	HelplinePhone string `env:"HELPLINE_PHONE,notEmpty"`
	WhatsappPhone string `env:"WHATSAPP_PHONE,notEmpty"`
	OnCallPhone   string `env:"ON_CALL_PHONE,notEmpty"`

	MinimumBalance    int `env:"WALLET_MINIMUM_BALANCE" envDefault:"200"`
	MinimumCaptainAge int `env:"CAPTAIN_MINIMUM_AGE" envDefault:"21"`
	Rates             fare.Rates
	RouteModel        geo.RouteModel
}

// Load parses environment. Its error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, errors.Join(
		validatePublicURL(config.PublicURL),
		validateSecret("TOKEN_SECRET", config.TokenSecret),
		validateSecret("IDENTIFIER_KEY", config.IdentifierKey),
		validatePhone("HELPLINE_PHONE", config.HelplinePhone),
		validatePhone("WHATSAPP_PHONE", config.WhatsappPhone),
		validatePhone("ON_CALL_PHONE", config.OnCallPhone),
		validateMinimum("DATABASE_MAX_CONNECTIONS", config.Database.MaxConnections, 2),
		validateMinimum("WALLET_MINIMUM_BALANCE", config.MinimumBalance, 0),
		validateMinimum("CAPTAIN_MINIMUM_AGE", config.MinimumCaptainAge, 18),
		config.Rates.Validate(),
		config.RouteModel.Validate(),
	)
}

func validatePublicURL(publicURL url.URL) error {
	if publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL %q is not an absolute HTTP address", publicURL.String())
	}
	return nil
}

func validateSecret(name, secret string) error {
	if len(secret) < minSecretLength {
		return fmt.Errorf("%s has %d characters, below minimum %d", name, len(secret), minSecretLength)
	}
	return nil
}

func validatePhone(name, phone string) error {
	if !e164Pattern.MatchString(phone) {
		return fmt.Errorf("%s %q is not in E.164 form (+92 and digits only)", name, phone)
	}
	return nil
}

func validateMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s %d is below minimum %d", name, value, minimum)
	}
	return nil
}
