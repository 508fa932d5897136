/* eslint-disable @typescript-eslint/no-require-imports -- Only Metro can load a model as a module. */
import type { SubjectRule } from '@/domain/mask/model';

export interface Model {
  /** Its name in assets/models. */
  file: string;
  /** The same file as Metro bundles it: a reference on phones, an address in the browser. */
  asset(): number | string;
  /** It takes a square of RGBA bytes with this side, and gives one byte of probability a pixel. */
  side: number;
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

export const MODELS: ModelList = {
  rough: {
    file: 'u2netp.tflite',
    asset: () => require('@/assets/models/u2netp.tflite'),
    side: 256,
    subject: { probability: 0.9, share: 0.005 },
  },
  fine: {
    file: 'isnet.tflite',
    asset: () => require('@/assets/models/isnet.tflite'),
    side: 1024,
    subject: { probability: 0.9, share: 0.002 },
  },
  text: {
    file: 'ppocr-det.tflite',
    asset: () => require('@/assets/models/ppocr-det.tflite'),
    side: 960,
  },
};
