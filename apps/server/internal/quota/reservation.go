package quota

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// reservationLifetime outlasts the longest review and frees the reservations of a killed server.
const reservationLifetime = 90 * time.Second

// Reservation occupies one unit of quota while a provider call runs.
type Reservation struct {
	ID        uuid.UUID
	InstallID uuid.UUID
	UsageDate time.Time
	ExpiresAt time.Time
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
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		successCount, err := lockUsage(tx, reservation)
		if err != nil {
			return err
		}
		if successCount >= s.limits.InstallDaily {
			return ErrExhausted
		}
		installDate := matchInstallDate(reservation)
		if err := tx.Scopes(installDate).Where("expires_at <= ?", now).Delete(&Reservation{}).Error; err != nil {
			return err
		}
		var reservedCount int64
		if err := tx.Model(&Reservation{}).Scopes(installDate).Count(&reservedCount).Error; err != nil {
			return err
		}
		if successCount+int(reservedCount) >= s.limits.InstallDaily {
			return ErrReserved
		}
		return tx.Create(&reservation).Error
	})
	return reservation, err
}

// Commit counts the reservation as a success on the date that it was made, and returns the usage
// on the current date. A reservation that no longer exists counts nothing.
func (s *Store) Commit(ctx context.Context, reservation Reservation) (Usage, error) {
	var usages map[uuid.UUID]Usage
	err := s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		if _, err := lockUsage(tx, reservation); err != nil {
			return err
		}
		deletion := tx.Delete(&reservation)
		if deletion.Error != nil {
			return deletion.Error
		}
		if _, err := addSuccessCount(tx, reservation, int(deletion.RowsAffected)); err != nil {
			return err
		}
		usages, err = s.readUsages(tx, reservation.InstallID)
		return err
	})
	return usages[reservation.InstallID], err
}

// Release frees the reservation without counting it.
func (s *Store) Release(ctx context.Context, reservation Reservation) error {
	return s.runOperation(ctx, func(db *gorm.DB) error { return db.Delete(&reservation).Error })
}

// lockUsage creates or locks the reservation's usage row and returns its success count.
// The lock serializes Reserve and Commit for one install across server instances.
func lockUsage(tx *gorm.DB, reservation Reservation) (int, error) {
	return addSuccessCount(tx, reservation, 0)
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

func matchInstallDate(reservation Reservation) func(*gorm.DB) *gorm.DB {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("install_id = ? AND usage_date = ?", reservation.InstallID, reservation.UsageDate)
	}
}
