// Package placeimport stores an operator's places in PostgreSQL and keeps each
// server's place index in step with them.
package placeimport

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"saheli/server/internal/model"
	"saheli/server/internal/places"
)

// batchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const batchSize = 2000

// Mode selects what happens to stored places that an import does not contain.
type Mode int

// Merge keeps them and Replace removes them.
const (
	Merge Mode = iota
	Replace
)

// Counts is the effect of one import.
type Counts struct {
	Added     int
	Updated   int
	Unchanged int
	Removed   int
}

// Import stores rows in one transaction. A row replaces the stored place with
// its key, so repeating an import changes nothing.
func Import(ctx context.Context, db *gorm.DB, rows []places.Row, mode Mode) (Counts, error) {
	var counts Counts
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders concurrent imports, and does not block the servers' reads.
		if err := tx.Exec("LOCK TABLE imported_places IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		stored, err := listStored(tx)
		if err != nil {
			return err
		}
		changed, absentKeys, added := compareRows(rows, stored)
		if mode == Merge {
			absentKeys = nil
		}
		counts = Counts{Added: added, Updated: len(changed) - added, Unchanged: len(rows) - len(changed), Removed: len(absentKeys)}
		return applyChanges(tx, changed, absentKeys)
	})
	if err != nil {
		return Counts{}, fmt.Errorf("store %d places: %w", len(rows), err)
	}
	return counts, nil
}

func listStored(db *gorm.DB) ([]model.ImportedPlace, error) {
	var stored []model.ImportedPlace
	err := db.Order("key").Find(&stored).Error
	return stored, err
}

// compareRows returns the rows that are new or differ from their stored place,
// the stored keys that rows lacks, and the number of new rows.
func compareRows(rows []places.Row, stored []model.ImportedPlace) (changed []model.ImportedPlace, absentKeys []string, addedCount int) {
	unmatched := make(map[string]model.ImportedPlace, len(stored))
	for _, place := range stored {
		unmatched[place.Key] = place
	}
	for _, row := range rows {
		place := newImportedPlace(row)
		previous, isStored := unmatched[row.Key]
		delete(unmatched, row.Key)
		if !isStored {
			addedCount++
		}
		if !reflect.DeepEqual(previous, place) {
			changed = append(changed, place)
		}
	}
	return changed, slices.Collect(maps.Keys(unmatched)), addedCount
}

func applyChanges(tx *gorm.DB, changed []model.ImportedPlace, removedKeys []string) error {
	if len(changed) == 0 && len(removedKeys) == 0 {
		return nil
	}
	for batch := range slices.Chunk(changed, batchSize) {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(batch).Error; err != nil {
			return err
		}
	}
	for batch := range slices.Chunk(removedKeys, batchSize) {
		if err := tx.Where("key IN ?", batch).Delete(&model.ImportedPlace{}).Error; err != nil {
			return err
		}
	}
	return tx.Exec("UPDATE imported_places_revision SET revision = revision + 1").Error
}
