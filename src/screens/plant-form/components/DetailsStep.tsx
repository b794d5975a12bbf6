import { router } from 'expo-router'
import type { ReactElement, Ref } from 'react'
import type { TextInput } from 'react-native'
import { DeleteButton } from '@/components/DeleteButton'
import { PhotoWell } from '@/components/PhotoWell'
import { DayField } from '@/components/picker/DayField'
import { ChoiceField, TextField } from '@/components/ui/Field'
import { FormScroll } from '@/components/ui/FormScroll'
import { LIGHTS, LOCATIONS, POT_SIZES } from '@/domain/schema'
import { useLocale } from '@/hooks/useLocale'
import { inputErrorText } from '@/i18n/inputErrorText'
import { app } from '@/store'
import type { PlantEditorState } from '../usePlantEditor'
import { ChangeSummary } from './ChangeSummary'
import { SpeciesRow } from './SpeciesRow'

interface Props {
  editor: PlantEditorState
  nicknameField: Ref<TextInput>
  /** An empty nickname is no error before the owner has tried to go on. */
  hasTriedNext: boolean
}

export function DetailsStep({
  editor,
  nicknameField,
  hasTriedNext,
}: Props): ReactElement {
  const locale = useLocale()
  const { t, quote, speciesName } = locale
  const { plant, checks, exit } = editor
  const { values, change } = editor.form
  return (
    <FormScroll>
      <SpeciesRow
        testID="change-species"
        speciesId={values.speciesId}
        icon="swap-horiz"
        label={`${t('form.changeSpecies')}: ${speciesName(values.speciesId)}`}
        onPress={() => editor.setStep(1)}
      />
      <TextField
        ref={nicknameField}
        testID="nickname"
        label={t('form.nickname')}
        placeholder={t('form.nicknameHint')}
        value={values.nickname}
        error={
          hasTriedNext || values.nickname !== ''
            ? inputErrorText(checks.nickname, locale, {
                required: 'errors.noNickname',
              })
            : undefined
        }
        onChangeText={(nickname) => change({ nickname })}
      />
      <PhotoWell
        label={t('photos.single')}
        paths={values.photoPath ? [values.photoPath] : []}
        picker={editor.picker}
        onRemove={() => change({ photoPath: null })}
      />
      <ChoiceField
        testID="light"
        label={t('form.light')}
        options={LIGHTS}
        value={values.light}
        labelOf={(light) => t(`plants.light.${light}`)}
        onChange={(light) => change({ light })}
      />
      <ChoiceField
        testID="pot"
        label={t('form.pot')}
        options={POT_SIZES}
        value={values.potSize}
        labelOf={(size) => t(`plants.pot.${size}`)}
        onChange={(potSize) => change({ potSize })}
      />
      <ChoiceField
        testID="location"
        label={t('form.location')}
        options={LOCATIONS}
        value={values.location}
        labelOf={(location) => t(`plants.location.${location}`)}
        onChange={(location) => change({ location })}
      />
      <ChangeSummary editor={editor} />
      <DayField
        testID="acquired-on"
        label={t('common.optional', { label: t('form.acquiredOn') })}
        value={values.acquiredOn}
        error={inputErrorText(checks.acquiredOn, locale)}
        onChange={(acquiredOn) => change({ acquiredOn })}
        onClear={() => change({ acquiredOn: null })}
      />
      {plant && (
        <DeleteButton
          testID="delete-plant"
          label={t('form.delete.action')}
          question={t('form.delete.title', { name: quote(plant.nickname) })}
          consequence={t('form.delete.body')}
          onDelete={() =>
            exit.finish(() => app.deletePlant(plant.id), router.dismissAll)
          }
        />
      )}
    </FormScroll>
  )
}
