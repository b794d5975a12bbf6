import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import { Icon } from './ui/Icon'
import { Tap } from './ui/Tap'
import { DOUBLE_TAP_MS } from './ui/TapShield'
import { Text } from './ui/Text'

interface Props {
  text: string
  isError: boolean
  onUndo: (() => void) | undefined
}

export function ToastCard({ text, isError, onUndo }: Props): ReactElement {
  const { t } = useLocale()
  const isStacked = useIsLargeText() && !!onUndo
  // The toast can come up under the second tap of a double tap.
  const [isArmed, setArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View
      testID="toast"
      className={`mx-4 min-h-12 rounded-lg px-4 ${isStacked ? 'flex-col-reverse items-start' : 'flex-row items-center gap-2'} ${isError ? 'bg-late' : 'bg-ink'}`}
    >
      {/* At the start: toasts come up over Today, whose Done is at the end. */}
      {onUndo && (
        <Tap
          testID="undo"
          label={`${t('care.undo')}: ${text}`}
          disabled={!isArmed}
          onPress={onUndo}
          className="-ms-4 justify-center py-3 pe-2 ps-4"
        >
          <Text bold size="small" colour="page" className="underline">
            {t('care.undo')}
          </Text>
        </Tap>
      )}
      {isError && <Icon name="error-outline" colour="page" />}
      <Text size="small" colour="page" className="py-3">
        {text}
      </Text>
    </View>
  )
}
