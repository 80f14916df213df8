import { PNG_SIGNATURE } from '../../dev/image-scaler.fake';
import { createTestContext, type TestContext } from '../../test/support/test-context';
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
  retainImages,
} from './custom-images';
import { deleteFolder } from './folders';
import { deleteHost } from './hosts';

function pickFile(context: TestContext, bytes = PNG_SIGNATURE) {
  context.services.documentPicker.nextFile = { name: 'rack.png', bytes };
  return pickCustomImage(context);
}

const listIconRefs = (context: TestContext) => [...context.store.get(imageUrisAtom).keys()];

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

describe('deleting the last record that uses an image', () => {
  it('deletes the image of a host', async () => {
    const context = createTestContext();
    const { iconRef } = await pickFile(context);
    await storeTestRecords(context, { hosts: [createTestHost({ id: 'web', iconRef })] });
    await deleteHost(context, 'web');
    expect(listIconRefs(context)).toEqual([]);
  });

  it('deletes the image of a folder', async () => {
    const context = createTestContext();
    const { iconRef } = await pickFile(context);
    await storeTestRecords(context, { folders: [createTestFolder({ id: 'site', iconRef })] });
    await deleteFolder(context, 'site', 'moveContents');
    expect(listIconRefs(context)).toEqual([]);
  });
});

describe('retainImages', () => {
  it('keeps the image of an open draft when a nested editor closes', async () => {
    const context = createTestContext();
    retainImages(context);
    const { iconRef } = await pickFile(context);
    await retainImages(context)();
    expect(listIconRefs(context)).toEqual([iconRef]);
  });

  it('deletes the image of a discarded draft on the last release', async () => {
    const context = createTestContext();
    const releaseImages = retainImages(context);
    await pickFile(context);
    await releaseImages();
    expect(listIconRefs(context)).toEqual([]);
  });
});
