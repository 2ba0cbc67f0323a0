export { CameraDenied } from './components/CameraDenied';
export { PhotoSlot } from './components/PhotoSlot';
export { Picture } from './components/Picture';
export { useCamera } from './hooks/useCamera';
