package sharepage

import (
	"fmt"
	"image"
	"math"
	"slices"
	"unicode/utf8"

	"saheli/server/internal/apigen"
	"saheli/server/internal/geo"
	"saheli/server/internal/places"
	"saheli/server/internal/trip"
)

// Sizes are in the units of the viewBox in map.html.
const (
	mapWidth         = 390
	mapHeight        = 390
	markerRadius     = 20
	labelHeight      = 28
	runeWidth        = 7
	labelPadding     = 24
	labelSpacing     = 16
	maxAreaRunes     = 18
	minMetresPerUnit = 4
)

var (
	// visibleFrame is the part of the map that the header and the sheet leave uncovered.
	visibleFrame = image.Rect(8, 64, mapWidth-8, mapHeight-32)
	markerFrame  = image.Rect(64, 116, mapWidth-64, mapHeight-84)
)

// mapDrawing is the data of map.html. Captain is nil without a position.
type mapDrawing struct {
	Pickup, Dropoff image.Point
	Captain         *image.Point
	// NextLeg and OtherLeg are SVG path data. NextLeg is empty once the trip has ended.
	NextLeg, OtherLeg string
	Stops, Areas      []label
}

type label struct {
	Text   string
	Center image.Point
	Box    image.Rectangle
}

// projection is an azimuthal equidistant projection around center, with north up.
type projection struct {
	center        geo.Point
	metresPerUnit float64
}

func drawMap(shared *trip.Shared, index *places.Index, text *texts) mapDrawing {
	points := []geo.Point{shared.Pickup, shared.Dropoff}
	if position := shared.Position; position != nil {
		points = append(points, geo.Point{Lat: position.Lat, Lng: position.Lng})
	}
	view := fitProjection(points)
	drawing := mapDrawing{Pickup: view.project(shared.Pickup), Dropoff: view.project(shared.Dropoff)}
	drawing.OtherLeg = view.drawArc(shared.Pickup, shared.Dropoff)
	if shared.Position != nil {
		position := points[2]
		drawing.Captain = new(view.project(position))
		switch shared.Status {
		case apigen.TripStatusHeading:
			drawing.NextLeg = view.drawArc(position, shared.Pickup)
		case apigen.TripStatusOnTrip:
			drawing.NextLeg, drawing.OtherLeg = view.drawArc(position, shared.Dropoff), view.drawArc(shared.Pickup, position)
		default:
		}
	}

	var occupied layout
	for _, point := range points {
		center := view.project(point)
		occupied = append(occupied, image.Rectangle{Min: center, Max: center}.Inset(-markerRadius))
	}
	drawing.Stops = slices.Concat(occupied.placeBeside(text.Pickup, drawing.Pickup), occupied.placeBeside(text.Dropoff, drawing.Dropoff))
	for _, area := range index.ListAreas(view.center, view.metresPerUnit*mapWidth/2) {
		name := text.translateName(area.Name)
		if utf8.RuneCountInString(name) <= maxAreaRunes {
			drawing.Areas = append(drawing.Areas, occupied.place(name, view.project(area.Point))...)
		}
	}
	return drawing
}

// fitProjection returns the closest view that holds points within markerFrame.
func fitProjection(points []geo.Point) projection {
	southWest, northEast := points[0], points[0]
	for _, point := range points {
		southWest = geo.Point{Lat: min(southWest.Lat, point.Lat), Lng: min(southWest.Lng, point.Lng)}
		northEast = geo.Point{Lat: max(northEast.Lat, point.Lat), Lng: max(northEast.Lng, point.Lng)}
	}
	northWest := geo.Point{Lat: northEast.Lat, Lng: southWest.Lng}
	return projection{
		center: geo.Interpolate(southWest, northEast, 0.5),
		metresPerUnit: max(
			geo.DistanceM(northWest, northEast)/float64(markerFrame.Dx()),
			geo.DistanceM(northWest, southWest)/float64(markerFrame.Dy()),
			minMetresPerUnit,
		),
	}
}

func (p projection) project(point geo.Point) image.Point {
	distance := geo.DistanceM(p.center, point) / p.metresPerUnit
	east, north := math.Sincos(geo.Bearing(p.center, point) * math.Pi / 180)
	origin := markerFrame.Min.Add(markerFrame.Max).Div(2)
	return origin.Add(image.Pt(int(math.Round(east*distance)), int(math.Round(-north*distance))))
}

// drawArc returns a curve, so that the map does not present the straight-line route as a road.
func (p projection) drawArc(from, to geo.Point) string {
	start, end := p.project(from), p.project(to)
	control := start.Add(end).Div(2).Add(image.Pt(end.Y-start.Y, start.X-end.X).Div(4))
	return fmt.Sprintf("M%d,%d Q%d,%d %d,%d", start.X, start.Y, control.X, control.Y, end.X, end.Y)
}

// layout holds the boxes that markers and labels already cover.
type layout []image.Rectangle

// place returns one label at the first of centers where it is visible and covers nothing, or none.
func (l *layout) place(text string, centers ...image.Point) []label {
	halfSize := image.Pt((utf8.RuneCountInString(text)*runeWidth+labelPadding)/2, labelHeight/2)
	for _, center := range centers {
		box := image.Rectangle{Min: center.Sub(halfSize), Max: center.Add(halfSize)}
		if box.In(visibleFrame) && !slices.ContainsFunc(*l, box.Overlaps) {
			*l = append(*l, box.Inset(-labelSpacing))
			return []label{{Text: text, Center: center, Box: box}}
		}
	}
	return nil
}

// placeBeside tries below, above, right of and left of marker.
func (l *layout) placeBeside(text string, marker image.Point) []label {
	vertical, horizontal := image.Pt(0, markerRadius+labelHeight/2), image.Pt(3*markerRadius, 0)
	return l.place(text, marker.Add(vertical), marker.Sub(vertical), marker.Add(horizontal), marker.Sub(horizontal))
}
