package places

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/agnivade/levenshtein"
	"github.com/stretchr/testify/require"
)

func generateWord(random *rand.Rand) string {
	word := make([]rune, 1+random.IntN(5))
	for index := range word {
		word[index] = []rune("abاب")[random.IntN(4)]
	}
	return string(word)
}

func isTransposition(word, other string) bool {
	for index := range len([]rune(word)) - 1 {
		letters := []rune(word)
		letters[index], letters[index+1] = letters[index+1], letters[index]
		if string(letters) == other {
			return true
		}
	}
	return false
}

func TestListEditsFindsExactlyTheKeysWithinOneEdit(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	termIDs := map[string]int32{}
	for termID := range int32(300) {
		termIDs[generateWord(random)] = termID
	}
	entries := newDictionary(termIDs, func(term string) string { return term })

	for range 200 {
		word := generateWord(random)

		edits := entries.listEdits(word)

		for key := range termIDs {
			expected := levenshtein.ComputeDistance(word, key) <= 1 || isTransposition(word, key)
			require.Equal(t, expected, slices.Contains(edits, key), "word %q, key %q", word, key)
		}
	}
}
