package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"basteline/server/api"
	"basteline/server/internal/review"
)

// readReviewInput reads and validates the body of a request to the route of kind.
func readReviewInput(request *http.Request, kind api.ReviewKind) (review.Input, error) {
	parts, err := readUpload(request)
	if err != nil {
		return review.Input{}, err
	}
	if parts.requestJSON == nil {
		return review.Input{}, newInvalidRequestError("part request is missing")
	}
	reviewRequest, err := decodeReviewRequest(parts.requestJSON)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return review.Input{}, newInvalidRequestError("part request is invalid at /%s: %s",
			strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	if err != nil {
		return review.Input{}, newInvalidRequestError("part request is not a ReviewRequest in JSON")
	}
	input := review.Input{Request: reviewRequest, Photos: parts.photos, ComparePhotos: parts.comparePhotos}
	return input, validateSelection(input, kind)
}

// decodeReviewRequest drops unknown properties, so they never reach the provider.
func decodeReviewRequest(content []byte) (request api.ReviewRequest, err error) {
	schema := api.GetSchema("ReviewRequest")
	if err := api.ValidateJSON(schema, content); err != nil {
		return request, err
	}
	if err := json.Unmarshal(content, &request); err != nil {
		return request, err
	}
	// json.Unmarshal also fills fields from duplicate keys and keys in another case, which ValidateJSON skipped.
	return request, api.ValidateValue(schema, request)
}

func validateSelection(input review.Input, kind api.ReviewKind) error {
	request := input.Request
	hasCompareSelection := hasSelection(request.CompareFields, input.ComparePhotos)
	switch {
	case request.Kind != kind:
		return newResponseError(http.StatusBadRequest, api.ErrorCodeKindMismatch, "kind must be %q on this route", kind)
	case kind == api.ReviewKindReview && hasCompareSelection:
		return newInvalidRequestError("compareFields and comparePhotos require kind %q", api.ReviewKindCompare)
	case !hasSelection(request.Fields, input.Photos) && !hasCompareSelection:
		return newResponseError(http.StatusBadRequest, api.ErrorCodeEmptySelection, "request has no field and no photo")
	case hasPhotoDetailMismatch(request.Fields, input.Photos), hasPhotoDetailMismatch(request.CompareFields, input.ComparePhotos):
		return newInvalidRequestError("photoDetails must be empty or have one entry per photo")
	default:
		return nil
	}
}

func hasSelection(fields api.FittingFields, photos [][]byte) bool {
	text := fields.GarmentType + fields.SizeCut + fields.PatternSource + fields.PatternChanges + fields.Notes
	itemCount := len(photos) + len(fields.Fabrics) + len(fields.Measurements) + len(fields.Issues) + len(fields.History)
	return strings.TrimSpace(text) != "" || itemCount > 0
}

func hasPhotoDetailMismatch(fields api.FittingFields, photos [][]byte) bool {
	return len(fields.PhotoDetails) > 0 && len(fields.PhotoDetails) != len(photos)
}

func newInvalidRequestError(format string, arguments ...any) error {
	return newResponseError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, format, arguments...)
}
