package quota

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/graph-gophers/dataloader/v7"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

const (
	// UsageQuery is the statement behind GetUsage. The benchmark gives the same text to pgbench.
	UsageQuery = "SELECT install_id, success_count FROM install_usages WHERE install_id IN (?) AND usage_date = ?"

	maxUsageBatchSize = 16
	usageBatchDelay   = 500 * time.Microsecond
)

// Usage is an install's quota on one UTC date.
type Usage struct {
	Date  time.Time
	Used  int
	Limit int
}

// GetUsage returns the install's usage on the current UTC date. Simultaneous calls share one
// query, which leaves the connection pool to Reserve and Commit. No result is cached.
func (s *Store) GetUsage(ctx context.Context, installID uuid.UUID) (Usage, error) {
	// A batch runs in the context of its first caller, whose disconnect must not fail the others.
	return s.usageLoader.Load(context.WithoutCancel(ctx), installID)()
}

func (s *Store) newUsageLoader() *dataloader.Loader[uuid.UUID, Usage] {
	return dataloader.NewBatchedLoader(s.loadUsageBatch,
		dataloader.WithCache(&dataloader.NoCache[uuid.UUID, Usage]{}),
		dataloader.WithBatchCapacity[uuid.UUID, Usage](maxUsageBatchSize),
		dataloader.WithInputCapacity[uuid.UUID, Usage](maxUsageBatchSize),
		dataloader.WithWait[uuid.UUID, Usage](usageBatchDelay),
	)
}

func (s *Store) loadUsageBatch(ctx context.Context, installIDs []uuid.UUID) []*dataloader.Result[Usage] {
	var usages map[uuid.UUID]Usage
	err := s.runOperation(ctx, func(db *gorm.DB) (err error) {
		usages, err = s.readUsages(db, installIDs...)
		return err
	})
	results := make([]*dataloader.Result[Usage], len(installIDs))
	for index, installID := range installIDs {
		results[index] = &dataloader.Result[Usage]{Data: usages[installID], Error: err}
	}
	return results
}

func (s *Store) readUsages(db *gorm.DB, installIDs ...uuid.UUID) (map[uuid.UUID]Usage, error) {
	date := truncateToDate(s.now())
	usages := make(map[uuid.UUID]Usage, len(installIDs))
	// pgx sends a pgtype.UUID in binary, but converts a uuid.UUID to text first.
	parameters := make([]pgtype.UUID, len(installIDs))
	for index, installID := range installIDs {
		usages[installID] = Usage{Date: date, Limit: s.limits.InstallDaily}
		parameters[index] = pgtype.UUID{Bytes: installID, Valid: true}
	}
	var rows []installUsage
	if err := db.Raw(UsageQuery, parameters, date).Find(&rows).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		usages[row.InstallID] = Usage{Date: date, Used: row.SuccessCount, Limit: s.limits.InstallDaily}
	}
	return usages, nil
}
