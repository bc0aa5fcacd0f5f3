package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"runup/server/internal/httpapi"
)

func TestClientNetworkGroupsOnlyIPv6Addresses(t *testing.T) {
	for remoteAddr, expected := range map[string]string{
		"192.0.2.1:1000":              "192.0.2.1",
		"[::ffff:192.0.2.1]:1000":     "192.0.2.1",
		"[2001:db8:0:1:a:b:c:d]:1000": "2001:db8:0:1::/64",
	} {
		c, _ := gin.CreateTestContext(httptest.NewRecorder())
		c.Request = &http.Request{RemoteAddr: remoteAddr}

		require.Equal(t, expected, httpapi.ClientNetwork(c))
	}
}
