package payment

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/providerserver"
)

var testCharge = Charge{
	Reference: "T123ABC",
	Amount:    100,
	Phone:     "+923801234567",
	CNICLast6: "345678",
	CreatedAt: time.Date(2027, 1, 6, 20, 30, 0, 0, time.UTC),
}

func startProvider(t *testing.T, name apigen.WalletProvider) (WalletProvider, *providerserver.Server) {
	server := providerserver.Start(t)
	providers, err := LoadProviders(server.BuildEnvironment())
	require.NoError(t, err)
	return providers[name], server
}

func TestGenerateReferenceFitsBothProviders(t *testing.T) {
	require.Regexp(t, `^[A-Z0-9]{20}$`, GenerateReference())
}

func TestChargeThatTimesOutIsUnknown(t *testing.T) {
	for _, name := range []apigen.WalletProvider{apigen.WalletProviderJazzcash, apigen.WalletProviderEasypaisa} {
		provider, _ := startProvider(t, name)
		ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)

		outcome, err := provider.CreateTopup(ctx, testCharge)

		cancel()
		require.ErrorIs(t, err, context.DeadlineExceeded)
		require.Equal(t, Pending, outcome)
	}
}

func TestMalformedResponseIsNotQuotedInError(t *testing.T) {
	provider, server := startProvider(t, apigen.WalletProviderJazzcash)
	server.SetResponse(providerserver.JazzCashCharge, `{"pp_ResponseCode": 345678}`)

	_, err := provider.CreateTopup(t.Context(), testCharge)

	require.EqualError(t, err, "charge through JazzCash: "+server.URL+string(providerserver.JazzCashCharge)+
		" returned an incomplete or malformed body")
}

func TestRedirectDoesNotForwardCredentials(t *testing.T) {
	target := providerserver.Start(t)
	redirector := httptest.NewServer(http.RedirectHandler(target.URL+string(providerserver.EasypaisaInquiry), http.StatusTemporaryRedirect))
	defer redirector.Close()

	_, err := Easypaisa{InquiryURL: redirector.URL}.InquireStatus(t.Context(), "T123ABC", 100)

	require.ErrorContains(t, err, "HTTP status 307")
	require.Empty(t, target.ListRequests(providerserver.EasypaisaInquiry))
}

func FuzzParseCallback(f *testing.F) {
	jazzCash := JazzCash{IntegritySalt: providerserver.JazzCashSalt}
	signedBody := `{"pp_TxnRefNo": "T1", "pp_SecureHash": "` + jazzCash.computeHash(map[string]string{"pp_TxnRefNo": "T1"}) + `"}`
	f.Add(signedBody, "url=http://127.0.0.1/order-status/T1")
	f.Add(`{"pp_TxnRefNo": null, "pp_Amount": 1}`, "url=%00&url=T1")
	f.Add(`null`, "url=%zz")
	f.Add(`[{"pp_SecureHash"`, "url=/")

	f.Fuzz(func(t *testing.T, body, query string) {
		for _, provider := range []WalletProvider{jazzCash, Easypaisa{}} {
			request := httptest.NewRequest(http.MethodPost, "/", strings.NewReader(body))
			request.URL.RawQuery = query

			reference, err := provider.ParseCallback(request)

			if err != nil {
				require.Equal(t, errInvalidCallback, err)
				continue
			}
			require.Regexp(t, `^[A-Za-z0-9]{1,20}$`, reference)
			if provider == WalletProvider(jazzCash) {
				require.Equal(t, "T1", reference, "only the seed's reference has a signature")
			}
		}
	})
}
