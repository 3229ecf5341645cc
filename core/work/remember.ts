/**
 * Caches a function by the identity of its arguments. Records never change in place, so a view is
 * rebuilt only when one of its own records was replaced.
 */
export function remember<First extends object, Rest extends unknown[], Result>(
  compute: (first: First, ...rest: Rest) => Result,
): (first: First, ...rest: Rest) => Result {
  const cache = new WeakMap<First, { rest: Rest; result: Result }>();
  return (first, ...rest) => {
    const known = cache.get(first);
    if (known?.rest.every((argument, index) => argument === rest[index])) return known.result;
    const result = compute(first, ...rest);
    cache.set(first, { rest, result });
    return result;
  };
}
