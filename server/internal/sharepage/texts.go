package sharepage

import (
	"cmp"
	"fmt"
	"time"

	"golang.org/x/text/language"

	"saheli/server/internal/apigen"
	"saheli/server/internal/places"
)

// texts holds the page's words in one language. A field with a verb is a fmt format.
type texts struct {
	Language, Direction              string
	OtherLanguage, OtherLanguageName string
	TimeLayout                       string

	AppName, PageTitle, Live       string
	Titles                         map[apigen.TripStatus]string
	EndedEarly                     string
	NotStarted, StartedAt, EndedAt string
	MinuteUnit, Captain, Plate     string

	MapLabel, Pickup, Dropoff, UnknownArea string
	LastPosition, Near, OpenInMaps         string
	JustNow, SecondsAgo, MinutesAgo        string
	SignalLost, Offline                    string

	CallHelpline, CallPolice, Footnote string
	InvalidTitle, InvalidMessage       string
}

var english = texts{
	Language: "en", Direction: "ltr", OtherLanguage: "ur", OtherLanguageName: "اردو",
	TimeLayout: "3:04 pm",

	AppName:   "Saheli",
	PageTitle: "Shared trip",
	Live:      "Live",
	Titles: map[apigen.TripStatus]string{
		apigen.TripStatusHeading:   "The captain is on her way",
		apigen.TripStatusArrived:   "The captain has arrived",
		apigen.TripStatusOnTrip:    "Trip in progress",
		apigen.TripStatusCompleted: "Trip completed",
		apigen.TripStatusCancelled: "Trip cancelled",
	},
	EndedEarly: "Trip ended early",
	NotStarted: "The trip has not started yet",
	StartedAt:  "Started at %s",
	EndedAt:    "Ended at %s",
	MinuteUnit: "min",
	Captain:    "Captain",
	Plate:      "Number plate",

	MapLabel:     "Sketch of the pickup, the captain and the drop-off",
	Pickup:       "Pickup",
	Dropoff:      "Drop-off",
	UnknownArea:  "Unnamed area",
	LastPosition: "Last location",
	Near:         "Near %s",
	OpenInMaps:   "Open in Maps",
	JustNow:      "Updated just now",
	SecondsAgo:   "Updated %d seconds ago",
	MinutesAgo:   "Updated %d min ago",
	SignalLost:   "Signal lost. The map shows the last known location.",
	Offline:      "This page cannot update. Check your connection.",

	CallHelpline:   "Call the helpline",
	CallPolice:     "Call police (15)",
	Footnote:       "This link stops working 30 minutes after the trip.",
	InvalidTitle:   "This link is not active",
	InvalidMessage: "Ask the person who sent it for a new one.",
}

var urdu = texts{
	Language: "ur", Direction: "rtl", OtherLanguage: "en", OtherLanguageName: "English",
	TimeLayout: "3:04",

	AppName:   "سہیلی",
	PageTitle: "شیئر کیا گیا سفر",
	Live:      "لائیو",
	Titles: map[apigen.TripStatus]string{
		apigen.TripStatusHeading:   "کپتان آ رہی ہیں",
		apigen.TripStatusArrived:   "کپتان پہنچ گئی ہیں",
		apigen.TripStatusOnTrip:    "سفر جاری ہے",
		apigen.TripStatusCompleted: "سفر مکمل ہو گیا",
		apigen.TripStatusCancelled: "سفر منسوخ ہو گیا",
	},
	EndedEarly: "سفر راستے میں ختم ہو گیا",
	NotStarted: "سفر ابھی شروع نہیں ہوا",
	StartedAt:  "%s بجے شروع ہوا",
	EndedAt:    "%s بجے ختم ہوا",
	MinuteUnit: "منٹ",
	Captain:    "کپتان",
	Plate:      "نمبر پلیٹ",

	MapLabel:     "پک اپ، کپتان اور منزل کا خاکہ",
	Pickup:       "پک اپ",
	Dropoff:      "منزل",
	UnknownArea:  "نامعلوم علاقہ",
	LastPosition: "آخری لوکیشن",
	Near:         "%s کے قریب",
	OpenInMaps:   "میپس میں کھولیں",
	JustNow:      "تازہ لوکیشن",
	SecondsAgo:   "%d سیکنڈ پہلے کی لوکیشن",
	MinutesAgo:   "%d منٹ پہلے کی لوکیشن",
	SignalLost:   "سگنل نہیں مل رہا۔ نقشے پر آخری لوکیشن دکھائی گئی ہے۔",
	Offline:      "یہ صفحہ تازہ نہیں ہو رہا۔ اپنا انٹرنیٹ دیکھیں۔",

	CallHelpline:   "ہیلپ لائن کو کال",
	CallPolice:     "پولیس کو کال (15)",
	Footnote:       "یہ لنک سفر ختم ہونے کے 30 منٹ بعد بند ہو جاتا ہے۔",
	InvalidTitle:   "یہ لنک فعال نہیں ہے",
	InvalidMessage: "جنہوں نے یہ لنک بھیجا ہے ان سے نیا لنک منگوائیں۔",
}

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Urdu})

func selectTexts(preferences []string) *texts {
	_, index := language.MatchStrings(languageMatcher, preferences...)
	return []*texts{&english, &urdu}[index]
}

func (t *texts) translateName(name places.Name) string {
	if t == &urdu {
		return cmp.Or(name.Urdu, name.English, t.UnknownArea)
	}
	return cmp.Or(name.English, t.UnknownArea)
}

func (t *texts) formatAge(age time.Duration) string {
	switch {
	case age < 5*time.Second:
		return t.JustNow
	case age < time.Minute:
		return fmt.Sprintf(t.SecondsAgo, int(age.Seconds()))
	default:
		return fmt.Sprintf(t.MinutesAgo, int(age.Minutes()))
	}
}
