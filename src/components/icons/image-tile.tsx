import { Image } from 'expo-image';
import { createContext, type ReactElement } from 'react';
import { TILE_RADIUS_RATIO } from '../ui/tile';

/** The URI of each of the user's own images, by `iconRef`. */
export const ImageUrisContext = createContext<ReadonlyMap<string, string>>(new Map());

export function ImageTile({ uri, size }: { uri: string; size: number }): ReactElement {
  return (
    <Image
      alt=""
      source={{ uri }}
      cachePolicy="memory"
      style={{ width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO }}
    />
  );
}
