package textinput

import (
	"regexp"
	"strings"
)

var (
	plateGroupPattern = regexp.MustCompile(`\p{L}+|\p{Nd}+`)
	platePattern      = regexp.MustCompile(`^[A-Z0-9-]{3,16}$`)
)

// ParsePlate returns a registration number as upper-case groups joined by
// dashes, such as LEA-17-1234, if it has both Latin letters and digits.
func ParsePlate(input string) (string, bool) {
	groups := plateGroupPattern.FindAllString(strings.ToUpper(input), -1)
	for index, group := range groups {
		groups[index] = NormalizeDigits(group)
	}
	plate := strings.Join(groups, "-")
	hasLetter, hasDigit := strings.Trim(plate, "0123456789-") != "", strings.ContainsAny(plate, "0123456789")
	return plate, platePattern.MatchString(plate) && hasLetter && hasDigit
}
