import type { ReactElement } from 'react'
import { IntervalEditor } from '@/components/interval/IntervalEditor'
import { FormScroll } from '@/components/ui/FormScroll'
import { KINDS } from '@/domain/schema'
import type { PlantEditorState } from '../usePlantEditor'
import { ChangeSummary } from './ChangeSummary'

export function IntervalsStep({
  editor,
}: {
  editor: PlantEditorState
}): ReactElement {
  const { values, change } = editor.form
  return (
    <FormScroll>
      <ChangeSummary editor={editor} />
      {KINDS.map((kind) => (
        <IntervalEditor
          key={kind}
          kind={kind}
          conditions={values}
          plant={editor.plant}
          typed={values[kind]}
          onChange={(typed) => change({ [kind]: typed })}
        />
      ))}
    </FormScroll>
  )
}
