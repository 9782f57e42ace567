package contentpack_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lanecall/server/internal/contentpack"
)

func TestHasSameContent(t *testing.T) {
	pack := contentpack.Pack{JSON: []byte(`{"name":"é","rates":[50,2]}`)}
	tests := []struct {
		name, otherJSON string
		expected        bool
	}{
		{"identical text", `{"name":"é","rates":[50,2]}`, true},
		{"other key order", `{"rates":[50,2],"name":"é"}`, true},
		{"other number notation", `{"name":"é","rates":[5e1,2.0]}`, true},
		{"escaped character", `{"name":"\u00e9","rates":[50,2]}`, true},
		{"other value", `{"name":"e","rates":[50,2]}`, false},
		{"other array order", `{"name":"é","rates":[2,50]}`, false},
		{"extra field", `{"name":"é","rates":[50,2],"note":null}`, false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			isSame, err := pack.HasSameContent(contentpack.Pack{JSON: []byte(test.otherJSON)})

			require.NoError(t, err)
			require.Equal(t, test.expected, isSame)
		})
	}
}
