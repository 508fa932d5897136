"""Measures which changes to each convolution's weights would change the mask."""

from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
import onnx
import tensorflow as tf

from graph import Array, Attributes, Hooks, Value, live_nodes, replay


@dataclass
class Sensitivity:
    """The two Kronecker factors of a kernel's Fisher matrix, over the axes of `unfold`."""

    rows: Array
    columns: Array
    area: float
    """The layer's pixels to one of the photo's."""


def unfold(kernel: Array) -> Array:
    """From (height, width, in, out) to a matrix of (height, in) by (width, out)."""
    return kernel.transpose(0, 2, 1, 3).reshape(kernel.shape[0] * kernel.shape[2], -1)


class _Watcher(Hooks):
    def __init__(self, tape: tf.GradientTape) -> None:
        self.tape = tape
        self.kernels: list[tf.Tensor] = []
        self.sides: list[int] = []

    def convolve(self, x: tf.Tensor, kernel: Value, options: Attributes) -> tf.Tensor:
        self.kernels.append(tf.constant(kernel))
        self.tape.watch(self.kernels[-1])
        # Unlike the raw operation, this one has a gradient when it is dilated.
        y = tf.nn.convolution(x, self.kernels[-1], **options)
        self.sides.append(y.shape[1])
        return y


def measure(graph: onnx.GraphProto, photos: Iterable[Array]) -> dict[str, Sensitivity]:
    """By the name of each convolution's output. It needs no true masks."""

    def probe(photo: tf.Tensor, noise: tf.Tensor) -> tuple[list[tf.Tensor], list[int]]:
        with tf.GradientTape() as tape:
            watcher = _Watcher(tape)
            mask = replay(graph, photo, watcher)
            weight = tf.stop_gradient(tf.math.rsqrt(mask * (1 - mask) + 1e-3))
            response = tf.reduce_sum(mask * noise * weight)
        return tape.gradient(response, watcher.kernels), watcher.sides

    traced = tf.function(probe, autograph=False)
    names = [node.output[0] for node in live_nodes(graph) if node.op_type == "Conv"]
    random = np.random.default_rng(0)
    found: dict[str, Sensitivity] = {}
    for photo in photos:
        tensors, sides = traced(photo, random.standard_normal((*photo.shape[:3], 1), np.float32))
        gradients = [tensor.numpy() for tensor in tensors]
        # Every photo counts the same.
        length = np.sqrt(sum((gradient**2).sum() for gradient in gradients))
        for name, gradient, side in zip(names, gradients, sides, strict=True):
            matrix = unfold(gradient / length)
            rows, columns = matrix @ matrix.T, matrix.T @ matrix
            if name in found:
                found[name].rows += rows
                found[name].columns += columns
            else:
                found[name] = Sensitivity(rows, columns, (int(side) / photo.shape[1]) ** 2)
    return found
