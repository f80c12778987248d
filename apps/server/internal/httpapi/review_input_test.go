package httpapi

import (
	"bytes"
	"image/jpeg"
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"basteline/server/api"
	"basteline/server/internal/apitest"
	"basteline/server/internal/review"
)

var (
	requestPart = apitest.NewRequestPart(`{"kind":"compare","fields":{"notes":"tight"},"compareFields":{"round":1}}`)
	photoPart   = apitest.Part{Name: "photos", Content: apitest.CreateJPEG(8, 8)}
)

func readComparisonBody(t *testing.T, body io.Reader) (review.Input, error) {
	return readReviewInput(apitest.NewRequest(t.Context(), http.MethodPost, "/compare", body), api.ReviewKindCompare)
}

func TestBodyTruncatedAtAnyOffsetIsRefused(t *testing.T) {
	body := bytes.TrimSpace(apitest.EncodeParts(requestPart, photoPart))

	for length := range len(body) {
		_, err := readComparisonBody(t, bytes.NewReader(body[:length]))

		require.Error(t, err, "body %q", body[:length])
	}
}

func TestClosingBoundaryNeedsNoLineBreak(t *testing.T) {
	_, err := readComparisonBody(t, bytes.NewReader(bytes.TrimSpace(apitest.EncodeParts(requestPart))))

	assert.NoError(t, err)
}

func TestBodyWithoutALengthStopsAtMaxBodyBytes(t *testing.T) {
	body := io.MultiReader(bytes.NewReader(apitest.EncodeParts(requestPart)), bytes.NewReader(make([]byte, maxBodyBytes)))

	_, err := readComparisonBody(t, body)

	assert.ErrorIs(t, err, errBodyTooLarge)
}

func FuzzReadReviewInput(f *testing.F) {
	f.Add([]byte{})
	f.Add(apitest.EncodeParts(requestPart))
	f.Add(apitest.EncodeParts(requestPart, photoPart, apitest.Part{Name: "comparePhotos", Content: photoPart.Content}))
	f.Add(apitest.EncodeParts(requestPart, apitest.Part{Name: "photos", Content: []byte("\xff\xd8")}))
	f.Add(apitest.EncodeParts(photoPart, apitest.NewRequestPart(
		`{"kind":"compare","language":"zh","unit":"in","fields":{"photoDetails":[{"viewAngle":"side","markers":[{"number":1,"label":"褶"}]}]}}`)))
	f.Fuzz(func(t *testing.T, body []byte) {
		input, err := readComparisonBody(t, bytes.NewReader(body))
		if err != nil {
			require.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, convertToResponseError(err).status)
			return
		}
		require.NoError(t, api.ValidateValue(api.GetSchema("ReviewRequest"), input.Request))
		require.LessOrEqual(t, max(len(input.Photos), len(input.ComparePhotos)), maxPhotoCount)
		for _, photo := range slices.Concat(input.Photos, input.ComparePhotos) {
			header, err := jpeg.DecodeConfig(bytes.NewReader(photo))
			require.NoError(t, err)
			require.LessOrEqual(t, max(header.Width, header.Height), maxPhotoEdgePixels)
		}
		_, err = review.BuildPrompt(input)
		require.NoError(t, err)
	})
}
