import { type ReactElement, useState } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { Button } from './ui/Button'
import { Confirm } from './ui/Confirm'

interface Props {
  testID: string
  label: string
  question: string
  consequence: string
  onDelete(): void
}

/** Asks before it deletes. */
export function DeleteButton({
  testID,
  label,
  question,
  consequence,
  onDelete,
}: Props): ReactElement {
  const { t } = useLocale()
  const [isAsking, setAsking] = useState(false)
  return (
    <>
      <Button
        testID={testID}
        label={label}
        icon="delete-outline"
        variant="danger"
        className="mt-4"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Confirm
          title={question}
          body={consequence}
          confirmLabel={t('common.delete')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false)
            onDelete()
          }}
        />
      )}
    </>
  )
}
