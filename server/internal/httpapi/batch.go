package httpapi

import (
	"encoding/json"
	"errors"

	"github.com/gin-gonic/gin"

	"runup/server/internal/apperror"
	"runup/server/internal/ratelimit"
)

// The values of ItemResult.Status.
const (
	StatusAccepted = "accepted"
	StatusRejected = "rejected"
)

// ItemResult is the outcome of one item of a batch.
type ItemResult struct {
	ID      string `json:"id"`
	Status  string `json:"status"`
	Message string `json:"message,omitempty"`
}

// Batch describes the body of an operation marked x-item-validation.
type Batch struct {
	// ListField is the body's array field, and IDField is the field that identifies an item.
	ListField, IDField string
	MaxItemCount       int
	ItemSchema         Schema
	// ByteLimiter limits the bytes of each user's items, which bounds the growth of the database.
	ByteLimiter *ratelimit.Limiter
}

// ServeBatch responds with one result per item. It passes the items that match the schema to
// apply, which returns a rejection or nil for each of them, or an error that fails the request.
func ServeBatch[T any](c *gin.Context, batch Batch, apply func(items []T) (rejections []error, err error)) {
	var body map[string][]json.RawMessage
	if !BindJSON(c, &body) {
		return
	}
	rawItems, ok := body[batch.ListField]
	if !ok || len(rawItems) > batch.MaxItemCount {
		Fail(c, apperror.New(apperror.Invalid, "body.%s must be an array of at most %d items", batch.ListField, batch.MaxItemCount))
		return
	}
	if err := batch.ByteLimiter.TakeCount(UserID(c), countBytes(rawItems)); err != nil {
		Fail(c, err)
		return
	}

	results := make([]ItemResult, len(rawItems))
	var validItems []T
	var validIndexes []int
	for index, rawItem := range rawItems {
		var item T
		id, err := batch.decodeItem(rawItem, &item)
		results[index] = newItemResult(id, err)
		if err == nil {
			validItems, validIndexes = append(validItems, item), append(validIndexes, index)
		}
	}
	rejections, err := apply(validItems)
	if err != nil {
		Fail(c, err)
		return
	}
	for validIndex, index := range validIndexes {
		results[index] = newItemResult(results[index].ID, rejections[validIndex])
	}
	Respond(c, gin.H{"results": results}, nil)
}

func countBytes(rawItems []json.RawMessage) (byteCount int) {
	for _, rawItem := range rawItems {
		byteCount += len(rawItem)
	}
	return byteCount
}

func (b Batch) decodeItem(rawItem json.RawMessage, target any) (id string, err error) {
	var fields map[string]any
	if err := json.Unmarshal(rawItem, &fields); err != nil {
		return "", err
	}
	id, _ = fields[b.IDField].(string)
	if err := b.ItemSchema.Validate("item", fields); err != nil {
		return id, err
	}
	return id, json.Unmarshal(rawItem, target)
}

func newItemResult(id string, rejection error) ItemResult {
	if rejection == nil {
		return ItemResult{ID: id, Status: StatusAccepted}
	}
	if appError, ok := errors.AsType[*apperror.Error](rejection); ok {
		return ItemResult{ID: id, Status: StatusRejected, Message: appError.Message}
	}
	return ItemResult{ID: id, Status: StatusRejected, Message: rejection.Error()}
}
