package test

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
)

// operationCase is a valid call of one operation of openapi.yaml.
type operationCase struct {
	// id replaces {id} in the operation's path.
	id    uuid.UUID
	query string
	body  any
	// strangerCode is the refusal for a user who has the role, but does not own the ids in the call.
	strangerCode apigen.ErrorCode
}

// declaredOperation is an operation of openapi.yaml with its case.
type declaredOperation struct {
	*openapi3.Operation
	operationCase
	method, pathTemplate string
	role                 apigen.Role
	isPublic             bool
}

// operationEnv has one resource of each kind, owned by the participants of an active trip.
type operationEnv struct {
	*testEnv
	ride       testRide
	reviewer   actor
	operations []declaredOperation
}

// newOperationEnv fails the test unless the cases and the operations of openapi.yaml have the same ids.
func newOperationEnv(t *testing.T) operationEnv {
	env := operationEnv{testEnv: newTestEnv(t)}
	env.reviewer = env.createReviewer(t)
	passenger, captain := env.createPassenger(t), env.createCaptain(t)
	offer := captain.sendOffer(t, passenger.createRequest(t))
	trip := mustCall[apigen.Trip](t, passenger, "POST", "/offers/"+offer.ID.String()+"/accept", nil)
	env.ride = testRide{passenger: passenger, captain: captain, trip: trip}

	cases := env.buildCases(t, offer)
	for pathTemplate, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			require.Contains(t, slices.Collect(maps.Keys(cases)), operation.OperationID, "operation has no case in buildCases")
			role, _ := operation.Extensions["x-role"].(string)
			env.operations = append(env.operations, declaredOperation{
				Operation: operation, operationCase: cases[operation.OperationID], method: method, pathTemplate: pathTemplate,
				role: apigen.Role(role), isPublic: operation.Security != nil && len(*operation.Security) == 0,
			})
		}
	}
	require.Len(t, cases, len(env.operations))
	return env
}

