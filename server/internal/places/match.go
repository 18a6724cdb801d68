package places

import (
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

// matchWord returns the quality of each term's match with word, by term id, and
// the ids of the terms that match.
func (t *textIndex) matchWord(word string) (qualities []uint8, matchedIDs []int32) {
	qualities = make([]uint8, len(t.termLengths))
	record := func(entries dictionary, quality uint8) {
		for _, entry := range entries {
			if qualities[entry.termID] == 0 {
				matchedIDs = append(matchedIDs, entry.termID)
			}
			qualities[entry.termID] = max(qualities[entry.termID], quality)
		}
	}
	length, phonetic := utf8.RuneCountInString(word), toPhonetic(word)

	for _, entry := range t.spellings.findPrefix(word) {
		qualities[entry.termID] = prefixQuality + uint8(prefixLengthWeight*length/t.termLengths[entry.termID])
		matchedIDs = append(matchedIDs, entry.termID)
	}
	record(t.spellings.findEqual(word), exactQuality)
	if length >= minPhoneticLength {
		record(t.phonetics.findEqual(phonetic), phoneticQuality)
	}

	// Digits never match approximately, because "F-7" and "F-8" are different places.
	if length < minTypoLength || hasDigit(word) {
		return qualities, matchedIDs
	}
	for _, edit := range t.spellings.listEdits(word) {
		record(t.spellings.findEqual(edit), typoQuality)
		if length >= minTypoPrefixLength {
			record(t.spellings.findPrefix(edit), typoPrefixQuality)
		}
	}
	phoneticLength := utf8.RuneCountInString(phonetic)
	if phoneticLength >= minTypoLength {
		record(t.phonetics.findPrefix(phonetic), phoneticPrefixQuality)
	}
	if phoneticLength > minTypoLength {
		for _, edit := range t.phonetics.listEdits(phonetic) {
			record(t.phonetics.findEqual(edit), typoQuality)
		}
	}
	return qualities, matchedIDs
}
