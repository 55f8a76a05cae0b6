/** An element of `assets/licences.json`, which `npm run licences` writes. */
export interface LicenceGroup {
  /** The packages and fonts that share `text`. */
  names: string[];
  /** The SPDX expression. Null if the package declares none. */
  licence: string | null;
  /** Empty if the package has no licence file. */
  text: string;
}
