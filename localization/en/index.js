import calendar from './calendar'
import common from './common'
import errors from './errors'
import formats from './formats'
import legal from './legal'
import notifications from './notifications'
import photography from './photography'
import places from './places'
import settings from './settings'
import subscription from './subscription'
import sun from './sun'
import weather from './weather'

export default {
  ...calendar,
  ...common,
  ...errors,
  ...formats,
  ...legal,
  ...notifications,
  ...photography,
  ...places,
  ...settings,
  ...subscription,
  ...sun,
  ...weather,
}
