import { ExtensionStorage } from '@bacons/apple-targets'
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget'
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree'
import { createAndroidWidget } from '../../services/androidWidget'
import { createIosWidget } from '../../services/iosWidget'
import { createTestServices } from '../support/testServices'
import { WIDGET_STATES } from '../support/widgetSnapshots'

jest.mock('@bacons/apple-targets')
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}))

function listTexts({ type, props, children = [] }) {
  return type === 'TextWidget' ? [props.text.trim()] : children.flatMap(listTexts)
}

/** Publishes the snapshot of `stateName`, if any, then runs the headless handler. */
async function runHandler(stateName, widgetName = 'MediumWidget') {
  const nativeAlarms = { setWidgetAlarm: jest.fn(async () => {}) }
  const widget = createAndroidWidget({ ...(await createTestServices()), nativeAlarms })
  widget.registerHandler()
  if (stateName) {
    await widget.publishSnapshot(WIDGET_STATES[stateName].snapshot)
    jest.setSystemTime(WIDGET_STATES[stateName].nowMs)
  }
  const renderWidget = jest.fn(buildWidgetTree)
  const [handleTask] = registerWidgetTaskHandler.mock.lastCall
  await handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: { widgetName, width: 340, height: 160 },
    renderWidget,
  })
  return { tree: renderWidget.mock.results[0].value, nativeAlarms }
}

describe('on Android', () => {
  test.each([
    ['day', ['SUNSET', '20:19', 'Oslo']],
    ['night', ['SUNRISE', '06:16', 'Oslo']],
    ['12-hour clock', ['SUNSET', '8:19', 'PM', 'Oslo']],
    ['polar', ['SUNSET', '25 Aug', 'Longyearbyen']],
    ['no place', ['Add a place to begin']],
    ['expired', ['Open Daywheel to update']],
    [null, ['Open Daywheel to update']],
  ])('the small widget in the %s state reads %j', async (stateName, expectedTexts) => {
    const { tree } = await runHandler(stateName, 'SmallWidget')

    expect(listTexts(tree)).toEqual(expectedTexts)
  })

  test.each([
    ['day', ['DAY LENGTH', '13°', '14h 0m', '+5m 26s from yesterday', 'Golden 19:24–20:46']],
    ['no weather', ['DAY LENGTH', '14h 0m', '+5m 26s from yesterday', 'Golden 19:24–20:46']],
    ['polar', ['DAY LENGTH', '13°', '24h', 'Sun up all day']],
    ['no place', []],
    ['expired', []],
  ])('the medium widget in the %s state adds %j', async (stateName, expectedTexts) => {
    const { tree } = await runHandler(stateName)

    expect(listTexts(tree).slice(3)).toEqual(expectedTexts)
  })

  test('the widget has a label and opens the Sun screen', async () => {
    const { tree } = await runHandler('day')

    expect(tree.props).toMatchObject({
      accessibilityLabel: expect.stringMatching(/^Oslo, Sunset 20:19, Day length 14h 0m.*13°$/),
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'daywheel://sun' },
    })
  })

  test('the handler sets an alarm for the next sun event', async () => {
    const { nativeAlarms } = await runHandler('day')

    expect(nativeAlarms.setWidgetAlarm).toHaveBeenCalledWith(Date.parse('2027-04-09T20:19+02:00'))
  })

  test('publishing updates both sizes', async () => {
    requestWidgetUpdate.mockClear()

    await runHandler('day')

    expect(requestWidgetUpdate.mock.calls.map(([{ widgetName }]) => widgetName)).toEqual([
      'SmallWidget',
      'MediumWidget',
    ])
  })
})

test('on iOS, publishing writes one JSON string to the App Group and reloads the widget', async () => {
  const { snapshot } = WIDGET_STATES.day

  await createIosWidget().publishSnapshot(snapshot)

  expect(ExtensionStorage).toHaveBeenCalledWith('group.app.daywheel')
  expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith('snapshot', JSON.stringify(snapshot))
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled()
})
