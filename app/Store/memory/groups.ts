import { remembered } from '@Utils/memoize';

/** Entities by id and by one group each, such as tasks by day. */
export interface Groups<Item> {
  get(id: string): Item | undefined;
  /** The same array until the group changes. */
  members(group: string): readonly Item[];
  all(): Iterable<Item>;
  /** Undefined removes the item. */
  put(id: string, item: Item | undefined): void;
}

const NONE: readonly never[] = [];

export const createGroups = <Item>(groupOf: (item: Item) => string): Groups<Item> => {
  const byId = new Map<string, Item>();
  const byGroup = new Map<string, Set<Item>>();
  const snapshots = new Map<string, readonly Item[]>();

  const changing = (item: Item): Set<Item> => {
    const group = groupOf(item);
    snapshots.delete(group);
    return remembered(byGroup, group, () => new Set());
  };

  return {
    get: (id) => byId.get(id),
    all: () => byId.values(),
    members: (group) => {
      const members = byGroup.get(group);
      return members ? remembered(snapshots, group, () => [...members]) : NONE;
    },
    put: (id, item) => {
      const old = byId.get(id);
      if (old) changing(old).delete(old);
      if (item) {
        changing(item).add(item);
        byId.set(id, item);
      } else {
        byId.delete(id);
      }
    },
  };
};
