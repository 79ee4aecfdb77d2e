import { useLocale } from '../../contexts/LocaleContext'
import { getPlaceName, getShortPlaceName } from '../../utils/placeRules'
import { Button } from '../Button'
import { ListGroup } from '../ListGroup'
import { ListItem } from '../ListItem'
import { Sheet, SheetWindow } from '../Sheet'
import { TextButton } from '../TextButton'
import { PLACE_ACTIONS } from './PlaceRow'
import { RenameSheet } from './RenameSheet'

function MenuSheet({ place, actions }) {
  const { t } = useLocale()
  return (
    <Sheet title={getPlaceName(place, t)} message={place.subtitle} onClose={actions.closeSheet}>
      <ListGroup>
        {PLACE_ACTIONS.map(({ name, icon, color }) => (
          <ListItem
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`places.${name}`)}
            onPress={() => actions.handleAction(name, place)}
          />
        ))}
      </ListGroup>
      <TextButton label={t('common.cancel')} onPress={actions.closeSheet} />
    </Sheet>
  )
}

function LimitSheet({ place, actions }) {
  const { t } = useLocale()
  const names = { current: getShortPlaceName(actions.freePlace, t), next: place.name }
  return (
    <Sheet
      title={t('places.limit.title')}
      message={t('places.limit.message', names)}
      onClose={actions.closeSheet}
    >
      <Button label={t('places.limit.upgrade')} onPress={() => actions.upgradeForPlace(place)} />
      <Button
        isSecondary
        label={t('places.limit.replace', names)}
        onPress={() => actions.replaceFreePlace(place)}
      />
      <TextButton label={t('common.cancel')} onPress={actions.closeSheet} />
    </Sheet>
  )
}

/** The open sheet of usePlaceActions, if any. */
export function PlaceSheets({ actions }) {
  if (!actions.sheet) return null
  const { type, place } = actions.sheet
  // One window serves every type: iOS cannot present a modal while another is being dismissed.
  return (
    <SheetWindow onClose={actions.closeSheet}>
      {type === 'menu' && <MenuSheet place={place} actions={actions} />}
      {type === 'limit' && <LimitSheet place={place} actions={actions} />}
      {type === 'rename' && (
        <RenameSheet place={place} onSave={actions.renamePlace} onClose={actions.closeSheet} />
      )}
    </SheetWindow>
  )
}
