import { createInstance } from 'i18next'
import en from './en'
import es from './es'
import fr from './fr'

export const i18n = createInstance()

i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  // Text goes to React Native and to notifications, never to HTML.
  interpolation: { escapeValue: false },
})
