import { groupItems } from './collections'
import { buildSectorPath, extendArc, getDialPoint, getMiddleRadius } from './dialGeometry'

const OUTER_RADIUS = 41

const VARIANTS = {
  widget: { ring: { inner: 33.5, outer: OUTER_RADIUS }, sunRadius: 4.8 },
  icon: { ring: { inner: 28, outer: OUTER_RADIUS }, sunRadius: 8.5 },
}

function buildSunMarkup({ id, colors, isSunUp, radius }) {
  const rim = `stroke="${colors.thumb}" stroke-width="${(radius / 4.5).toFixed(2)}"`
  if (!isSunUp) return `<circle r="${radius}" fill="${colors.night}" ${rim}/>`
  return (
    `<defs><radialGradient id="${id}-halo">` +
    `<stop offset="0.3" stop-color="${colors.sunEdge}" stop-opacity="0.55"/>` +
    `<stop offset="1" stop-color="${colors.sunEdge}" stop-opacity="0"/></radialGradient>` +
    `<radialGradient id="${id}-disk" cx="50%" cy="35%" r="60%">` +
    `<stop offset="0" stop-color="${colors.sunCore}"/>` +
    `<stop offset="1" stop-color="${colors.sunEdge}"/></radialGradient></defs>` +
    `<circle r="${radius + 7}" fill="url(#${id}-halo)"/>` +
    `<circle r="${radius}" fill="url(#${id}-disk)" ${rim}/>`
  )
}

/**
 * A small dial as an SVG document, shared by the app, the Android widget and the app icon. It
 * holds no text. `id` prefixes the gradient IDs, and `variant` is "widget" or "icon".
 */
export function buildMiniDialSvg({ id, arcs, sunAngleDeg, isSunUp, colors, variant }) {
  const { ring, sunRadius } = VARIANTS[variant]
  const sectors = [...groupItems(arcs, ({ phase }) => phase)].map(([phase, group]) => {
    const path = group.map((arc) => buildSectorPath(extendArc(arc), ring)).join('')
    return `<path d="${path}" fill="${colors[phase]}"/>`
  })
  const { x, y } = getDialPoint(sunAngleDeg, getMiddleRadius(ring))
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">' +
    `<circle r="${OUTER_RADIUS}" fill="none" stroke="${colors.text}" stroke-opacity="0.2"/>` +
    sectors.join('') +
    `<g transform="translate(${x.toFixed(2)} ${y.toFixed(2)})">` +
    buildSunMarkup({ id, colors, isSunUp, radius: sunRadius }) +
    '</g></svg>'
  )
}
