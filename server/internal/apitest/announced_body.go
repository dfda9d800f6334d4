package apitest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"
)

// PostHeadersOnly announces a multipart body of byteCount bytes and never sends it. It fails the
// test unless the replica answers without the body.
func (r *Replica) PostHeadersOnly(client *Client, path string, byteCount int) Response {
	t := r.server.t
	t.Helper()
	accessToken := ""
	if client.Email != "" {
		accessToken = client.getAccessToken()
	}
	connection, err := net.Dial("tcp", r.address)
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(30*time.Second)))
	_, err = fmt.Fprintf(connection, "POST %s HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=part\r\nContent-Length: %d\r\n\r\n", path, r.address, accessToken, byteCount)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: t}
}
