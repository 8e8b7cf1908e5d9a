export interface Gaussian {
  mean: number;
  variance: number;
}

/** A multivariate normal distribution. The functions below update it in place, to avoid allocation on every ride. */
export interface FilterState {
  means: number[];
  covariance: number[][];
}

/** The distribution of the dot product of the state and a feature vector. */
export interface Projection extends Gaussian {
  /** The covariance of the dot product with each state variable. */
  crossCovariance: number[];
}

export function getDotProduct(left: readonly number[], right: readonly number[]): number {
  return left.reduce((sum, value, index) => sum + value * (right[index] ?? 0), 0);
}

/** Adds `source` times `scale` to `target`, in place. */
export function addScaledVector(target: number[], source: readonly number[], scale: number): void {
  if (scale === 0) return;
  for (let index = source.length - 1; index >= 0; index -= 1) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0) * scale;
  }
}

export function createFilterState(priors: readonly Gaussian[]): FilterState {
  return {
    means: priors.map((prior) => prior.mean),
    covariance: priors.map((prior, row) => priors.map((_, column) => (row === column ? prior.variance : 0))),
  };
}

export function projectState({ means, covariance }: FilterState, features: readonly number[]): Projection {
  const crossCovariance = new Array<number>(means.length).fill(0);
  covariance.forEach((row, index) => addScaledVector(crossCovariance, row, features[index] ?? 0));
  return { mean: getDotProduct(means, features), variance: getDotProduct(crossCovariance, features), crossCovariance };
}

/** The measurement update. `observation` is a noisy measurement of the quantity that `projection` predicts. */
export function applyObservation(state: FilterState, projection: Projection, observation: Gaussian): void {
  const { crossCovariance } = projection;
  const totalVariance = projection.variance + observation.variance;
  addScaledVector(state.means, crossCovariance, (observation.mean - projection.mean) / totalVariance);
  state.covariance.forEach((row, index) =>
    addScaledVector(row, crossCovariance, -(crossCovariance[index] ?? 0) / totalVariance),
  );
}

/** The time update of one variable: multiplies it by `retention`, then adds noise of variance `addedVariance`. */
export function advanceVariable(state: FilterState, index: number, retention: number, addedVariance: number): void {
  state.means[index] = (state.means[index] ?? 0) * retention;
  const ownRow = state.covariance[index] ?? [];
  state.covariance.forEach((row, column) => {
    row[index] = (row[index] ?? 0) * retention;
    ownRow[column] = (ownRow[column] ?? 0) * retention;
  });
  ownRow[index] = (ownRow[index] ?? 0) + addedVariance;
}
