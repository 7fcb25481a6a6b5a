import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { InputBox } from '@/components/forms/InputBox';
import { OptionRow } from '@/components/forms/OptionRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { STATUS_ICONS } from '@/components/ui/StatusBadge';
import { colors } from '@/constants/theme';
import type { ExportScope } from '@/domain/export/exportScope';
import {
  listScopeOptions,
  searchScopeOptions,
  type ScopeOption,
} from '@/domain/export/scopeOptions';
import { formatNumber } from '@/domain/numbers';
import { useTrees } from '@/hooks/useTrees';

const MAX_ROW_COUNT = 5;

interface ScopePickerProps {
  kind: Exclude<ExportScope['kind'], 'all'>;
  scope: ExportScope | null;
  onChange: (scope: ExportScope) => void;
}

/** Lists the sites, statuses or trees to choose from. */
export function ScopePicker(props: ScopePickerProps): ReactElement {
  const { data: trees } = useTrees();
  const options = listScopeOptions(trees, props.kind);
  if (options.length > 0) return <ScopeOptions {...props} options={options} />;
  return (
    <Banner
      tone="unassessed"
      message="No tree has a site yet"
      detail="Edit a tree to give it one."
    />
  );
}

function ScopeOptions({
  kind,
  scope,
  onChange,
  options,
}: ScopePickerProps & { options: ScopeOption[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = searchScopeOptions(options, searchText);
  const searchLabel = kind === 'tree' ? 'Search tags' : 'Search sites';
  return (
    <>
      {options.length > MAX_ROW_COUNT && (
        <InputBox
          label={searchLabel}
          placeholder={searchLabel}
          icon="magnify"
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
          boxStyle={{ backgroundColor: colors.surface }}
        />
      )}
      {matches.length === 0 ? (
        <Banner tone="unassessed" message={`No ${kind} matches that search`} />
      ) : (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((option) => (
            <OptionRow
              key={JSON.stringify(option.scope)}
              label={option.label}
              description={option.description}
              leading={<ScopeIcon scope={option.scope} />}
              isSelected={JSON.stringify(option.scope) === JSON.stringify(scope)}
              onPress={() => {
                Keyboard.dismiss();
                onChange(option.scope);
              }}
            />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color={colors.textMuted} align="center">
          Search to find {formatNumber(matches.length - MAX_ROW_COUNT)} more.
        </AppText>
      )}
    </>
  );
}

function ScopeIcon({ scope }: { scope: ExportScope }): ReactElement {
  if (scope.kind === 'status') {
    return <IconTile icon={STATUS_ICONS[scope.status]} tone={scope.status} />;
  }
  return <IconTile icon={scope.kind === 'site' ? 'map-marker-radius-outline' : 'tree-outline'} />;
}
