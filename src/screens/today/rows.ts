import { agendaOf, type DueTask, GROUPS, type Group } from '@/domain/agenda'
import type { Day } from '@/domain/days'
import type { Plant } from '@/domain/schema'

export type Row =
  | { _tag: 'caughtUp' }
  | { _tag: 'heading'; group: Group; count: number }
  | { _tag: 'task'; group: Group; task: DueTask }

export const keyOfRow = (row: Row): string =>
  row._tag === 'task'
    ? row.task.plant.tasks[row.task.kind].id
    : row._tag === 'heading'
      ? row.group
      : row._tag

export function rowsOf(plants: readonly Plant[], today: Day): Row[] {
  const agenda = agendaOf(plants, today)
  const rows: Row[] =
    agenda.overdue.length + agenda.today.length > 0
      ? []
      : [{ _tag: 'caughtUp' }]
  for (const group of GROUPS) {
    const count = agenda[group].length
    if (count > 0) rows.push({ _tag: 'heading', group, count })
    for (const task of agenda[group]) rows.push({ _tag: 'task', group, task })
  }
  return rows
}
