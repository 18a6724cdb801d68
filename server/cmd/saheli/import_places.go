package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"gorm.io/gorm"

	"saheli/server/internal/placeimport"
	"saheli/server/internal/places"
)

// importPlaces stores the places of the file at path, and writes the counts to output.
func importPlaces(ctx context.Context, output io.Writer, path string, mode placeimport.Mode) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	file, err := places.ParseFile(content)
	if err != nil {
		return fmt.Errorf("%s: %w (nothing was imported)", path, err)
	}
	return runWithDatabase(ctx, func(db *gorm.DB) error {
		counts, err := placeimport.Import(ctx, db, file.Rows, mode)
		if err != nil {
			return err
		}
		summary := fmt.Sprintf("%d added, %d updated, %d unchanged, %d removed, %d skipped",
			counts.Added, counts.Updated, counts.Unchanged, counts.Removed, file.SkippedCount)
		if len(file.IgnoredColumns) > 0 {
			summary += fmt.Sprintf("\nignored columns: %q", file.IgnoredColumns)
		}
		_, err = fmt.Fprintln(output, summary)
		return err
	})
}
