// Package upload owns profile photos and selfies: their rows, and their files on disk.
package upload

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"saheli/server/internal/account"
	"saheli/server/internal/apigen"
	"saheli/server/internal/apperror"
	"saheli/server/internal/model"
)

// MaxFileBytes is the size limit of a submitted photo.
const MaxFileBytes = 10 << 20

// ErrPhotoTooLarge refuses a photo above MaxFileBytes or maxPixelCount.
var ErrPhotoTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "PHOTO_TOO_LARGE", "photo exceeds 10 MB or 50 megapixels").WithField("file")

var errPhotoNotFound = apperror.New(http.StatusNotFound, "PHOTO_NOT_FOUND", "photo does not exist")

// Service stores each user's photos in her own subdirectory of Directory.
type Service struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Directory string
	Converter *Converter
}

// NewView returns the id of an upload with the path that serves it.
func NewView(uploadID uuid.UUID) apigen.Upload {
	return apigen.Upload{ID: uploadID, URL: "/uploads/" + uploadID.String()}
}

// StorePhoto converts source and stores the result. The file is complete before
// its row commits, and is removed on any failure. It returns PHOTO_INVALID or
// PHOTO_TOO_LARGE.
func (s *Service) StorePhoto(ctx context.Context, ownerID uuid.UUID, kind apigen.UploadKind, source io.ReadSeeker) (apigen.Upload, error) {
	content, err := s.Converter.convertPhoto(ctx, source)
	if err != nil {
		return apigen.Upload{}, err
	}
	upload := model.Upload{ID: uuid.New(), OwnerID: ownerID, Kind: kind}
	upload.Path = ownerID.String() + "/" + upload.ID.String() + ".jpg"

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockOpenUser(tx, ownerID); err != nil {
			return err
		}
		if err := s.deleteSurplusUploads(tx, ownerID, kind); err != nil {
			return err
		}
		if err := writeFile(s.getFilePath(upload), content); err != nil {
			return err
		}
		return tx.Create(&upload).Error
	})
	if err != nil {
		return apigen.Upload{}, fmt.Errorf("store upload %s: %w", upload.ID, errors.Join(err, s.removeFile(upload)))
	}
	return NewView(upload.ID), nil
}

func (s *Service) getFilePath(upload model.Upload) string {
	return filepath.Join(s.Directory, upload.Path)
}

func (s *Service) removeFile(upload model.Upload) error {
	return os.RemoveAll(s.getFilePath(upload))
}

func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
