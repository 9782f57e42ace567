package httpapi

import (
	"log/slog"
	"regexp"
	"strings"
)

// tcpAddressPattern matches the two formats of net.TCPAddr: 192.0.2.1:443 and [2001:db8::1%zone]:443.
var tcpAddressPattern = regexp.MustCompile(`(\d+\.\d+\.\d+\.\d+|\[[^\[\]\s]+\]):\d+`)

// redactingWriter forwards each write to logger without TCP addresses.
// net/http includes the client's address in some of its error messages.
type redactingWriter struct {
	logger *slog.Logger
}

func (w redactingWriter) Write(message []byte) (int, error) {
	redactedMessage := tcpAddressPattern.ReplaceAllString(string(message), "[redacted]")
	w.logger.Error("HTTP server error", "error", strings.TrimSpace(redactedMessage))
	return len(message), nil
}
