package places

import (
	"slices"
	"strings"
	"sync"
	"unicode/utf8"
)

// textIndex is an inverted index from words to the names that contain them.
type textIndex struct {
	// spellings and phonetics find a term, which is a normalized word, by its text and by its sound.
	spellings dictionary
	phonetics dictionary
	// postings holds, for each term, the ids of the labels that contain it.
	postings [][]int32
	labels   []label
	// contexts holds, for each pair of category and region, the ids of the terms
	// that a query may add to a name, as in "Saddar Karachi".
	contexts [][]int32
	// matchPool reuses wordMatches, whose size would otherwise drive garbage collection.
	matchPool sync.Pool
}

// label is one name or alias of a place.
type label struct {
	placeID   int32
	contextID int32
	termIDs   []int32
	// length is the name's letter count.
	length int
}

type contextKey struct {
	category Category
	region   string
}

func newTextIndex(places []Place, urduRegions map[string]string) *textIndex {
	text := &textIndex{}
	termIDs := map[string]int32{}
	contextIDs := map[contextKey]int32{}
	for placeID, place := range places {
		key := contextKey{place.Category, place.Region}
		if _, found := contextIDs[key]; !found {
			contextIDs[key] = int32(len(text.contexts))
			phrases := []string{
				categoryKeywords[place.Category], place.Region, urduRegions[place.Region],
				countryName.English, countryName.Urdu,
			}
			text.contexts = append(text.contexts, text.addTerms(termIDs, splitWords(strings.Join(phrases, " "))))
		}
		for _, words := range splitNames(place) {
			text.addLabel(label{
				placeID:   int32(placeID),
				contextID: contextIDs[key],
				termIDs:   text.addTerms(termIDs, words),
				length:    utf8.RuneCountInString(strings.Join(words, "")),
			})
		}
	}
	text.spellings = newDictionary(termIDs, func(term string) string { return term })
	text.phonetics = newDictionary(termIDs, toPhonetic)
	termCount := len(termIDs)
	text.matchPool.New = func() any { return &wordMatches{qualities: make([]uint8, termCount)} }
	return text
}

// splitNames returns the words of each distinct name of place. Each name also
// appears as one word, because people write both "Johar Town" and "Johartown".
func splitNames(place Place) [][]string {
	var labels [][]string
	for _, name := range append([]string{place.Name.English, place.Name.Urdu}, place.Aliases...) {
		words := splitWords(name)
		if len(words) == 0 {
			continue
		}
		for _, candidate := range [][]string{words, {strings.Join(words, "")}} {
			if !slices.ContainsFunc(labels, func(other []string) bool { return slices.Equal(other, candidate) }) {
				labels = append(labels, candidate)
			}
		}
	}
	return labels
}

// addTerms returns the id of each word, and adds the new words to idsByTerm.
func (t *textIndex) addTerms(idsByTerm map[string]int32, words []string) []int32 {
	termIDs := make([]int32, len(words))
	for index, word := range words {
		termID, found := idsByTerm[word]
		if !found {
			termID = int32(len(idsByTerm))
			idsByTerm[word] = termID
			t.postings = append(t.postings, nil)
		}
		termIDs[index] = termID
	}
	return termIDs
}

func (t *textIndex) addLabel(entry label) {
	for _, termID := range entry.termIDs {
		t.postings[termID] = append(t.postings[termID], int32(len(t.labels)))
	}
	t.labels = append(t.labels, entry)
}
