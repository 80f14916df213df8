import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme-context';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/theme/tokens';
import { Text } from './text';
import { useLayout } from './use-layout';

const DURATIONS_MS = { success: 2_200, destructive: 6_000 };
/** An error stays longer, so it sits below the header's buttons. */
const TOP_OFFSETS = { success: 12, destructive: 80 };

interface ToastMessage {
  text: string;
  tone: keyof typeof DURATIONS_MS;
}

export interface Toast {
  showSuccess: (text: string) => void;
  showError: (text: string) => void;
}

const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  const toast = use(ToastContext);
  if (!toast) {
    throw new Error('useToast must be called below OverlayHost');
  }
  return toast;
}

interface ToastProviderProps {
  /** Holds the latest message back until it is false. */
  isMuted: boolean;
  children: ReactNode;
}

export function ToastProvider({ isMuted, children }: ToastProviderProps): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const toast = useMemo<Toast>(
    () => ({
      showSuccess: (text) => setMessage({ text, tone: 'success' }),
      showError: (text) => setMessage({ text, tone: 'destructive' }),
    }),
    [],
  );

  useEffect(() => {
    if (!message || isMuted) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DURATIONS_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message, isMuted]);

  return (
    <ToastContext value={toast}>
      {children}
      {message && !isMuted && <ToastView key={message.text} {...message} />}
    </ToastContext>
  );
}

function ToastView({ text, tone }: ToastMessage): ReactElement {
  const { colors } = useTheme();
  const { insets } = useLayout();
  const Icon = tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.area, { top: insets.top + TOP_OFFSETS[tone] }]}
    >
      <View
        role="status"
        className="max-w-[480px] flex-row items-center gap-2.5 rounded-[22px] border border-border bg-raised py-3 pl-3.5 pr-4"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Icon size={18} color={colors[tone]} />
        <Text variant="footnote" className="shrink font-medium">
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
});
