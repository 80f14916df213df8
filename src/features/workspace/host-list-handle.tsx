import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { mergeClasses } from '@/components/ui/class-names';
import { useLayout } from '@/components/ui/use-layout';
import { MOTION_DURATION_MS, TILE_COLORS } from '@/theme/tokens';
import { HANDLE_WIDTH, type WorkspaceEdges } from './workspace-geometry';

const TOUCH_WIDTH = 44;
const HANDLE_HEIGHT = 64;

/** A released drag ends where it would be after this time at its last velocity. */
const PROJECTION_SECONDS = 0.15;

interface HostListHandleProps {
  isCollapsed: boolean;
  edges: WorkspaceEdges;
  /** The animated x of the workspace's left edge, which a drag moves. */
  edgeX: SharedValue<number>;
  centerY: number;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

/** The red handle. A tap toggles the host list; in a regular window a drag does too. */
export function HostListHandle({
  isCollapsed,
  edges,
  edgeX,
  centerY,
  onCollapsedChange,
}: HostListHandleProps): ReactElement {
  const { isCompact } = useLayout();
  const startX = isCollapsed ? edges.collapsed : edges.expanded;
  const Chevron = isCollapsed ? ChevronRight : ChevronLeft;
  // The handle follows the pointer, so a drag can end as a press on it.
  const hasDragged = useSharedValue(false);

  const drag = Gesture.Pan()
    .enabled(!isCompact)
    .activeOffsetX([-8, 8])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(({ translationX }) => {
      edgeX.set(clamp(startX + translationX, edges.collapsed, edges.expanded));
    })
    .onEnd(({ velocityX }) => {
      const projectedX = edgeX.get() + velocityX * PROJECTION_SECONDS;
      const shouldCollapse = projectedX < (edges.collapsed + edges.expanded) / 2;
      const endX = shouldCollapse ? edges.collapsed : edges.expanded;
      edgeX.set(withTiming(endX, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onCollapsedChange, shouldCollapse);
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: edgeX.get() }] }));
  // The touch area extends over the workspace rather than over the buttons of the host rows,
  // except at the right edge of a compact window.
  const isAtWindowEdge = isCompact && !isCollapsed;
  const expandedLeft = isAtWindowEdge ? -TOUCH_WIDTH : -HANDLE_WIDTH;
  const position = { top: centerY - HANDLE_HEIGHT / 2, left: isCollapsed ? 0 : expandedLeft };

  function handlePress(): void {
    if (!hasDragged.get()) {
      onCollapsedChange(!isCollapsed);
    }
    hasDragged.set(false);
  }

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[{ position: 'absolute' }, position, slideStyle]}>
        <Pressable
          role="button"
          aria-label={isCollapsed ? 'Show host list' : 'Hide host list'}
          onPress={handlePress}
          className={mergeClasses(
            'active:opacity-70',
            isAtWindowEdge ? 'items-end' : 'items-start',
          )}
          style={{ width: TOUCH_WIDTH }}
        >
          <View
            className={mergeClasses(
              'items-center justify-center',
              isCollapsed ? 'rounded-r-lg' : 'rounded-l-lg',
            )}
            style={{ width: HANDLE_WIDTH, height: HANDLE_HEIGHT, backgroundColor: TILE_COLORS.red }}
          >
            <Chevron size={13} strokeWidth={2.5} color="white" />
          </View>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}
