// app.config.js and the Swift sources repeat these values, and tests compare them.
export const WIDGET_URL = 'daywheel://sun'
export const APP_GROUP = 'group.app.daywheel'
export const SNAPSHOT_KEY = 'snapshot'
export const ANDROID_WIDGET_NAMES = { small: 'SmallWidget', medium: 'MediumWidget' }
