import { applyRefraction } from '../../astronomy/horizon'
import { computeSunPosition } from '../../astronomy/sunPosition'
import { useLocale } from '../../contexts/LocaleContext'
import { useSelectedMs } from '../../contexts/SelectionContext'
import { formatAzimuth, formatDirection, formatElevation } from '../../utils/format/angles'
import { formatShadow } from '../../utils/sunStats'
import { AzimuthGraphic, ElevationGraphic } from './PositionGraphics'
import { ReadingRow } from './ReadingRow'

/** Elevation and azimuth at the selected time. It renders on every drag frame. */
export function PositionReadings({ place }) {
  const locale = useLocale()
  const { elevationDeg, azimuthDeg } = computeSunPosition(place, useSelectedMs())
  const apparentElevationDeg = applyRefraction(elevationDeg)
  const readings = [
    {
      label: locale.t('sun.readings.elevation'),
      value: formatElevation(apparentElevationDeg, locale),
      detail: formatShadow(apparentElevationDeg, locale),
      Graphic: ElevationGraphic,
    },
    {
      label: locale.t('sun.readings.azimuth'),
      value: formatAzimuth(azimuthDeg),
      detail: formatDirection(azimuthDeg, locale),
      Graphic: AzimuthGraphic,
    },
  ]
  return <ReadingRow readings={readings} />
}
