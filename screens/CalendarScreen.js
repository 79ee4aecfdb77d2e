import { useCallback } from 'react'
import { ScrollView, View } from 'react-native'
import { CalendarHeader } from '../components/calendar/CalendarHeader'
import { MonthGrid } from '../components/calendar/MonthGrid'
import { MonthPager } from '../components/calendar/MonthPager'
import { useMonthPaging } from '../components/calendar/useMonthPaging'
import { WeekdayHeadings } from '../components/calendar/WeekdayHeadings'
import { YearOverview } from '../components/calendar/YearOverview'
import { CardStack } from '../components/CardStack'
import { ListGroup } from '../components/ListGroup'
import { NavigationItem } from '../components/ListItem'
import { NoPlaceState } from '../components/NoPlaceState'
import { ScreenFrame } from '../components/ScreenFrame'
import { useTabScroll } from '../components/useTabScroll'
import { useToday } from '../contexts/ClockContext'
import { useAccess } from '../contexts/EntitlementContext'
import { useLocale } from '../contexts/LocaleContext'
import { usePaywall } from '../contexts/PaywallContext'
import { usePlaces } from '../contexts/PlacesContext'

function PlaceCalendar({ place, navigation }) {
  const { t } = useLocale()
  const access = useAccess()
  const { runWithAccess } = usePaywall()
  const today = useToday(place.timeZone)
  const paging = useMonthPaging(today)
  const { scrollRef, scrollToTop } = useTabScroll()
  const openDate = useCallback(
    (date) => runWithAccess('dateDetail', () => navigation.navigate('DateDetail', { date })),
    [navigation, runWithAccess]
  )
  const renderMonth = (monthIndex) => (
    <MonthGrid place={place} monthIndex={monthIndex} today={today} onDatePress={openDate} />
  )

  return (
    <ScreenFrame>
      <CalendarHeader place={place} paging={paging} />
      <ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: 16 }}>
        <View className='mb-3'>
          <WeekdayHeadings />
          <MonthPager paging={paging} renderMonth={renderMonth} />
        </View>
        <CardStack>
          <YearOverview
            place={place}
            today={today}
            paging={paging}
            onMonthChange={scrollToTop}
            onDatePress={openDate}
          />
          <ListGroup>
            <NavigationItem
              icon='compass'
              iconColor='golden'
              title={t('alignment.title')}
              subtitle={t('alignment.teaser')}
              isLocked={!access.alignment}
              onPress={() => runWithAccess('alignment', () => navigation.navigate('Alignment'))}
            />
          </ListGroup>
        </CardStack>
      </ScrollView>
    </ScreenFrame>
  )
}

export function CalendarScreen({ navigation }) {
  const { activePlace } = usePlaces()
  return activePlace ? (
    <PlaceCalendar place={activePlace} navigation={navigation} />
  ) : (
    <NoPlaceState />
  )
}
