package main

import (
	"bytes"
	"context"
	"fmt"
	"image/color"

	"github.com/google/uuid"

	"saheli/server/internal/apigen"
	"saheli/server/internal/model"
	"saheli/server/internal/upload"
)

var portraitBackgrounds = map[apigen.UploadKind]color.RGBA{
	apigen.UploadKindPhoto:  {222, 236, 238, 255},
	apigen.UploadKindSelfie: {238, 226, 208, 255},
}

// seedPhotos gives a drawn photo and selfie to each open captain account that has none.
func seedPhotos(ctx context.Context, uploads *upload.Service) error {
	db := uploads.DB.WithContext(ctx)
	var captainIDs []uuid.UUID
	err := db.Model(&model.CaptainProfile{}).Where("photo_id IS NULL AND cnic IS NOT NULL").Order("cnic").Pluck("user_id", &captainIDs).Error
	if err != nil {
		return fmt.Errorf("find captains without photos: %w", err)
	}
	for index, captainID := range captainIDs {
		for kind, background := range portraitBackgrounds {
			portrait, err := drawPortrait(index, background)
			if err != nil {
				return err
			}
			stored, err := uploads.StorePhoto(ctx, captainID, kind, bytes.NewReader(portrait))
			if err != nil {
				return err
			}
			if err := db.Model(&model.CaptainProfile{UserID: captainID}).Update(string(kind)+"_id", stored.ID).Error; err != nil {
				return err
			}
		}
	}
	return nil
}
