package test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/apigen"
	"saheli/server/test/apiclient"
)

const applicationPath = "/captain/application"

// applicant is a user with the application that she submitted.
type applicant struct {
	actor
	input       apigen.ApplicationInput
	application apigen.Application
}

func encodeJPEG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, nil))
	return content.Bytes()
}

func buildSmallJPEG(t *testing.T) []byte {
	return encodeJPEG(t, image.NewGray(image.Rect(0, 0, 64, 48)))
}

func buildUploadForm(t *testing.T, kind apigen.UploadKind, content []byte) (contentType string, body *bytes.Buffer) {
	t.Helper()
	body = new(bytes.Buffer)
	form := multipart.NewWriter(body)
	require.NoError(t, form.WriteField("kind", string(kind)))
	file, err := form.CreateFormFile("file", "../photo.jpg")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return form.FormDataContentType(), body
}

func (a actor) sendUpload(t *testing.T, kind apigen.UploadKind, content []byte) (apigen.Upload, error) {
	contentType, body := buildUploadForm(t, kind, content)
	return apiclient.Send[apigen.Upload](t.Context(), a.Client, "POST", "/uploads", contentType, body)
}

func (a actor) uploadPhoto(t *testing.T, kind apigen.UploadKind) apigen.Upload {
	t.Helper()
	upload, err := a.sendUpload(t, kind, buildSmallJPEG(t))
	require.NoError(t, err)
	return upload
}

func (a actor) downloadPhoto(t *testing.T, upload apigen.Upload) (status int, content []byte) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), "GET", a.BaseURL+upload.URL, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+a.Token)
	response, err := a.HTTP.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, content
}

func (env *testEnv) listUploadedFiles(t *testing.T) []string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(env.settings.UploadDir, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func newDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// buildApplicationInput uploads her two photos, and derives a unique CNIC from her phone.
func (a actor) buildApplicationInput(t *testing.T) apigen.ApplicationInput {
	t.Helper()
	return apigen.ApplicationInput{
		Name:     "Farzana Iqbal",
		Cnic:     "35202" + a.phone[len(a.phone)-7:] + "8",
		Dob:      newDate(1993, time.August, 14),
		PhotoID:  a.uploadPhoto(t, apigen.UploadKindPhoto).ID,
		SelfieID: a.uploadPhoto(t, apigen.UploadKindSelfie).ID,
		Vehicle: apigen.VehicleInput{
			Type: apigen.VehicleTypeCar, Make: "Toyota", Model: "Vitz", Colour: "Blue", Plate: "LEB-19-7731", Year: 2019,
		},
	}
}

func (a actor) submitApplication(t *testing.T, input apigen.ApplicationInput) apigen.Application {
	t.Helper()
	return mustCall[apigen.Application](t, a, "PUT", applicationPath, input)
}

func (a actor) getApplication(t *testing.T) apigen.Application {
	t.Helper()
	return mustCall[apigen.Application](t, a, "GET", applicationPath, nil)
}

func newApplicant(t *testing.T, user actor) applicant {
	t.Helper()
	input := user.buildApplicationInput(t)
	return applicant{actor: user, input: input, application: user.submitApplication(t, input)}
}

// createApplicant returns a passenger whose application is pending.
func (env *testEnv) createApplicant(t *testing.T) applicant {
	t.Helper()
	return newApplicant(t, env.createPassenger(t))
}

// createApprovedApplicant returns a captain like createCaptain, but with photos and the data of buildApplicationInput.
func (env *testEnv) createApprovedApplicant(t *testing.T) applicant {
	t.Helper()
	captain := newApplicant(t, env.createCaptain(t))
	require.NoError(t, env.createReviewer(t).approveApplicant(t, captain))
	return captain
}

func (a applicant) getReviewPath(suffix string) string {
	return "/review/captains/" + a.id.String() + suffix
}

func (a actor) approveApplicant(t *testing.T, subject applicant) error {
	return a.call(t, "POST", subject.getReviewPath("/approve"), apigen.ApprovalInput{SubmittedAt: subject.application.SubmittedAt})
}

func (a actor) rejectApplicant(t *testing.T, subject applicant, reason string) error {
	input := apigen.RejectionInput{SubmittedAt: subject.application.SubmittedAt, Reason: reason}
	return a.call(t, "POST", subject.getReviewPath("/reject"), input)
}
