export interface LicenceNotice {
  name: string;
  /** An SPDX expression. */
  licence: string;
  /** Empty when the package ships no licence file. */
  text: string;
}
