package places

import (
	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
)

const (
	minStepDistanceM = 1500
	maxStepCount     = 6
)

// BuildSteps divides the line between two points into at most six legs whose
// distances sum to distanceM. Every leg but the last ends near a different place.
// A leg is never a street turn.
func (i *Index) BuildSteps(from, to geo.Point, distanceM int) []apigen.RouteStep {
	current := i.current.Load()
	findName := func(fraction float64) Name {
		if place := current.spatial.findLocal(geo.Interpolate(from, to, fraction), acceptAny); place != nil {
			return place.Name
		}
		return Name{}
	}
	direction := geo.CompassDirection(from, to)
	legCount := min(distanceM/minStepDistanceM, maxStepCount)
	destination := findName(1)
	isExcluded := map[Name]bool{{}: true, findName(0): true, destination: true}

	var steps []apigen.RouteStep
	coveredM := 0
	for leg := 1; leg < legCount; leg++ {
		nearby := findName(float64(leg) / float64(legCount))
		if isExcluded[nearby] {
			continue
		}
		isExcluded[nearby] = true
		endM := distanceM * leg / legCount
		steps = append(steps, newStep(direction, endM-coveredM, nearby))
		coveredM = endM
	}
	return append(steps, newStep(direction, distanceM-coveredM, destination))
}

func newStep(direction geo.Direction, distanceM int, nearby Name) apigen.RouteStep {
	step := apigen.RouteStep{Direction: apigen.Direction(direction), DistanceM: distanceM, PlaceNameUr: nearby.OptionalUrdu()}
	if nearby.English != "" {
		step.PlaceName = &nearby.English
	}
	return step
}
