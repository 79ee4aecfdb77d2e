import { Text } from './Text'

export function ScreenTitle({ children }) {
  return (
    <Text variant='title' role='heading' className='px-4 pb-3 pt-2'>
      {children}
    </Text>
  )
}
