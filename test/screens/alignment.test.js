import { screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { launchApp, openTab, pressControl } from '../support/app'
import { fireGesture } from '../support/dial'
import { NEW_YORK } from '../support/places'

const COMPASS_CENTER = 150

function dragToBearing(bearingDeg) {
  const angleRad = (bearingDeg * Math.PI) / 180
  const touch = {
    x: COMPASS_CENTER + 110 * Math.sin(angleRad),
    y: COMPASS_CENTER - 110 * Math.cos(angleRad),
  }
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END]
  return fireGesture(
    'compass-pan',
    states.map((state) => ({ ...touch, state }))
  )
}

beforeEach(async () => {
  await launchApp({ places: [NEW_YORK], billing: 'subscribed' })
  await openTab('Calendar')
  await pressControl(/^Sun alignment/)
})

test('a match for the chosen bearing opens Date Detail', async () => {
  await dragToBearing(300)

  await pressControl(/^Sat 29 May 2027, 20:19/)

  expect(screen.getByText('Saturday 29 May')).toBeOnTheScreen()
})

test('an impossible bearing says which range is possible', async () => {
  await pressControl('Sunrise', 'radio')

  await dragToBearing(300)

  expect(screen.getByText('Here it rises between 57° ENE and 121° ESE.')).toBeOnTheScreen()
})
