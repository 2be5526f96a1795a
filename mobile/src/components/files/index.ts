export { ImagePreview } from "./ImagePreview";
export { ImageViewer } from "./ImageViewer";
export { PhotoField } from "./PhotoField";
export { RemoteImage } from "./RemoteImage";
export { useFilePicker } from "./useFilePicker";
