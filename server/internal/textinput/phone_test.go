package textinput

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var typedPhones = []string{
	"0300-1234567", "300 1234567", "+92 300 1234567", "0092 300 1234567", "923001234567",
	"+92 0300 1234567", "+92 (0) 300 123 4567", "0300.123.4567", "۰۳۰۰۱۲۳۴۵۶۷", "٠٣٠٠١٢٣٤٥٦٧",
	"\u202a+92\u00a0300\u20111234567\u202c",
}

func TestParsePhoneAcceptsTypedForms(t *testing.T) {
	for _, input := range typedPhones {
		phone, err := ParsePhone(input)

		require.NoError(t, err, input)
		require.Equal(t, "+923001234567", phone, input)
	}
}

func TestParsePhoneNamesTheCauseOfARefusal(t *testing.T) {
	testCases := []struct {
		input    string
		expected error
	}{
		{"051-2345678", ErrPhoneLandline},
		{"+92 21 34567890", ErrPhoneLandline},
		{"+44 7700 900123", ErrPhoneForeign},
		{"00971501234567", ErrPhoneForeign},
		{"0300-123456", ErrPhoneInvalid},
		{"0300-12345678", ErrPhoneInvalid},
		{"0300-123456x", ErrPhoneInvalid},
		{"", ErrPhoneInvalid},
	}
	for _, testCase := range testCases {
		_, err := ParsePhone(testCase.input)

		require.ErrorIs(t, err, testCase.expected, testCase.input)
	}
}

func FuzzParsePhoneReturnsOnlyMobileNumbers(f *testing.F) {
	for _, input := range typedPhones {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if phone, err := ParsePhone(input); err == nil {
			require.Regexp(t, `^\+923[0-9]{9}$`, phone)
		}
	})
}
