// Package apitest builds API requests and runs the server binary, for the tests and the benchmarks.
package apitest

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"io"
	"math/rand/v2"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
)

const boundary = "basteline-test-boundary"

// ContentType is the media type of a body from EncodeParts.
const ContentType = "multipart/form-data; boundary=" + boundary

// Part is one part of a multipart body.
type Part struct {
	Name    string
	Content []byte
}

// NewRequestPart returns the part that holds the request JSON.
func NewRequestPart(requestJSON string) Part {
	return Part{Name: "request", Content: []byte(requestJSON)}
}

// EncodeParts returns a multipart body. Like httptest.NewRequest, it panics on an error.
func EncodeParts(parts ...Part) []byte {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	panicOnError(form.SetBoundary(boundary))
	for _, part := range parts {
		panicOnError(writePart(form, part))
	}
	panicOnError(form.Close())
	return body.Bytes()
}

// writePart writes the request as a text field and any other part as a file, as the app does.
func writePart(form *multipart.Writer, part Part) error {
	if part.Name == "request" {
		return form.WriteField(part.Name, string(part.Content))
	}
	file, err := form.CreateFormFile(part.Name, "photo.jpg")
	if err != nil {
		return err
	}
	_, err = file.Write(part.Content)
	return err
}

// NewRequest returns a request with ContentType and a random install ID.
func NewRequest(ctx context.Context, method, url string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(ctx, method, url, body)
	panicOnError(err)
	request.Header.Set("Content-Type", ContentType)
	request.Header.Set("X-Install-Id", uuid.NewString())
	return request
}

// CreateJPEG returns a black JPEG image.
func CreateJPEG(width, height int) []byte {
	var photo bytes.Buffer
	panicOnError(jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return photo.Bytes()
}

// CreatePaddedJPEG returns a small JPEG image that trailing bytes extend to byteCount.
func CreatePaddedJPEG(byteCount int) []byte {
	photo := make([]byte, byteCount)
	// The fixed seed keeps runs comparable; the bytes are as incompressible as a photo's.
	_, err := rand.NewChaCha8([32]byte{}).Read(photo)
	panicOnError(err)
	copy(photo, CreateJPEG(8, 8))
	return photo
}

func panicOnError(err error) {
	if err != nil {
		panic(err)
	}
}
