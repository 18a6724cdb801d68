package places

import (
	"slices"
	"sort"
	"strings"
	"unicode/utf8"
)

// dictionary is a list of keys in ascending order, so that the keys with a
// common prefix are adjacent. Several terms may share a key.
type dictionary []dictionaryEntry

type dictionaryEntry struct {
	key    string
	termID int32
}

func newDictionary(termIDs map[string]int32, getKey func(term string) string) dictionary {
	entries := make(dictionary, 0, len(termIDs))
	for term, termID := range termIDs {
		entries = append(entries, dictionaryEntry{key: getKey(term), termID: termID})
	}
	slices.SortFunc(entries, func(left, right dictionaryEntry) int { return strings.Compare(left.key, right.key) })

	// Copying in order makes adjacent keys adjacent in memory, so lookups miss the CPU cache less.
	for index := range entries {
		entries[index].key = strings.Clone(entries[index].key)
	}
	return entries
}

// findPrefix returns the entries whose key starts with prefix.
func (d dictionary) findPrefix(prefix string) dictionary {
	rest := d[sort.Search(len(d), func(index int) bool { return d[index].key >= prefix }):]
	if len(rest) == 0 || !strings.HasPrefix(rest[0].key, prefix) {
		return nil
	}
	return rest[:sort.Search(len(rest), func(index int) bool { return !strings.HasPrefix(rest[index].key, prefix) })]
}

// findEqual returns the entries whose key is key.
func (d dictionary) findEqual(key string) dictionary {
	rest := d.findPrefix(key)
	return rest[:sort.Search(len(rest), func(index int) bool { return rest[index].key != key })]
}

// listEdits returns the words that are one deletion, transposition, substitution
// or insertion away from word, and that some key starts with.
func (d dictionary) listEdits(word string) []string {
	var edits []string
	addEdit := func(scope dictionary, edit string) {
		if len(scope.findPrefix(edit)) > 0 {
			edits = append(edits, edit)
		}
	}
	for offset := range word + " " {
		head, tail := word[:offset], word[offset:]
		letter, afterLetter := cutLetter(tail)
		nextLetter, afterNextLetter := cutLetter(afterLetter)
		scope := d.findPrefix(head)
		addEdit(scope, head+afterLetter)
		addEdit(scope, head+nextLetter+letter+afterNextLetter)

		// Only the letters that follow head in some key are worth substituting or inserting.
		for rest := scope[len(scope.findEqual(head)):]; len(rest) > 0; {
			newLetter, _ := cutLetter(rest[0].key[offset:])
			branch := rest.findPrefix(head + newLetter)
			addEdit(branch, head+newLetter+afterLetter)
			addEdit(branch, head+newLetter+tail)
			rest = rest[len(branch):]
		}
	}
	slices.Sort(edits)
	return slices.Compact(edits)
}

func cutLetter(word string) (letter, rest string) {
	_, size := utf8.DecodeRuneInString(word)
	return word[:size], word[size:]
}
