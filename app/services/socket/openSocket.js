// React Native's WebSocket takes headers as a third argument.
export const openSocket = (url, token) => new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
