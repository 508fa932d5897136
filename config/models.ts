/* eslint-disable @typescript-eslint/no-require-imports -- Only Metro can load a model as a module. */
import type { ModelInput, SubjectRule } from '@/domain/mask/model';

export interface Model {
  /** Its name in assets/models. */
  file: string;
  /** The same file as Metro bundles it: a reference on phones, an address in the browser. */
  asset(): number | string;
  input: ModelInput;
}

export interface MaskModel extends Model {
  subject: SubjectRule;
}

export interface ModelList {
  /** Gives the first mask, and the final one when there is no fine model or too little memory. */
  rough: MaskModel;
  /** Leave it out to build without IS-Net. */
  fine?: MaskModel;
  text: Model;
}

const IMAGENET = { mean: [0.485, 0.456, 0.406], deviation: [0.229, 0.224, 0.225] } as const;

export const MODELS: ModelList = {
  rough: {
    file: 'u2netp.tflite',
    asset: () => require('@/assets/models/u2netp.tflite'),
    input: { side: 256, channels: 'rgb', white: 'brightest', ...IMAGENET },
    subject: { probability: 0.9, share: 0.005 },
  },
  fine: {
    file: 'isnet.tflite',
    asset: () => require('@/assets/models/isnet.tflite'),
    input: { side: 1024, channels: 'rgb', white: 255, mean: [0.5, 0.5, 0.5], deviation: [1, 1, 1] },
    subject: { probability: 0.9, share: 0.002 },
  },
  text: {
    file: 'ppocr-det.tflite',
    asset: () => require('@/assets/models/ppocr-det.tflite'),
    input: { side: 960, channels: 'bgr', white: 255, ...IMAGENET },
  },
};
