package simulator

import (
	"time"

	"gorm.io/gorm"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
	"saheli/server/test/fixture"
)

// phonePattern matches the simulator's accounts in SQL, so that they never serve each other.
const phonePattern = "+9238099%"

// Phones of the two captains who drive the seeded trips.
const (
	CarCaptainPhone      = "+923809900001"
	RickshawCaptainPhone = "+923809900003"
)

type captainProfile struct {
	account    fixture.Captain
	offerDelay time.Duration
	// markupPercent raises her price above the passenger's fare.
	markupPercent int
	// bearing and distanceM place her relative to the pickup.
	bearing   float64
	distanceM float64
}

type passengerProfile struct {
	phone string
	name  string
	// bearing places her pickup relative to the captain.
	bearing float64
}

var captainProfiles = []captainProfile{
	{
		account:    newCaptain(CarCaptainPhone, "Farah Siddiqui", 49, apigen.VehicleTypeCar, "White", "Suzuki", "Alto", "AXB-318"),
		offerDelay: 2 * time.Second, bearing: 50, distanceM: 1100,
	},
	{
		account:    newCaptain("+923809900002", "Amna Sheikh", 48, apigen.VehicleTypeCar, "Silver", "Honda", "City", "LEB-19-5507"),
		offerDelay: 5 * time.Second, markupPercent: 12, bearing: 200, distanceM: 2100,
	},
	{
		account:    newCaptain(RickshawCaptainPhone, "Shazia Parveen", 47, apigen.VehicleTypeRickshaw, "Pink", "Sazgar", "Deluxe", "RIR-2041"),
		offerDelay: 2 * time.Second, bearing: 120, distanceM: 900,
	},
	{
		account:    newCaptain("+923809900004", "Nasreen Akhtar", 49, apigen.VehicleTypeRickshaw, "Green", "New Asia", "Double Shock", "RIU-7736"),
		offerDelay: 6 * time.Second, markupPercent: 10, bearing: 290, distanceM: 1700,
	},
}

var passengerProfiles = []passengerProfile{
	{phone: "+923809900011", name: "Maryam Aziz", bearing: 70},
	{phone: "+923809900012", name: "Iqra Hussain", bearing: 190},
}

func newCaptain(phone, name string, ratingTenths int, vehicleType apigen.VehicleType, colour, manufacturer, modelName, plate string) fixture.Captain {
	return fixture.Captain{
		Phone: phone, Name: name, Balance: 25_000, RatingSum: ratingTenths * 10, RatingCount: 100,
		Vehicle: model.Vehicle{Type: vehicleType, Make: manufacturer, Model: modelName, Colour: colour, Plate: plate, Year: 2021},
	}
}

// CreateAccounts stores the simulator's captains and passengers.
func CreateAccounts(db *gorm.DB) error {
	for _, profile := range captainProfiles {
		if _, err := fixture.CreateCaptain(db, profile.account); err != nil {
			return err
		}
	}
	for _, profile := range passengerProfiles {
		if _, err := fixture.CreateUser(db, profile.phone, profile.name, apigen.RolePassenger); err != nil {
			return err
		}
	}
	return nil
}
