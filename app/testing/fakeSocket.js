import { ServerFrame } from '@hereabouts/core/wire/frames';

/** The part of WebSocket that the app uses, with the server's end in the test's hands. */
export function createFakeSocket({ onSend } = {}) {
  const socket = {
    sent: [],
    closed: false,
    /** A silent socket swallows frames both ways and never closes, as a link does in a tunnel. */
    silent: false,
    send(text) {
      if (socket.silent) return;
      socket.sent.push(JSON.parse(text));
      onSend?.(JSON.parse(text));
    },
    close() {
      socket.closed = true;
    },
    accept: () => socket.onopen({}),
    push(frame) {
      if (!socket.silent && !socket.closed) socket.onmessage({ data: JSON.stringify(ServerFrame.encode(frame)) });
    },
    drop(code = 1006) {
      socket.closed = true;
      socket.onclose({ code });
    },
  };
  return socket;
}
