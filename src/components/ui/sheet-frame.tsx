import { Portal } from '@rn-primitives/portal';
import { useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/theme/tokens';
import { mergeClasses } from './class-names';
import { useIsTopSheet, useSheetStack } from './sheet-stack';
import { useBackHandler } from './use-back-handler';
import { useLayout } from './use-layout';

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const FADE_OUT = FadeOut.duration(MOTION_DURATION_MS);
const SLIDE_IN = SlideInDown.duration(MOTION_DURATION_MS);
const SLIDE_OUT = SlideOutDown.duration(MOTION_DURATION_MS);
const MAX_WIDTHS = { prompt: 480, editor: 600 };
/** In a short window a wider sheet wraps fewer lines, which keeps its buttons in view. */
const SHORT_WINDOW_MAX_WIDTH = 700;
const CENTRED_MAX_HEIGHT = 860;

interface SheetFrameProps {
  /** The accessible name of the dialog. */
  label: string;
  /** A `prompt` is as tall as its content; an `editor` takes the available height. */
  variant: 'prompt' | 'editor';
  /** Limits the height further, not counting the home bar. */
  maxHeight?: number;
  onClose: () => void;
  /** False when `children` scroll clear of the keyboard themselves. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/**
 * The backdrop and the empty panel of a sheet, for content that draws its own header. Context
 * providers that `children` need must be inside the frame.
 */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const { isHidden } = useSheetStack();
  // A sheet that opened behind the lock would take the focus and Android's Back from it.
  const [isDeferred, setIsDeferred] = useState(isHidden);
  if (isDeferred && !isHidden) {
    setIsDeferred(false);
  }
  return isDeferred ? null : <SheetPortal {...props} />;
}

function SheetPortal(props: SheetFrameProps): ReactElement {
  const portalName = useId();
  const { portalHostName } = useSheetStack();
  // The keyboard belongs to a field that this sheet now covers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal name={portalName} hostName={portalHostName}>
      <SheetPanel key={portalName} {...props} />
    </Portal>
  );
}

function SheetPanel({
  label,
  variant,
  maxHeight = Infinity,
  onClose,
  avoidsKeyboard = true,
  children,
}: SheetFrameProps): ReactElement {
  const { isCompact, isShort, height, insets } = useLayout();
  const isTopSheet = useIsTopSheet();
  useBackHandler(onClose);

  const maxWidth = isShort ? SHORT_WINDOW_MAX_WIDTH : MAX_WIDTHS[variant];
  const margin = isShort ? 8 : 24;
  const areaStyle: ViewStyle = isCompact
    ? { justifyContent: 'flex-end', paddingTop: insets.top + 8 }
    : {
        justifyContent: 'center',
        paddingHorizontal: Math.max(insets.left, insets.right) + 8,
        paddingTop: insets.top + margin,
        paddingBottom: insets.bottom + margin,
      };
  // A small Android phone is compact in landscape too, with its navigation bar at one side.
  const edgePadding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  const panelStyle: ViewStyle = {
    width: '100%',
    maxWidth: isCompact ? undefined : maxWidth,
    maxHeight: isCompact
      ? Math.min(maxHeight + insets.bottom, height)
      : Math.min(maxHeight, CENTRED_MAX_HEIGHT),
    flexShrink: 1,
    flexGrow: variant === 'editor' ? 1 : 0,
    flexBasis: variant === 'editor' ? 0 : 'auto',
  };

  return (
    <View aria-hidden={!isTopSheet} collapsable={false} className="absolute inset-0">
      <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-black/55" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.passThrough}>
        <View style={[styles.passThrough, areaStyle]} className="items-center">
          <Animated.View
            entering={isCompact ? SLIDE_IN : FADE_IN}
            exiting={isCompact ? SLIDE_OUT : FADE_OUT}
            style={panelStyle}
          >
            <View
              role="dialog"
              aria-modal={isTopSheet}
              aria-label={label}
              onAccessibilityEscape={onClose}
              className={mergeClasses(
                'shrink grow overflow-hidden bg-background',
                isCompact ? 'rounded-t-sheet' : 'rounded-sheet border border-border',
              )}
              style={[{ boxShadow: FLOATING_SHADOW }, isCompact && edgePadding]}
            >
              {children}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
