import { Children } from 'react'
import { View } from 'react-native'
import { CARD_CLASS } from './InfoCard'
import { Text } from './Text'

export function GroupTitle({ children }) {
  return (
    <Text variant='label' role='heading' className='mb-2 ml-1 mt-2.5'>
      {children}
    </Text>
  )
}

/** A titled card that draws a separator between its children. */
export function ListGroup({ title, children }) {
  return (
    <View>
      {title && <GroupTitle>{title}</GroupTitle>}
      <View className={`${CARD_CLASS} px-4`}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} className={index > 0 ? 'border-t border-border' : ''}>
            {child}
          </View>
        ))}
      </View>
    </View>
  )
}
