package placeimport

import (
	"context"
	"fmt"
	"sync"

	"gorm.io/gorm"

	"saheli/server/internal/places"
)

// Loader copies the imported places into one server's index.
type Loader struct {
	DB    *gorm.DB
	Index *places.Index

	mutex          sync.Mutex
	loadedRevision int64
}

// Refresh reindexes if an import has changed the stored places since the last
// call. Otherwise it costs one single-row query.
func (l *Loader) Refresh(ctx context.Context) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	// The revision is read first, so an import between the two queries causes another refresh.
	db := l.DB.WithContext(ctx)
	var revision int64
	if err := db.Raw("SELECT revision FROM imported_places_revision").Scan(&revision).Error; err != nil {
		return fmt.Errorf("read revision of imported places: %w", err)
	}
	if revision == l.loadedRevision {
		return nil
	}
	stored, err := listStored(db)
	if err != nil {
		return fmt.Errorf("read imported places: %w", err)
	}
	imported := make([]places.Place, len(stored))
	for index, row := range stored {
		imported[index] = newPlace(row)
	}
	l.Index.SetImported(imported)
	l.loadedRevision = revision
	return nil
}
