package geo

import "math"

const (
	cellSizeDegrees = 0.02
	cellsPerRow     = 360 / cellSizeDegrees

	// coarseSizeDegrees is about 440 m north to south and 390 m east to west in Pakistan.
	coarseSizeDegrees = 0.004
)

// Cell returns the id of the 0.02-degree grid cell that contains point.
func Cell(point Point) int32 {
	row, column := locateCell(point)
	return row*cellsPerRow + column
}

// CoveringCells returns, in ascending order, the ids of the cells that cover the
// bounding box of a circle. The circle must not cross a pole or the antimeridian.
func CoveringCells(center Point, radiusM float64) []int32 {
	latSpan := radiusM / metresPerDegree
	lngSpan := latSpan / math.Cos((math.Abs(center.Lat)+latSpan)*math.Pi/180)
	firstRow, firstColumn := locateCell(Point{Lat: center.Lat - latSpan, Lng: center.Lng - lngSpan})
	lastRow, lastColumn := locateCell(Point{Lat: center.Lat + latSpan, Lng: center.Lng + lngSpan})

	var cells []int32
	for row := firstRow; row <= lastRow; row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			cells = append(cells, row*cellsPerRow+column)
		}
	}
	return cells
}

// Coarsen returns the centre of the square of about 400 m that contains point.
// It is deterministic, so averaging repeated results reveals nothing more.
func Coarsen(point Point) Point {
	return Point{Lat: coarsenDegrees(point.Lat), Lng: coarsenDegrees(point.Lng)}
}

func coarsenDegrees(degrees float64) float64 {
	return roundDegrees((math.Floor(degrees/coarseSizeDegrees) + 0.5) * coarseSizeDegrees)
}

func locateCell(point Point) (row, column int32) {
	return int32((point.Lat + 90) / cellSizeDegrees), int32((point.Lng + 180) / cellSizeDegrees)
}
