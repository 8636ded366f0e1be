import { ListRow } from '../../components/ListRow';
import { ParcelBadge } from '../../components/ParcelBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { SettingsGroup } from './SettingsGroup';

export function AboutScreen() {
  const { appVersion } = useServices();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollContent>
        <StateMessage
          illustration={<ParcelBadge size={112} />}
          title="Boxback"
          message={`From the box to the refund.\nVersion ${appVersion}`}
        />
        <SettingsGroup title="Your privacy">
          <ListRow
            icon="account-off-outline"
            title="No account"
            subtitle="There is nothing to sign in to, and we run no server."
          />
          <ListRow
            icon="eye-off-outline"
            title="No tracking"
            subtitle="No analytics, ads or crash reports. We collect no data."
          />
          <ListRow
            icon="cloud-lock-outline"
            title="Your own cloud"
            subtitle="Returns leave this device only for your own cloud drive and backups, or when you share them."
          />
        </SettingsGroup>
        <SettingsGroup title="Made with">
          <ListRow title="Source Serif 4" subtitle="Adobe, SIL Open Font License 1.1" />
          <ListRow title="Material Design Icons" subtitle="Pictogrammers, Apache License 2.0" />
          <ListRow title="bwip-js and BWIPP" subtitle="Mark Warren and Terry Burton, MIT License" />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
