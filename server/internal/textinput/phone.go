package textinput

import (
	"net/http"
	"regexp"
	"strings"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

// Errors returned by ParsePhone.
var (
	ErrPhoneInvalid  = newPhoneError("PHONE_INVALID", "phone is not 3 followed by nine digits")
	ErrPhoneLandline = newPhoneError("PHONE_LANDLINE", "phone is a landline number")
	ErrPhoneForeign  = newPhoneError("PHONE_FOREIGN", "phone has a country code other than 92")
)

const phonePrefixPattern = `^(?:\+92|0092|92)?0?`

var (
	mobilePattern   = regexp.MustCompile(phonePrefixPattern + `(3[0-9]{9})$`)
	landlinePattern = regexp.MustCompile(phonePrefixPattern + `[24-9][0-9]{8,9}$`)
	foreignPattern  = regexp.MustCompile(`^(?:\+|00)(?:[1-8][0-9]|9[013-9])[0-9]+$`)
	punctuation     = strings.NewReplacer(".", "", "(", "", ")", "")
)

// ParsePhone returns a Pakistani mobile number in E.164 form. It returns
// PHONE_FOREIGN, PHONE_LANDLINE or PHONE_INVALID.
func ParsePhone(input string) (string, error) {
	compact := punctuation.Replace(NormalizeDigits(input))
	if match := mobilePattern.FindStringSubmatch(compact); match != nil {
		return "+92" + match[1], nil
	}
	switch {
	case foreignPattern.MatchString(compact):
		return "", ErrPhoneForeign
	case landlinePattern.MatchString(compact):
		return "", ErrPhoneLandline
	default:
		return "", ErrPhoneInvalid
	}
}

func newPhoneError(code apigen.ErrorCode, message string) apperror.Error {
	return apperror.New(http.StatusBadRequest, code, message).WithField("phone")
}
