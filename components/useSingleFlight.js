import { useRef, useState } from 'react'

/** Returns [isRunning, runOnce]. `runOnce(task)` ignores a call while a task is running. */
export function useSingleFlight() {
  const [isRunning, setIsRunning] = useState(false)
  // A second tap can arrive before the render that disables the control.
  const isRunningRef = useRef(false)

  async function runOnce(task) {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await task()
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }
  return [isRunning, runOnce]
}
