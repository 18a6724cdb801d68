package geo

import (
	_ "embed"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkt"
	"github.com/paulmach/orb/planar"
)

// borderMarginDegrees (about 5 km) covers the outline's error, so that border
// towns, piers and beaches are inside.
const borderMarginDegrees = 0.05

// pakistanWKT is the Natural Earth 1:10m outline (public domain), simplified to
// 0.01 degrees. It includes Azad Kashmir and Gilgit-Baltistan.
//
//go:embed pakistan.wkt
var pakistanWKT string

var (
	pakistanOutline = mustParsePolygon(pakistanWKT)
	pakistanBounds  = pakistanOutline.Bound().Pad(borderMarginDegrees)
)

// IsInPakistan reports whether point is inside Pakistan's outline or within
// about 5 km of it. It is false for NaN and infinite coordinates.
func IsInPakistan(point Point) bool {
	position := point.toOrb()
	return planar.PolygonContains(pakistanOutline, position) ||
		planar.DistanceFrom(pakistanOutline, position) <= borderMarginDegrees
}

// IsInPakistanBounds reports whether a finite point is inside the bounding box of the
// points that IsInPakistan accepts. It is the cheaper test, for use on every ping.
func IsInPakistanBounds(point Point) bool {
	return pakistanBounds.Contains(point.toOrb())
}

func mustParsePolygon(text string) orb.Polygon {
	polygon, err := wkt.UnmarshalPolygon(text)
	if err != nil {
		panic(fmt.Errorf("parse embedded outline: %w", err))
	}
	return polygon
}
