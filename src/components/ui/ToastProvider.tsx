import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {useAnnouncement} from './useAnnouncement';

const DURATION_MS = {success: 2500, error: 5000};

interface ToastMessage {
  kind: keyof typeof DURATION_MS;
  text: string;
}

const MessageContext = createContext<ToastMessage | null>(null);
const ShowContext = createContext<(message: ToastMessage) => void>(() => {});

export function useShowToast() {
  return useContext(ShowContext);
}

export function useToastMessage() {
  return useContext(MessageContext);
}

const ToastProvider = ({children}: {children: ReactNode}) => {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (message) {
      const timer = setTimeout(
        () => setMessage(null),
        DURATION_MS[message.kind],
      );
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ShowContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </ShowContext>
  );
};

export default ToastProvider;
