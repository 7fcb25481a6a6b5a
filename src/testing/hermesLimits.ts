/**
 * Makes `Float64Array.from` and its siblings throw where Hermes silently returns an empty array.
 * Playwright serialises this function, so it must not refer to anything outside itself.
 */
export function forbidTypedArraysFromIterators() {
  const TypedArray = Object.getPrototypeOf(Float64Array);
  const createFrom = TypedArray.from;
  TypedArray.from = function (source: { length?: number }, ...mapArguments: unknown[]) {
    if (source.length === undefined) {
      throw new TypeError(`On Hermes, the source of ${this.name}.from must have a length`);
    }
    return createFrom.call(this, source, ...mapArguments);
  };
}
