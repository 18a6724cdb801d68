package places

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// urduLetters maps Arabic, Persian and Sindhi letter forms, and Urdu forms that
// typists interchange, to one Urdu letter.
var urduLetters = map[rune]rune{
	'ي': 'ی', 'ى': 'ی', 'ے': 'ی', 'ې': 'ی',
	'ك': 'ک', 'ڪ': 'ک',
	'ه': 'ہ', 'ھ': 'ہ', 'ة': 'ہ', 'ۃ': 'ہ', 'ە': 'ہ',
	'ں': 'ن',
}

// numerals maps the ways to write a sector or phase number to its digits.
var numerals = map[string]string{
	"i": "1", "ii": "2", "iii": "3", "iv": "4", "v": "5", "vi": "6", "vii": "7", "viii": "8",
	"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6", "seven": "7",
	"eight": "8", "nine": "9", "ten": "10", "eleven": "11", "twelve": "12", "thirteen": "13",
	"ون": "1", "ٹو": "2", "تہری": "3", "فور": "4", "فاییو": "5", "سکس": "6", "سیون": "7",
	"ایٹ": "8", "ناین": "9", "ٹین": "10", "الیون": "11",
}

// sectorLetters maps the letter of a sector, in either script, to its Latin form.
// The Urdu keys are in the form that foldRune produces.
var sectorLetters = map[string]string{
	"b": "b", "c": "c", "d": "d", "e": "e", "f": "f", "g": "g", "h": "h", "i": "i",
	"بی": "b", "سی": "c", "ڈی": "d", "ای": "e", "ایف": "f", "جی": "g", "ایچ": "h", "ایی": "i",
}

// numberedWords, like sector letters, are followed by a number.
var numberedWords = []string{"phase", "scheme", "askari", "gulberg", "فیز", "اسکیم", "عسکری", "گلبرگ"}

// connectors are dropped after the first word, as in "Gulshan-e-Iqbal".
var connectors = []string{"e", "i", "of", "the", "and"}

// splitWords returns the normalized words of a name or query. "F-7", "f 7" and
// "ایف ۷" all give "f7", and "D.H.A." gives "dha".
func splitWords(text string) []string {
	fields := joinInitials(splitFields(text))
	replaceNumerals(fields)

	var words []string
	for index := 0; index < len(fields); index++ {
		word := fields[index]
		letter, isSectorLetter := sectorLetters[word]
		if isSectorLetter && index+1 < len(fields) && hasDigit(fields[index+1]) {
			index++
			word = letter + fields[index]
		}
		if index == 0 || !slices.Contains(connectors, word) {
			words = append(words, word)
		}
	}
	return words
}

// replaceNumerals converts a numeral to digits only where a number is expected,
// because "vi" is also the start of "View".
func replaceNumerals(fields []string) {
	for index := 1; index < len(fields); index++ {
		previous := fields[index-1]
		digits, isNumeral := numerals[fields[index]]
		if isNumeral && (sectorLetters[previous] != "" || slices.Contains(numberedWords, previous)) {
			fields[index] = digits
		}
	}
}

// compactText returns the normalized words of text without spaces.
func compactText(text string) string {
	return strings.Join(splitWords(text), "")
}

// splitFields returns the runs of letters and the runs of digits in text.
func splitFields(text string) []string {
	var spaced strings.Builder
	wasDigit := false
	for _, character := range strings.Map(foldRune, norm.NFKD.String(text)) {
		if isDigit := unicode.IsDigit(character); isDigit != wasDigit {
			spaced.WriteByte(' ')
			wasDigit = isDigit
		}
		spaced.WriteRune(character)
	}
	return strings.Fields(spaced.String())
}

// joinInitials joins each run of single Latin letters into one field.
func joinInitials(fields []string) []string {
	var joined []string
	wasInitial := false
	for _, field := range fields {
		isInitial := len(field) == 1 && !hasDigit(field)
		if isInitial && wasInitial {
			joined[len(joined)-1] += field
		} else {
			joined = append(joined, field)
		}
		wasInitial = isInitial
	}
	return joined
}

// foldRune returns the comparable form of character: a space for a separator,
// and -1 for a diacritic, apostrophe, hamza or tatweel.
func foldRune(character rune) rune {
	if letter, found := urduLetters[character]; found {
		return letter
	}
	switch {
	case unicode.Is(unicode.Mn, character) || strings.ContainsRune("'’‘`ءـ", character):
		return -1
	case unicode.IsLetter(character) || unicode.IsDigit(character):
		return unicode.ToLower(foldDigit(character))
	default:
		return ' '
	}
}

// foldDigit maps Urdu and Arabic-Indic digits to ASCII digits.
func foldDigit(character rune) rune {
	switch {
	case character >= '۰' && character <= '۹':
		return character - '۰' + '0'
	case character >= '٠' && character <= '٩':
		return character - '٠' + '0'
	default:
		return character
	}
}

func hasDigit(word string) bool {
	return strings.ContainsFunc(word, unicode.IsDigit)
}
