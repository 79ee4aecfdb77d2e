import { dragDial, openTab, pressButton } from '../previewActions'

function defineCalendar({ place = 'Oslo', date = '2027-04-09', overrides, act, ...scene }) {
  return {
    ...scene,
    places: [place],
    overrides: { now: `${date}T10:20:00Z`, ...overrides },
    async act(page, t) {
      await openTab(page, 'Calendar')
      await act?.(page, t)
    },
  }
}

function defineDetail(dayOfMonth, scene) {
  const act = (page) => pressButton(page, new RegExp(`^\\S+ ${dayOfMonth} `))
  return defineCalendar({ height: 1700, act, ...scene })
}

function defineAlignment(bearingDeg, scene) {
  async function act(page, t) {
    await pressButton(page, t('alignment.title'))
    await dragDial(page, 30, bearingDeg + 150)
  }
  return defineCalendar({ height: 1150, act, ...scene })
}

export const CALENDAR_SCENES = {
  'calendar-this-month': defineCalendar({}),
  'calendar-locked': defineCalendar({ height: 1250, overrides: { billing: 'free' } }),
  'calendar-another-year': defineCalendar({
    date: '2027-01-10',
    act: (page, t) => pressButton(page, t('calendar.previousMonth')),
  }),
  'calendar-clock-change': defineCalendar({ date: '2027-03-10' }),
  'calendar-six-weeks-tromso': defineCalendar({
    place: 'Tromso',
    date: '2027-05-10',
    height: 1300,
  }),
  'calendar-singapore': defineCalendar({ place: 'Singapore', height: 1300 }),
  'calendar-sydney': defineCalendar({ place: 'Sydney', height: 1300 }),
  'calendar-longyearbyen': defineCalendar({
    place: 'Longyearbyen',
    date: '2027-10-10',
    height: 1300,
  }),

  'detail-first-screen': defineDetail(11, { height: null }),
  'detail-forecast': defineDetail(11),
  'detail-partial-forecast': defineDetail(14, { place: 'Singapore' }),
  'detail-no-forecast': defineDetail(4, { place: 'Sydney' }),
  'detail-golden-hour-off': defineDetail(28, { settings: { goldenHourEnabled: false } }),
  'detail-tromso': defineDetail(17, { place: 'Tromso', date: '2027-05-01' }),
  'detail-polar-day': defineDetail(21, { place: 'Longyearbyen', date: '2027-06-01', height: 1200 }),
  'detail-polar-night': defineDetail(21, {
    place: 'Longyearbyen',
    date: '2027-12-01',
    height: 1200,
  }),

  'alignment-new-york': defineAlignment(300, { place: 'New York' }),
  'alignment-impossible': defineAlignment(200, { height: null }),
  'alignment-polar': defineAlignment(340, { place: 'Longyearbyen', height: null }),
}
