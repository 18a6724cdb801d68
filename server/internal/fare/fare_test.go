package fare_test

import (
	"math/big"
	"math/rand/v2"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/fare"
)

func parseRates(environment map[string]string) fare.Rates {
	return env.Must(env.ParseAsWithOptions[fare.Rates](env.Options{Environment: environment}))
}

var defaultRates = parseRates(map[string]string{})

func TestEstimateForTenKilometresAndTwentyMinutes(t *testing.T) {
	assert.Equal(t, fare.Estimates{Car: 460, Rickshaw: 280}, defaultRates.Estimate(10_000, 1200))
}

func TestEstimateRoundsOneExtraMetreUp(t *testing.T) {
	assert.Equal(t, 470, defaultRates.Estimate(10_001, 1200).Car)
}

func TestEstimateAppliesMinimums(t *testing.T) {
	assert.Equal(t, fare.Estimates{Car: 150, Rickshaw: 100}, defaultRates.Estimate(270, 32))
}

func TestEstimateUsesConfiguredRates(t *testing.T) {
	rates := parseRates(map[string]string{"FARE_PER_KM": "45", "FARE_RICKSHAW_PERCENT": "50"})

	assert.Equal(t, fare.Estimates{Car: 610, Rickshaw: 310}, rates.Estimate(10_000, 1200))
}

func TestEstimateIsTheSmallestMultipleOfTenThatCoversTheExactFare(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 5000 {
		distanceM, durationS := 3000+random.Int64N(200_000), random.Int64N(25_000)
		exact := new(big.Rat).Add(big.NewRat(60_000+18*distanceM, 1000), big.NewRat(18*durationS, 600))

		actual := int64(defaultRates.Estimate(int(distanceM), int(durationS)).Rickshaw)

		require.Zero(t, actual%10)
		require.GreaterOrEqual(t, big.NewRat(actual, 1).Cmp(exact), 0, "%d m, %d s", distanceM, durationS)
		require.Negative(t, big.NewRat(actual-10, 1).Cmp(exact), "%d m, %d s", distanceM, durationS)
	}
}

func TestPassengerRangeEndsAt150Percent(t *testing.T) {
	assert.Equal(t, fare.Range{Min: 460, Max: 690}, fare.PassengerRange(460))
}

func TestCaptainRangeSpans80To200Percent(t *testing.T) {
	assert.Equal(t, fare.Range{Min: 368, Max: 920}, fare.CaptainRange(460))
}

func TestRangeContainsBothLimits(t *testing.T) {
	for input, expected := range map[int]bool{367: false, 368: true, 920: true, 921: false} {
		assert.Equal(t, expected, fare.Range{Min: 368, Max: 920}.Contains(input), "price %d", input)
	}
}

func TestCommissionRoundsDown(t *testing.T) {
	for input, expected := range map[int]int{500: 50, 509: 50, 510: 51} {
		assert.Equal(t, expected, fare.Commission(input, 10), "price %d", input)
	}
}

func TestValidateNamesTheInvalidSetting(t *testing.T) {
	require.NoError(t, defaultRates.Validate())
	require.EqualError(t, parseRates(map[string]string{"FARE_COMMISSION_PERCENT": "110"}).Validate(),
		"FARE_COMMISSION_PERCENT 110 is outside the range 0 to 100")
}
