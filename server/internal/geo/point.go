// Package geo provides coordinates, distances, the matching grid and the
// straight-line route model. It performs no I/O.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// metresPerDegree is the length of one degree of latitude.
const metresPerDegree = orb.EarthRadius * math.Pi / 180

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

func (p Point) toOrb() orb.Point {
	return orb.Point{p.Lng, p.Lat}
}

// Direction is one of the eight compass points.
type Direction string

// The compass points, clockwise from north.
const (
	North     Direction = "north"
	NorthEast Direction = "north_east"
	East      Direction = "east"
	SouthEast Direction = "south_east"
	South     Direction = "south"
	SouthWest Direction = "south_west"
	West      Direction = "west"
	NorthWest Direction = "north_west"
)

var directions = [...]Direction{North, NorthEast, East, SouthEast, South, SouthWest, West, NorthWest}

// DistanceM returns the great-circle distance between two points in metres.
func DistanceM(from, to Point) float64 {
	return orbgeo.DistanceHaversine(from.toOrb(), to.toOrb())
}

// EstimateDistanceM is a faster DistanceM for ranking. Within Pakistan its error is below 1%.
func EstimateDistanceM(from, to Point) float64 {
	return orbgeo.Distance(from.toOrb(), to.toOrb())
}

// Bearing returns the initial bearing in degrees clockwise from north, in [0, 360).
func Bearing(from, to Point) float64 {
	return math.Mod(orbgeo.Bearing(from.toOrb(), to.toOrb())+360, 360)
}

// CompassDirection returns the compass point nearest to the bearing between two points.
func CompassDirection(from, to Point) Direction {
	const sectorDegrees = 360.0 / float64(len(directions))
	return directions[int(math.Round(Bearing(from, to)/sectorDegrees))%len(directions)]
}

// Interpolate returns the point at fraction (0 to 1) of the line between two points.
func Interpolate(from, to Point, fraction float64) Point {
	return Point{
		Lat: from.Lat + (to.Lat-from.Lat)*fraction,
		Lng: from.Lng + (to.Lng-from.Lng)*fraction,
	}
}

// Offset returns the point at distanceM from origin along bearing, in degrees.
func Offset(origin Point, bearing, distanceM float64) Point {
	result := orbgeo.PointAtBearingAndDistance(origin.toOrb(), bearing, distanceM)
	return Point{Lat: result.Lat(), Lng: result.Lon()}
}
