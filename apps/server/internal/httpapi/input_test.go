package httpapi_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"basteline/server/api"
	"basteline/server/internal/apitest"
	"basteline/server/internal/service/servicetest"
)

var smallJPEG = apitest.CreateJPEG(8, 8)

func repeatPart(name string, content []byte, count int) []apitest.Part {
	return slices.Repeat([]apitest.Part{{Name: name, Content: content}}, count)
}

func buildPhotoUpload(photo []byte, count int) []apitest.Part {
	return append(repeatPart("photos", photo, count), servicetest.ReviewPart)
}

func buildTextUpload(requestJSON string) []apitest.Part {
	return []apitest.Part{apitest.NewRequestPart(requestJSON)}
}

func buildFieldsUpload(fieldsJSON string) []apitest.Part {
	return buildTextUpload(`{"kind":"review","fields":` + fieldsJSON + `}`)
}

func buildPaddedUpload(requestPartBytes int) []apitest.Part {
	return buildTextUpload(fmt.Sprintf("%*s", requestPartBytes, servicetest.ReviewPart.Content))
}

func TestInputAtEachLimitIsAccepted(t *testing.T) {
	server := startServer(t, nil)

	for name, parts := range map[string][]apitest.Part{
		"4 photos":               buildPhotoUpload(smallJPEG, 4),
		"long edge of 1568 px":   buildPhotoUpload(apitest.CreateJPEG(1568, 8), 1),
		"photo of 3 MB":          buildPhotoUpload(apitest.CreatePaddedJPEG(3<<20), 1),
		"request part of 256 KB": buildPaddedUpload(256 << 10),
		"photo without fields":   append(buildFieldsUpload(`{}`), apitest.Part{Name: "photos", Content: smallJPEG}),
	} {
		assert.Equal(t, http.StatusOK, server.Post("/review", parts...).Status, name)
	}
}

func TestInvalidInputIsRefusedBeforeAnyProviderCall(t *testing.T) {
	server := startServer(t, nil)

	for name, testCase := range map[string]struct {
		parts          []apitest.Part
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"kind of the other route": {[]apitest.Part{servicetest.ComparePart}, 400, api.ErrorCodeKindMismatch},
		"no selection":            {buildFieldsUpload(`{"round":2,"notes":" ","fabrics":[]}`), 400, api.ErrorCodeEmptySelection},
		"5 photos":                {buildPhotoUpload(smallJPEG, 5), 400, api.ErrorCodeTooManyPhotos},
		"PNG photo":               {buildPhotoUpload([]byte("\x89PNG\r\n\x1a\n"), 1), 400, api.ErrorCodePhotoNotJpeg},
		"empty photo":             {buildPhotoUpload(nil, 1), 400, api.ErrorCodePhotoNotJpeg},
		"photo without pixels":    {buildPhotoUpload(apitest.CreateJPEG(0, 0), 1), 400, api.ErrorCodePhotoNotJpeg},
		"wide photo":              {buildPhotoUpload(apitest.CreateJPEG(1569, 8), 1), 400, api.ErrorCodePhotoDimensionsExceeded},
		"tall photo":              {buildPhotoUpload(apitest.CreateJPEG(8, 1569), 1), 400, api.ErrorCodePhotoDimensionsExceeded},
		"photo above 3 MB":        {buildPhotoUpload(apitest.CreatePaddedJPEG(3<<20+1), 1), 413, api.ErrorCodePhotoTooLarge},
		"request above 256 KB":    {buildPaddedUpload(256<<10 + 1), 413, api.ErrorCodeRequestTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			assertError(t, server.Post("/review", testCase.parts...), testCase.expectedStatus, testCase.expectedCode)
			assert.Zero(t, server.Provider.GetCallCount())
		})
	}
}

func TestUploadThatViolatesTheContractIsInvalid(t *testing.T) {
	server := startServer(t, nil)

	for name, parts := range map[string][]apitest.Part{
		"no request part":           repeatPart("photos", smallJPEG, 1),
		"two request parts":         {servicetest.ReviewPart, servicetest.ReviewPart},
		"unknown part":              {servicetest.ReviewPart, {Name: "video"}},
		"comparePhotos in a review": {servicetest.ReviewPart, {Name: "comparePhotos", Content: smallJPEG}},
		"malformed JSON":            buildTextUpload(`{"kind"`),
		"no fields":                 buildTextUpload(`{"kind":"review"}`),
		"unknown language":          buildTextUpload(`{"kind":"review","fields":{"notes":"a"},"language":"fr"}`),
		"key in another case":       buildTextUpload(`{"kind":"review","fields":{"notes":"a"},"Language":"fr"}`),
		"number for text":           buildFieldsUpload(`{"notes":1}`),
		"fabric without a name":     buildFieldsUpload(`{"fabrics":[{}]}`),
		"detail without a photo":    buildFieldsUpload(`{"notes":"a","photoDetails":[{}]}`),
	} {
		t.Run(name, func(t *testing.T) {
			assertError(t, server.Post("/review", parts...), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestSchemaErrorNamesTheProperty(t *testing.T) {
	response := startServer(t, nil).Post("/review", buildFieldsUpload(`{"measurements":[{"label":"Hip","value":1,"unit":"ft"}]}`)...)

	assert.Contains(t, string(response.Body), "/fields/measurements/0/unit")
}

func TestComparisonTakesFourPhotosPerFitting(t *testing.T) {
	server := startServer(t, nil)

	for comparePhotoCount, expectedCode := range map[int]api.ErrorCode{4: "", 5: api.ErrorCodeTooManyPhotos} {
		photos := slices.Concat(repeatPart("photos", smallJPEG, 4), repeatPart("comparePhotos", smallJPEG, comparePhotoCount))

		assert.Equal(t, expectedCode, server.Post("/compare", append(photos, servicetest.ComparePart)...).Code)
	}
}

func TestBodyThatIsNotMultipartIsInvalid(t *testing.T) {
	server := startServer(t, nil)

	for _, contentType := range []string{"", "application/json", "multipart/form-data"} {
		server.Header.Set("Content-Type", contentType)

		assertError(t, server.PostReview(), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestPhotosNeedNoTemporaryDirectory(t *testing.T) {
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "missing"))
	spillEveryFile := func(router *gin.Engine) { router.MaxMultipartMemory = 0 }
	server := servicetest.Start(t, servicetest.Options{RouterOptions: []gin.OptionFunc{spillEveryFile}})

	assert.Equal(t, http.StatusOK, server.Post("/review", buildPhotoUpload(smallJPEG, 4)...).Status)
}

// sendStalledBody declares contentLength and then sends no body.
func sendStalledBody(t *testing.T, server *servicetest.Server, contentLength int64) servicetest.Response {
	body, bodyWriter := io.Pipe()
	context.AfterFunc(t.Context(), func() { _ = bodyWriter.Close() })
	request := apitest.NewRequest(t.Context(), http.MethodPost, server.URL+"/review", body)
	request.ContentLength = contentLength
	return server.Send(request)
}

func TestSlowBodyTimesOut(t *testing.T) {
	server := servicetest.Start(t, servicetest.Options{ReadTimeout: time.Millisecond})

	assertError(t, sendStalledBody(t, server, 1000), http.StatusRequestTimeout, api.ErrorCodeRequestTimeout)
}

func TestOversizedContentLengthIsRefusedBeforeTheBodyArrives(t *testing.T) {
	assertError(t, sendStalledBody(t, startServer(t, nil), 25<<20), http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}
