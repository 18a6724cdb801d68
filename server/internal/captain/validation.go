package captain

import (
	"net/http"
	"strings"
	"time"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/calendar"
	"saheli/server/internal/textinput"
)

const (
	cnicDigitCount      = 13
	maxAge              = 100
	earliestVehicleYear = 1980
)

var (
	errCNICInvalid      = newFieldError("CNIC_INVALID", "cnic", "cnic is not 13 digits")
	errPlateInvalid     = newFieldError("PLATE_INVALID", "vehicle.plate", "plate is not 3 to 16 Latin letters, digits and separators")
	errYearInvalid      = newFieldError("VEHICLE_YEAR_INVALID", "vehicle.year", "year is out of range")
	errBirthDateInvalid = newFieldError("BIRTH_DATE_INVALID", "dob", "dob is in the future or more than 100 years ago")
	errTooYoung         = newFieldError("CAPTAIN_TOO_YOUNG", "dob", "age is below the minimum")
)

// ParseApplication returns input with its text in stored form. It returns CNIC_INVALID,
// BIRTH_DATE_INVALID, CAPTAIN_TOO_YOUNG, PLATE_INVALID or VEHICLE_YEAR_INVALID.
func (s *Service) ParseApplication(input apigen.ApplicationInput) (apigen.ApplicationInput, error) {
	today := s.Clock.Now().In(calendar.Karachi)
	input.Name = strings.TrimSpace(input.Name)

	var isValid bool
	if input.Cnic, isValid = textinput.ParseDigits(input.Cnic, cnicDigitCount); !isValid {
		return input, errCNICInvalid
	}
	switch age := getAge(input.Dob.Time, today); {
	case age < 0 || age > maxAge:
		return input, errBirthDateInvalid
	case age < s.MinimumAge:
		return input, errTooYoung.WithRange(s.MinimumAge, maxAge)
	}

	var err error
	input.Vehicle, err = parseVehicle(input.Vehicle, today)
	return input, err
}

func parseVehicle(vehicle apigen.VehicleInput, today time.Time) (apigen.VehicleInput, error) {
	vehicle.Make = strings.TrimSpace(vehicle.Make)
	vehicle.Model = strings.TrimSpace(vehicle.Model)
	vehicle.Colour = strings.TrimSpace(vehicle.Colour)

	var isValid bool
	if vehicle.Plate, isValid = textinput.ParsePlate(vehicle.Plate); !isValid {
		return vehicle, errPlateInvalid
	}
	// Next year's models go on sale before the year begins.
	latestYear := today.Year() + 1
	if vehicle.Year < earliestVehicleYear || vehicle.Year > latestYear {
		return vehicle, errYearInvalid.WithRange(earliestVehicleYear, latestYear)
	}
	return vehicle, nil
}

// getAge returns the completed years on today, which is negative for a future birthDate.
func getAge(birthDate, today time.Time) int {
	age := today.Year() - birthDate.Year()
	birthday := time.Date(today.Year(), birthDate.Month(), birthDate.Day(), 0, 0, 0, 0, today.Location())
	if today.Before(birthday) {
		return age - 1
	}
	return age
}

func newFieldError(code apigen.ErrorCode, field, message string) apperror.Error {
	return apperror.New(http.StatusBadRequest, code, message).WithField(field)
}
