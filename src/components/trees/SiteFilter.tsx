import { type ReactElement, useState } from 'react';

import { FieldFrame } from '@/components/forms/FieldFrame';
import { InputBox } from '@/components/forms/InputBox';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { searchSites } from '@/domain/inventory/overview';
import { formatCount } from '@/domain/numbers';
import { useSites } from '@/hooks/useSites';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

const MAX_CHIP_COUNT = 8;

/** Offers the largest sites, and a search field when there are more. */
export function SiteFilter(): ReactElement | null {
  const sites = useSites();
  const { filter, updateFilter } = useTreeListOptions();
  const [searchText, setSearchText] = useState('');
  if (sites.length === 0) return null;

  const matchingNames = searchSites(sites, searchText)
    .slice(0, MAX_CHIP_COUNT)
    .map((site) => site.name);
  const isSelectionListed = filter.siteName === null || matchingNames.includes(filter.siteName);
  const siteNames = isSelectionListed ? matchingNames : [filter.siteName, ...matchingNames];

  return (
    <FieldFrame
      label="Site"
      hint={matchingNames.length === 0 ? 'No site has that name.' : undefined}
    >
      {sites.length > MAX_CHIP_COUNT && (
        <InputBox
          label="Search sites"
          icon="magnify"
          placeholder={`Search ${formatCount(sites.length, 'site')}`}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ChipRow>
        {[null, ...siteNames].map((siteName) => (
          <Chip
            key={siteName ?? ''}
            label={siteName ?? 'All sites'}
            isSelected={filter.siteName === siteName}
            onPress={() => updateFilter({ siteName })}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
