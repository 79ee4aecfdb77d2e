import { CodedError } from './errors'

/** Rejects with the code "timeout" unless `promise` settles within `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  let timer
  const timeout = new Promise((_, reject) => {
    const rejectWithTimeout = () =>
      reject(new CodedError('timeout', `operation exceeded timeoutMs ${timeoutMs}`))
    timer = setTimeout(rejectWithTimeout, timeoutMs)
  })
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer))
}

/** Returns `enqueueTask(task)`, which runs tasks one at a time. A rejection stops no later task. */
export function createSerialQueue() {
  let tail = Promise.resolve()
  return (task) => {
    const result = tail.then(task)
    tail = Promise.allSettled([result])
    return result
  }
}

/** Like Promise.all, but rejects only after every promise has settled. */
export async function settleAll(promises) {
  await Promise.allSettled(promises)
  return Promise.all(promises)
}
