// Package calendar defines days and weeks in Pakistan's time zone.
package calendar

import "time"

// Karachi is Asia/Karachi, which has no daylight saving time.
var Karachi = time.FixedZone("PKT", 5*60*60)

// StartOfDay returns the midnight in Karachi at or before instant.
func StartOfDay(instant time.Time) time.Time {
	year, month, day := instant.In(Karachi).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, Karachi)
}

// StartOfWeek returns the Monday midnight in Karachi at or before instant.
func StartOfWeek(instant time.Time) time.Time {
	day := StartOfDay(instant)
	daysSinceMonday := (int(day.Weekday()) + 6) % 7
	return day.AddDate(0, 0, -daysSinceMonday)
}
