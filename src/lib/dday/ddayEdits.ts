import { exceedsLength, MAX_TITLE_LENGTH } from '@/lib/model/textLimits';
import type { AppData, DDay, EditContext } from '@/lib/model/types';

export type DDayFields = Pick<DDay, 'title' | 'startDate'>;
export type DDayTitleError = 'empty' | 'tooLong';

export function validateDDayTitle(title: string): DDayTitleError | null {
  const trimmedTitle = title.trim();
  if (trimmedTitle === '') return 'empty';
  return exceedsLength(trimmedTitle, MAX_TITLE_LENGTH) ? 'tooLong' : null;
}

/** A pasted title can contain line breaks. */
function normalizeFields({ title, startDate }: DDayFields): DDayFields {
  return { title: title.trim().replace(/[\r\n\u2028\u2029]+/g, ' '), startDate };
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
