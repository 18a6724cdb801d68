package main

import (
	"context"

	"gorm.io/gorm"

	"saheli/server/dev/simulator"
	"saheli/server/internal/apigen"
	"saheli/server/internal/app"
	"saheli/server/internal/model"
	"saheli/server/test/fixture"
)

const (
	passengerPhone = "+923800000001"
	reviewerPhone  = "+923800000021"
)

var seededCaptains = []fixture.Captain{
	{Phone: "+923800000011", Name: "Sana Malik", Balance: 1500, RatingSum: 588, RatingCount: 120},
	{
		Phone: "+923800000012", Name: "Hina Raza", Balance: 1500, RatingSum: 408, RatingCount: 85,
		Vehicle: newCar("Honda", "City", "Silver", "LEA-17-1234"),
	},
	{
		Phone: "+923800000013", Name: "Rubina Bibi", Balance: 150, RatingSum: 188, RatingCount: 40,
		Vehicle: newCar("Suzuki", "Cultus", "Grey", "RIA-915"),
	},
	{
		Phone: "+923800000014", Name: "Zainab Qureshi", Status: apigen.CaptainStatusPending,
		Vehicle: newCar("Toyota", "Vitz", "Blue", "AFK-207"),
	},
	{
		Phone: "+923800000015", Name: "Mehwish Ali", Status: apigen.CaptainStatusRejected,
		RejectReason: new("Your selfie is too dark to compare with your photo. Please take it again in daylight."),
		Vehicle:      newCar("Suzuki", "Wagon R", "Red", "AJX-664"),
	},
}

func newCar(manufacturer, modelName, colour, plate string) model.Vehicle {
	return model.Vehicle{Type: apigen.VehicleTypeCar, Make: manufacturer, Model: modelName, Colour: colour, Plate: plate, Year: 2020}
}

// seedOnce creates the test logins and their history in a database that has no users.
func seedOnce(ctx context.Context, instance *app.App, history historySeeder) error {
	db := instance.Services.DB.WithContext(ctx)
	var userCount int64
	if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	if err := db.Transaction(createAccounts); err != nil {
		return err
	}
	return history.seed(ctx)
}

func createAccounts(tx *gorm.DB) error {
	if _, err := fixture.CreateUser(tx, passengerPhone, "Ayesha Khan", apigen.RolePassenger); err != nil {
		return err
	}
	if _, err := fixture.CreateUser(tx, reviewerPhone, "Nadia Farooq", apigen.RoleReviewer); err != nil {
		return err
	}
	for _, captain := range seededCaptains {
		if _, err := fixture.CreateCaptain(tx, captain); err != nil {
			return err
		}
	}
	return simulator.CreateAccounts(tx)
}
