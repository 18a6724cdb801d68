package places

import (
	"iter"
	"math/bits"
	"slices"
	"unicode/utf8"
)

const (
	// contextWeight discounts a word that matches the category or region but not the name.
	contextWeight = 0.85
	// coverageWeight rewards a name with few letters that the query did not type.
	coverageWeight = 0.3
	// firstWordBonus rewards a name that starts as the query does.
	firstWordBonus = 0.04
)

// query holds the matches of each query word against one textIndex.
type query struct {
	text  *textIndex
	words []queryWord
	// candidates is a bit set of the labels that contain a matched term.
	candidates []uint64
}

type queryWord struct {
	length  int
	matches *wordMatches
	// contextQualities holds the best match quality by context id.
	contextQualities []uint8
}

func newQuery(text *textIndex, words []string) *query {
	result := &query{text: text, candidates: make([]uint64, len(text.labels)/64+1)}
	for _, word := range words {
		result.addWord(word)
	}
	return result
}

func (q *query) addWord(typed string) {
	word := queryWord{
		length:           utf8.RuneCountInString(typed),
		matches:          q.text.matchWord(typed),
		contextQualities: make([]uint8, len(q.text.contexts)),
	}
	for _, termID := range word.matches.termIDs {
		for _, labelID := range q.text.postings[termID] {
			q.candidates[labelID/64] |= 1 << (labelID % 64)
		}
	}
	for contextID, termIDs := range q.text.contexts {
		for _, termID := range termIDs {
			word.contextQualities[contextID] = max(word.contextQualities[contextID], word.matches.qualities[termID])
		}
	}
	q.words = append(q.words, word)
}

// release returns the query's buffers for reuse.
func (q *query) release() {
	for _, word := range q.words {
		q.text.releaseMatches(word.matches)
	}
}

// listCandidates yields each label that contains a matched term.
func (q *query) listCandidates() iter.Seq[*label] {
	return func(yield func(*label) bool) {
		for block, remaining := range q.candidates {
			for ; remaining != 0; remaining &= remaining - 1 {
				if !yield(&q.text.labels[block*64+bits.TrailingZeros64(remaining)]) {
					return
				}
			}
		}
	}
}

// scoreLabel returns the mean quality of the query's words plus bonuses for the
// share of the name that they cover and for its first word.
func (q *query) scoreLabel(entry *label) float64 {
	qualitySum, coveredLength := 0.0, 0
	for index := range q.words {
		word := &q.words[index]
		var nameQuality uint8
		for _, termID := range entry.termIDs {
			nameQuality = max(nameQuality, word.matches.qualities[termID])
		}
		contextQuality := contextWeight * float64(word.contextQualities[entry.contextID])
		if float64(nameQuality) > contextQuality {
			coveredLength += word.length
		}
		qualitySum += max(float64(nameQuality), contextQuality)
	}
	nameLength := 0
	for _, termID := range entry.termIDs {
		nameLength += q.text.termLengths[termID]
	}
	coverage := min(float64(coveredLength)/float64(nameLength), 1)
	score := qualitySum/exactQuality/float64(len(q.words)) + coverageWeight*coverage
	if q.words[0].matches.qualities[entry.termIDs[0]] > 0 {
		score += firstWordBonus
	}
	return score
}

// matchesEveryWord reports whether each query word matches the label or its context.
func (q *query) matchesEveryWord(entry *label) bool {
	for index := range q.words {
		word := &q.words[index]
		isMatched := func(termID int32) bool { return word.matches.qualities[termID] > 0 }
		if word.contextQualities[entry.contextID] == 0 && !slices.ContainsFunc(entry.termIDs, isMatched) {
			return false
		}
	}
	return true
}

// containsLabel reports whether the query spells out every word of the label,
// as "House 12, Street 5, F-7/2" does for "F-7".
func (q *query) containsLabel(entry *label) bool {
	for _, termID := range entry.termIDs {
		isSpelledOut := func(word queryWord) bool { return word.matches.qualities[termID] >= phoneticQuality }
		if !slices.ContainsFunc(q.words, isSpelledOut) {
			return false
		}
	}
	return true
}
