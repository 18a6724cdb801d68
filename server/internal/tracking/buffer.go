package tracking

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"saheli/server/internal/model"
)

// pingBuffer holds each captain's newest ping until the next flush. The zero value is empty.
type pingBuffer struct {
	mutex       sync.Mutex
	pending     map[uuid.UUID]model.LocationPing
	newestTimes map[uuid.UUID]time.Time
}

// add drops ping and returns false if this instance has received a newer one of its captain.
func (b *pingBuffer) add(ping model.LocationPing) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if ping.RecordedAt.Before(b.newestTimes[ping.CaptainID]) {
		return false
	}
	if b.pending == nil {
		b.pending, b.newestTimes = map[uuid.UUID]model.LocationPing{}, map[uuid.UUID]time.Time{}
	}
	b.pending[ping.CaptainID], b.newestTimes[ping.CaptainID] = ping, ping.RecordedAt
	return true
}

func (b *pingBuffer) drain() []model.LocationPing {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	pings := slices.AppendSeq(make([]model.LocationPing, 0, len(b.pending)), maps.Values(b.pending))
	clear(b.pending)
	return pings
}

func (b *pingBuffer) evictBefore(cutoff time.Time) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	maps.DeleteFunc(b.newestTimes, func(_ uuid.UUID, newestTime time.Time) bool { return newestTime.Before(cutoff) })
}
