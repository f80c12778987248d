package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"basteline/server/api"
	"basteline/server/internal/review"
)

const (
	maxPhotoCount = 4
	maxBodyBytes  = 25 << 20
)

// readReviewInput reads the multipart body in memory; ParseMultipartForm would spill photos to disk.
func readReviewInput(request *http.Request, kind api.ReviewKind) (review.Input, error) {
	reader, err := request.MultipartReader()
	if err != nil {
		return review.Input{}, newInvalidRequestError("body is not multipart/form-data")
	}
	var input review.Input
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return input, validateReviewInput(input, kind)
		}
		if err != nil {
			return review.Input{}, newInvalidRequestError("multipart body is malformed")
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return review.Input{}, newInvalidRequestError("multipart body is incomplete")
		}
		switch part.FormName() {
		case "request":
			if err := json.Unmarshal(content, &input.Request); err != nil {
				return review.Input{}, newInvalidRequestError("part request is not a ReviewRequest")
			}
		case "photos":
			input.Photos = append(input.Photos, content)
		case "comparePhotos":
			input.ComparePhotos = append(input.ComparePhotos, content)
		}
	}
}

func validateReviewInput(input review.Input, kind api.ReviewKind) error {
	if input.Request.Kind != kind {
		return newResponseError(http.StatusBadRequest, api.ErrorCodeKindMismatch, "kind must be %q on this route", kind)
	}
	photoCount := max(len(input.Photos), len(input.ComparePhotos))
	if photoCount > maxPhotoCount {
		return newResponseError(http.StatusBadRequest, api.ErrorCodeTooManyPhotos,
			"photo count %d exceeds maxPhotoCount %d", photoCount, maxPhotoCount)
	}
	if photoCount == 0 && !hasSelectedField(input.Request.Fields) && !hasSelectedField(input.Request.CompareFields) {
		return newResponseError(http.StatusBadRequest, api.ErrorCodeEmptySelection, "request has no field and no photo")
	}
	return nil
}

func hasSelectedField(fields api.FittingFields) bool {
	text := fields.GarmentType + fields.SizeCut + fields.PatternSource + fields.PatternChanges + fields.Notes
	rowCount := len(fields.Fabrics) + len(fields.Measurements) + len(fields.Issues) + len(fields.History)
	return text != "" || rowCount > 0
}

func newInvalidRequestError(message string) error {
	return newResponseError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, "%s", message)
}
