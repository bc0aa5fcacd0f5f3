package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// Client calls the server as one device.
type Client struct {
	UserID, Token string

	server *Server
	t      testing.TB
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, t: s.t}
}

// SignIn returns a client with a new session, creating the user if needed. Two calls with one
// address are two devices of one user.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	session, err := s.Auth.SignIn(s.t.Context(), email)
	require.NoError(s.t, err)
	return &Client{UserID: session.UserID, Token: session.Token, server: s, t: s.t}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request with a JSON body.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// PostFiles sends a multipart POST request with each of files in the field "files", named fileName.
func (c *Client) PostFiles(path, fileName string, files ...[]byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, content := range files {
		part, err := form.CreateFormFile("files", fileName)
		require.NoError(c.t, err)
		_, err = part.Write(content)
		require.NoError(c.t, err)
	}
	require.NoError(c.t, form.Close())
	return c.SendRaw(http.MethodPost, path, http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// Send sends a request with a JSON body, or with none if body is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.SendRaw(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.SendRaw(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(encoded))
}

// SendRaw sends a request with any headers and body.
func (c *Client) SendRaw(method, path string, header http.Header, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is an error with the expected status and code.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body struct{ Code, Message string }
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	require.NotEmpty(r.t, body.Message)
}

// Decode returns the JSON body of a response that must have status 200.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
