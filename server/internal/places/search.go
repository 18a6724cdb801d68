package places

import (
	"math"
	"slices"
	"strings"

	"saheli/server/internal/geo"
)

const (
	// maxQueryWordCount bounds the work of one search. An address ends with its
	// area and city, so the last words are kept.
	maxQueryWordCount = 8
	// maxJoinedWordCount is the longest query that is also tried as one word.
	maxJoinedWordCount = 3

	// The distance penalty is 0.05 at 2 km, 0.19 at 30 km and 0.44 at 1,000 km.
	distanceWeight = 0.07
	distanceScaleM = 2000
	// The population bonus is 0.05 at 100,000 and 0.14 at 10,000,000.
	populationWeight = 0.02
	populationScale  = 10_000
	// maxScoreGap drops weak, distant matches from below a good one.
	maxScoreGap = 0.5
)

// Search returns up to limit places that match text, best first. With near, closer
// places rank higher. If no place matches every word, it returns the areas and
// landmarks whose whole name is in text.
func (i *Index) Search(text string, near *geo.Point, limit int) []Result {
	current := i.current.Load()
	words := splitWords(text)
	words = words[max(len(words)-maxQueryWordCount, 0):]
	best := ranking{places: current.places, near: near, limit: limit}

	typed := newQuery(current.text, words)
	defer typed.release()
	best.addCompleteMatches(typed)
	if len(words) > 1 && len(words) <= maxJoinedWordCount {
		joined := newQuery(current.text, []string{strings.Join(words, "")})
		defer joined.release()
		best.addCompleteMatches(joined)
	}
	if len(best.entries) == 0 {
		for entry := range typed.listContainedLabels() {
			if place := &current.places[entry.placeID]; place.Category != Town {
				best.add(place, typed.scoreLabel(entry))
			}
		}
	}

	var results []Result
	for _, entry := range best.entries {
		if entry.score >= best.entries[0].score-maxScoreGap {
			results = append(results, current.describe(entry.place))
		}
	}
	return results
}

// ranking keeps the limit highest-scoring places, in descending order.
type ranking struct {
	places  []Place
	near    *geo.Point
	limit   int
	entries []rankedPlace
}

type rankedPlace struct {
	place *Place
	score float64
}

func (r *ranking) addCompleteMatches(typed *query) {
	for entry := range typed.listCompleteMatches() {
		r.add(&r.places[entry.placeID], typed.scoreLabel(entry))
	}
}

func (r *ranking) add(place *Place, score float64) {
	if place.Population > 0 {
		score += populationWeight * math.Log1p(float64(place.Population)/populationScale)
	}
	// Distance only lowers a score, so a place that is already too low skips the trigonometry.
	if r.near != nil && r.findPosition(score) < r.limit {
		score -= distanceWeight * math.Log1p(geo.EstimateDistanceM(*r.near, place.Point)/distanceScaleM)
	}
	position := r.findPosition(score)
	isSamePlace := func(entry rankedPlace) bool { return entry.place == place }
	if position >= r.limit || slices.ContainsFunc(r.entries[:position], isSamePlace) {
		return
	}
	r.entries = slices.Insert(slices.DeleteFunc(r.entries, isSamePlace), position, rankedPlace{place, score})
	r.entries = r.entries[:min(len(r.entries), r.limit)]
}

// findPosition returns the index after the last entry that scores at least score.
func (r *ranking) findPosition(score float64) int {
	position := len(r.entries)
	for position > 0 && r.entries[position-1].score < score {
		position--
	}
	return position
}
