package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"basteline/server/api"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	assert.NoError(t, api.GetDocument().Validate(t.Context()))
}
