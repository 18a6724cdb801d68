package geo

import (
	"errors"
	"fmt"
	"math"
)

// Limits on the great-circle distance between pickup and drop-off.
const (
	MinRouteDistanceM = 200
	MaxRouteDistanceM = 150_000
)

const (
	arcSegmentCount = 24
	// arcHeightRatio is the arc's greatest offset from its chord, relative to the chord's length.
	arcHeightRatio = 0.12
)

// Errors returned by RouteModel.Plan.
var (
	ErrOutsidePakistan = errors.New("point is outside Pakistan")
	ErrRouteTooShort   = errors.New("route is too short")
	ErrRouteTooLong    = errors.New("route is too long")
)

// RouteModel estimates road distance and duration from the great-circle distance.
type RouteModel struct {
	DetourFactor float64 `env:"ROUTE_DETOUR_FACTOR" envDefault:"1.35"`
	SpeedKmh     float64 `env:"ROUTE_SPEED_KMH" envDefault:"30"`
}

// Estimate is the modelled length of a journey.
type Estimate struct {
	DistanceM int
	DurationS int
}

// Validate returns an error that names the first setting that is out of range.
func (m RouteModel) Validate() error {
	if !(m.DetourFactor >= 1 && m.DetourFactor <= 3) {
		return fmt.Errorf("ROUTE_DETOUR_FACTOR %v is outside the range 1 to 3", m.DetourFactor)
	}
	if !(m.SpeedKmh >= 5 && m.SpeedKmh <= 120) {
		return fmt.Errorf("ROUTE_SPEED_KMH %v is outside the range 5 to 120", m.SpeedKmh)
	}
	return nil
}

// Estimate returns the distance and duration between any two points, such as a
// captain's position and a pickup.
func (m RouteModel) Estimate(from, to Point) Estimate {
	distanceM := math.Round(DistanceM(from, to) * m.DetourFactor)
	return Estimate{DistanceM: int(distanceM), DurationS: int(math.Round(distanceM * 3.6 / m.SpeedKmh))}
}

// Plan returns the estimate for a bookable route. It returns ErrOutsidePakistan,
// ErrRouteTooShort or ErrRouteTooLong.
func (m RouteModel) Plan(pickup, dropoff Point) (Estimate, error) {
	if !IsInPakistan(pickup) {
		return Estimate{}, fmt.Errorf("pickup: %w", ErrOutsidePakistan)
	}
	if !IsInPakistan(dropoff) {
		return Estimate{}, fmt.Errorf("dropoff: %w", ErrOutsidePakistan)
	}
	distanceM := math.Round(DistanceM(pickup, dropoff))
	if distanceM < MinRouteDistanceM {
		return Estimate{}, fmt.Errorf("%w: %.0f m is below minimum %d m", ErrRouteTooShort, distanceM, MinRouteDistanceM)
	}
	if distanceM > MaxRouteDistanceM {
		return Estimate{}, fmt.Errorf("%w: %.0f m exceeds maximum %d m", ErrRouteTooLong, distanceM, MaxRouteDistanceM)
	}
	return m.Estimate(pickup, dropoff), nil
}

// BuildArc returns a polyline that curves between two points, so that a map
// does not present the modelled route as a road.
func BuildArc(from, to Point) []Point {
	heightM := DistanceM(from, to) * arcHeightRatio
	leftBearing := Bearing(from, to) - 90

	arc := []Point{from}
	for index := 1; index < arcSegmentCount; index++ {
		fraction := float64(index) / arcSegmentCount
		point := Offset(Interpolate(from, to, fraction), leftBearing, heightM*4*fraction*(1-fraction))
		arc = append(arc, Point{Lat: roundDegrees(point.Lat), Lng: roundDegrees(point.Lng)})
	}
	return append(arc, to)
}

// roundDegrees keeps six decimals (about 0.1 m), which shortens the JSON encoding.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*1e6) / 1e6
}
