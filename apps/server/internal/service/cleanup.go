package service

import (
	"context"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"
)

// startCleanup deletes expired quota rows now and at every full hour. Rows expire at midnight UTC;
// the other runs repeat a deletion that failed. Replicas can run it concurrently.
func (s *Service) startCleanup(ctx context.Context) (stop func(), err error) {
	deleteExpiredRows := func() {
		if err := s.store.DeleteExpiredRows(ctx); err != nil && ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "quota cleanup failed", "cause", err)
		}
	}
	scheduler := cron.New(cron.WithLocation(time.UTC))
	if _, err := scheduler.AddFunc("@hourly", deleteExpiredRows); err != nil {
		return nil, fmt.Errorf("schedule quota cleanup: %w", err)
	}
	deleteExpiredRows()
	scheduler.Start()
	return func() { <-scheduler.Stop().Done() }, nil
}
