import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { findCurrencies } from '../domain/currencies';
import { selectRecentCurrencies } from '../store/listSelectors';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { StateMessage } from './StateMessage';

function CurrencyList({ selectedCode, onSelect }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const recentCodes = useSelector(selectRecentCurrencies);
  const { bottom } = useSafeAreaInsets();
  const currencies = useMemo(
    () => findCurrencies(deferredQuery, [...new Set([selectedCode, ...recentCodes])]),
    [deferredQuery, selectedCode, recentCodes],
  );
  return (
    <>
      <SearchField
        label="Search currencies"
        placeholder="Name, code or country"
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={currencies}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        initialNumToRender={14}
        windowSize={5}
        renderItem={({ item: { code, name, countries } }) => (
          <ListRow
            role="radio"
            aria-checked={code === selectedCode}
            title={name}
            subtitle={countries.length === 1 ? `${code} · ${countries[0]}` : code}
            trailingIcon={code === selectedCode ? 'check' : null}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="magnify"
            title="No matches"
            message="Try a code such as EUR, or the name of the country."
          />
        }
      />
    </>
  );
}

export function CurrencySheet({ title, selectedCode, onSelect, onClose }) {
  function selectCurrency(code) {
    onClose();
    onSelect(code);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <CurrencyList selectedCode={selectedCode} onSelect={selectCurrency} />
    </Sheet>
  );
}
