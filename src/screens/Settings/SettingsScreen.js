import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { CurrencySheet } from '../../components/CurrencySheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { SwitchRow } from '../../components/SwitchRow';
import { STATUSES } from '../../constants/statuses';
import { selectDefaultCurrency, selectShowClosed, updateSettings } from '../../store/settings';
import { ExportRow } from './ExportRow';
import { RemindersRow } from './RemindersRow';
import { SettingsGroup } from './SettingsGroup';
import { SyncGroup } from './SyncGroup';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const defaultCurrency = useSelector(selectDefaultCurrency);
  const showClosed = useSelector(selectShowClosed);
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  return (
    <Screen>
      <ScrollContent>
        <ScreenTitle>Settings</ScreenTitle>
        <SyncGroup />
        <SettingsGroup title="Returns">
          <ListRow
            icon="cash"
            title="Default currency"
            aria-label={`Default currency, ${defaultCurrency}`}
            trailing={<AppText color="textSecondary">{defaultCurrency}</AppText>}
            onPress={() => setIsCurrencySheetOpen(true)}
          />
          <SwitchRow
            icon={STATUSES.closed.icon}
            title="Show Closed returns"
            value={showClosed}
            onValueChange={(value) => dispatch(updateSettings({ showClosed: value }))}
          />
          <RemindersRow />
        </SettingsGroup>
        <SettingsGroup title="Your data">
          <ListRow
            icon="tray-arrow-up"
            title="Back up or restore"
            onPress={() => navigation.navigate('Backup')}
          />
          <ExportRow />
        </SettingsGroup>
        <SettingsGroup title="Boxback">
          <ListRow
            icon="information-outline"
            title="About"
            subtitle="No account. No tracking."
            onPress={() => navigation.navigate('About')}
          />
        </SettingsGroup>
      </ScrollContent>
      {isCurrencySheetOpen && (
        <CurrencySheet
          title="Default currency"
          selectedCode={defaultCurrency}
          onSelect={(code) => dispatch(updateSettings({ defaultCurrency: code }))}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </Screen>
  );
}
