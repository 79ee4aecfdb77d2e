import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget'
import { createLocale } from '../localization/locale'
import { DEFAULT_THEME } from '../theme/themes'
import { buildEmptySnapshot, findWidgetContent, SNAPSHOT_VERSION } from '../utils/widgetSnapshot'
import { ANDROID_WIDGET_NAMES } from '../widgets/identifiers'
import { renderSunWidget } from '../widgets/SunWidget'

export function createAndroidWidget({ storage, clock, device, logger, nativeAlarms }) {
  /** Also sets the alarm for the next sun event, so alarms run only while a widget exists. */
  function renderSnapshot(snapshot, widgetInfo) {
    const content = findWidgetContent(snapshot, clock.getNowMs())
    if (content) nativeAlarms.setWidgetAlarm(content.period.endMs).catch(logger.warn)
    return renderSunWidget(snapshot, content, widgetInfo)
  }

  async function loadSnapshot() {
    const snapshot = await storage.readWidgetSnapshot().catch(logger.warn)
    if (snapshot?.version === SNAPSHOT_VERSION) return snapshot
    const { t } = createLocale(device.getPreferences())
    return buildEmptySnapshot(DEFAULT_THEME, t('widget.expired'))
  }

  return {
    registerHandler() {
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return
        renderWidget(renderSnapshot(await loadSnapshot(), widgetInfo))
      })
    },

    async publishSnapshot(snapshot) {
      await storage.saveWidgetSnapshot(snapshot)
      const renderWidget = (widgetInfo) => renderSnapshot(snapshot, widgetInfo)
      for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
        await requestWidgetUpdate({ widgetName, renderWidget })
      }
    },
  }
}
