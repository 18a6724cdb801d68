// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"saheli/server/internal/apperror"
)

const defaultLimit = 30

var errInvalidCursor = apperror.ErrInvalidInput.WithField("cursor").WithMessage("cursor is malformed")

// Params are the cursor and limit query parameters of a list.
type Params struct {
	Cursor *string
	Limit  *int
}

// Order names the columns that sort a list. RankColumn is optional and sorts first.
type Order struct {
	RankColumn string
	TimeColumn string
	IDColumn   string
	Descending bool
}

// Key holds one row's values of the Order columns.
type Key struct {
	Rank int32     `json:"r,omitempty"`
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// NewestFirst orders a table by created_at and id, descending.
var NewestFirst = Order{TimeColumn: "created_at", IDColumn: "id", Descending: true}

// Find returns one page of query and the next page's cursor, which is nil on
// the last page. It returns INVALID_INPUT for a malformed cursor.
func Find[Row any](query *gorm.DB, order Order, params Params, getKey func(Row) Key) ([]Row, *string, error) {
	columns := []string{order.TimeColumn, order.IDColumn}
	if order.RankColumn != "" {
		columns = append([]string{order.RankColumn}, columns...)
	}
	direction, comparison := " ASC", ">"
	if order.Descending {
		direction, comparison = " DESC", "<"
	}
	for _, column := range columns {
		query = query.Order(column + direction)
	}

	if params.Cursor != nil {
		key, err := decodeCursor(*params.Cursor)
		if err != nil {
			return nil, nil, errInvalidCursor
		}
		values := []any{key.Time, key.ID}
		if order.RankColumn != "" {
			values = append([]any{key.Rank}, values...)
		}
		query = query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(columns, ", "), comparison), values)
	}

	limit := defaultLimit
	if params.Limit != nil {
		limit = *params.Limit
	}
	var rows []Row
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil || len(rows) <= limit {
		return rows, nil, err
	}
	encodedKey, err := json.Marshal(getKey(rows[limit-1]))
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(encodedKey)), err
}

func decodeCursor(cursor string) (Key, error) {
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return key, err
	}
	err = json.Unmarshal(encodedKey, &key)
	return key, err
}
