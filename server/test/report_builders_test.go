package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
)

func buildReportInput(category apigen.ReportCategory) apigen.ReportInput {
	return apigen.ReportInput{ID: uuid.New(), Category: category, Description: "I left a brown wallet on the back seat."}
}

// fileReport returns a report that has no trip.
func (a actor) fileReport(t *testing.T, category apigen.ReportCategory) apigen.Report {
	t.Helper()
	return mustCall[apigen.Report](t, a, "POST", "/reports", buildReportInput(category))
}

// fileReport returns author's report about the other participant's behaviour.
func (r testRide) fileReport(t *testing.T, author actor) apigen.Report {
	t.Helper()
	input := buildReportInput(apigen.ReportCategoryBehaviour)
	input.TripID = &r.trip.ID
	return mustCall[apigen.Report](t, author, "POST", "/reports", input)
}

// raiseSOS sends author's alert from ridePickup.
func (r testRide) raiseSOS(t *testing.T, author actor) apigen.Report {
	t.Helper()
	return mustCall[apigen.Report](t, author, "POST", r.getPath("/sos"), object{"lat": ridePickup.Lat, "lng": ridePickup.Lng})
}

func getReportPath(report apigen.Report, suffix string) string {
	return "/reports/" + report.ID.String() + suffix
}

func getCasePath(report apigen.Report, suffix string) string {
	return "/review" + getReportPath(report, suffix)
}

func (a actor) getThread(t *testing.T, report apigen.Report) apigen.ReportThread {
	t.Helper()
	return mustCall[apigen.ReportThread](t, a, "GET", getReportPath(report, ""), nil)
}

func (a actor) replyToReport(t *testing.T, report apigen.Report, body string) error {
	return a.call(t, "POST", getReportPath(report, "/replies"), apigen.ReplyInput{ID: uuid.New(), Body: body})
}

func (a actor) getCase(t *testing.T, report apigen.Report) apigen.ReviewCase {
	t.Helper()
	return mustCall[apigen.ReviewCase](t, a, "GET", getCasePath(report, ""), nil)
}

// listQueue requests the reviewer's queue with an encoded query string.
func (a actor) listQueue(t *testing.T, query string) apigen.ReviewReportPage {
	t.Helper()
	return mustCall[apigen.ReviewReportPage](t, a, "GET", "/review/reports?"+query, nil)
}

func (a actor) takeReport(t *testing.T, report apigen.Report) error {
	return a.call(t, "POST", getCasePath(report, "/take"), object{})
}

func (a actor) answerReport(t *testing.T, report apigen.Report, body string) error {
	return a.call(t, "POST", getCasePath(report, "/replies"), apigen.AnswerInput{ID: uuid.New(), Body: body})
}

// resolveReport takes a report and closes it with a reply.
func (a actor) resolveReport(t *testing.T, report apigen.Report) {
	t.Helper()
	require.NoError(t, a.takeReport(t, report))
	input := apigen.AnswerInput{ID: uuid.New(), Body: "This is solved.", Close: new(true)}
	require.NoError(t, a.call(t, "POST", getCasePath(report, "/replies"), input))
}

// listAuditActions returns the actions on a case, newest first.
func (a actor) listAuditActions(t *testing.T, report apigen.Report) []apigen.AuditAction {
	t.Helper()
	var actions []apigen.AuditAction
	for _, entry := range a.getCase(t, report).AuditEntries {
		actions = append(actions, entry.Action)
	}
	return actions
}

func listReferences(items []apigen.ReviewReport) []string {
	var references []string
	for _, item := range items {
		references = append(references, item.Report.Reference)
	}
	return references
}
