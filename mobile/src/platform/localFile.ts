/** A file on this device: a file URI on a phone, an object URL in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}
