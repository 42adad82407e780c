import type { MapCell, MindMap } from "./mindMap";

export interface OutlineRow {
	cell: MapCell;
	/** 0 for a root. */
	depth: number;
	parentCellId: string | null;
}

interface OutlineNode {
	cell: MapCell;
	targets: OutlineNode[];
	children: OutlineNode[];
	hasIncomingLink: boolean;
	isVisited: boolean;
}

function compareOrder(first: OutlineNode, second: OutlineNode): number {
	return first.cell.order - second.cell.order;
}

function createNodes(map: MindMap): OutlineNode[] {
	const nodesById = new Map<string, OutlineNode>(
		map.cells.map((cell) => [
			cell.id,
			{ cell, targets: [], children: [], hasIncomingLink: false, isVisited: false },
		]),
	);
	for (const link of map.links) {
		const source = nodesById.get(link.fromCellId);
		const target = nodesById.get(link.toCellId);
		if (!source || !target) continue;
		source.targets.push(target);
		target.hasIncomingLink = true;
	}
	return [...nodesById.values()];
}

/** Breadth-first, so a cell with several parents goes under the one nearest to `root`. */
function buildSpanningTree(root: OutlineNode): void {
	root.isVisited = true;
	const queue = [root];
	for (const node of queue) {
		for (const target of node.targets.sort(compareOrder)) {
			if (target.isVisited) continue;
			target.isVisited = true;
			node.children.push(target);
			queue.push(target);
		}
	}
}

function listRows(node: OutlineNode, depth: number, parentCellId: string | null): OutlineRow[] {
	const descendants = node.children.flatMap((child) => listRows(child, depth + 1, node.cell.id));
	return [{ cell: node.cell, depth, parentCellId }, ...descendants];
}

/** Lists every cell exactly once, parents before their children. A cycle without an entry starts at its oldest cell. */
export function buildOutline(map: MindMap): OutlineRow[] {
	const nodes = createNodes(map);
	const roots: OutlineNode[] = [];
	for (const node of [...nodes.filter((candidate) => !candidate.hasIncomingLink), ...nodes]) {
		if (node.isVisited) continue;
		buildSpanningTree(node);
		roots.push(node);
	}
	return roots.sort(compareOrder).flatMap((root) => listRows(root, 0, null));
}

/** Lists the cell and every cell that its links lead to. */
export function buildBranchOutline(map: MindMap, cellId: string): OutlineRow[] {
	const root = createNodes(map).find((node) => node.cell.id === cellId);
	if (!root) return [];
	buildSpanningTree(root);
	return listRows(root, 0, null);
}
