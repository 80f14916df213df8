import { PNG_SIGNATURE } from '../../dev/image-scaler.fake';
import { createTestContext } from '../../test/support/test-context';
import {
  createTestFolder,
  createTestHost,
  storeTestRecords,
} from '../../test/support/test-records';
import {
  deleteUnusedImages,
  imageUrisAtom,
  MAX_IMAGE_BYTE_COUNT,
  pickCustomImage,
} from './custom-images';

function pickFile(context, bytes = PNG_SIGNATURE) {
  context.services.documentPicker.nextFile = { name: 'rack.png', bytes };
  return pickCustomImage(context);
}

const listIconRefs = (context) => [...context.store.get(imageUrisAtom).keys()];

describe('pickCustomImage', () => {
  it('stores a readable image under the returned iconRef', async () => {
    const context = createTestContext();
    const { iconRef } = await pickFile(context);
    expect(listIconRefs(context)).toEqual([iconRef]);
  });

  it('refuses a file over 20 MB', async () => {
    const result = await pickFile(createTestContext(), new Uint8Array(MAX_IMAGE_BYTE_COUNT + 1));
    expect(result.status).toBe('tooLarge');
  });

  it('refuses a file that is not an image', async () => {
    const result = await pickFile(createTestContext(), Uint8Array.of(1, 2, 3));
    expect(result.status).toBe('unreadable');
  });

  it('reports a failed write', async () => {
    const context = createTestContext();
    context.services.keyValueStore.isFailing = true;
    expect((await pickFile(context)).status).toBe('notStored');
  });
});

describe('deleteUnusedImages', () => {
  it('deletes an image that no record refers to', async () => {
    const context = createTestContext();
    await pickFile(context);
    await deleteUnusedImages(context);
    expect(listIconRefs(context)).toEqual([]);
  });

  it.each([
    ['host', (iconRef) => ({ hosts: [createTestHost({ iconRef })] })],
    ['folder', (iconRef) => ({ folders: [createTestFolder({ iconRef })] })],
  ])('keeps the image of a %s', async (_name, createRecords) => {
    const context = createTestContext();
    const { iconRef } = await pickFile(context);
    await storeTestRecords(context, createRecords(iconRef));
    await deleteUnusedImages(context);
    expect(listIconRefs(context)).toEqual([iconRef]);
  });
});
