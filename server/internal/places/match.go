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

// wordMatches is the result of matching one query word against every term.
type wordMatches struct {
	// qualities holds the quality of each term's match, by term id.
	qualities []uint8
	// termIDs lists the terms whose quality is above zero.
	termIDs []int32
}

func (m *wordMatches) record(entries dictionary, quality uint8) {
	for _, entry := range entries {
		if m.qualities[entry.termID] == 0 {
			m.termIDs = append(m.termIDs, entry.termID)
		}
		m.qualities[entry.termID] = max(m.qualities[entry.termID], quality)
	}
}

func (m *wordMatches) findBestQuality(termIDs []int32) uint8 {
	var best uint8
	for _, termID := range termIDs {
		best = max(best, m.qualities[termID])
	}
	return best
}

// releaseMatches returns matches to the pool. The caller must not use it afterwards.
func (t *textIndex) releaseMatches(matches *wordMatches) {
	clear(matches.qualities)
	matches.termIDs = matches.termIDs[:0]
	t.matchPool.Put(matches)
}

// matchWord returns the terms that match word, in a buffer from the pool.
func (t *textIndex) matchWord(word string) *wordMatches {
	matches := t.matchPool.Get().(*wordMatches)
	length, phonetic := utf8.RuneCountInString(word), toPhonetic(word)

	for _, entry := range t.spellings.findPrefix(word) {
		matches.record(dictionary{entry}, prefixQuality+uint8(prefixLengthWeight*len(word)/len(entry.key)))
	}
	matches.record(t.spellings.findEqual(word), exactQuality)
	if length >= minPhoneticLength {
		matches.record(t.phonetics.findEqual(phonetic), phoneticQuality)
	}

	// Digits never match approximately, because "F-7" and "F-8" are different places.
	if length < minTypoLength || hasDigit(word) {
		return matches
	}
	for _, edit := range t.spellings.listEdits(word) {
		matches.record(t.spellings.findEqual(edit), typoQuality)
		if length >= minTypoPrefixLength {
			matches.record(t.spellings.findPrefix(edit), typoPrefixQuality)
		}
	}
	phoneticLength := utf8.RuneCountInString(phonetic)
	if phoneticLength >= minTypoLength {
		matches.record(t.phonetics.findPrefix(phonetic), phoneticPrefixQuality)
	}
	if phoneticLength > minTypoLength {
		for _, edit := range t.phonetics.listEdits(phonetic) {
			matches.record(t.phonetics.findEqual(edit), typoQuality)
		}
	}
	return matches
}
