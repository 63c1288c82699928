import type { LiveTransport } from "@/domain/live";

export function createWebSocketTransport(url: string): LiveTransport {
  let currentSocket: WebSocket | null = null;
  let messageListener: (text: string) => void = () => {};

  return {
    connect({ onOpen, onClose }) {
      const socket = new WebSocket(url);
      currentSocket = socket;
      socket.onopen = onOpen;
      socket.onclose = onClose;
      socket.onmessage = ({ data }) => messageListener(String(data));
      return () => {
        socket.onopen = socket.onclose = socket.onmessage = null;
        socket.close();
      };
    },

    send(text) {
      if (currentSocket?.readyState === WebSocket.OPEN) currentSocket.send(text);
    },

    onMessage(listener) {
      messageListener = listener;
    },
  };
}
