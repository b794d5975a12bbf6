import { useCallback, useState } from 'react'

export interface Form<T> {
  values: T
  isChanged: boolean
  change(fields: Partial<T> | ((values: T) => Partial<T>)): void
}

/** `restored` is what had been typed when the system closed the app. */
export function useForm<T extends object>(saved: T, restored?: T): Form<T> {
  const [original] = useState(saved)
  const [values, setValues] = useState(restored ?? saved)
  const change = useCallback<Form<T>['change']>(
    (fields) =>
      setValues((now) => ({
        ...now,
        ...(typeof fields === 'function' ? fields(now) : fields),
      })),
    []
  )
  const isChanged = (Object.keys(values) as (keyof T)[]).some(
    (key) => JSON.stringify(values[key]) !== JSON.stringify(original[key])
  )
  return { values, isChanged, change }
}
