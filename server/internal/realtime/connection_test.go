package realtime

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// openConnection returns both ends of a socket.
func openConnection(t *testing.T) (*connection, *websocket.Conn) {
	accepted := make(chan *connection, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if socket, err := new(websocket.Upgrader).Upgrade(writer, request, nil); err == nil {
			accepted <- newConnection(socket, Identity{})
		}
	}))
	t.Cleanup(server.Close)
	client, _, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	t.Cleanup(func() { client.Close() })
	require.NoError(t, client.SetReadDeadline(time.Now().Add(time.Minute)))
	c := <-accepted
	t.Cleanup(func() { c.close(websocket.CloseGoingAway) })
	return c, client
}

func TestFramesArriveInOrderAcrossWriterRestarts(t *testing.T) {
	c, client := openConnection(t)

	for frameCount := range maxQueuedFrameCount {
		for index := range frameCount {
			c.enqueue([]byte(strconv.Itoa(index)))
		}
		for index := range frameCount {
			_, frame, err := client.ReadMessage()
			require.NoError(t, err)
			require.Equal(t, strconv.Itoa(index), string(frame))
		}
	}
}

func TestSilentClientReceivesProtocolPing(t *testing.T) {
	c, client := openConnection(t)
	errPinged := errors.New("protocol ping received")
	client.SetPingHandler(func(string) error { return errPinged })

	c.checkLiveness(time.Now().Add(keepAliveAfter))

	_, _, err := client.ReadMessage()
	require.ErrorIs(t, err, errPinged)
}

func TestClientIsDisconnectedAfterReadTimeout(t *testing.T) {
	c, client := openConnection(t)

	c.checkLiveness(time.Now().Add(readTimeout))

	_, _, err := client.ReadMessage()
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}
