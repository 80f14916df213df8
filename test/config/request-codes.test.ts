import { readFileSync } from 'node:fs';

const SCREEN_PRIVACY_PATH =
  'modules/device/android/src/main/java/expo/modules/fairleaddevice/ScreenPrivacy.kt';

function readKotlinConstant(filePath: string, name: string): string {
  const value = new RegExp(`const val ${name} = (\\d+)`).exec(readFileSync(filePath, 'utf8'))?.[1];
  if (value === undefined) {
    throw new Error(`${filePath} declares no constant ${name}`);
  }
  return value;
}

describe('the request codes that the lock finishes on Android', () => {
  it.each([
    [
      'DOCUMENT_PICKER_REQUEST_CODE',
      'expo-document-picker/android/src/main/java/expo/modules/documentpicker/DocumentPickerModule.kt',
      'OPEN_DOCUMENT_CODE',
    ],
    [
      'SHARING_REQUEST_CODE',
      'expo-sharing/android/src/main/java/expo/modules/sharing/SharingModule.kt',
      'REQUEST_CODE',
    ],
  ])('%s equals the constant of the installed package', (name, packagePath, packageName) => {
    const expectedCode = readKotlinConstant(`node_modules/${packagePath}`, packageName);
    expect(readKotlinConstant(SCREEN_PRIVACY_PATH, name)).toBe(expectedCode);
  });
});
