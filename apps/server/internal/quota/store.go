// Package quota limits AI calls per install, per client address and over all installs.
package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/graph-gophers/dataloader/v7"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// OperationTimeout bounds each Store method, so an unresponsive database counts as unavailable.
	OperationTimeout = 3 * time.Second

	retentionDayCount = 2
)

var (
	// ErrExhausted means that the install's successful calls have reached the daily limit.
	ErrExhausted = errors.New("daily quota is exhausted")
	// ErrReserved means that calls still in flight occupy the rest of the install's quota.
	ErrReserved = errors.New("remaining quota is reserved by calls in flight")
	// ErrGlobalLimit means that the provider calls of all installs have reached the daily limit.
	ErrGlobalLimit = errors.New("global daily limit of provider calls is reached")
	// ErrUnavailable wraps every database failure.
	ErrUnavailable = errors.New("database is unavailable")
)

// Limits are the maximum counts per UTC date.
type Limits struct {
	// InstallDaily limits the successful calls of one install.
	InstallDaily int
	// GlobalDaily limits the provider calls of all installs, failed ones included.
	GlobalDaily int
}

type installUsage struct {
	InstallID    uuid.UUID `gorm:"primaryKey"`
	UsageDate    time.Time `gorm:"primaryKey"`
	SuccessCount int
}

type globalUsage struct {
	UsageDate time.Time `gorm:"primaryKey"`
	CallCount int
}

// Store keeps the quota in PostgreSQL. It is safe for concurrent use across server instances.
type Store struct {
	db          *gorm.DB
	limits      Limits
	now         func() time.Time
	usageLoader *dataloader.Loader[uuid.UUID, Usage]
}

// NewStore returns a Store that enforces limits.
func NewStore(db *gorm.DB, limits Limits, now func() time.Time) *Store {
	store := &Store{db: db, limits: limits, now: now}
	store.usageLoader = store.newUsageLoader()
	return store
}

// CheckConnection returns ErrUnavailable if the database does not answer.
func (s *Store) CheckConnection(ctx context.Context) error {
	return s.runOperation(ctx, func(db *gorm.DB) error { return db.Exec("SELECT 1").Error })
}

// CountProviderCall adds one call to the global count, or returns ErrGlobalLimit.
func (s *Store) CountProviderCall(ctx context.Context) error {
	return s.runOperation(ctx, func(db *gorm.DB) error {
		upsert := db.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "usage_date"}},
			DoUpdates: clause.Assignments(map[string]any{"call_count": gorm.Expr("global_usages.call_count + 1")}),
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("global_usages.call_count < ?", s.limits.GlobalDaily)}},
		}).Create(&globalUsage{UsageDate: truncateToDate(s.now()), CallCount: 1})
		if upsert.Error == nil && upsert.RowsAffected == 0 {
			return ErrGlobalLimit
		}
		return upsert.Error
	})
}

// DeleteExpiredRows deletes every row older than yesterday. Reservations follow by cascade.
// It has no OperationTimeout, since its duration grows with the row count.
func (s *Store) DeleteExpiredRows(ctx context.Context) error {
	lastExpiredDate := truncateToDate(s.now()).AddDate(0, 0, -retentionDayCount)
	for _, model := range []any{&installUsage{}, &globalUsage{}} {
		if err := s.db.WithContext(ctx).Where("usage_date <= ?", lastExpiredDate).Delete(model).Error; err != nil {
			return fmt.Errorf("delete expired quota rows: %w", err)
		}
	}
	return nil
}

// runOperation applies OperationTimeout and wraps every error except a refusal in ErrUnavailable.
func (s *Store) runOperation(ctx context.Context, operation func(db *gorm.DB) error) error {
	ctx, cancel := context.WithTimeout(ctx, OperationTimeout)
	defer cancel()
	err := operation(s.db.WithContext(ctx))
	if err == nil || errors.Is(err, ErrExhausted) || errors.Is(err, ErrReserved) || errors.Is(err, ErrGlobalLimit) {
		return err
	}
	return fmt.Errorf("%w: %w", ErrUnavailable, err)
}

func (s *Store) runTransaction(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return s.runOperation(ctx, func(db *gorm.DB) error { return db.Transaction(operation) })
}

// GetResetTime returns the first UTC midnight after instant, when the daily counts restart.
func GetResetTime(instant time.Time) time.Time {
	return truncateToDate(instant).AddDate(0, 0, 1)
}

func truncateToDate(instant time.Time) time.Time {
	return instant.UTC().Truncate(24 * time.Hour)
}
