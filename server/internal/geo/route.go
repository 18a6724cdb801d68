package geo

import (
	"fmt"
	"math"
	"net/http"

	"saheli/server/internal/apperror"
)

// Limits on the great-circle distance between pickup and drop-off.
const (
	minRouteDistanceM = 200
	maxRouteDistanceM = 150_000
)

const (
	arcSegmentCount = 24
	// arcHeightRatio is the arc's greatest offset from its chord, relative to the chord's length.
	arcHeightRatio = 0.12
)

// Errors returned by RouteModel.Plan.
var (
	ErrOutsidePakistan = apperror.New(http.StatusBadRequest, "POINT_OUTSIDE_PAKISTAN", "point is outside Pakistan")
	ErrRouteTooShort   = apperror.New(http.StatusBadRequest, "ROUTE_TOO_SHORT", "route is too short")
	ErrRouteTooLong    = apperror.New(http.StatusBadRequest, "ROUTE_TOO_LONG", "route is too long")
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

// Plan returns the estimate for a bookable route. It returns POINT_OUTSIDE_PAKISTAN,
// ROUTE_TOO_SHORT or ROUTE_TOO_LONG.
func (m RouteModel) Plan(pickup, dropoff Point) (Estimate, error) {
	if !IsInPakistan(pickup) {
		return Estimate{}, ErrOutsidePakistan.WithField("pickup")
	}
	if !IsInPakistan(dropoff) {
		return Estimate{}, ErrOutsidePakistan.WithField("dropoff")
	}
	distanceM := math.Round(DistanceM(pickup, dropoff))
	if distanceM < minRouteDistanceM {
		return Estimate{}, ErrRouteTooShort.WithRange(minRouteDistanceM, maxRouteDistanceM).
			WithMessage("distance %.0f m is below minimum %d m", distanceM, minRouteDistanceM)
	}
	if distanceM > maxRouteDistanceM {
		return Estimate{}, ErrRouteTooLong.WithRange(minRouteDistanceM, maxRouteDistanceM).
			WithMessage("distance %.0f m exceeds maximum %d m", distanceM, maxRouteDistanceM)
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
