package places

import (
	"math/bits"
	"slices"
	"strings"
	"unicode/utf8"
)

// Match qualities, from 100 for an equal word down to 0 for no match.
const (
	exactQuality    = 100
	phoneticQuality = 90
	typoQuality     = 70
	// A prefix scores from prefixQuality up to prefixQuality + prefixLengthWeight,
	// in proportion to the share of the word that it covers.
	prefixQuality         = 68
	prefixLengthWeight    = 20
	phoneticPrefixQuality = 60
	typoPrefixQuality     = 50
)

// Shorter query words than these are within one edit of too many names.
const (
	minPhoneticLength   = 3
	minTypoLength       = 4
	minTypoPrefixLength = 6
)

// phoneticReplacer merges the Roman Urdu spellings of one sound, and the Urdu
// letters that sound alike. Earlier pairs take precedence.
var phoneticReplacer = strings.NewReplacer(
	"chh", "c", "ch", "c", "ck", "k", "ce", "si", "ci", "si", "c", "k", "qua", "ka", "q", "k", "x", "ks",
	"ph", "f", "bh", "b", "dh", "d", "gh", "g", "jh", "j", "kh", "k", "rh", "r", "th", "t",
	"ai", "i", "ay", "i", "au", "u", "ow", "u", "e", "i", "y", "i", "o", "u", "w", "v",
	"ث", "س", "ص", "س", "ذ", "ز", "ض", "ز", "ظ", "ز", "ط", "ت", "ح", "ہ", "ق", "ک",
)

// term is a normalized word, prepared for comparison.
type term struct {
	text        string
	phonetic    string
	length      int
	hasDigit    bool
	textSet     letterSet
	phoneticSet letterSet
}

// letterSet has one bit for each letter of a word. Letters may share a bit.
type letterSet uint64

func newTerm(word string) term {
	phonetic := toPhonetic(word)
	return term{
		text:        word,
		phonetic:    phonetic,
		length:      utf8.RuneCountInString(word),
		hasDigit:    hasDigit(word),
		textSet:     newLetterSet(word),
		phoneticSet: newLetterSet(phonetic),
	}
}

// toPhonetic returns a key that is equal for spellings such as "johar" and
// "jauhar". A word with a digit is its own key.
func toPhonetic(word string) string {
	if hasDigit(word) {
		return word
	}
	phonetic := string(slices.Compact([]rune(phoneticReplacer.Replace(word))))
	if len(phonetic) > minPhoneticLength {
		return strings.TrimSuffix(phonetic, "h")
	}
	return phonetic
}

func newLetterSet(word string) letterSet {
	var set letterSet
	for _, letter := range word {
		set |= 1 << (letter % 64)
	}
	return set
}

// canMatch is a fast test that is false for most candidates that do not match:
// one edit introduces at most one letter that the candidate lacks.
func (t *term) canMatch(candidate *term) bool {
	allowedCount := 0
	if t.length >= minTypoLength {
		allowedCount = 1
	}
	return bits.OnesCount64(uint64(t.textSet&^candidate.textSet)) <= allowedCount ||
		bits.OnesCount64(uint64(t.phoneticSet&^candidate.phoneticSet)) <= allowedCount
}

// match returns how well the query word t matches candidate. Digits never match
// approximately, because "F-7" and "F-8" are different places.
func (t *term) match(candidate *term) uint8 {
	switch {
	case t.text == candidate.text:
		return exactQuality
	case t.length >= minPhoneticLength && t.phonetic == candidate.phonetic:
		return phoneticQuality
	case strings.HasPrefix(candidate.text, t.text):
		return prefixQuality + uint8(prefixLengthWeight*t.length/candidate.length)
	case t.hasDigit || t.length < minTypoLength:
		return 0
	case isWithinOneEdit(t.text, candidate.text, isEqual),
		len(t.phonetic) > minTypoLength && isWithinOneEdit(t.phonetic, candidate.phonetic, isEqual):
		return typoQuality
	case len(t.phonetic) >= minTypoLength && strings.HasPrefix(candidate.phonetic, t.phonetic):
		return phoneticPrefixQuality
	case t.length >= minTypoPrefixLength && isWithinOneEdit(t.text, candidate.text, strings.HasPrefix):
		return typoPrefixQuality
	default:
		return 0
	}
}

// isWithinOneEdit reports whether compare(candidate, word) holds after at most
// one insertion, deletion, substitution or transposition in word.
func isWithinOneEdit(word, candidate string, compare func(candidate, word string) bool) bool {
	wordLetter, wordRest := cutLetter(word)
	candidateLetter, candidateRest := cutLetter(candidate)
	for wordLetter != "" && wordLetter == candidateLetter {
		word, candidate = wordRest, candidateRest
		wordLetter, wordRest = cutLetter(word)
		candidateLetter, candidateRest = cutLetter(candidate)
	}
	if compare(candidateRest, wordRest) || compare(candidateRest, word) || compare(candidate, wordRest) {
		return true
	}
	return strings.HasPrefix(wordRest, candidateLetter) && strings.HasPrefix(candidateRest, wordLetter) &&
		compare(candidateRest[len(wordLetter):], wordRest[len(candidateLetter):])
}

func cutLetter(word string) (letter, rest string) {
	_, size := utf8.DecodeRuneInString(word)
	return word[:size], word[size:]
}

func isEqual(left, right string) bool {
	return left == right
}
