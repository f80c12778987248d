package httpapi

import (
	"bufio"
	"bytes"
	"errors"
	"image/jpeg"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"os"
	"strings"

	"basteline/server/api"
)

const (
	maxPhotoCount       = 4
	maxPhotoBytes       = 3 << 20
	maxPhotoEdgePixels  = 1568
	maxRequestPartBytes = 256 << 10
	maxFramingBytes     = 64 << 10
	maxBodyBytes        = 2*maxPhotoCount*maxPhotoBytes + maxRequestPartBytes + maxFramingBytes

	readBufferBytes = 64 << 10
)

var errBodyTooLarge = newResponseError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge,
	"body exceeds maxBodyBytes %d", maxBodyBytes)

// upload holds the parts of a multipart body.
type upload struct {
	requestJSON   []byte
	photos        [][]byte
	comparePhotos [][]byte
}

// readUpload stops at the first part that breaks a limit. It keeps the parts in memory;
// ParseMultipartForm would spill photos to disk.
func readUpload(request *http.Request) (upload, error) {
	if request.ContentLength > maxBodyBytes {
		return upload{}, errBodyTooLarge
	}
	mediaType, parameters, err := mime.ParseMediaType(request.Header.Get("Content-Type"))
	if err != nil || mediaType != "multipart/form-data" {
		return upload{}, newInvalidRequestError("body is not multipart/form-data")
	}
	body := http.MaxBytesReader(nil, request.Body, maxBodyBytes)
	// Without the buffer, multipart reads the socket 4 KB at a time.
	reader := multipart.NewReader(bufio.NewReaderSize(replaceEOF(body), readBufferBytes), parameters["boundary"])
	var result upload
	for {
		part, err := reader.NextRawPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return upload{}, convertReadError(err)
		}
		if err := result.addPart(part); err != nil {
			return upload{}, err
		}
	}
	// net/http detects a client disconnect only after the body has been read to its end.
	if _, err := io.Copy(io.Discard, body); err != nil {
		return upload{}, convertReadError(err)
	}
	return result, nil
}

// replaceEOF ends body with io.ErrUnexpectedEOF, since multipart takes an io.EOF inside a part's
// header for the end of the form. The line break completes a closing boundary that has none.
func replaceEOF(body io.Reader) io.Reader {
	return io.MultiReader(body, strings.NewReader("\r\n"), unexpectedEOFReader{})
}

type unexpectedEOFReader struct{}

func (unexpectedEOFReader) Read([]byte) (int, error) {
	return 0, io.ErrUnexpectedEOF
}

func (u *upload) addPart(part *multipart.Part) (err error) {
	switch part.FormName() {
	case "request":
		if u.requestJSON != nil {
			return newInvalidRequestError("part request occurs more than once")
		}
		u.requestJSON, err = readPart(part, maxRequestPartBytes, api.ErrorCodeRequestTooLarge)
	case "photos":
		u.photos, err = appendPhoto(u.photos, part)
	case "comparePhotos":
		u.comparePhotos, err = appendPhoto(u.comparePhotos, part)
	default:
		err = newInvalidRequestError("part name must be request, photos or comparePhotos")
	}
	return err
}

func appendPhoto(photos [][]byte, part *multipart.Part) ([][]byte, error) {
	name, index := part.FormName(), len(photos)
	if index == maxPhotoCount {
		return nil, newResponseError(http.StatusBadRequest, api.ErrorCodeTooManyPhotos,
			"count of %s exceeds maxPhotoCount %d", name, maxPhotoCount)
	}
	photo, err := readPart(part, maxPhotoBytes, api.ErrorCodePhotoTooLarge)
	if err != nil {
		return nil, err
	}
	// jpeg.Decode would allocate whatever dimensions the header claims.
	header, err := jpeg.DecodeConfig(bytes.NewReader(photo))
	if err != nil || min(header.Width, header.Height) == 0 {
		return nil, newResponseError(http.StatusBadRequest, api.ErrorCodePhotoNotJpeg, "%s[%d] is not a JPEG image", name, index)
	}
	if longEdge := max(header.Width, header.Height); longEdge > maxPhotoEdgePixels {
		return nil, newResponseError(http.StatusBadRequest, api.ErrorCodePhotoDimensionsExceeded,
			"long edge %d of %s[%d] exceeds maxPhotoEdgePixels %d", longEdge, name, index, maxPhotoEdgePixels)
	}
	return append(photos, photo), nil
}

func readPart(part *multipart.Part, maxBytes int, tooLargeCode api.ErrorCode) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return nil, convertReadError(err)
	}
	if len(content) > maxBytes {
		return nil, newResponseError(http.StatusRequestEntityTooLarge, tooLargeCode, "part %s exceeds %d bytes", part.FormName(), maxBytes)
	}
	return content, nil
}

func convertReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return newResponseError(http.StatusRequestTimeout, api.ErrorCodeRequestTimeout, "body did not arrive within the read timeout")
	}
	return newInvalidRequestError("multipart body is malformed or incomplete")
}
