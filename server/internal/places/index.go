package places

import (
	"cmp"
	"slices"
	"sync/atomic"

	"saheli/server/internal/geo"
)

// duplicateRadiusM is the distance within which an imported place is the same
// as a bundled place of its name.
const duplicateRadiusM = 2000

// Index is the searchable place list. It is safe for concurrent use.
type Index struct {
	current atomic.Pointer[snapshot]
}

// snapshot is an immutable index of one list of places.
type snapshot struct {
	places  []Place
	text    *textIndex
	spatial *spatialIndex
	// urduRegions maps the English name of a town or province to its Urdu name.
	urduRegions map[string]string
}

// NewIndex returns an index of the bundled places.
func NewIndex() *Index {
	index := &Index{}
	index.current.Store(getBundledSnapshot())
	return index
}

// SetImported replaces the imported places. Lookups use the previous list until
// the new one is indexed.
func (i *Index) SetImported(imported []Place) {
	i.current.Store(newSnapshot(mergePlaces(getBundledSnapshot().places, imported)))
}

func newSnapshot(places []Place) *snapshot {
	urduRegions := map[string]string{}
	for _, province := range provincesByCode {
		urduRegions[province.English] = province.Urdu
	}
	for _, place := range places {
		if place.Category == Town && place.Name.Urdu != "" {
			urduRegions[place.Name.English] = place.Name.Urdu
		}
	}
	return &snapshot{
		places:      places,
		text:        newTextIndex(places, urduRegions),
		spatial:     newSpatialIndex(places),
		urduRegions: urduRegions,
	}
}

// mergePlaces appends imported to bundled, except that an imported duplicate of
// a bundled place corrects that place instead.
func mergePlaces(bundled, imported []Place) []Place {
	indexesByName := map[string][]int{}
	for index, place := range bundled {
		name := compactText(place.Name.English)
		indexesByName[name] = append(indexesByName[name], index)
	}

	merged := slices.Clone(bundled)
	for _, place := range imported {
		namesakes := indexesByName[compactText(place.Name.English)]
		position := slices.IndexFunc(namesakes, func(index int) bool {
			return geo.DistanceM(bundled[index].Point, place.Point) <= duplicateRadiusM
		})
		if position < 0 {
			merged = append(merged, place)
			continue
		}
		original := &merged[namesakes[position]]
		original.Point, original.Source = place.Point, place.Source
		original.Name.Urdu = cmp.Or(place.Name.Urdu, original.Name.Urdu)
		original.Aliases = slices.Concat(original.Aliases, place.Aliases)
	}
	return merged
}
