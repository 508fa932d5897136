"""Replays an ONNX graph (NCHW) as TensorFlow operations (NHWC)."""

from collections.abc import Callable
from typing import Any

import numpy as np
import onnx
import tensorflow as tf
from onnx import numpy_helper

type Array = np.typing.NDArray[Any]
# Weights and shapes stay NumPy arrays in ONNX's layout; feature maps are NHWC tensors.
type Value = tf.Tensor | Array
type Attributes = dict[str, Any]


class Hooks:
    """Where calibration and quantisation step in. The default changes nothing."""

    def activation(self, name: str, tensor: tf.Tensor) -> tf.Tensor:
        return tensor

    def convolve(self, x: tf.Tensor, kernel: Value, options: Attributes) -> tf.Tensor:
        return tf.raw_ops.Conv2D(input=x, filter=kernel, **options)


def replay(graph: onnx.GraphProto, image: tf.Tensor, hooks: Hooks) -> tf.Tensor:
    """Returns the graph's first output for `image`."""
    values: dict[str, Value] = {w.name: constant(w) for w in graph.initializer}
    values[graph.input[0].name] = hooks.activation(graph.input[0].name, image)
    for node in live_nodes(graph):
        inputs = [values[name] for name in node.input if name]
        attributes = {a.name: onnx.helper.get_attribute_value(a) for a in node.attribute}
        if node.op_type == "Shape" or not any(tf.is_tensor(value) for value in inputs):
            values[node.output[0]] = _fold(node.op_type, inputs, attributes)
        else:
            result = _apply(node.op_type, inputs, attributes, hooks)
            values[node.output[0]] = hooks.activation(node.output[0], result)
    return values[graph.output[0].name]


def set_input_side(graph: onnx.GraphProto, side: int) -> None:
    """Rescales the Resize targets that an exporter baked in as constants for its own input size."""
    baked_side = graph.input[0].type.tensor_type.shape.dim[2].dim_value
    producers = {node.output[0]: node for node in graph.node}
    for resize in (node for node in graph.node if node.op_type == "Resize"):
        sizes = producers[resize.input[-1]]
        if sizes.op_type == "Concat" and producers[sizes.input[1]].op_type == "Constant":
            target = producers[sizes.input[1]].attribute[0].t
            target.CopyFrom(numpy_helper.from_array(constant(target) * side // baked_side))
    # Recorded shapes describe the old size.
    del graph.value_info[:]
    del graph.output[1:]
    for value in (graph.input[0], graph.output[0]):
        for dimension in value.type.tensor_type.shape.dim[2:]:
            dimension.dim_value = side


def live_nodes(graph: onnx.GraphProto) -> list[onnx.NodeProto]:
    """The nodes that the first output needs, in running order. Side outputs fall away."""
    producers = {node.output[0]: node for node in graph.node}
    ordered: dict[str, onnx.NodeProto] = {}

    def visit(name: str) -> None:
        if name in producers and name not in ordered:
            for source in producers[name].input:
                visit(source)
            ordered[name] = producers[name]

    visit(graph.output[0].name)
    return list(ordered.values())


def constant(tensor: onnx.TensorProto) -> Array:
    array: Array = numpy_helper.to_array(tensor)
    return array.astype(np.float32) if array.dtype == np.float16 else array


def _fold(op: str, inputs: list[Value], attributes: Attributes) -> Array:
    match op:
        case "Constant":
            return constant(attributes["value"])
        case "Shape":
            batch, height, width, channels = inputs[0].shape
            return np.array([batch, channels, height, width])
        case "Gather":
            return np.asarray(inputs[0][inputs[1]])
        case "Slice":
            return np.asarray(inputs[0][inputs[1][0] : inputs[2][0]])
        case "Unsqueeze":
            return np.expand_dims(inputs[0], tuple(attributes["axes"]))
        case "Concat":
            return np.concatenate(inputs)
        case "Cast":
            return np.asarray(inputs[0])
    raise NotImplementedError(f"constant {op}")


_ARITHMETIC: dict[str, Callable[[Value, Value], tf.Tensor]] = {
    "Add": tf.add,
    "Mul": tf.multiply,
    "Div": tf.divide,
}


def _apply(op: str, inputs: list[Value], attributes: Attributes, hooks: Hooks) -> tf.Tensor:
    x = inputs[0]
    match op:
        case "Conv":
            return _convolve(inputs, attributes, hooks)
        case "ConvTranspose":
            kernel = inputs[1].transpose(2, 3, 1, 0)
            stride = attributes["strides"][0]
            shape = [1, x.shape[1] * stride, x.shape[2] * stride, kernel.shape[2]]
            return tf.nn.conv2d_transpose(x, kernel, shape, stride, "VALID")
        case "BatchNormalization":
            gain, bias, mean, variance = inputs[1:]
            scale = gain / np.sqrt(variance + attributes["epsilon"])
            return x * scale + (bias - mean * scale)
        case "Add" | "Mul" | "Div":
            left, right = (v if tf.is_tensor(v) else v.reshape(-1) for v in inputs)
            return _ARITHMETIC[op](left, right)
        case "Relu":
            return tf.nn.relu(x)
        case "Clip":
            return tf.clip_by_value(x, inputs[1].item(), inputs[2].item())
        case "Sigmoid":
            return tf.sigmoid(x)
        case "HardSigmoid":
            return tf.clip_by_value(x * attributes["alpha"] + attributes["beta"], 0.0, 1.0)
        case "MaxPool":
            return tf.nn.max_pool2d(x, attributes["kernel_shape"], attributes["strides"], "SAME")
        case "GlobalAveragePool":
            return tf.reduce_mean(x, axis=[1, 2], keepdims=True)
        case "Concat":
            return tf.concat(inputs, axis=3)
        case "Resize":
            return _resize(x, inputs[-1], attributes["mode"])
        case "Cast":
            return x
    raise NotImplementedError(op)


def _convolve(inputs: list[Value], attributes: Attributes, hooks: Hooks) -> tf.Tensor:
    x, weights, *bias = inputs
    stride, dilation = attributes["strides"][0], attributes["dilations"][0]
    padding = "SAME"
    if stride > 1:
        # TensorFlow's SAME pads a strided convolution on one side only.
        pad = attributes["pads"][0]
        x, padding = tf.pad(x, [[0, 0], [pad, pad], [pad, pad], [0, 0]]), "VALID"
    options = {
        "strides": [1, stride, stride, 1],
        "dilations": [1, dilation, dilation, 1],
        "padding": padding,
    }
    if attributes["group"] > 1:
        kernel = weights.transpose(2, 3, 0, 1)
        y = tf.raw_ops.DepthwiseConv2dNative(input=x, filter=kernel, **options)
    else:
        y = hooks.convolve(x, weights.transpose(2, 3, 1, 0), options)
    return tf.nn.bias_add(y, bias[0]) if bias else y


def _resize(x: tf.Tensor, target: Array, mode: bytes) -> tf.Tensor:
    if mode == b"nearest":
        size = [int(x.shape[1] * target[2]), int(x.shape[2] * target[3])]
        return tf.raw_ops.ResizeNearestNeighbor(images=x, size=size)
    size = [int(target[2]), int(target[3])]
    return tf.raw_ops.ResizeBilinear(images=x, size=size, half_pixel_centers=True)
