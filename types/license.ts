export interface PackageLicense {
  name: string;
  /** An SPDX expression, such as `MIT`. Absent when the package declares none. */
  licenseId?: string;
  /** The license text, as indices into `LicenseCatalog.paragraphs`. */
  paragraphIndices: number[];
}

/** The content of assets/licenses.json. Most license texts differ in one paragraph, so each is stored once. */
export interface LicenseCatalog {
  packages: PackageLicense[];
  paragraphs: string[];
}
