// Package jobs runs background tasks through asynq. The server keeps serving while Redis is
// down: Enqueue fails, and the workers reconnect by themselves.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// asynq's defaults are 25 retries over about 20 days and a timeout of 30 minutes.
	defaultMaxRetry = 3
	defaultTimeout  = 5 * time.Minute

	redisTimeout = 2 * time.Second
)

// Config locates Redis and sizes the worker pool.
type Config struct {
	RedisAddr     string        `env:"REDIS_ADDR,notEmpty"`
	RedisPassword string        `env:"REDIS_PASSWORD"`
	RedisDB       int           `env:"REDIS_DB"`
	Concurrency   int           `env:"JOB_CONCURRENCY" envDefault:"2"`
	PollInterval  time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"250ms"`
}

// Queue enqueues, schedules and processes tasks. Delivery is at least once.
type Queue struct {
	redis     *redis.Client
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	mux       *asynq.ServeMux
}

// NewQueue returns a queue that has not connected yet.
func NewQueue(config Config, logger *slog.Logger) *Queue {
	client := redis.NewClient(&redis.Options{
		Addr: config.RedisAddr, Password: config.RedisPassword, DB: config.RedisDB, ContextTimeoutEnabled: true,
	})
	// The server and the scheduler each open and close their own connections.
	connection := asynq.RedisClientOpt{Addr: config.RedisAddr, Password: config.RedisPassword, DB: config.RedisDB}
	return &Queue{
		redis:  client,
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServer(connection, asynq.Config{
			Concurrency:       config.Concurrency,
			TaskCheckInterval: config.PollInterval,
			Logger:            asynqLogger{logger},
			LogLevel:          asynq.WarnLevel,
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
			}),
		}),
		scheduler: asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: asynqLogger{logger}, LogLevel: asynq.WarnLevel}),
		mux:       asynq.NewServeMux(),
	}
}

// Handle registers the handler of taskType, which receives the payload given to Enqueue.
func Handle[Payload any](queue *Queue, taskType string, handler func(context.Context, Payload) error) {
	queue.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload of task %s: %w: %w", taskType, err, asynq.SkipRetry)
		}
		return handler(ctx, payload)
	})
}

// Schedule runs handler on a cron specification in UTC, such as "@every 1h". A failed run is not retried.
func (q *Queue) Schedule(cronSpec, taskType string, handler func(context.Context) error) error {
	q.mux.HandleFunc(taskType, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
	task := asynq.NewTask(taskType, nil, asynq.MaxRetry(0), asynq.Timeout(defaultTimeout))
	if _, err := q.scheduler.Register(cronSpec, task); err != nil {
		return fmt.Errorf("schedule task %s at %q: %w", taskType, cronSpec, err)
	}
	return nil
}

// Enqueue adds a task with a JSON payload. options override the default retry count and timeout.
func (q *Queue) Enqueue(ctx context.Context, taskType string, payload any, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %s: %w", taskType, err)
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, encoded, asynq.MaxRetry(defaultMaxRetry), asynq.Timeout(defaultTimeout))
	if _, err := q.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue task %s: %w", taskType, err)
	}
	return nil
}

// Ping returns an error when Redis is unreachable.
func (q *Queue) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	return q.redis.Ping(ctx).Err()
}

// Start starts the workers and the scheduler without waiting for Redis.
func (q *Queue) Start() error {
	return errors.Join(q.server.Start(q.mux), q.scheduler.Start())
}

// Close waits up to 8 seconds for running tasks and returns the rest to Redis.
func (q *Queue) Close() error {
	q.scheduler.Shutdown()
	q.server.Shutdown()
	return q.redis.Close()
}
