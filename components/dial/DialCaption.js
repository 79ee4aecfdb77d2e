import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useLocale } from '../../contexts/LocaleContext'
import { useIsSpun } from '../../contexts/SelectionContext'
import { useSettings } from '../../contexts/SettingsContext'
import { FadeIn } from '../FadeIn'
import { Icon } from '../Icon'
import { Text } from '../Text'

const POSITION = { position: 'absolute', top: '70%', left: 24, right: 24, pointerEvents: 'none' }

/** The tip is recorded when it appears, because a drag must not write to the database. */
function useSpinTip(hasRings) {
  const { spinTipShown, updateSettings } = useSettings()
  const [isVisible, setIsVisible] = useState(!spinTipShown)
  const isSpun = useIsSpun()

  useEffect(() => {
    if (!spinTipShown) updateSettings({ spinTipShown: true })
  }, [spinTipShown, updateSettings])

  if (isVisible && (isSpun || hasRings)) setIsVisible(false)
  return isVisible
}

/** Shows `limitText`, or else the first-use tip. */
export function DialCaption({ limitText, hasRings }) {
  const { t } = useLocale()
  const isTipVisible = useSpinTip(hasRings)
  if (!limitText && !isTipVisible) return null
  return (
    <FadeIn key={limitText} riseDistance={6} style={POSITION}>
      <View className='flex-row items-center gap-1.5 self-center rounded-2xl bg-text px-3 py-1.5'>
        <Icon name={limitText ? 'hand-left' : 'sync'} size={15} color='background' />
        <Text variant='control' color='background' className='shrink' maxFontSizeMultiplier={1.3}>
          {limitText ?? t('sun.dial.tip')}
        </Text>
      </View>
    </FadeIn>
  )
}
