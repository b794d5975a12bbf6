import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import { Icon } from './ui/Icon'
import { Tap } from './ui/Tap'
import { Text } from './ui/Text'

/** The toast can come up under the second tap of a double tap on Done. */
const UNDO_ARMS_AFTER_MS = 350

interface Props {
  text: string
  isError: boolean
  onUndo: (() => void) | undefined
}

export function ToastCard({ text, isError, onUndo }: Props): ReactElement {
  const { t } = useLocale()
  const [isArmed, setArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), UNDO_ARMS_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View
      testID="toast"
      className={`mx-4 min-h-12 flex-row items-center gap-2 rounded-lg pe-4 ${onUndo ? '' : 'ps-4'} ${isError ? 'bg-late' : 'bg-ink'}`}
    >
      {/* At the start: toasts come up over Today, whose Done is at the end. */}
      {onUndo && (
        <Tap
          testID="undo"
          label={`${t('care.undo')}: ${text}`}
          disabled={!isArmed}
          onPress={onUndo}
          className="justify-center self-stretch pe-2 ps-4"
        >
          <Text bold size="small" colour="page" className="underline">
            {t('care.undo')}
          </Text>
        </Tap>
      )}
      {isError && <Icon name="error-outline" colour="page" />}
      <Text size="small" colour="page" className="flex-1 py-3">
        {text}
      </Text>
    </View>
  )
}
