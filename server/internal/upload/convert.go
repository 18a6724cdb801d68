package upload

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"net/http"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"

	"saheli/server/internal/apperror"
)

const (
	maxPixelCount        = 50_000_000
	maxConcurrentDecodes = 4
	maxStoredSidePx      = 1024
	jpegQuality          = 82
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

var errPhotoInvalid = apperror.New(http.StatusBadRequest, "PHOTO_INVALID", "file is not a complete JPEG, PNG or WebP image").WithField("file")

// Converter bounds the memory of decoding: the photos in progress together
// have at most maxPixelCount pixels.
type Converter struct {
	pixelBudget *semaphore.Weighted
}

// NewConverter returns a Converter for one server instance.
func NewConverter() *Converter {
	return &Converter{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// convertPhoto returns source as an upright, opaque JPEG without metadata.
func (c *Converter) convertPhoto(ctx context.Context, source io.ReadSeeker) ([]byte, error) {
	pixelCount, err := readPixelCount(source)
	if err != nil {
		return nil, err
	}
	weight := max(pixelCount, maxPixelCount/maxConcurrentDecodes)
	if err := c.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer c.pixelBudget.Release(weight)

	photo, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, errPhotoInvalid
	}
	resized := imaging.Fit(photo, maxStoredSidePx, maxStoredSidePx, imaging.Linear)
	background := imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White)

	var content bytes.Buffer
	err = imaging.Encode(&content, imaging.OverlayCenter(background, resized, 1), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return content.Bytes(), err
}

// readPixelCount checks the header of source, and rewinds it.
func readPixelCount(source io.ReadSeeker) (int64, error) {
	header, format, err := image.DecodeConfig(source)
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 || !slices.Contains(acceptedFormats, format) {
		return 0, errPhotoInvalid
	}
	if pixelCount > maxPixelCount {
		return 0, ErrPhotoTooLarge
	}
	_, err = source.Seek(0, io.SeekStart)
	return pixelCount, err
}
