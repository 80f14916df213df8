import { atom } from 'jotai';
import { customImageSchema, getImageIconRef } from '@/domain/custom-image';
import type { AppContext } from './app-context';
import { foldersAtom, hostsAtom } from './collections';
import { createId } from './ids';
import { runWithLockGrace } from './lock/inactivity';
import { defineCollection } from './storage/collection';
import { runTransaction } from './storage/transaction';
import { unreadableRecordsAtom } from './storage/unreadable-records';

export const MAX_IMAGE_BYTE_COUNT = 20 * 1024 * 1024;

export const customImageCollection = defineCollection({ name: 'image', schema: customImageSchema });

/** The data URI of each stored image, by `iconRef`. */
export const imageUrisAtom = atom((get): ReadonlyMap<string, string> => {
  const images = [...get(customImageCollection.recordsAtom).values()];
  return new Map(images.map((image) => [getImageIconRef(image.id), image.dataUri]));
});

const retainCountAtom = atom(0);

export type PickImageResult =
  | { status: 'stored'; iconRef: string }
  | { status: 'cancelled' | 'tooLarge' | 'unreadable' | 'notStored' };

/** Stores a thumbnail of the image that the user picks in Files. */
export async function pickCustomImage(context: AppContext): Promise<PickImageResult> {
  const { documentPicker, imageScaler } = context.services;
  const document = await runWithLockGrace(context, () =>
    documentPicker.readDocument(MAX_IMAGE_BYTE_COUNT),
  );
  if (document.status !== 'picked') {
    return { status: document.status };
  }
  const dataUri = await imageScaler.createThumbnail(document.bytes).catch(() => null);
  if (dataUri === null) {
    return { status: 'unreadable' };
  }
  const image = { id: createId(context), dataUri, createdAt: new Date().toISOString() };
  return runTransaction(context, ({ putRecord }) => putRecord(customImageCollection, image)).then(
    () => ({ status: 'stored', iconRef: getImageIconRef(image.id) }),
    () => ({ status: 'notStored' }),
  );
}

/** Keeps every image while an editor's draft can refer to one. Returns the release function. */
export function retainImages(context: AppContext): () => Promise<void> {
  context.store.set(retainCountAtom, (count) => count + 1);
  return () => {
    context.store.set(retainCountAtom, (count) => count - 1);
    return deleteUnusedImages(context);
  };
}

/** Never rejects: after a failed write, the next call deletes the images. */
export function deleteUnusedImages(context: AppContext): Promise<void> {
  return runTransaction(context, ({ get, removeRecord }) => {
    const images = get(customImageCollection.recordsAtom);
    // An unreadable host or folder may refer to any image.
    if (images.size === 0 || get(retainCountAtom) > 0 || get(unreadableRecordsAtom).length > 0) {
      return;
    }
    const records = [...get(hostsAtom).values(), ...get(foldersAtom).values()];
    const usedIconRefs = new Set(records.map((record) => record.iconRef));
    for (const imageId of images.keys()) {
      if (!usedIconRefs.has(getImageIconRef(imageId))) {
        removeRecord(customImageCollection, imageId);
      }
    }
  }).catch(() => undefined);
}