func (env operationEnv) buildCases(t *testing.T, offer apigen.Offer) map[string]operationCase {
	passenger, captain, tripID := env.ride.passenger, env.ride.captain, env.ride.trip.ID
	place := passenger.savePlace(t, buildSavedPlace("home", "Home"))
	reportID := env.ride.fileReport(t, passenger).ID
	application := passenger.buildApplicationInput(t)
	bonus := apigen.BonusInput{ID: env.reviewer.createBonus(t, buildBonusRule(5)).ID, Rule: buildBonusRule(5)}
	request, topup, report := buildRequestInput(), buildTopupInput(), buildReportInput(apigen.ReportCategoryOther)
	request.ID, report.TripID = offer.RequestID, &tripID
	captain.postTopup(t, topup)
	message, reason := object{"id": uuid.New(), "body": "Hello"}, object{"reason": "Complaint"}
	const position = "lat=33.7&lng=73.05"

	return map[string]operationCase{
		"getHealth": {}, "getReadiness": {}, "getConfig": {}, "openSocket": {}, "getSharePage": {}, "getShareAsset": {},
		"receiveQueryCallback": {}, "receiveBodyCallback": {},
		"deleteSession": {}, "getMe": {}, "deleteMe": {}, "getState": {}, "listSavedPlaces": {}, "listTrips": {}, "listReports": {},
		"uploadPhoto": {}, "getApplication": {}, "listRequestCards": {}, "getPerformance": {}, "getWallet": {},
		"listWalletTransactions": {}, "listReviewReports": {}, "listReviewCaptains": {}, "listBonuses": {},

		"sendCode":        {body: object{"phone": signInPhone, "channel": "sms"}},
		"createSession":   {body: object{"phone": signInPhone, "code": "123456"}},
		"updateMe":        {body: object{"name": "Hira Shah"}},
		"searchPlaces":    {query: "query=mosque"},
		"reverseGeocode":  {query: position},
		"planRoute":       {body: buildRouteInput(5000)},
		"setAvailability": {body: object{"online": false}},
		"sendPing":        {body: buildPing(captainStart, 0)},

		"savePlace":            {body: place, strangerCode: "ID_CONFLICT"},
		"deleteSavedPlace":     {id: place.ID, strangerCode: "NOT_FOUND"},
		"createRequest":        {body: request, strangerCode: "ID_CONFLICT"},
		"getRequest":           {id: request.ID, strangerCode: "REQUEST_NOT_FOUND"},
		"raiseFare":            {id: request.ID, body: object{"offeredFare": 550}, strangerCode: "REQUEST_NOT_FOUND"},
		"cancelRequest":        {id: request.ID, strangerCode: "REQUEST_NOT_FOUND"},
		"sendOffer":            {id: request.ID, body: object{"price": 500}, strangerCode: "REQUEST_NOT_FOUND"},
		"acceptOffer":          {id: offer.ID, strangerCode: "OFFER_NOT_FOUND"},
		"declineOffer":         {id: offer.ID, strangerCode: "OFFER_NOT_FOUND"},
		"getTrip":              {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"getTripRoute":         {id: tripID, query: position, strangerCode: "TRIP_NOT_FOUND"},
		"advanceTrip":          {id: tripID, body: object{"status": "arrived"}, strangerCode: "TRIP_NOT_FOUND"},
		"cancelTrip":           {id: tripID, body: object{"reason": "other"}, strangerCode: "TRIP_NOT_FOUND"},
		"listMessages":         {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"sendMessage":          {id: tripID, body: message, strangerCode: "TRIP_NOT_FOUND"},
		"markMessagesRead":     {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"rateTrip":             {id: tripID, body: object{"stars": 1}, strangerCode: "TRIP_NOT_FOUND"},
		"skipRating":           {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"shareTrip":            {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"revokeTripShares":     {id: tripID, strangerCode: "TRIP_NOT_FOUND"},
		"raiseSos":             {id: tripID, body: object{}, strangerCode: "TRIP_NOT_FOUND"},
		"getPhoto":             {id: application.SelfieID, strangerCode: "PHOTO_NOT_FOUND"},
		"submitApplication":    {body: application, strangerCode: "PHOTO_NOT_FOUND"},
		"getWalletTransaction": {id: topup.ID, strangerCode: "NOT_FOUND"},
		"createTopup":          {body: topup, strangerCode: "ID_CONFLICT"},
		"createReport":         {body: report, strangerCode: "TRIP_NOT_FOUND"},
		"getReport":            {id: reportID, strangerCode: "REPORT_NOT_FOUND"},
		"replyToReport":        {id: reportID, body: message, strangerCode: "REPORT_NOT_FOUND"},
		"markReportRead":       {id: reportID, strangerCode: "REPORT_NOT_FOUND"},

		"getReviewCase":      {id: reportID},
		"listReviewMessages": {id: reportID},
		"takeReport":         {id: reportID, body: object{}},
		"answerReport":       {id: reportID, body: message},
		"startCall":          {id: reportID, body: object{"userId": passenger.id}},
		"endReportedTrip":    {id: reportID, body: reason},
		"suspendUser":        {id: captain.id, body: reason},
		"reinstateUser":      {id: captain.id, body: reason},
		"adjustWallet":       {id: captain.id, body: object{"id": uuid.New(), "amount": 100, "reason": "Refund"}},
		"getReviewCaptain":   {id: captain.id},
		"approveCaptain":     {id: captain.id, body: apigen.ApprovalInput{SubmittedAt: startTime}},
		"rejectCaptain":      {id: captain.id, body: apigen.RejectionInput{SubmittedAt: startTime, Reason: "Unclear photo"}},
		"createBonus":        {body: bonus},
		"updateBonus":        {id: bonus.ID, body: bonus.Rule},
	}
}

// getOwner returns the user who may call operation with the ids of its case.
func (env operationEnv) getOwner(operation declaredOperation) actor {
	switch operation.role {
	case apigen.RoleReviewer:
		return env.reviewer
	case apigen.RoleCaptain:
		return env.ride.captain
	default:
		return env.ride.passenger
	}
}

// getRefusalCode calls the operation, and returns "" if it succeeds.
func (o declaredOperation) getRefusalCode(t *testing.T, caller actor) apigen.ErrorCode {
	t.Helper()
	err := caller.call(t, o.method, strings.Replace(o.pathTemplate, "{id}", o.id.String(), 1)+"?"+o.query, o.body)
	if refusal, ok := errors.AsType[apperror.Error](err); ok {
		return refusal.Detail.Code
	}
	require.NoError(t, err, o.OperationID)
	return ""
}
