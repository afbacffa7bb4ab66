import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DocumentListType } from '@/api/types';
import { FilterChips } from '@/components/ui/FilterChips';
import type { Option } from '@/components/ui/option';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { DocumentList } from './DocumentList';

type TypeFilter = DocumentListType | 'all';

const TYPE_OPTIONS: Option<TypeFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'plan', label: 'Plans' },
  { value: 'photo', label: 'Photos' },
  { value: 'file', label: 'Files' },
  { value: 'measurement', label: 'Measurements' },
];

export function DocumentsTab(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<TypeFilter>('all');
  const query = useDebouncedValue(searchText.trim());
  return (
    <>
      <View className="gap-2.5 px-4 pb-1 pt-3">
        <SearchField
          placeholder="Search documents"
          value={searchText}
          onChangeText={setSearchText}
        />
        <FilterChips options={TYPE_OPTIONS} value={type} onChange={setType} />
      </View>
      <DocumentList
        key={type}
        filter={{ type: type === 'all' ? undefined : type, query: query || undefined }}
      />
    </>
  );
}
