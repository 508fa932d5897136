"""Static int8: measures each feature map's range, then pins it with fake-quantisation nodes."""

from collections.abc import Iterable

import numpy as np
import onnx
import tensorflow as tf

from graph import Array, Attributes, Hooks, Value, live_nodes, replay

# One corner activation reaches several hundred where about 10 is normal. Left in, it would
# take all 256 steps; outside the range it saturates, which does no harm.
ACTIVATION_CAP = 16.0
KEPT_QUANTILE = 0.99999
# The sigmoid is flat beyond this, so the steps are spent on the edge.
LOGIT_LIMIT = 12.0
_KEEPS_RANGE = {"Cast", "Concat", "MaxPool", "Relu", "Resize"}

type Range = tuple[float, float]


class _Recorder(Hooks):
    def __init__(self, groups: dict[str, str]) -> None:
        self.groups = groups
        self.ranges: dict[str, Range] = {}

    def activation(self, name: str, tensor: tf.Tensor) -> tf.Tensor:
        if name in self.groups:
            sample = tensor.numpy()[0, 1::2, 1::2]
            low, high = np.quantile(sample, [1 - KEPT_QUANTILE, KEPT_QUANTILE])
            known_low, known_high = self.ranges.get(self.groups[name], (0.0, 0.0))
            self.ranges[self.groups[name]] = (
                max(-ACTIVATION_CAP, min(known_low, float(low))),
                min(ACTIVATION_CAP, max(known_high, float(high))),
            )
        return tensor


class Int8(Hooks):
    """Hooks that make the converter emit int8 operations between a float input and output."""

    def __init__(self, graph: onnx.GraphProto, photos: Iterable[Array]) -> None:
        self.groups = _range_groups(graph)
        recorder = _Recorder(self.groups)
        for photo in photos:
            replay(graph, tf.constant(photo), recorder)
        self.ranges = recorder.ranges
        logits = [node for node in live_nodes(graph) if node.op_type == "Conv"][-1].output[0]
        self.ranges[self.groups[logits]] = (-LOGIT_LIMIT, LOGIT_LIMIT)

    def activation(self, name: str, tensor: tf.Tensor) -> tf.Tensor:
        if name not in self.groups:
            return tensor
        return tf.quantization.fake_quant_with_min_max_args(tensor, *self.ranges[self.groups[name]])

    def convolve(self, x: tf.Tensor, kernel: Value, options: Attributes) -> tf.Tensor:
        reach = np.maximum(np.abs(kernel).max(axis=(0, 1, 2)), 1e-6)
        stepped = tf.quantization.fake_quant_with_min_max_vars_per_channel(
            kernel, -reach, reach, narrow_range=True
        )
        return super().convolve(x, stepped, options)


def _range_groups(graph: onnx.GraphProto) -> dict[str, str]:
    """Maps each computed feature map to its group. Maps that are concatenated share one range,
    so that nothing is requantised while the model runs."""
    nodes = live_nodes(graph)
    parents: dict[str, str] = {}

    def root(name: str) -> str:
        return root(parents[name]) if name in parents else name

    for node in nodes:
        if node.op_type in _KEEPS_RANGE:
            for name in node.input if node.op_type == "Concat" else node.input[:1]:
                if root(name) != root(node.output[0]):
                    parents[root(name)] = root(node.output[0])
    rectified = {node.input[0] for node in nodes if node.op_type == "Relu"}
    computed = [node.output[0] for node in nodes if node.op_type in {"Conv", "Relu", "Add"}]
    return {name: root(name) for name in [graph.input[0].name, *computed] if name not in rectified}
