package review

import (
	"cmp"
	"encoding/json"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/internal/provider/providertest"
)

const emptyReply = `{"evidence":[],"suggestedIssues":[],"plans":[],"fabricNotes":[],"nextSteps":[]}`

var readableReplies = map[string]string{
	"empty arrays":               emptyReply,
	"code fence":                 "```json\n" + emptyReply + "\n```",
	"think block":                "\n<think>Maybe {\"plans\": 1}.</think>" + emptyReply,
	"think block and code fence": "<think>Hm.</think>\n```\n" + emptyReply + "\n```",
	"surrounding text":           "Here it is: " + emptyReply + " Good luck {}!",
	"think tag in a value":       buildReply("evidence", `["</think>"]`),
	"unknown property":           buildReply("plans", `[],"mood":"calm"`),
}

var unreadableReplies = map[string]string{
	"empty text":               "",
	"prose":                    "I cannot help with that.",
	"null":                     "null",
	"truncated JSON":           emptyReply[:40],
	"unclosed think block":     "<think>" + emptyReply,
	"null section":             buildReply("plans", "null"),
	"text for a section":       buildReply("plans", `"Pin it."`),
	"number for an entry":      buildReply("evidence", "[1]"),
	"null issue":               buildReply("suggestedIssues", "[null]"),
	"issue with a blank title": buildReply("suggestedIssues", `[{"title":" ","area":"hem","description":"","confidence":"low"}]`),
}

func buildReply(sectionName, valueJSON string) string {
	return strings.Replace(emptyReply, `"`+sectionName+`":[]`, `"`+sectionName+`":`+valueJSON, 1)
}

func parseIssue(t *testing.T, issue api.SuggestedIssue) api.SuggestedIssue {
	t.Helper()
	issue.Title = cmp.Or(issue.Title, "Hem dips")
	issuesJSON, err := json.Marshal([]api.SuggestedIssue{issue})
	require.NoError(t, err)
	result, err := parseReply(buildReply("suggestedIssues", string(issuesJSON)), api.ReviewKindReview)
	require.NoError(t, err)
	return result.SuggestedIssues[0]
}

func getParseError(reply string, kind api.ReviewKind) error {
	_, err := parseReply(reply, kind)
	return err
}

func TestParseReplyAcceptsReadableReplies(t *testing.T) {
	for name, reply := range readableReplies {
		t.Run(name, func(t *testing.T) { assert.NoError(t, getParseError(reply, api.ReviewKindReview)) })
	}
}

func TestParseReplyRejectsUnreadableReplies(t *testing.T) {
	for name, reply := range unreadableReplies {
		t.Run(name, func(t *testing.T) { assert.Equal(t, ErrUnreadableReply, getParseError(reply, api.ReviewKindReview)) })
	}
}

func TestParseReplyRejectsEachMissingSection(t *testing.T) {
	for _, sectionName := range []string{"evidence", "suggestedIssues", "plans", "fabricNotes", "nextSteps", "summary"} {
		reply := strings.Replace(providertest.ValidReply, sectionName, "other", 1)

		assert.Equal(t, ErrUnreadableReply, getParseError(reply, api.ReviewKindCompare), sectionName)
	}
}

func TestParseReplyKeepsTheSummaryOnlyInAComparison(t *testing.T) {
	for kind, expectedSummary := range map[api.ReviewKind]string{api.ReviewKindReview: "", api.ReviewKindCompare: "Smoother."} {
		result, err := parseReply(providertest.ValidReply, kind)

		require.NoError(t, err)
		assert.Equal(t, expectedSummary, result.Summary)
	}
}

func TestParseReplyDropsBlankEntries(t *testing.T) {
	result, err := parseReply(buildReply("plans", `[" ",null,"Pin it."]`), api.ReviewKindReview)

	require.NoError(t, err)
	assert.Equal(t, []string{"Pin it."}, result.Plans)
}

func TestValidIssueIsUnchanged(t *testing.T) {
	issue := api.SuggestedIssue{Title: strings.Repeat("袖", 80), Area: "sleeve", Description: "One.\nTwo.", Confidence: "med"}

	assert.Equal(t, issue, parseIssue(t, issue))
}

func TestIssueTitleIsOneLineOfAtMost80CodeUnits(t *testing.T) {
	for title, expectedTitle := range map[string]string{
		"Hem\n dips":            "Hem dips",
		strings.Repeat("a", 81): strings.Repeat("a", 79) + "…",
		strings.Repeat("🧵", 41): strings.Repeat("🧵", 39) + "…",
	} {
		assert.Equal(t, expectedTitle, parseIssue(t, api.SuggestedIssue{Title: title}).Title)
	}
}

func TestLongIssueDescriptionIsTruncated(t *testing.T) {
	issue := parseIssue(t, api.SuggestedIssue{Description: strings.Repeat("a", 20001)})

	assert.Equal(t, 20000, utf8.RuneCountInString(issue.Description))
}

func TestIssueAreaIsAlwaysABodyAreaKey(t *testing.T) {
	for area, expectedArea := range map[api.BodyArea]api.BodyArea{"Bust": "bust", "wholeGarment": "wholeGarment", "elbow": "wholeGarment"} {
		assert.Equal(t, expectedArea, parseIssue(t, api.SuggestedIssue{Area: area}).Area)
	}
}

func TestUnknownConfidenceBecomesLow(t *testing.T) {
	assert.Equal(t, api.SuggestedIssueConfidenceLow, parseIssue(t, api.SuggestedIssue{Confidence: "certain"}).Confidence)
}

func FuzzParseReply(f *testing.F) {
	for _, replies := range []map[string]string{readableReplies, unreadableReplies} {
		for _, reply := range replies {
			f.Add(reply)
		}
	}
	f.Add(buildReply("suggestedIssues", `[{"title":"Hem dips","area":"hem","description":"At the back.","confidence":"high"}],"summary":"Same."`))
	f.Fuzz(func(t *testing.T, reply string) {
		for _, kind := range []api.ReviewKind{api.ReviewKindReview, api.ReviewKindCompare} {
			result, err := parseReply(reply, kind)
			if err != nil {
				require.Equal(t, ErrUnreadableReply, err)
				continue
			}
			result.Quota = api.Quota{Limit: 1}
			require.NoError(t, api.ValidateValue(api.GetSchema("ReviewResult"), result))
			require.Equal(t, kind == api.ReviewKindCompare, result.Summary != "")
		}
	})
}
