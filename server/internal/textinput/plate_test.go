package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"saheli/server/internal/textinput"
)

func TestParsePlateAcceptsAnyCaseAndSeparator(t *testing.T) {
	for input, expected := range map[string]string{
		"abc482":           "ABC-482",
		" ABC – 482 ":      "ABC-482",
		"lea/17.1234":      "LEA-17-1234",
		"\u200eICT_ab ۴۸۲": "ICT-AB-482",
	} {
		plate, isValid := textinput.ParsePlate(input)

		assert.True(t, isValid, input)
		assert.Equal(t, expected, plate)
	}
}

func TestParsePlateRefusesOtherText(t *testing.T) {
	for _, input := range []string{"", "---", "ABC", "12-345", "لاہور 482", "ABCDEFGHIJKL-12345"} {
		_, isValid := textinput.ParsePlate(input)

		assert.False(t, isValid, input)
	}
}
