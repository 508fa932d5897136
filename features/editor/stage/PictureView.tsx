export { SkiaPictureView as PictureView } from '@shopify/react-native-skia';
