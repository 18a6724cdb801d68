// Package providerserver imitates the JazzCash and Easypaisa APIs on a local HTTP server.
// It shares no code with the clients in package payment.
package providerserver

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"
)

// The merchant's secrets.
const (
	JazzCashPassword  = "jazzcash-secret-password"
	JazzCashSalt      = "0F5DD14AE2"
	EasypaisaPassword = "easypaisa-secret-password"
)

// EasypaisaCredentials is the value that the Credentials header must have.
var EasypaisaCredentials = base64.StdEncoding.EncodeToString([]byte("saheli:" + EasypaisaPassword))

// Endpoint is the path of one provider operation.
type Endpoint string

// The providers' paths.
const (
	JazzCashCharge   Endpoint = "/ApplicationAPI/API/2.0/Purchase/DoMWalletTransaction"
	JazzCashInquiry  Endpoint = "/ApplicationAPI/API/PaymentInquiry/Inquire"
	EasypaisaCharge  Endpoint = "/easypay-service/rest/v4/initiate-ma-transaction"
	EasypaisaInquiry Endpoint = "/easypay-service/rest/v4/inquire-transaction"
)

// Server checks each request's credentials, and answers with the endpoint's
// configured body. An endpoint without one never answers.
type Server struct {
	URL string

	mutex     sync.Mutex
	responses map[Endpoint]string
	requests  map[Endpoint][]map[string]string
}

// Start returns a server whose inquiries report a pending payment.
func Start(t *testing.T) *Server {
	server := &Server{
		responses: map[Endpoint]string{
			JazzCashInquiry:  `{"pp_ResponseCode": "000", "pp_PaymentResponseCode": "157", "pp_Status": "Pending"}`,
			EasypaisaInquiry: `{"responseCode": "0000", "transactionStatus": "PENDING"}`,
		},
		requests: map[Endpoint][]map[string]string{},
	}
	httpServer := httptest.NewServer(server)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// BuildEnvironment returns the variables that point both clients at the server.
func (s *Server) BuildEnvironment() map[string]string {
	return map[string]string{
		"JAZZCASH_MERCHANT_ID":     "MER123",
		"JAZZCASH_PASSWORD":        JazzCashPassword,
		"JAZZCASH_INTEGRITY_SALT":  JazzCashSalt,
		"JAZZCASH_CHARGE_URL":      s.URL + string(JazzCashCharge),
		"JAZZCASH_INQUIRY_URL":     s.URL + string(JazzCashInquiry),
		"EASYPAISA_USERNAME":       "saheli",
		"EASYPAISA_PASSWORD":       EasypaisaPassword,
		"EASYPAISA_STORE_ID":       "4321",
		"EASYPAISA_ACCOUNT_NUMBER": "98765432",
		"EASYPAISA_EMAIL":          "payments@saheli.example",
		"EASYPAISA_CHARGE_URL":     s.URL + string(EasypaisaCharge),
		"EASYPAISA_INQUIRY_URL":    s.URL + string(EasypaisaInquiry),
	}
}

// SetResponse sets the body with which endpoint answers.
func (s *Server) SetResponse(endpoint Endpoint, body string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.responses[endpoint] = body
}

// ListRequests returns the bodies that endpoint has received, oldest first.
func (s *Server) ListRequests(endpoint Endpoint) []map[string]string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests[endpoint])
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	endpoint := Endpoint(request.URL.Path)
	var fields map[string]string
	decodeError := json.NewDecoder(request.Body).Decode(&fields)

	s.mutex.Lock()
	s.requests[endpoint] = append(s.requests[endpoint], fields)
	body, hasResponse := s.responses[endpoint]
	s.mutex.Unlock()

	switch {
	case decodeError != nil || request.Method != http.MethodPost || request.Header.Get("Content-Type") != "application/json":
		writer.WriteHeader(http.StatusBadRequest)
	case !hasValidCredentials(request, fields):
		writer.WriteHeader(http.StatusUnauthorized)
	case hasResponse:
		_, _ = writer.Write([]byte(body))
	default:
		<-request.Context().Done()
	}
}

// BuildJazzCashCallback returns a callback body for reference, signed with salt.
// Like the real one, it has a null value and echoes the password.
func BuildJazzCashCallback(reference, salt string) map[string]any {
	fields := map[string]string{"pp_TxnRefNo": reference, "pp_ResponseCode": "121", "pp_Password": JazzCashPassword}
	callback := map[string]any{"pp_BankID": nil, "pp_SecureHash": computeHash(fields, salt)}
	for name, value := range fields {
		callback[name] = value
	}
	return callback
}

// BuildEasypaisaQuery returns a callback query whose url names reference on this server.
func (s *Server) BuildEasypaisaQuery(reference string) string {
	return url.Values{"url": {s.URL + "/order-status/" + reference}}.Encode()
}

func hasValidCredentials(request *http.Request, fields map[string]string) bool {
	if strings.HasPrefix(request.URL.Path, "/ApplicationAPI/") {
		return fields["pp_Password"] == JazzCashPassword && fields["pp_SecureHash"] == computeHash(fields, JazzCashSalt)
	}
	return request.Header.Get("Credentials") == EasypaisaCredentials
}

func computeHash(fields map[string]string, salt string) string {
	var names []string
	for name, value := range fields {
		if name != "pp_SecureHash" && value != "" {
			names = append(names, name)
		}
	}
	slices.Sort(names)
	mac := hmac.New(sha256.New, []byte(salt))
	mac.Write([]byte(salt))
	for _, name := range names {
		mac.Write([]byte("&" + fields[name]))
	}
	return strings.ToUpper(hex.EncodeToString(mac.Sum(nil)))
}
