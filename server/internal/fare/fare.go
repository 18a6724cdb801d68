// Package fare computes estimates, price limits and commission. Amounts are
// integer rupees and all arithmetic is exact.
package fare

import "fmt"

const (
	roundingStep = 10

	passengerMaxPercent = 150
	captainMinPercent   = 80
	captainMaxPercent   = 200
)

// Rates is the tariff. Base, PerKm and PerMinute are a car's terms; a rickshaw
// costs RickshawPercent of each.
type Rates struct {
	Base              int `env:"FARE_BASE" envDefault:"100"`
	PerKm             int `env:"FARE_PER_KM" envDefault:"30"`
	PerMinute         int `env:"FARE_PER_MINUTE" envDefault:"3"`
	RickshawPercent   int `env:"FARE_RICKSHAW_PERCENT" envDefault:"60"`
	CarMinimum        int `env:"FARE_CAR_MINIMUM" envDefault:"150"`
	RickshawMinimum   int `env:"FARE_RICKSHAW_MINIMUM" envDefault:"100"`
	CommissionPercent int `env:"FARE_COMMISSION_PERCENT" envDefault:"10"`
}

// Estimates holds the estimated fare of one route for each vehicle type.
type Estimates struct {
	Car      int
	Rickshaw int
}

// Range is an inclusive range of prices.
type Range struct {
	Min int
	Max int
}

// Validate returns an error that names the first setting that is out of range.
func (r Rates) Validate() error {
	amounts := Range{Min: 0, Max: 10_000}
	minimums := Range{Min: roundingStep, Max: amounts.Max}
	settings := []struct {
		name    string
		value   int
		allowed Range
	}{
		{"FARE_BASE", r.Base, amounts},
		{"FARE_PER_KM", r.PerKm, amounts},
		{"FARE_PER_MINUTE", r.PerMinute, amounts},
		{"FARE_RICKSHAW_PERCENT", r.RickshawPercent, Range{Min: 1, Max: 100}},
		{"FARE_CAR_MINIMUM", r.CarMinimum, minimums},
		{"FARE_RICKSHAW_MINIMUM", r.RickshawMinimum, minimums},
		{"FARE_COMMISSION_PERCENT", r.CommissionPercent, Range{Min: 0, Max: 100}},
	}
	for _, setting := range settings {
		if !setting.allowed.Contains(setting.value) {
			return fmt.Errorf("%s %d is outside the range %d to %d",
				setting.name, setting.value, setting.allowed.Min, setting.allowed.Max)
		}
	}
	return nil
}

// Estimate returns the fares for a route, each rounded up to 10 rupees and at
// least its vehicle's minimum.
func (r Rates) Estimate(distanceM, durationS int) Estimates {
	// 3,000 is the least common multiple of metres per kilometre and seconds per minute.
	const unitsPerRupee = 3000
	carUnits := r.Base*unitsPerRupee + r.PerKm*distanceM*(unitsPerRupee/1000) + r.PerMinute*durationS*(unitsPerRupee/60)
	scale := func(percent int) int {
		return divideRoundingUp(carUnits*percent, unitsPerRupee*100*roundingStep) * roundingStep
	}
	return Estimates{
		Car:      max(scale(100), r.CarMinimum),
		Rickshaw: max(scale(r.RickshawPercent), r.RickshawMinimum),
	}
}

// PassengerRange returns the fares that a passenger may offer: 100% to 150% of estimate.
func PassengerRange(estimate int) Range {
	return Range{Min: estimate, Max: estimate * passengerMaxPercent / 100}
}

// CaptainRange returns the prices that a captain may offer: 80% to 200% of estimate.
func CaptainRange(estimate int) Range {
	return Range{
		Min: divideRoundingUp(estimate*captainMinPercent, 100),
		Max: estimate * captainMaxPercent / 100,
	}
}

// Contains reports whether price is within the range.
func (r Range) Contains(price int) bool {
	return price >= r.Min && price <= r.Max
}

// Commission returns percent of price, rounded down.
func Commission(price, percent int) int {
	return price * percent / 100
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}
