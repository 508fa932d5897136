"""Replaces 3 by 3 convolutions with a 3 by 1 and a 1 by 3 that meet in few channels."""

from dataclasses import dataclass

import numpy as np
import onnx
from onnx import helper, numpy_helper

from graph import Array, constant
from sensitivity import Sensitivity, unfold

# Gives some weight to what the calibration photos never stirred.
DAMPING = 0.01
# The runtimes work on eight channels at a time.
RANK_STEP = 8
# What storing and loading one value costs, in multiplications.
TRAFFIC = 16
# Layers below these hold next to none of the work.
MIN_CHANNELS = 16
MIN_AREA = 1 / 32**2


@dataclass(frozen=True)
class _Split:
    """A kernel as a sum of rank-one terms, the most important first."""

    down: Array
    across: Array
    harms: Array
    """How much the mask changes without each term."""
    whole_work: float
    term_work: float

    def choose(self, price: float) -> tuple[int | None, float]:
        """The best rank at this price of work, or None to stay whole; and the work it takes."""
        ranks = np.arange(RANK_STEP, len(self.harms) + 1, RANK_STEP)
        lost = np.append(np.cumsum(self.harms[::-1])[::-1], 0)[ranks]
        totals = lost + price * ranks * self.term_work
        if totals.min() >= price * self.whole_work:
            return None, self.whole_work
        rank = int(ranks[totals.argmin()])
        return rank, rank * self.term_work


def factorise(graph: onnx.GraphProto, layers: dict[str, Sensitivity], share: float) -> None:
    """Cuts the convolutions' work to this share, taking it where the mask changes least."""
    weights = {tensor.name: tensor for tensor in graph.initializer}
    splits = {}
    for node in graph.node:
        layer = layers.get(node.output[0])
        if layer and layer.area >= MIN_AREA and layer.rows.any():
            kernel = constant(weights[node.input[1]]).transpose(2, 3, 1, 0)
            if kernel.shape[0] == 3 and min(kernel.shape[2:]) >= MIN_CHANNELS:
                splits[node.output[0]] = _split(kernel, layer)
    price = _price(list(splits.values()), share)
    for index, node in reversed(list(enumerate(graph.node))):
        split = splits.get(node.output[0])
        if split and (rank := split.choose(price)[0]):
            down, across = _pair(graph, node, split, rank)
            node.CopyFrom(across)
            graph.node.insert(index, down)


def _root(factor: Array) -> Array:
    size = len(factor)
    return np.linalg.cholesky(
        factor.astype(float) / np.trace(factor) * size + DAMPING * np.eye(size)
    )


def _split(kernel: Array, layer: Sensitivity) -> _Split:
    """A singular value decomposition, in axes along which equal steps do equal harm."""
    left, right = _root(layer.rows), _root(layer.columns)
    weighted = (left.T @ unfold(kernel) @ right).astype(np.float32)
    down, strengths, across = np.linalg.svd(weighted, full_matrices=False)
    inputs, outputs = kernel.shape[2:]
    return _Split(
        down=np.linalg.solve(left.T, down) * np.sqrt(strengths),
        across=np.linalg.solve(right.T, across.T) * np.sqrt(strengths),
        harms=strengths**2 * np.trace(layer.rows) / kernel.size,
        whole_work=layer.area * kernel.size,
        term_work=layer.area * (3 * (inputs + outputs) + TRAFFIC),
    )


def _price(splits: list[_Split], share: float) -> float:
    """The lowest price of work at which the layers together keep within the share."""
    budget = share * sum(split.whole_work for split in splits)
    low, high = -40.0, 10.0
    for _ in range(40):
        middle = (low + high) / 2
        work = sum(split.choose(np.exp(middle))[1] for split in splits)
        low, high = (middle, high) if work > budget else (low, middle)
    return float(np.exp(high))


def _pair(
    graph: onnx.GraphProto, node: onnx.NodeProto, split: _Split, rank: int
) -> tuple[onnx.NodeProto, onnx.NodeProto]:
    source, original, *bias = node.input
    name = node.output[0]
    kind = next(tensor.data_type for tensor in graph.initializer if tensor.name == original)
    down = split.down[:, :rank].reshape(3, 1, -1, rank).transpose(3, 2, 0, 1)
    across = split.across[:, :rank].reshape(1, 3, -1, rank).transpose(2, 3, 0, 1)
    for part, kernel in (("down", down), ("across", across)):
        values = kernel.astype(helper.tensor_dtype_to_np_dtype(kind))
        graph.initializer.append(numpy_helper.from_array(values, f"{name}/{part}"))
    step = helper.get_node_attr_value(node, "dilations")[0]

    def convolution(inputs: list[str], output: str, pads: list[int]) -> onnx.NodeProto:
        return helper.make_node(
            "Conv", inputs, [output], pads=pads * 2, dilations=[step] * 2, strides=[1, 1], group=1
        )

    return (
        convolution([source, f"{name}/down"], f"{name}/between", [step, 0]),
        convolution([f"{name}/between", f"{name}/across", *bias], name, [0, step]),
    )
