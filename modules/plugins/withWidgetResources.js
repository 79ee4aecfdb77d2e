const { copyFileSync } = require('node:fs')
const path = require('node:path')
const { withDangerousMod, withStringsXml } = require('expo/config-plugins')

/** Gives the iOS widget the app's `fonts`, and lets Android translate the widget descriptions. */
module.exports = function withWidgetResources(config, { fonts }) {
  function copyFonts(mod) {
    const resolvePath = (...parts) => path.join(mod.modRequest.projectRoot, ...parts)
    for (const font of fonts) {
      copyFileSync(resolvePath(font), resolvePath('targets/widget', path.basename(font)))
    }
    return mod
  }

  return withStringsXml(withDangerousMod(config, ['ios', copyFonts]), (mod) => {
    for (const { $: attributes } of mod.modResults.resources.string) {
      if (attributes.name.startsWith('widget_')) delete attributes.translatable
    }
    return mod
  })
}
