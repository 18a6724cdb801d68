package upload

import (
	"github.com/google/uuid"

	"saheli/server/internal/apigen"
)

// NewView returns the id of an upload with the path that serves it.
func NewView(uploadID uuid.UUID) apigen.Upload {
	return apigen.Upload{ID: uploadID, URL: "/uploads/" + uploadID.String()}
}
