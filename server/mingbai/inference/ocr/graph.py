"""Edits of a model's graph at load time that make it faster."""

import math

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import helper, numpy_helper

RUNTIME_DOMAIN = "com.microsoft"
# Smaller layers take little time and are more sensitive to rounding.
MIN_QUANTIZED_WEIGHT_COUNT = 18_000
# Seven bits: with eight, the sums of AVX2's multiply-add instruction can saturate.
MAX_QUANTIZED_WEIGHT = 63


def allow_any_input_height(model: onnx.ModelProto) -> None:
    """Make the recognizer average over all feature rows, not the three that 48 input rows give.

    That pooling is the only layer that depends on the height. A strip of 32 rows is read about as
    accurately as one of 48, with 4/9 of the pixels.
    """
    graph = model.graph
    graph.input[0].type.tensor_type.shape.dim[2].dim_param = "height"
    del graph.value_info[:]
    index, pool = next(item for item in enumerate(graph.node) if item[1].op_type == "AveragePool")
    row_mean = helper.make_node("ReduceMean", [pool.input[0]], ["row_mean"], axes=[2])
    pool.input[0] = "row_mean"
    for attribute in pool.attribute:
        if attribute.name in ("kernel_shape", "strides"):
            attribute.ints[0] = 1
    graph.node.insert(index, row_mean)


def quantize_dense_layers(model: onnx.ModelProto) -> None:
    """Run each large 1x1 convolution or matrix product, with its bias, in 8-bit integers.

    Activations are quantized as the model runs, so no calibration data is needed.
    """
    graph = model.graph
    _remove_identities(graph)
    constants = {tensor.name: tensor for tensor in graph.initializer}
    layers = {node.output[0]: node for node in graph.node if _is_dense_layer(node, constants)}
    nodes = []
    for node in graph.node:
        if node.op_type == "Add" and node.input[0] in layers and node.input[1] in constants:
            layer = layers[node.input[0]]
            weights, bias = (
                numpy_helper.to_array(constants[each.input[1]]) for each in (layer, node)
            )
            nodes += _build_quantized_layer(graph, layer, weights, bias, node.output[0])
        else:
            nodes.append(node)
    _replace_nodes(graph, nodes)
    model.opset_import.append(helper.make_opsetid(RUNTIME_DOMAIN, 1))


def _remove_identities(graph: onnx.GraphProto) -> None:
    """Connect each node to the real source of its inputs, past any Identity."""
    sources: dict[str, str] = {}
    for node in graph.node:
        node.input[:] = [sources.get(name, name) for name in node.input]
        if node.op_type == "Identity":
            sources[node.output[0]] = node.input[0]


def _is_dense_layer(node: onnx.NodeProto, constants: dict[str, onnx.TensorProto]) -> bool:
    if node.op_type not in ("Conv", "MatMul") or node.input[1] not in constants:
        return False
    shape = constants[node.input[1]].dims
    return math.prod(shape[2:]) == 1 and math.prod(shape) >= MIN_QUANTIZED_WEIGHT_COUNT


def _build_quantized_layer(
    graph: onnx.GraphProto,
    layer: onnx.NodeProto,
    weights: NDArray[np.float32],
    bias: NDArray[np.float32],
    output: str,
) -> list[onnx.NodeProto]:
    """Add the quantized constants of `layer` to `graph`, and return the nodes that use them."""
    matrix = weights[:, :, 0, 0].T if layer.op_type == "Conv" else weights
    scales = np.maximum(abs(matrix).max(axis=0), 1e-9) / MAX_QUANTIZED_WEIGHT
    constants = {
        f"{output}.weights": np.round(matrix / scales).astype(np.int8),
        f"{output}.scales": scales,
        f"{output}.zero_points": np.zeros(len(scales), np.int8),
        f"{output}.bias": bias.ravel(),
    }
    graph.initializer.extend(
        numpy_helper.from_array(value, name) for name, value in constants.items()
    )

    def build_product(source: str, target: str) -> onnx.NodeProto:
        inputs = [source, *constants]
        return helper.make_node("DynamicQuantizeMatMul", inputs, [target], domain=RUNTIME_DOMAIN)

    if layer.op_type == "MatMul":
        return [build_product(layer.input[0], output)]
    # A 1x1 convolution is a matrix product with the channels last.
    return [
        helper.make_node("Transpose", [layer.input[0]], [f"{output}.input"], perm=[0, 2, 3, 1]),
        build_product(f"{output}.input", f"{output}.product"),
        helper.make_node("Transpose", [f"{output}.product"], [output], perm=[0, 3, 1, 2]),
    ]


def _replace_nodes(graph: onnx.GraphProto, nodes: list[onnx.NodeProto]) -> None:
    """Set the nodes of `graph` to those of `nodes` that its outputs need; drop unused constants."""
    used_names = {output.name for output in graph.output}
    used_nodes = []
    for node in reversed(nodes):
        if used_names.intersection(node.output):
            used_names.update(node.input)
            used_nodes.append(node)
    used_constants = [tensor for tensor in graph.initializer if tensor.name in used_names]
    del graph.node[:], graph.initializer[:], graph.value_info[:]
    graph.node.extend(reversed(used_nodes))
    graph.initializer.extend(used_constants)
