package api_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/api"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)

	require.NoError(t, document.Validate(t.Context()))
}
