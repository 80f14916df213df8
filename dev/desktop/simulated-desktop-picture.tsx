import dayjs from 'dayjs';
import { LinearGradient } from 'expo-linear-gradient';
import Folder from 'lucide-react-native/icons/folder';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import {
  containsPoint,
  getMenuFrames,
  getTaskbarFrames,
  getWindowFrames,
  TASKBAR_HEIGHT,
  type DesktopScene,
} from './desktop-scene';
import type { SimulatedDesktop } from './simulated-desktop';

const WALLPAPER_COLORS = ['#0a2a66', '#1668c9', '#6cc0ee'] as const;
const SHADOW = '0 10px 32px rgba(0, 0, 0, 0.35)';
const TEXT_COLOR = '#1b1b1f';
const ACCENT_COLOR = '#0b66c3';

/** Draws with views, not pixels, so that it shows in a browser, in Jest and on a device. */
export function SimulatedDesktopPicture({ desktop }: { desktop: SimulatedDesktop }): ReactElement {
  const scene = useSyncExternalStore(desktop.subscribe, desktop.getScene);
  const [boundsWidth, setBoundsWidth] = useState<number | null>(null);
  const scale = (boundsWidth ?? scene.size.width) / scene.size.width;

  return (
    <View
      style={styles.bounds}
      onLayout={(event) => setBoundsWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ ...scene.size, transformOrigin: 'top left', transform: [{ scale }] }}>
        {scene.menu?.type === 'security' ? (
          <SecurityScreen scene={scene} />
        ) : (
          <>
            <Wallpaper />
            <NotesWindow scene={scene} />
            <Taskbar scene={scene} />
          </>
        )}
        <Menu scene={scene} />
      </View>
    </View>
  );
}

function Wallpaper(): ReactElement {
  return (
    <LinearGradient
      colors={WALLPAPER_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <View className="w-24 items-center gap-1 pt-20">
        <Folder size={36} color="#e8b33c" fill="#ffd66b" />
        <Text className="mb-4 text-[12px] text-white">Documents</Text>
        <Trash size={34} color="#e6f1fb" strokeWidth={1.5} />
        <Text className="text-[12px] text-white">Recycle Bin</Text>
      </View>
    </LinearGradient>
  );
}

function NotesWindow({ scene }: { scene: DesktopScene }): ReactElement | null {
  const frames = getWindowFrames(scene);
  if (!frames) {
    return null;
  }
  return (
    <View
      className="absolute overflow-hidden rounded-lg bg-white"
      style={{ ...frames.outline, boxShadow: SHADOW }}
    >
      <View
        className="flex-row items-center gap-2 bg-[#e9eef6] pl-3 pr-4"
        style={{ height: frames.titleBar.height }}
      >
        <NotepadText size={16} color={ACCENT_COLOR} />
        <Text className="flex-1 text-[12px] text-[#1b1b1f]">Untitled – Notes</Text>
        <X size={15} color={TEXT_COLOR} />
      </View>
      <View className="flex-1 overflow-hidden px-4 py-3">
        <Text
          variant="mono"
          className="leading-[20px] text-[#1b1b1f]"
          style={{ marginTop: -scene.scrollOffset }}
        >
          {`${scene.text}▏`}
        </Text>
      </View>
    </View>
  );
}

function Taskbar({ scene }: { scene: DesktopScene }): ReactElement {
  const { start, notes } = getTaskbarFrames(scene);
  return (
    <>
      <View
        className="absolute bottom-0 left-0 right-0 items-end justify-center bg-[#e4ecf7] pr-4"
        style={{ height: TASKBAR_HEIGHT }}
      >
        <Text className="text-right text-[11px] leading-[15px] text-[#1b1b1f]">
          {dayjs().format('HH:mm[\n]DD/MM/YYYY')}
        </Text>
      </View>
      <View className="absolute items-center justify-center" style={start}>
        <LayoutGrid size={24} color={ACCENT_COLOR} fill={ACCENT_COLOR} />
      </View>
      <View className="absolute items-center justify-center rounded bg-white/70" style={notes}>
        <NotepadText size={22} color={ACCENT_COLOR} />
      </View>
    </>
  );
}

function SecurityScreen({ scene }: { scene: DesktopScene }): ReactElement {
  const { left = 0, top = 0 } = getMenuFrames(scene)?.outline ?? {};
  return (
    <View className="absolute inset-0 bg-[#0b4a8f]">
      <View className="absolute pl-4" style={{ left, top: top - 56 }}>
        <Text variant="title" className="text-white">
          Security options
        </Text>
        <Text className="text-[13px] text-white/80">{scene.username}</Text>
      </View>
    </View>
  );
}

function Menu({ scene }: { scene: DesktopScene }): ReactElement | null {
  const frames = getMenuFrames(scene);
  if (!frames) {
    return null;
  }
  const isSecurity = scene.menu?.type === 'security';
  return (
    <View
      className="absolute overflow-hidden rounded-lg"
      style={[frames.outline, !isSecurity && { backgroundColor: '#f6f8fc', boxShadow: SHADOW }]}
    >
      {frames.items.map(({ command, frame }) => (
        <View
          key={command}
          className="flex-1 justify-center px-4"
          style={containsPoint(frame, scene.pointer) && { backgroundColor: '#0000001a' }}
        >
          <Text style={{ color: isSecurity ? '#ffffff' : TEXT_COLOR }}>{command}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
