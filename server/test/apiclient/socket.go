package apiclient

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/gorilla/websocket"

	"saheli/server/internal/apigen"
	"saheli/server/internal/realtime"
)

// Frame is a server event whose data is not yet decoded.
type Frame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// OpenSocket connects, sends the client's token and waits for auth.ok.
func OpenSocket(ctx context.Context, client Client) (*websocket.Conn, error) {
	address := "ws" + strings.TrimPrefix(client.BaseURL, "http") + "/ws"
	socket, _, err := websocket.DefaultDialer.DialContext(ctx, address, nil)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", address, err)
	}
	err = socket.WriteJSON(realtime.Event{Type: "auth", Data: apigen.AuthPayload{Token: client.Token}})
	if err == nil {
		err = socket.ReadJSON(new(Frame))
	}
	if err != nil {
		socket.Close()
		return nil, fmt.Errorf("authenticate socket: %w", err)
	}
	return socket, nil
}
