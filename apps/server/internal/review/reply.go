package review

import (
	"encoding/json"
	"errors"
	"slices"
	"strings"
	"unicode/utf16"

	"basteline/server/api"
)

// ErrUnreadableReply means that the model's reply is not JSON or does not follow the reply schema.
// It never wraps the parser's error, which can quote the reply and with it the user's text.
var ErrUnreadableReply = errors.New("provider reply does not follow the reply schema")

func parseReply(reply string, kind api.ReviewKind) (api.ReviewResult, error) {
	var result api.ReviewResult
	// A Decoder stops at the end of the object, so it ignores a closing code fence.
	if json.NewDecoder(strings.NewReader(trimPreamble(reply))).Decode(&result) != nil {
		return api.ReviewResult{}, ErrUnreadableReply
	}
	normalizeResult(&result, kind)
	// A missing section is still a nil slice, which the schema rejects as null.
	if api.ValidateValue(buildReplySchema(kind), result) != nil {
		return api.ReviewResult{}, ErrUnreadableReply
	}
	return result, nil
}

// trimPreamble removes a leading <think> block and any text or code fence before the first brace.
func trimPreamble(reply string) string {
	if strings.HasPrefix(strings.TrimSpace(reply), "<think>") {
		_, reply, _ = strings.Cut(reply, "</think>")
	}
	return strings.TrimLeftFunc(reply, func(character rune) bool { return character != '{' })
}

func normalizeResult(result *api.ReviewResult, kind api.ReviewKind) {
	for _, section := range []*[]string{&result.Evidence, &result.Plans, &result.FabricNotes, &result.NextSteps} {
		*section = slices.DeleteFunc(*section, func(entry string) bool { return strings.TrimSpace(entry) == "" })
	}
	for index := range result.SuggestedIssues {
		normalizeIssue(&result.SuggestedIssues[index])
	}
	result.Summary = strings.TrimSpace(result.Summary)
	if kind != api.ReviewKindCompare {
		result.Summary = ""
	}
}

// normalizeIssue fits an issue to the app's limits. A response format cannot carry length limits,
// and some providers ignore its enums; neither is a reason to discard a complete review.
func normalizeIssue(issue *api.SuggestedIssue) {
	issue.Title = truncateText(strings.Join(strings.Fields(issue.Title), " "), getIssueMaxLength("title"))
	issue.Description = truncateText(strings.TrimSpace(issue.Description), getIssueMaxLength("description"))
	if issue.Area = api.BodyArea(strings.ToLower(string(issue.Area))); !issue.Area.Valid() {
		issue.Area = api.BodyAreaWholeGarment
	}
	if !issue.Confidence.Valid() {
		issue.Confidence = api.SuggestedIssueConfidenceLow
	}
}

func getIssueMaxLength(propertyName string) int {
	return int(*api.GetSchema("SuggestedIssue").Properties[propertyName].Value.MaxLength)
}

// truncateText limits text to maxLength UTF-16 code units, which is how the app measures length.
func truncateText(text string, maxLength int) string {
	codeUnits := utf16.Encode([]rune(text))
	if len(codeUnits) <= maxLength {
		return text
	}
	// Half of a surrogate pair decodes to U+FFFD.
	return strings.TrimSuffix(string(utf16.Decode(codeUnits[:maxLength-1])), "\uFFFD") + "…"
}
