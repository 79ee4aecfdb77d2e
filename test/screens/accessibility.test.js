import { screen } from '@testing-library/react-native'
import { launchApp, openTab, pressControl } from '../support/app'
import { KYOTO, OSLO } from '../support/places'

const SCREENS = [
  ['Sun', 'Sun'],
  ['Calendar', 'Calendar'],
  ['Places', 'Places'],
  ['Settings', 'Settings'],
  ['Date Detail', 'Calendar', /^Sunday 11 April/],
  ['Sun alignment', 'Calendar', /^Sun alignment/],
  ['Widget appearance', 'Settings', /^Widget appearance/],
  ['Paywall', 'Settings', /^Full access/, 'free'],
].map(([name, tab, button, billing = 'subscribed']) => ({ name, tab, button, billing }))

test.each(SCREENS)(
  'with large text, every control on $name has a role and a label',
  async (target) => {
    await launchApp({
      fontScale: 2,
      places: [OSLO, KYOTO],
      billing: target.billing,
      settings: { weatherEnabled: true, goldenHourEnabled: true },
    })
    await openTab(target.tab)
    if (target.button) await pressControl(target.button)

    const controls = screen.root.findAll(({ type, props }) => type === 'View' && 'onClick' in props)

    const unlabelled = controls.filter(({ props }) => !props.role || !props.accessibilityLabel)
    expect(controls.length).toBeGreaterThan(4)
    expect(unlabelled).toHaveLength(0)
  }
)

test.each([
  ['fr', 'Aujourd’hui, vendredi 9 avril'],
  ['es', 'Hoy, viernes 9 de abril'],
])('the app follows the device language %s', async (language, expectedText) => {
  await launchApp({ device: { language } })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
