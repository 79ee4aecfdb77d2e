import { SunDial } from '../components/dial/SunDial'
import { NoPlaceState } from '../components/NoPlaceState'
import { PlaceNotices } from '../components/places/PlaceNotices'
import { LiveSkyLayout } from '../components/sky/LiveSkyLayout'
import { DayChips } from '../components/sun/DayChips'
import { SunCards } from '../components/sun/SunCards'
import { SunHeader } from '../components/sun/SunHeader'
import { useTabScroll } from '../components/useTabScroll'
import { usePlaces } from '../contexts/PlacesContext'
import { SelectionProvider } from '../contexts/SelectionContext'
import { SpinProvider } from '../contexts/SpinContext'

export function SunScreen() {
  const { activePlace } = usePlaces()
  const { scrollRef, scrollToTop } = useTabScroll()
  if (!activePlace) return <NoPlaceState />

  const header = (
    <>
      <SunHeader />
      <PlaceNotices />
      <SunDial />
      <DayChips />
    </>
  )
  // The key resets a spun selection when the place changes.
  return (
    <SpinProvider key={activePlace.id} place={activePlace}>
      <SelectionProvider>
        <LiveSkyLayout header={header} scrollRef={scrollRef}>
          <SunCards place={activePlace} onDialMove={scrollToTop} />
        </LiveSkyLayout>
      </SelectionProvider>
    </SpinProvider>
  )
}
