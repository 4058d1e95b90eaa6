import { isEqual } from 'es-toolkit';

/** The three sides of a merge: the change turned `before` into `after`, and `current` is later. */
export interface Versions<Value> {
  before: Value;
  after: Value;
  current: Value;
}

export function mapVersions<Value, Result>(
  { before, after, current }: Versions<Value>,
  transform: (value: Value) => Result,
): Versions<Result> {
  return { before: transform(before), after: transform(after), current: transform(current) };
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/**
 * Reverts one record, where undefined means that it does not exist. A later edit always wins: a
 * field changed since keeps its value, and a record that the change created is kept if edited since.
 */
export function revertRecord<Item extends object>({
  before,
  after,
  current,
}: Versions<Item | undefined>): Item | undefined {
  if (current === after) return before;
  if (!before || !after || !current || before === after) return current;
  const reverted: Item = { ...current };
  for (const field in reverted) {
    if (isEqual(current[field], after[field])) reverted[field] = before[field];
  }
  return reverted;
}

/** Reverts each record of a list. A deleted record returns to its previous index. */
export function revertList<Item extends { id: string }>(
  lists: Versions<readonly Item[]>,
  revertItem: (versions: Versions<Item | undefined>) => Item | undefined = revertRecord,
): readonly Item[] {
  if (lists.before === lists.after) return lists.current;
  if (lists.current === lists.after) return lists.before;

  const itemsById = mapVersions(lists, indexById);
  const revertById = (id: string) => revertItem(mapVersions(itemsById, (items) => items.get(id)));
  const revertedItems = lists.current
    .map(({ id }) => revertById(id))
    .filter((item) => item !== undefined);
  lists.before.forEach((item, index) => {
    const wasDeleted = !itemsById.after.has(item.id) && !itemsById.current.has(item.id);
    if (wasDeleted) revertedItems.splice(index, 0, item);
  });
  return revertedItems;
}
