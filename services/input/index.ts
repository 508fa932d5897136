export { commandKeyLabel } from './commandKey';
export { DragSource } from './DragSource';
export { DropZone } from './DropZone';
export { useHardwareInput } from './useHardwareInput';
