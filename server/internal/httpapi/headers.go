package httpapi

import (
	"net/http"
	"strconv"
	"strings"
)

// matchesIfNoneMatch reports whether If-None-Match is * or lists version as 7, "7" or W/"7".
// http.ServeContent is not an alternative, because it ignores the unquoted form.
func matchesIfNoneMatch(header http.Header, version string) bool {
	for _, element := range splitListHeader(header, "If-None-Match") {
		switch strings.TrimSpace(element) {
		case "*", version, `"` + version + `"`, `W/"` + version + `"`:
			return true
		}
	}
	return false
}

// acceptsGzip reports whether Accept-Encoding gives gzip a quality above 0, and no lower
// than an explicit quality of identity (RFC 9110, section 12.5.3).
func acceptsGzip(header http.Header) bool {
	qualityByCoding := map[string]float64{}
	for _, element := range splitListHeader(header, "Accept-Encoding") {
		coding, parameter, _ := strings.Cut(strings.ToLower(element), ";")
		qualityByCoding[strings.TrimSpace(coding)] = parseQuality(parameter)
	}

	gzipQuality, isListed := qualityByCoding["gzip"]
	if !isListed {
		gzipQuality = qualityByCoding["*"]
	}
	return gzipQuality > 0 && gzipQuality >= qualityByCoding["identity"]
}

// parseQuality returns the value of a parameter such as "q=0.5": 1 when it is absent, and 0 when it is malformed.
func parseQuality(parameter string) float64 {
	parameter = strings.TrimSpace(parameter)
	if parameter == "" {
		return 1
	}
	quality, err := strconv.ParseFloat(strings.TrimPrefix(parameter, "q="), 64)
	if err != nil {
		return 0
	}
	return quality
}

// splitListHeader returns the untrimmed elements of a comma-separated header, which can span several lines.
func splitListHeader(header http.Header, name string) []string {
	return strings.Split(strings.Join(header.Values(name), ","), ",")
}
