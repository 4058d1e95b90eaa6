import { GroupedList } from '@/components/GroupedList';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/hooks/useLocalization';
import type { SeriesScope } from '@/lib/series/itemEdits';

const SCOPE_ICONS = {
  occurrence: 'today-outline',
  following: 'play-forward-outline',
  all: 'repeat',
} satisfies Record<SeriesScope, IconName>;

interface ScopeListProps {
  scopes: readonly SeriesScope[];
  isDestructive?: boolean;
  onSelect: (scope: SeriesScope) => void;
}

export function ScopeList({ scopes, isDestructive, onSelect }: ScopeListProps) {
  const { t } = useLocalization();
  return (
    <GroupedList>
      {scopes.map((scope) => (
        <ListRow
          key={scope}
          icon={SCOPE_ICONS[scope]}
          label={t(`task.scope.${scope}`)}
          isDestructive={isDestructive}
          onPress={() => onSelect(scope)}
        />
      ))}
    </GroupedList>
  );
}
