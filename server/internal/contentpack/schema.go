package contentpack

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"lanecall/server/api"
)

// validateSchema returns an error with the JSON pointer of the first field outside the ContentPack schema.
func validateSchema(value any) error {
	document, err := api.LoadDocument()
	if err != nil {
		return err
	}

	err = document.Components.Schemas["ContentPack"].Value.VisitJSON(value, openapi3.EnableJSONSchema2020())
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// SchemaError.Error would print the whole schema and value.
		return fmt.Errorf("schema violation at /%s: %s", strings.Join(schemaErr.JSONPointer(), "/"), schemaErr.Reason)
	}
	return err
}
