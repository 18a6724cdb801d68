// Package sharepage renders the public page of a shared trip, in English or Urdu.
package sharepage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"mime"
	"path"
	"time"

	"github.com/jonboulle/clockwork"

	"saheli/server/internal/apigen"
	"saheli/server/internal/calendar"
	"saheli/server/internal/geo"
	"saheli/server/internal/places"
	"saheli/server/internal/trip"
)

// signalTimeout is the age from which the page warns that a position is stale.
const signalTimeout = 30 * time.Second

//go:embed assets *.html
var files embed.FS

var pageTemplate = template.Must(template.ParseFS(files, "page.html", "map.html"))

// stageProgress marks the segments of the progress bar that each status fills.
var stageProgress = map[apigen.TripStatus][]bool{
	apigen.TripStatusHeading:   {true, false, false, false},
	apigen.TripStatusArrived:   {true, true, false, false},
	apigen.TripStatusOnTrip:    {true, true, true, false},
	apigen.TripStatusCompleted: {true, true, true, true},
}

// Renderer builds the page.
type Renderer struct {
	Clock         clockwork.Clock
	Places        *places.Index
	HelplinePhone string
}

// page is the template's data. Trip is nil for a link that is not valid.
type page struct {
	Text          *texts
	HelplinePhone string
	Trip          *tripSection
}

type tripSection struct {
	*trip.Shared
	Title        string
	Subtitle     string
	Progress     []bool
	EtaMinutes   int
	PickupArea   string
	DropoffArea  string
	PositionName string
	PositionAge  string
	IsSignalLost bool
	Map          mapDrawing
}

// Render returns the page of shared, or the page of an invalid link if shared is nil.
// The first of languagePreferences that names English or Urdu decides the language.
func (r *Renderer) Render(shared *trip.Shared, languagePreferences ...string) ([]byte, error) {
	data := page{Text: selectTexts(languagePreferences), HelplinePhone: r.HelplinePhone}
	if shared != nil {
		data.Trip = r.buildTripSection(shared, data.Text)
	}
	var output bytes.Buffer
	if err := pageTemplate.Execute(&output, data); err != nil {
		return nil, fmt.Errorf("render share page: %w", err)
	}
	return output.Bytes(), nil
}

// FindAsset returns a file that the page refers to.
func FindAsset(name string) (content []byte, contentType string, found bool) {
	content, err := files.ReadFile("assets/" + name)
	return content, mime.TypeByExtension(path.Ext(name)), err == nil
}

func (r *Renderer) buildTripSection(shared *trip.Shared, text *texts) *tripSection {
	section := &tripSection{
		Shared:      shared,
		Title:       text.Titles[shared.Status],
		Subtitle:    describeTimes(shared, text),
		Progress:    stageProgress[shared.Status],
		PickupArea:  text.translateName(r.Places.FindAreaName(shared.Pickup)),
		DropoffArea: text.translateName(r.Places.FindAreaName(shared.Dropoff)),
		Map:         drawMap(shared, r.Places, text),
	}
	if shared.Status == apigen.TripStatusCancelled && shared.StartedAt != nil {
		section.Title = text.EndedEarly
	}
	if shared.EtaS != nil {
		section.EtaMinutes = max(1, (*shared.EtaS+30)/60)
	}
	if position := shared.Position; position != nil {
		age := r.Clock.Since(position.RecordedAt)
		section.PositionAge = text.formatAge(age)
		section.IsSignalLost = shared.EndedAt == nil && age >= signalTimeout
		if place, found := r.Places.Reverse(geo.Point{Lat: position.Lat, Lng: position.Lng}); found {
			section.PositionName = fmt.Sprintf(text.Near, text.translateName(place.Name))
		}
	}
	return section
}

func describeTimes(shared *trip.Shared, text *texts) string {
	switch {
	case shared.EndedAt != nil:
		return fmt.Sprintf(text.EndedAt, shared.EndedAt.In(calendar.Karachi).Format(text.TimeLayout))
	case shared.StartedAt != nil:
		return fmt.Sprintf(text.StartedAt, shared.StartedAt.In(calendar.Karachi).Format(text.TimeLayout))
	default:
		return text.NotStarted
	}
}
