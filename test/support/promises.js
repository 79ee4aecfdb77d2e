/** A promise with its `resolve` function, for a reply whose timing the test controls. */
export function createDeferred() {
  const deferred = {}
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve
  })
  return deferred
}

export function createPendingPromise() {
  return new Promise(() => {})
}
