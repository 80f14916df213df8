export interface LicenceNotice {
  name: string;
  /** An SPDX expression. */
  licence: string;
  text: string;
}
