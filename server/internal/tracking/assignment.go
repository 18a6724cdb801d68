package tracking

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/realtime"
)

// assignmentLifetime bounds the effect of an invalidation that was lost with its instance.
const assignmentLifetime = 30 * time.Second

// assignment decides whether a captain's ping is accepted, and who receives it.
// TripID and PassengerID are uuid.Nil unless she is on a trip.
type assignment struct {
	Online      bool
	TripID      uuid.UUID
	PassengerID uuid.UUID
}

type assignmentEntry struct {
	expiresAt time.Time
	// loading guards current and err.
	loading sync.WaitGroup
	current assignment
	err     error
}

// AssignmentCache saves a query per ping. It implements realtime.UserCache.
type AssignmentCache struct {
	mutex   sync.Mutex
	entries map[uuid.UUID]*assignmentEntry
}

// NewAssignmentCache returns an empty cache.
func NewAssignmentCache() *AssignmentCache {
	return &AssignmentCache{entries: map[uuid.UUID]*assignmentEntry{}}
}

// Evict makes the next ping of captainID read the database.
func (c *AssignmentCache) Evict(captainID uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.entries, captainID)
}

// Clear evicts every captain.
func (c *AssignmentCache) Clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	clear(c.entries)
}

func (c *AssignmentCache) get(db *gorm.DB, captainID uuid.UUID, now time.Time) (assignment, error) {
	c.mutex.Lock()
	entry := c.entries[captainID]
	if entry == nil || !now.Before(entry.expiresAt) {
		// The entry is stored before its query runs, so an eviction during the query discards the result.
		entry = &assignmentEntry{expiresAt: now.Add(assignmentLifetime)}
		c.entries[captainID] = entry
		// A query would double the stack of the socket's long-lived goroutine.
		entry.loading.Go(func() { entry.current, entry.err = loadAssignment(db, captainID) })
	}
	c.mutex.Unlock()

	entry.loading.Wait()
	if entry.err != nil {
		c.Evict(captainID)
	}
	return entry.current, entry.err
}

func (c *AssignmentCache) evictExpired(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	maps.DeleteFunc(c.entries, func(_ uuid.UUID, entry *assignmentEntry) bool { return !now.Before(entry.expiresAt) })
}

// InvalidateAssignment must follow each change to a captain's availability or active trip.
func InvalidateAssignment(events *realtime.Batch, captainID uuid.UUID) {
	events.InvalidateUser(captainID)
}

func loadAssignment(db *gorm.DB, captainID uuid.UUID) (assignment, error) {
	var current assignment
	err := db.Raw(`
		SELECT online, trips.id AS trip_id, passenger_id
		FROM captain_availabilities AS availability
		LEFT JOIN trips ON trips.captain_id = availability.captain_id AND ended_at IS NULL
		WHERE availability.captain_id = $1`, captainID).Scan(&current).Error
	return current, err
}
