// Package quota counts successful AI calls per install and UTC date.
package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// reservationLifetime outlasts the longest provider call and frees the reservations of a killed server.
const reservationLifetime = 90 * time.Second

var (
	// ErrExhausted means that the install's successful calls have reached the daily limit.
	ErrExhausted = errors.New("daily quota is exhausted")
	// ErrReserved means that calls still in flight occupy the rest of the install's quota.
	ErrReserved = errors.New("remaining quota is reserved by calls in flight")
)

// Usage is an install's quota on one UTC date.
type Usage struct {
	Date  time.Time
	Used  int
	Limit int
}

// ResetsAt returns the UTC midnight that ends the usage date.
func (u Usage) ResetsAt() time.Time {
	return u.Date.AddDate(0, 0, 1)
}

// Reservation occupies one unit of quota while a provider call runs.
type Reservation struct {
	ID        uuid.UUID
	InstallID uuid.UUID
	UsageDate time.Time
	ExpiresAt time.Time
}

type installUsage struct {
	InstallID    uuid.UUID `gorm:"primaryKey"`
	UsageDate    time.Time `gorm:"primaryKey"`
	SuccessCount int
}

// Store keeps the quota in PostgreSQL. It is safe for concurrent use across server instances.
type Store struct {
	db         *gorm.DB
	dailyLimit int
	now        func() time.Time
}

// NewStore returns a Store that allows dailyLimit successful calls per install.
func NewStore(db *gorm.DB, dailyLimit int, now func() time.Time) *Store {
	return &Store{db: db, dailyLimit: dailyLimit, now: now}
}

// GetUsage returns the install's usage on the current UTC date.
func (s *Store) GetUsage(ctx context.Context, installID uuid.UUID) (Usage, error) {
	date := truncateToDate(s.now())
	var row installUsage
	if err := s.db.WithContext(ctx).Scopes(matchInstallDate(installID, date)).Find(&row).Error; err != nil {
		return Usage{}, fmt.Errorf("read usage: %w", err)
	}
	return Usage{Date: date, Used: row.SuccessCount, Limit: s.dailyLimit}, nil
}

// Reserve occupies one unit of quota, or returns ErrExhausted or ErrReserved.
func (s *Store) Reserve(ctx context.Context, installID uuid.UUID) (Reservation, error) {
	now := s.now()
	reservation := Reservation{
		ID:        uuid.New(),
		InstallID: installID,
		UsageDate: truncateToDate(now),
		ExpiresAt: now.Add(reservationLifetime),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The upsert locks the usage row, which serializes the reservations of one install.
		successCount, err := addSuccessCount(tx, reservation, 0)
		if err != nil {
			return err
		}
		if successCount >= s.dailyLimit {
			return ErrExhausted
		}
		var reservedCount int64
		err = tx.Model(&Reservation{}).Scopes(matchInstallDate(installID, reservation.UsageDate)).
			Where("expires_at > ?", now).Count(&reservedCount).Error
		if err != nil {
			return err
		}
		if successCount+int(reservedCount) >= s.dailyLimit {
			return ErrReserved
		}
		return tx.Create(&reservation).Error
	})
	if err != nil {
		return Reservation{}, fmt.Errorf("reserve quota: %w", err)
	}
	return reservation, nil
}

// Commit counts the reservation as a success on the date that it was made.
func (s *Store) Commit(ctx context.Context, reservation Reservation) (Usage, error) {
	usage := Usage{Date: reservation.UsageDate, Limit: s.dailyLimit}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if usage.Used, err = addSuccessCount(tx, reservation, 1); err != nil {
			return err
		}
		return tx.Delete(&reservation).Error
	})
	if err != nil {
		return Usage{}, fmt.Errorf("commit reservation: %w", err)
	}
	return usage, nil
}

// Release frees the reservation without counting it.
func (s *Store) Release(ctx context.Context, reservation Reservation) error {
	if err := s.db.WithContext(ctx).Delete(&reservation).Error; err != nil {
		return fmt.Errorf("release reservation: %w", err)
	}
	return nil
}

// addSuccessCount adds increment to the reservation's usage row and returns the new count.
func addSuccessCount(tx *gorm.DB, reservation Reservation, increment int) (int, error) {
	row := installUsage{InstallID: reservation.InstallID, UsageDate: reservation.UsageDate, SuccessCount: increment}
	err := tx.Clauses(
		clause.OnConflict{
			Columns: []clause.Column{{Name: "install_id"}, {Name: "usage_date"}},
			DoUpdates: clause.Assignments(map[string]any{
				"success_count": gorm.Expr("install_usages.success_count + excluded.success_count"),
			}),
		},
		clause.Returning{Columns: []clause.Column{{Name: "success_count"}}},
	).Create(&row).Error
	return row.SuccessCount, err
}

func matchInstallDate(installID uuid.UUID, date time.Time) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("install_id = ? AND usage_date = ?", installID, date)
	}
}

func truncateToDate(instant time.Time) time.Time {
	return instant.UTC().Truncate(24 * time.Hour)
}
