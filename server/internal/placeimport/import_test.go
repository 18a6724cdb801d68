package placeimport_test

import (
	"fmt"
	"log/slog"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"saheli/server/internal/config"
	"saheli/server/internal/database"
	"saheli/server/internal/geo"
	"saheli/server/internal/model"
	"saheli/server/internal/placeimport"
	"saheli/server/internal/places"
	"saheli/server/test/testdb"
)

func openDatabase(t *testing.T) *gorm.DB {
	t.Parallel()
	settings := config.Database{URL: testdb.Create(t), MaxConnections: 2}
	db, err := database.Open(settings, clockwork.NewFakeClock(), slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func buildRows(rowCount int) []places.Row {
	rows := make([]places.Row, rowCount)
	for index := range rows {
		name := fmt.Sprintf("Mehwish Clinic %d", index)
		rows[index] = places.Row{Key: name, Place: places.Place{
			Name: places.Name{English: name, Urdu: "مہوش کلینک"}, Category: places.Hospital, Region: "Lahore",
			Point: geo.Point{Lat: 31.520001, Lng: 74.350001}, Aliases: []string{"Mehwish's"}, Population: 5, Source: "survey",
		}}
	}
	return rows
}

func importRows(t *testing.T, db *gorm.DB, rows []places.Row, mode placeimport.Mode) placeimport.Counts {
	t.Helper()
	counts, err := placeimport.Import(t.Context(), db, rows, mode)
	require.NoError(t, err)
	return counts
}

func searchAfterRefresh(t *testing.T, loader *placeimport.Loader) []places.Result {
	t.Helper()
	require.NoError(t, loader.Refresh(t.Context()))
	return loader.Index.Search("mehwish", nil, 10)
}

func TestLoaderIndexesEveryFieldOfAnImportedPlace(t *testing.T) {
	db := openDatabase(t)
	rows := buildRows(1)
	importRows(t, db, rows, placeimport.Merge)

	results := searchAfterRefresh(t, &placeimport.Loader{DB: db, Index: places.NewIndex()})

	require.Len(t, results, 1)
	assert.Equal(t, rows[0].Place, results[0].Place)
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	db := openDatabase(t)
	rows := buildRows(2)
	rows[0].Place.Aliases = nil
	importRows(t, db, rows, placeimport.Merge)

	assert.Equal(t, placeimport.Counts{Unchanged: 2}, importRows(t, db, rows, placeimport.Merge))
}

func TestImportUpdatesAChangedRowOnARunningLoader(t *testing.T) {
	db := openDatabase(t)
	loader := &placeimport.Loader{DB: db, Index: places.NewIndex()}
	rows := buildRows(1)
	importRows(t, db, rows, placeimport.Merge)
	require.NoError(t, loader.Refresh(t.Context()))
	rows[0].Place.Name.Urdu = ""

	counts := importRows(t, db, rows, placeimport.Merge)

	assert.Equal(t, placeimport.Counts{Updated: 1}, counts)
	assert.Equal(t, rows[0].Place, searchAfterRefresh(t, loader)[0].Place)
}

func TestMergeKeepsPlacesThatTheImportLacks(t *testing.T) {
	db := openDatabase(t)
	rows := buildRows(3)
	importRows(t, db, rows[:2], placeimport.Merge)

	counts := importRows(t, db, rows[1:], placeimport.Merge)

	assert.Equal(t, placeimport.Counts{Added: 1, Unchanged: 1}, counts)
	assert.Len(t, searchAfterRefresh(t, &placeimport.Loader{DB: db, Index: places.NewIndex()}), 3)
}

func TestReplaceRemovesPlacesThatTheImportLacks(t *testing.T) {
	db := openDatabase(t)
	rows := buildRows(3)
	importRows(t, db, rows, placeimport.Merge)

	counts := importRows(t, db, rows[:1], placeimport.Replace)

	assert.Equal(t, placeimport.Counts{Unchanged: 1, Removed: 2}, counts)
	assert.Len(t, searchAfterRefresh(t, &placeimport.Loader{DB: db, Index: places.NewIndex()}), 1)
}

func TestImportThatFailsInALaterBatchStoresNothing(t *testing.T) {
	db := openDatabase(t)
	rows := buildRows(2001)
	rows[2000].Place.Population = -1

	_, err := placeimport.Import(t.Context(), db, rows, placeimport.Merge)

	require.ErrorContains(t, err, "population")
	var rowCount int64
	require.NoError(t, db.Model(&model.ImportedPlace{}).Count(&rowCount).Error)
	assert.Zero(t, rowCount)
}

func TestConcurrentImportsAddEachRowOnce(t *testing.T) {
	db := openDatabase(t)
	var counts [2]placeimport.Counts

	var imports errgroup.Group
	for index := range counts {
		imports.Go(func() (err error) {
			counts[index], err = placeimport.Import(t.Context(), db, buildRows(100), placeimport.Merge)
			return err
		})
	}

	require.NoError(t, imports.Wait())
	assert.ElementsMatch(t, []placeimport.Counts{{Added: 100}, {Unchanged: 100}}, counts)
}
