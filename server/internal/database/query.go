package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const uniqueViolationCode = "23505"

// Row locks. NO KEY UPDATE does not block the foreign-key checks of other
// transactions. Every transaction takes its locks in this order: users (by id),
// ride request, offers, trip, bonus rules, wallet, report.
var (
	ForUpdate           = clause.Locking{Strength: "NO KEY UPDATE"}
	ForUpdateSkipLocked = clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}
)

// TakeOr returns one row of query, or notFound if it has none.
func TakeOr[Row any](query *gorm.DB, notFound error) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, notFound
	}
	return row, err
}

// TakeOptional returns one row of query, or nil if it has none.
func TakeOptional[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// IsUniqueViolation reports whether err is a violation of the named constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode && postgresError.ConstraintName == constraintName
}

// ExecAll runs statements in order, each with value as its only parameter, until one fails.
func ExecAll(tx *gorm.DB, value any, statements ...string) error {
	for _, statement := range statements {
		if err := tx.Exec(statement, value).Error; err != nil {
			return err
		}
	}
	return nil
}
