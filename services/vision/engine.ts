import type { Model, ModelList } from '@/config/models';
import { Failure } from '@/domain/failure';
import type { Pixels, SubjectRule } from '@/domain/mask/model';
import { toSquare } from '@/domain/mask/square';
import { hasSubject } from '@/domain/mask/subject';
import { findWords } from '@/domain/plates/words';
import type { Mask } from '@/domain/ports';
import type { Offload } from '@/render/offload';
import { Skia } from '@/render/skia';
import { cutoutsOfCoverage, cutoutsOfPredictions, type Predictions } from './cutouts';
import { framePhoto } from './framePhoto';
import type { Frame } from './frames';

/** Runs one model at a time. */
export interface ModelRunner {
  /** Loads as many of these as the platform can afford to hold, in order. */
  preload(models: Model[]): Promise<void>;
  run(model: Model, rgba: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

/** The pipeline's slow steps. They take and give plain data, so a worker can stand behind them. */
export function createEngine(models: ModelList, runner: ModelRunner, offload: Offload) {
  return {
    preload: (roles: (keyof ModelList)[]) =>
      runner.preload(roles.flatMap((role) => models[role] ?? [])),

    async framePhoto(file: Uint8Array, frames: Frame[]) {
      const framed = await framePhoto(file, frames, offload);
      if (!framed) throw new Failure('damagedImage');
      return framed;
    },

    async predict(role: keyof ModelList, pixels: Pixels): Promise<Mask> {
      const model = models[role];
      if (!model) throw new Error(`The model list has no ${role} model`);
      const { side } = model;
      const data = await runner.run(model, toSquare(pixels, side));
      if (data.length !== side * side) throw new Error(`${model.file} is not ${side} px square`);
      return { width: side, height: side, data };
    },

    hasSubject: (mask: Mask, rule: SubjectRule) => offload(hasSubject, mask, rule),
    cutoutsOfCoverage: (coverage: Mask) => offload(cutoutsOfCoverage, Skia, coverage),
    cutoutsOfPredictions: (found: Predictions) => offload(cutoutsOfPredictions, Skia, found),
    findWords: (text: Mask) => offload(findWords, text),
  };
}

export type Engine = ReturnType<typeof createEngine>;

/** Lends an engine to one job. */
export type EngineHost = <T>(job: (engine: Engine) => Promise<T>) => Promise<T>;
