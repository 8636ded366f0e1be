import { Columns } from '../../components/Columns';
import { PinnedActions } from '../../components/PinnedActions';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayoutMode } from '../../context/LayoutContext';

/** `actions` is an array of buttons. At large text sizes they scroll, to leave room to read. */
export function BackupFrame({ actions, children }) {
  const { isLargeText } = useLayoutMode();
  const buttons = actions && <Columns>{actions}</Columns>;
  return (
    <Screen
      header={<ScreenHeader title="Backup" />}
      footer={buttons && !isLargeText && <PinnedActions>{buttons}</PinnedActions>}
    >
      <ScrollContent>
        {children}
        {isLargeText && buttons}
      </ScrollContent>
    </Screen>
  );
}
