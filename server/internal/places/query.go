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
	words []*queryWord
}

type queryWord struct {
	*wordMatches
	length int
	// contextQualities holds the best match quality by context id.
	contextQualities []uint8
}

// newQuery matches words against text. The caller must call release.
func newQuery(text *textIndex, words []string) *query {
	result := &query{text: text}
	for _, typed := range words {
		word := &queryWord{
			wordMatches:      text.matchWord(typed),
			length:           utf8.RuneCountInString(typed),
			contextQualities: make([]uint8, len(text.contexts)),
		}
		for contextID, termIDs := range text.contexts {
			word.contextQualities[contextID] = word.findBestQuality(termIDs)
		}
		result.words = append(result.words, word)
	}
	return result
}

// release returns the query's buffers for reuse.
func (q *query) release() {
	for _, word := range q.words {
		q.text.releaseMatches(word.wordMatches)
	}
}

// listCompleteMatches yields the labels for which every query word matches the
// label or its context, and at least one matches the label.
func (q *query) listCompleteMatches() iter.Seq[*label] {
	return q.listLabels(q.selectLeadingWords(), 1, func(entry *label) bool {
		return !slices.ContainsFunc(q.words, func(word *queryWord) bool {
			return word.contextQualities[entry.contextID] == 0 && word.findBestQuality(entry.termIDs) == 0
		})
	})
}

// listContainedLabels yields the labels whose every word the query spells out,
// as "House 12, Street 5, F-7/2" does for "F-7".
func (q *query) listContainedLabels() iter.Seq[*label] {
	return q.listLabels(q.words, phoneticQuality, func(entry *label) bool {
		for _, termID := range entry.termIDs {
			if !slices.ContainsFunc(q.words, func(word *queryWord) bool { return word.qualities[termID] >= phoneticQuality }) {
				return false
			}
		}
		return true
	})
}

// selectLeadingWords returns the words whose postings contain every complete
// match. A word that matches no context must be in the label, so one suffices.
func (q *query) selectLeadingWords() []*queryWord {
	var rarest *queryWord
	rarestCount := 0
	for _, word := range q.words {
		if slices.Max(word.contextQualities) > 0 {
			continue
		}
		labelCount := 0
		for _, termID := range word.termIDs {
			labelCount += len(q.text.postings[termID])
		}
		if rarest == nil || labelCount < rarestCount {
			rarest, rarestCount = word, labelCount
		}
	}
	if rarest == nil {
		return q.words
	}
	return []*queryWord{rarest}
}

// listLabels yields, once each, the labels that satisfy accept and contain a
// term that matches one of words with at least minQuality.
func (q *query) listLabels(words []*queryWord, minQuality uint8, accept func(*label) bool) iter.Seq[*label] {
	bitSet := make([]uint64, len(q.text.labels)/64+1)
	for _, word := range words {
		for _, termID := range word.termIDs {
			if word.qualities[termID] < minQuality {
				continue
			}
			for _, labelID := range q.text.postings[termID] {
				bitSet[labelID/64] |= 1 << (labelID % 64)
			}
		}
	}
	return func(yield func(*label) bool) {
		for block, remaining := range bitSet {
			for ; remaining != 0; remaining &= remaining - 1 {
				entry := &q.text.labels[block*64+bits.TrailingZeros64(remaining)]
				if accept(entry) && !yield(entry) {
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
	for _, word := range q.words {
		nameQuality := float64(word.findBestQuality(entry.termIDs))
		contextQuality := contextWeight * float64(word.contextQualities[entry.contextID])
		if nameQuality > contextQuality {
			coveredLength += word.length
		}
		qualitySum += max(nameQuality, contextQuality)
	}
	coverage := min(float64(coveredLength)/float64(entry.length), 1)
	score := qualitySum/exactQuality/float64(len(q.words)) + coverageWeight*coverage
	if q.words[0].qualities[entry.termIDs[0]] > 0 {
		score += firstWordBonus
	}
	return score
}
