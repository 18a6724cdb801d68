// Package textinput normalizes text as people type or paste it.
package textinput

import (
	"strings"
	"unicode"
)

// NormalizeDigits converts Urdu and Arabic-Indic digits to ASCII, and drops
// spaces, dashes and invisible formatting characters.
func NormalizeDigits(input string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf):
			return -1
		default:
			return character
		}
	}, input)
}

// ParseDigits returns the normalized input if it consists of exactly digitCount digits.
func ParseDigits(input string, digitCount int) (string, bool) {
	digits := NormalizeDigits(input)
	return digits, len(digits) == digitCount && strings.Trim(digits, "0123456789") == ""
}

// IsBlank reports whether input has no visible character.
func IsBlank(input string) bool {
	return !strings.ContainsFunc(input, func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Cc)
	})
}
