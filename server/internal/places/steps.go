package places

import "saheli/server/internal/geo"

const (
	minStepDistanceM = 1500
	maxStepCount     = 6
)

// Step is one leg of the straight line between two points. It is not a street turn.
type Step struct {
	Direction geo.Direction
	DistanceM int
	// Nearby is the place at the end of the leg, or the zero Name.
	Nearby Name
}

// BuildSteps divides the line between two points into at most six legs whose
// distances sum to distanceM. Every leg but the last ends near a different place.
func (i *Index) BuildSteps(from, to geo.Point, distanceM int) []Step {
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

	var steps []Step
	coveredM := 0
	for leg := 1; leg < legCount; leg++ {
		nearby := findName(float64(leg) / float64(legCount))
		if isExcluded[nearby] {
			continue
		}
		isExcluded[nearby] = true
		endM := distanceM * leg / legCount
		steps = append(steps, Step{Direction: direction, DistanceM: endM - coveredM, Nearby: nearby})
		coveredM = endM
	}
	return append(steps, Step{Direction: direction, DistanceM: distanceM - coveredM, Nearby: destination})
}
