import { create } from 'zustand';

/** Whether Shift is held. Outside React, read `useShiftKey.getState()`. */
export const useShiftKey = create<boolean>(() => false);
