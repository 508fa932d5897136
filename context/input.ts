// Features may not reach into services, so the input components pass through here.
export { commandKeyLabel, DragSource, DropZone, useHardwareInput } from '@/services/input';
