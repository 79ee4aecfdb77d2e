import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { createBackgroundTask } from '../../services/backgroundTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

test('the task is defined synchronously, before it is registered', () => {
  createBackgroundTask().registerHandler(async () => true)

  expect(defineTask.mock.invocationCallOrder[0]).toBeLessThan(
    registerTaskAsync.mock.invocationCallOrder[0]
  )
})

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a refresh that resolves to %s reports %s', async (isSuccessful, resultName) => {
  createBackgroundTask().registerHandler(async () => isSuccessful)

  const [, runTask] = defineTask.mock.lastCall

  expect(await runTask()).toBe(BackgroundTaskResult[resultName])
})
