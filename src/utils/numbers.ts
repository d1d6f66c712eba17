export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function roundToStep(value: number, step: number): number {
  'worklet';
  return Math.round(value / step) * step;
}

export function roundUpToStep(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

export function sumNumbers(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
