import { ByteBuffer } from 'flatbuffers';
import { MODELS } from '@/config/models';
import { readModel } from './testing/nodeVision';

// iOS links TFLite 2.17. Each builtin's code, and a version that it had reached by that release.
const TFLITE_2_17 = {
  ADD: [0, 4],
  CONCATENATION: [2, 3],
  CONV_2D: [3, 6],
  DEPTHWISE_CONV_2D: [4, 6],
  DEQUANTIZE: [6, 5],
  LOGISTIC: [14, 3],
  MAX_POOL_2D: [17, 3],
  MUL: [18, 5],
  RELU: [19, 1],
  RESIZE_BILINEAR: [23, 4],
  PAD: [34, 4],
  MEAN: [40, 3],
  SUB: [41, 1],
  DIV: [42, 1],
  STRIDED_SLICE: [45, 1],
  CAST: [53, 1],
  MAXIMUM: [55, 1],
  MINIMUM: [57, 4],
  TRANSPOSE_CONV: [67, 4],
  REDUCE_MAX: [82, 1],
  RESIZE_NEAREST_NEIGHBOR: [97, 4],
  QUANTIZE: [114, 2],
};
const [FLOAT32, UINT8] = [0, 3];

/** A table of TFLite's schema.fbs. Fields go by their position in it. */
function table(buffer, position) {
  const offsetOf = (field) => buffer.__offset(position, 4 + 2 * field);
  const scalar = (read) => (field, fallback) =>
    offsetOf(field) ? buffer[read](position + offsetOf(field)) : fallback;
  const items = (field) => {
    const at = position + offsetOf(field);
    return Array.from({ length: buffer.__vector_len(at) }, (_, i) => buffer.__vector(at) + 4 * i);
  };
  return {
    byte: scalar('readInt8'),
    int: scalar('readInt32'),
    ints: (field) => items(field).map((at) => buffer.readInt32(at)),
    tables: (field) => items(field).map((at) => table(buffer, buffer.__indirect(at))),
  };
}

describe.each(Object.values(MODELS))('$file', (model) => {
  const buffer = new ByteBuffer(readModel(model));
  const root = table(buffer, buffer.readInt32(0));

  test('needs only operators that TFLite 2.17 has built in', () => {
    const highestVersions = new Map(Object.values(TFLITE_2_17));
    const operators = root.tables(1).map((operator) => ({
      code: Math.max(operator.byte(0, 0), operator.int(3, 0)),
      version: operator.int(2, 1),
    }));
    expect(operators.map(({ code }) => code)).toContain(TFLITE_2_17.CONV_2D[0]);
    expect(
      operators.filter(({ code, version }) => !(version <= highestVersions.get(code))),
    ).toEqual([]);
  });

  test('takes and gives bytes in the listed shape', () => {
    const [graph] = root.tables(2);
    const tensors = graph.tables(0);
    const describeAll = (field) =>
      graph.ints(field).map((i) => [tensors[i].byte(1, FLOAT32), tensors[i].ints(0)]);
    const { side } = model;
    expect(describeAll(1)).toEqual([[UINT8, [1, side, side, 4]]]);
    expect(describeAll(2)).toEqual([[UINT8, [1, side, side, 1]]]);
  });

  test('is the file that Metro bundles', () => {
    expect(String(model.asset)).toContain(`/assets/models/${model.file}`);
  });
});
