package httpapi

import (
	"errors"
	"fmt"
	"io/fs"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/upload"
)

const (
	maxUploadBodyBytes = upload.MaxFileBytes + maxBodyBytes
	// A larger file waits in a temporary file, so that slow uploads do not hold memory.
	maxMultipartMemoryBytes = 512 << 10
)

func (h *Handlers) uploadPhoto(c *gin.Context) {
	stored, err := h.receivePhoto(c)
	if err != nil {
		WriteError(c, err)
		return
	}
	c.JSON(http.StatusCreated, stored)
}

func (h *Handlers) receivePhoto(c *gin.Context) (apigen.Upload, error) {
	form, err := parseUploadForm(c)
	if err != nil {
		return apigen.Upload{}, err
	}
	defer func() { _ = form.RemoveAll() }()

	kind := apigen.UploadKind(c.PostForm("kind"))
	if !kind.Valid() {
		return apigen.Upload{}, apperror.ErrInvalidInput.WithField("kind").WithMessage("kind is not photo or selfie")
	}
	header, err := c.FormFile("file")
	if err != nil {
		return apigen.Upload{}, apperror.ErrInvalidInput.WithField("file").WithMessage("file is missing")
	}
	if header.Size > upload.MaxFileBytes {
		return apigen.Upload{}, upload.ErrPhotoTooLarge
	}
	file, err := header.Open()
	if err != nil {
		return apigen.Upload{}, err
	}
	defer file.Close()
	return h.Uploads.StorePhoto(c.Request.Context(), getUser(c).ID, kind, file)
}

func parseUploadForm(c *gin.Context) (*multipart.Form, error) {
	if c.Request.ContentLength > maxUploadBodyBytes {
		return nil, upload.ErrPhotoTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
	form, err := c.MultipartForm()
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, upload.ErrPhotoTooLarge
	}
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return nil, fmt.Errorf("buffer upload: %w", err)
	}
	if err != nil {
		return nil, apperror.ErrInvalidInput.WithMessage("body is not a complete multipart form")
	}
	return form, nil
}

func (h *Handlers) getPhoto(c *gin.Context) {
	uploadID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		WriteError(c, apperror.ErrInvalidInput.WithField("id").WithMessage("id is not a UUID"))
		return
	}
	content, err := h.Uploads.ReadPhoto(c.Request.Context(), getUser(c), uploadID)
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Header("Cache-Control", "private, max-age=86400")
	c.Writer.Header().Add("Vary", "Authorization")
	c.Data(http.StatusOK, "image/jpeg", content)
}
