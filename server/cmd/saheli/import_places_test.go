package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"saheli/server/internal/placeimport"
	"saheli/server/test/testdb"
)

const clinicsCSV = "name,lat,lng,phone\nNoor Clinic,31.52,74.35,042\nNoor Clinic,31.52,74.35,042\n"

func importText(t *testing.T, text string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "clinics.csv")
	require.NoError(t, os.WriteFile(path, []byte(text), 0o600))
	var output strings.Builder
	err := importPlaces(t.Context(), &output, path, placeimport.Merge)
	return output.String(), err
}

func TestImportPlacesPrintsCountsAndIgnoredColumns(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.Create(t))

	output, err := importText(t, clinicsCSV)

	require.NoError(t, err)
	require.Equal(t, "1 added, 0 updated, 0 unchanged, 0 removed, 1 skipped\nignored columns: [\"phone\"]\n", output)
}

func TestImportPlacesStoresNoRowOfAFileWithABadRow(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.Create(t))

	_, err := importText(t, clinicsCSV+"Sana Clinic,north,74.35,042\n")

	require.ErrorContains(t, err, `clinics.csv: line 4: lat "north" is not decimal degrees`)
	output, err := importText(t, clinicsCSV)
	require.NoError(t, err)
	require.Contains(t, output, "1 added")
}
