package review

import (
	"encoding/json"
	"errors"

	"basteline/server/api"
)

// ErrUnreadableReply means that the model's reply is not JSON or does not follow the reply schema.
// It never wraps the parser's error, which can quote the reply and with it the user's text.
var ErrUnreadableReply = errors.New("provider reply does not follow the reply schema")

func parseReply(reply string, schema replySchema) (api.ReviewResult, error) {
	var document any
	if json.Unmarshal([]byte(reply), &document) != nil || schema.validator.VisitJSON(document) != nil {
		return api.ReviewResult{}, ErrUnreadableReply
	}
	var result api.ReviewResult
	if json.Unmarshal([]byte(reply), &result) != nil {
		return api.ReviewResult{}, ErrUnreadableReply
	}
	return result, nil
}
