import { RAD_PER_DEG } from '../../math/angles';
import type { Direction } from '../../sky/direction';
import { cellWidthM, type GridFrame } from '../grid';

/** The order in which a grid is visited: line by line, each further from the sun than the last. */
export interface SweepPlan {
  /** The index of the corner cell nearest the sun. */
  firstIndex: number;
  lineCount: number;
  /** Signed index offset from one line to the next. */
  lineStride: number;
  cellsPerLine: number;
  /** Signed index offset from one cell of a line to the next. */
  cellStride: number;
  /** How many cells a sunbeam moves along the lines for each line it crosses: 0 to 1. */
  drift: number;
  /** The ground distance that a sunbeam covers between two lines. */
  stepM: number;
  /** The height that a sunbeam loses between two lines. */
  dropM: number;
}

export function planSweep(frame: GridFrame, { azimuthDeg, elevationDeg }: Direction): SweepPlan {
  const { columns, rows } = frame;
  const sunEast = Math.sin(azimuthDeg * RAD_PER_DEG);
  const sunSouth = -Math.cos(azimuthDeg * RAD_PER_DEG);
  const xAxis = { count: columns, stride: sunEast > 0 ? -1 : 1, share: Math.abs(sunEast) };
  const yAxis = {
    count: rows,
    stride: sunSouth > 0 ? -columns : columns,
    share: Math.abs(sunSouth),
  };
  const [major, minor] = xAxis.share > yAxis.share ? [xAxis, yAxis] : [yAxis, xAxis];
  const stepM = cellWidthM(frame) / major.share;
  return {
    firstIndex: (sunEast > 0 ? columns - 1 : 0) + (sunSouth > 0 ? (rows - 1) * columns : 0),
    lineCount: major.count,
    lineStride: major.stride,
    cellsPerLine: minor.count,
    cellStride: minor.stride,
    drift: minor.share / major.share,
    stepM,
    dropM: stepM * Math.tan(elevationDeg * RAD_PER_DEG),
  };
}
