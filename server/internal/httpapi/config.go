package httpapi

import (
	"context"

	"saheli/server/internal/apigen"
	"saheli/server/internal/fare"
	"saheli/server/internal/ride"
	"saheli/server/internal/trip"
	"saheli/server/internal/wallet"
)

func (h *Handlers) GetConfig(context.Context, apigen.GetConfigRequestObject) (apigen.GetConfigResponseObject, error) {
	rates := h.Config.Rates
	return apigen.GetConfig200JSONResponse{
		HelplinePhone: h.Config.HelplinePhone,
		WhatsappPhone: h.Config.WhatsappPhone,
		Channels:      h.Auth.SMS.Channels(),
		FareRates: apigen.FareRates{
			Car:      newFareRate(rates, 100, rates.CarMinimum),
			Rickshaw: newFareRate(rates, rates.RickshawPercent, rates.RickshawMinimum),
		},
		CommissionPercent: rates.CommissionPercent,
		DetourFactor:      h.Config.RouteModel.DetourFactor,
		SpeedKmh:          h.Config.RouteModel.SpeedKmh,
		MinimumCaptainAge: h.Config.MinimumCaptainAge,
		MinimumBalance:    h.Config.MinimumBalance,

		WalletProviders: h.Wallet.ListProviders(),
		MinimumTopup:    wallet.MinimumTopup,
		MaximumTopup:    wallet.MaximumTopup,

		MatchRadiusM:     ride.MatchRadiusM,
		OfferDurationS:   int(ride.OfferDuration.Seconds()),
		RequestDurationS: int(ride.RequestDuration.Seconds()),
		NoShowWaitS:      int(trip.NoShowWait.Seconds()),
	}, nil
}

func newFareRate(rates fare.Rates, percent, minimum int) apigen.FareRate {
	scale := func(amount int) float64 { return float64(amount*percent) / 100 }
	return apigen.FareRate{Base: scale(rates.Base), PerKm: scale(rates.PerKm), PerMinute: scale(rates.PerMinute), Minimum: minimum}
}
