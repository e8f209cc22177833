// Browsers cannot set a header on the handshake, and a token must never go in a URL, so it rides as a subprotocol.
export const openSocket = (url, token) => new WebSocket(url, ['bearer', token]);
