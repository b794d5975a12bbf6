import type { ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { Tap, type TapProps } from './Tap'

interface Props extends TapProps {
  icon: IconName
  solid?: boolean
}

export function RoundButton({
  icon,
  solid = false,
  className = '',
  ...props
}: Props): ReactElement {
  const ground = solid ? 'border-leaf bg-leaf' : 'border-line bg-card'
  return (
    <Tap
      className={`h-11 w-11 items-center justify-center rounded-full border ${ground} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} size={22} colour={solid ? 'on-leaf' : 'ink'} />
    </Tap>
  )
}
