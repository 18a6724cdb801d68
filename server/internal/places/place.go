// Package places holds the place list in memory and answers searches, reverse
// lookups and route steps from it. It also parses the files that extend the list.
package places

import (
	"math"

	"saheli/server/internal/geo"
)

// Category is the kind of a place.
type Category string

// The categories. An area is a neighbourhood or sector.
const (
	Area       Category = "area"
	Town       Category = "town"
	Market     Category = "market"
	Mall       Category = "mall"
	Hospital   Category = "hospital"
	University Category = "university"
	Station    Category = "station"
	Airport    Category = "airport"
	Park       Category = "park"
	Mosque     Category = "mosque"
	Landmark   Category = "landmark"
)

// categoryKeywords lists every category, with the words that describe each of
// its places in a query even when the place's name lacks them.
var categoryKeywords = map[Category]string{
	Area:       "area sector town colony سیکٹر",
	Town:       "city town شہر",
	Market:     "market bazaar مارکیٹ بازار",
	Mall:       "mall shopping مال",
	Hospital:   "hospital haspatal aspatal ہسپتال اسپتال ہاسپٹل",
	University: "university college campus یونیورسٹی جامعہ کالج",
	Station:    "station اسٹیشن سٹیشن",
	Airport:    "airport hawai adda ایئرپورٹ ائیرپورٹ ہوائی اڈا اڈہ",
	Park:       "park پارک",
	Mosque:     "mosque masjid مسجد",
	Landmark:   "",
}

// Values of Place.Source that the package assigns or interprets.
const (
	sourceModelWritten = "model-written"
	sourceGeoNames     = "geonames"
	sourceOperator     = "operator"
)

// Name is a name in both languages. Urdu is empty when it is unknown.
type Name struct {
	English string
	Urdu    string
}

// OptionalUrdu returns the Urdu name as an optional API field: nil when it is unknown.
func (n Name) OptionalUrdu() *string {
	if n.Urdu == "" {
		return nil
	}
	return &n.Urdu
}

// Place is one row of the place list.
type Place struct {
	Name     Name
	Category Category
	// Region is the place's city, or the province of a town. It may be empty.
	Region     string
	Point      geo.Point
	Aliases    []string
	Population int
	Source     string
}

// Result is a place with the address that distinguishes it from its namesakes.
type Result struct {
	Place
	Address Name
}

// IsApproximate reports whether the position has no published source.
func (p *Place) IsApproximate() bool {
	return p.Source == sourceModelWritten
}

func (p *Place) isSettlement() bool {
	return p.Category == Area || p.Category == Town
}

// Distances within which a place describes a point.
const (
	landmarkRadiusM = 500
	areaRadiusM     = 1500
	airportRadiusM  = 2000
	minTownRadiusM  = 2500
	maxTownRadiusM  = 30_000
)

// radiusM returns the distance within which the place describes a point. A
// town's radius grows with its population: 3.8 km at 100,000 and 12 km at 1,000,000.
func (p *Place) radiusM() float64 {
	switch p.Category {
	case Town:
		return min(max(12*math.Sqrt(float64(p.Population)), minTownRadiusM), maxTownRadiusM)
	case Airport:
		return airportRadiusM
	case Area:
		return areaRadiusM
	default:
		return landmarkRadiusM
	}
}
