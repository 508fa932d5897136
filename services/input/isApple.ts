import { Platform } from 'react-native';

export const isApple = Platform.OS === 'ios';
