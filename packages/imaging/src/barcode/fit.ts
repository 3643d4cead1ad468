import { clamp } from '../edges/geometry';
import { drawBars, SAMPLES_PER_MODULE, type Optics } from './optics';
import { dot, leastSquares, localMean, product, zeros } from './signal';
import { codeEdges } from './symbology';
import { moduleSize, QUIET, TRACE_LENGTH, TRACE_SHAPES, traceAlong, type Warp } from './warp';

/** An account of a scanline: this code, lying here, seen through these optics. */
export interface Hypothesis {
  code: string;
  warp: Warp;
  optics: Optics;
  /** The power that undoes what is left of the camera's tone curve. */
  tone: number;
}

export interface Fit extends Hypothesis {
  /** The scanline on the code's grid with the lighting taken out: 0 is paper and 1 is ink. */
  dark: Float64Array;
  model: Float64Array;
  /** The squared error between the two. */
  error: number;
}

/** Sharp bars show glare and shadow up close; blurred ones need a wider view to tell them apart. */
export const lightingRadius = (blur: number): number =>
  Math.round((2 + 6 * blur) * SAMPLES_PER_MODULE);

const drawCode = (edges: number[], optics: Optics): Float64Array =>
  drawBars(edges, optics, -QUIET, TRACE_LENGTH);

/** Fits the shades of paper and ink around each sample, and measures what is left over. */
export function compare(totals: Float64Array, { code, warp, optics, tone }: Hypothesis): Fit {
  const trace = traceAlong(totals, warp);
  for (let i = 0; i < TRACE_LENGTH; i++) trace[i]! **= tone;
  const model = drawCode(codeEdges(code), optics);
  const radius = lightingRadius(optics.blur);
  const light = localMean(trace, radius);
  const ink = localMean(model, radius);
  const lightByInk = localMean(product(trace, model), radius);
  const inkByInk = localMean(product(model, model), radius);
  const contrast = zeros(TRACE_LENGTH);
  let floor = 1e-9;
  for (let i = 0; i < TRACE_LENGTH; i++) {
    contrast[i] = (light[i]! * ink[i]! - lightByInk[i]!) / (inkByInk[i]! - ink[i]! ** 2);
    floor += (0.15 * Math.abs(contrast[i]!)) / TRACE_LENGTH;
  }
  const dark = zeros(TRACE_LENGTH);
  let error = 0;
  for (let i = 0; i < TRACE_LENGTH; i++) {
    dark[i] = ink[i]! + (light[i]! - trace[i]!) / Math.max(floor, contrast[i]!);
    error += (dark[i]! - model[i]!) ** 2;
  }
  return { code, warp, optics, tone, dark, model, error };
}

const NUDGE = 0.05;

/** One Gauss-Newton step on the warp and the optics. Returns `fit` itself if that is no better. */
export function refine(totals: Float64Array, fit: Fit): Fit {
  const { code, optics, model, dark } = fit;
  const edges = codeEdges(code);
  const change = (drawn: Float64Array, by: number, from = model): Float64Array => {
    for (let i = 0; i < TRACE_LENGTH; i++) drawn[i] = (drawn[i]! - from[i]!) / by;
    return drawn;
  };
  const shift = change(
    drawCode(
      edges.map((edge) => edge + NUDGE),
      optics,
    ),
    NUDGE,
  );
  const columns = [
    change(drawCode(edges, { ...optics, blur: optics.blur + NUDGE }), NUDGE),
    change(drawCode(edges, { ...optics, flatness: optics.flatness + 1 }), 0.25),
    change(drawCode(edges, { ...optics, spread: optics.spread + NUDGE }), NUDGE),
    change(compare(totals, { ...fit, tone: fit.tone + NUDGE }).dark, -NUDGE, dark),
    // The lighting is fitted again afterwards; here it must only be free to move with the rest.
    model,
    TRACE_SHAPES[0]!,
    ...TRACE_SHAPES.map((shape) => product(shape, shift)),
  ];
  const [blur = 0, flatness = 0, spread = 0, tone = 0, , , ...moves] = leastSquares(
    columns,
    change(dark.slice(), 1),
    0.05,
  );
  const next = compare(totals, {
    code,
    tone: clamp(fit.tone + tone, 0.5, 1.6),
    warp: fit.warp.map((weight, i) => weight + clamp(moves[i]!, -1, 1) * moduleSize(fit.warp)),
    optics: {
      blur: clamp(optics.blur + clamp(blur, -0.2, 0.2), 0.25, 1.7),
      flatness: clamp(optics.flatness + 4 * flatness, 0, 1.5),
      spread: clamp(optics.spread + spread, -0.3, 0.3),
    },
  });
  return misfit(next) < misfit(fit) ? next : fit;
}

/** The share of the bars' own variation that the fit leaves unexplained. */
export function misfit({ model, error }: Fit): number {
  return error / (dot(model, model) - dot(model, TRACE_SHAPES[0]!) ** 2 / TRACE_LENGTH);
}

export const byMisfit = (a: Fit, b: Fit): number => misfit(a) - misfit(b);
