import { toSingleLine } from '@/lib/model/titleRules';
import type { AppData, DDay, EditContext } from '@/lib/model/types';

export type DDayFields = Pick<DDay, 'title' | 'startDate'>;

function normalizeFields({ title, startDate }: DDayFields): DDayFields {
  return { title: toSingleLine(title), startDate };
}

export function appendDDay(data: AppData, fields: DDayFields, context: EditContext): AppData {
  const dday = { id: context.createId(), ...normalizeFields(fields), createdAt: context.now };
  return { ...data, ddays: [...data.ddays, dday] };
}

export function setDDayFields(data: AppData, id: string, fields: DDayFields): AppData {
  const changes = normalizeFields(fields);
  return {
    ...data,
    ddays: data.ddays.map((dday) => (dday.id === id ? { ...dday, ...changes } : dday)),
  };
}

export function removeDDay(data: AppData, id: string): AppData {
  return { ...data, ddays: data.ddays.filter((dday) => dday.id !== id) };
}
