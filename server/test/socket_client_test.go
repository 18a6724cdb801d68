package test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"saheli/server/internal/realtime"
	"saheli/server/test/apiclient"
)

type testSocket struct {
	*websocket.Conn
}

func (a actor) openSocket(t *testing.T) testSocket {
	t.Helper()
	socket, err := apiclient.OpenSocket(t.Context(), a.Client)
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	return testSocket{socket}
}

func (s testSocket) send(t *testing.T, eventType string, data any) {
	t.Helper()
	require.NoError(t, s.WriteJSON(realtime.Event{Type: eventType, Data: data}))
}

// readFrame returns the next frame, and fails the test if it does not match ServerEvents.
func (s testSocket) readFrame(t *testing.T) (apiclient.Frame, error) {
	t.Helper()
	var frame apiclient.Frame
	require.NoError(t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	if err := s.ReadJSON(&frame); err != nil {
		return frame, err
	}
	schemas := contract.Components.Schemas["ServerEvents"].Value.Properties
	require.Contains(t, schemas, frame.Type)
	var data any
	require.NoError(t, json.Unmarshal(frame.Data, &data))
	require.NoError(t, schemas[frame.Type].Value.VisitJSON(data))
	return frame, nil
}

// waitForEvent skips frames until one has eventType, and returns its data.
func waitForEvent[Data any](t *testing.T, socket testSocket, eventType string) Data {
	t.Helper()
	for {
		frame, err := socket.readFrame(t)
		require.NoError(t, err, "waiting for event %s", eventType)
		if frame.Type == eventType {
			var data Data
			require.NoError(t, json.Unmarshal(frame.Data, &data))
			return data
		}
	}
}

// drainEventTypes returns the types of the frames that the server has queued so far.
// The answer to a heartbeat marks their end, so a test can prove that an event was not sent.
func (s testSocket) drainEventTypes(t *testing.T) []string {
	t.Helper()
	s.send(t, "heartbeat", object{})
	var eventTypes []string
	for {
		frame, err := s.readFrame(t)
		require.NoError(t, err)
		if frame.Type == "heartbeat" {
			return eventTypes
		}
		eventTypes = append(eventTypes, frame.Type)
	}
}

// waitForClose skips frames until the server closes the socket, and returns the close code.
func (s testSocket) waitForClose(t *testing.T) int {
	t.Helper()
	for {
		if _, err := s.readFrame(t); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}
