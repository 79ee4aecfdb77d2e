import Ionicons from '@expo/vector-icons/Ionicons'
import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light'
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular'
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium'
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold'
import { useFonts } from 'expo-font'
import { useCallback, useEffect, useState } from 'react'
import { useServices } from '../../contexts/ServicesContext'
import { FailureView } from './FailureView'
import { SplashOverlay } from './SplashOverlay'

const FONT_ASSETS = {
  Outfit_300Light,
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  ...Ionicons.font,
}

/** Holds the splash until the fonts and the stored state have loaded. */
export function LaunchGate({ children }) {
  const { storage, logger } = useServices()
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const [status, setStatus] = useState('loading')

  const loadState = useCallback(async () => {
    try {
      await storage.loadState()
      setStatus('ready')
    } catch (error) {
      logger.warn(error)
      setStatus('failed')
    }
  }, [logger, storage])

  useEffect(() => {
    loadState()
  }, [loadState])

  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null)
  return (
    <>
      {isSettled &&
        (status === 'ready' ? children : <FailureView kind='storage' onRetry={loadState} />)}
      <SplashOverlay isLeaving={isSettled} />
    </>
  )
}
